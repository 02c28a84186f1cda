import {
  readRoutePage,
  ROUTE_PAGE_POINTS,
} from '@/entities/footprint/lib/reading/pointReader';
import { toPieces } from '@/entities/trip/lib/routePieces';
import type { RoutePoint } from '@/entities/trip/lib/routePoint';
import type { Trip } from '@/entities/trip/lib/trip';
import type { LatLon } from '@/shared/geo/sphere';
import type { LibraryAsset } from '@/shared/photos/photoTypes';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/shared/time/clock';
import { createPace } from '@/shared/time/pace';

import type { MediaKit } from './mediaKit';
import { placesNearLine } from './nearLine';

export const SUGGESTION_REACH_M = 200;
const LOOKUPS_AT_ONCE = 50;

type Finder = Pick<MediaKit, 'db' | 'library'>;
type Located = LatLon & { asset: LibraryAsset };

function midnightBefore(ts: number, utcOffsetMin: number): number {
  const offsetMs = utcOffsetMin * MINUTE_MS;
  return Math.floor((ts + offsetMs) / DAY_MS) * DAY_MS - offsetMs;
}

/** All from the trip's first day to its last, by the clocks of the places where it began and ended. */
export function listTripDays(
  { library }: Finder,
  { startTs, endTs, startUtcOffsetMin, endUtcOffsetMin }: Trip
): Promise<LibraryAsset[]> {
  const lastDayTs = midnightBefore(
    endTs ?? startTs,
    endUtcOffsetMin ?? startUtcOffsetMin
  );
  return library.list(
    midnightBefore(startTs, startUtcOffsetMin),
    lastDayTs + DAY_MS - 1
  );
}

async function locate(
  { library }: Finder,
  photos: LibraryAsset[],
  report: (share: number) => void
): Promise<Located[]> {
  const located: Located[] = [];
  for (let done = 0; done < photos.length; done += LOOKUPS_AT_ONCE) {
    report(done / photos.length);
    const batch = photos.slice(done, done + LOOKUPS_AT_ONCE);
    // One photo that was just deleted, or is damaged, must not hide the rest.
    const places = await Promise.all(
      batch.map(({ id }) => library.placeOf(id).catch(() => null))
    );
    places.forEach((place, index) => {
      if (place) located.push({ ...place, asset: batch[index] });
    });
  }
  return located;
}

/** The photos taken during the trip near its drawn line. To stop it, throw from `onProgress`. */
export async function suggestPhotos(
  finder: Finder,
  trip: Trip,
  onProgress: (share: number) => void
): Promise<LibraryAsset[]> {
  // Cameras keep whole seconds.
  const fromTs = Math.floor(trip.startTs / SECOND_MS) * SECOND_MS;
  const assets = await finder.library.list(fromTs, trip.endTs ?? trip.startTs);
  const photos = assets.filter(({ kind }) => kind === 'photo');
  let waiting = await locate(finder, photos, (share) => onProgress(share / 2));

  const pace = createPace();
  const near = new Set<LibraryAsset>();
  let last: RoutePoint | null = null;
  for (let done = 0; waiting.length > 0; done += ROUTE_PAGE_POINTS) {
    onProgress((1 + done / Math.max(1, trip.pointCount)) / 2);
    const page: RoutePoint[] = await finder.db.read((reader) =>
      readRoutePage(reader, trip.id, last)
    );
    if (page.length === 0) break;
    const lines = toPieces(last ? [last, ...page] : page).map(
      ({ coordinates }) => coordinates
    );
    for (const { asset } of placesNearLine(waiting, lines, SUGGESTION_REACH_M))
      near.add(asset);
    waiting = waiting.filter(({ asset }) => !near.has(asset));
    last = page[page.length - 1];
    await pace();
  }
  return photos.filter((photo) => near.has(photo));
}
