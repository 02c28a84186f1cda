import type { Map as LibreMap } from 'maplibre-gl';
import { createContext } from 'react';

/** Set once the map's style can take sources. */
export const LibreMapContext = createContext<LibreMap | null>(null);

/** A removed map has no style left to take layers from. */
export function isAlive(map: LibreMap): boolean {
  return Boolean(map.style);
}
