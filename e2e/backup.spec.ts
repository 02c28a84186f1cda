import { offsetBy } from '@/shared/geo/sphere';
import { DAY_MS } from '@/shared/time/clock';

import {
  attachPhoto,
  backToTabs,
  backUp,
  chooseBackup,
  connect,
  holdDrive,
  openBackup,
  openCard,
  PASSPHRASE,
  reinstall,
  removeFromDrive,
  restoreWith,
  setPassphrase,
  setUpWithPhoto,
  storedHashes,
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
  openTab,
  recordTrip,
  reviewScreen,
  shown,
  startTrip,
} from './support/journey';

const ROUTE = [
  MUNICH,
  ...straightRoute(MUNICH, { eastM: 320, northM: 0, stepM: 40 }),
];

const FOG_SAMPLES = [-3, -2].flatMap((index) => [
  ROUTE.at(index),
  offsetBy(ROUTE.at(index), 0, 90),
]);

const saverSwitch = (page) =>
  page.getByRole('switch', { name: 'Storage saver' });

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
  const release = await holdDrive(page, 'put');
  await button(page, 'Back up now').click();
  await expect(
    page.getByRole('progressbar', { name: 'Backing up' })
  ).toBeVisible();
  await reviewScreen(page, 'backup-progress');
  await button(page, 'Cancel').click();
  await release();
  await expect(button(page, 'Back up now')).toBeEnabled();
  await expect(shown(page, 'Never')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(shown(page, 'No backups on this drive')).toBeVisible();
});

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

test('the saver shows when it has stopped, and what it moves is back after a reinstall, with no backup made by hand', async ({
  page,
  context,
}) => {
  test.slow();
  const saver = saverSwitch(page);
  const photoHash = await setUpWithPhoto(page, ROUTE.slice(0, 4));
  async function expectState(label, detail) {
    await expect(shown(page, new RegExp(`^${label}$`))).toBeVisible();
    await page.setViewportSize({ width: 320, height: 568 });
    await shown(page, detail).scrollIntoViewIfNeeded();
    await reviewScreen(page, label.toLowerCase().replaceAll(' ', '-'));
  }
  const release = await holdDrive(page, 'put');
  await saver.click();
  await expectState('Saver working', 'Keep the app open.');
  await button(page, 'Cancel').click();
  await release();
  await expectState('Saver paused', '1 original still to move.');
  await context.setOffline(true);
  await button(page, 'Resume').click();
  await expectState('Saver stopped', 'The drive cannot be reached');
  expect(await storedHashes(page, 'media')).toContain(photoHash);
  await context.setOffline(false);
  await expectState('Nothing left to move', 'Media on this phone');
  expect(await storedHashes(page, 'media')).toHaveLength(1);

  await openCard(page);
  const laterHash = await attachPhoto(page);
  await backToTabs(page);
  await openBackup(page);
  await expectState('Saver waiting', 'at most once a day');
  await button(page, 'Run now').click();
  await expect(shown(page, 'Nothing left to move')).toBeVisible();
  expect(await storedHashes(page, 'media')).not.toContain(laterHash);

  await reinstall(page);
  await openBackup(page);
  await connect(page);
  await chooseBackup(page);
  await restoreWith(page, PASSPHRASE);
  await choose(page, 'OK');
  await openCard(page);
  await context.setOffline(true);
  await page.getByTestId('media-tile').first().click();
  await expect(shown(page, 'Original unavailable offline')).toBeVisible();
  await context.setOffline(false);
  await expect(button(page, 'Share')).toBeEnabled();
  expect(await storedHashes(page, 'cache')).toEqual([photoHash]);

  await backToTabs(page);
  await openBackup(page);
  await saver.click();
  await button(page, /^Bring originals back/).scrollIntoViewIfNeeded();
  await reviewScreen(page, 'backup-saver');
  await button(page, /^Bring originals back/).click();
  await expect(async () =>
    expect(await storedHashes(page, 'media')).toEqual(
      expect.arrayContaining([photoHash, laterHash])
    )
  ).toPass();
});

