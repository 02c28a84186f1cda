import fc from 'fast-check';

import { haversineM } from '@/shared/geo/sphere';
import { fixAt, START_TS, unrulyFixes, walkEast } from '@tools/support/fixes';
import { DRIFT_SCENES, REAL_SCENES } from '@tools/support/gpsScenes';
import { gpsScripts, OPEN_SKY } from '@tools/support/gpsScript';

import { believedFix, judgeFixes, openWindow } from './acceptance';
import { isReachable } from './limits';

const judgeWhole = (fixes, isEveryday = false) =>
  judgeFixes(openWindow(isEveryday), fixes, true).revision.added;
const lengthM = (points) =>
  points.reduce(
    (sumM, point, at) => sumM + haversineM(points[at - 1] ?? point, point),
    0
  );
const secondsOf = (fixes) => fixes.map(({ ts }) => (ts - START_TS) / 1000);

/** What the screen would show after each fix. */
function judgeLive(fixes) {
  let window = openWindow(false);
  const points = [];
  return fixes.map((fix) => {
    const verdict = judgeFixes(window, [fix], false);
    const saved = JSON.stringify(verdict.window);
    window = JSON.parse(saved);
    points.length -= verdict.revision.withdrawn.accepted.length;
    points.push(...verdict.revision.added.accepted);
    return {
      distanceM: lengthM(points),
      lagMs: fix.ts - points.at(-1).ts,
      believed: believedFix(window),
      savedBytes: saved.length,
    };
  });
}

test.each([
  [
    'a fix 2 km off after 3 s',
    [fixAt(0, 0), fixAt(10, 15), fixAt(13, 2000), fixAt(20, 30)],
    [0, 10, 20],
    [13],
  ],
  [
    'a jump of 501 m in 10 s',
    [fixAt(0, 0), fixAt(10, 501), fixAt(11, 502)],
    [0],
    [10, 11],
  ],
  [
    'accuracy of 31, 0 and none',
    [
      { ...fixAt(0, 0), accuracyM: 30 },
      ...[31, 0, null].map((accuracyM, at) => ({
        ...fixAt(at + 9, 40),
        accuracyM,
      })),
    ],
    [0],
    [9, 10, 11],
  ],
  [
    'a jump that the speed after it explains',
    [fixAt(0, 0), fixAt(5, 80), fixAt(6, 95), fixAt(7, 110)],
    [0, 5, 6, 7],
    [],
  ],
  [
    'a jump and a jump back',
    [fixAt(0, 0), fixAt(5, 80), fixAt(9, 15)],
    [0, 9],
    [5],
  ],
  ['a last fix within a walk', [fixAt(0, 0), fixAt(40, 80)], [0, 40], []],
  ['a last fix beyond a walk', [fixAt(0, 0), fixAt(40, 800)], [0], [40]],
  [
    'standing still',
    [fixAt(0, 0), fixAt(30, 4), fixAt(60, -4), fixAt(90, 3)],
    [0, 90],
    [],
  ],
  [
    'a wrong first fix',
    [fixAt(0, 3000), fixAt(1, 0), fixAt(2, 1), fixAt(3, 2)],
    [1, 3],
    [0],
  ],
  [
    'two wrong first fixes that disagree',
    [fixAt(0, 300), fixAt(8, 0, 300), fixAt(28, 0), fixAt(29, 1), fixAt(30, 2)],
    [28, 30],
    [0, 8],
  ],
  [
    'a flight',
    [
      fixAt(0, 0),
      fixAt(10, 15),
      fixAt(700, 9e4),
      fixAt(730, 9e4),
      fixAt(760, 9e4),
    ],
    [0, 10, 700, 760],
    [],
  ],
])('%s', (_, fixes, accepted, rejected) => {
  const tail = judgeWhole(fixes);
  expect([
    secondsOf(tail.accepted),
    secondsOf(tail.rejected).sort((a, b) => a - b),
  ]).toEqual([accepted, rejected]);
});

