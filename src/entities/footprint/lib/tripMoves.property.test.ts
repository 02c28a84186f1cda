import * as fc from 'fast-check';

import { readFinishedTrips } from '@/entities/trip/lib/tripStore';
import { settleImports, storeTracks } from '@/features/import/lib/importTracks';
import { readTracks } from '@/features/import/lib/readTracks';
import { fixAt, unrulyFixes } from '@tools/support/fixes';
import { storedAndRebuilt } from '@tools/support/rebuild';
import { openJournal } from '@tools/support/testJournal';
import { fileOf, gpxOf } from '@tools/support/trackFiles';
import { adjust, make, readCard, readGround } from '@tools/support/tripSpans';

import { deleteTrip, removeDroppedSegments } from './tripDeletion';
import { settleTrips } from './tripMoves';
import { spanOf } from './tripSpan';

/** Laps over the line between Kansas and Missouri, long enough to fill several blocks of ids. */
const laps = fc.integer({ min: 50, max: 700 }).map((count) =>
  Array.from({ length: count }, (_, at) =>
    fixAt(at * 8, 500 * Math.sin(at / 12), 300 * Math.cos(at / 17), {
      lat: 39.05,
      lon: -94.607,
    })
  )
);
const shares = (count) =>
  fc
    .array(fc.nat(100), { minLength: count, maxLength: count })
    .map((all) => all.map((share) => share / 100).sort((a, b) => a - b));
const days = fc.record({
  fixes: fc.oneof(unrulyFixes, laps),
  taps: shares(4),
  isOn: fc.boolean(),
  resumes: fc.boolean(),
});

/** A trip with a pause, perhaps amid always-on, and an import of the very same way and times. */
async function play({ fixes, taps, isOn, resumes }) {
  const journal = await openJournal();
  const [firstTs, lastTs] = [fixes[0].ts, fixes.at(-1).ts];
  const tsAt = (share) => Math.round(firstTs + share * (lastTs - firstTs));
  await journal.at(firstTs).setEveryday(isOn ? 'on' : 'off');
  let [left, tripId] = [fixes, 0];
  for (const [at, tap] of ['start', 'pause', 'resume', 'finish'].entries()) {
    const tapTs = tsAt(taps[at]);
    await journal.deliver(left.filter(({ ts }) => ts < tapTs));
    left = left.filter(({ ts }) => ts >= tapTs);
    if (tap !== 'resume' || resumes)
      tripId = (await journal.at(tapTs)[tap]()) ?? tripId;
  }
  await journal.deliver(left);
  await journal.at(lastTs + 1).setEveryday('off');
  const tracks = await readTracks(fileOf(gpxOf(fixes.slice(0, 40))));
  await storeTracks(journal.db, tracks, { importedAt: 0, joinsGaps: false });
  await settleImports(journal.db);
  await settleTrips(journal.db);
  const spanOfShares = ([from, to]) => ({ fromTs: tsAt(from), toTs: tsAt(to) });
  return { journal, db: journal.db, tripId, spanOfShares };
}

const readRows = (db, clause) =>
  db.read((reader) =>
    reader.all(
      `SELECT p.id FROM points p JOIN segments s ON s.id = segmentId WHERE ${clause} ORDER BY p.id`
    )
  );
const readImported = (db) =>
  db.read((reader) =>
    reader.all(
      `SELECT * FROM segments s JOIN points p ON s.id = segmentId WHERE importId`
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
  60_000
);

const changes = fc.array(
  fc.record({
    kind: fc.constantFrom('adjust', 'adjust', 'make', 'make', 'delete'),
    which: fc.nat(),
    span: shares(2),
  }),
  { minLength: 1, maxLength: 6, size: 'max' }
);

test(
  'after any mix of changes, all that is derived equals a rebuild, and other sources are whole',
  () =>
    fc.assert(
      fc.asyncProperty(days, changes, async (day, all) => {
        const { db, spanOfShares } = await play(day);
        const imported = await readImported(db);
        const alwaysOn = await readRows(db, `source = 'everyday'`);
        for (const { kind, which, span } of all) {
          const trips = await db.read((reader) => readFinishedTrips(reader));
          const trip = trips[which % trips.length];
          if (kind === 'make' || !trip) await make(db, spanOfShares(span));
          else if (kind === 'adjust')
            await adjust(db, trip.id, spanOfShares(span));
          else await remove(db, trip.id);
        }
        const { stored, rebuilt } = await storedAndRebuilt(db);
        expect(stored).toEqual(rebuilt);
        expect(await readImported(db)).toEqual(imported);
        const left = new Set(
          (await readRows(db, `source = 'everyday'`)).map(({ id }) => id)
        );
        expect(alwaysOn.filter(({ id }) => !left.has(id))).toEqual([]);
      }),
      { numRuns: 40 }
    ),
  60_000
);
