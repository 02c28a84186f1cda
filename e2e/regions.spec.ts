import type { Page } from '@playwright/test';

import { offsetBy, type LatLon } from '@/shared/geo/sphere';
import { gpxOf } from '@tools/support/trackFiles';

import { expect, standAt, straightRoute, test } from './support/fixtures';
import {
  chooseFile,
  finishImport,
  openFromSettings,
} from './support/importing';
import {
  button,
  choose,
  install,
  MUNICH,
  openTab,
  recordTrip,
  reviewScreen,
  shown,
} from './support/journey';
import { pixelOf, showsRoute, showsTiles } from './support/mapPixels';

const TIMES_SQUARE = { lat: 40.758, lon: -73.9855 };
const SHIBUYA = { lat: 35.6595, lon: 139.7005 };
const KANSAS = { lat: 38.5, lon: -98.4 };
const TEXAS = { lat: 31.5, lon: -99 };
const BREWSTER_COUNTY = { lat: 29.8, lon: -103.2 };
const GULF_OF_MEXICO = { lat: 27, lon: -95 };
const BERLIN = { lat: 52.5163, lon: 13.3777 };

/** East, then north, in steps short enough to join up. */
function roundTheCorner(start: LatLon, sideM: number): LatLon[] {
  return [
    start,
    ...straightRoute(start, { eastM: sideM, stepM: 90 }),
    ...straightRoute(offsetBy(start, sideM, 0), { northM: sideM, stepM: 90 }),
  ];
}

/** A short walk at each place and time. */
async function importWalks(
  page: Page,
  ...walks: [LatLon, string][]
): Promise<void> {
  const lines = walks.map(([start, time]) =>
    roundTheCorner(start, 450).map((place, step) => ({
      ...place,
      ts: Date.parse(time) + step * 50_000,
    }))
  );
  await openFromSettings(page, 'Import Footprints');
  await chooseFile(page, `${walks[0][1]}.gpx`, gpxOf(...lines));
  await finishImport(page);
  await openTab(page, 'Footprints');
}

const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true }).filter({ visible: true });

/** Whether the map shows a place, with nothing over it. */
async function isInView(page: Page, place: LatLon): Promise<boolean> {
  return page.evaluate(
    ({ x, y }) => !!document.elementFromPoint(x, y)?.closest('[data-pose]'),
    await pixelOf(page, place)
  );
}

const zoomOf = async (page: Page): Promise<number> =>
  JSON.parse(
    (await page.locator('[data-pose]:visible').getAttribute('data-pose'))!
  ).zoom;

async function openFootprints(page: Page): Promise<void> {
  await button(page, 'Back').click();
  await openTab(page, 'Footprints');
}

test('a trip lights its county, state and country, down to its island', async ({
  page,
}) => {
  await install(page, TIMES_SQUARE);
  await recordTrip(page, roundTheCorner(TIMES_SQUARE, 900), 30);
  await expect(shown(page, 'New York County · New York')).toBeVisible();
  await reviewScreen(page, 'trip-places');

  await openFootprints(page);
  await expect(shown(page, '1 of 249 countries and regions')).toBeVisible();
  await reviewScreen(page, 'footprints-world');
  await button(page, /^United States.*1 of 50 states/).click();
  await expect(shown(page, '1 of 3,141 counties')).toBeVisible();
  await reviewScreen(page, 'footprints-country');
  await button(page, /^New York.*1 of 62 counties/).click();
  await expect(button(page, 'Show those not visited')).toBeVisible();
  await reviewScreen(page, 'footprints-state');
  await button(page, 'New York County').click();
  await expect(shown(page, 'New York, United States')).toBeVisible();
  await expect(shown(page, /Jun.*2026/)).toHaveCount(2);
  await reviewScreen(page, 'island');
});

