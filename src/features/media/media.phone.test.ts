import { createHash } from 'node:crypto';

import { readTripMedia } from '@/entities/media/lib/mediaStore';
import { offsetBy } from '@/shared/geo/sphere';
import { HOUR_MS, MINUTE_MS } from '@/shared/time/clock';
import { HOME, START_TS } from '@tools/support/fixes';
import { readPicture } from '@tools/support/media/fakePhotoServices';
import { makeGeotaggedVideo, PLACE_TEXT } from '@tools/support/media/makeVideo';
import { photo, withPhotoTrip } from '@tools/support/media/photoTrip';

import { addFromLibrary } from './lib/addMedia';
import { listTripDays, suggestPhotos } from './lib/findMedia';
import { warnOfOnlyCopies } from './lib/libraryCopies';
import { shareWithoutLocation } from './lib/shareMedia';

const ignore = () => undefined;
const placed = (eastM, northM) => {
  const { lat, lon } = offsetBy(HOME, eastM, northM);
  return { location: { latitude: lat, longitude: lon } };
};

describe.each(['ios', 'android'])('on %s', (os) => {
  let phone, kit, trip;
  withPhotoTrip(os, (ready) => ({ phone, kit, trip } = ready));

  const items = () => kit.db.read((reader) => readTripMedia(reader, trip.id));
  const stored = (path) => phone.readFile(`Documents/${path}`);
  const addListed = async () =>
    addFromLibrary(kit, trip.id, await listTripDays(kit, trip), ignore);
  const addAll = async () => (await addListed()).failures;
  const shareItem = ({ kind, localUri }) =>
    shareWithoutLocation(kit, kind, localUri, ignore);

  test('access is asked for once, and each answer is told apart', async () => {
    for (const answer of ['all', 'limited', 'refused']) {
      Object.assign(phone, { access: 'unasked', answer });
      expect(await kit.library.access()).toBe('unasked');
      await kit.library.requestAccess();
      expect(await kit.library.access()).toBe(answer);
    }
  });

  test('the picker spans the trip’s local days', async () => {
    const midnightTs = START_TS - 10 * HOUR_MS;
    const ids = [24 * HOUR_MS, 24 * HOUR_MS - 1, 0, -1].map((afterMs) =>
      phone.addAsset(`${afterMs}.jpg`, photo(), midnightTs + afterMs)
    );
    const listed = await listTripDays(kit, trip);
    expect(listed.map(({ id }) => id)).toEqual([ids[2], ids[1]]);
  });

  test('suggestions are the trip’s photos within 200 m of its line', async () => {
    const during = START_TS + MINUTE_MS;
    const near = phone.addAsset('a.jpg', photo(), during, placed(90, 199));
    phone.addAsset('far.jpg', photo(), during, placed(90, 201));
    phone.addAsset('nowhere.jpg', photo(), during);
    phone.addAsset('late.jpg', photo(), during + HOUR_MS, placed(90, 0));
    phone.addAsset('clip.mp4', '', during, placed(90, 0));
    const suggested = await suggestPhotos(kit, trip, ignore);
    expect(suggested.map(({ id }) => id)).toEqual([near]);
    expect(await items()).toEqual([]);
  });

  test('originals are copied whole and once, with their dates and thumbnails', async () => {
    const video = makeGeotaggedVideo();
    phone.addAsset('My clip #1.MOV', video, START_TS + 9, { duration: 3000 });
    phone.addAsset('IMG 1.HEIC', photo(), START_TS, placed(0, 0));
    const id = phone.addAsset('twin.HEIC', photo(), START_TS + 1);
    expect(await addListed()).toMatchObject({
      failures: [],
      duplicates: [{ id }],
    });
    expect(await addAll()).toEqual([]);

    const [first, second, ...rest] = await items();
    expect(rest).toEqual([]);
    expect(first).toMatchObject({
      kind: 'photo',
      captureTs: START_TS,
      ...HOME,
    });
    expect(first.localUri).toMatch(/^media\/\w+\.heic$/);
    expect(String(stored(first.localUri))).toBe(photo());
    expect(second).toMatchObject({
      localUri: expect.stringMatching(/\.mov$/),
      durationMs: 3000,
      sizeBytes: video.length,
      sha256: createHash('sha256').update(video).digest('hex'),
    });
    expect(
      [first, second].map(({ thumbUri }) => readPicture(stored(thumbUri)))
    ).toEqual([
      { width: 768, height: 1024, format: 'jpeg' },
      { width: 576, height: 1024, format: 'jpeg' },
    ]);
    expect(phone.filesIn('Documents')).toHaveLength(4);
    expect(phone.filesIn('Caches')).toEqual([]);
  });

  test.each(['png', 'GIF', 'webp'])(
    'a %s keeps its transparency in its thumbnail and its shared copy',
    async (extension) => {
      phone.addAsset(`sticker.${extension}`, photo(), START_TS);
      await addAll();
      const [item] = await items();
      jest.useFakeTimers({ advanceTimers: true });
      await shareItem(item);
      expect(readPicture(stored(item.thumbUri)).format).toBe('png');
      expect(readPicture(phone.shared[0].bytes).format).toBe('png');
    }
  );

  test('an item that fails leaves nothing, and the others are added', async () => {
    phone.addAsset('cloud.jpg', photo(), START_TS, { isOutOfReach: true });
    phone.addAsset('broken.jpg', 'not a picture', START_TS + 1);
    phone.addAsset('good.jpg', photo(), START_TS + 2);
    const failures = await addAll();
    expect(failures).toHaveLength(2);
    expect(failures[0].error.message).toMatch(/connect to the internet/);
    expect(await items()).toHaveLength(1);
    expect(phone.filesIn('Documents')).toHaveLength(2);
  });

  test.each(['isFull', 'fillsUpAtPicture'])(
    'a disk that %s leaves nothing',
    async (trouble) => {
      phone.addAsset('a.jpg', photo(), START_TS);
      phone.disk[trouble] = true;
      expect(await addAll()).toHaveLength(1);
      expect([await items(), phone.filesIn('.')]).toEqual([[], ['DCIM/a.jpg']]);
    }
  );

  test('a video with no frame at its very start is added', async () => {
    phone.addAsset('a.mp4', 'starts late', START_TS);
    expect(await addAll()).toEqual([]);
    expect(await items()).toHaveLength(1);
  });

  test('the share sheet gets clean copies, which are then cleared up', async () => {
    phone.addAsset('a.heic', photo(), START_TS);
    phone.addAsset('b.mp4', makeGeotaggedVideo(), START_TS + 1);
    await addAll();
    jest.useFakeTimers({ advanceTimers: true });
    for (const item of await items()) {
      await shareItem(item);
      expect(stored(item.localUri).includes(PLACE_TEXT)).toBe(true);
    }

    const [still, video] = phone.shared;
    expect([still.mimeType, video.mimeType]).toEqual([
      'image/jpeg',
      'video/mp4',
    ]);
    expect(readPicture(still.bytes)).toEqual({
      width: 3024,
      height: 4032,
      format: 'jpeg',
    });
    expect(video.bytes.includes('FRAME')).toBe(true);
    expect(video.bytes.includes(PLACE_TEXT)).toBe(false);
    expect(phone.filesIn('Caches')).toHaveLength(2);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    expect(phone.filesIn('Caches')).toEqual([]);
  });

  test('a video that cannot be cleaned is not shared', async () => {
    phone.addAsset('a.webm', `webm ${PLACE_TEXT}`, START_TS);
    await addAll();
    await expect(shareItem((await items())[0])).rejects.toThrow(/MP4/);
    expect([phone.shared, phone.filesIn('Caches')]).toEqual([[], []]);
  });

  test('deleting warns only of what the library lacks, without scanning it', async () => {
    for (const name of ['a', 'b', 'c'])
      phone.addAsset(`${name}.jpg`, photo(name), START_TS);
    await addAll();
    phone.scanCount = 0;
    const warning = async () => warnOfOnlyCopies(kit.library, await items());
    expect(await warning()).toBeNull();
    phone.assets.pop();
    // As on another phone, where the id names another photo.
    phone.assets[0].creationTime = 1;
    expect(await warning()).toMatch(/^2 photos are not in your library/);
    phone.access = 'refused';
    expect(await warning()).toMatch(/cannot see 3 photos/);
    expect(phone.scanCount).toBe(0);
  });
});
