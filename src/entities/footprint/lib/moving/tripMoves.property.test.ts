import * as fc from 'fast-check';

import { durationMs } from '@/entities/trip/lib/trip';
import { readFinishedTrips } from '@/entities/trip/lib/tripStore';
import { readDay } from '@/features/editing/lib/days';
import { deleteSelected } from '@/features/editing/lib/edits';
import { finishEdits, saveDraft } from '@/features/editing/lib/editWriter';
import { addAsTrips } from '@/features/import/lib/addAsTrips';
import { removeImports } from '@/features/import/lib/importFiles';
import { readPastImports } from '@/features/import/lib/pastImports';
import { measureSpan, newTripOf } from '@/features/trip-span/lib/choice';
import { surveyDay, surveyTrip } from '@/features/trip-span/lib/scopes';
import { DAY_MS } from '@/shared/time/clock';
import { START_TS, walkEast } from '@tools/support/fixes';
import { importFiles } from '@tools/support/importing';
import { days, play, shares } from '@tools/support/livedDays';
import { storedAndRebuilt } from '@tools/support/rebuild';
import { fileOf, gpxOf } from '@tools/support/trackFiles';
import { adjust, make, readCard, readGround } from '@tools/support/tripSpans';

import { deleteTrip, removeDroppedSegments } from './tripDeletion';
import { settleTrips } from './tripMoves';
import { canContinue } from './tripReopening';
import { makeTrip, spanOf } from './tripSpan';

const readRows = (db, clause) =>
  db.read((reader) =>
    reader.all(
      `SELECT p.id FROM points p JOIN segments s ON s.id = segmentId WHERE ${clause} ORDER BY p.id`
    )
  );

async function remove(db, tripId) {
  await db.write((tx) => deleteTrip(tx, tripId));
  await removeDroppedSegments(db);
  await settleTrips(db);
}

test(
  'after any adjusting, and lending to another card, the first span gives the first card back',
  () =>
    fc.assert(
      fc.asyncProperty(
        days,
        fc.array(shares(2), { minLength: 1, maxLength: 3 }),
        shares(2),
        async (day, spans, lent) => {
          const { db, tripId, spanOfShares } = await play(day);
          const [card, ground] = [
            await readCard(db, tripId),
            await readGround(db),
          ];
          const countSegments = () =>
            db.read((reader) => reader.all('SELECT count(*) FROM segments'));
          const segmentCount = await countSegments();
          for (const span of spans.map(spanOfShares)) {
            await adjust(db, tripId, span);
            expect(await readGround(db)).toEqual(ground);
            expect(
              await readRows(
                db,
                `tripId = ${tripId} AND accepted AND ts NOT BETWEEN ${span.fromTs} AND ${span.toTs}`
              )
            ).toEqual([]);
          }
          await remove(db, await make(db, spanOfShares(lent)));
          await adjust(db, tripId, spanOf(card.trip));
          expect(await readCard(db, tripId)).toEqual(card);
          expect(await readGround(db)).toEqual(ground);
          expect(await countSegments()).toEqual(segmentCount);
        }
      ),
      { numRuns: 40 }
    ),
  120_000
);

const within = ({ range: { fromTs, toTs } }, shares) => {
  const [from, to] = shares.map((share) =>
    Math.round(fromTs + share * (toTs - fromTs))
  );
  return { fromTs: from, toTs: to };
};

async function expectAsPreviewed(db, tripId, survey, span) {
  const { trip } = await readCard(db, tripId);
  expect(measureSpan(survey, span)).toMatchObject({
    distanceM: trip.distanceM,
    durationMs: durationMs(trip),
  });
}

async function pickImport(db, which) {
  const past = await db.read(readPastImports);
  return past[which % past.length]?.id;
}

