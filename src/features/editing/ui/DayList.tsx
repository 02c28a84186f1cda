import { ArrowLeft } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';

import type { Only } from '@/entities/footprint/lib/reading/dayReader';
import { FOOTPRINTS_TOPIC } from '@/entities/footprint/lib/footprint';
import { useStored } from '@/shared/db/useStored';
import { formatMoment, wallClock } from '@/shared/format/dates';
import type { Formats } from '@/shared/format/measures';
import { useClock } from '@/shared/time/useClock';
import { Button } from '@/shared/ui/Button';
import { LinkRow, RowGroup } from '@/shared/ui/Rows';
import { Skeleton } from '@/shared/ui/Skeleton';
import { ReadFailed } from '@/shared/ui/StateMessage';

import { ALL_TIME, periodAt, readTimesWithin, type Unit } from '../lib/days';

const UNITS: Unit[] = ['year', 'month', 'day'];

interface Props {
  formats: Formats;
  only?: Only;
  onPick(ts: number): void;
}

/** The years, then the months, then the days that have footprints. */
export function DayList({ formats, only, onPick }: Props): ReactElement {
  const clock = useClock();
  // A time in the opened year, and then in the opened month.
  const [opened, setOpened] = useState<number[]>([]);
  const unit = UNITS[opened.length];
  const parentUnit = UNITS[opened.length - 1];
  const within = parentUnit
    ? periodAt(opened.at(-1)!, parentUnit, clock)
    : ALL_TIME;
  const times = useStored(
    [FOOTPRINTS_TOPIC, 'times', unit, within, only],
    (reader) => readTimesWithin(reader, within, unit, clock, only)
  );

  function labelOf(ts: number, size: Unit): string {
    const moment = { ts, utcOffsetMin: clock.utcOffsetMin(ts) };
    return size === 'year'
      ? String(wallClock(moment).getUTCFullYear())
      : formatMoment(moment, size === 'day' ? 'date' : 'month', formats);
  }

  return (
    <>
      {parentUnit && (
        <Button
          kind="link"
          listed
          icon={ArrowLeft}
          label={
            unit === 'day'
              ? `Months of ${labelOf(opened[0], 'year')}`
              : 'All years'
          }
          onPress={() => setOpened(opened.slice(0, -1))}
        />
      )}
      {times.isError ? (
        <ReadFailed what="the days" onRetry={times.refetch} />
      ) : !times.data ? (
        <Skeleton blocks={['h-button', 'h-button']} />
      ) : (
        <RowGroup>
          {times.data.map((ts) => (
            <LinkRow
              key={ts}
              label={labelOf(ts, unit)}
              onPress={() =>
                unit === 'day' ? onPick(ts) : setOpened([...opened, ts])
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
