import { readOpenTrip } from '@/entities/trip/lib/tripStore';
import { createScriptedLocation } from '@/shared/location/scriptedLocation';
import { fixAt, START_TS, walkEast } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';

import { gpsStateAt } from './gpsState';
import { createRecordingService } from './recordingService';
import { troublesOf } from './troubles';

async function launch(
  access = {},
  lockScreen = { show: jest.fn(async () => {}) }
) {
  const { db, clock } = await openJournal();
  clock.ts = START_TS;
  const location = createScriptedLocation(walkEast(0, 20_000));
  Object.assign(location.access, access);
  const app = { db, clock, location, lockScreen };
  app.service = createRecordingService({
    ...app,
    onStatus: (status) => (app.status = status),
  });
  app.playTo = (seconds) =>
    location.playUntil((clock.ts = START_TS + seconds * 1000));
  app.newestS = async () =>
    (
      await db.read((reader) =>
        reader.all(`SELECT (max(ts) - ${START_TS}) / 1000 AS s FROM points`)
      )
    )[0].s;
  location.listen(app.service.receive);
  await app.service.setForeground(true);
  return app;
}

afterEach(() => jest.useRealTimers());

test.each([
  ['unasked', 1, []],
  ['precise', 1, []],
  ['denied', null, ['denied']],
  ['approximate', null, ['approximate']],
])('Start with location %s', async (grant, tripId, troubles) => {
  const app = await launch({ grant });
  expect(await app.service.startTrip()).toBe(tripId);
  expect(app.location.mode).toBe(tripId && 'trip');
  expect(
    troublesOf(app.status, { trip: tripId !== null, everyday: false })
  ).toEqual(troubles);
});

test('updates run only while something records, and the lock screen follows', async () => {
  const { service, location, lockScreen, playTo } = await launch();
  const state = () => [location.mode, lockScreen.show.mock.lastCall[0]];
  await service.startTrip();
  await playTo(60);
  await service.pauseTrip();
  expect(state()).toEqual([null, { id: 1, elapsedMs: 60_000, paused: true }]);
  await service.setEveryday('on');
  expect(location.mode).toBe('everyday');
  await playTo(90);
  await service.resumeTrip();
  expect(state()).toEqual([
    'trip',
    { id: 1, elapsedMs: 60_000, paused: false },
  ]);
  await service.finishTrip();
  await service.setEveryday('paused');
  expect(state()).toEqual(['resting', null]);
  await service.setEveryday('off');
  expect(location.mode).toBeNull();
});

test('a failing lock screen never stops a recording', async () => {
  const app = await launch(
    {},
    { show: () => Promise.reject(new Error('Refused')) }
  );
  await app.service.startTrip();
  await app.playTo(70);
  expect(await app.newestS()).toBe(70);
});

test('with only "while using", always-on records with the app open and a trip anywhere', async () => {
  const app = await launch({ always: false });
  await app.service.setEveryday('on');
  expect(troublesOf(app.status, { trip: false, everyday: true })).toEqual([
    'only-while-open',
  ]);
  await app.playTo(70);
  app.clock.ts += 1;
  await app.service.setForeground(false);
  expect(app.location.mode).toBeNull();
  await app.playTo(200);
  await app.service.setForeground(true);
  await app.service.receive([fixAt(150, 225)]);
  expect(await app.newestS()).toBe(70);

  await app.service.startTrip();
  await app.service.setForeground(false);
  await app.playTo(271);
  expect(await app.newestS()).toBe(271);
});

test('permission taken away or location switched off in mid-trip is told, and the trip stays open', async () => {
  const app = await launch();
  await app.service.startTrip();
  for (const [access, troubles, mode] of [
    [{ grant: 'denied' }, ['denied'], null],
    [{ grant: 'precise', servicesOn: false }, ['services-off'], 'trip'],
    [{ servicesOn: true }, [], 'trip'],
  ]) {
    Object.assign(app.location.access, access);
    await app.service.setForeground(true);
    expect([
      troublesOf(app.status, { trip: true, everyday: false }),
      app.location.mode,
    ]).toEqual([troubles, mode]);
  }
  expect((await app.db.read(readOpenTrip)).state).toBe('recording');
});

test('the GPS state goes from searching to weak, good and silent', async () => {
  const app = await launch();
  const stateAt = (seconds) =>
    gpsStateAt(app.status, START_TS + seconds * 1000);
  await app.service.startTrip();
  expect(stateAt(5).kind).toBe('searching');
  await app.service.receive([{ ...fixAt(0, 0), accuracyM: 65 }]);
  expect(stateAt(5).kind).toBe('weak');
  await app.playTo(10);
  expect([stateAt(15), stateAt(130)]).toEqual([
    { kind: 'good' },
    { kind: 'silent', forMs: 120_000 },
  ]);
});

test('on a full disk the failure is shown, and the batch is saved once there is room', async () => {
  jest.useFakeTimers();
  const app = await launch();
  const limitPages = (count) =>
    app.db.maintain((writer) =>
      writer.exec(`PRAGMA max_page_count = ${count}`)
    );
  await app.service.startTrip();
  await limitPages(1);
  await app.playTo(7000);
  await app.playTo(7070);
  expect(app.status.failure.error.message).toMatch('disk is full');
  expect(await app.newestS()).not.toBe(7070);

  await limitPages(1e6);
  await jest.advanceTimersByTimeAsync(5000);
  expect([app.status.failure, await app.newestS()]).toEqual([null, 7070]);
  expect((await app.db.read(readOpenTrip)).distanceM).toBeCloseTo(
    7070 * 1.5,
    0
  );
});

test('while writes fail, they are not tried with every fix, and the backlog is saved whole', async () => {
  jest.useFakeTimers();
  const app = await launch();
  await app.service.startTrip();
  const write = jest
    .spyOn(app.db, 'write')
    .mockRejectedValue(new Error('disk is full'));
  for (let seconds = 1; seconds <= 70; seconds += 1) await app.playTo(seconds);
  expect(write).toHaveBeenCalledTimes(14);

  write.mockRestore();
  await app.service.syncDevice();
  expect((await app.db.read(readOpenTrip)).distanceM).toBeCloseTo(105, 0);
});
