import type { Database } from '@/shared/db/database';

import type { PreviewFile, Problem } from './preview';
import { documentsOf, type TrackDocument } from './reading/documents';
import { readDocument, type ReadDocument } from './reading/readDocument';
import { MAX_ARCHIVE_BYTES, MAX_TRACKS, Refusal } from './reading/refusal';
import type { Slices, TrackFile } from './reading/trackFile';
import { shapeTrack } from './shapeTrack';
import { stageBatches, type TrackBatch } from './storing/importBatches';
import type { ImportFormat } from './storing/importStore';
import { saveOutings } from './storing/outings';
import { requireRoom, UNFLUSHED } from './storing/room';

export interface Staging {
  db: Database;
  importedAt: number;
  pace(): Promise<void>;
  onProgress(share: number): void;
}

export interface StagedFile {
  format: ImportFormat;
  /** The same for the same points, whatever the file's name or packing. */
  fingerprint: string;
  problems: Problem[];
}

const BATCHES_PER_WRITE = 16;

export const problemOf = (name: string, refusal: Refusal): Problem => ({
  name,
  title: refusal.message,
  detail: refusal.detail,
});

/** A file that the system cannot give must not stop the others. */
const refusingFaults = (file: TrackFile): TrackFile => ({
  ...file,
  read: (offset, lengthBytes) =>
    file.read(offset, lengthBytes).catch(() => {
      throw new Refusal('unreadable');
    }),
});

function otherFormatsProblem(name: string, formats: string[]): Problem {
  const names = [...new Set(formats)].sort().join(' and ');
  const [count, is, them] =
    formats.length === 1
      ? [`1 ${names} file`, 'is', 'it']
      : [`${formats.length} ${names} files`, 'are', 'them'];
  return {
    ...problemOf(name, new Refusal('otherFormat')),
    detail: `Its ${count} ${is} in another format. Export ${them} as GPX.`,
  };
}

async function stageDocument(
  staging: Staging,
  file: PreviewFile,
  document: TrackDocument,
  { points, tracks }: ReadDocument
): Promise<void> {
  const { importId } = file;
  const source = { ...staging, document, points };
  const waiting: TrackBatch[] = [];
  let savedCount = file.tracks.length;
  async function save(): Promise<void> {
    const outings = file.tracks
      .slice(savedCount)
      .flatMap(({ outing }) => outing ?? []);
    savedCount = file.tracks.length;
    await requireRoom(staging.db);
    await staging.db.write(async (tx) => {
      await stageBatches(tx, importId, waiting.splice(0));
      await saveOutings(tx, importId, outings);
    }, UNFLUSHED);
    await staging.pace();
  }

  for (const each of tracks) {
    const trackNo = file.tracks.length;
    const shaped = await shapeTrack(source, each, { importId, trackNo });
    file.tracks.push(shaped.track);
    for (const batch of shaped.batches)
      if (waiting.push({ ...batch, trackNo }) >= BATCHES_PER_WRITE)
        await save();
  }
  await save();
  file.skippedCount += points.skippedCount;
}

/**
 * Reads a chosen file into `file` and the database, one track file at a time, so that an archive
 * takes no more memory than its largest. A bad one inside it is a problem, and the rest go on.
 */
export async function stageFile(
  staging: Staging,
  chosen: TrackFile,
  file: PreviewFile
): Promise<StagedFile> {
  const { pace, onProgress } = staging;
  const staged: StagedFile = { format: 'gpx', fingerprint: '', problems: [] };
  const refusals: [name: string, Refusal][] = [];
  const otherFormats: string[] = [];
  const onOtherFormat = (format: string) => void otherFormats.push(format);
  let [totalBytes, periodSum] = [0, 0];
  async function* counted(slices: Slices): Slices {
    for await (const slice of slices) {
      totalBytes += slice.length;
      yield slice;
    }
  }

  try {
    for await (const document of documentsOf(refusingFaults(chosen), {
      pace,
      onProgress,
      onOtherFormat,
    })) {
      const read = await readDocument(counted(document.slices), pace).catch(
        (error) => {
          if (!(error instanceof Refusal)) throw error;
          refusals.push([document.name, error]);
        }
      );
      // The directory does not tell what its gzipped files unpack to.
      if (totalBytes > MAX_ARCHIVE_BYTES) throw new Refusal('archiveTooLarge');
      if (!read) continue;
      if (file.tracks.length + read.tracks.length > MAX_TRACKS)
        throw new Refusal('tooManyTracks');
      staged.format = read.format;
      staged.fingerprint = await read.points.fingerprint(
        pace,
        staged.fingerprint
      );
      for (const { period } of read.tracks) periodSum += period?.fromTs ?? 0;
      await stageDocument(staging, file, document, read);
    }
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    file.tracks = [];
    if (error.reason !== 'noTrackFiles' || otherFormats.length === 0)
      return { ...staged, problems: [problemOf(chosen.name, error)] };
  }
  // The same line on another day is another import.
  if (periodSum > 0) staged.fingerprint += ` ${periodSum}`;
  staged.problems = refusals
    // A KMZ's other layers are no fault of it.
    .filter(
      ([name, { hasNoTracks }]) =>
        !(hasNoTracks && name === chosen.name && file.tracks.length > 0)
    )
    .map(([name, refusal]) => problemOf(name, refusal));
  if (otherFormats.length > 0)
    staged.problems.push(otherFormatsProblem(chosen.name, otherFormats));
  return staged;
}
