import { followRoute } from '@/entities/footprint/lib/reading/followRoute';
import { describeFigures } from '@/entities/trip/lib/figureText';
import { decodeRoute } from '@/entities/trip/lib/routePieces';
import { readTimeline } from '@/entities/trip/lib/timelineStore';
import { elapsedMs } from '@/entities/trip/lib/trip';
import { readPauses, readTrip } from '@/entities/trip/lib/tripStore';
import { describeTrip } from '@/entities/trip/lib/tripText';
import { formatTimer } from '@/shared/format/measures';
import { haversineM, offsetBy } from '@/shared/geo/sphere';
import { HOUR_MS } from '@/shared/time/clock';
import { fixAt, START_TS } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';

import { createReplayStore } from '../model/replayStore';
import { frameAt, momentAt } from './replayFrame';

const TOKYO = { lat: 35.68, lon: 139.76 };
const HONOLULU = { lat: 21.3, lon: -157.85 };
const DAY_S = 86_400;
const WALK_S = 3600;
const DAY_M = 4320;
const FLIGHT_DAY = 7;

const walk = (fromS, from) =>
  Array.from({ length: WALK_S / 10 + 1 }, (_, step) =>
    fixAt(fromS + step * 10, 0, step * 12, from)
  );
const hotel = (day) =>
  offsetBy(day > FLIGHT_DAY ? HONOLULU : TOKYO, day * 500, 0);

let journal, trip, pauses, path, timerOnLastDay;

// Fourteen days: an hour's walk and a pause each day, and one day a flight across 180° with a second walk.
beforeAll(async () => {
  journal = await openJournal();
  journal.clock.offsetMin = 540;
  await journal.at(START_TS).start();
  let onPath = () => {};
  const stop = followRoute(journal.db, 1, {
    onPath(loaded) {
      path = loaded;
      onPath();
    },
    onError: console.error,
  });
  const read = () => journal.db.read((reader) => readTrip(reader, 1));
  for (let day = 0; day < 14; day += 1) {
    journal.restart();
    await journal.at(START_TS + day * DAY_S * 1000).resume();
    await journal.deliver(walk(day * DAY_S, hotel(day)));
    if (day === FLIGHT_DAY)
      await journal.deliver(walk(day * DAY_S + 8 * 3600, HONOLULU));
    if (day === 13)
      timerOnLastDay = formatTimer(elapsedMs(await read(), journal.clock.ts));
    await journal.recorder.pause();
  }
  journal.clock.offsetMin = -600;
  await journal.at(journal.clock.ts + HOUR_MS).finish();
  pauses = await journal.db.read((reader) => readPauses(reader, 1));
  trip = await read();
  while (path?.pointCount !== trip.pointCount)
    await new Promise((resolve) => (onPath = resolve));
  stop();
});

test('the timer and card leave out the nights, and the average agrees with them', async () => {
  const flightM = haversineM(offsetBy(hotel(FLIGHT_DAY), 0, DAY_M), HONOLULU);
  expect(timerOnLastDay).toBe('22:00:00');
  expect(trip.gapM).toBeCloseTo(flightM, 0);
  expect(trip.distanceM - trip.gapM).toBeCloseTo(15 * DAY_M, -1);
  expect(
    describeTrip(trip, { units: 'metric', locale: 'en-GB' })
  ).toMatchObject({
    title: '14 days away',
    dates: '9 Jun – 22 Jun 2026',
    startTime: '9 Jun, 17:00 UTC+9',
    endTime: '22 Jun, 0:00 UTC−10',
    duration: '22 h',
  });
  const timeline = await journal.db.read((reader) => readTimeline(reader, 1));
  expect(
    describeFigures(trip, timeline, { units: 'metric', locale: 'en-GB' })
  ).toMatchObject({
    speed: `${Math.round(trip.distanceM / 1000 / 22)} km/h`,
    caveat: expect.stringMatching(
      /^6,\d{3} km of the distance is a straight line/
    ),
  });
});

test('the route has a line a walk, and one gap that goes the short way', () => {
  const pieces = decodeRoute(trip.routePolyline);
  const gaps = pieces.filter(({ kind }) => kind === 'gap');
  expect([pieces.length, gaps.length]).toEqual([16, 1]);
  expect(gaps[0].coordinates.map(([lon]) => Math.round(lon))).toEqual([
    140, 202,
  ]);
});

test('the path that was followed live ends equal to the stored totals', () => {
  expect([path.pointCount, path.last.distanceM]).toEqual([
    trip.pointCount,
    trip.distanceM,
  ]);
});

test('replay goes by the points’ own times and jumps over the nights', () => {
  const tipAt = (hours) =>
    frameAt(path, momentAt(trip.startTs, pauses, hours * HOUR_MS)).tip;
  expect(haversineM(tipAt(2.5), offsetBy(hotel(2), 0, DAY_M / 2))).toBeLessThan(
    1
  );
  expect(tipAt(2.5).distanceM).toBeCloseTo(2.5 * DAY_M, -1);
  expect(haversineM(tipAt(3), offsetBy(hotel(2), 0, DAY_M))).toBeLessThan(1);
  expect(haversineM(tipAt(3.0001), hotel(3))).toBeLessThan(1);
  expect(tipAt(11.5).lon).toBeCloseTo(171, 0);
  expect(tipAt(22).distanceM).toBe(trip.distanceM);
});

test.each([4, 16])(
  'at %d× playback follows the clock, however few frames there are',
  (speed) => {
    const store = createReplayStore(journal.clock, 22 * HOUR_MS);
    const after = (waitMs) => {
      journal.clock.ts += waitMs;
      store.getState().tick();
      return store.getState();
    };
    store.getState().setSpeed(speed);
    store.getState().play();
    expect(after((22 * HOUR_MS) / speed - 1000)).toMatchObject({
      playing: true,
      elapsedMs: 22 * HOUR_MS - speed * 1000,
    });
    expect(after(1000).playing).toBe(false);
  }
);
