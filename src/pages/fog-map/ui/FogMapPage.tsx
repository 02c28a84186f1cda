import {
  useIsFocused,
  useNavigation,
  useRoute,
  type RouteProp,
} from '@react-navigation/native';
import { LocateFixed } from 'lucide-react-native';
import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { FogLayer } from '@/entities/fog/ui/FogLayer';
import { useFormats } from '@/entities/settings/model/useSettings';
import { useOpenTrip } from '@/entities/trip/model/useTrips';
import { RouteMarks } from '@/entities/trip/ui/RouteLayers';
import {
  useRecording,
  useRecordingStatus,
} from '@/features/recording/model/RecordingContext';
import {
  cameraOn,
  useWhereabouts,
} from '@/features/recording/model/useWhereabouts';
import { EverydayChip } from '@/features/recording/ui/EverydayChip';
import { RecordingNotices } from '@/features/recording/ui/RecordingNotices';
import { BaseMapNotice } from '@/shared/map/BaseMapNotice';
import type { MapHandle } from '@/shared/map/mapTypes';
import { CAN_DRAW_MAP, MapView } from '@/shared/map/MapView';
import type { TabRoutes } from '@/shared/navigation/routes';
import { tell } from '@/shared/ui/dialog';
import { IconButton } from '@/shared/ui/IconButton';
import { MapPage } from '@/shared/ui/MapPage';
import { useAction } from '@/shared/ui/useAction';

import { HomeSheet } from './HomeSheet';

const NEIGHBOURHOOD_ZOOM = 14.5;

export function FogMapPage({ demo }: { demo?: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { service } = useRecording();
  const formats = useFormats();
  const { data: openTrip } = useOpenTrip();
  const refused = useRecordingStatus(
    ({ access }) => access?.grant === 'denied'
  );
  const { position, lastPlace, locate } = useWhereabouts();
  const [explored, setExplored] = useState({ exploredM2: 0, exploredShare: 0 });
  const map = useRef<MapHandle>(null);
  const bounds = useRoute<RouteProp<TabRoutes, 'Map'>>().params?.bounds;
  const following = useRef(!bounds);
  const focused = useIsFocused();

  const home = position ?? lastPlace;
  const [lat, lon] = [home?.lat, home?.lon];
  const loaded = lastPlace !== undefined;
  const shownBounds = useRef(bounds);
  useEffect(() => {
    if (!focused || !loaded || !bounds || bounds === shownBounds.current)
      return;
    shownBounds.current = bounds;
    following.current = false;
    map.current?.moveTo({ bounds });
  }, [bounds, loaded, focused]);
  useEffect(() => {
    if (focused && following.current && lat !== undefined && lon !== undefined)
      map.current?.moveTo(cameraOn({ lat, lon }, NEIGHBOURHOOD_ZOOM));
  }, [lat, lon, loaded, focused]);

  const start = useAction('Could not start the trip', async () => {
    if ((await service.startTrip()) !== null) navigation.navigate('ActiveTrip');
  });
  const findUser = useAction('Could not find you', async () => {
    await service.requestPrecise();
    const place = (await locate()) ?? lastPlace;
    if (!place)
      return tell(
        'No position yet',
        'Allow location, or try again under open sky.'
      );
    following.current = true;
    map.current?.moveTo(cameraOn(place, NEIGHBOURHOOD_ZOOM));
  });

  return (
    <MapPage
      renderMap={(coveredPx) =>
        loaded && (
          <MapView
            ref={map}
            label="Fog map"
            initialCamera={
              bounds ? { bounds } : cameraOn(home, NEIGHBOURHOOD_ZOOM)
            }
            coveredPx={coveredPx}
            onUserMove={() => (following.current = false)}
          >
            <FogLayer onExplored={setExplored} resting={!focused} />
            <RouteMarks
              position={position ? [position.lon, position.lat] : undefined}
            />
          </MapView>
        )
      }
      lead={<EverydayChip />}
      mapNotice={<BaseMapNotice />}
      notices={<RecordingNotices />}
      controls={
        CAN_DRAW_MAP && (
          <IconButton
            icon={LocateFixed}
            label="Show my position"
            onPress={findUser.run}
          />
        )
      }
    >
      <HomeSheet
        state={
          openTrip
            ? { kind: 'on-trip', trip: openTrip }
            : { kind: refused ? 'refused' : 'ready' }
        }
        explored={CAN_DRAW_MAP ? explored : null}
        formats={formats}
        demo={demo}
        start={start}
        onOpenTrip={() => navigation.navigate('ActiveTrip')}
      />
    </MapPage>
  );
}
