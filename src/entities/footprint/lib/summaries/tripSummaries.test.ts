import fc from 'fast-check';

import { decodeRoute, endsOf } from '@/entities/trip/lib/routePieces';
import { readTimeline } from '@/entities/trip/lib/timelineStore';
import { readTrip } from '@/entities/trip/lib/tripStore';
import { readDay } from '@/features/editing/lib/days';
import { deleteSelected } from '@/features/editing/lib/edits';
import { saveDraft } from '@/features/editing/lib/editWriter';
import { fixAt, START_TS } from '@tools/support/fixes';
import { openJournal } from '@tools/support/testJournal';

import { addMissingTimelines } from './missingTimelines';
import {
  finishSummaries,
  keepSummariesFinished,
  summariseTrip,
} from './tripSummaries';

/** A winding ride with a fix each 2 s, and half an hour's wait after each 2,500. */
const rideFix = (at) =>
  fixAt(at * 2 + Math.floor(at / 2500) * 1800, at * 12, 40 * Math.sin(at / 4));
const ride = (from, to) =>
  Array.from({ length: to - from }, (_, at) => rideFix(from + at));

const cardOf = ({ db }, tripId) =>
  db.read(async (reader) => {
    const { placeIsStale, ...trip } = (await readTrip(reader, tripId)) as any;
    return { ...trip, timeline: await readTimeline(reader, tripId) };
  });

async function cardAfresh(journal, tripId) {
  await journal.db.write(async (tx) => {
    await tx.run('DELETE FROM summary_drafts');
    await summariseTrip(tx, tripId);
  });
  await finishSummaries(journal.db);
  // This way of finding the timeline stores no draft.
  await journal.db.write((tx) => tx.run('DELETE FROM trip_timelines'));
  await addMissingTimelines(journal.db);
  return cardOf(journal, tripId);
}

async function deletePoint({ db, clock }, share) {
  const { pieces } = await readDay(db, START_TS, clock);
  const piece = pieces[Math.floor(share * pieces.length)];
  const selection = new Map([
    [piece, [piece.points[Math.floor(share * piece.points.length)]]],
  ]);
  await db.write((tx) =>
    saveDraft(tx, pieces, deleteSelected(pieces, selection))
  );
}

test('a long trip’s card is whole at Finish and after a late fix, with no further step', async () => {
  const journal = await openJournal();
  const tripId = await journal.at(START_TS).start();
  await journal.deliver(ride(0, 12_000));
  const lateFix = rideFix(12_000);
  await journal.at(lateFix.ts + 1000).finish();
  expect((await cardOf(journal, tripId)).timeline.parts).toHaveLength(9);

  await journal.deliver([lateFix]);
  const card = await cardOf(journal, tripId);
  expect(endsOf(decodeRoute(card.routePolyline)).end).toEqual([
    expect.closeTo(lateFix.lon, 4),
    expect.closeTo(lateFix.lat, 4),
  ]);
  expect(card).toEqual(await cardAfresh(journal, tripId));
});

test('a summary that a kill left unfinished is finished at launch', async () => {
  const journal = await openJournal();
  const tripId = await journal.recordTrip(ride(0, 9000));
  const before = await cardOf(journal, tripId);
  await deletePoint(journal, 0.01);
  expect(await cardOf(journal, tripId)).toEqual(before);

  await new Promise((resolve, reject) => {
    journal.db.subscribe((changes) => changes.has('trips') && resolve(null));
    keepSummariesFinished(journal.db, reject);
  });
  expect((await cardOf(journal, tripId)).pointCount).toBe(
    before.pointCount - 1
  );
});

test('whatever changes under a draft, the card equals one made afresh', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 100, max: 6000 }),
      fc.boolean(),
      fc.array(fc.integer({ min: 0, max: 99 }), { maxLength: 3 }),
      async (pauseAt, comesLate, percents) => {
        const journal = await openJournal();
        const tripId = await journal.at(START_TS).start();
        await journal.deliver(ride(0, pauseAt));
        await journal.at(rideFix(pauseAt + 9).ts).pause();
        await journal.at(rideFix(pauseAt + 50).ts).resume();
        await journal.deliver(ride(pauseAt + 50, 9000));
        if (comesLate) await journal.deliver(ride(pauseAt, pauseAt + 5));
        await journal.recorder.finish();
        for (const percent of percents)
          await deletePoint(journal, percent / 100);
        await finishSummaries(journal.db);
        expect(await cardOf(journal, tripId)).toEqual(
          await cardAfresh(journal, tripId)
        );
        await journal.db.close();
      }
    ),
    { numRuns: 12 }
  ));
