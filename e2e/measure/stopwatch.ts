import type { Locator, Page } from '@playwright/test';

import { button } from '../support/journey';

/** Times actions on a page that has come to rest, from the tap to what shows their result. */
export function createStopwatch(page: Page) {
  const figures: Record<string, number> = {};
  return {
    figures,
    async time(name: string, act: () => Promise<unknown>, result?: Locator) {
      await page.waitForTimeout(1500);
      const startMs = performance.now();
      await act();
      await result?.first().waitFor({ timeout: 300_000 });
      figures[name] = Math.round(performance.now() - startMs);
    },
    tapping: (name: string | RegExp) => () =>
      button(page, name).first().click(),
  };
}