describe('at any size and angle', () => {
  test.each(Object.entries({ ...DRIFT_SCENES, ...REAL_SCENES }))(
    '%s reads as what was travelled',
    (_, play) =>
      fc.assert(
        fc.property(gpsScripts, (script) => {
          play(script);
          const { accepted } = judgeWhole(script.fixes);
          const allowedM = 20 + script.trueM * (play.allowedShare ?? 0.03);
          expect(Math.abs(lengthM(accepted) - script.trueM)).toBeLessThan(
            allowedM
          );
          expect(
            accepted.filter(({ ts }) => script.strayTimes.has(ts))
          ).toEqual([]);
        }),
        { numRuns: 20 }
      )
  );
});

test('accepted points are reported fixes, in order and within the limits, unless the user has flown', () =>
  fc.assert(
    fc.property(unrulyFixes, (fixes) => {
      const { accepted, rejected } = judgeWhole(fixes);
      accepted.forEach(({ startsSegment, ...point }, at) => {
        expect(fixes).toContainEqual(point);
        expect(secondsOf(rejected)).not.toContain(secondsOf([point])[0]);
        if (at === 0) return;
        const before = accepted[at - 1];
        expect(point.ts).toBeGreaterThan(before.ts);
        if (!startsSegment) expect(haversineM(before, point)).toBeLessThan(100);
        const mayHaveFlown =
          startsSegment && fixes.at(-1).ts - before.ts > 600_000;
        expect(isReachable(before, point) || mayHaveFlown).toBe(true);
      });
    }),
    { numRuns: 500 }
  ));

test('judging leaves the window that it was given as it was', () =>
  fc.assert(
    fc.property(unrulyFixes, fc.nat(), (fixes, cut) => {
      const at = cut % fixes.length;
      const { window } = judgeFixes(
        openWindow(false),
        fixes.slice(0, at),
        false
      );
      const saved = JSON.stringify(window);
      judgeFixes(window, fixes.slice(at), true);
      expect(JSON.stringify(window)).toBe(saved);
    })
  ));

describe('live', () => {
  test('a walk shows within seconds, never steps back, and keeps a small window', () => {
    const shown = judgeLive(walkEast(0, 1000));
    shown.forEach(({ lagMs, distanceM, savedBytes }, at) => {
      expect(lagMs).toBeLessThan(8000);
      expect(distanceM).toBeGreaterThanOrEqual(shown[at - 1]?.distanceM ?? 0);
      expect(savedBytes).toBeLessThan(4000);
    });
  });

  test('once the user has settled, neither wander nor jumps move the distance or the dot', () =>
    fc.assert(
      fc.property(gpsScripts, (script) => {
        const indoors = { accuracyM: 15, spreadM: 8, lastsS: 30 };
        script.go(100, 0).stand(300, indoors);
        const settledAt = script.fixes.length;
        script.stand(300, indoors).astray(0, 200, () => script.stand(100));
        script.stand(200, indoors);
        const shown = judgeLive(script.fixes).slice(settledAt);
        expect(new Set(shown.map(({ distanceM }) => distanceM)).size).toBe(1);
        expect(
          shown.filter(({ believed }) => script.strayTimes.has(believed.ts))
        ).toEqual([]);
      }),
      { numRuns: 10 }
    ));

  test('walking on from a stand shows within 20 s', () =>
    fc.assert(
      fc.property(gpsScripts, (script) => {
        script.stand(600, { ...OPEN_SKY, spreadM: 2 }).go(30, 0);
        expect(judgeLive(script.fixes).at(-1).distanceM).toBeGreaterThan(20);
      }),
      { numRuns: 10 }
    ));
});

test.each([
  [true, 9, 1],
  [true, 11, 2],
  [false, 60, 1],
])(
  'always-on (%s) with a stand of %i minutes has %i segments',
  (isEveryday, minutes, segmentCount) =>
    fc.assert(
      fc.property(gpsScripts, (script) => {
        script
          .go(200, 0)
          .stand(minutes * 60)
          .go(200, 0);
        const { accepted } = judgeWhole(script.fixes, isEveryday);
        expect(
          accepted.filter(({ startsSegment }) => startsSegment)
        ).toHaveLength(segmentCount);
      }),
      { numRuns: 5 }
    )
);
