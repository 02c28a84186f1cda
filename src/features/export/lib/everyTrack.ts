import type { Trip } from '@/entities/trip/lib/trip';
import { readFinishedTrips, readOpenTrip } from '@/entities/trip/lib/tripStore';
import { fileStemOf } from '@/entities/trip/lib/tripTitle';
import type { Database } from '@/shared/db/database';
import { toFileStem } from '@/shared/files/outgoing';
import type { Clock } from '@/shared/time/clock';

import type { Track } from './gpx';
import {
  importTrack,
  monthTracks,
  readLooseImports,
  tripTrack,
} from './tracks';

export type Folder = 'trips' | 'imports' | 'always-on';

async function* everyTrip(db: Database): AsyncGenerator<Trip> {
  const open = await db.read(readOpenTrip);
  if (open) yield open;
  for (let after: Trip | undefined; ;) {
    const page = await db.read((reader) => readFinishedTrips(reader, after));
    if (page.length === 0) return;
    yield* page;
    after = page.at(-1);
  }
}

/** Each accepted point is in exactly one of them. */
export async function* everyTrack(
  db: Database,
  clock: Clock
): AsyncGenerator<[Folder, stem: string, Track]> {
  for await (const trip of everyTrip(db))
    yield ['trips', fileStemOf(trip), tripTrack(db, trip)];
  for (const stored of await db.read(readLooseImports)) {
    const stem = toFileStem(stored.fileName.replace(/\.\w{1,4}$/, ''));
    yield ['imports', stem || 'import', importTrack(db, stored)];
  }
  for await (const track of monthTracks(db, clock))
    yield ['always-on', track.month, track];
}
