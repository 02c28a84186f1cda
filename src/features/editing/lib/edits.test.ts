import * as fc from 'fast-check';

import { readTrip } from '@/entities/trip/lib/tripStore';
import { haversineM } from '@/shared/geo/sphere';
import { gapBetween, loopAround } from '@tools/support/drafts';
import { fixAt, START_TS, unrulyFixes } from '@tools/support/fixes';
import { readCells } from '@tools/support/fogCells';
import { importFiles } from '@tools/support/importing';
import { storedAndRebuilt } from '@tools/support/rebuild';
import { openJournal, type Journal } from '@tools/support/testJournal';
import { fileOf, gpxOf } from '@tools/support/trackFiles';

import { readDay } from './days';
import { canSplit, deleteSelected, splitSelected } from './edits';
import { saveDraft, saveEdits } from './editWriter';
import { planJoin } from './joins';
import { selectWithin } from './lasso';
import { findTripLosses } from './tripLosses';

/** A fix each 10 s and 20 m, from `fromM` east of HOME. */
const leg = (fromS, fromM, count) =>
  Array.from({ length: count }, (_, at) =>
    fixAt(fromS + at * 10, fromM + at * 20)
  );

const piecesOf = async ({ db, clock }: Journal) =>
  (await readDay(db, START_TS, clock))!.pieces;
const sizesOf = async (journal) =>
  (await piecesOf(journal))
    .sort((a, b) => a.points[0].ts - b.points[0].ts)
    .map(({ points }) => points.length);
const tripOf = async ({ db }: Journal, id) =>
  (await db.read((reader) => readTrip(reader, id)))!;
const joinSelected = (pieces, selection) => {
  const join = planJoin(pieces, selection);
  return join?.pieces ?? pieces;
};

async function edit(journal, change, loop, meanwhile = async () => {}) {
  const before = await piecesOf(journal);
  const after = change(before, await selectWithin(before, loop));
  await meanwhile();
  await journal.db.write((tx) => saveDraft(tx, before, after));
}

async function expectRebuildable({ db }: Journal) {
  const { stored, rebuilt } = await storedAndRebuilt(db);
  expect(stored).toEqual(rebuilt);
}

async function pausedTrip() {
  const journal = await openJournal();
  const id = await journal.at(START_TS).start();
  await journal.deliver([...leg(0, 0, 3), ...leg(100, 60, 3)]);
  await journal.recorder.pause();
  await journal.at(START_TS + 1000_000).resume();
  await journal.deliver([...leg(1000, 1000, 3), ...leg(1100, 1060, 3)]);
  await journal.recorder.finish();
  return { journal, id };
}

test('deleting from the middle splits, and brings the fog back', async () => {
  const journal = await openJournal();
  const id = await journal.recordTrip(leg(0, 0, 21));
  const cellCount = (await journal.db.read(readCells)).length;
  await edit(journal, deleteSelected, loopAround(90, 310));
  expect(await sizesOf(journal)).toEqual([5, 5]);
  expect((await journal.db.read(readCells)).length).toBeLessThan(cellCount);
  expect((await tripOf(journal, id)).gapM).toBeCloseTo(240, 0);
  await expectRebuildable(journal);
});

test('distance crosses a pause only while the user’s join does', async () => {
  const { journal, id } = await pausedTrip();
  const { distanceM, recordedMs } = await tripOf(journal, id);
  expect(distanceM).toBeCloseTo(200, 0);

  await edit(journal, joinSelected, loopAround(90, 1010));
  expect(await sizesOf(journal)).toEqual([3, 6, 3]);
  expect(await tripOf(journal, id)).toMatchObject({
    distanceM: expect.closeTo(1100, 0),
    recordedMs,
  });
  await edit(journal, splitSelected, loopAround(990, 1010));
  expect(await tripOf(journal, id)).toMatchObject({ distanceM, recordedMs });
});

test('a join may not skip part of a trip, nor be over 50 km', async () => {
  const { journal } = await pausedTrip();
  await journal.recordTrip(leg(5000, 51_200, 2));
  const pieces = await piecesOf(journal);
  const plan = (one, other) =>
    planJoin(pieces, gapBetween(pieces[one], pieces[other]));
  expect(plan(0, 2).kind).toBe('out-of-order');
  expect(plan(3, 4)).toMatchObject({
    kind: 'too-long',
    lengthM: expect.closeTo(50_100, -1),
  });
});

