import { useMemo, type ReactElement } from 'react';

import { cornersOf } from '@/entities/region/lib/drawing';
import { ShapeMap } from '@/entities/region/ui/ShapeMap';
import type { Ink, ShapeMapProps } from '@/entities/region/ui/shapeMapTypes';
import { ROUTE_PX } from '@/entities/trip/ui/routeStyle';
import type { Street } from '@/features/regions/lib/regionStreets';
import { boundsAround } from '@/shared/geo/bounds';
import { unwrapLon } from '@/shared/geo/sphere';
import { colors, spacingPx } from '@/shared/ui/tokens';

import type { Island } from '../lib/island';

const PITCH_DEG = 35;
const CLIFF_PX = spacingPx[3];
const CLIFF_STEP_PX = 2;

/** A map drops a line that is shorter than a pixel, so each also has a dot at its start. */
const streetInks = (color: string, widthPx: number): Ink[] => [
  { kind: 'street', color, widthPx },
  { kind: 'street-start', color, widthPx, dotted: true },
];

// A map's lines cannot climb onto an extrusion, so the top stays on the ground and the cliff hangs below it.
const INKS: Ink[] = [
  {
    kind: 'land',
    color: colors.scrim,
    opacity: 0.12,
    downPx: CLIFF_PX + spacingPx[2],
  },
  ...Array.from({ length: CLIFF_PX / CLIFF_STEP_PX }, (_, step) => ({
    kind: 'land',
    color: colors.fog,
    downPx: CLIFF_PX - step * CLIFF_STEP_PX,
  })),
  { kind: 'land', color: colors.page },
  { kind: 'land', color: colors.fog, widthPx: spacingPx.px },
  // The wash lets one short walk be found in a whole province.
  ...streetInks(colors['accent-wash'], spacingPx[4]),
  ...streetInks(colors.accent, ROUTE_PX.gap + spacingPx.px),
];

/** Close up the island would be a blank page, so the base map shows through it. */
const STREET_INKS = INKS.map((ink) =>
  ink.widthPx ? ink : { ...ink, opacity: 0 }
);

interface Props extends Pick<ShapeMapProps, 'coveredPx'> {
  island: Island;
  streets: Street[];
  /** In place of the whole island. */
  framesStreets: boolean;
}

export function IslandMap({
  island,
  streets,
  framesStreets,
  coveredPx,
}: Props): ReactElement {
  const lines = useMemo(
    () =>
      streets.map((street) =>
        street.map(([lon, lat]) => [unwrapLon(lon, island.bounds.west), lat])
      ),
    [island, streets]
  );
  const bounds = useMemo(
    () =>
      boundsAround(
        lines.flat().concat(framesStreets ? [] : cornersOf(island.bounds))
      ),
    [island, lines, framesStreets]
  );
  const shape = useMemo(
    (): ShapeMapProps['shape'] => ({
      type: 'FeatureCollection',
      features: [
        {
          type: 'Feature',
          properties: { kind: 'land' },
          geometry: { type: 'MultiPolygon', coordinates: island.outline },
        },
        {
          type: 'Feature',
          properties: { kind: 'street' },
          geometry: {
            type: 'MultiLineString',
            coordinates: lines.filter((line) => line.length > 1),
          },
        },
        {
          type: 'Feature',
          properties: { kind: 'street-start' },
          geometry: {
            type: 'MultiPoint',
            coordinates: lines.map(([start]) => start),
          },
        },
      ],
    }),
    [island, lines]
  );
  return (
    <ShapeMap
      shape={shape}
      bounds={bounds}
      label={`${island.place[0].name} as an island, with the streets that you took`}
      inks={framesStreets ? STREET_INKS : INKS}
      pitchDeg={PITCH_DEG}
      coveredPx={coveredPx}
    />
  );
}
