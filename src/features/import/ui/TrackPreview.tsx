import { CopyCheck } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { formatCount } from '@/shared/format/counts';
import { formatMoment } from '@/shared/format/dates';
import {
  formatDistance,
  formatNumber,
  type Formats,
} from '@/shared/format/measures';
import { useClock } from '@/shared/time/useClock';
import { FigureStrip } from '@/shared/ui/Figure';
import { Notice } from '@/shared/ui/Notice';
import { Row, RowGroup, SwitchRow } from '@/shared/ui/Rows';
import { Text } from '@/shared/ui/Text';

import { JOINABLE_GAP_M } from '../lib/gaps';
import type { Preview } from '../model/useImport';

interface Props {
  preview: Preview;
  formats: Formats;
  joinsGaps: boolean;
  onJoinsGaps(on: boolean): void;
}

export function TrackPreview({
  preview: { tracks, earlierTs },
  formats,
  joinsGaps,
  onJoinsGaps,
}: Props): ReactElement {
  const clock = useClock();
  const { points, trackCount, firstTracks } = tracks;
  const { gapCount, joinableGapCount, untimedCount } = tracks;
  const number = (value: number) => formatNumber(value, formats.locale);
  const count = (value: number, noun: string) =>
    formatCount(value, noun, formats.locale);
  const dateOf = (ts: number) =>
    formatMoment(
      { ts, utcOffsetMin: clock.utcOffsetMin(ts) },
      'shortDate',
      formats
    );
  const unlistedCount = trackCount - firstTracks.length;

  return (
    <>
      <Text size="lead" bold>
        {tracks.fileName}
      </Text>
      {earlierTs !== null && (
        <Notice
          icon={CopyCheck}
          text={`You imported these tracks on ${dateOf(earlierTs)}. Importing again replaces that copy and your edits to it.`}
        />
      )}
      <FigureStrip
        figures={Object.entries({
          Track: trackCount,
          Point: points.count,
          Gap: gapCount,
        }).map(([noun, value]) => ({
          label: value === 1 ? noun : `${noun}s`,
          value: number(value),
        }))}
      />
      {gapCount + points.skippedCount + untimedCount > 0 && (
        <RowGroup>
          {gapCount > 0 && (
            <SwitchRow
              label={`Join gaps up to ${formatDistance(JOINABLE_GAP_M, formats)}`}
              detail={
                joinableGapCount > 0
                  ? `Clears fog in a straight line across ${count(joinableGapCount, 'gap')}. Otherwise only the points clear it.`
                  : 'Every gap in this file is longer.'
              }
              on={joinsGaps}
              disabled={joinableGapCount === 0}
              onChange={onJoinsGaps}
            />
          )}
          {points.skippedCount > 0 && (
            <Row
              label={`${count(points.skippedCount, 'point')} skipped`}
              detail="Out of range or unreadable."
            />
          )}
          {untimedCount > 0 && (
            <Row
              label={`${count(untimedCount, 'point')} with no time`}
              detail="Filed under today."
            />
          )}
        </RowGroup>
      )}
      <RowGroup title="Tracks">
        {firstTracks.map(({ name, pointCount }, index) => (
          <Row
            key={index}
            label={name || `Track ${index + 1}`}
            detail={count(pointCount, 'point')}
          />
        ))}
        {unlistedCount > 0 && (
          <Row label={`And ${number(unlistedCount)} more`} />
        )}
      </RowGroup>
    </>
  );
}
