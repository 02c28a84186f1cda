import { useEffect, type ReactElement, type Ref } from 'react';

import { FogLayer } from '@/entities/fog/ui/FogLayer';
import {
  endsOf,
  FULL_DETAIL_M,
  type RoutePiece,
} from '@/entities/trip/lib/routePieces';
import { RouteCover } from '@/entities/trip/ui/RouteCover';
import {
  NO_PIECES,
  PathLines,
  RouteLines,
  RouteMarks,
} from '@/entities/trip/ui/RouteLayers';
import { useReplayFrame, type Replay } from '@/features/replay/model/useReplay';
import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Bounds,
} from '@/shared/geo/sphere';
import type { EdgesPx, MapHandle, Viewport } from '@/shared/map/mapTypes';
import { MapView } from '@/shared/map/MapView';
import { useViewport } from '@/shared/map/viewport';

const WORLD_PX_AT_ZOOM_0 = 512;
const VISIBLE_ERROR_PX = 2;

interface RouteProps {
  overview: RoutePiece[];
  replay: Replay;
}

interface Props extends RouteProps {
  ref: Ref<MapHandle>;
  bounds: Bounds;
  coveredPx: Partial<EdgesPx>;
  onUserMove(): void;
  onWantDetail(wanted: true): void;
}

export function CardMap({
  ref,
  bounds,
  coveredPx,
  onUserMove,
  onWantDetail,
  ...route
}: Props): ReactElement {
  return (
    <MapView
      ref={ref}
      label="Route map"
      initialCamera={{ bounds }}
      coveredPx={coveredPx}
      onUserMove={onUserMove}
      fallback={<ReplayCover {...route} />}
    >
      <FogLayer />
      <CardRoute {...route} onWantDetail={onWantDetail} />
    </MapView>
  );
}

function metresPerPx({ center, zoom }: Viewport): number {
  return (
    (360 * METRES_PER_DEGREE * Math.cos(center.lat * RADIANS_PER_DEGREE)) /
    (WORLD_PX_AT_ZOOM_0 * 2 ** zoom)
  );
}

/** The stored overview, until zoom would show its shortcuts or replay draws the line itself. */
function CardRoute({
  overview,
  replay,
  onWantDetail,
}: RouteProps & Pick<Props, 'onWantDetail'>): ReactElement {
  const viewport = useViewport();
  const frame = useReplayFrame(replay);
  const { wholePath, trip } = replay;
  const tooCoarse =
    viewport !== null &&
    trip.routeToleranceM >
      Math.max(FULL_DETAIL_M, VISIBLE_ERROR_PX * metresPerPx(viewport));
  useEffect(() => {
    if (tooCoarse) onWantDetail(true);
  }, [tooCoarse, onWantDetail]);

  const detailed = tooCoarse ? wholePath : null;
  return (
    <>
      <RouteLines
        id="route-overview"
        pieces={detailed ? NO_PIECES : overview}
        ghost={frame !== null}
      />
      <PathLines
        drawn={
          frame && wholePath ? { path: wholePath.path, ...frame } : detailed
        }
      />
      <RouteMarks
        {...endsOf(overview)}
        position={frame ? [frame.tip.lon, frame.tip.lat] : undefined}
      />
    </>
  );
}

function ReplayCover({ overview, replay }: RouteProps): ReactElement {
  const tip = useReplayFrame(replay)?.tip;
  return <RouteCover pieces={overview} position={tip && [tip.lon, tip.lat]} />;
}
