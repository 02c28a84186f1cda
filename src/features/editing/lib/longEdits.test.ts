import * as fc from 'fast-check';

import { setTripSpan } from '@/entities/footprint/lib/moving/tripSpan';
import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import { readTrip } from '@/entities/trip/lib/tripStore';
import { offsetBy } from '@/shared/geo/sphere';
import { gapBetween } from '@tools/support/drafts';
import { fixAt, HOME, START_TS } from '@tools/support/fixes';
import { readCells } from '@tools/support/fogCells';
import { importFiles } from '@tools/support/importing';
import { storedAndRebuilt } from '@tools/support/rebuild';
import { openJournal } from '@tools/support/testJournal';
import { fileOf, gpxOf } from '@tools/support/trackFiles';

import { readDay } from './days';
import { canSplit, deleteSelected, splitSelected } from './edits';
import { finishEdits, saveDraft, saveEdits } from './editWriter';
import { planJoin } from './joins';
import { findTripLosses } from './tripLosses';

/** Round a lake more than once, so that cells are shared, with one loss of GPS. */
const laps = (count) =>
  Array.from({ length: count }, (_, at) =>
    fixAt(
      at * 4 + (at > 1500 ? 300 : 0),
      9000 * Math.sin(at / 200),
      9000 * Math.cos(at / 200)
    )
  );

const piecesOf = async ({ db, clock }) =>
  ((await readDay(db, START_TS, clock))?.pieces ?? []).sort(
    (a, b) => a.points[0].ts - b.points[0].ts
  );
const linesOf = (pieces) =>
  pieces
    .map(({ origin, points }) =>
      [origin.tripId, points.map(({ ts }) => ts)].join()
    )
    .sort();
const idsOf = (pieces) =>
  pieces.flatMap(({ points }) => points.map(({ id }) => id));

test('deleting one point and joining the ends inserts no point again', async () => {
  const journal = await openJournal();
  await journal.recordTrip(laps(1400));
  const [whole] = await piecesOf(journal);
  const lost = whole.points[600];
  const save = (before, after) =>
    journal.db.write((tx) => saveDraft(tx, before, after));

  await save([whole], deleteSelected([whole], new Map([[whole, [lost]]])));
  const halves = await piecesOf(journal);
  await save(
    halves,
    planJoin(halves, gapBetween(halves[0], halves[1]))['pieces']
  );

  const joined = await piecesOf(journal);
  expect([halves.length, joined.length]).toEqual([2, 1]);
  expect(idsOf(joined)).toEqual(idsOf([whole]).filter((id) => id !== lost.id));
});

function apply(pieces, { tool, which, at, count }) {
  const piece = pieces[which % pieces.length];
  if (!piece) return pieces;
  const from = at % piece.points.length;
  const selection = new Map([[piece, piece.points.slice(from, from + count)]]);
  if (tool === 'delete') return deleteSelected(pieces, selection);
  if (tool === 'split')
    return canSplit(selection) ? splitSelected(pieces, selection) : pieces;
  const next = pieces[(which % pieces.length) + 1];
  return (
    (next && planJoin(pieces, gapBetween(piece, next))['pieces']) ?? pieces
  );
}

const step = fc.record({
  tool: fc.constantFrom('delete', 'split', 'join', 'join'),
  which: fc.nat(5),
  at: fc.noBias(fc.nat(3000)),
  count: fc.constantFrom(1, 40, 700),
});

test('any edits of long segments, trimmed or not, store what the draft showed and equal a rebuild', () =>
  fc.assert(
    fc.asyncProperty(
      fc.option(fc.noBias(fc.nat(2700)), { freq: 2 }),
      fc.array(fc.array(step, { minLength: 1, maxLength: 4 }), {
        minLength: 1,
        maxLength: 3,
      }),
      async (trimAt, saves) => {
        const journal = await openJournal();
        const { db } = journal;
        const fixes = laps(2800);
        const tripId = await journal.recordTrip(fixes);
        if (trimAt !== null) {
          const span = { fromTs: fixes[trimAt].ts, toTs: fixes.at(-1).ts };
          await db.write((tx) => setTripSpan(tx, tripId, span));
          await settleTrips(db);
        }
        for (const steps of saves) {
          const before = await piecesOf(journal);
          const draft = steps.reduce(apply, before);
          await saveEdits(db, before, draft);
          expect(linesOf(await piecesOf(journal))).toEqual(linesOf(draft));
          await finishEdits(db);
        }
        const { stored, rebuilt } = await storedAndRebuilt(db);
        expect(stored).toEqual(rebuilt);
        await db.close();
      }
    ),
    { numRuns: 12 }
  ));

/** More than one short transaction moves, on little ground. */
const CIRCLES = Array.from({ length: 20_000 }, (_, at) =>
  fixAt(at, at / 4 + 30 * Math.sin(at / 10), 30 * Math.cos(at / 10))
);

