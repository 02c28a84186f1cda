/** Small MP4 files with the layout of a camera's, and frames that no decoder needs to read. */

type Part = Buffer | string;

const bytesOf = (...parts: Part[]): Buffer =>
  Buffer.concat(
    parts.map((part) =>
      typeof part === 'string' ? Buffer.from(part, 'latin1') : part
    )
  );

export function words(...values: number[]): Buffer {
  const bytes = Buffer.alloc(4 * values.length);
  values.forEach((value, index) => bytes.writeUInt32BE(value, 4 * index));
  return bytes;
}

export function box(type: string, ...body: Part[]): Buffer {
  const bytes = bytesOf(...body);
  return bytesOf(words(8 + bytes.length), type, bytes);
}

export function longBox(type: string, ...body: Part[]): Buffer {
  const bytes = bytesOf(...body);
  return bytesOf(words(1), type, words(0, 16 + bytes.length), bytes);
}

export function nalUnit(...body: Part[]): Buffer {
  const bytes = bytesOf(...body);
  return bytesOf(words(bytes.length), bytes);
}

export interface TrackPlan {
  handler: string;
  codec: string;
  /** Each is a chunk of its own. */
  samples: Buffer[];
  extra?: Buffer;
}

export interface VideoPlan {
  tracks: TrackPlan[];
  /** Before each sample, named by no table. */
  filler?: Part;
  inMovie?: Buffer;
  atEnd?: Part;
  /** With 64-bit sizes and offsets. */
  long?: boolean;
}

function trackBox(
  { handler, codec, samples, extra }: TrackPlan,
  id: number,
  offsets: number[],
  long: boolean
): Buffer {
  const setup = Buffer.alloc(23, 0xff);
  const entry = box(
    codec,
    Buffer.alloc(78),
    box('avcC', setup),
    box('hvcC', setup)
  );
  const count = samples.length;
  const tables = box(
    'stbl',
    box('stsd', words(0, 1), entry),
    box('stts', words(0, 1, count, 1)),
    box('stsc', words(0, 1, 1, 1, 1)),
    box('stsz', words(0, 0, count, ...samples.map(({ length }) => length))),
    long
      ? box('co64', words(0, count, ...offsets.flatMap((at) => [0, at])))
      : box('stco', words(0, count, ...offsets))
  );
  return box(
    'trak',
    box('tkhd', words(0, 0, 0, id), Buffer.alloc(68)),
    box(
      'mdia',
      box('hdlr', words(0, 0), handler, words(0, 0, 0)),
      box('minf', tables)
    ),
    extra ?? ''
  );
}

export function makeVideo(plan: VideoPlan): Buffer {
  const { tracks, filler = '', inMovie = '', atEnd = '', long = false } = plan;
  const fileType = box('ftyp', 'isom', words(0), 'isom');
  const data: Part[] = [];
  let at = fileType.length + (long ? 16 : 8);
  const trackBoxes = tracks.map((track, index) => {
    const offsets = track.samples.map((sample) => {
      data.push(filler, sample);
      at += filler.length + sample.length;
      return at - sample.length;
    });
    return trackBox(track, index + 1, offsets, long);
  });
  const header = box('mvhd', words(0, 0, 0, 1000, 3000), Buffer.alloc(80));
  return bytesOf(
    fileType,
    (long ? longBox : box)('mdat', ...data),
    box('moov', header, ...trackBoxes, inMovie),
    atEnd
  );
}

export const PLACE_TEXT = '+48.1370+011.5750/';

/** As an Android phone records it. */
export const makeGeotaggedVideo = (): Buffer =>
  makeVideo({
    tracks: [{ handler: 'vide', codec: 'avc1', samples: [nalUnit('eFRAME')] }],
    inMovie: box('udta', box('©xyz', '\0\x12\x15\xc7', PLACE_TEXT)),
  });
