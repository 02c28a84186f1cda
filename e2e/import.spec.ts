import { gzipSync } from 'node:zlib';

import { offsetBy } from '@/shared/geo/sphere';
import { gpxOf, namedGpxOf, zipOf } from '@tools/support/trackFiles';

import { expect, isFoggedAt, straightRoute, test } from './support/fixtures';
import {
  acceptImport,
  chooseFile,
  chooseFiles,
  finishImport,
  openFromSettings,
} from './support/importing';
import {
  button,
  choose,
  figure,
  install,
  MUNICH,
  openTab,
  recordTrip,
  reviewScreen,
  shown,
} from './support/journey';
import { attach, makeShot } from './support/mediaFiles';

const BOULDER = { lat: 40.015, lon: -105.27 };
const kmlOf = (body) => `<kml><Document>${body}</Document></kml>`;

test('check 6: a GPX track clears fog, and its county and state are visited', async ({
  page,
}) => {
  const route = straightRoute(offsetBy(BOULDER, -150, 80), { eastM: 300 });
  const timed = route.map((place, at) => ({
    ...place,
    ts: Date.UTC(2019, 6, 4, 15) + at * 10_000,
  }));
  await install(page, BOULDER);
  await openFromSettings(page, 'Import Footprints');
  await reviewScreen(page, 'import-start');
  await chooseFile(page, 'Walk.GPX', gpxOf(timed));
  await expect(figure(page, 'Points')).toHaveText('20');
  await expect(shown(page, 'Morning walk')).toBeVisible();
  await finishImport(page);

  await openTab(page, 'Map');
  for (const place of [route[3], route[10], route[16]])
    await expect.poll(() => isFoggedAt(page, place)).toBe(false);
  expect(await isFoggedAt(page, offsetBy(route[10], 0, 90))).toBe(true);

  await openTab(page, 'Footprints');
  await button(page, /^United States.*1 of 50 states/).click();
  await button(page, /^Colorado.*1 of 64 counties/).click();
  await expect(button(page, 'Boulder County')).toBeVisible();
});

test('check 7: a KML of placemarks has no tracks, and changes nothing', async ({
  page,
}) => {
  const peak = offsetBy(MUNICH, 0, 80);
  await install(page);
  await openFromSettings(page, 'Import Footprints');
  await chooseFile(
    page,
    'peaks.kml',
    kmlOf(
      `<Placemark><Point><coordinates>${peak.lon},${peak.lat}</coordinates></Point></Placemark>`
    )
  );
  await expect(shown(page, 'File has no tracks')).toBeVisible();
  await reviewScreen(page, 'import-refused');
  await chooseFile(page, 'cut.gpx', gpxOf([peak]).slice(0, -8));
  await expect(shown(page, 'Unsupported file')).toBeVisible();
  await expect(shown(page, /^cut.gpx is cut off/)).toBeVisible();
  await chooseFile(page, 'whole.gpx', gpxOf([peak]));
  await button(page, 'Cancel').click();
  await expect(shown(page, /Nothing was changed/)).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Edit Footprints').click();
  await expect(shown(page, 'No footprints yet')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Map');
  expect(await isFoggedAt(page, peak)).toBe(true);
});

test('a sparse KMZ starts with its gaps joined, and a second import can change that', async ({
  page,
}) => {
  const places = [-120, 120].map((eastM) => offsetBy(MUNICH, eastM, 80));
  const tuples = places.map(({ lat, lon }) => `${lon},${lat}`).join(' ');
  const kmz = zipOf({
    'doc.kml': kmlOf(
      `<Placemark><name>Isar &amp; back</name><LineString><coordinates>${tuples} 200,0</coordinates></LineString></Placemark>`
    ),
  });
  const between = offsetBy(MUNICH, 0, 80);
  await install(page);
  await openFromSettings(page, 'Import Footprints');
  await chooseFile(page, 'isar.kmz', kmz);
  await expect(shown(page, '1 point skipped')).toBeVisible();
  await expect(page.getByRole('switch', { name: /^Join/ })).toBeChecked();
  await page.getByRole('switch', { name: /^Join/ }).click();
  await reviewScreen(page, 'import-dots');
  await finishImport(page);
  await openTab(page, 'Map');
  await expect.poll(() => isFoggedAt(page, places[0])).toBe(false);
  expect(await isFoggedAt(page, between)).toBe(true);

  await openFromSettings(page, 'Import Footprints');
  await chooseFile(page, 'isar.kmz', kmz);
  await expect(shown(page, /^You imported these tracks on/)).toBeVisible();
  await reviewScreen(page, 'import-again');
  await finishImport(page);
  await openTab(page, 'Map');
  await expect.poll(() => isFoggedAt(page, between)).toBe(false);
});

/** A winding loop of about two kilometres, on a morning of its own in 2019. */
function hike(number) {
  const centre = offsetBy(
    BOULDER,
    (number % 4) * 900,
    Math.floor(number / 4) * 900
  );
  return Array.from({ length: 61 }, (_, at) => {
    const angle = (at / 30) * Math.PI;
    const radiusM = 300 + 70 * Math.sin(angle * (2 + (number % 3)) + number);
    return {
      ...offsetBy(centre, radiusM * Math.cos(angle), radiusM * Math.sin(angle)),
      ts: Date.UTC(2019, 6, 1 + number, 15) + at * 30_000,
    };
  });
}

test('twelve hikes, chosen at once, become twelve cards, and the map goes to them', async ({
  page,
}) => {
  const gpx = (number) => namedGpxOf(`Hike ${number + 1}`, hike(number));
  const zipped = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11].map((number) => [
    `routes/${number}.gpx`,
    gpx(number),
  ]);
  const flight = [BOULDER, MUNICH].map((place, at) => ({
    ...place,
    ts: Date.UTC(2019, 7, 1, at * 10),
  }));
  await install(page);
  await openFromSettings(page, 'Import Footprints');
  await chooseFiles(page, {
    'flight.gpx': namedGpxOf('Flight home', flight),
    'first.gpx': gpx(0),
    'second.gpx.gz': gzipSync(gpx(1)),
    'export.zip': zipOf({
      ...Object.fromEntries(zipped),
      'routes/cut.gpx': gpx(12).slice(0, 500),
    }),
  });
  await expect(figure(page, 'Tracks')).toHaveText('13');
  await expect(shown(page, 'cut.gpx')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Flight home/ }).click();
  await expect(shown(page, 'Makes 12 cards in Trips.')).toBeVisible();
  await reviewScreen(page, 'import-preview');
  await acceptImport(page);
  await expect(shown(page, /^12 trips added/)).toBeVisible();
  await reviewScreen(page, 'import-done');

  await button(page, 'View trips').click();
  await page.getByTestId('trip-list-card').first().click();
  await expect(page.getByLabel('Trip title')).toHaveValue('Hike 12');
  await expect(figure(page, 'Duration')).toHaveText('30 min');
  await expect(shown(page, /9:00/).first()).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Map');
  await openFromSettings(page, 'Import Footprints');
  await expect(shown(page, /10 trips/)).toBeVisible();
  await reviewScreen(page, 'import-past');
  await page
    .getByRole('group', { name: 'first.gpx' })
    .getByRole('button', { name: 'Show on map' })
    .click();
  await expect.poll(() => isFoggedAt(page, offsetBy(BOULDER, 0, 0))).toBe(true);
  await expect
    .poll(() => isFoggedAt(page, offsetBy(hike(0)[10], 12, 12)))
    .toBe(false);
});

