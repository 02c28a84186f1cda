import { readFileSync } from 'node:fs';

import { readCells } from '@/entities/fog/lib/fogCells';
import type { Point } from '@/entities/footprint/lib/footprint';
import type { Trip } from '@/entities/trip/lib/trip';
import { readFinishedTrips } from '@/entities/trip/lib/tripStore';
import type { SqlReader } from '@/shared/db/sql';
import { openJournal } from '@tools/support/testJournal';

import { parseFixLog } from './fixLog';
import { playLog } from './playLog';

export interface Trace {
  trip?: Trip;
  points: (Pick<Point, 'ts' | 'lat' | 'lon' | 'segmentId'> & {
    accepted: boolean;
  })[];
  cells: string[];
}

/** Runs a file through the app's own code into a fresh database, and reads the result back. */
export async function traceFile(path: string): Promise<Trace> {
  const bytes = readFileSync(path);
  const journal = await openJournal();
  try {
    await playLog(journal, parseFixLog(bytes));
    return await journal.db.read(readTrace);
  } finally {
    await journal.db.close();
  }
}

async function readTrace(reader: SqlReader): Promise<Trace> {
  const trips = await readFinishedTrips(reader);
  if (trips.length > 1) throw new Error('The log holds more than one trip');
  const points = await reader.all<Point>(
    'SELECT ts, lat, lon, accepted, segmentId FROM points ORDER BY ts, id'
  );
  return {
    trip: trips[0],
    points: points.map((point) => ({
      ...point,
      accepted: point.accepted === 1,
    })),
    cells: (await readCells(reader)).map(({ cellId }) => cellId),
  };
}
