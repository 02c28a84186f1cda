import type {
  FilterSpecification,
  LayerSpecification,
  Map as LibreMap,
} from 'maplibre-gl';

import type { LayerStyle } from '../mapTypes';

/** Changes a source's layers in place, so that they keep their order and do not blink. */
export function syncLayers(
  map: LibreMap,
  source: string,
  before: readonly LayerStyle[],
  after: readonly LayerStyle[]
): void {
  const order = map.getLayersOrder();
  const top = before.at(-1);
  let aboveId = top && order[order.indexOf(top.id) + 1];
  const findIn = (layers: readonly LayerStyle[], { id, type }: LayerStyle) =>
    layers.find((layer) => layer.id === id && layer.type === type);

  for (const old of before) {
    if (!findIn(after, old)) map.removeLayer(old.id);
  }
  for (const layer of [...after].reverse()) {
    const old = findIn(before, layer);
    if (old) {
      restyle(map, old, layer);
    } else {
      const { filter = ['all'], layout = {} } = layer;
      const specification = { ...layer, source, filter, layout };
      map.addLayer(specification as LayerSpecification, aboveId);
    }
    aboveId = layer.id;
  }
}

function restyle(map: LibreMap, old: LayerStyle, layer: LayerStyle): void {
  for (const name of Object.keys({ ...old.paint, ...layer.paint })) {
    map.setPaintProperty(layer.id, name, layer.paint[name]);
  }
  for (const name of Object.keys({ ...old.layout, ...layer.layout })) {
    map.setLayoutProperty(layer.id, name, layer.layout?.[name]);
  }
  map.setFilter(layer.id, (layer.filter ?? ['all']) as FilterSpecification);
}
