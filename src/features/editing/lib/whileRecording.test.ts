import * as fc from 'fast-check';

import { haversineM, offsetBy } from '@/shared/geo/sphere';
import { START_TS, unrulyFixes, walkEast } from '@tools/support/fixes';
import { storedAndRebuilt } from '@tools/support/rebuild';
import { openJournal } from '@tools/support/testJournal';
import { make } from '@tools/support/tripSpans';

import { readDay } from './days';
import { deleteSelected } from './edits';
import { saveDraft } from './editWriter';

async function alwaysOn(fixes) {
  const journal = await openJournal();
  await journal.at(START_TS).setEveryday('on');
  await journal.deliver(fixes);
  return journal;
}

const switchOff = (journal) =>
  journal.at(journal.clock.ts + 1000).setEveryday('off');
const piecesOf = async ({ db, clock }) =>
  (await readDay(db, START_TS, clock))!.pieces;
const linesOf = async (journal) =>
  (await piecesOf(journal))
    .map(({ points }) => points.map(({ ts }) => ts))
    .sort((a, b) => a[0] - b[0]);

function deleteAt(journal, pieces, ts) {
  const piece = pieces.find(({ points }) => points.some((at) => at.ts === ts));
  const chosen = piece.points.filter((point) => point.ts === ts);
  const after = deleteSelected(pieces, new Map([[piece, chosen]]));
  return journal.db.write((tx) => saveDraft(tx, pieces, after));
}

/** The lines of a walk that nobody edited. */
async function uneditedLines(fixes) {
  const journal = await alwaysOn(fixes);
  await switchOff(journal);
  return linesOf(journal);
}

test.each([
  ['ends', 101],
  ['goes on', 200],
])(
  'a save loses no fix and breaks no line of a walk that %s',
  async (_, count) => {
    const walk = walkEast(0, count - 1);
    const journal = await alwaysOn(walk.slice(0, 101));
    expect((await linesOf(journal))[0]).not.toContain(walk[100].ts);

    await deleteAt(journal, await piecesOf(journal), START_TS);
    await journal.deliver(walk.slice(101));
    await switchOff(journal);

    const [whole] = await uneditedLines(walk);
    expect(whole.at(-1)).toBe(walk.at(-1)!.ts);
    expect(await linesOf(journal)).toEqual([whole.slice(1)]);
  }
);

test('making a trip of always-on loses no fix either', async () => {
  const walk = walkEast(0, 100);
  const journal = await alwaysOn(walk);
  await make(journal.db, { fromTs: walk[10].ts, toTs: walk[60].ts });
  await switchOff(journal);
  expect((await linesOf(journal)).flat()).toEqual(
    (await uneditedLines(walk)).flat()
  );
});

test('a batch that is still on its way when always-on ends outlives a save', async () => {
  const walk = walkEast(0, 200);
  const journal = await alwaysOn(walk.slice(0, 100));
  await journal.at(walk[200].ts + 1000).setEveryday('off');
  await deleteAt(journal, await piecesOf(journal), START_TS);
  await journal.deliver(walk.slice(100));
  expect((await linesOf(journal)).flat().at(-1)).toBe(walk[200].ts);
});

test('whenever the editor opens and saves, always-on records what it would have', () =>
  fc.assert(
    fc.asyncProperty(
      unrulyFixes,
      fc.array(fc.noBias(fc.nat(1000)), { minLength: 3, maxLength: 3 }),
      async (fixes, [one, other, pick]) => {
        const [openAt, saveAt] = [one, other]
          .map((at) => 1 + (at % fixes.length))
          .sort((a, b) => a - b);
        const journal = await alwaysOn(fixes.slice(0, openAt));
        const opened = await piecesOf(journal);
        const times = (await linesOf(journal)).flat();
        fc.pre(times.length > 0);
        const deletedTs = times[pick % times.length];
        await journal.deliver(fixes.slice(openAt, saveAt));
        const beforeSave = (await linesOf(journal)).flat();

        await deleteAt(journal, opened, deletedTs);
        // The rules may have moved the point to a segment that the editor never showed.
        const isKept = (ts) => ts !== deletedTs;
        const saved = (await linesOf(journal)).flat();
        expect(saved.filter(isKept)).toEqual(beforeSave.filter(isKept));
        await journal.deliver(fixes.slice(saveAt));
        await switchOff(journal);

        const isLater = (ts) => ts > beforeSave.at(-1)!;
        const ended = (await linesOf(journal)).flat();
        expect(ended.filter((ts) => !isLater(ts))).toEqual(saved);
        expect(ended.filter(isLater)).toEqual(
          (await uneditedLines(fixes)).flat().filter(isLater)
        );
        for (const { points } of await piecesOf(journal))
          for (const [at, to] of points.slice(1).entries())
            expect(haversineM(points[at], to)).toBeLessThan(100);
        const { stored, rebuilt } = await storedAndRebuilt(journal.db);
        expect(stored).toEqual(rebuilt);
      }
    ),
    { numRuns: 100 }
  ));

test('drift that is taken back while the editor is open does not stop the save', async () => {
  const walk = walkEast(0, 220);
  const stray = walkEast(101, 140, offsetBy(walk[101], 0, 65));
  const journal = await alwaysOn([...walk.slice(0, 101), ...stray]);
  const opened = await piecesOf(journal);
  const shown = (await linesOf(journal)).flat();
  await journal.deliver(walk.slice(141));
  const believed = (await linesOf(journal)).flat();
  expect(shown.filter((ts) => !believed.includes(ts))).not.toEqual([]);

  await deleteAt(journal, opened, START_TS);
  expect((await linesOf(journal)).flat()).toEqual(believed.slice(1));
});
