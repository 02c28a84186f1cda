import type { Database } from '@/shared/db/database';
import { haversineM } from '@/shared/geo/sphere';
import { createPace } from '@/shared/time/pace';

import { stepTo } from './gaps';
import { StagedLink, stageBatch, type ImportedPoint } from './importBatches';
import { beginImport, discardImport, publishImport } from './importStore';
import { advanceImports, countPendingBatches } from './importWriter';
import type { Job, TrackSet } from './readTracks';
import type { TrackPoint } from './reading/trackPoints';
import { NO_TIME } from './reading/values';

interface Choices {
  importedAt: number;
  joinsGaps: boolean;
}

// A batch is one transaction later on, so it is sized by the fog that it will clear.
const BATCH_EFFORT = 1200;
const SEGMENT_EFFORT = 6;
const LINE_M_PER_EFFORT = 15;

function* toBatches(
  { points }: TrackSet,
  { importedAt, joinsGaps }: Choices
): Generator<ImportedPoint[]> {
  const links = {
    break: StagedLink.none,
    line: StagedLink.line,
    'short-gap': joinsGaps ? StagedLink.join : StagedLink.none,
    'long-gap': StagedLink.none,
  };
  let batch: ImportedPoint[] = [];
  let effort = 0;
  let previous: TrackPoint | null = null;
  for (const page of points.pages()) {
    for (const point of page) {
      const { lat, lon, ts } = point;
      const link = links[stepTo(point, previous)];
      batch.push({ lat, lon, ts: ts === NO_TIME ? importedAt : ts, link });
      effort +=
        link === StagedLink.none
          ? SEGMENT_EFFORT
          : 1 + haversineM(previous!, point) / LINE_M_PER_EFFORT;
      previous = point;
      if (effort < BATCH_EFFORT) continue;
      yield batch;
      batch = [];
      effort = 0;
    }
  }
  if (batch.length > 0) yield batch;
}

/** Stores all of the tracks or none. `settleImports` then puts them on the map. */
export async function storeTracks(
  db: Database,
  tracks: TrackSet,
  choices: Choices,
  { signal, onProgress }: Job = {}
): Promise<void> {
  const pace = createPace(signal);
  const { fileName, format, fingerprint, points } = tracks;
  const importId = await db.write((tx) =>
    beginImport(tx, {
      fileName,
      format,
      fingerprint,
      importedAt: choices.importedAt,
      pointCount: points.count,
    })
  );
  try {
    let stagedCount = 0;
    for (const batch of toBatches(tracks, choices)) {
      await db.write((tx) => stageBatch(tx, importId, batch));
      onProgress?.((stagedCount += batch.length) / points.count);
      await pace();
    }
    await db.write((tx) => publishImport(tx, importId));
  } catch (error) {
    // If this fails too, the import stays unseen and the next launch clears it.
    await db.write((tx) => discardImport(tx, importId)).catch(() => undefined);
    throw error;
  }
}

/** Brings footprints, fog and regions up to date with the imports. It can stop anywhere and run again. */
export async function settleImports(
  db: Database,
  onProgress?: Job['onProgress']
): Promise<void> {
  const pace = createPace();
  const batchCount = await db.read(countPendingBatches);
  let doneCount = 0;
  for (let step; (step = await db.write(advanceImports)) !== 'idle';) {
    if (step === 'added') onProgress?.(++doneCount / batchCount);
    await pace();
  }
}
