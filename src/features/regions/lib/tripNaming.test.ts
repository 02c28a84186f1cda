import { readTrip } from '@/entities/trip/lib/tripStore';
import { titleOf } from '@/entities/trip/lib/tripTitle';
import type { LatLon } from '@/shared/geo/sphere';
import { atlas } from '@tools/support/boundaryFiles';
import { HOME, walkEast } from '@tools/support/fixes';
import { openJournal, type Journal } from '@tools/support/testJournal';
import { adjust, spanAt } from '@tools/support/tripSpans';

import { catchUpRegions } from './regionBacklog';

const HOUR_S = 3600;
const SHIBUYA = { lat: 35.6595, lon: 139.7005 };
const YOYOGI = { lat: 35.6717, lon: 139.6949 };
const SHINJUKU = { lat: 35.6938, lon: 139.7034 };
const HAKONE = { lat: 35.2324, lon: 139.1069 };
const SALZBURG = { lat: 47.8, lon: 13.045 };
const OPEN_SEA = { lat: 33, lon: 141.5 };

/** A walk of five minutes at each place, these hours after the start. */
const visiting = (...stays: [hours: number, LatLon][]) =>
  stays.flatMap(([hours, place]) =>
    walkEast(hours * HOUR_S, hours * HOUR_S + 300, place)
  );

async function titleIn({ db }: Journal, tripId: number) {
  await catchUpRegions(db, atlas);
  return titleOf((await db.read((reader) => readTrip(reader, tripId)))!);
}

test.each([
  ['Tuesday morning in Shibuya', visiting([0, SHIBUYA], [1, YOYOGI])],
  ['Tuesday morning in Shibuya', visiting([0, SHIBUYA], [1, SHINJUKU])],
  ['Tuesday in Shibuya', visiting([0, SHIBUYA], [8, YOYOGI])],
  ['Tuesday morning trip to Hakone', visiting([0, SHIBUYA], [2, HAKONE])],
  ['Tuesday trip to Hakone', visiting([0, SHIBUYA], [2, HAKONE], [9, SHIBUYA])],
  ['Weekend in Hakone', visiting([96, SHIBUYA], [98, HAKONE], [128, SHIBUYA])],
  ['3 days in Austria', visiting([0, HOME], [3, SALZBURG], [50, HOME])],
  ['Tuesday night in Shibuya', visiting([15, SHIBUYA], [17, YOYOGI])],
  [
    'Tuesday trip to Hakone',
    visiting([0, SHIBUYA], [2, HAKONE], [9, OPEN_SEA]),
  ],
  ['Tuesday morning trip', visiting([0, OPEN_SEA])],
])('a trip is called "%s"', async (title, fixes) => {
  const journal = await openJournal();
  expect(await titleIn(journal, await journal.recordTrip(fixes))).toBe(title);
});

test('the place follows a change of the route', async () => {
  const journal = await openJournal();
  const tripId = await journal.recordTrip(visiting([0, SHIBUYA], [2, HAKONE]));
  expect(await titleIn(journal, tripId)).toMatch(/to Hakone$/);
  await adjust(journal.db, tripId, spanAt(0, HOUR_S));
  expect(await titleIn(journal, tripId)).toMatch(/in Shibuya$/);
});
