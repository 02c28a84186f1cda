import { useEffect, type ReactElement, type Ref } from 'react';

import { FogLayer } from '@/entities/fog/ui/FogLayer';
import {
  endsOf,
  FULL_DETAIL_M,
  type LonLat,
  type RoutePiece,
} from '@/entities/trip/lib/routePieces';
import { RouteCover } from '@/entities/trip/ui/RouteCover';
import {
  NO_PIECES,
  PathLines,
  RouteLines,
  RouteMarks,
} from '@/entities/trip/ui/RouteLayers';
import { SpotMarks, type Spot } from '@/entities/trip/ui/SpotMarks';
import type { ReplayFrame } from '@/features/replay/lib/replayFrame';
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
/** The map is small, so the route may come closer to the controls than on others. */
const SPARE_MARGIN_PX = 20;

interface RouteProps {
  overview: RoutePiece[];
  replay: Replay;
  stops: Spot[];
  photos: Spot[];
  onOpenPhoto(id: number): void;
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
      coveredPx={{ ...coveredPx, top: (coveredPx.top ?? 0) - SPARE_MARGIN_PX }}
      onUserMove={onUserMove}
      fallback={<ReplayCover {...route} />}
    >
      <FogLayer thin />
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
  stops,
  photos,
  onOpenPhoto,
  onWantDetail,
}: RouteProps & Pick<Props, 'onWantDetail'>): ReactElement {
  const viewport = useViewport();
  const frame = useReplayFrame(replay);
  const { wholePath, trip, chosenPieces } = replay;
  const tooCoarse =
    viewport !== null &&
    trip.routeToleranceM >
      Math.max(FULL_DETAIL_M, VISIBLE_ERROR_PX * metresPerPx(viewport));
  useEffect(() => {
    if (tooCoarse) onWantDetail(true);
  }, [tooCoarse, onWantDetail]);

  const detailed = tooCoarse ? wholePath : null;
  const ghost = frame !== null;
  const travelled =
    frame && wholePath && !chosenPieces
      ? { path: wholePath.path, ...frame }
      : null;
  return (
    <>
      <RouteLines
        id="route-overview"
        pieces={detailed ? NO_PIECES : overview}
        ghost={ghost}
      />
      <PathLines id="route-detail" drawn={detailed} ghost={ghost} />
      <PathLines drawn={travelled} />
      <RouteLines id="route-chosen" pieces={chosenPieces ?? NO_PIECES} />
      <SpotMarks kind="photo" spots={photos} onPress={onOpenPhoto} />
      <SpotMarks kind="stop" spots={stops} />
      <RouteMarks {...endsOf(overview)} position={positionOf(replay, frame)} />
    </>
  );
}

function positionOf(
  { chosenPieces }: Replay,
  frame: ReplayFrame | null
): LonLat | undefined {
  if (chosenPieces) return endsOf(chosenPieces).start;
  return frame ? [frame.tip.lon, frame.tip.lat] : undefined;
}

function ReplayCover({ overview, replay }: RouteProps): ReactElement {
  const frame = useReplayFrame(replay);
  return <RouteCover pieces={overview} position={positionOf(replay, frame)} />;
}
