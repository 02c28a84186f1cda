import {
  childrenOf,
  descend,
  ofType,
  readBody,
  typeAt,
  type Box,
  type ByteSource,
} from './boxes';
import type { NalFormat } from './nalUnits';

/** A picture or sound track. */
export interface Track {
  box: Box;
  id: number;
  isVideo: boolean;
  tables: Box[];
  nalFormat?: NalFormat;
  /** Old QuickTime sound counts its samples as one byte each, whatever their size. */
  bytesPerSoundFrame?: number;
}

/** Other codecs, such as Motion JPEG, can hold EXIF in every frame. */
const PLAIN_CODECS = /^(av01|vp09|mp4v|s263|h263|apc[hnso]|ap4[hx])$/;
const NAL_CODECS = [
  { codecs: /^(avc[13]|dvav|dva1)$/, setup: 'avcC', lengthAt: 4, hevc: false },
  { codecs: /^(hvc1|hev1|dvh[1e])$/, setup: 'hvcC', lengthAt: 21, hevc: true },
];
const ENTRY_LIST_HEAD_BYTES = 8;
const VIDEO_ENTRY_HEAD_BYTES = 78;

async function readNalFormat(
  source: ByteSource,
  entry: Box
): Promise<NalFormat | undefined> {
  const family = NAL_CODECS.find(({ codecs }) => codecs.test(entry.type));
  if (!family) return undefined;
  const boxes = await childrenOf(source, entry, VIDEO_ENTRY_HEAD_BYTES);
  const setup = await readBody(source, ofType(boxes, family.setup));
  return {
    hevc: family.hevc,
    lengthBytes: (setup.getUint8(family.lengthAt) & 3) + 1,
  };
}

function bytesPerSoundFrame(entry: DataView): number {
  return entry.getUint16(8) === 1
    ? entry.getUint32(36) / entry.getUint32(28)
    : (entry.getUint16(16) * entry.getUint16(18)) / 8;
}

/** Null for timed metadata, subtitles, and pictures in a codec that may hide some. */
export async function readTrack(
  source: ByteSource,
  box: Box
): Promise<Track | null> {
  const body = async (...types: string[]) =>
    readBody(source, await descend(source, box, ...types));
  const handler = typeAt(await body('mdia', 'hdlr'), 8);
  const table = await descend(source, box, 'mdia', 'minf', 'stbl');
  if (!table || (handler !== 'vide' && handler !== 'soun')) return null;

  const tables = await childrenOf(source, table);
  const entryList = ofType(tables, 'stsd');
  const entries = entryList
    ? await childrenOf(source, entryList, ENTRY_LIST_HEAD_BYTES)
    : [];
  const [entry] = entries;
  if (!entry || entries.some(({ type }) => type !== entry.type)) return null;

  const header = await body('tkhd');
  const id = header.getUint32(header.getUint8(0) === 1 ? 20 : 12);
  const track = { box, id, tables, isVideo: handler === 'vide' };
  if (!track.isVideo) {
    const sound = await readBody(source, entry);
    return { ...track, bytesPerSoundFrame: bytesPerSoundFrame(sound) };
  }
  const nalFormat = await readNalFormat(source, entry);
  return nalFormat || PLAIN_CODECS.test(entry.type)
    ? { ...track, nalFormat }
    : null;
}
