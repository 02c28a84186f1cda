import type { Transaction } from '@/shared/db/database';
import type { SqlReader } from '@/shared/db/sql';

import { BACKLOG_TOPIC } from './region';

/** From this id on, a segment's regions no longer match its points. */
export interface BacklogEntry {
  segmentId: number;
  fromPointId: number;
}

export async function addToBacklog(
  tx: Transaction,
  entries: readonly BacklogEntry[]
): Promise<void> {
  await tx.run(
    `INSERT INTO region_backlog SELECT value ->> 'segmentId', value ->> 'fromPointId' FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET fromPointId = excluded.fromPointId WHERE excluded.fromPointId < fromPointId`,
    [JSON.stringify(entries)]
  );
  tx.changed(BACKLOG_TOPIC);
}

/** How many segments wait to be looked up, apart from one that is still being recorded. */
export async function countBacklog(reader: SqlReader): Promise<number> {
  const [{ count }] = await reader.all<{ count: number }>(
    `SELECT count(*) AS count FROM region_backlog JOIN segments s ON s.id = segmentId
     WHERE NOT EXISTS (SELECT 1 FROM stretches WHERE id = s.stretchId AND toTs IS NULL
       AND s.id = (SELECT max(id) FROM segments WHERE stretchId = s.stretchId))`
  );
  return count;
}