test('a join between two trips clears fog and changes neither card', async () => {
  const journal = await openJournal();
  const ids = [
    await journal.recordTrip(leg(0, 0, 3)),
    await journal.recordTrip(leg(500, 1000, 3)),
  ];
  const cards = () => Promise.all(ids.map((id) => tripOf(journal, id)));
  const before = await cards();
  const cellCount = (await journal.db.read(readCells)).length;
  await edit(journal, joinSelected, loopAround(30, 1010));
  expect(await cards()).toEqual(before);
  expect(await sizesOf(journal)).toEqual([3, 2, 3]);
  expect((await journal.db.read(readCells)).length).toBeGreaterThan(
    cellCount + 50
  );
});

test('an open trip cannot be selected', async () => {
  const journal = await openJournal();
  await journal.at(START_TS).start();
  await journal.deliver(leg(0, 0, 3));
  const pieces = await piecesOf(journal);
  expect(pieces).toHaveLength(1);
  expect((await selectWithin(pieces, loopAround(-10, 100))).size).toBe(0);
});

test.each([
  ['the start', loopAround(-10, 30), [7]],
  ['the last point', loopAround(70, 90), [4, 4]],
])(
  'always-on loses nothing that it records around deleting %s',
  async (_, loop, sizes) => {
    const journal = await openJournal();
    await journal.at(START_TS).setEveryday('on');
    await journal.deliver(leg(0, 0, 5));
    await edit(journal, deleteSelected, loop, () =>
      journal.deliver(leg(50, 100, 2))
    );
    await journal.deliver(leg(0, 0, 9));
    expect(await sizesOf(journal)).toEqual(sizes);
    await expectRebuildable(journal);
  }
);

test('a late batch undoes no saved edit, and one that beats Save is not overwritten', async () => {
  const { journal } = await pausedTrip();
  await edit(journal, deleteSelected, loopAround(1090, 1110));
  await journal.deliver([fixAt(1120, 1100)]);
  expect(await sizesOf(journal)).toEqual([3, 3, 3, 2]);

  const other = await openJournal();
  await other.at(START_TS).start();
  await other.deliver([...leg(0, 0, 3), fixAt(25, 43)]);
  await other.at(START_TS + 60_000).finish();
  await expect(
    edit(other, deleteSelected, loopAround(-10, 10), () =>
      other.deliver([fixAt(30, 60)])
    )
  ).rejects.toThrow('changed while you were editing');
  expect(await sizesOf(other)).toEqual([4]);
});

test('the lasso works across 180°, and when drawn twice round', async () => {
  const fiji = { lat: -16.8, lon: 180 };
  const journal = await openJournal();
  await journal.recordTrip(
    [-40, -20, 20, 40].map((eastM, at) => fixAt(at * 10, eastM, 0, fiji))
  );
  const loop = loopAround(-30, 30, fiji);
  const selection = await selectWithin(await piecesOf(journal), [
    ...loop,
    ...loop,
  ]);
  expect([...selection.values()].flat()).toHaveLength(2);
});

test('a trip’s loss counts the line on to its next day', async () => {
  const journal = await openJournal();
  const id = await journal.recordTrip([
    ...leg(0, 0, 3),
    ...[20, 40, 60].map((northM, at) => fixAt(30 + at * 10, 40, northM)),
    ...leg(2 * 86_400, 120, 3),
  ]);
  const before = await piecesOf(journal);
  expect(before).toHaveLength(1);
  const after = deleteSelected(
    before,
    new Map([[before[0], before[0].points.slice(3)]])
  );
  const [{ trip, lostM }] = await findTripLosses(journal.db, before, after);
  expect(lostM).toBeCloseTo(60 + 100 - 80, 0);
  await journal.db.write((tx) => saveDraft(tx, before, after));
  expect((await tripOf(journal, id)).distanceM).toBeCloseTo(
    trip.distanceM - lostM,
    1
  );
});

test.each([
  ['touch', 40],
  ['overlap', 35],
])(
  'an edit adds nothing to an imported trip whose segments %s in time',
  async (_, secondS) => {
    const journal = await openJournal();
    const file = fileOf(gpxOf(leg(0, 0, 5), leg(secondS, 1000, 20)));
    await importFiles(journal.db, [file], START_TS);
    const { tripId } = (await piecesOf(journal))[0].origin;
    expect((await tripOf(journal, tripId)).distanceM).toBeCloseTo(460, 0);
    await edit(journal, deleteSelected, loopAround(-10, 10));
    expect((await tripOf(journal, tripId)).distanceM).toBeCloseTo(440, 0);
  }
);

