import { strFromU8, Zip, type ZipInputFile } from 'fflate';

import { joinBytes, viewOf } from '@/shared/crypto/bytes';
import { crc32 } from '@/shared/files/crc32';

import { DamagedError } from './errors';

/** A streamed zip's headers give no size, so ours carry it in an extra field. */
const SIZE_FIELD_ID = 0x4d46;
const SIZE_FIELD_BYTES = 12;
const LOCAL_HEADER = 0x04034b50;
const DESCRIPTOR = 0x08074b50;
const DIRECTORY = 0x02014b50;
const LARGEST_32_BIT = 0xffffffff;

export interface ZipEntry {
  name: string;
  sizeBytes: number;
  /** To be read to its end before the next entry. */
  content: AsyncIterable<Uint8Array>;
}

/** Entries are stored as they are: photos and videos do not shrink. */
export async function* writeZip(
  entries: Iterable<ZipEntry>
): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  for (const { name, sizeBytes, content } of entries) {
    const sizeField = new Uint8Array(8);
    viewOf(sizeField).setBigUint64(0, BigInt(sizeBytes), true);
    const file: ZipInputFile = {
      filename: name,
      size: sizeBytes,
      crc: 0,
      compression: 0,
      // Zip cannot hold a date before 1980, which a phone's clock can show.
      mtime: new Date(2000, 0),
      extra: { [SIZE_FIELD_ID]: sizeField },
    };
    zip.add(file);
    for await (const chunk of content) {
      file.crc = crc32(chunk, file.crc);
      file.ondata?.(null, chunk as Uint8Array<ArrayBuffer>, false);
      yield* ready.splice(0);
    }
    file.ondata?.(null, new Uint8Array(), true);
    yield* ready.splice(0);
  }
  zip.end();
  yield* ready;
}

/** Reads by the known sizes. Searching for signatures would cut short an entry that holds one. */
export async function* readZip(
  source: AsyncIterator<Uint8Array>
): AsyncGenerator<ZipEntry> {
  let unread: Uint8Array = new Uint8Array();

  async function* next(lengthBytes: number): AsyncGenerator<Uint8Array> {
    while (lengthBytes > 0) {
      if (unread.length === 0) {
        const { done, value } = await source.next();
        if (done) throw new DamagedError();
        unread = value;
      }
      const piece = unread.subarray(0, lengthBytes);
      unread = unread.subarray(piece.length);
      lengthBytes -= piece.length;
      yield piece;
    }
  }

  async function take(lengthBytes: number): Promise<Uint8Array> {
    const pieces: Uint8Array[] = [];
    for await (const piece of next(lengthBytes)) pieces.push(piece);
    return joinBytes(...pieces);
  }

  const takeSignature = async () => viewOf(await take(4)).getUint32(0, true);

  for (let signature; (signature = await takeSignature()) !== DIRECTORY;) {
    if (signature !== LOCAL_HEADER) throw new DamagedError();
    const header = viewOf(await take(26));
    const name = strFromU8(await take(header.getUint16(22, true)));
    const extra = viewOf(await take(header.getUint16(24, true)));
    if (
      extra.byteLength !== SIZE_FIELD_BYTES ||
      extra.getUint16(0, true) !== SIZE_FIELD_ID
    )
      throw new DamagedError();
    const sizeBytes = Number(extra.getBigUint64(4, true));
    yield { name, sizeBytes, content: next(sizeBytes) };
    if ((await takeSignature()) !== DESCRIPTOR) throw new DamagedError();
    await take(sizeBytes > LARGEST_32_BIT ? 20 : 12);
  }
  // The directory is of no use here, but a backup that lacks its end is not whole.
  while (!(await source.next()).done);
}