async function importedCircles() {
  const journal = await openJournal();
  await importFiles(journal.db, [fileOf(gpxOf(CIRCLES))], START_TS);
  const [{ origin }] = await piecesOf(journal);
  const distanceOf = async () =>
    (await journal.db.read((reader) => readTrip(reader, origin.tripId)))
      .distanceM;
  return { journal, db: journal.db, distanceOf };
}

test('edits that are split ahead store what the draft showed, and stay that way', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.record({
          tool: fc.constantFrom('delete', 'delete', 'split', 'join'),
          which: fc.nat(5),
          at: fc.noBias(fc.nat(20_000)),
          count: fc.constantFrom(1, 40, 700),
        }),
        { minLength: 4, maxLength: 8 }
      ),
      async (steps) => {
        const { journal, db, distanceOf } = await importedCircles();
        const before = await piecesOf(journal);
        const first = { tool: 'split', which: 0, at: 9500, count: 1 };
        const draft = [first, ...steps].reduce(apply, before);
        const [loss] = await findTripLosses(db, before, draft);
        const leftM = (await distanceOf()) - (loss?.lostM ?? 0);

        await saveEdits(db, before, draft);
        expect(linesOf(await piecesOf(journal))).toEqual(linesOf(draft));
        await settleTrips(db);
        await finishEdits(db);
        expect(linesOf(await piecesOf(journal))).toEqual(linesOf(draft));
        expect(Math.abs((await distanceOf()) - leftM)).toBeLessThan(2);
        const { stored, rebuilt } = await storedAndRebuilt(db);
        expect(stored).toEqual(rebuilt);
        await db.close();
      }
    ),
    { numRuns: 4 }
  ));

test('a long save that fails part of the way changes nothing, and can be tried again', async () => {
  const { journal, db, distanceOf } = await importedCircles();
  const before = await piecesOf(journal);
  const [distanceM, cells] = [await distanceOf(), await db.read(readCells)];
  const draft = apply(before, {
    tool: 'delete',
    which: 0,
    at: 9500,
    count: 700,
  });
  let writeCount = 0;
  const failing = {
    ...db,
    write: (job) =>
      ++writeCount === 3 ? Promise.reject(new Error('Full')) : db.write(job),
  };
  await expect(saveEdits(failing, before, draft)).rejects.toThrow('Full');
  expect(linesOf(await piecesOf(journal))).toEqual(linesOf(before));
  expect([await distanceOf(), await db.read(readCells)]).toEqual([
    distanceM,
    cells,
  ]);

  await saveEdits(db, before, draft);
  expect(linesOf(await piecesOf(journal))).toEqual(linesOf(draft));
});

test('a lasso across every lap of a track is split ahead, and equals a rebuild', async () => {
  const journal = await openJournal();
  const { db } = journal;
  await journal.recordTrip(CIRCLES.slice(0, 1500));
  const before = await piecesOf(journal);
  const isNorth = ({ lat }) => lat > offsetBy(HOME, 0, 15).lat;
  const draft = deleteSelected(
    before,
    new Map(before.map((piece) => [piece, piece.points.filter(isNorth)]))
  );
  const shares: number[] = [];
  await saveEdits(db, before, draft, (share) => shares.push(share));
  expect(shares.length).toBeGreaterThan(10);
  expect(shares.at(-1)).toBeCloseTo(1, 1);
  await finishEdits(db);
  await settleTrips(db);
  expect(idsOf(await piecesOf(journal))).toEqual(idsOf(draft));
  expect(linesOf(await piecesOf(journal))).toEqual(linesOf(draft));
  const { stored, rebuilt } = await storedAndRebuilt(db);
  expect(stored).toEqual(rebuilt);
});

test.each([
  [0, 0],
  [0, -1],
  [-1, 0],
  [-1, -1],
])(
  'long untimed lines joined at their ends %i and %i are stored as drafted',
  async (...ends) => {
    const journal = await openJournal();
    const { db } = journal;
    const places = CIRCLES.map(({ lat, lon }) => ({ lat, lon }));
    const gpx = gpxOf(places.slice(0, 600), places.slice(1000, 1700));
    await importFiles(db, [fileOf(gpx)], START_TS);
    const before = await piecesOf(journal);
    const { pieces } = planJoin(
      before,
      new Map(before.map((piece, at) => [piece, [piece.points.at(ends[at])]]))
    );
    await saveEdits(db, before, pieces);
    await finishEdits(db);
    const latsOf = ({ points }) => points.map(({ lat }) => lat);
    expect((await piecesOf(journal)).map(latsOf)).toEqual([latsOf(pieces[0])]);
    const { stored, rebuilt } = await storedAndRebuilt(db);
    expect(stored).toEqual(rebuilt);
  }
);
