import type { SqlReader } from '@/shared/db/sql';
import type { LatLon } from '@/shared/geo/sphere';

import { believedFix } from './acceptance/acceptance';
import { readWindow } from './fixWindows';
import { readRunningStretch } from './stretchRecording';

/** Named by each of the recorder's commits. */
export const BELIEVED_PLACE_TOPIC = 'believed-place';

/** Where the rules believe the user to be. Null unless something is recording and has had a good fix. */
export async function readBelievedPlace(
  reader: SqlReader
): Promise<LatLon | null> {
  const stretch = await readRunningStretch(reader);
  const fix = stretch && believedFix(await readWindow(reader, stretch));
  return fix ? { lat: fix.lat, lon: fix.lon } : null;
}
