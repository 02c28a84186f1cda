import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { nativeCalls } from '@tools/support/fakeMapbox';
import { createRef } from 'react';
import { Text } from 'react-native';

import { tileHealth, useBaseMapStatus } from './baseMap';
import { MapSource } from './MapSource';
import { CAN_DRAW_MAP, MapView } from './MapView';
import { FIRST_RETRY_MS, TILE_PATIENCE_MS } from './tileHealth';
import { useViewport } from './viewport';

jest.mock('@rnmapbox/maps', () =>
  jest.requireActual('@tools/support/fakeMapbox')
);
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => () => {}),
}));
jest.mock('./mapbox', () => ({
  ...jest.requireActual('./mapbox'),
  MAPBOX_TOKEN: 'pk.test',
}));

const LONDON = { center: { lat: 51.5, lon: -0.1 }, zoom: 14 };
const SHAPE = { type: 'FeatureCollection', features: [] };
const ROUTE_LAYERS = [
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

const mapWith = ({ onPressFeature, ...props } = {}) => (
  <MapView label="Map" initialCamera={LONDON} {...props}>
    <MapSource
      id="route"
      shape={SHAPE}
      layers={ROUTE_LAYERS}
      onPressFeature={onPressFeature}
    />
    <Readout />
  </MapView>
);

const propsOf = (testID) => screen.getByTestId(testID).props;
const viewport = () => JSON.parse(propsOf('viewport').children);
const callsTo = (wanted) =>
  nativeCalls.filter(([name]) => name === wanted).map(([, value]) => value);
const emit = (event, payload) =>
  act(async () => propsOf('mapbox')[event](payload));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const setConnected = (isConnected) =>
  act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
const cameraAt = (center, isGestureActive = false) => ({
  properties: { center, zoom: 10, pitch: 0 },
  gestures: { isGestureActive },
});
const isBlank = () => propsOf('mapbox').styleURL.startsWith('{');
const isVeiled = () => screen.queryByTestId('map-veil') !== null;

async function showMap(props) {
  render(mapWith(props));
  fireEvent(screen.getByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  await wait(0);
  await setConnected(true);
}

async function showStreets(props) {
  await showMap(props);
  await emit('onDidFinishLoadingStyle');
  await emit('onDidFinishLoadingStyle');
  await wait(1000);
}

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => ({ ok: true }));
  tileHealth.status.setState('ready', true);
  tileHealth.reportSuccess();
});

test('sets the token, then turns telemetry off, then creates a map', async () => {
  await showMap();
  expect(CAN_DRAW_MAP).toBe(true);
  expect(nativeCalls.slice(0, 3)).toEqual([
    ['setAccessToken', 'pk.test'],
    ['setTelemetryEnabled', false],
    ['createMap'],
  ]);
});

test('asks nobody whether the internet works', async () => {
  await showStreets();
  await wait(120_000);
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false
  );
  expect(fetch).not.toHaveBeenCalled();
});

describe('the style', () => {
  test('starts local, and the streets stay veiled until the sources are drawn', async () => {
    await showMap();
    expect(JSON.parse(propsOf('mapbox').styleURL).sources).toEqual({});
    await emit('onDidFinishLoadingStyle');
    expect(propsOf('mapbox').styleURL).toMatch(/^mapbox:\/\/styles\//);
    await emit('onDidFinishLoadingStyle');
    expect(isVeiled()).toBe(true);
    await emit('onMapIdle', cameraAt([0, 0]));
    expect(isVeiled()).toBe(false);
  });

  test('goes back to local when the streets never load, and tries again', async () => {
    await showMap();
    await emit('onDidFinishLoadingStyle');
    await wait(TILE_PATIENCE_MS);
    await emit('onDidFinishLoadingStyle');
    expect([isBlank(), isVeiled()]).toEqual([true, false]);
    expect(propsOf('status').children).toBe('offline');
    await wait(FIRST_RETRY_MS);
    expect(isBlank()).toBe(false);
  });

  test('outlasts a stray error, but not an unreachable server', async () => {
    await showStreets();
    await emit('onMapLoadingError');
    expect(isBlank()).toBe(false);
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    await emit('onMapLoadingError');
    expect(isBlank()).toBe(true);
  });

  test('follows the connection', async () => {
    await showStreets();
    await setConnected(false);
    await emit('onDidFinishLoadingStyle');
    expect([isBlank(), propsOf('status').children]).toEqual([true, 'offline']);
    await setConnected(true);
    expect([isBlank(), propsOf('status').children]).toEqual([false, 'ready']);
  });
});

describe('the camera', () => {
  test('ignores the default view of a map that is still starting', async () => {
    await showMap();
    await emit('onMapIdle', cameraAt([0, 0]));
    expect(viewport().center.lat).toBeCloseTo(51.5);
  });

  test('speaks longitude first, both ways', async () => {
    const ref = createRef();
    await showStreets({ ref });
    ref.current.moveTo({
      bounds: { west: 179, south: -18, east: 183, north: -17 },
    });
    const [lon, lat] = callsTo('setCamera').at(-1).centerCoordinate;
    // A little south of the middle, which lifts the bounds clear of the credits.
    expect([lon, lat]).toEqual([expect.closeTo(-179), expect.closeTo(-17.62)]);

    await emit('onMapIdle', cameraAt([179.99, -17]));
    const { west, south, east, north } = viewport().bounds;
    expect([west, east]).toEqual([
      expect.closeTo(179.856),
      expect.closeTo(180.124),
    ]);
    expect([south, north]).toEqual([
      expect.closeTo(-17.277),
      expect.closeTo(-16.723),
    ]);
    expect(await ref.current.toLatLon([{ x: 390, y: 422 }])).toEqual([
      { lat: expect.closeTo(-17), lon: expect.closeTo(-179.876) },
    ]);
  });

  test("tells a user's move from the app's", async () => {
    const onUserMove = jest.fn();
    await showStreets({ onUserMove });
    await emit('onCameraChanged', cameraAt([1, 1]));
    expect(onUserMove).not.toHaveBeenCalled();
    await emit('onCameraChanged', cameraAt([2, 2], true));
    expect(onUserMove).toHaveBeenCalledTimes(1);
  });
});

test('keeps the credits above a sheet, and locks gestures', async () => {
  await showMap({ coveredPx: { bottom: 300 }, locked: true });
  const map = propsOf('mapbox');
  expect(map.logoPosition.bottom).toBeGreaterThan(300);
  expect(map.attributionPosition.bottom).toBeGreaterThan(300);
  expect(map).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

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
