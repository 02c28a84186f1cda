import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { nativeCalls } from '@tools/support/fakeMapbox';
import { createRef } from 'react';
import { Freeze } from 'react-freeze';
import { PixelRatio, Platform, Text } from 'react-native';

import { tileHealth, useBaseMapStatus } from './baseMap';
import { MapSource } from './MapSource';
import { CAN_DRAW_MAP, MapView } from './MapView';
import { FIRST_RETRY_MS, TILE_PATIENCE_MS } from './tileHealth';
import { FIRST_TRY_MS, SOURCES_DRAW_MS } from './usePhoneStyle';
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

const mapWith = ({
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
const propsOf = (testID) => screen.getByTestId(testID, HIDDEN_TOO).props;
const isShown = (testID) => screen.queryByTestId(testID, HIDDEN_TOO) !== null;
const viewport = () => JSON.parse(propsOf('viewport').children);
const callsTo = (wanted) =>
  nativeCalls.filter(([name]) => name === wanted).map(([, value]) => value);
const emit = (event, payload, testID = 'mapbox') =>
  act(async () => propsOf(testID)[event](payload));
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const setConnected = (isConnected) =>
  act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));
const cameraAt = (center, isGestureActive = false) => ({
  properties: { center, zoom: 10, pitch: 0 },
  gestures: { isGestureActive },
});
const isBlank = () => propsOf('mapbox').styleURL.startsWith('{');
const isVeiled = () => isShown('map-veil');

async function showMap(props) {
  render(mapWith(props));
  fireEvent(screen.getByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  await wait(0);
  await setConnected(true);
}

async function showLoadingStreets(props) {
  await showMap(props);
  await emit('onDidFinishLoadingStyle');
}

async function showSlowMap() {
  await showLoadingStreets();
  await wait(FIRST_TRY_MS);
  await emit('onDidFinishLoadingStyle');
  await wait(SOURCES_DRAW_MS);
}

async function showStreets(props) {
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
  test('starts local, and stays under fog until the sources are drawn on the streets', async () => {
    await showMap();
    expect(JSON.parse(propsOf('mapbox').styleURL).sources).toEqual({});
    expect(isShown('veil-fog')).toBe(true);
    await emit('onDidFinishLoadingStyle');
    expect(propsOf('mapbox').styleURL).toMatch(/^mapbox:\/\/styles\//);
    await emit('onDidFinishLoadingStyle');
    await emit('onMapIdle', cameraAt([0, 0]));
    expect(isShown('veil-fog')).toBe(true);
    await wait(SOURCES_DRAW_MS);
    expect([isVeiled(), isShown('style-scout')]).toEqual([false, false]);
  });

  test('a map with no fog waits under plain ground', async () => {
    await showMap({ fogless: true });
    expect([isVeiled(), isShown('veil-fog')]).toEqual([true, false]);
  });

  test('draws on grey while slow streets are fetched out of sight', async () => {
    await showSlowMap();
    expect([isBlank(), isVeiled()]).toEqual([true, false]);
    await wait(TILE_PATIENCE_MS / 2);
    await emit('onDidFinishLoadingStyle', undefined, 'style-scout');
    expect([isBlank(), isShown('style-scout')]).toEqual([false, false]);
    await wait(2 * FIRST_TRY_MS);
    await emit('onDidFinishLoadingStyle');
    await wait(TILE_PATIENCE_MS);
    expect([isBlank(), isVeiled()]).toEqual([false, false]);
    expect(propsOf('status').children).toBe('ready');
  });

  test('says so when the streets never load, and tries again without hiding the map', async () => {
    await showSlowMap();
    await wait(TILE_PATIENCE_MS);
    expect(propsOf('status').children).toBe('offline');
    expect(isShown('style-scout')).toBe(false);
    await wait(FIRST_RETRY_MS);
    expect(isShown('style-scout')).toBe(true);
    expect([isBlank(), isVeiled()]).toEqual([true, false]);
  });

  test.each(['mapbox', 'style-scout'])(
    'that loads in %s behind a frozen tab is no failure',
    async (testID) => {
      await (testID === 'mapbox' ? showLoadingStreets() : showSlowMap());
      const { onDidFinishLoadingStyle } = propsOf(testID);
      screen.rerender(mapWith({ frozen: true }));
      await act(async () => onDidFinishLoadingStyle());
      const statuses = [];
      const unsubscribe = tileHealth.status.subscribe((status) =>
        statuses.push(status)
      );
      await wait(2 * TILE_PATIENCE_MS);
      unsubscribe();
      screen.rerender(mapWith());
      expect([statuses, isBlank()]).toEqual([[], false]);
    }
  );

  test.each([
    ['ios', undefined],
    ['android', 'mercator'],
  ])('is flat on %s once it has loaded', async (platform, whileLoading) => {
    jest.replaceProperty(Platform, 'OS', platform);
    await showLoadingStreets();
    expect(propsOf('mapbox').projection).toBe(whileLoading);
    await emit('onDidFinishLoadingStyle');
    expect(propsOf('mapbox').projection).toBe('mercator');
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
    await emit('onDidFinishLoadingStyle', undefined, 'style-scout');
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

test('keeps the credits just above a sheet, and locks gestures', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PixelRatio, 'get').mockReturnValue(2.625);
  await showMap({ coveredPx: { bottom: 300 }, locked: true });
  const map = propsOf('mapbox');
  expect(map.logoPosition.bottom).toBe(308);
  expect(map.attributionPosition.bottom).toBe(308);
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
