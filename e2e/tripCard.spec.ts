import { offsetBy } from '@/shared/geo/sphere';

import {
  expect,
  isFoggedAt,
  pixelOf,
  showsTiles,
  standAt,
  straightRoute,
  test,
  walk,
} from './support/fixtures';
import {
  button,
  choose,
  figure,
  finishTrip,
  install,
  MUNICH,
  openTab,
  recordTrip,
  reviewScreen,
  shown,
  startTrip,
} from './support/journey';
import { showsRouteAt } from './support/mapPixels';

const leg = (from, eastM, northM, stepM = 40) => [
  from,
  ...straightRoute(from, { eastM, northM, stepM }),
];

test('check 5: an eight-minute trip replays in about 30 s at 16×', async ({
  page,
}) => {
  await install(page);
  await recordTrip(page, leg(MUNICH, 640, 0), 30);
  await expect(figure(page, 'Duration')).toHaveText(/^8 min/);
  const progress = page.getByTestId('replay-progress');

  await page.getByRole('radio', { name: '16×' }).click();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await button(page, 'Play replay').click();
  await expect(progress).toHaveText('0:00 · 0 m');
  await page.clock.fastForward(15_000);
  await expect(progress).toHaveText(/^4:00 · 3[012]\d m$/);
  await page.clock.fastForward(14_500);
  await expect(button(page, 'Pause replay')).toBeVisible();
  await page.clock.fastForward(2500);
  await expect(button(page, 'Play replay')).toBeVisible();

  await page.getByRole('radio', { name: '4×' }).click();
  await button(page, 'Play replay').click();
  await expect(progress).toHaveText('0:00 · 0 m');
  await page.clock.fastForward(15_000);
  await expect(progress).toHaveText(/^1:00/);

  await page.clock.resume();
  await page.getByRole('slider').click();
  await expect(button(page, 'Play replay')).toBeVisible();
  await expect(progress).toHaveText(/^(3:5|4:[01])/);
  await reviewScreen(page, 'card-replay');

  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 4 });
  await page.mouse.up();
  await expect(progress).toHaveText('0:00 · 0 m');
  await expect
    .poll(() => showsRouteAt(page, offsetBy(MUNICH, 500, 0)))
    .toBe(true);
});

test('a title saves itself, units follow the setting, and delete restores only its own fog', async ({
  page,
}) => {
  const title =
    '東京の散歩 🗼 مرحبا <b>"; DROP TABLE trips; a title long enough to wrap';
  await install(page);
  await openTab(page, 'Trips');
  await expect(
    shown(page, 'No trips yet. Tap Start Trip on the map.')
  ).toBeVisible();
  await reviewScreen(page, 'list-empty');
  await button(page, 'Go to the map').click();
  await recordTrip(page, leg(MUNICH, 200, 0));
  await page.getByLabel('Trip title').fill(title);
  await reviewScreen(page, 'card-title');
  await button(page, 'Back').click();
  await recordTrip(page, [
    ...leg(MUNICH, 120, 0),
    ...leg(offsetBy(MUNICH, 120, 40), 0, 160),
  ]);
  await page.reload();

  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await openTab(page, 'Trips');
  const cards = page.getByTestId('trip-list-card');
  await expect(cards).toHaveText([
    /Tuesday morning in Bavaria.*0\.20 mi/,
    /東京の散歩 🗼.*DROP TABLE.*0\.12 mi/,
  ]);
  await reviewScreen(page, 'list');

  await cards.first().click();
  await button(page, 'More').click();
  await choose(page, 'Delete trip');
  await choose(page, 'Cancel');
  await button(page, 'More').click();
  await choose(page, 'Delete trip');
  await choose(page, 'Delete trip');
  await expect(cards).toHaveCount(1);
  await openTab(page, 'Map');
  await expect
    .poll(() => isFoggedAt(page, offsetBy(MUNICH, 120, 120)))
    .toBe(true);
  expect(await isFoggedAt(page, offsetBy(MUNICH, 60, 0))).toBe(false);
});

test('a subway ride says how much is a straight line', async ({ page }) => {
  await install(page);
  await startTrip(page);
  await walk(page, leg(MUNICH, 240, 80).slice(1), { stepS: 25 });
  for (const [eastM, northM] of [
    [1100, 500],
    [1900, 450],
    [2500, 1100],
  ]) {
    await page.clock.fastForward('02:00');
    await walk(page, leg(offsetBy(MUNICH, eastM, northM), 120, 40), {
      stepS: 10,
    });
  }
  await finishTrip(page);
  await expect(
    shown(
      page,
      /^2\.\d\d km of the distance is a straight line across lost GPS/
    )
  ).toBeVisible();
  await expect
    .poll(() => isFoggedAt(page, offsetBy(MUNICH, 1550, 300)))
    .toBe(true);
  await reviewScreen(page, 'card-subway');
});

test('a trip with no usable fix, over midnight, gets a sensible card', async ({
  page,
}) => {
  await install(page, MUNICH, new Date('2026-06-09T23:50:00+01:00'));
  await standAt(page, MUNICH, 200);
  await button(page, 'Start Trip').click();
  await expect(shown(page, 'GPS weak')).toBeVisible();
  await page.clock.fastForward('20:00');
  await finishTrip(page);
  await expect(figure(page, 'Distance')).toHaveText('0 m');
  await expect(shown(page, '9 Jun – 10 Jun 2026')).toBeVisible();
  await expect(
    shown(page, '100% of GPS readings were too poor to use.')
  ).toBeVisible();
  await expect(button(page, 'Play replay')).toHaveCount(0);
  await reviewScreen(page, 'card-empty');
});

test('a lunch is a stop, and tapping the leg after it frames that leg under a light veil', async ({
  page,
}) => {
  const cafe = offsetBy(MUNICH, 1200, 0);
  await install(page);
  await startTrip(page);
  await walk(page, leg(MUNICH, 1200, 0, 80).slice(1), { stepS: 40 });
  await page.clock.fastForward('45:00');
  await walk(page, leg(cafe, 0, 320).slice(1), { stepS: 30 });
  await finishTrip(page);
  await expect(figure(page, 'Moving time')).toHaveText(/^1[345] min/);
  await expect(button(page, /Stopped for 4[56] min/)).toBeVisible();
  await expect.poll(() => showsTiles(page)).toBe(true);
  await expect
    .poll(() => isFoggedAt(page, offsetBy(MUNICH, 600, 200)))
    .toBe(true);
  await reviewScreen(page, 'card-stop');

  await button(page, /km\/h|\/km/)
    .last()
    .click();
  await expect(page.getByTestId('replay-progress')).toHaveText(
    /^5[56]:\d\d · 1\.2\d km/
  );
  await expect
    .poll(async () => (await pixelOf(page, MUNICH)).x)
    .toBeLessThan(0);
  await expect
    .poll(() => showsRouteAt(page, offsetBy(cafe, 0, 200)))
    .toBe(true);
  await reviewScreen(page, 'card-leg');
  await button(page, 'Show the whole route').click();
  await expect
    .poll(() => showsRouteAt(page, offsetBy(MUNICH, 400, 0)))
    .toBe(true);
});
