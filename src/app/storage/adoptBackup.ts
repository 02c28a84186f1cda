import { readRouteEnd } from '@/entities/footprint/lib/reading/pointReader';
import { sealStretches } from '@/entities/footprint/lib/stretches/stretchStore';
import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import { readOpenTrip } from '@/entities/trip/lib/tripStore';
import { createRecorder } from '@/features/recording/lib/recorder';
import type { Database } from '@/shared/db/database';
import type { Connection } from '@/shared/db/sql';

import { openStorage } from './openStorage';

/** Whether always-on records is this phone's choice, and its clock is this phone's too. */
export const DEVICE_TABLES = [
  'everyday_state',
  'recorder_clock',
  'gps_rest',
  'interruption',
];

/** Migrates a backup's database and ends its recordings, so that none of them claims this phone's fixes. */
export async function adoptBackup(connection: Connection): Promise<Database> {
  const db = await openStorage(connection);
  const [{ lastReadTs }] = await db.read((reader) =>
    reader.all<{ lastReadTs: number }>('SELECT lastReadTs FROM recorder_clock')
  );
  const trip = await db.read(readOpenTrip);
  // As the other phone would have, just after it last recorded.
  const recorder = createRecorder(db, {
    now: () => lastReadTs + 1,
    utcOffsetMin: () => trip?.startUtcOffsetMin ?? 0,
  });
  await recorder.setEveryday('off');
  if (trip) {
    // Pausing stores the fixes that the rules were still holding.
    await recorder.pause();
    const [lastPoint] = await db.read((reader) =>
      readRouteEnd(reader, trip.id)
    );
    await recorder.finish(lastPoint?.ts ?? trip.startTs);
    await settleTrips(db);
  }
  await db.write((tx) => sealStretches(tx, Number.MAX_SAFE_INTEGER));
  return db;
}
