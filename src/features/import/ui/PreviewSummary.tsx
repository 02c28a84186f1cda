import { CopyCheck } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/shared/format/counts';
import {
  formatDistance,
  formatNumber,
  type Formats,
} from '@/shared/format/measures';
import { useClock } from '@/shared/time/useClock';
import { FigureStrip } from '@/shared/ui/Figure';
import { Notice } from '@/shared/ui/Notice';
import { Row, RowGroup, SwitchRow } from '@/shared/ui/Rows';

import { describeReplacing } from '../lib/importText';
import {
  makesCard,
  type Choices,
  type Preview,
  type PreviewTrack,
} from '../lib/preview';
import { JOINABLE_GAP_M } from '../lib/shaping/gaps';
import { ProblemList } from './ProblemList';
import { TracksCover } from './TrackSketch';

interface Props {
  preview: Preview;
  ticked: PreviewTrack[];
  choices: Choices;
  formats: Formats;
  onChange(choices: Partial<Choices>): void;
}

/** What the ticked tracks come to, and the choices about them. */
export function PreviewSummary({
  preview: { files, problems },
  ticked,
  choices,
  formats,
  onChange,
}: Props): ReactElement {
  const clock = useClock();
  const { locale } = formats;
  const sum = (figure: 'distanceM' | 'pointCount' | 'joinableGapCount') =>
    ticked.reduce((total, track) => total + track[figure], 0);
  const count = (value: number, noun: string) =>
    formatCount(value, noun, locale);
  const counted = (value: number, noun: string) => ({
    label: value === 1 ? noun : `${noun}s`,
    value: formatNumber(value, locale),
  });
  const cardCount = ticked.filter((track) => makesCard(track, choices)).length;
  const gapCount = sum('joinableGapCount');
  const skippedCount = files.reduce(
    (total, file) => total + file.skippedCount,
    0
  );
  const replacing = describeReplacing(files, clock, formats);

  const isAllKnown = files.every(({ tracks }) =>
    tracks.every(
      ({ standing }) => standing === 'isTrip' || standing === 'isStored'
    )
  );

  return (
    <View className="gap-4">
      <TracksCover
        emptyLabel={
          isAllKnown ? 'You have all of this already' : 'No tracks ticked'
        }
        tracks={ticked}
        joinsGaps={choices.joinsGaps}
      />
      <FigureStrip
        figures={[
          counted(ticked.length, 'Track'),
          {
            label: 'Distance',
            value: formatDistance(sum('distanceM'), formats),
          },
          counted(sum('pointCount'), 'Point'),
        ]}
      />
      {replacing && <Notice icon={CopyCheck} text={replacing} />}
      {cardCount + gapCount + skippedCount > 0 && (
        <RowGroup>
          {cardCount > 0 && (
            <SwitchRow
              label="Add as trips"
              detail={
                choices.addsTrips
                  ? `Makes ${count(cardCount, 'card')} in Trips.`
                  : 'Only clears fog. You can add them later.'
              }
              on={choices.addsTrips}
              onChange={(addsTrips) => onChange({ addsTrips })}
            />
          )}
          {gapCount > 0 && (
            <SwitchRow
              label={`Join gaps up to ${formatDistance(JOINABLE_GAP_M, formats)}`}
              detail={
                choices.joinsGaps
                  ? `Clears fog in a straight line across ${count(gapCount, 'gap')}.`
                  : `Fog stays across ${count(gapCount, 'gap')}.`
              }
              on={choices.joinsGaps}
              onChange={(joinsGaps) => onChange({ joinsGaps })}
            />
          )}
          {skippedCount > 0 && (
            <Row
              label={`${count(skippedCount, 'point')} skipped`}
              detail="Out of range, unreadable or at 0, 0."
            />
          )}
        </RowGroup>
      )}
      {problems.length > 0 && (
        <ProblemList title="Passed over" problems={problems} locale={locale} />
      )}
    </View>
  );
}
