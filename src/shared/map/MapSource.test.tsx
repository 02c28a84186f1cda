import { screen } from '@testing-library/react-native';
import {
  ROUTE_LAYERS,
  callsTo,
  mapWith,
  propsOf,
  showMap,
  showStreets,
} from '@tools/support/phoneMap';

describe('a source', () => {
  test('renames properties, and leaves their values alone', async () => {
    await showMap();
    expect(propsOf('route-line').filter).toEqual(ROUTE_LAYERS[0].filter);
    expect(propsOf('route-line').style).toEqual({
      lineCap: 'round',
      lineDasharray: [1, 2],
      lineGapWidth: ['get', 'gap-px'],
    });
    expect(screen.getByTestId('island').type).toBe('RNMBXFillExtrusionLayer');
    expect(propsOf('island').style).toEqual({ fillExtrusionHeight: 9 });
  });

  test('does not send an unchanged shape again', async () => {
    await showStreets();
    const sent = callsTo('sendShape').length;
    screen.rerender(mapWith({ coveredPx: { bottom: 80 } }));
    expect(callsTo('sendShape')).toHaveLength(sent);
  });

  test('sends no line or ring that would get the whole shape refused', async () => {
    const [a, b, c] = [
      [0, 0],
      [1, 0],
      [1, 1],
    ];
    const [ring, sliver] = [
      [a, b, c, a],
      [a, b, a],
    ];
    const shapeOf = (...geometries) => ({
      type: 'FeatureCollection',
      features: geometries.map(([type, coordinates]) => ({
        type: 'Feature',
        properties: { kind: type },
        geometry: { type, coordinates },
      })),
    });
    await showMap({
      shape: shapeOf(
        ['MultiPolygon', [[sliver], [ring, sliver, ring], []]],
        ['Polygon', [sliver, ring]],
        ['Polygon', [ring, sliver]],
        ['MultiLineString', [[a], [a, b]]],
        ['LineString', [a]],
        ['MultiPoint', [a]]
      ),
    });
    expect(JSON.parse(callsTo('sendShape').at(-1))).toEqual(
      shapeOf(
        ['MultiPolygon', [[ring, ring]]],
        ['Polygon', [ring]],
        ['MultiLineString', [[a, b]]],
        ['MultiPoint', [a]]
      )
    );
  });

  test('reports the pressed feature', async () => {
    const onPressFeature = jest.fn();
    await showMap({ onPressFeature });
    propsOf('route').onPress({ features: [{ properties: { id: 'JP-13' } }] });
    expect(onPressFeature).toHaveBeenCalledWith({ id: 'JP-13' });
  });
});
