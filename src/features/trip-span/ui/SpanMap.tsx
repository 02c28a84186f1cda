import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { FogLayer } from '@/entities/fog/ui/FogLayer';
import type { Span } from '@/entities/footprint/lib/span';
import { boundsOf, endsOf } from '@/entities/trip/lib/routePieces';
import { RouteCover } from '@/entities/trip/ui/RouteCover';
import {
  PathLines,
  RouteLines,
  RouteMarks,
} from '@/entities/trip/ui/RouteLayers';
import type { EdgesPx } from '@/shared/map/mapTypes';
import { MapView } from '@/shared/map/MapView';

import { routeOfSpan } from '../lib/choice';
import type { Survey } from '../lib/survey';

interface Props {
  survey: Survey;
  span: Span;
  coveredPx: Partial<EdgesPx>;
}

/** The chosen part of the route, over a ghost of all that could be chosen. */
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
  const cover = <RouteCover pieces={chosen} />;
  if (!bounds) return cover;
  return (
    <MapView
      key={`${survey.range.fromTs} ${survey.range.toTs}`}
      label="Route map"
      initialCamera={{ bounds }}
      coveredPx={coveredPx}
      fallback={cover}
    >
      <FogLayer thin />
      <PathLines id="whole" drawn={whole} ghost />
      <RouteLines id="chosen" pieces={chosen} />
      <RouteMarks {...endsOf(chosen)} />
    </MapView>
  );
}
