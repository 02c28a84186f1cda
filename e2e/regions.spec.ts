import type { Page } from '@playwright/test';

import { offsetBy, type LatLon } from '@/shared/geo/sphere';

import { expect, straightRoute, test } from './support/fixtures';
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
import { pixelOf, showsRoute } from './support/mapPixels';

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
  const heading = (name: string) =>
    page.getByRole('heading', { name, exact: true }).filter({ visible: true });
  /** A region takes taps only once it is drawn. */
  const tapOpen = (place: LatLon, name: string) =>
    expect(async () => {
      if (!(await heading(name).isVisible())) await tap(place);
      await expect(heading(name)).toBeVisible({ timeout: 5000 });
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
  await expect(heading('Texas')).toBeVisible();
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
});
