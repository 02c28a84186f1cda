import NetInfo from '@react-native-community/netinfo';
import { nativeCalls } from '@tools/support/fakeMapbox';
import {
  callsTo,
  cameraAt,
  emit,
  propsOf,
  showMap,
  showStreets,
  viewport,
  wait,
} from '@tools/support/phoneMap';
import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';

import { CAN_DRAW_MAP } from './MapView';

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
