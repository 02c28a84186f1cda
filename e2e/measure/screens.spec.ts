import { expect } from '../support/fixtures';
import { button, onboard, openTab, reviewScreen } from '../support/journey';
import { loadHistory } from './loadHistory';
import { test } from './onDisk';

const REPEATS = 5;

async function medianMs(act, undo = async () => {}) {
  const timesMs = [];
  for (let repeat = 0; repeat < REPEATS; repeat += 1) {
    const startMs = performance.now();
    await act();
    timesMs.push(Math.round(performance.now() - startMs));
    await undo();
  }
  return timesMs.sort((a, b) => a - b)[(REPEATS - 1) / 2];
}

for (const history of ['day', 'decade']) {
  test(`screens with a ${history} of history`, async ({ page }) => {
    test.setTimeout(900_000);
    await loadHistory(page, history);
    await onboard(page, 'Not now');
    const appears = (selector, pattern = '') =>
      page.waitForFunction(
        ([css, text]) =>
          [...document.querySelectorAll(css)].some(
            (node) =>
              node.checkVisibility() && new RegExp(text).test(node.textContent)
          ),
        [selector, pattern],
        { polling: 5 }
      );
    const tap = (locator) => locator.dispatchEvent('click');
    const relaunch = async () => {
      await page.reload({ waitUntil: 'commit' });
      await appears('[data-testid=explored-share]', '[1-9]');
    };
    const settle = async () => {
      await relaunch();
      await page.waitForTimeout(2000);
    };

    const figures = { history, launchToFogMs: await medianMs(relaunch) };
    await settle();
    figures.listMs = await medianMs(async () => {
      await tap(page.getByRole('tab', { name: 'Trips' }));
      await appears('[data-testid=trip-list-card]');
    }, settle);
    await openTab(page, 'Trips');
    figures.cardMs = await medianMs(
      async () => {
        await tap(page.getByTestId('trip-list-card').first());
        await appears('[aria-label^="Distance: "]');
      },
      () => button(page, 'Back').click()
    );
    console.log(JSON.stringify(figures));

    await reviewScreen(page, `${history}-list`);
    await openTab(page, 'Map');
    await page.getByLabel('Fog map').focus();
    for (const [view, zoomsOut] of Object.entries({
      street: 0,
      city: 4,
      country: 6,
      world: 4,
    })) {
      for (let step = 0; step < zoomsOut; step += 1) {
        await page.keyboard.press('-');
        await page.waitForTimeout(600);
      }
      await expect(page.getByTestId('explored-share')).toHaveText(/[1-9]/);
      await reviewScreen(page, `${history}-${view}`);
    }
  });
}
