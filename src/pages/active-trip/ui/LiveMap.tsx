import { useEffect, useRef, type ReactNode } from 'react';

import { FogLayer } from '@/entities/fog/ui/FogLayer';
import { useTripPath } from '@/entities/footprint/model/useTripPath';
import { overviewOf, type LonLat } from '@/entities/trip/lib/routePieces';
import { RouteCover } from '@/entities/trip/ui/RouteCover';
import {
  PathLines,
  RouteMarks,
  type DrawnPath,
} from '@/entities/trip/ui/RouteLayers';
import {
  cameraOn,
  useWhereabouts,
} from '@/features/recording/model/useWhereabouts';
import type { LatLon } from '@/shared/geo/sphere';
import type { EdgesPx, MapHandle } from '@/shared/map/mapTypes';
import { MapView } from '@/shared/map/MapView';

const STREET_ZOOM = 15.5;

interface Props {
  tripId: number;
  coveredPx: Partial<EdgesPx>;
  following: boolean;
  onUserMove(): void;
}

const lonLat = (place?: LatLon | null): LonLat | undefined =>
  place ? [place.lon, place.lat] : undefined;

export function LiveMap({
  tripId,
  coveredPx,
  following,
  onUserMove,
}: Props): ReactNode {
  const drawn = useTripPath(tripId);
  const { position, lastPlace } = useWhereabouts();
  const map = useRef<MapHandle>(null);
  const here = position ?? drawn?.path.last;
  const [lat, lon] = [here?.lat, here?.lon];

  useEffect(() => {
    if (following && lat !== undefined && lon !== undefined)
      map.current?.moveTo(cameraOn({ lat, lon }, STREET_ZOOM));
  }, [following, lat, lon]);

  if (lastPlace === undefined) return null;
  return (
    <MapView
      ref={map}
      label="Live route"
      initialCamera={cameraOn(here ?? lastPlace, STREET_ZOOM)}
      coveredPx={coveredPx}
      onUserMove={onUserMove}
      fallback={<LiveCover drawn={drawn} />}
    >
      <FogLayer />
      <PathLines drawn={drawn} />
      <RouteMarks
        start={lonLat(drawn?.path.first)}
        position={lonLat(position)}
      />
    </MapView>
  );
}

function LiveCover({ drawn }: { drawn: DrawnPath | null }): ReactNode {
  return (
    drawn && <RouteCover pieces={overviewOf(drawn.path.allPieces()).pieces} />
  );
}
