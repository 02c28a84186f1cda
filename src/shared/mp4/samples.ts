import {
  childrenOf,
  DamagedVideo,
  ofType,
  readBody,
  uint64At,
  type Box,
  type ByteSource,
  type Range,
} from './boxes';
import type { Track } from './tracks';

/** Where a track's frames or sound lie, by its tables. */
export async function readChunkRanges(
  source: ByteSource,
  { tables, bytesPerSoundFrame = 1 }: Track
): Promise<Range[]> {
  const longOffsets = ofType(tables, 'co64');
  const offsets = await readBody(source, longOffsets ?? ofType(tables, 'stco'));
  const runs = await readBody(source, ofType(tables, 'stsc'));
  const sizes = await readBody(source, ofType(tables, 'stsz'));
  const statedBytes = sizes.getUint32(4);
  const eachBytes = statedBytes === 1 ? bytesPerSoundFrame : statedBytes;

  const ranges: Range[] = [];
  let nextRun = 0;
  let sampleCount = 0;
  let sample = 0;
  for (let chunk = 0; chunk < offsets.getUint32(4); chunk++) {
    const runAt = 8 + nextRun * 12;
    if (nextRun < runs.getUint32(4) && runs.getUint32(runAt) === chunk + 1) {
      sampleCount = runs.getUint32(runAt + 4);
      nextRun += 1;
    }
    const start = longOffsets
      ? uint64At(offsets, 8 + chunk * 8)
      : offsets.getUint32(8 + chunk * 4);
    let end = start + Math.ceil(sampleCount * eachBytes);
    for (let index = 0; statedBytes === 0 && index < sampleCount; index++)
      end += sizes.getUint32(12 + 4 * sample++);
    ranges.push({ start, end });
  }
  return ranges;
}

/** Each track's sample size, for fragments that state none. */
export async function readDefaultSizes(
  source: ByteSource,
  extensions: Box | undefined
): Promise<Map<number, number>> {
  const sizes = new Map<number, number>();
  for (const box of extensions ? await childrenOf(source, extensions) : []) {
    if (box.type !== 'trex') continue;
    const defaults = await readBody(source, box);
    sizes.set(defaults.getUint32(4), defaults.getUint32(16));
  }
  return sizes;
}

const HEADER = { base: 1, entry: 2, duration: 8, size: 0x10, atMoof: 0x20000 };
const RUN = { offset: 1, firstFlags: 4, duration: 0x100, size: 0x200 };
const RUN_SAMPLE_FIELDS = [RUN.duration, RUN.size, 0x400, 0x800];

/** The bytes taken up by those of these optional 32-bit fields that are present. */
const fieldBytes = (flags: number, ...fields: number[]) =>
  4 * fields.filter((field) => flags & field).length;

/** Where one track's part of a fragment has its samples. */
export async function readFragmentRanges(
  source: ByteSource,
  fragment: Box,
  part: Box,
  isFirstPart: boolean,
  defaultSizes: Map<number, number>
): Promise<{ trackId: number; ranges: Range[] }> {
  const boxes = await childrenOf(source, part);
  const header = await readBody(source, ofType(boxes, 'tfhd'));
  const flags = header.getUint32(0);
  const trackId = header.getUint32(4);
  if (!isFirstPart && !(flags & (HEADER.base | HEADER.atMoof)))
    throw new Error('The video is laid out in a way that cannot be checked.');
  const base = flags & HEADER.base ? uint64At(header, 8) : fragment.start;
  const sizeAt =
    (flags & HEADER.base ? 16 : 8) +
    fieldBytes(flags, HEADER.entry, HEADER.duration);
  const eachBytes =
    flags & HEADER.size ? header.getUint32(sizeAt) : defaultSizes.get(trackId);
  if (eachBytes === undefined) throw new DamagedVideo();

  const ranges: Range[] = [];
  let end = base;
  for (const box of boxes.filter(({ type }) => type === 'trun')) {
    const run = await readBody(source, box);
    const fields = run.getUint32(0);
    const count = run.getUint32(4);
    const start = fields & RUN.offset ? base + run.getInt32(8) : end;
    const firstAt =
      8 + fieldBytes(fields, RUN.offset, RUN.firstFlags, RUN.duration);
    const stride = fieldBytes(fields, ...RUN_SAMPLE_FIELDS);
    end = start + (fields & RUN.size ? 0 : count * eachBytes);
    for (let index = 0; fields & RUN.size && index < count; index++)
      end += run.getUint32(firstAt + index * stride);
    ranges.push({ start, end });
  }
  return { trackId, ranges };
}
