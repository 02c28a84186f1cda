import { useState, type ReactElement } from 'react';

import type { Only, Period } from '@/entities/footprint/lib/reading/dayReader';
import { FOOTPRINTS_TOPIC } from '@/entities/footprint/lib/footprint';
import { useStored } from '@/shared/db/useStored';
import { formatMoment, wallClock } from '@/shared/format/dates';
import type { Formats } from '@/shared/format/measures';
import { useClock } from '@/shared/time/useClock';
import { LinkRow, RowGroup } from '@/shared/ui/Rows';
import { Skeleton } from '@/shared/ui/Skeleton';
import { ReadFailed } from '@/shared/ui/StateMessage';

import { ALL_TIME, periodAt, readTimesWithin, type Unit } from '../lib/days';

interface Props {
  formats: Formats;
  only?: Only;
  onPick(ts: number): void;
}

/** The years, then the months, then the days that have footprints. */
export function DayList({ formats, only, onPick }: Props): ReactElement {
  const clock = useClock();
  const [{ unit, within }, setLevel] = useState<{ unit: Unit; within: Period }>(
    { unit: 'year', within: ALL_TIME }
  );
  const times = useStored(
    [FOOTPRINTS_TOPIC, 'times', unit, within, only],
    (reader) => readTimesWithin(reader, within, unit, clock, only)
  );
  if (times.isError)
    return <ReadFailed what="the days" onRetry={times.refetch} />;
  if (!times.data) return <Skeleton blocks={['h-button', 'h-button']} />;

  function labelOf(ts: number): string {
    const moment = { ts, utcOffsetMin: clock.utcOffsetMin(ts) };
    return unit === 'year'
      ? String(wallClock(moment).getUTCFullYear())
      : formatMoment(moment, unit === 'day' ? 'date' : 'month', formats);
  }

  function open(ts: number): void {
    if (unit === 'day') return onPick(ts);
    const within = periodAt(ts, unit, clock);
    setLevel({ unit: unit === 'year' ? 'month' : 'day', within });
  }

  return (
    <RowGroup>
      {times.data.map((ts) => (
        <LinkRow key={ts} label={labelOf(ts)} onPress={() => open(ts)} />
      ))}
    </RowGroup>
  );
}
