import { CloudFog, MapPinOff, Maximize2, Pause } from 'lucide-react-native';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTripPlaces } from '@/entities/region/model/useTripPlaces';
import { useFormats } from '@/entities/settings/model/useSettings';
import { describeFigures } from '@/entities/trip/lib/figureText';
import { boundsOf, decodeRoute } from '@/entities/trip/lib/routePieces';
import { renameTrip } from '@/entities/trip/lib/tripStore';
import { describeTrip } from '@/entities/trip/lib/tripText';
import { defaultTitle } from '@/entities/trip/lib/tripTitle';
import { RouteCover } from '@/entities/trip/ui/RouteCover';
import { TripMedia } from '@/features/media/ui/TripMedia';
import { useReplay } from '@/features/replay/model/useReplay';
import { ReplayControls } from '@/features/replay/ui/ReplayControls';
import { useDatabase } from '@/shared/db/DatabaseContext';
import {
  formatArea,
  formatDuration,
  NO_FIGURE,
} from '@/shared/format/measures';
import { BaseMapNotice } from '@/shared/map/BaseMapNotice';
import type { MapHandle } from '@/shared/map/mapTypes';
import type { PageProps } from '@/shared/navigation/routes';
import { BackButton } from '@/shared/ui/BackButton';
import { IconButton } from '@/shared/ui/IconButton';
import { MapPage } from '@/shared/ui/MapPage';
import { Page } from '@/shared/ui/Page';
import { Row, RowGroup } from '@/shared/ui/Rows';
import { StateMessage } from '@/shared/ui/StateMessage';
import { UnreadPage } from '@/shared/ui/UnreadPage';
import { useAction } from '@/shared/ui/useAction';

import {
  useNewGroundM2,
  useTripCard,
  type TripCard,
} from '../model/useTripCard';
import { CardActions } from './CardActions';
import { CardMap } from './CardMap';
import { TitleField } from './TitleField';
import { TripSummary } from './TripSummary';

const MAP_SHARE = 0.45;

export function TripCardPage({ route }: PageProps<'TripCard'>): ReactElement {
  const state = useTripCard(route.params.tripId);
  if (state.kind === 'ready')
    return <Card key={state.card.trip.id} {...state.card} />;
  if (state.kind !== 'deleted')
    return <UnreadPage state={state} what="the trip" />;
  return (
    <Page title="" back>
      <StateMessage
        icon={MapPinOff}
        title="This trip was deleted"
        detail="Go back to see your other trips."
      />
    </Page>
  );
}

function Card({ trip, pauses, timeline }: TripCard): ReactElement {
  const db = useDatabase();
  const formats = useFormats();
  const newGroundM2 = useNewGroundM2(trip.id);
  const places = useTripPlaces(trip.id);
  const overview = useMemo(
    () => decodeRoute(trip.routePolyline),
    [trip.routePolyline]
  );
  const bounds = useMemo(() => boundsOf(overview), [overview]);
  const [wantsDetail, setWantsDetail] = useState(false);
  const [moved, setMoved] = useState(false);
  const replay = useReplay(trip, pauses, wantsDetail);
  const map = useRef<MapHandle>(null);

  const rename = useAction('Could not save the title', (title: string) =>
    db.write((tx) => renameTrip(tx, trip.id, title))
  );

  function fitRoute(): void {
    if (bounds) map.current?.moveTo({ bounds });
    setMoved(false);
  }

  return (
    <MapPage
      mapShare={MAP_SHARE}
      renderMap={(coveredPx) =>
        bounds ? (
          <CardMap
            ref={map}
            overview={overview}
            bounds={bounds}
            replay={replay}
            coveredPx={coveredPx}
            onUserMove={() => setMoved(true)}
            onWantDetail={setWantsDetail}
          />
        ) : (
          <RouteCover pieces={overview} />
        )
      }
      lead={<BackButton />}
      actions={<CardActions trip={trip} />}
      mapNotice={bounds && <BaseMapNotice />}
      controls={
        moved && (
          <IconButton
            icon={Maximize2}
            label="Show the whole route"
            onPress={fitRoute}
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
          text={describeTrip(trip, formats)}
          figures={timeline && describeFigures(trip, timeline, formats)}
        />
      </View>
      {trip.pointCount > 1 && (
        <ReplayControls replay={replay} formats={formats} />
      )}
      <RowGroup>
        <Row
          icon={CloudFog}
          label="New ground"
          value={
            newGroundM2 === undefined
              ? NO_FIGURE
              : newGroundM2 > 0
                ? formatArea(newGroundM2, formats)
                : 'None'
          }
        />
        <Row
          icon={Pause}
          label="Time paused"
          value={trip.pausedMs > 0 ? formatDuration(trip.pausedMs) : 'None'}
        />
      </RowGroup>
      <TripMedia trip={trip} />
    </MapPage>
  );
}