test('a wrong file can be undone or removed, and the user’s own trip along that street stays whole', async ({
  page,
}) => {
  const street = straightRoute(offsetBy(MUNICH, -150, 0), { eastM: 300 });
  const turning = straightRoute(MUNICH, { northM: 200 });
  const wrong = gpxOf(
    [...street.slice(0, 10), ...turning].map((place, at) => ({
      ...place,
      ts: Date.UTC(2019, 6, 4) + at * 10_000,
    }))
  );
  const cards = page.getByTestId('trip-list-card').filter({ visible: true });
  await install(page);
  await recordTrip(page, street);
  const distance = await figure(page, 'Distance').innerText();
  await button(page, 'Back').click();

  await openFromSettings(page, 'Import Footprints');
  await chooseFile(page, 'wrong.gpx', wrong);
  await acceptImport(page);
  await button(page, 'Undo').click();
  await expect(shown(page, /^Import undone/)).toBeVisible();
  await expect(shown(page, 'Bring in older routes')).toBeVisible();

  await chooseFile(page, 'wrong.gpx', wrong);
  await page.getByRole('switch', { name: 'Add as trips' }).click();
  await acceptImport(page);
  await button(page, 'Show on map').click();
  await expect.poll(() => isFoggedAt(page, turning[10])).toBe(false);
  await openFromSettings(page, 'Import Footprints');
  await button(page, 'Add as trips').click();
  await choose(page, 'View trips');
  await expect(cards).toHaveCount(2);
  await cards.last().click();
  await attach(page, [
    await makeShot(page, 'view.jpg', { ...MUNICH, at: '2019-07-04T00:02:00Z' }),
  ]);
  await button(page, 'Back').click();

  await openFromSettings(page, 'Import Footprints');
  await button(page, 'Remove wrong.gpx').click();
  await expect(
    shown(page, /its footprints and its 1 trip.*attached 1 photo/)
  ).toBeVisible();
  await reviewScreen(page, 'import-remove');
  await choose(page, 'Remove import');
  await expect(shown(page, 'Removed wrong.gpx.')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Map');
  await expect.poll(() => isFoggedAt(page, turning[10])).toBe(true);
  expect(await isFoggedAt(page, street[5])).toBe(false);
  await openTab(page, 'Trips');
  await cards.click();
  await expect(figure(page, 'Distance')).toHaveText(distance);
});