/** What a user can do, each to one of the cards and with a pair of shares. */
const CHANGES = {
  async adjust({ db }, trip, shares) {
    const survey = await surveyTrip(db, trip.id);
    const span = within(survey, shares);
    await adjust(db, trip.id, span);
    await expectAsPreviewed(db, trip.id, survey, span);
  },
  async make({ db }, _, shares) {
    const survey = await surveyDay(db, {
      fromTs: START_TS,
      toTs: START_TS + DAY_MS,
    });
    if (!survey) return;
    const span = within(survey, shares);
    const { tripId } = await db.write((tx) =>
      makeTrip(tx, newTripOf(survey, span))
    );
    await settleTrips(db);
    await expectAsPreviewed(db, tripId, survey, span);
  },
  async continue(journal, trip) {
    if (!(await journal.db.read((reader) => canContinue(reader, trip.id))))
      return;
    const fromS = Math.ceil((journal.clock.ts - START_TS) / 1000) + 60;
    await journal.at(START_TS + fromS * 1000).continueTrip(trip.id);
    await journal.deliver(walkEast(fromS, fromS + 100));
    await journal.recorder.finish();
  },
  delete: ({ db }, trip) => remove(db, trip.id),
  /** A part of the day's own way, at its own time or days before, in two segments. */
  async import({ db }, _, shares, which, { fixes }) {
    const [from, to] = shares.map((share) => Math.floor(share * fixes.length));
    const part = fixes
      .slice(Math.min(from, fixes.length - 1), to + 1)
      .map((fix) => ({
        ...fix,
        ts: which % 5 === 0 ? undefined : fix.ts - (which % 3) * DAY_MS,
      }));
    const file = fileOf(gpxOf(part.slice(0, 9), part.slice(9)));
    const choices = { addsTrips: which % 4 > 0, joinsGaps: which % 2 > 0 };
    await importFiles(db, [file], START_TS, choices, 'all');
  },
  async addAsTrips({ db }, _, shares, which) {
    const importId = await pickImport(db, which);
    if (importId) await addAsTrips(db, importId);
  },
  async removeImport({ db }, _, shares, which) {
    const importId = await pickImport(db, which);
    if (!importId) return;
    const others = await readRows(db, `importId IS NOT ${importId}`);
    const otherCards = await db.read((reader) =>
      reader.all(
        `SELECT id, distanceM FROM trips WHERE NOT EXISTS (
           SELECT 1 FROM import_outings WHERE tripId = trips.id AND importId = ${importId})`
      )
    );
    await removeImports(db, [importId]);
    expect(await readRows(db, 'true')).toEqual(others);
    expect(
      await db.read((reader) => reader.all('SELECT id, distanceM FROM trips'))
    ).toEqual(otherCards);
  },
  async edit({ db, clock }, trip, [share]) {
    const { pieces } = await readDay(db, trip.startTs, clock);
    const piece = pieces.find(({ origin }) => origin.source === 'trip');
    if (!piece) return;
    const point = piece.points[Math.round(share * (piece.points.length - 1))];
    await db.write((tx) =>
      saveDraft(tx, pieces, deleteSelected(pieces, new Map([[piece, [point]]])))
    );
    await finishEdits(db);
  },
};

const changes = fc.array(
  fc.record({
    kind: fc.constantFrom(
      'adjust',
      'adjust',
      'make',
      'import',
      ...Object.keys(CHANGES)
    ),
    which: fc.nat(),
    span: shares(2),
  }),
  { minLength: 1, maxLength: 8, size: 'max' }
);

test(
  'after any mix of changes, cards are as previewed, all equals a rebuild, and other sources are whole',
  () =>
    fc.assert(
      fc.asyncProperty(days, changes, async (day, all) => {
        const { journal, db } = await play(day);
        const alwaysOn = await readRows(db, `source = 'everyday'`);
        for (const { kind, which, span } of all) {
          const trips = await db.read((reader) => readFinishedTrips(reader));
          const trip = trips[which % trips.length];
          const isAboutImports = ['import', 'removeImport'].includes(kind);
          const others = `source ${isAboutImports ? '<>' : '='} 'import'`;
          const untouched = await readRows(db, others);
          await CHANGES[trip || isAboutImports ? kind : 'make'](
            journal,
            trip,
            span,
            which,
            day
          );
          expect(await readRows(db, others)).toEqual(untouched);
        }
        const { stored, rebuilt } = await storedAndRebuilt(db);
        expect(stored).toEqual(rebuilt);
        const left = new Set(
          (await readRows(db, `source = 'everyday'`)).map(({ id }) => id)
        );
        expect(alwaysOn.filter(({ id }) => !left.has(id))).toEqual([]);
      }),
      { numRuns: 40 }
    ),
  120_000
);
