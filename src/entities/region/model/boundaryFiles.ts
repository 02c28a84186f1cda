import { File } from 'expo-file-system';

import type { ReadBoundaryFile } from '../lib/atlas';
import { boundaryAsset } from './boundaryAssets';

export const readBoundaryFile: ReadBoundaryFile = async (name) => {
  // No network in a release: iOS gives the file in the app, and Android copies it to the cache.
  const { localUri } = await boundaryAsset(name).downloadAsync();
  return new File(localUri!).text();
};

/** A phone has the files already. */
export function keepBoundariesForOffline(): void {}
