import { renameTrip } from '@/entities/trip/lib/tripStore';
import { catchUpRegions } from '@/features/regions/lib/regionBacklog';
import { atlas } from '@tools/support/boundaryFiles';
import { HOME, START_TS, walkEast } from '@tools/support/fixes';
import { openJournal, type Journal } from '@tools/support/testJournal';

import { readMonthDistanceM } from './months';
import { buildIndex, findTrips, readListed, readPlaceNames } from './search';

const SHIBUYA = { lat: 35.6595, lon: 139.7005 };
const TRIPS = [
  ['2026-06-09T08:00Z', 0, HOME, 'Große Tour durch Łódź, café'],
  ['2026-06-20T08:00Z', 0, SHIBUYA, 'カフェ巡り 東京 🗼'],
  ['2026-06-30T20:00Z', 540, SHIBUYA, ''],
  ['2027-06-01T08:00Z', 0, HOME, 'ΟΔΌΣ Ёлка 서울 مَدِينَة'],
  ['2027-12-31T23:59Z', 0, HOME, '100% (a.b) _'],
] as const;

let journal: Journal;

beforeAll(async () => {
  journal = await openJournal();
  for (const [date, offsetMin, place, title] of TRIPS) {
    const fromS = (Date.parse(date) - START_TS) / 1000;
    journal.clock.offsetMin = offsetMin;
    const tripId = await journal.recordTrip(
      walkEast(fromS, fromS + 200, place)
    );
    await journal.db.write((tx) => renameTrip(tx, tripId, title));
  }
  await catchUpRegions(journal.db, atlas);
});

test.each([
  ['grosse LODZ cafe', [1]],
  ['東京', [2]],
  ['かふぇ', [2]],
  ['ｶﾌｪ', [2]],
  ['🗼', [2]],
  ['οδος', [4]],
  ['елка', [4]],
  ['서울', [4]],
  ['مدينة', [4]],
  ['japan', [3, 2]],
  ['Shibuya, Tokyo', [3, 2]],
  ['wednesday', [3]],
  ['june', [4, 2, 1]],
  ['Juni 2026', [2, 1]],
  ['july', [3]],
  ['２０２７ bavaria', [5, 4]],
  ['january 2028', [5]],
  ['%', [5]],
  ['(a.b', [5]],
  ['.*', []],
  ['tokyo 2027', []],
])('"%s" finds trips %j', async (query, ids) => {
  const index = buildIndex(
    await journal.db.read(readListed),
    await journal.db.read(readPlaceNames),
    {
      units: 'metric',
      locale: 'de-DE',
    }
  );
  expect(findTrips(index, query).map(({ id }) => id)).toEqual(ids);
});

test('a month’s distance counts the trips that began in it by their own clocks', async () => {
  const distanceM = (month: string) =>
    journal.db.read((reader) => readMonthDistanceM(reader, month));
  expect(await distanceM('2026-06')).toBeCloseTo(600, -1);
  expect(await distanceM('2026-07')).toBeCloseTo(300, -1);
  expect(await distanceM('2028-01')).toBe(0);
});
