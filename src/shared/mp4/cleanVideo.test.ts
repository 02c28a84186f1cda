import * as fc from 'fast-check';

import { CHUNK_BYTES } from '@/shared/files/chunks';
import { cleanBytes } from '@tools/support/media/cleanBytes';
import {
  box,
  longBox,
  makeGeotaggedVideo,
  makeVideo,
  nalUnit,
  PLACE_TEXT,
  words,
} from '@tools/support/media/makeVideo';

import { writeCleanVideo } from './cleanVideo';

const FRAME = nalUnit('e', 'a picture');
const SOUND = Buffer.from('a sound');
const picture = { handler: 'vide', codec: 'avc1', samples: [FRAME, FRAME] };
const sound = { handler: 'soun', codec: 'mp4a', samples: [SOUND] };
const placeTrack = (handler, codec) => ({
  tracks: [
    picture,
    { handler, codec, samples: [Buffer.from(PLACE_TEXT)] },
    sound,
  ],
});
const userData = `\x05${String.fromCharCode(PLACE_TEXT.length)}${PLACE_TEXT}`;
const withNote = (codec, frame, header) => ({
  tracks: [
    { ...picture, codec, samples: [nalUnit(header, userData, '\x80'), frame] },
    picture,
    sound,
  ],
});

const HIDING_PLACES = {
  'user data': { inMovie: box('udta', box('©xyz', PLACE_TEXT)) },
  '3GPP user data': { inMovie: box('udta', box('loci', PLACE_TEXT)) },
  'Apple keys': { inMovie: box('meta', box('ilst', PLACE_TEXT)) },
  'a track’s own box': {
    tracks: [{ ...picture, extra: box('udta', PLACE_TEXT) }, sound],
  },
  XMP: { atEnd: box('uuid', PLACE_TEXT) },
  'a box that nobody knows': { inMovie: longBox('zzzz', PLACE_TEXT) },
  'free space': { atEnd: box('free', PLACE_TEXT) },
  'a box that runs to the end': { atEnd: `\0\0\0\0gps ${PLACE_TEXT}` },
  'a trailer': { atEnd: `\xff\xff\xff\xff${PLACE_TEXT}` },
  'the room between samples': { filler: PLACE_TEXT },
  'a timed metadata track': placeTrack('meta', 'mebx'),
  'a GoPro track': placeTrack('meta', 'gpmd'),
  subtitles: placeTrack('sbtl', 'tx3g'),
  'a track of JPEG stills': placeTrack('vide', 'jpeg'),
  'an H.264 note': withNote('avc1', FRAME, '\x06'),
  'an HEVC note': withNote('hvc1', nalUnit('\x26\x01pic'), '\x4e\x01'),
};

describe.each([false, true])('with 64-bit offsets: %s', (long) => {
  test.each(Object.entries(HIDING_PLACES))(
    'a place in %s is removed, and picture and sound stay where they were',
    async (_, plan) => {
      const original = makeVideo({ tracks: [picture, sound], long, ...plan });
      const copy = await cleanBytes(original);

      expect(original.includes(PLACE_TEXT)).toBe(true);
      expect(copy.includes('48.13')).toBe(false);
      for (const kept of [FRAME, SOUND, 'stsz'])
        expect(copy.indexOf(kept)).toBe(original.indexOf(kept));
      expect((await cleanBytes(copy)).equals(copy)).toBe(true);
    }
  );
});

test('a video with nothing to hide is copied as it is', async () => {
  const original = makeVideo({ tracks: [picture, sound] });
  expect(await cleanBytes(original)).toEqual(original);
});

test('beside a maker’s note, HDR data and escapes stay', async () => {
  const note = (payload) =>
    nalUnit('\x06', '\x05\x06', payload, '\x89\x03HDR\x80');
  const withSample = (sample) =>
    makeVideo({ tracks: [{ ...picture, samples: [sample] }] });
  expect(await cleanBytes(withSample(note('G\0\0\x03\x02PS')))).toEqual(
    withSample(note('\xff\0\0\x03\x01\xff\xff'))
  );
});

test('fragments keep their frames and lose their metadata', async () => {
  const defaults = (id) => box('trex', words(0, id, 1, 0, 0, 0));
  const part = (id, offset, size) =>
    box(
      'traf',
      box('tfhd', words(0x20000, id)),
      box('trun', words(0x301, 1, offset, 9, size))
    );
  const fragment = (at) =>
    box(
      'moof',
      part(1, at, FRAME.length),
      part(2, at + FRAME.length, PLACE_TEXT.length)
    );
  const original = makeVideo({
    tracks: [
      { ...picture, samples: [] },
      { handler: 'meta', codec: 'camm', samples: [] },
    ],
    inMovie: box('mvex', defaults(1), defaults(2)),
    atEnd: Buffer.concat([
      fragment(fragment(0).length + 8),
      box('mdat', FRAME, PLACE_TEXT),
    ]),
  });
  const copy = await cleanBytes(original);
  expect(copy.includes(PLACE_TEXT)).toBe(false);
  expect(copy.indexOf(FRAME)).toBe(original.indexOf(FRAME));
});

test('a large video is never held whole', async () => {
  const frame = nalUnit('e', Buffer.alloc(1.5 * CHUNK_BYTES, 7));
  const original = makeVideo({
    tracks: [{ ...picture, samples: [frame, frame, frame] }],
  });
  const readSizes = [];
  const written = [];
  await writeCleanVideo(
    {
      sizeBytes: original.length,
      async read(offset, length) {
        readSizes.push(length);
        return original.subarray(offset, offset + length);
      },
    },
    { write: async (bytes) => written.push(bytes) },
    () => undefined
  );
  expect(Math.max(...readSizes, ...written.map(({ length }) => length))).toBe(
    CHUNK_BYTES
  );
  expect(Buffer.concat(written).equals(original)).toBe(true);
});

test.each([
  ['WebM', Buffer.from('\x1aE\xdf\xa3 webm', 'latin1'), /MP4 and QuickTime/],
  ['an empty file', Buffer.alloc(0), /MP4 and QuickTime/],
  ['a cut-off file', makeGeotaggedVideo().subarray(0, -9), /complete/],
  [
    'Motion JPEG',
    makeVideo({ tracks: [{ ...picture, codec: 'jpeg' }] }),
    /can hold a location/,
  ],
])('%s is refused with the reason', (_, file, reason) =>
  expect(cleanBytes(file)).rejects.toThrow(reason)
);

test('a table that points into the metadata is refused', async () => {
  const file = makeGeotaggedVideo();
  file.writeUInt32BE(file.indexOf(PLACE_TEXT), file.indexOf('stco') + 12);
  await expect(cleanBytes(file)).rejects.toThrow('damaged');
});

test('whichever byte is damaged, the video is refused with a reason or cleaned', () => {
  const { length } = makeGeotaggedVideo();
  return fc.assert(
    fc.asyncProperty(fc.nat(length - 1), fc.nat(255), async (at, byte) => {
      const file = makeGeotaggedVideo().fill(byte, at, at + 1);
      const outcome = await cleanBytes(file).then(
        (copy) => (copy.includes(PLACE_TEXT) ? 'leaked' : 'cleaned'),
        ({ message }) => message
      );
      expect(outcome).toMatch(/cleaned|damaged|can hold a location/);
    }),
    { numRuns: 1500 }
  );
});
