import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import type { Database } from '@/shared/db/database';
import { isStorageError } from '@/shared/db/storageError';
import { createPace } from '@/shared/time/pace';

import { countPendingBatches } from './storing/importBatches';
import { countLeavingSegments, removalStep } from './storing/importRemoval';
import { holdImports } from './storing/importStore';
import { addStep } from './storing/importWriter';
import { requireRoom, UNFLUSHED, writeInLittleRoom } from './storing/room';

export interface ImportControls {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

const STEPS_PER_COUNT = 8;

/** Takes out what is left of the imports that were cancelled, replaced or removed. */
export async function clearDroppedImports(
  db: Database,
  onProgress?: ImportControls['onProgress']
): Promise<void> {
  const pace = createPace();
  const removeSome = () => writeInLittleRoom(db, removalStep, UNFLUSHED);
  let allCount = 0;
  for (let step = 0; await removeSome(); step++) {
    if (onProgress && step % STEPS_PER_COUNT === 0) {
      const count = await db.read(countLeavingSegments);
      allCount = Math.max(allCount, count, 1);
      onProgress(1 - count / allCount);
    }
    await pace();
  }
}

async function addPublishedImports(
  db: Database,
  onProgress: (share: number) => void
): Promise<void> {
  const pace = createPace();
  const batchCount = await db.read(countPendingBatches);
  if (batchCount === 0) return;
  for (let [index, doneCount] = [0, 0]; ; index++) {
    if (index % STEPS_PER_COUNT === 0) await requireRoom(db);
    // A removal never waits, and a card that is kept loses its old points before it gets new ones.
    const step = await writeInLittleRoom(
      db,
      async (tx) => ((await removalStep(tx)) ? 'removed' : addStep(tx)),
      UNFLUSHED
    );
    if (!step) return;
    await pace();
    if (step === 'removed') continue;
    if (step.endsCard) await settleTrips(db);
    onProgress(Math.min(1, (doneCount += step.batchCount) / batchCount));
  }
}

/**
 * Brings footprints, fog and cards up to date with the imports. It can stop anywhere and run
 * again. One that runs out of room is held, so that no launch fills the disk with it.
 */
export async function settleImports(
  db: Database,
  onProgress?: ImportControls['onProgress']
): Promise<void> {
  // Taking out the copy that an import replaces is about half of the work.
  const removalShare = (await db.read(countLeavingSegments)) > 0 ? 0.5 : 0;
  try {
    await clearDroppedImports(db, (share) =>
      onProgress?.(share * removalShare)
    );
    await addPublishedImports(db, (share) =>
      onProgress?.(removalShare + share * (1 - removalShare))
    );
  } catch (error) {
    if (isStorageError(error))
      await writeInLittleRoom(db, (tx) => holdImports(tx, 1));
    throw error;
  }
}
