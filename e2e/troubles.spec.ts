import { offsetBy } from '@/shared/geo/sphere';

import { expect, standAt, straightRoute, test, walk } from './support/fixtures';
import {
  button,
  choose,
  figure,
  finishTrip,
  install,
  MUNICH,
  reviewScreen,
  shown,
  startTrip,
} from './support/journey';
import { showsRouteAt } from './support/mapPixels';

const ROUTE = straightRoute(MUNICH, { eastM: 200, northM: 0, stepM: 20 });

test('a clock set a day forward in mid-trip changes neither the timer nor the card', async ({
  page,
}) => {
  await install(page);
  await startTrip(page);
  await walk(page, ROUTE.slice(0, 5), { stepS: 24 });
  await page.clock.setSystemTime(
    (await page.evaluate(() => Date.now())) + 86_400_000
  );
  await page.waitForTimeout(1000);
  await expect(figure(page, 'Elapsed')).toHaveText(/^2:\d\d$/);
  await walk(page, ROUTE.slice(5), { stepS: 24 });
  await finishTrip(page);
  await expect(figure(page, 'Duration')).toHaveText(/^[45] min/);
  await expect(figure(page, 'Distance')).toHaveText('200 m');
});

test('the screens say when recording was stopped, and when it has no permission', async ({
  page,
}) => {
  await install(page);
  await button(page, 'Always-on Off').click();
  await choose(page, 'Turn on');
  await startTrip(page);
  await walk(page, ROUTE, { stepS: 15 });
  await expect(figure(page, 'Distance')).toHaveText('200 m');
  await page.goto('about:blank');
  await page.clock.fastForward('20:00');
  await page.goto('/');
  await expect(
    shown(page, /Recording stopped .* missed 20 min/).last()
  ).toBeVisible();
  await reviewScreen(page, 'active-interrupted');
  await button(page, 'OK').last().click();
  await expect(shown(page, /Recording stopped/)).toHaveCount(0);

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await expect(shown(page, 'Not recording')).toBeVisible();
  await reviewScreen(page, 'active-refused');
  await button(page, 'Back').click();
  await expect(button(page, 'Always-on Needs location')).toBeVisible();
  await reviewScreen(page, 'map-withdrawn');
});

test('the dot ignores a stray fix, and goes while the trip is paused', async ({
  page,
}) => {
  const end = ROUTE.at(-1);
  await install(page);
  await startTrip(page);
  await walk(page, ROUTE, { stepS: 15 });
  await expect(figure(page, 'Distance')).toHaveText('200 m');
  await button(page, 'Back').click();
  await page.clock.fastForward(3000);
  await standAt(page, offsetBy(end, 0, 2000));
  await page.waitForTimeout(1500);
  // The Map tab draws no route, so its only coral is the dot.
  await expect.poll(() => showsRouteAt(page, end)).toBe(true);

  await walk(page, [end]);
  await button(page, /Trip in progress/).click();
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await reviewScreen(page, 'active-paused-dot');
  await button(page, 'Back').click();
  await expect.poll(() => showsRouteAt(page, end)).toBe(false);
});
