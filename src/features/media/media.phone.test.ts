import { createHash } from 'node:crypto';

import { readTripMedia } from '@/entities/media/lib/mediaStore';
import { readTrip } from '@/entities/trip/lib/tripStore';
import { haversineM, offsetBy } from '@/shared/geo/sphere';
import { HOUR_MS, MINUTE_MS } from '@/shared/time/clock';
import { HOME, START_TS, walkEast } from '@tools/support/fixes';
import { installPhotoPhone } from '@tools/support/media/fakePhotoPhone';
import { readPicture } from '@tools/support/media/fakePhotoServices';
import { makeGeotaggedVideo, PLACE_TEXT } from '@tools/support/media/makeVideo';
import { openJournal } from '@tools/support/testJournal';

import { addFromLibrary, keepCapture } from './lib/addMedia';
import { listTripDays, suggestPhotos } from './lib/findMedia';
import { addedTest, warnOfOnlyCopies } from './lib/libraryCopies';
import { shareWithoutLocation } from './lib/shareMedia';

const photo = (note = '') =>
  JSON.stringify({ width: 3024, height: 4032, gps: PLACE_TEXT, note });
const ignore = () => undefined;
const placed = (eastM, northM) => {
  const { lat, lon } = offsetBy(HOME, eastM, northM);
  return { location: { latitude: lat, longitude: lon } };
};

