import { createHash } from 'node:crypto';
import { utimesSync } from 'node:fs';

import { offsetBy } from '@/shared/geo/sphere';

import {
  backUp,
  chooseBackup,
  connect,
  PASSPHRASE,
  restoreWith,
  setPassphrase,
} from './support/backingUp';
import {
  expect,
  isFoggedAt,
  standAt,
  straightRoute,
  test,
} from './support/fixtures';
import {
  button,
  choose,
  install,
  MUNICH,
  onboard,
  openTab,
  recordTrip,
  reviewScreen,
  shown,
  startTrip,
  TUESDAY_MORNING,
} from './support/journey';

const ROUTE = [
  MUNICH,
  ...straightRoute(MUNICH, { eastM: 320, northM: 0, stepM: 40 }),
];

const FOG_SAMPLES = [-3, -2].flatMap((index) => [
  ROUTE.at(index),
  offsetBy(ROUTE.at(index), 0, 90),
]);

async function openBackup(page) {
  await openTab(page, 'Settings');
  await button(page, 'Backup & Storage').click();
}

async function backToTabs(page) {
  while (!(await page.getByRole('tab', { name: 'Map' }).isVisible()))
    await button(page, 'Back').click();
}

/** Removes all that the app stores, as deleting it from a phone would. The drive stays. */
async function reinstall(page) {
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

test('set-up checks the passphrase, and a drive that is out of reach or a trip that is open says so', async ({
  page,
  context,
}) => {
  await install(page);
  await openBackup(page);
  await expect(button(page, 'Back up now')).toBeDisabled();
  await reviewScreen(page, 'backup-fresh');
  await connect(page);

  await button(page, 'Restore').click();
  await expect(shown(page, 'No backups on this drive')).toBeVisible();
  await reviewScreen(page, 'backup-none');
  await button(page, 'Back').click();

  await button(page, 'Set a passphrase').click();
  await expect(shown(page, /cannot be recovered/)).toBeVisible();
  await page.getByLabel('New passphrase').fill('short');
  await button(page, 'Save passphrase').click();
  await expect(shown(page, 'Use at least 8 characters.')).toBeVisible();
  await page.getByLabel('New passphrase').fill(PASSPHRASE);
  await expect(shown(page, 'The two passphrases differ.')).toBeVisible();
  await reviewScreen(page, 'backup-passphrase');
  await button(page, 'Back').click();
  await choose(page, 'Leave');
  await setPassphrase(page);

  await context.setOffline(true);
  await button(page, 'Back up now').click();
  await expect(shown(page, /The drive cannot be reached/)).toBeVisible();
  await choose(page, 'OK');
  await expect(shown(page, 'Never')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(shown(page, 'Could not list your backups')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Try again').click();
  await expect(shown(page, 'No backups on this drive')).toBeVisible();

  await backToTabs(page);
  await openTab(page, 'Map');
  await standAt(page, MUNICH);
  await startTrip(page);
  await backToTabs(page);
  await openBackup(page);
  await button(page, 'Restore').click();
  await expect(shown(page, /Finish your trip before/)).toBeVisible();
});

test('a backup shows its progress, and can be cancelled', async ({ page }) => {
  await install(page);
  await openBackup(page);
  await connect(page);
  await setPassphrase(page);
  // Holds the drive's writes until the test lets them go.
  await page.evaluate(() => {
    const { put } = Cache.prototype;
    const held = new Promise((resolve) => (window.releaseDrive = resolve));
    Cache.prototype.put = function (...args) {
      return held.then(() => put.apply(this, args));
    };
  });
  await button(page, 'Back up now').click();
  await expect(
    page.getByRole('progressbar', { name: 'Backing up' })
  ).toBeVisible();
  await reviewScreen(page, 'backup-progress');
  await button(page, 'Cancel').click();
  await page.evaluate(() => window.releaseDrive());
  await expect(button(page, 'Back up now')).toBeEnabled();
  await expect(shown(page, 'Never')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(shown(page, 'No backups on this drive')).toBeVisible();
});

async function openCard(page) {
  await backToTabs(page);
  await openTab(page, 'Trips');
  await page.getByTestId('trip-list-card').click();
}

/** Attaches a photo taken on the trip's day, and gives its hash. */
async function attachPhoto(page) {
  const path = test.info().outputPath('photo.jpg');
  const photo = await page.screenshot({ path });
  utimesSync(path, TUESDAY_MORNING, TUESDAY_MORNING);
  await button(page, 'Add media').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose files').first().click();
  await (await choosing).setFiles(path);
  await page.getByRole('checkbox').check();
  await button(page, 'Add 1 photo').click();
  await expect(page.getByTestId('media-tile')).toBeVisible();
  return createHash('sha256').update(photo).digest('hex');
}

/** Of the files in one folder of the app's store. */
function storedHashes(page, folderName) {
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

async function lookAround(page) {
  await openCard(page);
  await expect(page.getByTestId('media-tile')).toBeVisible();
  const title = await page.getByLabel('Trip title').inputValue();
  const figures = await page
    .getByRole('group')
    .filter({ visible: true })
    .allInnerTexts();
  await backToTabs(page);
  const listed = await page.getByTestId('trip-list-card').innerText();
  await openTab(page, 'Map');
  await expect.poll(() => isFoggedAt(page, ROUTE.at(-2))).toBe(false);
  const fog = [];
  for (const place of FOG_SAMPLES) fog.push(await isFoggedAt(page, place));
  return {
    title,
    figures,
    listed,
    fog,
    media: await storedHashes(page, 'media'),
  };
}

test('check 11: a backup brings trips, fog and media back to a new install, but only with its passphrase', async ({
  page,
}) => {
  test.slow();
  await install(page);
  await recordTrip(page, ROUTE);
  await page.getByLabel('Trip title').fill('Along the Isar');
  const photoHash = await attachPhoto(page);
  const before = await lookAround(page);
  expect(before.media).toContain(photoHash);
  expect(before.fog).toEqual([false, true, false, true]);
  await openBackup(page);
  await connect(page);
  await setPassphrase(page);
  await backUp(page);
  await reviewScreen(page, 'backup-done');

  await reinstall(page);
  await openBackup(page);
  await connect(page);
  await button(page, 'Restore').click();
  await reviewScreen(page, 'backup-list');
  await button(page, 'Back').click();
  await chooseBackup(page);
  await restoreWith(page, 'not the passphrase');
  await expect(shown(page, 'Incorrect passphrase')).toBeVisible();
  await reviewScreen(page, 'backup-wrong');
  await backToTabs(page);
  await openTab(page, 'Trips');
  await expect(shown(page, /^No trips yet/)).toBeVisible();
  expect(await storedHashes(page, 'media')).toEqual([]);
  await openTab(page, 'Map');
  expect(await isFoggedAt(page, ROUTE.at(-2))).toBe(true);

  await openBackup(page);
  await chooseBackup(page);
  await restoreWith(page, PASSPHRASE);
  await expect(shown(page, 'Backup restored')).toBeVisible();
  await choose(page, 'OK');
  expect(await lookAround(page)).toEqual(before);
  await page.reload();
  await expect(button(page, 'Start Trip')).toBeVisible();
  expect(await lookAround(page)).toEqual(before);
});

test('the storage saver moves an original, which opens after a restore and comes back', async ({
  page,
  context,
}) => {
  test.slow();
  const saver = page.getByRole('switch', { name: 'Storage saver' });
  await install(page);
  await recordTrip(page, ROUTE.slice(0, 4));
  const photoHash = await attachPhoto(page);
  await backToTabs(page);
  await openBackup(page);
  await connect(page);
  await setPassphrase(page);
  await saver.click();
  await expect(async () =>
    expect(await storedHashes(page, 'media')).toHaveLength(1)
  ).toPass();
  await backUp(page);

  await reinstall(page);
  await openBackup(page);
  await connect(page);
  await chooseBackup(page);
  await restoreWith(page, PASSPHRASE);
  await choose(page, 'OK');
  await openCard(page);
  await context.setOffline(true);
  await page.getByTestId('media-tile').click();
  await expect(shown(page, 'Original unavailable offline')).toBeVisible();
  await context.setOffline(false);
  await button(page, 'Try again').click();
  await expect(button(page, 'Share')).toBeEnabled();
  expect(await storedHashes(page, 'cache')).toEqual([photoHash]);

  await backToTabs(page);
  await openBackup(page);
  await saver.click();
  await button(page, /^Bring originals back/).scrollIntoViewIfNeeded();
  await reviewScreen(page, 'backup-saver');
  await button(page, /^Bring originals back/).click();
  await expect(async () =>
    expect(await storedHashes(page, 'media')).toContain(photoHash)
  ).toPass();
});
