import { strToU8, Zip, ZipDeflate } from 'fflate';

import type { Database } from '@/shared/db/database';
import { writeChunks } from '@/shared/files/chunks';
import type { FileStore } from '@/shared/files/fileStore';
import { outgoingFolder, outgoingPath } from '@/shared/files/outgoing';
import { formatIsoDay } from '@/shared/format/dates';
import type { Clock } from '@/shared/time/clock';
import { createPace, type Pace } from '@/shared/time/pace';

import { everyTrack, type Folder } from './everyTrack';
import { writeGpx, type Track } from './gpx';

export const ZIP_TYPE = 'application/zip';

const IDS_PER_COUNT = 50_000;
/** Deflating this much is one step, between which the screen and the recorder get their turns. */
const STEP_POINTS = 400;

export interface Archive {
  path: string;
  sizeBytes: number;
  counts: Record<Folder, number>;
}

interface ExportWork {
  db: Database;
  files: FileStore;
  clock: Clock;
  signal?: AbortSignal;
  onProgress(share: number): void;
}

async function countPoints(db: Database, pace: Pace): Promise<number> {
  const [{ lastId }] = await db.read((reader) =>
    reader.all<{ lastId: number }>(
      'SELECT coalesce(max(id), 0) AS lastId FROM points'
    )
  );
  let total = 0;
  for (let fromId = 0; fromId < lastId; fromId += IDS_PER_COUNT) {
    const [{ count }] = await db.read((reader) =>
      reader.all<{ count: number }>(
        'SELECT count(*) AS count FROM points WHERE id > ? AND id <= ? AND accepted = 1',
        [fromId, fromId + IDS_PER_COUNT]
      )
    );
    total += count;
    await pace();
  }
  return total;
}

/** Two names that differ only in case are one file on most computers. */
function createNamer(): (stem: string) => string {
  const taken = new Set<string>();
  return (stem) => {
    let name = stem;
    for (let copy = 2; taken.has(name.toLowerCase()); copy++)
      name = `${stem}-${copy}`;
    taken.add(name.toLowerCase());
    return name;
  };
}

async function* writeArchive(
  job: ExportWork,
  counts: Archive['counts']
): AsyncGenerator<Uint8Array> {
  const pace = createPace(job.signal);
  const pointCount = await countPoints(job.db, pace);
  let writtenCount = 0;
  async function* inSteps(pages: Track['pages']): Track['pages'] {
    for await (const page of pages)
      for (let from = 0; from < page.length; from += STEP_POINTS) {
        const step = page.slice(from, from + STEP_POINTS);
        yield step;
        writtenCount += step.length;
        job.onProgress(writtenCount / Math.max(pointCount, writtenCount));
      }
  }

  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  const unique = createNamer();
  for await (const [folder, stem, track] of everyTrack(job.db, job.clock)) {
    const entry = new ZipDeflate(`${unique(`${folder}/${stem}`)}.gpx`, {
      level: 1,
    });
    zip.add(entry);
    for await (const text of writeGpx([
      { ...track, pages: inSteps(track.pages) },
    ])) {
      entry.push(strToU8(text));
      yield* ready.splice(0);
      await pace();
    }
    entry.push(new Uint8Array(), true);
    counts[folder] += 1;
  }
  zip.end();
  yield* ready;
}

/** Writes a zip of every trip, import and month of always-on. It leaves the whole file or none. */
export async function exportAll(job: ExportWork): Promise<Archive> {
  const { files, clock } = job;
  // An earlier one may be very large.
  await files.remove(outgoingFolder('archive'));
  const ts = clock.now();
  const day = formatIsoDay({ ts, utcOffsetMin: clock.utcOffsetMin(ts) });
  const path = outgoingPath('archive', `fog-map-${day}.zip`);
  const counts = { trips: 0, imports: 0, 'always-on': 0 };
  await writeChunks(files, path, writeArchive(job, counts));
  return { path, counts, sizeBytes: (await files.sizeBytes(path)) ?? 0 };
}
