import { prolongStay } from '@/features/recording/lib/stay';
import { catchUpRegions } from '@/features/regions/lib/regionBacklog';
import { formatIsoDay } from '@/shared/format/dates';
import { atlas } from '@tools/support/boundaryFiles';
import { fixAt, START_TS, walkEast } from '@tools/support/fixes';
import { importFiles } from '@tools/support/importing';
import { openJournal } from '@tools/support/testJournal';
import { fileOf, gpxOf } from '@tools/support/trackFiles';

import { datesOf, readStayIn, readVisitEnds } from './visitDates';

const SHIBUYA = { lat: 35.6595, lon: 139.7005 };
const SHINJUKU = { lat: 35.6938, lon: 139.7034 };
const NEW_YORK_OFFSET_MIN = -240;
const DAY_S = 86_400;

function walkAt(time, place) {
  const fromS = (Date.parse(time) - START_TS) / 1000;
  return walkEast(fromS, fromS + 120, place);
}

async function daysAt({ db }, place, lastFix = null) {
  await catchUpRegions(db, atlas);
  const [[{ id }]] = await atlas.placesOf([place]);
  const ends = await db.read((reader) => readVisitEnds(reader, id));
  const stay = await db.read((reader) => readStayIn(reader, atlas, id));
  const { first, last } = datesOf(ends, stay && prolongStay(stay, lastFix));
  return [first, last].map(formatIsoDay);
}

async function recordAlwaysOn(journal, walks) {
  await journal.at(walks[0][0].ts).setEveryday('on');
  for (const walk of walks) await journal.deliver(walk);
}

const STORES = {
  async trips(journal, walks) {
    for (const walk of walks) await journal.recordTrip(walk);
  },
  'always-on': recordAlwaysOn,
  'an import': ({ db }, walks) =>
    importFiles(db, [fileOf(gpxOf(...walks))], Date.UTC(2027, 0)),
};

test.each(Object.keys(STORES))(
  'the dates of %s are those of the place, wherever the phone is',
  async (source) => {
    const journal = await openJournal();
    journal.clock.offsetMin = NEW_YORK_OFFSET_MIN;
    await STORES[source](journal, [
      walkAt('2026-06-10T07:00+09:00', SHIBUYA),
      walkAt('2026-06-12T07:00+09:00', SHIBUYA),
    ]);
    expect(await daysAt(journal, SHIBUYA)).toEqual([
      '2026-06-10',
      '2026-06-12',
    ]);
  }
);

test('in an area of two time zones, each date has its own', async () => {
  const journal = await openJournal();
  const iqaluit = { lat: 63.75, lon: -68.52 };
  const cambridgeBay = { lat: 69.12, lon: -105.06 };
  await STORES.trips(journal, [
    walkAt('2026-06-10T00:10-04:00', iqaluit),
    walkAt('2026-06-12T23:50-06:00', cambridgeBay),
  ]);
  expect(await daysAt(journal, iqaluit)).toEqual(['2026-06-10', '2026-06-12']);
});

describe('while the user stays in one spot', () => {
  const seenOn = (day, northM = 0) => fixAt(day * DAY_S, 180, northM, SHIBUYA);

  async function arrive() {
    const journal = await openJournal();
    const standing = Array.from({ length: 30 }, (_, step) =>
      fixAt(130 + step * 10, 180, 0, SHIBUYA)
    );
    await journal.recordTrip(walkEast(-DAY_S, 60 - DAY_S, SHINJUKU));
    await recordAlwaysOn(journal, [walkEast(0, 120, SHIBUYA), standing]);
    return journal;
  }

  test('the last visit keeps up there, and nowhere else', async () => {
    const journal = await arrive();
    for (const day of [1, 2, 3]) await journal.deliver([seenOn(day)]);
    const days = ['2026-06-09', '2026-06-12'];
    expect(await daysAt(journal, SHIBUYA)).toEqual(days);
    expect(await daysAt(journal, SHINJUKU)).toEqual([
      '2026-06-08',
      '2026-06-08',
    ]);
    await journal.recorder.setEveryday('off');
    expect(await daysAt(journal, SHIBUYA)).toEqual(days);
  });

  test.each([
    ['nearby', 70, 65, '2026-06-12'],
    ['far off', 5000, 65, '2026-06-09'],
    ['of unknown accuracy', 5000, null, '2026-06-09'],
  ])(
    'a rough fix %s, %d m away and good to %s m, makes it %s',
    async (_, northM, accuracyM, day) => {
      const fix = { ...seenOn(3, northM), accuracyM };
      const [, last] = await daysAt(await arrive(), SHIBUYA, fix);
      expect(last).toBe(day);
    }
  );
});
