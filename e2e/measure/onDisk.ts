import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { guard, test as privateTest } from '../support/fixtures';

/**
 * A profile on disk, as people have. Playwright's own are private windows, where each
 * read or write of a database page is a message to another process.
 */
export const test = privateTest.extend({
  async context({ playwright, launchOptions }, provide) {
    const profile = mkdtempSync(join(tmpdir(), 'profile-'));
    const context = await playwright.chromium.launchPersistentContext(
      profile,
      launchOptions
    );
    await guard(context, provide).finally(async () => {
      await context.close();
      rmSync(profile, { recursive: true });
    });
  },
});
