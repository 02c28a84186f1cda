import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { button, openTab, shown } from './journey';

export async function openFromSettings(page: Page, row: string): Promise<void> {
  await openTab(page, 'Settings');
  await button(page, row).click();
}

export async function chooseFile(
  page: Page,
  name: string,
  content: string | Uint8Array
): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^Choose (a|another) file$/).click();
  const buffer = Buffer.from(content);
  await (await choosing).setFiles({ name, mimeType: '', buffer });
}

/** From the preview back to Settings. */
export async function finishImport(page: Page): Promise<void> {
  await button(page, 'Import').click();
  await expect(shown(page, /^Imported [\d,]+ points?$/)).toBeVisible();
  await button(page, 'Done').click();
}
