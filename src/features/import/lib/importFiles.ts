import type { Database, Transaction } from '@/shared/db/database';
import { createPace } from '@/shared/time/pace';

import {
  tracksOf,
  type Choices,
  type Preview,
  type PreviewFile,
} from './preview';
import { Refusal } from './reading/refusal';
import type { TrackFile } from './reading/trackFile';
import { clearDroppedImports, type ImportControls } from './settleImports';
import { problemOf, stageFile } from './stageFile';
import { compareWithStored, markRepeats } from './standings';
import { deleteSomeBatches } from './storing/importBatches';
import { beginImport, dropImports, updateImport } from './storing/importStore';
import { UNFLUSHED, writeInLittleRoom } from './storing/room';

/** Removes imports with their points and cards. If it is cut short, the next launch goes on. */
export async function removeImports(
  db: Database,
  importIds: readonly number[],
  onProgress?: ImportControls['onProgress']
): Promise<void> {
  await writeInLittleRoom(db, (tx) => dropImports(tx, importIds));
  await clearDroppedImports(db, onProgress);
}

export const importIdsOf = (files: readonly PreviewFile[]): number[] =>
  files.map(({ importId }) => importId);

/** Reads files for the preview. Nothing that the user can see changes until `publishImports`. */
export async function readFiles(
  db: Database,
  chosen: readonly TrackFile[],
  importedAt: number,
  { signal, onProgress }: ImportControls = {}
): Promise<Preview> {
  const pace = createPace(signal);
  const preview: Preview = { files: [], problems: [] };
  const totalBytes = chosen.reduce((sum, { sizeBytes }) => sum + sizeBytes, 1);
  const fingerprints = new Set<string>();
  const begun: PreviewFile[] = [];
  let doneBytes = 0;
  try {
    for (const each of chosen) {
      const { name, sizeBytes } = each;
      const file: PreviewFile = {
        importId: await db.write(
          (tx) => beginImport(tx, name, importedAt),
          UNFLUSHED
        ),
        name,
        tracks: [],
        skippedCount: 0,
        replaces: null,
      };
      begun.push(file);
      const report = (share: number) =>
        onProgress?.((doneBytes + share * sizeBytes) / totalBytes);
      const staging = { db, importedAt, pace, onProgress: report };
      const { problems, format, fingerprint } = await stageFile(
        staging,
        each,
        file
      );
      doneBytes += sizeBytes;
      preview.problems = preview.problems.concat(problems);
      if (file.tracks.length === 0) continue;
      if (fingerprints.has(fingerprint)) {
        preview.problems.push(problemOf(name, new Refusal('chosenTwice')));
        continue;
      }
      fingerprints.add(fingerprint);
      await db.write(
        (tx) => updateImport(tx, file.importId, { format, fingerprint }),
        UNFLUSHED
      );
      await compareWithStored(db, file, fingerprint, pace);
      preview.files.push(file);
    }
    await markRepeats(tracksOf(preview), pace);
  } catch (error) {
    // If this fails too, they stay unseen and the next launch clears them.
    await removeImports(db, importIdsOf(begun)).catch(() => undefined);
    throw error;
  }
  const unused = begun.filter((file) => !preview.files.includes(file));
  if (unused.length > 0) await removeImports(db, importIdsOf(unused));
  return preview;
}

/** The cards stay as they are, with their titles and photos, and get the new import's points. */
async function replace(
  tx: Transaction,
  earlierId: number,
  importId: number
): Promise<void> {
  await tx.run(
    `UPDATE import_outings AS heir SET tripId = (
       SELECT tripId FROM import_outings WHERE importId = ? AND trackNo = heir.trackNo)
     WHERE importId = ?`,
    [earlierId, importId]
  );
  await tx.run(
    `UPDATE import_outings SET tripId = NULL
     WHERE importId = ? AND trackNo IN (SELECT trackNo FROM import_outings WHERE importId = ?)`,
    [earlierId, importId]
  );
  await updateImport(tx, earlierId, { state: 'dropped', pointCount: 0 });
}

/**
 * Makes the ticked tracks certain, all or none, and gives the files that have any.
 * `settleImports` then puts them on the map.
 */
export async function publishImports(
  db: Database,
  { files }: Preview,
  { ticked, joinsGaps, addsTrips }: Choices
): Promise<PreviewFile[]> {
  const pace = createPace();
  const published: PreviewFile[] = [];
  const leftOut = new Map<number, number[]>();
  for (const file of files) {
    const tracks = file.tracks.filter((track) => ticked.has(track));
    if (tracks.length === 0) continue;
    published.push({ ...file, tracks });
    const trackNos = file.tracks.flatMap((track) =>
      ticked.has(track) ? [] : track.trackNo
    );
    leftOut.set(file.importId, trackNos);
    while (
      await db.write(
        (tx) => deleteSomeBatches(tx, file.importId, trackNos),
        UNFLUSHED
      )
    )
      await pace();
  }
  await db.write(async (tx) => {
    await dropImports(
      tx,
      importIdsOf(files).filter((id) => !leftOut.has(id))
    );
    for (const { importId, tracks, replaces } of published) {
      await tx.run(
        'DELETE FROM import_outings WHERE importId = ? AND trackNo IN (SELECT value FROM json_each(?))',
        [importId, JSON.stringify(leftOut.get(importId))]
      );
      await updateImport(tx, importId, {
        state: 'published',
        pointCount: tracks.reduce((sum, { pointCount }) => sum + pointCount, 0),
        joinsGaps: joinsGaps ? 1 : 0,
        addsTrips: addsTrips ? 1 : 0,
      });
      if (replaces) await replace(tx, replaces.id, importId);
    }
  });
  return published;
}
