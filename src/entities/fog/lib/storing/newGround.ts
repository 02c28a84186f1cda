import { firstRow, type SqlReader, type SqlWriter } from '@/shared/db/sql';

import { NO_TRIP } from './clearing';
import { DM2_PER_M2 } from '../grid';

/** The area of the cells that this trip was the first to clear. */
export async function readNewGroundM2(
  reader: SqlReader,
  tripId: number
): Promise<number> {
  const row = await firstRow<{ areaDm2: number }>(
    reader,
    'SELECT areaDm2 FROM fog_new_ground WHERE tripId = ?',
    [tripId]
  );
  return (row?.areaDm2 ?? 0) / DM2_PER_M2;
}

export async function addNewGround(
  writer: SqlWriter,
  gainsDm2ByTrip: ReadonlyMap<number, number>
): Promise<void> {
  const gains = [...gainsDm2ByTrip].filter(
    ([tripId, gainDm2]) => tripId !== NO_TRIP && gainDm2 !== 0
  );
  if (gains.length === 0) return;
  const json = JSON.stringify(gains);
  await writer.run(
    `INSERT INTO fog_new_ground SELECT value ->> 0, value ->> 1 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET areaDm2 = areaDm2 + excluded.areaDm2`,
    [json]
  );
  if (gains.some(([, gainDm2]) => gainDm2 < 0)) {
    await writer.run(
      `DELETE FROM fog_new_ground
       WHERE tripId IN (SELECT value ->> 0 FROM json_each(?)) AND areaDm2 = 0`,
      [json]
    );
  }
}
