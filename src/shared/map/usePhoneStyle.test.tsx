import { act, screen } from '@testing-library/react-native';
import {
  cameraAt,
  emit,
  isBlank,
  isShown,
  isVeiled,
  mapWith,
  propsOf,
  setConnected,
  showLoadingStreets,
  showMap,
  showSlowMap,
  showStreets,
  wait,
} from '@tools/support/phoneMap';
import { Platform } from 'react-native';

import { tileHealth } from './baseMap';
import { FIRST_RETRY_MS, TILE_PATIENCE_MS } from './tileHealth';
import { FIRST_TRY_MS, SOURCES_DRAW_MS } from './usePhoneStyle';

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
    expect([isVeiled(), isShown('style-prefetcher')]).toEqual([false, false]);
  });

  test('a map with no fog waits under plain ground', async () => {
    await showMap({ fogless: true });
    expect([isVeiled(), isShown('veil-fog')]).toEqual([true, false]);
  });

  test('draws on grey while slow streets are fetched out of sight', async () => {
    await showSlowMap();
    expect([isBlank(), isVeiled()]).toEqual([true, false]);
    await wait(TILE_PATIENCE_MS / 2);
    await emit('onDidFinishLoadingStyle', undefined, 'style-prefetcher');
    expect([isBlank(), isShown('style-prefetcher')]).toEqual([false, false]);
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
    expect(isShown('style-prefetcher')).toBe(false);
    await wait(FIRST_RETRY_MS);
    expect(isShown('style-prefetcher')).toBe(true);
    expect([isBlank(), isVeiled()]).toEqual([true, false]);
  });

  test.each(['mapbox', 'style-prefetcher'])(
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
    await emit('onDidFinishLoadingStyle', undefined, 'style-prefetcher');
    expect([isBlank(), propsOf('status').children]).toEqual([false, 'ready']);
  });
});
