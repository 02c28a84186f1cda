import { strToU8, zipSync } from 'fflate';

import { offsetBy } from '@/shared/geo/sphere';
import { gpxOf } from '@tools/support/trackFiles';

import { expect, isFoggedAt, straightRoute, test } from './support/fixtures';
import {
  chooseFile,
  finishImport,
  openFromSettings,
} from './support/importing';
import {
  button,
  figure,
  install,
  MUNICH,
  openTab,
  reviewScreen,
  shown,
} from './support/journey';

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
  await chooseFile(page, 'whole.gpx', gpxOf([peak]));
  await button(page, 'Cancel').click();

  await button(page, 'Back').click();
  await button(page, 'Edit Footprints').click();
  await expect(shown(page, 'No footprints yet')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Map');
  expect(await isFoggedAt(page, peak)).toBe(true);
});

test('a sparse KMZ clears dots, and a second import can join them', async ({
  page,
}) => {
  const places = [-120, 120].map((eastM) => offsetBy(MUNICH, eastM, 80));
  const tuples = places.map(({ lat, lon }) => `${lon},${lat}`).join(' ');
  const kmz = zipSync({
    'doc.kml': strToU8(
      kmlOf(
        `<Placemark><name>Isar &amp; back</name><LineString><coordinates>${tuples} 200,0</coordinates></LineString></Placemark>`
      )
    ),
  });
  const between = offsetBy(MUNICH, 0, 80);
  await install(page);
  await openFromSettings(page, 'Import Footprints');
  await chooseFile(page, 'isar.kmz', kmz);
  await expect(figure(page, 'Gap')).toHaveText('1');
  await expect(shown(page, '1 point skipped')).toBeVisible();
  await expect(page.getByRole('switch', { name: /^Join/ })).not.toBeChecked();
  await finishImport(page);
  await openTab(page, 'Map');
  await expect.poll(() => isFoggedAt(page, places[0])).toBe(false);
  expect(await isFoggedAt(page, between)).toBe(true);

  await openFromSettings(page, 'Import Footprints');
  await chooseFile(page, 'isar.kmz', kmz);
  await expect(shown(page, /^You imported these tracks on/)).toBeVisible();
  await page.getByRole('switch', { name: /^Join/ }).click();
  await reviewScreen(page, 'import-preview');
  await finishImport(page);
  await openTab(page, 'Map');
  await expect.poll(() => isFoggedAt(page, between)).toBe(false);
});
