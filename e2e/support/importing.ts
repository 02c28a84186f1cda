import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { button, openTab, shown } from './journey';

export async function openFromSettings(page: Page, row: string): Promise<void> {
  await openTab(page, 'Settings');
  await button(page, row).click();
}

export async function chooseFiles(
  page: Page,
  files: Record<string, string | Uint8Array>
): Promise<void> {
  const choosing = page.waitForEvent('filechooser');
  await button(page, /^Choose (other )?files$/).click();
  await (
    await choosing
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: '',
      buffer: Buffer.from(content),
    }))
  );
}

export const chooseFile = (
  page: Page,
  name: string,
  content: string | Uint8Array
): Promise<void> => chooseFiles(page, { [name]: content });

/** From the preview to the last step. */
export async function acceptImport(page: Page): Promise<void> {
  await button(page, 'Import').click();
  await expect(shown(page, /^Imported [\d,]+ tracks?$/)).toBeVisible({
    timeout: 60_000,
  });
}

/** From the preview back to Settings. */
export async function finishImport(page: Page): Promise<void> {
  await acceptImport(page);
  await button(page, 'Back').click();
}
