import NetInfo from '@react-native-community/netinfo';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { nativeCalls } from '@tools/support/fakeMapbox';
import { Text } from 'react-native';

import { useBaseMapStatus } from './baseMap';
import { CAN_DRAW_MAP, MapView } from './MapView';

jest.mock('@rnmapbox/maps', () =>
  jest.requireActual('@tools/support/fakeMapbox')
);
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => () => {}),
}));
jest.mock('./mapbox', () => ({
  ...jest.requireActual('./mapbox'),
  MAPBOX_TOKEN: '',
}));

test('a phone with no token shows the fallback and never calls Mapbox', async () => {
  render(
    <MapView
      label="Map"
      initialCamera={{ center: { lat: 0, lon: 0 } }}
      fallback={<Text>Drawn route</Text>}
    >
      <Text>Layers</Text>
    </MapView>
  );
  await act(async () => {});
  expect(CAN_DRAW_MAP).toBe(false);
  expect(screen.getByText('Drawn route')).toBeTruthy();
  expect(screen.queryByText('Layers')).toBeNull();
  expect(nativeCalls).toEqual([]);
});

test('a map with no fallback of its own says why it is empty', () => {
  render(
    <MapView label="Map" initialCamera={{ center: { lat: 0, lon: 0 } }} />
  );
  expect(screen.getByText('The fog needs the map')).toBeTruthy();
});

test('being offline outranks the missing token', () => {
  const { result } = renderHook(useBaseMapStatus);
  expect(result.current).toBe('no-token');
  act(() => NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false }));
  expect(result.current).toBe('offline');
});
