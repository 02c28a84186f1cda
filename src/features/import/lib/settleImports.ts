import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import type { Database } from '@/shared/db/database';
import { isStorageError } from '@/shared/db/storageError';
import { createPace } from '@/shared/time/pace';

import { countPendingBatches } from './storing/importBatches';
import { countLeavingSegments, removalStep } from './storing/importRemoval';
import { holdImports } from './storing/importStore';
import { addStep } from './storing/importWriter';

export interface ImportControls {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

/** A step that a power cut undoes is simply done again. */
export const UNFLUSHED = { urgent: false, flushes: false };
const STEPS_PER_COUNT = 8;

/** Takes out what is left of the imports that were cancelled, replaced or removed. */
export async function clearDroppedImports(
  db: Database,
  onProgress?: ImportControls['onProgress']
): Promise<void> {
  const pace = createPace();
  let allCount = 0;
  for (let step = 0; await db.write(removalStep, UNFLUSHED); step++) {
    if (onProgress && step % STEPS_PER_COUNT === 0) {
      const count = await db.read(countLeavingSegments);
      allCount = Math.max(allCount, count, 1);
      onProgress(1 - count / allCount);
    }
    await pace();
  }
}

/**
 * Brings footprints, fog and cards up to date with the imports. It can stop anywhere and run
 * again. One that fills the disk is held, so that no launch fills it again.
 */
export async function settleImports(
  db: Database,
  onProgress?: ImportControls['onProgress']
): Promise<void> {
  const pace = createPace();
  const batchCount = await db.read(countPendingBatches);
  let doneCount = 0;
  try {
    for (;;) {
      // A removal never waits, and a card that is kept loses its old points before it gets new ones.
      const step = await db.write(
        async (tx) => ((await removalStep(tx)) ? 'removed' : addStep(tx)),
        UNFLUSHED
      );
      if (!step) return;
      await pace();
      if (step === 'removed') continue;
      if (step.endsCard) await settleTrips(db);
      onProgress?.(Math.min(1, (doneCount += step.batchCount) / batchCount));
    }
  } catch (error) {
    if (isStorageError(error)) await db.write((tx) => holdImports(tx, 1));
    throw error;
  }
}
