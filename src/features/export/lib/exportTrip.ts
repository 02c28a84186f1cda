import { strToU8 } from 'fflate';

import type { Trip } from '@/entities/trip/lib/trip';
import { fileStemOf } from '@/entities/trip/lib/tripTitle';
import type { Database } from '@/shared/db/database';
import { writeChunks } from '@/shared/files/chunks';
import type { FileStore } from '@/shared/files/fileStore';
import { outgoingPath } from '@/shared/files/outgoing';
import { createPace } from '@/shared/time/pace';

import { writeGpx } from './gpx';
import { tripTrack } from './tracks';

/** Writes a trip's GPX for the share sheet, and gives its path. */
export async function exportTrip(
  db: Database,
  files: FileStore,
  trip: Trip
): Promise<string> {
  async function* chunks() {
    const pace = createPace();
    for await (const text of writeGpx([tripTrack(db, trip)])) {
      yield strToU8(text);
      await pace();
    }
  }
  const path = outgoingPath('gpx', `${fileStemOf(trip)}.gpx`);
  await writeChunks(files, path, chunks());
  return path;
}
