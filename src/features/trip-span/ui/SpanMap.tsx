import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import { FogLayer } from '@/entities/fog/ui/FogLayer';
import type { Span } from '@/entities/footprint/lib/span';
import { boundsOf, endsOf } from '@/entities/trip/lib/routePieces';
import { RouteCover } from '@/entities/trip/ui/RouteCover';
import {
  PathLines,
  RouteLines,
  RouteMarks,
} from '@/entities/trip/ui/RouteLayers';
import type { EdgesPx, MapHandle } from '@/shared/map/mapTypes';
import { MapView } from '@/shared/map/MapView';

import { routeOfSpan } from '../lib/choice';
import type { Survey } from '../lib/survey';

/** The map waits this long for the handles to rest. */
const REST_MS = 500;

interface Props {
  survey: Survey;
  span: Span;
  coveredPx: Partial<EdgesPx>;
}

/** The chosen part of the route, over a ghost of all that could be chosen. It follows a change until the user moves the map. */
export function SpanMap({ survey, span, coveredPx }: Props): ReactElement {
  const drawnSpan = useDeferredValue(span);
  const chosen = useMemo(
    () => routeOfSpan(survey, drawnSpan),
    [survey, drawnSpan]
  );
  const { whole, bounds } = useMemo(
    () => ({
      whole: { path: survey.path, pointCount: survey.path.pointCount },
      bounds: boundsOf(routeOfSpan(survey, survey.range)),
    }),
    [survey]
  );
  const map = useRef<MapHandle>(null);
  const isMovedByUser = useRef(false);
  const [firstSpan] = useState(span);
  const isFirstSpan =
    drawnSpan.fromTs === firstSpan.fromTs && drawnSpan.toTs === firstSpan.toTs;
  useEffect(() => {
    const timer = setTimeout(() => {
      const around = isFirstSpan ? bounds : boundsOf(chosen);
      if (around && !isMovedByUser.current)
        map.current?.moveTo({ bounds: around });
    }, REST_MS);
    return () => clearTimeout(timer);
  }, [bounds, chosen, isFirstSpan]);
  const cover = <RouteCover pieces={chosen} />;
  if (!bounds) return cover;
  return (
    <MapView
      ref={map}
      label="Route map"
      initialCamera={{ bounds }}
      coveredPx={coveredPx}
      onUserMove={() => (isMovedByUser.current = true)}
      fallback={cover}
    >
      <FogLayer thin />
      <PathLines id="whole" drawn={whole} ghost />
      <RouteLines id="chosen" pieces={chosen} />
      <RouteMarks {...endsOf(chosen)} />
    </MapView>
  );
}
