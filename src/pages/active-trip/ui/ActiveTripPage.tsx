import { LocateFixed } from 'lucide-react-native';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useFormats } from '@/entities/settings/model/useSettings';
import type { Trip } from '@/entities/trip/lib/trip';
import { CameraButton } from '@/features/media/ui/CameraButton';
import {
  useIsLocationBlocked,
  useRecording,
} from '@/features/recording/model/RecordingContext';
import { GpsBadge, GpsSilenceNotice } from '@/features/recording/ui/GpsSignal';
import { RecordingNotices } from '@/features/recording/ui/RecordingNotices';
import { BaseMapNotice } from '@/shared/map/BaseMapNotice';
import type { PageProps } from '@/shared/navigation/routes';
import { BackButton } from '@/shared/ui/BackButton';
import { IconButton } from '@/shared/ui/IconButton';
import { MapPage } from '@/shared/ui/MapPage';
import { UnreadPage } from '@/shared/ui/UnreadPage';
import { useAction } from '@/shared/ui/useAction';

import { useActiveTrip } from '../model/useActiveTrip';
import { useFinishTrip } from '../model/useFinishTrip';
import { LiveMap } from './LiveMap';
import { TripDashboard } from './TripDashboard';

export function ActiveTripPage({
  navigation,
}: PageProps<'ActiveTrip'>): ReactNode {
  const state = useActiveTrip();
  const shownTripId = useRef<number>(null);

  useEffect(() => {
    if (state.kind === 'open') shownTripId.current = state.trip.id;
    else if (state.kind !== 'closed') return;
    else if (shownTripId.current === null) navigation.popTo('Tabs');
    else navigation.replace('TripCard', { tripId: shownTripId.current });
  }, [state, navigation]);

  if (state.kind === 'open') return <OpenTrip trip={state.trip} />;
  return state.kind !== 'closed' && <UnreadPage state={state} what="trip" />;
}

function OpenTrip({ trip }: { trip: Trip }): ReactElement {
  const { service } = useRecording();
  const isLocationBlocked = useIsLocationBlocked();
  const formats = useFormats();
  const [following, setFollowing] = useState(true);
  const paused = trip.state === 'paused';
  const toggle = useAction(
    `Could not ${paused ? 'resume' : 'pause'} the trip`,
    paused ? service.resumeTrip : service.pauseTrip
  );
  const finish = useFinishTrip(trip, formats);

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
      <TripDashboard
        trip={trip}
        formats={formats}
        isLocationBlocked={isLocationBlocked}
        gpsBadge={<GpsBadge />}
        toggle={toggle}
        finish={finish}
      />
    </MapPage>
  );
}
