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

  test('reports the pressed feature', async () => {
    const onPressFeature = jest.fn();
    await showMap({ onPressFeature });
    propsOf('route').onPress({ features: [{ properties: { id: 'JP-13' } }] });
    expect(onPressFeature).toHaveBeenCalledWith({ id: 'JP-13' });
  });
});