test('a tap on the map opens the region under it, down to an island', async ({
  page,
}) => {
  async function tap(place: LatLon): Promise<void> {
    const { x, y } = await pixelOf(page, place);
    await page.mouse.click(x, y);
  }
  /** A region takes taps only once it is drawn. */
  const tapOpen = (place: LatLon, name: string) =>
    expect(async () => {
      if (!(await heading(page, name).isVisible())) await tap(place);
      await expect(heading(page, name)).toBeVisible({ timeout: 5000 });
    }).toPass();

  await install(page, BREWSTER_COUNTY);
  await recordTrip(page, roundTheCorner(BREWSTER_COUNTY, 180), 30);
  await openFootprints(page);
  await expect(shown(page, '1 of 249 countries and regions')).toBeVisible();
  await tapOpen(KANSAS, 'United States');
  await tapOpen(TEXAS, 'Texas');
  await tap(GULF_OF_MEXICO);
  await tapOpen(BREWSTER_COUNTY, 'Brewster County');
  await expect(shown(page, 'First visit')).toBeVisible();

  // The tap on the sea opened nothing.
  await button(page, 'Back').click();
  await expect(heading(page, 'Texas')).toBeVisible();
});

test('with no base map, Japan goes down to its municipalities', async ({
  page,
  tileServer,
}) => {
  await tileServer.takeDown();
  await install(page, SHIBUYA);
  await recordTrip(page, roundTheCorner(SHIBUYA, 450), 30);
  await openFootprints(page);
  await button(page, /^Japan.*1 of 47 prefectures/).click();
  await expect(shown(page, '1 of 1,741 municipalities')).toBeVisible();
  await reviewScreen(page, 'footprints-japan');
  await button(page, /^Tokyo/).click();
  await expect(button(page, 'Shibuya')).toBeVisible();
  await reviewScreen(page, 'footprints-tokyo');
  await button(page, 'Shibuya').click();
  await expect(shown(page, 'First visit')).toBeVisible();
  await reviewScreen(page, 'island-shibuya');
});

test('points wait for boundaries that cannot be read, and a deleted trip puts its regions out', async ({
  page,
}) => {
  await page.route('**/*.boundaries*', (route) => route.abort());
  await install(page, BERLIN);
  await recordTrip(page, roundTheCorner(BERLIN, 180), 30);
  await openFootprints(page);
  await expect(
    shown(page, 'Still finding the regions of 1 route')
  ).toBeVisible();
  await expect(shown(page, 'Could not load your regions')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(shown(page, /of 249 countries/)).toBeVisible();
  await page.clock.fastForward(20_000);
  await button(page, /^Germany.*1 of 16 regions/).click();
  await button(page, 'Berlin').click();
  await expect(shown(page, 'Last visit')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await openTab(page, 'Trips');
  await button(page, /\d m/).click();
  await button(page, 'More').click();
  await choose(page, 'Delete trip');
  await choose(page, /^Delete/);
  await openTab(page, 'Footprints');
  await expect(shown(page, '0 of 249 countries and regions')).toBeVisible();
  await reviewScreen(page, 'footprints-empty');
});

test('a short walk shows on an island as large as a province', async ({
  page,
}) => {
  await install(page);
  await recordTrip(page, roundTheCorner(MUNICH, 120), 30);
  await openFootprints(page);
  await button(page, /^Germany/).click();
  await button(page, 'Bavaria').click();
  await expect(page.getByLabel(/as an island/)).toBeVisible();
  await expect.poll(() => showsRoute(page)).toBe(true);
  await reviewScreen(page, 'island-short-walk');

  await button(page, 'Show my streets').click();
  await expect.poll(() => zoomOf(page)).toBeGreaterThan(15);
  await expect.poll(() => showsRoute(page)).toBe(true);
  await expect.poll(() => showsTiles(page)).toBe(true);
  await reviewScreen(page, 'island-streets');
  await button(page, 'Show the whole area').click();
  await expect.poll(() => zoomOf(page)).toBeLessThan(7);
});

test.describe('on a phone in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('an island has its own dates, and the last keeps up with a stay', async ({
    page,
  }) => {
    await install(page, SHIBUYA, new Date('2026-06-20T07:00+09:00'));
    await importWalks(
      page,
      [SHIBUYA, '2026-06-10T07:00+09:00'],
      [SHIBUYA, '2026-06-12T07:00+09:00']
    );
    async function openShibuya(): Promise<void> {
      await button(page, /^Japan/).click();
      await button(page, /^Tokyo/).click();
      await button(page, 'Shibuya').click();
    }
    const dates = shown(page, /Jun.*2026/);
    await openShibuya();
    await expect(dates).toHaveText([/\b10\b/, /\b12\b/]);

    await page.reload();
    await openTab(page, 'Settings');
    await page.getByRole('switch', { name: /^Always-on/ }).click();
    await openTab(page, 'Footprints');
    await openShibuya();
    for (const day of [21, 22, 23]) {
      await page.clock.fastForward('24:00:00');
      await standAt(page, offsetBy(SHIBUYA, day % 2, 0));
      await expect(dates.last()).toHaveText(new RegExp(`\\b${day}\\b`));
    }
  });
});

