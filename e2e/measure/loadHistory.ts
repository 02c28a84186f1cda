import { execFileSync } from 'node:child_process';

import type { Page } from '@playwright/test';

import { button } from '../support/journey';

/** Puts a benchmark history in place of the browser build's own. */
export async function loadHistory(page: Page, history: string): Promise<void> {
  const path = execFileSync(
    'node',
    ['tools/run.mjs', 'tools/bench/history/locate.ts', history],
    { encoding: 'utf8' }
  ).trim();
  await loadDatabase(page, path);
}

export async function loadDatabase(page: Page, path: string): Promise<void> {
  await page.goto('/');
  await button(page, 'Continue').waitFor();
  // A page of the same origin that does not hold the database open.
  await page.route('/blank', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<input type="file">' })
  );
  await page.goto('/blank');
  await page.locator('input').setInputFiles(path);
  await page.evaluate(async () => {
    // expo-sqlite keeps each file behind a header that names it.
    const HEADER_BYTES = 4096;
    const history = document.querySelector('input').files[0];
    const folder = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      const header = await (
        await handle.getFile()
      )
        .slice(0, HEADER_BYTES)
        .arrayBuffer();
      if (!new TextDecoder().decode(header).includes('fog-map.db\0')) continue;
      const writer = await handle.createWritable();
      await writer.write(new Blob([header, history]));
      // Marks the file as not using a write-ahead log, which the browser lacks.
      await writer.write({
        type: 'write',
        position: HEADER_BYTES + 18,
        data: new Uint8Array([1, 1]),
      });
      await writer.close();
    }
  });
}
