import {
  createAppOnPhone,
  settle,
  STEP_M,
  STEP_MS,
} from '@tools/support/phone/appOnPhone';

import { HOUR_MS, MINUTE_MS } from '@/shared/time/clock';

const timesOf = (fixes) => fixes.map(({ ts }) => ts);

describe.each(['ios', 'android'])('on %s', (os) => {
  let app;
  let phone;
  let service;

  const storedTimes = async () =>
    timesOf(await app.select('SELECT ts FROM points ORDER BY ts'));
  const readTrip = async () => (await app.select('SELECT * FROM trips'))[0];

  beforeEach(async () => {
    app = createAppOnPhone(os);
    phone = app.phone;
    app.launch('active');
    ({ service } = await app.open());
  });
  afterEach(() => app.dispose());

  test('a batch is committed by the time that its task finishes', async () => {
    await service.startTrip();
    phone.moveTo('background');
    const fixes = app.walk(21);
    await phone.deliver(fixes);
    expect(await storedTimes()).toEqual(timesOf(fixes));
    expect((await readTrip()).distanceM).toBeCloseTo(20 * STEP_M, 0);
  });

  test('batches that overlap, repeat and predate the trip count each step once', async () => {
    const cached = app.walk(1);
    app.wait(MINUTE_MS);
    await service.startTrip();
    const fixes = app.walk(12);
    await Promise.all(
      [
        [...cached, ...fixes.slice(0, 6)],
        fixes.slice(3, 9).reverse(),
        fixes.slice(3, 9),
        fixes.slice(8),
      ].map(phone.deliver)
    );
    expect(await storedTimes()).toEqual(timesOf(fixes));
    expect((await readTrip()).distanceM).toBeCloseTo(11 * STEP_M, 0);
  });

  test('a batch that comes after Finish is split by its own times', async () => {
    await service.setEveryday('on');
    await service.startTrip();
    const during = app.walk(5);
    app.wait(1);
    await service.finishTrip();
    await phone.deliver([...during, ...app.walk(3)]);
    expect((await readTrip()).distanceM).toBeCloseTo(4 * STEP_M, 0);
    expect(
      await app.select(`SELECT source, count(*) AS count FROM points
        JOIN segments ON segments.id = segmentId GROUP BY source ORDER BY source`)
    ).toEqual([
      { source: 'everyday', count: 3 },
      { source: 'trip', count: 5 },
    ]);
  });

  test('a killed app that is woken by its batches carries the trip on', async () => {
    await service.startTrip();
    const fixes = app.walk(3);
    await phone.deliver(fixes);
    for (let wake = 0; wake < 2; wake += 1) {
      const batches = [app.walk(3), app.walk(3)];
      app.launch('background');
      await Promise.all(batches.map(phone.deliver));
      await settle();
      fixes.push(...batches.flat());
    }
    expect(await storedTimes()).toEqual(timesOf(fixes));
    expect((await readTrip()).distanceM).toBeCloseTo(14 * STEP_M, 0);
    expect(await app.select('SELECT id FROM segments')).toHaveLength(1);
  });

  test('a restart in the background keeps the task, and coming forward reapplies its options', async () => {
    phone.access.always = false;
    await service.startTrip();
    // What Android restores after a reboot.
    delete phone.task.options.timeInterval;
    app.launch('background');
    const { status } = await app.open();
    // Android threw; iOS allowed the restart.
    expect(phone.task.options.timeInterval).toBe(
      os === 'ios' ? 1000 : undefined
    );
    const fixes = app.walk(3);
    await phone.deliver(fixes);
    expect(await storedTimes()).toEqual(timesOf(fixes));

    phone.moveTo('active');
    await settle();
    expect(phone.task.options.timeInterval).toBe(1000);
    expect(status.getState()).toMatchObject({
      mode: 'trip',
      updatesFailed: false,
    });
  });

  test('fixes that come before the database will open are kept', async () => {
    await service.startTrip();
    app.isStorageLocked = true;
    app.launch('background');
    const early = app.walk(3);
    await phone.deliver(early);
    app.isStorageLocked = false;
    const later = app.walk(3);
    await phone.deliver(later);
    expect(await storedTimes()).toEqual(timesOf([...early, ...later]));
    expect((await readTrip()).distanceM).toBeCloseTo(5 * STEP_M, 0);
  });

  test('an error with no locations does not end the recording', async () => {
    await service.startTrip();
    await phone.deliverError('The location is unknown.');
    const fixes = app.walk(3);
    await phone.deliver(fixes);
    expect(await storedTimes()).toEqual(timesOf(fixes));
  });

  test('"Pause 1 h" ends by itself with the app closed', async () => {
    await service.setEveryday('on');
    await service.setEveryday('paused');
    app.launch('background');
    await phone.deliver(app.walk(3));
    const heldBack = app.walk(3);
    app.wait(HOUR_MS);
    const afterwards = app.walk(3);
    await phone.deliver([...heldBack, ...afterwards]);
    expect(await storedTimes()).toEqual(timesOf(afterwards));
  });

  test('updates stop while a trip is paused and when it is finished', async () => {
    await service.startTrip();
    await service.pauseTrip();
    expect(phone.task).toBeNull();
    await service.resumeTrip();
    expect(phone.task).not.toBeNull();
    await service.finishTrip();
    expect(phone.task).toBeNull();
  });

  test('after a relaunch, the lock screen gets the time without pauses', async () => {
    const tripId = await service.startTrip();
    app.wait(10 * MINUTE_MS);
    await service.pauseTrip();
    app.wait(5 * MINUTE_MS);
    await service.resumeTrip();
    app.wait(STEP_MS);
    app.tripSession.start.mockClear();
    app.launch('active');
    await app.open();
    expect(app.tripSession.start).toHaveBeenLastCalledWith(
      tripId,
      Date.now() - 10 * MINUTE_MS - STEP_MS
    );
  });

  test('a lock screen that never answers holds nothing up', async () => {
    app.tripSession.start.mockReturnValue(new Promise(() => {}));
    await service.startTrip();
    await phone.deliver(app.walk(3));
    await service.finishTrip();
    expect(await readTrip()).toMatchObject({
      state: 'finished',
      pointCount: 3,
    });
  });

  test('leaving the app does not replace the lock-screen timer', async () => {
    await service.startTrip();
    await service.pauseTrip();
    await settle();
    app.tripSession.start.mockClear();
    phone.moveTo('background');
    await settle();
    expect(app.tripSession.start).not.toHaveBeenCalled();
  });
});
