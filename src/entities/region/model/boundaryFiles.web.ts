import { SECOND_MS } from '@/shared/time/clock';

import type { ReadBoundaryFile } from '../lib/atlas';
import { BOUNDARY_FILES, type BoundaryFile } from '../lib/boundaryFormat';
import { boundaryAsset } from './boundaryAssets';

const AFTER_LAUNCH_MS = 5 * SECOND_MS;
/** A recording waits for the file, so a stalled server counts as a failure. */
const LONGEST_WAIT_MS = 20 * SECOND_MS;

const fetched = new Map<BoundaryFile, Blob>();

async function fetchFile(name: BoundaryFile): Promise<Blob> {
  if (!fetched.has(name)) {
    const response = await fetch(boundaryAsset(name).uri, {
      signal: AbortSignal.timeout(LONGEST_WAIT_MS),
    });
    if (!response.ok) throw new Error('Could not fetch the region boundaries.');
    fetched.set(name, await response.blob());
  }
  return fetched.get(name)!;
}

export const readBoundaryFile: ReadBoundaryFile = async (name) =>
  (await fetchFile(name)).text();

/** Fetches the files, unread, once launch is over. One that fails is fetched when it is needed. */
export function keepBoundariesForOffline(): void {
  setTimeout(
    () => void Promise.allSettled(BOUNDARY_FILES.map(fetchFile)),
    AFTER_LAUNCH_MS
  );
}
