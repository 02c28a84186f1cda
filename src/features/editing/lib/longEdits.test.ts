import * as fc from 'fast-check';

import { setTripSpan } from '@/entities/footprint/lib/moving/tripSpan';
import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import { gapBetween } from '@tools/support/drafts';
import { fixAt, START_TS } from '@tools/support/fixes';
import { storedAndRebuilt } from '@tools/support/rebuild';
import { openJournal } from '@tools/support/testJournal';

import { readDay } from './days';
import { canSplit, deleteSelected, splitSelected } from './edits';
import { finishEdits, saveDraft } from './editWriter';
import { planJoin } from './joins';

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
          await db.write((tx) => saveDraft(tx, before, draft));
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
