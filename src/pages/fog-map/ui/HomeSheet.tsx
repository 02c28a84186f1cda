import { Play } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Explored } from '@/entities/fog/lib/drawing/exploredShare';
import type { Trip } from '@/entities/trip/lib/trip';
import { OpenTripBar } from '@/entities/trip/ui/OpenTripBar';
import type { Formats } from '@/shared/format/measures';
import { Button } from '@/shared/ui/Button';
import { Text } from '@/shared/ui/Text';
import type { Work } from '@/shared/ui/useAction';

import { describeExplored } from '../lib/exploredText';

export type HomeState =
  { kind: 'ready' | 'refused' } | { kind: 'on-trip'; trip: Trip };

interface Props {
  state: HomeState;
  /** Null where no map can be drawn. */
  explored: Explored | null;
  formats: Formats;
  demo: ReactNode;
  start: Work;
  onOpenTrip(): void;
}

export function HomeSheet({
  state,
  explored,
  formats,
  demo,
  start,
  onOpenTrip,
}: Props): ReactElement {
  const exploredText = explored && describeExplored(explored, formats);
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {exploredText && (
          <View accessible>
            <Text testID="explored-share" size="title" figure>
              {exploredText.figure}
            </Text>
            <Text size="caption" tone="faint">
              {exploredText.caption}
            </Text>
          </View>
        )}
        {state.kind !== 'on-trip' && demo}
      </View>
      {state.kind === 'on-trip' ? (
        <OpenTripBar trip={state.trip} formats={formats} onPress={onOpenTrip} />
      ) : (
        <Button
          label="Start Trip"
          icon={Play}
          busy={start.busy}
          disabled={state.kind === 'refused'}
          onPress={start.run}
        />
      )}
    </>
  );
}
