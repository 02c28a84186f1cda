import type { GeoJsonProperties } from 'geojson';
import { useCallback, useMemo, type ReactElement } from 'react';

import type { Region, RegionVisit } from '@/entities/region/lib/region';
import { ShapeMap } from '@/entities/region/ui/ShapeMap';
import type { Ink, ShapeMapProps } from '@/entities/region/ui/shapeMapTypes';
import { colors, FOG_OPACITY, spacingPx } from '@/shared/ui/tokens';

import type { Chart } from '../lib/chart';

const BORDER_PX = spacingPx.px / 2;

const INKS: Ink[] = [
  { kind: 'unvisited', color: colors.fog, opacity: FOG_OPACITY },
  { kind: 'unvisited', color: colors.ground, widthPx: BORDER_PX, opacity: 0.7 },
  // The stroke lets an area smaller than a pixel show.
  { kind: 'visited', color: colors.accent, widthPx: 3 * spacingPx.px },
  { kind: 'visited', color: colors.accent },
  { kind: 'visited', color: colors['accent-deep'], widthPx: BORDER_PX },
];

interface Props extends Pick<ShapeMapProps, 'bounds' | 'coveredPx'> {
  chart: Chart;
  visits: RegionVisit[];
  onOpen(region: Region): void;
}

export function Choropleth({
  chart,
  visits,
  bounds,
  coveredPx,
  onOpen,
}: Props): ReactElement {
  // As text, so that a visit that only grows does not redraw the map.
  const visitedText = visits.map(({ id }) => id).join();
  const shape = useMemo((): ShapeMapProps['shape'] => {
    const visitedIds = new Set(visitedText.split(','));
    return {
      type: 'FeatureCollection',
      features: chart.children.map(({ region, land }, index) => ({
        type: 'Feature',
        properties: {
          index,
          kind: visitedIds.has(region.id) ? 'visited' : 'unvisited',
        },
        geometry: { type: 'MultiPolygon', coordinates: land },
      })),
    };
  }, [chart, visitedText]);
  const openFeature = useCallback(
    (properties: GeoJsonProperties) =>
      onOpen(chart.children[properties?.index].region),
    [chart, onOpen]
  );
  return (
    <ShapeMap
      label={`Map of visited regions in ${chart.place[0]?.name ?? 'the world'}`}
      shape={shape}
      inks={INKS}
      bounds={bounds}
      coveredPx={coveredPx}
      onPressFeature={openFeature}
    />
  );
}
