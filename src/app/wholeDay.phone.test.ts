import { createAppOnPhone, settle } from '@tools/support/phone/appOnPhone';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/shared/time/clock';

const WALK_MPS = 1.5;

let app;
let phone;
let service;

async function open(os) {
  app = createAppOnPhone(os);
  phone = app.phone;
  app.launch('active');
  ({ service } = await app.open());
}

async function pocket() {
  phone.moveTo('background');
  await settle();
}

const readTrip = async () => (await app.select('SELECT * FROM trips'))[0];
const acceptedSince = async (ts) =>
  (
    await app.select(
      `SELECT count(*) AS count FROM points WHERE accepted AND ts > ${ts}`
    )
  )[0].count;

afterEach(() => app.dispose());

describe.each(['ios', 'android'])('on %s', (os) => {
  beforeEach(() => open(os));

  test('a twelve-hour trip loses nothing, and never rests', async () => {
    await service.startTrip();
    await pocket();
    await app.live(HOUR_MS, WALK_MPS);
    await app.live(10 * HOUR_MS, 0);
    expect(phone.isGpsOn()).toBe(true);
    await app.live(HOUR_MS - SECOND_MS, WALK_MPS);
    phone.moveTo('active');
    await app.live(SECOND_MS, WALK_MPS);
    await service.finishTrip();

    const trip = await readTrip();
    expect(trip).toMatchObject({ fixCount: 12 * 3600, gapM: 0 });
    expect(trip.distanceM).toBeCloseTo(2 * 3600 * WALK_MPS, -1);
    expect(phone.batchCount).toBeLessThanOrEqual(12 * 360 + 1);
  });

  test.each(['left running', 'killed'])(
    'always-on rests after a few minutes and wakes on leaving, with the app closed and %s',
    async (fate) => {
      const maybeKill = () => fate === 'killed' && app.launch('background');
      await service.setEveryday('on');
      await pocket();
      await app.live(3 * MINUTE_MS, 0);
      expect(phone.isGpsOn()).toBe(true);
      maybeKill();
      await app.live(3 * MINUTE_MS, 0);
      expect(phone.isGpsOn()).toBe(false);

      maybeKill();
      await app.open();
      expect(phone.isGpsOn()).toBe(false);
      const leftTs = Date.now();
      await app.live(3 * MINUTE_MS, WALK_MPS);
      expect(phone.isGpsOn()).toBe(true);
      maybeKill();
      await app.live(5 * MINUTE_MS, WALK_MPS);
      expect([phone.isGpsOn(), phone.isServiceRunning]).toEqual([true, true]);
      expect(await acceptedSince(leftTs)).toBeGreaterThan(20);
    }
  );

  test('"Pause 1 h" rests the GPS, keeps no place, and wakes it at the end after a kill', async () => {
    await service.setEveryday('on');
    await service.setEveryday('paused');
    await pocket();
    await app.live(30 * MINUTE_MS, WALK_MPS);
    app.launch('background');
    await app.live(29 * MINUTE_MS, WALK_MPS);
    expect(phone.isGpsOn()).toBe(false);
    expect(
      await app.select('SELECT lat FROM points UNION SELECT lat FROM gps_rest')
    ).toEqual([]);
    await app.live(2 * MINUTE_MS, WALK_MPS);
    expect(phone.isGpsOn()).toBe(true);
    await app.live(2 * MINUTE_MS, WALK_MPS);
    expect(await acceptedSince(0)).toBeGreaterThan(5);
  });

  test('a trip started at rest gets the GPS at once, and Android its service', async () => {
    await service.setEveryday('on');
    await pocket();
    await app.live(6 * MINUTE_MS, 0);
    phone.moveTo('active');
    await settle();
    expect([phone.isGpsOn(), phone.isServiceRunning]).toEqual([false, true]);
    await service.startTrip();
    expect(phone.isGpsOn()).toBe(true);
    await service.finishTrip();
    expect(phone.isGpsOn()).toBe(true);
  });

  test('time that the app was not running is noted, and is a gap on the card', async () => {
    await service.startTrip();
    await app.live(5 * MINUTE_MS, WALK_MPS);
    app.launch('background');
    await app.open();
    expect(await app.select('SELECT * FROM interruption')).toEqual([]);

    const stoppedTs = Date.now();
    app.walk(120);
    app.launch('active');
    ({ service } = await app.open());
    expect(await app.select('SELECT fromTs, lostMs FROM interruption')).toEqual(
      [{ fromTs: stoppedTs, lostMs: 20 * MINUTE_MS }]
    );
    await app.live(5 * MINUTE_MS, WALK_MPS);
    await service.finishTrip();
    const { gapM, distanceM } = await readTrip();
    expect(gapM).toBeCloseTo(1800, -2);
    expect(distanceM).toBeCloseTo(2700, -1);
  });

  test('a night at rest is no interruption', async () => {
    await service.setEveryday('on');
    await pocket();
    await app.live(3 * HOUR_MS, 0);
    app.launch('active');
    await app.open();
    expect(await app.select('SELECT * FROM interruption')).toEqual([]);
  });
});

describe('on Android 16', () => {
  beforeEach(() => open('android'));

  test.each([
    ['as installed, every fix arrives', {}, 600],
    ['delivering by jobs, it would lose them', { deliversByJob: true }, 41],
  ])(
    'with the job quota all but spent and the library %s',
    async (_, library, fixCount) => {
      Object.assign(phone.library, library);
      phone.jobsLeft = 5;
      await service.startTrip();
      await pocket();
      await app.live(599 * SECOND_MS, WALK_MPS);
      phone.moveTo('active');
      await app.live(SECOND_MS, WALK_MPS);
      await service.finishTrip();
      expect((await readTrip()).fixCount).toBe(fixCount);
    }
  );

  test('a process that the system started gets its fixes in batches', async () => {
    await service.setEveryday('on');
    app.launch('background');
    await app.live(10 * MINUTE_MS, WALK_MPS);
    expect(phone.batchCount).toBe(20);
  });
});