test('a backup and a restore say which trip has lost its original', async ({
  page,
}) => {
  test.slow();
  await setUpWithPhoto(page, ROUTE.slice(0, 4));
  await saverSwitch(page).click();
  await expect(shown(page, 'Nothing left to move')).toBeVisible();
  await removeFromDrive(page, 'original-');
  const lack = shown(page, /^Your drive lacks 1 original .* affects “\w+/);

  await button(page, 'Back up now').click();
  await expect(lack).toBeVisible();
  await reviewScreen(page, 'backup-missing');
  await choose(page, 'OK');
  await expect(shown(page, /· Media missing$/)).toBeVisible();

  await reinstall(page);
  await openBackup(page);
  await connect(page);
  await chooseBackup(page);
  await restoreWith(page, PASSPHRASE);
  await expect(shown(page, 'Restored, with media missing')).toBeVisible();
  await expect(lack).toBeVisible();
  await reviewScreen(page, 'restore-missing');
});

test('restoring an older backup asks about its replaced passphrase, and "Last backup" stays the newest', async ({
  page,
}) => {
  test.slow();
  await install(page);
  await openBackup(page);
  await connect(page);
  await setPassphrase(page);
  await backUp(page);
  await page.clock.fastForward(DAY_MS);
  await setPassphrase(page, 'the later passphrase');
  await backUp(page);

  await reinstall(page);
  await openBackup(page);
  await connect(page);
  await chooseBackup(page);
  const release = await holdDrive(page, 'match');
  await restoreWith(page, PASSPHRASE);
  await button(page, 'Back').click();
  await reviewScreen(page, 'restore-stop');
  await choose(page, 'Keep restoring');
  await release();
  await choose(page, 'OK');
  await expect(shown(page, 'Which passphrase from now on?')).toBeVisible();
  await reviewScreen(page, 'restore-passphrase');
  await choose(page, 'Decide later');
  await expect(button(page, 'Back up now')).toBeDisabled();
  await expect(shown(page, /10.* · Another install$/)).toBeVisible();
  await reviewScreen(page, 'restore-undecided');

  await chooseBackup(page);
  await restoreWith(page, PASSPHRASE);
  await choose(page, 'OK');
  await choose(page, 'Set another passphrase');
  await expect(page.getByLabel('New passphrase')).toBeVisible();
  await button(page, 'Back').click();

  await chooseBackup(page);
  await restoreWith(page, PASSPHRASE);
  await choose(page, 'OK');
  await choose(page, 'Use the one I entered');
  await backUp(page);
});

test('after two weeks Trips says what is not backed up, until it is put off or backed up', async ({
  page,
}) => {
  test.slow();
  const notice = shown(page, '1 trip not backed up');
  async function openTripsAfter(days) {
    await page.clock.fastForward(days * DAY_MS);
    await backToTabs(page);
    await openTab(page, 'Trips');
    await expect(page.getByTestId('trip-list-card')).toBeVisible();
  }
  await install(page);
  await recordTrip(page, ROUTE.slice(0, 4));
  await openTripsAfter(13);
  await expect(notice).toBeHidden();
  await openTripsAfter(2);
  await expect(notice).toBeVisible();
  await reviewScreen(page, 'backup-reminder');
  await button(page, 'Remind me in two weeks').click();
  await expect(notice).toBeHidden();

  await openTripsAfter(15);
  await button(page, 'Back up').click();
  await connect(page);
  await setPassphrase(page);
  await expect(shown(page, /The three newest are kept/)).toBeVisible();
  await backUp(page);
  await openTripsAfter(15);
  await expect(notice).toBeHidden();

  await openTab(page, 'Settings');
  await button(page, 'Delete all data').click();
  await expect(shown(page, /Your drive is disconnected/)).toBeVisible();
  await reviewScreen(page, 'erase-question');
});
