import { endPointId } from '@/entities/footprint/lib/footprint';
import type { Database } from '@/shared/db/database';
import { boundsAround } from '@/shared/geo/bounds';
import { unwrapLon } from '@/shared/geo/sphere';
import { HOUR_MS } from '@/shared/time/clock';
import type { Pace } from '@/shared/time/pace';

import { FIRST_REAL_TS } from '../reading/values';
import { stemOf } from '../shapeTrack';
import type { Import } from './importStore';
import type { Outing } from './outings';

/** Longer than a lunch, and shorter than a night. */
const LONGEST_SILENCE_MS = 3 * HOUR_MS;
const SEGMENTS_PER_PAGE = 1000;

/** For a segment `s` of an import `i` by release 0.1.1, which gave a missing time the import's own. */
export const HAS_OWN_TIMES = `s.startTs >= ${FIRST_REAL_TS} AND s.endTs >= s.startTs
  AND i.importedAt NOT IN (s.startTs, s.endTs)`;

type Run = Pick<Outing, 'fromTs' | 'toTs' | 'start' | 'end'>;
type Row = Record<
  'id' | 'fromTs' | 'toTs' | 'lat' | 'lon' | 'endLat' | 'endLon',
  number
>;

function addRun(runs: Run[], next: Run): void {
  const last = runs.at(-1);
  const follows =
    last &&
    next.fromTs >= last.fromTs &&
    next.fromTs - last.toTs < LONGEST_SILENCE_MS;
  if (!follows) runs.push(next);
  else if (next.toTs > last.toTs) [last.toTs, last.end] = [next.toTs, next.end];
}

/** Release 0.1.1 kept no tracks, names or breaks, so its outings are told apart by the silences between them. */
export async function findOldOutings(
  db: Database,
  file: Import,
  pace: Pace
): Promise<Outing[]> {
  const inFileOrder: Run[] = [];
  for (let afterId = 0; ; await pace()) {
    const rows = await db.read((reader) =>
      reader.all<Row>(
        `SELECT s.id, s.startTs AS fromTs, s.endTs AS toTs, a.lat, a.lon, z.lat AS endLat, z.lon AS endLon
         FROM imports i CROSS JOIN segments s ON s.importId = i.id
         CROSS JOIN points a ON a.id = ${endPointId('min')} CROSS JOIN points z ON z.id = ${endPointId('max')}
         WHERE i.id = ? AND s.id > ? AND ${HAS_OWN_TIMES} ORDER BY s.id LIMIT ${SEGMENTS_PER_PAGE}`,
        [file.id, afterId]
      )
    );
    if (rows.length === 0) break;
    for (const { fromTs, toTs, lat, lon, endLat, endLon } of rows)
      addRun(inFileOrder, {
        fromTs,
        toTs,
        start: { lat, lon },
        end: { lat: endLat, lon: endLon },
      });
    afterId = rows.at(-1)!.id;
  }
  const runs: Run[] = [];
  for (const run of inFileOrder.sort((a, b) => a.fromTs - b.fromTs))
    addRun(runs, run);
  return runs
    .filter(({ fromTs, toTs }) => toTs > fromTs)
    .map(({ fromTs, toTs, start, end }, trackNo, all) => ({
      trackNo,
      title: all.length === 1 ? stemOf(file.fileName) : null,
      fromTs,
      toTs,
      lines: [{ fromTs, toTs }],
      start,
      end,
      bounds: boundsAround([
        [start.lon, start.lat],
        [unwrapLon(end.lon, start.lon), end.lat],
      ]),
    }));
}
