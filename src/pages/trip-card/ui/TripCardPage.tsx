import { useNavigation } from '@react-navigation/native';
import { FlaskConical, Maximize2 } from 'lucide-react-native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTripPlaces } from '@/entities/region/model/useTripPlaces';
import { useFormats } from '@/entities/settings/model/useSettings';
import { describeFigures } from '@/entities/trip/lib/figureText';
import { boundsOf, decodeRoute } from '@/entities/trip/lib/routePieces';
import { stopsOf } from '@/entities/trip/lib/timeline';
import { describeTimeline } from '@/entities/trip/lib/timelineText';
import { renameTrip } from '@/entities/trip/lib/tripStore';
import { describeTrip } from '@/entities/trip/lib/tripText';
import { defaultTitle } from '@/entities/trip/lib/tripTitle';
import { RouteCover } from '@/entities/trip/ui/RouteCover';
import { TripMedia } from '@/features/media/ui/TripMedia';
import { useReplay } from '@/features/replay/model/useReplay';
import { ReplayControls } from '@/features/replay/ui/ReplayControls';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { formatArea, formatDuration } from '@/shared/format/measures';
import { BaseMapNotice } from '@/shared/map/BaseMapNotice';
import type { PageProps } from '@/shared/navigation/routes';
import { SECOND_MS } from '@/shared/time/clock';
import { BackButton } from '@/shared/ui/BackButton';
import { IconButton } from '@/shared/ui/IconButton';
import { MapPage } from '@/shared/ui/MapPage';
import { Notice } from '@/shared/ui/Notice';
import { UnreadPage } from '@/shared/ui/UnreadPage';
import { useAction } from '@/shared/ui/useAction';

import { useCardCamera } from '../model/useCardCamera';
import {
  useNewGroundM2,
  usePhotoSpots,
  useTimeline,
  useTripCard,
  type TripCard,
} from '../model/useTripCard';
import { CardActions } from './CardActions';
import { CardMap } from './CardMap';
import { TimelineList } from './TimelineList';
import { TitleField } from './TitleField';
import { TripDetails } from './TripDetails';
import { TripSummary } from './TripSummary';

const MAP_SHARE = 0.45;
const NO_ROUTE_SHARE = 0.3;

export function TripCardPage({ route }: PageProps<'TripCard'>): ReactElement {
  const state = useTripCard(route.params.tripId);
  if (state.kind === 'ready')
    return <Card key={state.card.trip.id} {...state.card} />;
  return <UnreadPage state={state} what="trip" />;
}

function Card(card: TripCard): ReactElement {
  const { trip, pauses } = card;
  const navigation = useNavigation();
  const db = useDatabase();
  const formats = useFormats();
  const newGroundM2 = useNewGroundM2(trip.id);
  const places = useTripPlaces(trip.id);
  const timeline = useTimeline(card);
  const stops = useMemo(() => (timeline ? stopsOf(timeline) : []), [timeline]);
  const timelineText = useMemo(
    () => timeline && describeTimeline(trip, timeline, formats),
    [trip, timeline, formats]
  );
  const photos = usePhotoSpots(trip.id);
  const openPhoto = useCallback(
    (itemId: number) =>
      navigation.navigate('MediaViewer', { tripId: trip.id, itemId }),
    [navigation, trip.id]
  );
  const overview = useMemo(
    () => decodeRoute(trip.routePolyline),
    [trip.routePolyline]
  );
  const bounds = useMemo(() => boundsOf(overview), [overview]);
  const [wantsDetail, setWantsDetail] = useState(false);
  const replay = useReplay(trip, pauses, wantsDetail);
  const { map, isAway, onUserMove, showWholeRoute } = useCardCamera(
    bounds,
    replay
  );

  const rename = useAction('Could not save the title', (title: string) =>
    db.write((tx) => renameTrip(tx, trip.id, title))
  );

  return (
    <MapPage
      mapShare={bounds ? MAP_SHARE : NO_ROUTE_SHARE}
      isLight={bounds !== null}
      renderMap={(coveredPx) =>
        bounds ? (
          <CardMap
            ref={map}
            overview={overview}
            bounds={bounds}
            replay={replay}
            coveredPx={coveredPx}
            stops={stops}
            photos={photos}
            onOpenPhoto={openPhoto}
            onUserMove={onUserMove}
            onWantDetail={setWantsDetail}
          />
        ) : (
          <RouteCover pieces={overview} />
        )
      }
      lead={<BackButton />}
      actions={<CardActions {...card} />}
      mapNotice={bounds && <BaseMapNotice />}
      controls={
        isAway && (
          <IconButton
            icon={Maximize2}
            label="Show the whole route"
            onPress={showWholeRoute}
          />
        )
      }
    >
      <View>
        <TitleField
          title={trip.title}
          defaultTitle={defaultTitle(trip)}
          onSave={rename.run}
        />
        <TripSummary
          places={places}
          parts={timeline?.parts ?? []}
          hasPhotoMarks={bounds !== null && photos.length > 0}
          text={describeTrip(trip, formats)}
          figures={timeline && describeFigures(trip, timeline, formats)}
        />
      </View>
      {trip.isDemo === 1 && (
        <Notice
          icon={FlaskConical}
          text="This is a demo, not a walk of yours. Deleting it takes it back, with the fog that it cleared."
        />
      )}
      {trip.pointCount > 1 && (
        <ReplayControls replay={replay} formats={formats} />
      )}
      <TripMedia trip={trip} />
      {timelineText && (
        <TimelineList
          text={timelineText}
          chosen={replay.chosen}
          onChoose={(part) =>
            part === replay.chosen ? showWholeRoute() : replay.choose(part)
          }
        />
      )}
      <TripDetails
        newGround={newGroundM2 ? formatArea(newGroundM2, formats) : null}
        paused={
          trip.pausedMs >= SECOND_MS ? formatDuration(trip.pausedMs) : null
        }
      />
    </MapPage>
  );
}