test('the world opens on every place walked, and follows new ones', async ({
  page,
}) => {
  await install(page);
  await importWalks(page, [SHIBUYA, '2026-05-01T09:00Z']);
  await expect(shown(page, /^1 of 249/)).toBeVisible();
  await importWalks(page, [TIMES_SQUARE, '2026-05-05T09:00Z']);
  await expect(shown(page, /^2 of 249/)).toBeVisible();
  for (const place of [SHIBUYA, TIMES_SQUARE])
    await expect.poll(() => isInView(page, place)).toBe(true);
  await reviewScreen(page, 'world-pacific');

  // No map of a phone's width holds all these.
  await importWalks(
    page,
    [MUNICH, '2026-05-10T09:00Z'],
    [{ lat: 21.3, lon: -157.85 }, '2026-05-15T09:00Z'],
    [{ lat: 28.61, lon: 77.21 }, '2026-05-20T09:00Z']
  );
  await expect(shown(page, /^4 of 249/)).toBeVisible();
  const sketch = page.getByRole('img', { name: /in the world$/ });
  await expect(sketch).toBeVisible();
  await reviewScreen(page, 'world-whole');
  const { width, height } = (await sketch.boundingBox())!;
  // In the Sahara.
  await sketch.click({ position: { x: width * 0.52, y: height * 0.48 } });
  await expect(shown(page, /^Not visited yet\./)).toBeVisible();
});

test('a double tap opens one region', async ({ page }) => {
  await install(page);
  await importWalks(page, [SHIBUYA, '2026-05-01T09:00Z']);
  for (const delay of [0, 120]) {
    const { x, y } = await button(page, /^Japan/)
      .boundingBox()
      .then((box) => box!);
    await button(page, /^Japan/).hover();
    await page.mouse.dblclick(x + 40, y + 20, { delay });
    await button(page, 'Show those not visited').hover();
    await expect(heading(page, 'Japan')).toBeVisible();
    await button(page, 'Back').click();
    await expect(heading(page, 'Footprints')).toBeVisible();
  }
  await button(page, /^Japan/).hover();
  const { x, y } = await pixelOf(page, { lat: 36.5, lon: 138.5 });
  await page.mouse.dblclick(x, y, { delay: 120 });
  await button(page, 'Show those not visited').hover();
  await expect(heading(page, 'Japan')).toBeVisible();
});

test('an unvisited country in the far north opens clear of Back, and its list folds', async ({
  page,
}) => {
  await install(page);
  await importWalks(page, [MUNICH, '2026-05-01T09:00Z']);
  await button(page, 'Show those not visited').click();
  await button(page, /^Russia/).click();
  await expect(shown(page, /^Not visited yet\./)).toBeVisible();
  await reviewScreen(page, 'footprints-russia');
  const back = (await button(page, 'Back').boundingBox())!;
  const franzJosefLand = await pixelOf(page, { lat: 81, lon: 55 });
  expect(franzJosefLand.y).toBeGreaterThan(back.y + back.height);

  await button(page, 'Back').click();
  await button(page, 'Hide those not visited').click();
  await expect(button(page, /^Russia/)).toBeHidden();
});

test('from afar the Fog Map tells the cleared area', async ({ page }) => {
  await install(page);
  await importWalks(page, [MUNICH, '2026-05-01T09:00Z']);
  await openTab(page, 'Settings');
  await shown(page, 'About the borders').scrollIntoViewIfNeeded();
  await reviewScreen(page, 'settings-credits');
  await openTab(page, 'Map');
  const figure = page.getByTestId('explored-share');
  await expect(figure).toHaveText(/[1-9].*%$/);
  await page.mouse.move(195, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(figure).toHaveText(/^\d\d,\d00 m²$/, { timeout: 1000 });
  }).toPass();
  await reviewScreen(page, 'map-from-afar');
});
