import { strFromU8 } from 'fflate';

import { viewOf } from '@/shared/crypto/bytes';
import { crc32 } from '@/shared/files/crc32';
import type { Pace } from '@/shared/time/pace';

import { inflate } from './inflate';
import { MAX_ARCHIVE_ENTRIES, MAX_FILE_BYTES, Refusal } from './refusal';
import { slicesOf, type Slices, type TrackFile } from './trackFile';

export interface ZipEntry {
  path: string;
  sizeBytes: number;
  packedBytes: number;
  offset: number;
  crc: number;
  method: number;
  isEncrypted: boolean;
}

/** Each record's signature and fixed length. */
const END = { signature: 0x06054b50, bytes: 22 };
const LOCATOR_64 = { signature: 0x07064b50, bytes: 20 };
const END_64 = { signature: 0x06064b50, bytes: 56 };
const LISTING = { signature: 0x02014b50, bytes: 46 };
const HEADER = { signature: 0x04034b50, bytes: 30 };
const MAX_COMMENT_BYTES = 0xffff;
const IN_ZIP64_FIELD = 0xffffffff;
const ZIP64_FIELD_ID = 1;
const STORED = 0;
const DEFLATED = 8;

const uint64 = (view: DataView, at: number): number =>
  view.getUint32(at, true) + view.getUint32(at + 4, true) * 2 ** 32;

async function readRecord(
  zip: TrackFile,
  offset: number,
  { signature, bytes }: typeof END
): Promise<DataView | null> {
  if (offset < 0 || offset + bytes > zip.sizeBytes) return null;
  const record = viewOf(await zip.read(offset, bytes));
  return record.getUint32(0, true) === signature ? record : null;
}

async function findDirectory(
  zip: TrackFile
): Promise<{ count: number; offset: number; sizeBytes: number }> {
  const from = Math.max(0, zip.sizeBytes - END.bytes - MAX_COMMENT_BYTES);
  const tail = viewOf(await zip.read(from, zip.sizeBytes - from));
  for (let at = tail.byteLength - END.bytes; at >= 0; at--) {
    if (tail.getUint32(at, true) !== END.signature) continue;
    const locatorAt = from + at - LOCATOR_64.bytes;
    const locator = await readRecord(zip, locatorAt, LOCATOR_64);
    const end = locator && (await readRecord(zip, uint64(locator, 8), END_64));
    if (end)
      return {
        count: uint64(end, 32),
        sizeBytes: uint64(end, 40),
        offset: uint64(end, 48),
      };
    const sizeBytes = tail.getUint32(at + 12, true);
    const offset = tail.getUint32(at + 16, true);
    // Otherwise these four bytes were part of a comment, or of a file inside.
    if (offset + sizeBytes === from + at)
      return { count: tail.getUint16(at + 10, true), sizeBytes, offset };
  }
  throw new Refusal('cutOff');
}

/** Figures too large for their usual places are in an extra field, in this order. */
function widen(entry: ZipEntry, extra: DataView): void {
  for (let at = 0; at + 4 <= extra.byteLength;) {
    const id = extra.getUint16(at, true);
    const next = at + 4 + extra.getUint16(at + 2, true);
    at += 4;
    for (const key of ['sizeBytes', 'packedBytes', 'offset'] as const) {
      if (id !== ZIP64_FIELD_ID || entry[key] !== IN_ZIP64_FIELD) continue;
      if (at + 8 > extra.byteLength) throw new Refusal('damaged');
      entry[key] = uint64(extra, at);
      at += 8;
    }
    at = next;
  }
}

/** Lists a zip by its directory, so that what is not wanted is never read. */
export async function listZip(zip: TrackFile, pace: Pace): Promise<ZipEntry[]> {
  const { count, offset, sizeBytes } = await findDirectory(zip);
  if (count > MAX_ARCHIVE_ENTRIES || sizeBytes > MAX_FILE_BYTES)
    throw new Refusal('tooManyEntries');
  if (offset + sizeBytes > zip.sizeBytes) throw new Refusal('damaged');
  const bytes = await zip.read(offset, sizeBytes);
  const view = viewOf(bytes);
  const entries: ZipEntry[] = [];
  // By its length, since some writers let the count wrap round at 65,536.
  for (let at = 0; at < sizeBytes;) {
    const nameAt = at + LISTING.bytes;
    if (nameAt > sizeBytes || view.getUint32(at, true) !== LISTING.signature)
      throw new Refusal('damaged');
    const extraAt = nameAt + view.getUint16(at + 28, true);
    const commentAt = extraAt + view.getUint16(at + 30, true);
    const entry = {
      path: strFromU8(bytes.subarray(nameAt, extraAt)).replaceAll('\\', '/'),
      isEncrypted: (view.getUint16(at + 8, true) & 1) === 1,
      method: view.getUint16(at + 10, true),
      crc: view.getInt32(at + 16, true),
      packedBytes: view.getUint32(at + 20, true),
      sizeBytes: view.getUint32(at + 24, true),
      offset: view.getUint32(at + 42, true),
    };
    widen(entry, viewOf(bytes.subarray(extraAt, commentAt)));
    if (entries.push(entry) > MAX_ARCHIVE_ENTRIES)
      throw new Refusal('tooManyEntries');
    at = commentAt + view.getUint16(at + 32, true);
    await pace();
  }
  return entries;
}

/** An entry's content. Its size and checksum are known to be right only at the end. */
export async function* unzip(zip: TrackFile, entry: ZipEntry): Slices {
  if (entry.sizeBytes > MAX_FILE_BYTES) throw new Refusal('tooLargeUnzipped');
  if (entry.isEncrypted || ![STORED, DEFLATED].includes(entry.method))
    throw new Refusal('locked');
  const header = await readRecord(zip, entry.offset, HEADER);
  if (!header) throw new Refusal('damaged');
  const from =
    entry.offset +
    HEADER.bytes +
    header.getUint16(26, true) +
    header.getUint16(28, true);
  const to = from + entry.packedBytes;
  if (to > zip.sizeBytes) throw new Refusal('damaged');

  const packed = slicesOf(zip, from, to);
  let [crc, sizeBytes] = [0, 0];
  for await (const slice of entry.method === STORED
    ? packed
    : inflate(packed)) {
    if ((sizeBytes += slice.length) > entry.sizeBytes) break;
    crc = crc32(slice, crc);
    yield slice;
  }
  if (sizeBytes !== entry.sizeBytes || crc !== entry.crc)
    throw new Refusal('damaged');
}
