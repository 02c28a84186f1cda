import { Flag, LocateFixed, Pause, Play } from 'lucide-react-native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormats } from '@/entities/settings/model/useSettings';
import type { Trip } from '@/entities/trip/lib/trip';
import { useTimerText } from '@/entities/trip/model/useTimerText';
import { useOpenTrip } from '@/entities/trip/model/useTrips';
import { CameraButton } from '@/features/media/ui/CameraButton';
import { useRecording } from '@/features/recording/model/RecordingContext';
import { GpsBadge, GpsSilenceNotice } from '@/features/recording/ui/GpsSignal';
import { RecordingNotices } from '@/features/recording/ui/RecordingNotices';
import { formatDistance } from '@/shared/format/measures';
import { BaseMapNotice } from '@/shared/map/BaseMapNotice';
import type { PageProps } from '@/shared/navigation/routes';
import { BackButton } from '@/shared/ui/BackButton';
import { Badge } from '@/shared/ui/Badge';
import { Button } from '@/shared/ui/Button';
import { DoubleTapGuard } from '@/shared/ui/DoubleTapGuard';
import { Figure } from '@/shared/ui/Figure';
import { IconButton } from '@/shared/ui/IconButton';
import { MapPage } from '@/shared/ui/MapPage';
import { Page, PageBody } from '@/shared/ui/Page';
import { Skeleton } from '@/shared/ui/Skeleton';
import { ReadFailed } from '@/shared/ui/StateMessage';
import { Text } from '@/shared/ui/Text';
import { useAction } from '@/shared/ui/useAction';
import { useIsCramped } from '@/shared/ui/useIsCramped';

import { useFinishTrip } from '../model/useFinishTrip';
import { LiveMap } from './LiveMap';

export function ActiveTripPage({
  navigation,
}: PageProps<'ActiveTrip'>): ReactElement {
  const { data: trip, isError, isFetching, refetch } = useOpenTrip();
  const shownTripId = useRef<number>(null);

  useEffect(() => {
    if (trip) shownTripId.current = trip.id;
    else if (trip === undefined || isFetching) return;
    else if (shownTripId.current === null) navigation.popTo('Tabs');
    else navigation.replace('TripCard', { tripId: shownTripId.current });
  }, [trip, isFetching, navigation]);

  if (trip) return <OpenTrip trip={trip} />;
  return (
    <Page title="" back>
      <PageBody>
        {isError ? (
          <ReadFailed what="the trip" onRetry={refetch} />
        ) : (
          <Skeleton blocks={['h-cover', 'h-emblem', 'h-button']} />
        )}
      </PageBody>
    </Page>
  );
}

function OpenTrip({ trip }: { trip: Trip }): ReactElement {
  const { service } = useRecording();
  const formats = useFormats();
  const [following, setFollowing] = useState(true);
  const paused = trip.state === 'paused';
  const toggle = useAction(
    `Could not ${paused ? 'resume' : 'pause'} the trip`,
    paused ? service.resumeTrip : service.pauseTrip
  );
  const finish = useFinishTrip(trip, formats);
  const stacked = useIsCramped();
  const half = stacked ? '' : 'flex-1';

  return (
    <MapPage
      renderMap={(coveredPx) => (
        <LiveMap
          tripId={trip.id}
          coveredPx={coveredPx}
          following={following}
          onUserMove={() => setFollowing(false)}
        />
      )}
      lead={<BackButton />}
      mapNotice={<BaseMapNotice />}
      notices={
        <>
          <RecordingNotices />
          <GpsSilenceNotice />
        </>
      }
      controls={
        <>
          {!following && (
            <IconButton
              icon={LocateFixed}
              label="Follow my position"
              onPress={() => setFollowing(true)}
            />
          )}
          <CameraButton trip={trip} />
        </>
      }
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text role="heading" size="heading" bold>
          {trip.title ?? (paused ? 'Trip paused' : 'Recording')}
        </Text>
        {paused ? (
          <Badge label="Paused" tone="accent" icon={Pause} />
        ) : (
          <GpsBadge />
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
    </MapPage>
  );
}

function Elapsed({ trip }: { trip: Trip }): ReactElement {
  return <Figure label="Elapsed" value={useTimerText(trip)} size="display" />;
}
