import { typeScalePx } from '@/shared/ui/tokens';

import { expect, standAt, straightRoute, test, walk } from './support/fixtures';
import {
  button,
  choose,
  figure,
  finishTrip,
  install,
  MUNICH,
  openTab,
  recordTrip,
  shown,
  startTrip,
} from './support/journey';

const ROUTE = [MUNICH, ...straightRoute(MUNICH, { eastM: 120, stepM: 40 })];

/** Runs the taps with the page's clock held, as if they came within an instant. */
async function inAnInstant(page, taps) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await taps();
  await page.clock.resume();
}

/** Taps where the button is, whatever would take the touch there. */
async function tapOn(page, locator) {
  await expect(async () => {
    await page.clock.runFor(10);
    expect(await locator.isEnabled({ timeout: 100 })).toBe(true);
  }).toPass({ intervals: [500] });
  await locator.click({ force: true });
}

test('the second tap of a double tap answers no question and undoes no pause', async ({
  page,
}) => {
  await install(page);
  await startTrip(page);
  await inAnInstant(page, async () => {
    await button(page, 'Pause').click();
    await tapOn(page, button(page, 'Resume'));
  });
  await button(page, 'Finish').click({ trial: true });
  await expect(shown(page, 'Trip paused')).toBeVisible();
  await finishTrip(page);
  await button(page, 'Back').click();

  await openTab(page, 'Settings');
  await inAnInstant(page, async () => {
    await button(page, 'Delete all data').click();
    await tapOn(page, button(page, 'Delete everything'));
  });
  await choose(page, 'Cancel');
  await openTab(page, 'Trips');
  await expect(page.getByTestId('trip-list-card')).toHaveCount(1);
});

test('typing replaces the default title, and leaving it alone keeps it', async ({
  page,
}) => {
  await install(page);
  await recordTrip(page, ROUTE);
  const title = page.getByLabel('Trip title');
  await title.click();
  await title.blur();
  await expect(title).toHaveValue('Tuesday morning in Bavaria');
  await title.click();
  await page.keyboard.type('Paris');
  await expect(title).toHaveValue('Paris');
});

test('a permission lost in mid-trip is named, and recording resumes with it', async ({
  page,
  context,
}) => {
  await install(page);
  await startTrip(page);
  await context.clearPermissions();
  await expect(shown(page, /^Recording is off/)).toBeVisible();
  await expect(shown(page, 'No location')).toBeVisible();
  await page.waitForFunction(() => window.fixDelivery.size === 0);
  await context.grantPermissions(['geolocation']);
  await page.waitForFunction(() => window.fixDelivery.size > 0);
  await standAt(page, MUNICH);
  await expect(shown(page, 'GPS good')).toBeVisible();
  await walk(page, ROUTE.slice(1), { stepS: 30 });
  await expect(figure(page, 'Distance')).toHaveText('120 m');
});

/** The words that are broken over two lines or run off the screen. One of over 12 letters may have to break. */
function readSpoiledWords(page) {
  return page.evaluate(() => {
    const spoiled = [];
    const texts = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT
    );
    for (let node; (node = texts.nextNode());) {
      if (!node.parentElement.checkVisibility()) continue;
      for (const { 0: word, index } of node.data.matchAll(/\b[\w:]{1,12}\b/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const [first, second] = range.getClientRects();
        if (second || first?.left < 0 || first?.right > innerWidth)
          spoiled.push(word);
      }
    }
    return spoiled;
  });
}

test('at twice the text size, no word is broken or cut off', async ({
  page,
}) => {
  // The browser build fixes the scale at 1, and a phone scales the text itself.
  await page.route('**/*.js', async (route) => {
    const script = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: script.replaceAll('fontScale:1,', 'fontScale:2,'),
    });
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await install(page);
  await page.addStyleTag({
    content: Object.entries(typeScalePx)
      .map(
        ([name, [sizePx, linePx]]) =>
          `.text-${name}:not([role=tab] *) { font-size: ${2 * sizePx}px; line-height: ${2 * linePx}px }`
      )
      .join(''),
  });
  async function review(name) {
    expect(await readSpoiledWords(page), name).toEqual([]);
    if (process.env.SCREENSHOTS)
      await page.screenshot({
        path: `${process.env.SCREENSHOTS}/large-${name}.png`,
      });
  }

  await review('map');
  await startTrip(page);
  await walk(page, ROUTE.slice(1), { stepS: 30 });
  await page.clock.fastForward('01:10:00');
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await review('active');
  await finishTrip(page);
  await shown(page, 'New ground').scrollIntoViewIfNeeded();
  await review('card');
  await button(page, 'Back').click();
  await openTab(page, 'Trips');
  await expect(page.getByTestId('trip-list-card')).toBeVisible();
  await review('list');
  await openTab(page, 'Footprints');
  await button(page, /^Germany/).scrollIntoViewIfNeeded();
  await review('footprints');
  await openTab(page, 'Settings');
  await shown(page, 'Units').scrollIntoViewIfNeeded();
  await review('settings');
  for (const [name, sign] of [
    ['Edit Footprints', /segment/],
    ['Import Footprints', 'Choose files'],
    ['Backup & Storage', 'Back up now'],
  ]) {
    await button(page, name).click();
    await expect(shown(page, sign).first()).toBeVisible();
    await review(name.split(' ')[0].toLowerCase());
    await button(page, 'Back').click();
  }
});
