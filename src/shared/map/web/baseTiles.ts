import type { Map as LibreMap } from 'maplibre-gl';

import { tileHealth } from '../baseMap';
import { TILE_URL_TEMPLATE } from '../mapbox';
import { TILE_PATIENCE_MS } from '../tileHealth';
import { isAlive } from './mapContext';

export const BASE_TILES_ID = 'base-tiles';

/** Lays Mapbox's tiles under the app's layers, once those are drawn. Returns the undo. */
export function showBaseTiles(map: LibreMap): () => void {
  let slowTimer: ReturnType<typeof setTimeout> | undefined;
  const stopWaiting = () => {
    clearTimeout(slowTimer);
    slowTimer = undefined;
  };

  function addWhenCovered() {
    const [, ...appLayerIds] = map.getLayersOrder();
    // The lowest layer is the fog. One above it may change too often ever to be loaded.
    const lowest = appLayerIds[0] && map.getLayer(appLayerIds[0]);
    if (lowest && !map.isSourceLoaded(lowest.source)) return;
    map.off('render', addWhenCovered);
    map.addSource(BASE_TILES_ID, {
      type: 'raster',
      tiles: [TILE_URL_TEMPLATE],
      tileSize: 512,
    });
    map.addLayer(
      { id: BASE_TILES_ID, type: 'raster', source: BASE_TILES_ID },
      appLayerIds[0]
    );
  }

  const subscriptions = [
    map.on('render', addWhenCovered),
    map.on('sourcedataloading', ({ sourceId, tile }) => {
      if (sourceId !== BASE_TILES_ID || !tile) return;
      slowTimer ??= setTimeout(() => {
        stopWaiting();
        tileHealth.reportTrouble();
      }, TILE_PATIENCE_MS);
    }),
    map.on('sourcedata', ({ sourceId, tile }) => {
      if (sourceId !== BASE_TILES_ID || !tile) return;
      stopWaiting();
      tileHealth.reportSuccess();
    }),
  ];
  map.triggerRepaint();

  return () => {
    stopWaiting();
    for (const subscription of subscriptions) subscription.unsubscribe();
    if (isAlive(map) && map.getSource(BASE_TILES_ID)) {
      map.removeLayer(BASE_TILES_ID).removeSource(BASE_TILES_ID);
    }
  };
}
