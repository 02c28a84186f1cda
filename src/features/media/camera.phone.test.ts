import { readTripMedia } from '@/entities/media/lib/mediaStore';
import { haversineM, offsetBy } from '@/shared/geo/sphere';
import { HOME, START_TS, walkEast } from '@tools/support/fixes';
import { photo, withPhotoTrip } from '@tools/support/media/photoTrip';

import { keepCapture } from './lib/addMedia';
import { listTripDays } from './lib/findMedia';
import { addedTest } from './lib/libraryCopies';

describe.each(['ios', 'android'])('on %s', (os) => {
  let phone, journal, kit, trip;
  withPhotoTrip(os, (ready) => ({ phone, journal, kit, trip } = ready));

  const items = () => kit.db.read((reader) => readTripMedia(reader, trip.id));
  const stored = (path) => phone.readFile(`Documents/${path}`);

  let camera, recoverCapture, useOpenQuestion;
  beforeAll(() => {
    camera = jest.requireActual('@/shared/photos/deviceCamera').deviceCamera;
    ({ recoverCapture } = jest.requireActual('./model/useCamera'));
    ({ useOpenQuestion } = jest.requireActual('@/shared/ui/dialog'));
  });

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

  test('with no room for a copy, the trip gets the video itself', async () => {
    phone.shot = { name: 'long.mp4', type: 'video', bytes: 'film'.repeat(99) };
    phone.disk.freeBytes = 100;
    const { keptIn } = await keepCapture(kit, trip, await camera.capture());
    expect(keptIn).toBe('trip');
    const [{ localUri }] = await items();
    expect(String(stored(localUri))).toBe('film'.repeat(99));
    expect(phone.filesIn('Caches')).toEqual([]);
  });

  test('a shot whose row is not committed goes back to where a launch finds it', async () => {
    const write = (job) =>
      kit.db.write(async (tx) => {
        await job(tx);
        throw new Error('database or disk is full');
      });
    const failing = { ...kit, db: { ...kit.db, write } };
    const outcome = await keepCapture(failing, trip, await camera.capture());
    expect(outcome.keptIn).toBe('library');
    expect([await items(), phone.filesIn('Documents')]).toEqual([[], []]);
    expect(phone.filesIn('Caches')).toEqual(['Caches/ImagePicker/shot.jpg']);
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
