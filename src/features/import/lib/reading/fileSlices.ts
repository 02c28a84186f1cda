import { Unzip, UnzipInflate, unzipSync } from 'fflate';

import { MAX_FILE_BYTES, Refusal } from './refusal';

export interface TrackFile {
  name: string;
  sizeBytes: number;
  read(offset: number, lengthBytes: number): Promise<Uint8Array>;
}

export interface FileSlice {
  bytes: Uint8Array;
  endsDocument: boolean;
  /** How much of the file has been read with it, from 0 to 1. */
  share: number;
}

type OnSlice = (slice: FileSlice) => Promise<void>;

const SLICE_BYTES = 64 * 1024;
// Deflate can swell a thousandfold.
const ZIPPED_SLICE_BYTES = 2048;

/** Hands over the file's XML, or that of each KML in a KMZ. Its content decides which, not its name. */
export async function readSlices(
  file: TrackFile,
  onSlice: OnSlice
): Promise<void> {
  const { sizeBytes } = file;
  if (sizeBytes > MAX_FILE_BYTES) throw new Refusal('tooLarge');
  if (sizeBytes < 2) throw new Refusal('unsupported');
  if (String.fromCharCode(...(await file.read(0, 2))) === 'PK')
    return readZipSlices(await file.read(0, sizeBytes), onSlice);

  for (let offset = 0; offset < sizeBytes; offset += SLICE_BYTES) {
    const end = Math.min(sizeBytes, offset + SLICE_BYTES);
    await onSlice({
      bytes: await file.read(offset, end - offset),
      endsDocument: end === sizeBytes,
      share: end / sizeBytes,
    });
  }
}

/** macOS adds a hidden `._` twin of each file. */
const isKml = (path: string): boolean =>
  /\.kml$/i.test(path) && !/(^|\/)\._/.test(path);

function orUnsupported(unzipping: () => void): void {
  try {
    unzipping();
  } catch {
    throw new Refusal('unsupported');
  }
}

async function readZipSlices(zip: Uint8Array, onSlice: OnSlice): Promise<void> {
  let statedBytes = 0;
  orUnsupported(() =>
    unzipSync(zip, {
      filter({ name, originalSize }) {
        if (isKml(name)) statedBytes += originalSize;
        return false;
      },
    })
  );
  if (statedBytes > MAX_FILE_BYTES) throw new Refusal('tooLarge');

  const inflated: [bytes: Uint8Array, isLast: boolean][] = [];
  const unzip = new Unzip((entry) => {
    if (!isKml(entry.name)) return;
    entry.ondata = (error, bytes, isLast) => {
      if (error) throw error;
      inflated.push([bytes, isLast]);
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  let doneBytes = 0;
  for (let offset = 0; offset < zip.length; offset += ZIPPED_SLICE_BYTES) {
    const end = offset + ZIPPED_SLICE_BYTES;
    orUnsupported(() =>
      unzip.push(zip.subarray(offset, end), end >= zip.length)
    );
    for (const [whole, isLast] of inflated.splice(0)) {
      for (let at = 0; at === 0 || at < whole.length; at += SLICE_BYTES) {
        const bytes = whole.subarray(at, at + SLICE_BYTES);
        doneBytes += bytes.length;
        if (doneBytes > statedBytes) throw new Refusal('unsupported');
        await onSlice({
          bytes,
          endsDocument: isLast && at + SLICE_BYTES >= whole.length,
          share: doneBytes / statedBytes,
        });
      }
    }
  }
  if (doneBytes === 0 || doneBytes < statedBytes)
    throw new Refusal('unsupported');
}
