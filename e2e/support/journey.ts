import type { Locator, Page } from '@playwright/test';

import type { LatLon } from '@/shared/geo/sphere';

import { expect, expectAccessible, standAt, walk } from './fixtures';

export const MUNICH = { lat: 48.137, lon: 11.575 };
export const TUESDAY_MORNING = new Date('2026-06-09T09:00:00+01:00');

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true });

export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text).filter({ visible: true });

export const figure = (page: Page, label: string): Locator =>
  page
    .getByRole('group', { name: new RegExp(`^${label}: `) })
    .locator('> :first-child');

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name }).click();

export const choose = (page: Page, name: string | RegExp): Promise<void> =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export async function onboard(
  page: Page,
  answer: 'Allow location' | 'Not now' = 'Allow location'
): Promise<void> {
  await page.goto('/');
  await button(page, 'Continue').click();
  await button(page, answer).click();
  await expect(button(page, 'Start Trip')).toBeVisible();
}

/** A fresh install, through onboarding with precise location granted. */
export async function install(
  page: Page,
  place: LatLon = MUNICH,
  time = TUESDAY_MORNING
): Promise<void> {
  await page.context().grantPermissions(['geolocation']);
  await page
    .context()
    .setGeolocation({ latitude: place.lat, longitude: place.lon, accuracy: 8 });
  await page.clock.install({ time });
  await onboard(page);
}

export async function startTrip(page: Page): Promise<void> {
  await button(page, 'Start Trip').click();
  await expect(shown(page, 'GPS good')).toBeVisible();
}

export async function finishTrip(page: Page): Promise<void> {
  await button(page, 'Finish').click();
  await choose(page, /^(Finish trip|End now)$/);
  await expect(page.getByLabel('Trip title')).toBeVisible();
}

/** From the map to the finished card. */
export async function recordTrip(
  page: Page,
  route: LatLon[],
  stepS = 15
): Promise<void> {
  await standAt(page, route[0]);
  await startTrip(page);
  await walk(page, route.slice(1), { stepS });
  await finishTrip(page);
}

/** Checks the screen with axe at both widths. With SCREENSHOTS set to a folder, it saves pictures there too. */
export async function reviewScreen(page: Page, name: string): Promise<void> {
  for (const size of [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(size);
    await expectAccessible(page);
    if (!process.env.SCREENSHOTS) continue;
    await page.waitForTimeout(1500);
    await page.screenshot({
      path: `${process.env.SCREENSHOTS}/${name}-${size.width}.png`,
    });
  }
}
