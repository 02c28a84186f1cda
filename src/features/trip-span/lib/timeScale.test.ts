import * as fc from 'fast-check';

import { MINUTE_MS } from '@/shared/time/clock';

import { createTimeScale } from './timeScale';

/** Legs and stops in turn. */
function dayOf(minutes) {
  let toTs = 0;
  const parts = minutes.map((length, at) => ({
    kind: at % 2 ? 'stop' : 'leg',
    fromTs: toTs,
    toTs: (toTs += length * MINUTE_MS),
  }));
  return { parts, toTs, scale: createTimeScale({ fromTs: 0, toTs }, parts) };
}

test('a ten-minute walk in a twelve-hour day has a twentieth of the bar or more', () => {
  const { parts, scale } = dayOf([90, 240, 10, 290, 90]);
  const { fromTs, toTs } = parts[2];
  expect(scale.shareOf(toTs) - scale.shareOf(fromTs)).toBeGreaterThan(0.05);
});

test('every time has its own place on the bar', () =>
  fc.assert(
    fc.property(fc.array(fc.nat(600)), fc.nat(100), (minutes, percent) => {
      const { toTs, scale } = dayOf(minutes);
      const ts = (toTs * percent) / 100;
      expect(scale.tsOf(scale.shareOf(ts))).toBeCloseTo(ts, 1);
      expect([scale.tsOf(-1), scale.tsOf(2)]).toEqual([0, toTs]);
    })
  ));
