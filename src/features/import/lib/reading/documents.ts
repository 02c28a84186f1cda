import { gunzip, readStatedBytes } from './inflate';
import { MAX_ARCHIVE_BYTES, MAX_FILE_BYTES, Refusal } from './refusal';
import {
  fileInMemory,
  gather,
  slicesOf,
  type Slices,
  type TrackFile,
} from './trackFile';
import { listZip, unzip, type ZipEntry } from './zip';

/** One GPX or KML text, or so its name says. Reading it throws a Refusal if it cannot be had. */
export interface TrackDocument {
  name: string;
  slices: Slices;
  /** The archive says that it is a route to follow, though its text calls it a track. */
  isPlanned?: boolean;
}

export interface Unpacking {
  pace(): Promise<void>;
  /** How much of the chosen file has been read, from 0 to 1. */
  onProgress(share: number): void;
  /** For an archive's activities in a format that cannot be read. */
  onOtherFormat(format: string): void;
}

const TRACK_FILE = /\.(gpx|kml|kmz|zip)(\.gz)?$/i;
const ARCHIVE_FILE = /\.(kmz|zip|gz)$/i;
const OTHER_TRACK_FILE = /\.(fit|tcx)(?:\.gz)?$/i;
/** macOS adds a hidden twin of each file. */
const HIDDEN_FILE = /(^|\/)(__MACOSX\/|\._)/;
/** A zip may hold a KMZ or a gzipped file, and those hold only text. */
const MAX_NESTING = 2;

const baseName = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

async function packingOf(file: TrackFile): Promise<'zip' | 'gzip' | 'none'> {
  const [first, second] = await file.read(0, Math.min(2, file.sizeBytes));
  if (first === 0x50 && second === 0x4b) return 'zip';
  return first === 0x1f && second === 0x8b ? 'gzip' : 'none';
}

async function* withProgress(
  slices: Slices,
  sizeBytes: number,
  onProgress: Unpacking['onProgress']
): Slices {
  let doneBytes = 0;
  for await (const slice of slices) {
    yield slice;
    onProgress(Math.min(1, (doneBytes += slice.length) / sizeBytes));
  }
}

/** Strava keeps saved routes beside the activities, written as tracks. */
function plannedFolderOf(entries: ZipEntry[]): string | undefined {
  const index = entries.find(({ path }) => baseName(path) === 'activities.csv');
  return index?.path.replace(/activities\.csv$/, 'routes/');
}

async function* documentsOfZip(
  zip: TrackFile,
  job: Unpacking,
  depth: number
): AsyncGenerator<TrackDocument> {
  const entries = (await listZip(zip, job.pace)).filter(
    ({ path }) => !HIDDEN_FILE.test(path)
  );
  const plannedFolder = plannedFolderOf(entries);
  const wanted: ZipEntry[] = [];
  let totalBytes = 0;
  for (const entry of entries) {
    const otherFormat = OTHER_TRACK_FILE.exec(entry.path)?.[1];
    if (otherFormat) job.onOtherFormat(otherFormat.toUpperCase());
    if (!TRACK_FILE.test(entry.path)) continue;
    wanted.push(entry);
    totalBytes += Math.min(entry.sizeBytes, MAX_FILE_BYTES);
  }
  if (wanted.length === 0) throw new Refusal('noTrackFiles');
  if (totalBytes > MAX_ARCHIVE_BYTES) throw new Refusal('archiveTooLarge');

  let doneBytes = 0;
  for (const entry of wanted) {
    const sizeBytes = Math.min(entry.sizeBytes, MAX_FILE_BYTES);
    const onProgress = (share: number) =>
      job.onProgress((doneBytes + share * sizeBytes) / totalBytes);
    const isPlanned = !!plannedFolder && entry.path.startsWith(plannedFolder);
    const inside = documentsOfEntry(zip, entry, { ...job, onProgress }, depth);
    for await (const document of inside) yield { ...document, isPlanned };
    doneBytes += sizeBytes;
  }
}

async function* failing(refusal: Refusal): Slices {
  throw refusal;
}

async function* documentsOfEntry(
  zip: TrackFile,
  entry: ZipEntry,
  job: Unpacking,
  depth: number
): AsyncGenerator<TrackDocument> {
  const name = baseName(entry.path);
  const slices = unzip(zip, entry);
  if (!ARCHIVE_FILE.test(name)) {
    yield {
      name,
      slices: withProgress(slices, entry.sizeBytes, job.onProgress),
    };
    return;
  }
  try {
    if (depth >= MAX_NESTING || /\.zip$/i.test(name))
      throw new Refusal('nested');
    const file = fileInMemory(name, await gather(slices, job.pace));
    yield* documentsOf(file, job, depth + 1);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    yield { name, slices: failing(error) };
  }
}

/** The texts in a file: itself, or those packed in it. Its content decides which, not its name. */
export async function* documentsOf(
  file: TrackFile,
  job: Unpacking,
  depth = 1
): AsyncGenerator<TrackDocument> {
  const { name, sizeBytes } = file;
  const packing = await packingOf(file);
  if (packing === 'zip') {
    const isKmz = /\.kmz$/i.test(name);
    // Its own name says more than the "doc.kml" inside.
    for await (const document of documentsOfZip(file, job, depth))
      yield isKmz ? { ...document, name } : document;
    return;
  }
  if (sizeBytes > MAX_FILE_BYTES) throw new Refusal('tooLarge');
  if (packing === 'none') {
    const slices = withProgress(slicesOf(file), sizeBytes, job.onProgress);
    yield { name, slices };
    return;
  }
  const statedBytes = await readStatedBytes(file);
  // Only unpacking tells a large file from a cut one, and it is far quicker than parsing.
  if (statedBytes > MAX_FILE_BYTES) {
    const trial = gunzip(file)[Symbol.asyncIterator]();
    while (!(await trial.next()).done) await job.pace();
  }
  yield {
    name,
    slices: withProgress(gunzip(file), statedBytes, job.onProgress),
  };
}
