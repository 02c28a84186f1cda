import { firstRow, type SqlReader, type SqlWriter } from '@/shared/db/sql';

/** From Start or Resume to Pause or Finish, or one spell of always-on. Both ends count. */
export interface Stretch {
  id: number;
  tripId: number | null;
  fromTs: number;
  toTs: number | null;
  /** Added to the phone's time to give this stretch's. */
  clockShiftMs: number;
  /** What the recording rules remember; empty at first. */
  memory: string;
}

const SELECT_UNSEALED =
  'SELECT * FROM stretches INDEXED BY unsealed_stretches WHERE memory IS NOT NULL';

/** Those that still take fixes, from these times of the phone's if given: trips' before always-on's, then oldest first. */
export function readUnsealedStretches(
  reader: SqlReader,
  fromTs = Number.MIN_SAFE_INTEGER,
  toTs = Number.MAX_SAFE_INTEGER
): Promise<Stretch[]> {
  return reader.all(
    `${SELECT_UNSEALED} AND (toTs IS NULL OR toTs - clockShiftMs >= ?) AND fromTs - clockShiftMs <= ?
     ORDER BY tripId IS NULL, id`,
    [fromTs, toTs]
  );
}

/** The open stretch of a trip or, with a null id, of always-on. */
export function readOpenStretch(
  reader: SqlReader,
  tripId: number | null
): Promise<Stretch | null> {
  return firstRow(
    reader,
    `${SELECT_UNSEALED} AND toTs IS NULL AND tripId IS ?`,
    [tripId]
  );
}

export async function openStretch(
  writer: SqlWriter,
  {
    tripId,
    fromTs,
    clockShiftMs,
  }: Pick<Stretch, 'tripId' | 'fromTs' | 'clockShiftMs'>
): Promise<void> {
  await writer.run(
    `INSERT INTO stretches (tripId, fromTs, clockShiftMs, memory) VALUES (?, ?, ?, '')`,
    [tripId, fromTs, clockShiftMs]
  );
}

export async function saveStretch(
  writer: SqlWriter,
  { id, toTs, clockShiftMs, memory }: Stretch
): Promise<void> {
  await writer.run(
    'UPDATE stretches SET toTs = ?, clockShiftMs = ?, memory = ? WHERE id = ?',
    [toTs, clockShiftMs, memory, id]
  );
}

/** Stretches that ended before this time take no more fixes, and forget their last places. */
export async function sealStretches(
  writer: SqlWriter,
  endedBeforeTs: number
): Promise<void> {
  await writer.run(
    'UPDATE stretches INDEXED BY unsealed_stretches SET memory = NULL WHERE memory IS NOT NULL AND toTs < ?',
    [endedBeforeTs]
  );
}
