import { SECOND_MS, type Clock } from './clock';

/** Less than this between two readings is drift, or a pause between reading the two clocks. */
const MIN_STEP_MS = 2 * SECOND_MS;

/** Gives a clock its `steps`, by holding each reading against a clock that cannot be set. */
export function noticeSteps(clock: Clock, steadyNowMs: () => number): Clock {
  const listeners: (() => void)[] = [];
  let lastGapMs = clock.now() - steadyNowMs();
  let totalMs = 0;
  return {
    ...clock,
    now() {
      const nowTs = clock.now();
      const gapMs = nowTs - steadyNowMs();
      const stepMs = Math.round(gapMs - lastGapMs);
      lastGapMs = gapMs;
      if (Math.abs(stepMs) >= MIN_STEP_MS) {
        totalMs += stepMs;
        // Later, because the reader may be in the middle of drawing a screen.
        for (const listener of listeners) void Promise.resolve().then(listener);
      }
      return nowTs;
    },
    steps: {
      totalMs: () => totalMs,
      subscribe: (listener) => void listeners.push(listener),
    },
  };
}
