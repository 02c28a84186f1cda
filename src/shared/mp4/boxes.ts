import { viewOf } from '@/shared/crypto/bytes';
import { CHUNK_BYTES } from '@/shared/files/chunks';

export interface ByteSource {
  sizeBytes: number;
  read(offset: number, lengthBytes: number): Promise<Uint8Array>;
}

export interface Range {
  start: number;
  end: number;
}

/** The unit of an MP4 or QuickTime file. */
export interface Box extends Range {
  type: string;
  bodyStart: number;
}

export class DamagedVideo extends Error {
  constructor() {
    super('The video file is damaged.');
  }
}

export const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
/** Days of video have smaller tables. */
const MAX_BODY_BYTES = 32 << 20;
const MAX_SIBLINGS = 200_000;

export const uint64At = (view: DataView, offset: number): number =>
  view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4);

export const typeAt = (view: DataView, offset: number): string =>
  String.fromCharCode(...[0, 1, 2, 3].map((i) => view.getUint8(offset + i)));

/** Serves small reads that lie close together from one large one. */
export function buffered({ sizeBytes, read }: ByteSource): ByteSource {
  let start = 0;
  let held: Uint8Array = new Uint8Array();
  return {
    sizeBytes,
    async read(offset, lengthBytes) {
      const end = Math.min(offset + lengthBytes, sizeBytes);
      if (offset < start || end > start + held.length) {
        held = await read(offset, Math.max(lengthBytes, CHUNK_BYTES));
        start = offset;
        if (start + held.length < end) throw new DamagedVideo();
      }
      return held.subarray(offset - start, end - start);
    },
  };
}

/** The boxes from `start` on, up to the first bytes that are not one. */
export async function readBoxes(
  source: ByteSource,
  start = 0,
  limit = source.sizeBytes
): Promise<Box[]> {
  const boxes: Box[] = [];
  while (start + HEADER_BYTES <= limit) {
    if (boxes.length === MAX_SIBLINGS) throw new DamagedVideo();
    const header = viewOf(await source.read(start, LONG_HEADER_BYTES));
    const stated = header.getUint32(0);
    const bodyStart = start + (stated === 1 ? LONG_HEADER_BYTES : HEADER_BYTES);
    if (bodyStart > limit) break;
    const size = stated === 1 ? uint64At(header, HEADER_BYTES) : stated;
    const end = stated === 0 ? limit : start + size;
    if (end < bodyStart || end > limit) break;
    boxes.push({ type: typeAt(header, 4), start, bodyStart, end });
    start = end;
  }
  return boxes;
}

export function childrenOf(
  source: ByteSource,
  parent: Box,
  skippedBytes = 0
): Promise<Box[]> {
  return readBoxes(source, parent.bodyStart + skippedBytes, parent.end);
}

export const ofType = (boxes: Box[], wanted: string): Box | undefined =>
  boxes.find(({ type }) => type === wanted);

export async function descend(
  source: ByteSource,
  from: Box | undefined,
  ...types: string[]
): Promise<Box | undefined> {
  let box = from;
  for (const type of types)
    box = box && ofType(await childrenOf(source, box), type);
  return box;
}

export async function readBody(
  source: ByteSource,
  box: Box | undefined
): Promise<DataView> {
  if (!box || box.end - box.bodyStart > MAX_BODY_BYTES)
    throw new DamagedVideo();
  return viewOf(await source.read(box.bodyStart, box.end - box.bodyStart));
}
