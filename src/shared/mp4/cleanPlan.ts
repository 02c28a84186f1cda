import {
  childrenOf,
  DamagedVideo,
  descend,
  ofType,
  readBoxes,
  type Box,
  type ByteSource,
  type Range,
} from './boxes';
import type { NalFormat } from './nalUnits';
import {
  readChunkRanges,
  readDefaultSizes,
  readFragmentRanges,
} from './samples';
import { readTrack, type Track } from './tracks';

/** Bytes that reach the copy. Of an emptied box, only the size does. */
export interface KeptRange extends Range {
  emptied?: Box;
  nalFormat?: NalFormat;
}

const GROUPS = ['sgpd', 'sbgp', 'sdtp'];
const TIMING = ['stts', 'ctts', 'cslg', 'stss', 'stps'];
const LAYOUT = ['stsd', 'stsc', 'stsz', 'stco', 'co64'];

/** All that a player needs. A list of what may stay also catches places that we have never met. */
const KEPT_CHILDREN = new Map([
  ['', ['ftyp', 'moov', 'moof', 'mdat']],
  ['moov', ['mvhd', 'trak', 'mvex']],
  ['mvex', ['mehd', 'trex']],
  ['trak', ['tkhd', 'edts', 'tapt', 'mdia']],
  ['edts', ['elst']],
  ['tapt', ['clef', 'prof', 'enof']],
  ['mdia', ['mdhd', 'hdlr', 'minf']],
  ['minf', ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl']],
  ['dinf', ['dref']],
  ['stbl', [...LAYOUT, ...TIMING, ...GROUPS]],
  ['moof', ['mfhd', 'traf']],
  ['traf', ['tfhd', 'tfdt', 'trun', ...GROUPS]],
]);
/** A handler ends in free text, and of the media data only the samples stay. */
const KEPT_BODY_BYTES = new Map([
  ['hdlr', 12],
  ['mdat', 0],
]);

interface Kept {
  pieces: KeptRange[];
  /** Where the tracks that stay, and their parts of fragments, start. */
  trackStarts: Set<number>;
}

async function keepSamples(source: ByteSource, top: Box[]): Promise<Kept> {
  const movie = ofType(top, 'moov');
  if (!movie)
    throw new Error('Only complete MP4 and QuickTime videos can be cleaned.');
  const kept: Kept = { pieces: [], trackStarts: new Set() };
  const tracks = new Map<number, Track>();
  function keep(box: Box, { nalFormat }: Track, ranges: Range[]): void {
    kept.trackStarts.add(box.start);
    for (const range of ranges) kept.pieces.push({ ...range, nalFormat });
  }

  for (const box of await childrenOf(source, movie)) {
    const track = box.type === 'trak' && (await readTrack(source, box));
    if (!track) continue;
    tracks.set(track.id, track);
    keep(box, track, await readChunkRanges(source, track));
  }
  if (![...tracks.values()].some(({ isVideo }) => isVideo))
    throw new Error('Its frames are of a kind that can hold a location.');

  const extensions = await descend(source, movie, 'mvex');
  const sizes = await readDefaultSizes(source, extensions);
  for (const fragment of top.filter(({ type }) => type === 'moof')) {
    const boxes = await childrenOf(source, fragment);
    const parts = boxes.filter(({ type }) => type === 'traf');
    for (const part of parts) {
      const { trackId, ranges } = await readFragmentRanges(
        source,
        fragment,
        part,
        part === parts[0],
        sizes
      );
      const track = tracks.get(trackId);
      if (track) keep(part, track, ranges);
    }
  }
  return kept;
}

async function keepBoxes(
  source: ByteSource,
  parentType: string,
  boxes: Box[],
  kept: Kept
): Promise<void> {
  for (const box of boxes) {
    const { type, start, bodyStart, end } = box;
    const stays =
      KEPT_CHILDREN.get(parentType)?.includes(type) &&
      (!['trak', 'traf'].includes(type) || kept.trackStarts.has(start));
    if (!stays) kept.pieces.push({ start, end, emptied: box });
    else if (KEPT_CHILDREN.has(type)) {
      kept.pieces.push({ start, end: bodyStart });
      await keepBoxes(source, type, await childrenOf(source, box), kept);
    } else {
      const bodyBytes = KEPT_BODY_BYTES.get(type) ?? Infinity;
      kept.pieces.push({ start, end: Math.min(end, bodyStart + bodyBytes) });
    }
  }
}

/** What to copy, in order. The copy ends with the last box, so a trailer is cut off. */
export async function planCleanCopy(
  source: ByteSource
): Promise<{ pieces: KeptRange[]; sizeBytes: number }> {
  const top = await readBoxes(source);
  const kept = await keepSamples(source, top);
  await keepBoxes(source, '', top, kept);
  const pieces = kept.pieces
    .filter(({ start, end }) => start !== end)
    .sort((a, b) => a.start - b.start);
  const sizeBytes = top[top.length - 1].end;
  // Samples that overlap a box or each other could carry anything.
  const isSound = pieces.every(
    ({ start, end }, index) =>
      start >= 0 && end <= (pieces[index + 1]?.start ?? sizeBytes)
  );
  if (!isSound) throw new DamagedVideo();
  return { pieces, sizeBytes };
}
