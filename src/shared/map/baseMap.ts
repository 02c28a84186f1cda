import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { MAPBOX_TOKEN, TILE_URL_TEMPLATE } from './mapbox';
import type { BaseMapStatus } from './mapTypes';
import { probeTile, TileHealth } from './tileHealth';

// Left alone, netinfo polls a Google address to see whether the internet works.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** The whole world's tile, which says nothing of where the user is. */
const PROBE_URL = TILE_URL_TEMPLATE.replace('{z}/{x}/{y}@2x', '0/0/0');

export const tileHealth = new TileHealth(() => probeTile(PROBE_URL));
const connection = createStore(() => true);

export function useBaseMapStatus(): BaseMapStatus {
  const isConnected = useStore(connection);
  const tileStatus = useStore(tileHealth.status);

  useEffect(
    () =>
      NetInfo.addEventListener((network) =>
        connection.setState(network.isConnected !== false, true)
      ),
    []
  );
  useEffect(
    () => (isConnected ? tileHealth.watch() : undefined),
    [isConnected]
  );

  if (!isConnected) return 'offline';
  return MAPBOX_TOKEN ? tileStatus : 'no-token';
}
