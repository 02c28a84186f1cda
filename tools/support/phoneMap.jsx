/* global jest, beforeEach, afterEach */
// Import it before the map's own modules: it sets up their mocks.
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { nativeCalls } from '@tools/support/fakeMapbox';
import { Freeze } from 'react-freeze';
import { Text } from 'react-native';

import { tileHealth, useBaseMapStatus } from '@/shared/map/baseMap';
import { MapSource } from '@/shared/map/MapSource';
import { MapView } from '@/shared/map/MapView';
import { FIRST_TRY_MS, SOURCES_DRAW_MS } from '@/shared/map/usePhoneStyle';
import { useViewport } from '@/shared/map/viewport';

jest.mock('@rnmapbox/maps', () =>
  jest.requireActual('@tools/support/fakeMapbox')
);
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => () => {}),
}));
jest.mock('@/shared/map/mapbox', () => ({
  ...jest.requireActual('@/shared/map/mapbox'),
  MAPBOX_TOKEN: 'pk.test',
}));

const LONDON = { center: { lat: 51.5, lon: -0.1 }, zoom: 14 };
const SHAPE = { type: 'FeatureCollection', features: [] };
export const ROUTE_LAYERS = [
  {
    id: 'route-line',
    type: 'line',
    filter: ['==', ['get', 'line-kind'], 'gap'],
    layout: { 'line-cap': 'round' },
    paint: { 'line-dasharray': [1, 2], 'line-gap-width': ['get', 'gap-px'] },
  },
  {
    id: 'island',
    type: 'fill-extrusion',
    paint: { 'fill-extrusion-height': 9 },
  },
];

function Readout() {
  return (
    <>
      <Text testID="status">{useBaseMapStatus()}</Text>
      <Text testID="viewport">{JSON.stringify(useViewport())}</Text>
    </>
  );
}

export const mapWith = ({
  onPressFeature,
  shape = SHAPE,
  frozen = false,
  ...props
} = {}) => (
  <Freeze freeze={frozen}>
    <MapView label="Map" initialCamera={LONDON} {...props}>
      <MapSource
        id="route"
        shape={shape}
        layers={ROUTE_LAYERS}
        onPressFeature={onPressFeature}
      />
      <Readout />
    </MapView>
  </Freeze>
);

const HIDDEN_TOO = { includeHiddenElements: true };
export const propsOf = (testID) => screen.getByTestId(testID, HIDDEN_TOO).props;
export const isShown = (testID) =>
  screen.queryByTestId(testID, HIDDEN_TOO) !== null;
export const viewport = () => JSON.parse(propsOf('viewport').children);
export const callsTo = (wanted) =>
  nativeCalls.filter(([name]) => name === wanted).map(([, value]) => value);
export const emit = (event, payload, testID = 'mapbox') =>
  act(async () => propsOf(testID)[event](payload));
export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
export const setConnected = (isConnected) =>
  act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
export const cameraAt = (center, isGestureActive = false) => ({
  properties: { center, zoom: 10, pitch: 0 },
  gestures: { isGestureActive },
});
export const isBlank = () => propsOf('mapbox').styleURL.startsWith('{');
export const isVeiled = () => isShown('map-veil');

export async function showMap(props) {
  render(mapWith(props));
  fireEvent(screen.getByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  await wait(0);
  await setConnected(true);
}

export async function showLoadingStreets(props) {
  await showMap(props);
  await emit('onDidFinishLoadingStyle');
}

export async function showSlowMap() {
  await showLoadingStreets();
  await wait(FIRST_TRY_MS);
  await emit('onDidFinishLoadingStyle');
  await wait(SOURCES_DRAW_MS);
}

export async function showStreets(props) {
  await showLoadingStreets(props);
  await emit('onDidFinishLoadingStyle');
  await wait(1000);
}

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => ({ ok: true }));
  tileHealth.status.setState('ready', true);
  tileHealth.reportSuccess();
});

afterEach(() => jest.restoreAllMocks());
