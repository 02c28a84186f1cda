import type { GeoJSONSource } from 'maplibre-gl';
import { memo, type ReactNode, useContext, useEffect, useRef } from 'react';

import type { LayerStyle, MapSourceProps } from './mapTypes';
import { isAlive, LibreMapContext } from './web/mapContext';
import { syncLayers } from './web/sourceLayers';

export const MapSource = memo(function MapSource({
  id,
  shape,
  layers,
  tiling,
  onPressFeature,
}: MapSourceProps): ReactNode {
  const map = useContext(LibreMapContext);
  const drawnLayers = useRef<readonly LayerStyle[]>([]);

  useEffect(() => {
    if (!map) return;
    return () => {
      if (isAlive(map)) {
        syncLayers(map, id, drawnLayers.current, []);
        map.removeSource(id);
      }
      drawnLayers.current = [];
    };
  }, [map, id]);

  useEffect(() => {
    const source = map?.getSource<GeoJSONSource>(id);
    if (source) source.setData(shape);
    else map?.addSource(id, { type: 'geojson', data: shape, ...tiling });
  }, [map, id, shape, tiling]);

  useEffect(() => {
    if (!map) return;
    syncLayers(map, id, drawnLayers.current, layers);
    drawnLayers.current = layers;
  }, [map, id, layers]);

  useEffect(() => {
    if (!map || !onPressFeature) return;
    const layerIds = layers.map((layer) => layer.id);
    const clicks = map.on('click', layerIds, ({ features }) => {
      if (features?.[0]) onPressFeature(features[0].properties);
    });
    return () => clicks.unsubscribe();
  }, [map, layers, onPressFeature]);

  return null;
});
