import { createHash, randomUUID } from 'node:crypto';
import { utimesSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { LatLon } from '@/shared/geo/sphere';

import { expect, test } from './fixtures';
import {
  button,
  choose,
  install,
  onboard,
  openTab,
  recordTrip,
  shown,
  TUESDAY_MORNING,
} from './journey';

export const PASSPHRASE = 'crème brûlée 東京';

export async function connect(page: Page): Promise<void> {
  await button(page, /^Stand-in drive/).click();
  await expect(shown(page, /^Connected/)).toBeVisible();
}

export async function setPassphrase(
  page: Page,
  passphrase = PASSPHRASE
): Promise<void> {
  await button(page, /^(Set a|Change) passphrase$/).click();
  await page.getByLabel('New passphrase').fill(passphrase);
  await page.getByLabel('Repeat it').fill(passphrase);
  await button(page, 'Save passphrase').click();
}

export async function backUp(page: Page): Promise<void> {
  await button(page, 'Back up now').click();
  await expect(shown(page, 'Backup complete')).toBeVisible();
  await choose(page, 'OK');
}

export async function restoreWith(
  page: Page,
  passphrase: string
): Promise<void> {
  await page.getByLabel('Passphrase', { exact: true }).fill(passphrase);
  await button(page, 'Restore this backup').click();
  await choose(page, 'Replace and restore');
}

/** The oldest, or only, backup of another install. */
export async function chooseBackup(page: Page): Promise<void> {
  await button(page, 'Restore').click();
  await button(page, /Another install$/)
    .last()
    .click();
}

export async function openBackup(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await button(page, 'Backup & Storage').click();
}

export async function backToTabs(page: Page): Promise<void> {
  while (!(await page.getByRole('tab', { name: 'Map' }).isVisible()))
    await button(page, 'Back').click();
}

/** Removes all that the app stores, as deleting it from a phone would. The drive stays. */
export async function reinstall(page: Page): Promise<void> {
  await page.route('/blank', (route) =>
    route.fulfill({ contentType: 'text/html' })
  );
  await page.goto('/blank');
  await expect(() =>
    page.evaluate(async () => {
      localStorage.clear();
      const root = await navigator.storage.getDirectory();
      for await (const name of root.keys())
        await root.removeEntry(name, { recursive: true });
    })
  ).toPass();
  await onboard(page);
}

export async function openCard(page: Page): Promise<void> {
  await backToTabs(page);
  await openTab(page, 'Trips');
  await page.getByTestId('trip-list-card').click();
}

/** Attaches a photo taken on the trip's day, and gives its hash. */
export async function attachPhoto(page: Page): Promise<string> {
  await expect(button(page, 'Add media')).toBeVisible();
  const path = test.info().outputPath(`${randomUUID()}.jpg`);
  const photo = await page.screenshot({ path });
  utimesSync(path, TUESDAY_MORNING, TUESDAY_MORNING);
  const tiles = page.getByTestId('media-tile');
  const earlierCount = await tiles.count();
  await button(page, 'Add media').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose files').first().click();
  await (await choosing).setFiles(path);
  await page
    .getByRole('checkbox', { checked: false, disabled: false })
    .last()
    .click();
  await button(page, 'Add 1 photo').click();
  await expect(tiles).toHaveCount(earlierCount + 1);
  return createHash('sha256').update(photo).digest('hex');
}

/** Of the files in one folder of the app's store. */
export function storedHashes(
  page: Page,
  folderName: string
): Promise<string[]> {
  return page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    const files = await root.getDirectoryHandle('files', { create: true });
    const folder = await files.getDirectoryHandle(name, { create: true });
    const hashes = [];
    for await (const handle of folder.values()) {
      const bytes = await (await handle.getFile()).arrayBuffer();
      const hash = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
      hashes.push(
        Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('')
      );
    }
    return hashes.sort();
  }, folderName);
}

/** A trip with a photo, a drive and a passphrase. Gives the photo's hash. */
export async function setUpWithPhoto(
  page: Page,
  route: LatLon[]
): Promise<string> {
  await install(page);
  await recordTrip(page, route);
  const photoHash = await attachPhoto(page);
  await backToTabs(page);
  await openBackup(page);
  await connect(page);
  await setPassphrase(page);
  return photoHash;
}

/** Holds the drive's writes or reads until the function that it gives is called. */
export async function holdDrive(
  page: Page,
  method: 'put' | 'match'
): Promise<() => Promise<void>> {
  const hold = await page.evaluateHandle((name) => {
    const usual = Cache.prototype[name];
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    Object.assign(Cache.prototype, {
      [name](...args: unknown[]) {
        return held.then(() => Reflect.apply(usual, this, args));
      },
    });
    return { release };
  }, method);
  return () => hold.evaluate(({ release }) => release());
}

export function removeFromDrive(page: Page, prefix: string): Promise<void> {
  return page.evaluate(async (start) => {
    const drive = await caches.open('stand-in-drive');
    for (const file of await drive.keys())
      if (file.url.includes(`/${start}`)) await drive.delete(file);
  }, prefix);
}
