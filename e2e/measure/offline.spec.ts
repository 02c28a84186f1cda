import { BOUNDARY_FILES } from '@/entities/region/lib/boundaryFormat';
import { offsetBy } from '@/shared/geo/sphere';
import { gpxOf } from '@tools/support/trackFiles';

import { expect, straightRoute } from '../support/fixtures';
import {
  chooseFile,
  finishImport,
  openFromSettings,
} from '../support/importing';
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
} from '../support/journey';
import { loadHistory } from './loadHistory';
import { test } from './onDisk';

test('every main job works offline with a decade of history', async ({
  page,
}) => {
  test.setTimeout(900_000);
  await loadHistory(page, 'decade');
  // A phone has the boundaries in its bundle. The browser fetches them after launch.
  const fetched = BOUNDARY_FILES.map((name) =>
    page.waitForEvent('requestfinished', (request) =>
      request.url().includes(`/boundaries/${name}.`)
    )
  );
  await install(page);
  await Promise.all(fetched);
  await page.context().setOffline(true);
  await expect(shown(page, 'Map needs internet')).toBeVisible();
  await reviewScreen(page, 'offline-map');

  const route = [MUNICH, ...straightRoute(MUNICH, { eastM: 300 })];
  await recordTrip(page, route);
  await expect(figure(page, 'Distance')).toHaveText('300 m');
  await reviewScreen(page, 'offline-card');
  await button(page, 'Back').click();
  await openTab(page, 'Trips');
  await expect(page.getByTestId('trip-list-card').first()).toContainText(
    '300 m'
  );
  await reviewScreen(page, 'offline-list');

  await openTab(page, 'Footprints');
  await reviewScreen(page, 'offline-footprints');
  await button(page, /^Germany/).click();
  await reviewScreen(page, 'offline-country');
  await button(page, 'Bavaria').click();
  await expect(page.getByLabel(/as an island/)).toBeVisible();
  await reviewScreen(page, 'offline-island');
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await openFromSettings(page, 'Edit Footprints');
  await expect(shown(page, /^1 segment\./)).toBeVisible();
  await reviewScreen(page, 'offline-editor');
  await button(page, 'Back').click();

  const reykjavik = { lat: 64.14, lon: -21.9 };
  await openFromSettings(page, 'Import Footprints');
  await chooseFile(
    page,
    'walk.gpx',
    gpxOf([reykjavik, offsetBy(reykjavik, 50, 0)])
  );
  await finishImport(page);
  await openTab(page, 'Footprints');
  await button(page, /^Iceland/).scrollIntoViewIfNeeded();

  await openTab(page, 'Settings');
  await button(page, 'Delete all data').click();
  await choose(page, 'Delete everything');
  await expect(shown(page, 'All data deleted')).toBeVisible({
    timeout: 120_000,
  });
  await choose(page, 'OK');
  await openTab(page, 'Trips');
  await expect(shown(page, /^No trips yet/)).toBeVisible();
});
