import { readStretchEnd } from '@/entities/footprint/lib/stretches/stretchTail';
import type { SqlReader } from '@/shared/db/sql';
import type { LatLon } from '@/shared/geo/sphere';
import type { Fix } from '@/shared/location/locationSource';

import { believedFix } from './acceptance/acceptance';
import { readWindow } from './fixWindows';
import { isSighting, showsLeaving } from './gpsRest';
import { readRunningStretch } from './stretchRecording';

export type Stay = LatLon & { ts: number };

/** A stand is stored only when it ends. Until then, this is its point at the time of the last believed fix. */
export async function readStay(reader: SqlReader): Promise<Stay | null> {
  const stretch = await readRunningStretch(reader);
  if (!stretch) return null;
  const fix = believedFix(await readWindow(reader, stretch));
  const [point] = await readStretchEnd(reader, stretch.id, 1);
  return fix && point ? { lat: point.lat, lon: point.lon, ts: fix.ts } : null;
}

/** While the GPS rests, fixes are too rough to be believed, but they do show that the user has not left. */
export function prolongStay(stay: Stay, fix: Fix | null): Stay {
  return fix && isSighting(fix) && fix.ts > stay.ts && !showsLeaving(stay, fix)
    ? { ...stay, ts: fix.ts }
    : stay;
}