describe.each(['ios', 'android'])('on %s', (os) => {
  let phone, camera, createDeviceKit, recoverCapture, useOpenQuestion;
  let journal, kit, trip;

  const items = () => kit.db.read((reader) => readTripMedia(reader, trip.id));
  const stored = (path) => phone.readFile(`Documents/${path}`);
  const addAll = async () =>
    addFromLibrary(kit, trip.id, await listTripDays(kit, trip), ignore);
  const shareItem = ({ kind, localUri }) =>
    shareWithoutLocation(kit, kind, localUri, ignore);

  beforeAll(() => {
    jest.resetModules();
    phone = installPhotoPhone(os);
    camera = jest.requireActual('@/shared/photos/deviceCamera').deviceCamera;
    ({ createDeviceKit } = jest.requireActual('./model/useMediaKit'));
    ({ recoverCapture } = jest.requireActual('./model/useCamera'));
    ({ useOpenQuestion } = jest.requireActual('@/shared/ui/dialog'));
  });
  afterAll(() => phone.dispose());

  beforeEach(async () => {
    phone.reset();
    journal = await openJournal();
    journal.clock.offsetMin = 120;
    kit = createDeviceKit(journal.db);
    const tripId = await journal.recordTrip(walkEast(0, 120));
    trip = await kit.db.read((reader) => readTrip(reader, tripId));
  });
  afterEach(() => {
    jest.useRealTimers();
    expect([phone.disk.openCount, phone.bitmapCount]).toEqual([0, 0]);
  });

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
    phone.addAsset('twin.HEIC', photo(), START_TS + 1);
    expect(await addAll()).toEqual([]);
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
    expect(phone.filesIn('Caches')).toHaveLength(os === 'android' ? 2 : 0);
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

  describe('during a trip', () => {
    beforeEach(async () => {
      const id = await journal.at(START_TS + 200_000).start();
      await journal.deliver(walkEast(200, 210));
      trip = { ...trip, id, state: 'recording' };
      phone.nowTs = START_TS + 210_000;
      phone.shot = { name: 'shot.jpg', type: 'image', bytes: photo() };
    });

    test('a shot goes to the trip and the library, with the trip’s place', async () => {
      const capture = await camera.capture('photo');
      expect(phone.cameraOptions).toMatchObject({
        quality: 1,
        mediaTypes: ['images'],
      });
      expect(await keepCapture(kit, trip, capture)).toEqual({ keptIn: 'both' });

      const [item] = await items();
      expect(item.captureTs).toBe(phone.nowTs);
      expect(haversineM(item, offsetBy(HOME, 15, 0))).toBeLessThan(6);
      expect(String(stored(item.localUri))).toBe(photo());
      expect(String(phone.readFile('DCIM/saved.jpg'))).toBe(photo());
      expect((await listTripDays(kit, trip)).map(addedTest([item]))).toEqual([
        true,
      ]);
    });

    test('a video is dated from its start', async () => {
      phone.shot = {
        name: 'a.mov',
        type: 'video',
        bytes: 'a',
        duration: 4000.4,
      };
      expect(await camera.capture()).toMatchObject({
        kind: 'video',
        captureTs: phone.nowTs - 4000,
      });
    });

    test('with the library refused, the trip still gets the shot', async () => {
      phone.access = 'refused';
      const { keptIn } = await keepCapture(kit, trip, await camera.capture());
      expect(keptIn).toBe(os === 'ios' ? 'trip' : 'both');
      expect(await items()).toHaveLength(1);
    });

    test('a refusal and a cancel are told apart', async () => {
      phone.shot = null;
      expect(await camera.capture()).toBe('cancelled');
      phone.hasCamera = false;
      expect(await camera.capture()).toBe('refused');
    });

    const nextQuestion = () =>
      new Promise((resolve) => useOpenQuestion.subscribe(resolve));

    test('a shot left by a killed app is kept, through a full disk', async () => {
      phone.leaveShot('left.jpeg', photo());
      phone.disk.isFull = true;
      const asked = nextQuestion();
      const recovering = recoverCapture(kit);
      const question = await asked;
      expect(question.detail).toMatch(/storage is full/);
      phone.disk.isFull = false;
      question.answer(null);
      await recovering;
      expect(await items()).toHaveLength(1);
      expect(phone.filesIn('Caches')).toEqual([]);
    });

    test('each left shot is kept once, at the place of its own time', async () => {
      phone.leaveShot('one.jpeg', photo(), START_TS + 200_000);
      phone.leaveShot('two.mp4', 'clip');
      phone.leaveShot('never taken.jpeg', '');
      await Promise.all([recoverCapture(kit), recoverCapture(kit)]);
      const [still, video, ...rest] = await items();
      expect([still.kind, video.kind, rest]).toEqual(['photo', 'video', []]);
      expect(haversineM(still, walkEast(200, 210)[0])).toBeLessThan(1);
      expect(phone.assets).toHaveLength(2);
    });

    test('a shot from an earlier trip goes to the library alone', async () => {
      phone.leaveShot('old.jpeg', photo(), START_TS);
      const asked = nextQuestion();
      await recoverCapture(kit);
      const question = await asked;
      question.answer(null);
      expect(question.title).toBe('Saved to your library, but not to the trip');
      expect([await items(), phone.assets.length]).toEqual([[], 1]);
    });

    test('a shot that is being saved is not recovered as well', async () => {
      phone.shot.name = 'fresh.jpg';
      await camera.capture();
      expect(await camera.recover()).toEqual([]);
    });
  });

  test('the file store keeps cache/ apart, and leaves other caches alone', async () => {
    const { files } = kit;
    phone.writeFile('Caches/font.ttf', '');
    for (const text of ['a longer text', 'abcdef']) {
      const writer = await files.create('cache/a/b.bin');
      await writer.write(Buffer.from(text));
      await writer.close();
    }
    expect([...(await files.read('cache/a/b.bin', 4, 9))]).toEqual([101, 102]);
    expect(await files.list('cache')).toEqual(['cache/a/b.bin']);
    expect(phone.filesIn('Documents')).toEqual([]);
    await files.move('cache/a/b.bin', 'media/c.bin');
    expect(await files.sizeBytes('media/c.bin')).toBe(6);
    for (const path of ['cache', 'media/c.bin', 'nothing'])
      await files.remove(path);
    expect(await files.sizeBytes('media/c.bin')).toBeNull();
    expect(phone.filesIn('.')).toEqual(['Caches/font.ttf']);
  });
});
