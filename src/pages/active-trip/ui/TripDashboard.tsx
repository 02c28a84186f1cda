import { Flag, Pause, Play } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Trip } from '@/entities/trip/lib/trip';
import { useTimerText } from '@/entities/trip/model/useTimerText';
import { formatDistance, type Formats } from '@/shared/format/measures';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { DoubleTapGuard } from '@/shared/ui/DoubleTapGuard';
import { Figure } from '@/shared/ui/Figure';
import { Text } from '@/shared/ui/Text';
import type { Work } from '@/shared/ui/useAction';
import { useIsCramped } from '@/shared/ui/useIsCramped';

interface Props {
  trip: Trip;
  formats: Formats;
  isLocationBlocked: boolean;
  gpsBadge: ReactNode;
  toggle: Work;
  finish: Work;
}

export function TripDashboard({
  trip,
  formats,
  isLocationBlocked,
  gpsBadge,
  toggle,
  finish,
}: Props): ReactElement {
  const paused = trip.state === 'paused';
  const runningTitle = isLocationBlocked ? 'Not recording' : 'Recording';
  const stacked = useIsCramped();
  const half = stacked ? '' : 'flex-1';
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" size="heading" bold>
          {trip.title ?? (paused ? 'Trip paused' : runningTitle)}
        </Text>
        {paused ? (
          <Badge label="Paused" tone="accent" icon={Pause} />
        ) : (
          gpsBadge
        )}
      </View>
      <View className={stacked ? 'flex-col gap-2' : 'flex-row'}>
        <View className={half}>
          <Elapsed trip={trip} />
        </View>
        <View className={`${half} ${stacked ? '' : 'border-l border-line'}`}>
          <Figure
            label="Distance"
            value={formatDistance(trip.distanceM, formats)}
            size="display"
          />
        </View>
      </View>
      <DoubleTapGuard
        step={trip.state}
        className={`gap-3 ${stacked ? 'flex-col' : 'flex-row'}`}
      >
        <Button
          className={half}
          kind={paused ? 'filled' : 'outline'}
          icon={paused ? Play : Pause}
          label={paused ? 'Resume' : 'Pause'}
          busy={toggle.busy}
          onPress={toggle.run}
        />
        <Button
          className={half}
          kind={paused ? 'outline' : 'filled'}
          icon={Flag}
          label="Finish"
          busy={finish.busy}
          onPress={finish.run}
        />
      </DoubleTapGuard>
    </>
  );
}

function Elapsed({ trip }: { trip: Trip }): ReactElement {
  return <Figure label="Elapsed" value={useTimerText(trip)} size="display" />;
}
