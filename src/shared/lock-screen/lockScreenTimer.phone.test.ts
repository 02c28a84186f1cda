import fc from 'fast-check';

import { createLockScreenTimer } from './lockScreenTimer';

/** A lock screen that keeps time as the Swift and the Kotlin do. */
function setUp() {
  const clock = { ts: 1_000_000, now: () => clock.ts, utcOffsetMin: () => 0 };
  let shown = null;
  const session = {
    start: jest.fn(async (id, zeroTs) => {
      shown = { id, zeroTs, frozenMs: null };
    }),
    pause: jest.fn(async () => {
      if (shown) shown.frozenMs ??= clock.ts - shown.zeroTs;
    }),
    resume: jest.fn(async () => {
      if (!shown || shown.frozenMs === null) return;
      shown = { ...shown, zeroTs: clock.ts - shown.frozenMs, frozenMs: null };
    }),
    end: jest.fn(async () => {
      shown = null;
    }),
  };
  const read = () =>
    shown && {
      id: shown.id,
      elapsedMs: shown.frozenMs ?? clock.ts - shown.zeroTs,
      paused: shown.frozenMs !== null,
    };
  return { clock, session, read, timer: createLockScreenTimer(clock, session) };
}

const running = (elapsedMs) => ({ id: 1, elapsedMs, paused: false });
const paused = (elapsedMs) => ({ id: 1, elapsedMs, paused: true });

test('a pause and a resume reuse the timer, and leave the pause out', async () => {
  const { clock, session, read, timer } = setUp();
  await timer.show(running(0));
  clock.ts += 600_000;
  await timer.show(running(600_000));
  await timer.show(paused(600_000));
  clock.ts += 300_000;
  await timer.show(running(600_000));
  clock.ts += 300_000;
  expect(read()).toEqual(running(900_000));
  expect(session.start).toHaveBeenCalledTimes(1);
});

test('the lock screen is within a second of the trip after any history', async () => {
  const step = fc.record({
    clockStepMs: fc.integer({ min: -2000, max: 2000 }),
    trip: fc.option(
      fc.record({
        id: fc.integer({ min: 1, max: 2 }),
        elapsedMs: fc.nat(3000),
        paused: fc.boolean(),
      })
    ),
    relaunches: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { size: 'large' }), async (steps) => {
      const { clock, session, read } = setUp();
      let timer = createLockScreenTimer(clock, session);
      for (const { clockStepMs, trip, relaunches } of steps) {
        clock.ts += clockStepMs;
        if (relaunches) timer = createLockScreenTimer(clock, session);
        await timer.show(trip);
        expect(read()).toEqual(
          trip && { ...trip, elapsedMs: expect.any(Number) }
        );
        if (trip) {
          expect(Math.abs(read().elapsedMs - trip.elapsedMs)).toBeLessThan(
            1000
          );
        }
      }
    })
  );
});

test('renewing brings back a timer that was dismissed', async () => {
  const { session, read, timer } = setUp();
  await timer.show(paused(5000));
  await session.end();
  await timer.show(paused(5000), { renew: true });
  expect(read()).toEqual(paused(5000));
});

test('calls that overlap take effect in their order', async () => {
  const { session, read, timer } = setUp();
  const start = session.start.getMockImplementation();
  session.start.mockImplementation(async (...args) => {
    await new Promise((resolve) => setTimeout(resolve));
    await start(...args);
  });
  await Promise.all([timer.show(running(0)), timer.show(null)]);
  expect(read()).toBeNull();
});

test('a native failure does not reject, and the next call repairs it', async () => {
  const warned = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const { session, read, timer } = setUp();
  await timer.show(running(0));
  session.pause.mockRejectedValueOnce(new Error('No activity.'));
  await timer.show(paused(0));
  expect(warned).toHaveBeenCalledTimes(1);
  await timer.show(paused(0));
  expect(read()).toEqual(paused(0));
  warned.mockRestore();
});

test('without the native module, nothing fails', async () => {
  const warned = jest.spyOn(console, 'warn');
  const timer = createLockScreenTimer(setUp().clock);
  await timer.show(paused(0));
  await timer.show(null);
  expect(warned).not.toHaveBeenCalled();
});
