import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { button, choose, shown } from './journey';

export const PASSPHRASE = 'crème brûlée 東京';

export async function connect(page: Page): Promise<void> {
  await button(page, /^Stand-in drive/).click();
  await expect(shown(page, /^Connected/)).toBeVisible();
}

export async function setPassphrase(page: Page): Promise<void> {
  await button(page, 'Set a passphrase').click();
  await page.getByLabel('New passphrase').fill(PASSPHRASE);
  await page.getByLabel('Repeat it').fill(PASSPHRASE);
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

export async function chooseBackup(page: Page): Promise<void> {
  await button(page, 'Restore').click();
  await button(page, /Another install$/).click();
}
