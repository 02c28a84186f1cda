import {
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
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

/** The chosen part of the route, over a ghost of all that could be chosen. It follows the choice until the user moves it. */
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
  const movedIn = useRef<Survey>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      const around = boundsOf(chosen);
      if (around && movedIn.current !== survey)
        map.current?.moveTo({ bounds: around });
    }, REST_MS);
    return () => clearTimeout(timer);
  }, [survey, chosen]);
  const cover = <RouteCover pieces={chosen} />;
  if (!bounds) return cover;
  return (
    <MapView
      key={`${survey.range.fromTs} ${survey.range.toTs}`}
      ref={map}
      label="Route map"
      initialCamera={{ bounds }}
      coveredPx={coveredPx}
      onUserMove={() => (movedIn.current = survey)}
      fallback={cover}
    >
      <FogLayer thin />
      <PathLines id="whole" drawn={whole} ghost />
      <RouteLines id="chosen" pieces={chosen} />
      <RouteMarks {...endsOf(chosen)} />
    </MapView>
  );
}