test.each([
  ['toward each other', [0, 40, 80], [360, 320, 280]],
  ['away from each other', [80, 40, 0], [280, 320, 360]],
])('untimed lines drawn %s are stored as one', async (_, ...lines) => {
  const journal = await openJournal();
  const places = lines.map((line) =>
    line.map((eastM) => ({ ...fixAt(0, eastM), ts: undefined }))
  );
  await importFiles(journal.db, [fileOf(gpxOf(...places))], START_TS);
  await edit(journal, joinSelected, loopAround(70, 290));
  const [{ points }, ...others] = await piecesOf(journal);
  expect(others).toEqual([]);
  expect(
    points.slice(1).map((to, at) => Math.round(haversineM(points[at], to)))
  ).toEqual([40, 40, 200, 40, 40]);
  await expectRebuildable(journal);
});

const steps = fc.array(
  fc.record({
    tool: fc.constantFrom('delete', 'split', 'join', 'join', 'save'),
    picks: fc.tuple(fc.nat(), fc.nat(), fc.nat()),
  }),
  { maxLength: 12, size: 'max' }
);

function apply(pieces, { tool, picks: [one, other, at] }) {
  if (pieces.length === 0) return pieces;
  const piece = pieces[one % pieces.length];
  const from = at % piece.points.length;
  const selection = new Map([
    [piece, piece.points.slice(from, from + 1 + (other % 4))],
  ]);
  if (tool === 'delete') return deleteSelected(pieces, selection);
  if (tool === 'split')
    return canSplit(selection) ? splitSelected(pieces, selection) : pieces;
  const next = pieces[(one + 1 + (other % 2)) % pieces.length];
  const ends = at % 4 > 0 ? [-1, 0] : [-(other % 2), -(one % 2)];
  return joinSelected(
    pieces,
    new Map(
      [piece, next].map((end, side) => [end, [end.points.at(ends[side])]])
    )
  );
}

const linesOf = (pieces) =>
  pieces
    .map(({ origin, points }) =>
      [origin.tripId, points.map(({ lat, lon, ts }) => [lat, lon, ts])].join()
    )
    .sort();

function distanceOf(pieces, pauseTs) {
  const stops = pieces
    .filter(({ origin }) => origin.tripId !== null)
    .flatMap((piece) => piece.points.map((point) => ({ ...point, piece })))
    .sort((a, b) => a.ts - b.ts);
  return stops.slice(1).reduce((sumM, to, at) => {
    const from = stops[at];
    const crossesPause = from.ts <= pauseTs && to.ts > pauseTs;
    return crossesPause && from.piece !== to.piece
      ? sumM
      : sumM + haversineM(from, to);
  }, 0);
}

test('any edits foretell a trip’s loss, store what the draft showed, and equal a rebuild', () =>
  fc.assert(
    fc.asyncProperty(unrulyFixes, steps, async (fixes, edits) => {
      const journal = await openJournal();
      const third = Math.ceil(fixes.length / 3);
      const id = await journal.at(START_TS).start();
      await journal.recorder.setEveryday('on');
      await journal.deliver(fixes.slice(0, third));
      const pauseTs = journal.clock.ts;
      await journal.recorder.pause();
      await journal.at(pauseTs + 1).resume();
      await journal.deliver(fixes.slice(third, 2 * third));
      await journal.recorder.finish();
      await journal.deliver(fixes.slice(2 * third));

      let before = await piecesOf(journal);
      let draft = before;
      for (const step of [...edits, { tool: 'save', picks: [0, 0, 0] }]) {
        if (step.tool !== 'save') {
          draft = apply(draft, step as never);
          continue;
        }
        const losses = await findTripLosses(journal.db, before, draft);
        const lostM = distanceOf(before, pauseTs) - distanceOf(draft, pauseTs);
        expect(losses.map((loss) => [loss.trip.id, loss.lostM])).toEqual(
          lostM >= 1 ? [[id, expect.closeTo(lostM, 3)]] : []
        );
        await saveEdits(journal.db, before, draft);
        before = await piecesOf(journal);
        expect(linesOf(before)).toEqual(linesOf(draft));
        expect((await tripOf(journal, id)).distanceM).toBeCloseTo(
          distanceOf(draft, pauseTs),
          1
        );
        draft = before;
      }
      await expectRebuildable(journal);
    }),
    { numRuns: 100 }
  ));
