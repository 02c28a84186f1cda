import { publishImports, readFiles } from '@/features/import/lib/importFiles';
import {
  startingChoices,
  tracksOf,
  type Choices,
  type Preview,
} from '@/features/import/lib/preview';
import type { TrackFile } from '@/features/import/lib/reading/trackFile';
import { settleImports } from '@/features/import/lib/settleImports';
import type { Database } from '@/shared/db/database';

/** What the Import screen does, with its ticks and switches as they start unless others are given. */
export async function importFiles(
  db: Database,
  files: TrackFile[],
  importedAt: number,
  choices: Partial<Choices> = {},
  ticks: 'starting' | 'all' = 'starting'
): Promise<Preview> {
  const preview = await readFiles(db, files, importedAt);
  const all = ticks === 'all' && { ticked: new Set(tracksOf(preview)) };
  await publishImports(db, preview, {
    ...startingChoices(preview),
    ...all,
    ...choices,
  });
  await settleImports(db);
  return preview;
}
