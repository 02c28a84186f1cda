import { offsetBy } from '@/shared/geo/sphere';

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
  reviewScreen,
  shown,
  startTrip,
} from './support/journey';

const LAKE = offsetBy(MUNICH, 800, 0);
const toLake = straightRoute(MUNICH, { eastM: 800, stepM: 80 });
const onward = straightRoute(LAKE, { northM: 640, stepM: 80 });

/** Ten minutes at the lake. */
const rest = (page) =>
  walk(
    page,
    Array.from({ length: 12 }, (_, step) =>
      offsetBy(LAKE, 0, step % 2 ? 0 : 1)
    ),
    { stepS: 50 }
  );

const shownFigure = (page, label) =>
  figure(page, label).filter({ visible: true });

async function expectFigures(page, distance, duration) {
  await expect(shownFigure(page, 'Distance')).toHaveText(distance);
  await expect(shownFigure(page, 'Duration')).toHaveText(duration);
}

async function dragHandle(page, name, toShare) {
  const bar = await page.getByTestId('span-slider').boundingBox();
  const handle = await page
    .getByRole('slider', { name, exact: true })
    .boundingBox();
  const y = handle.y + handle.height / 2;
  await page.mouse.move(handle.x + handle.width / 2, y);
  await page.mouse.down();
  // Each handle lies just outside the span.
  const leftPx = bar.x + handle.width * (name === 'Start' ? 0.5 : 1.5);
  await page.mouse.move(leftPx + toShare * (bar.width - 2 * handle.width), y, {
    steps: 5,
  });
  await page.mouse.up();
}

async function fromMenu(page, name) {
  await button(page, 'More').click();
  await choose(page, name);
}

test('forgot Finish: the card is trimmed to the stop, and can be widened again', async ({
  page,
}) => {
  await install(page);
  await startTrip(page);
  await walk(page, toLake, { stepS: 30 });
  await rest(page);
  await walk(page, onward, { stepS: 15 });
  await finishTrip(page);
  await expectFigures(page, '1.44 km', /^17 min/);

  await fromMenu(page, 'Adjust start and end');
  await expect(button(page, 'Save')).toBeDisabled();
  await dragHandle(page, 'End', 0.43);
  await expectFigures(page, '800 m', /^5 min/);
  await reviewScreen(page, 'adjust');
  const settled = await shownFigure(page, 'Duration').textContent();
  await button(page, 'End later').click();
  await expect(shownFigure(page, 'Duration')).not.toHaveText(settled);
  await button(page, 'End earlier').click();
  await button(page, 'Save').click();
  await expect(page.getByLabel('Trip title')).toBeVisible();
  await expectFigures(page, '800 m', settled);

  await fromMenu(page, 'Adjust start and end');
  await dragHandle(page, 'End', 1);
  await button(page, 'Save').click();
  await expect(page.getByLabel('Trip title')).toBeVisible();
  await expectFigures(page, '1.44 km', /^17 min/);
});

test('forgot Start: a part of always-on becomes a card, and Delete gives it back', async ({
  page,
}) => {
  await install(page);
  await openTab(page, 'Trips');
  await reviewScreen(page, 'trips-make');
  await button(page, 'Make a trip').click();
  await expect(shown(page, 'No always-on footprints yet')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Map');
  await button(page, 'Always-on Off').click();
  await choose(page, 'Turn on');
  await expect(button(page, 'Always-on On')).toBeVisible();
  await page.waitForFunction(() => window.fixDelivery.size > 0);
  await standAt(page, offsetBy(MUNICH, 0, 0.1));
  await walk(page, toLake, { stepS: 30 });
  await rest(page);
  await walk(page, onward, { stepS: 30 });

  await openTab(page, 'Trips');
  await button(page, 'Make a trip').click();
  await expect(shownFigure(page, 'Distance')).toHaveText('1.44 km');
  await dragHandle(page, 'Start', 0.66);
  await expectFigures(page, '640 m', /^4 min/);
  await reviewScreen(page, 'make');
  await button(page, 'Make trip').click();
  await expect(page.getByLabel('Trip title')).toBeVisible();
  await expectFigures(page, '640 m', /^4 min/);

  await fromMenu(page, 'Delete trip');
  await expect(
    shown(page, 'goes back to your everyday footprints')
  ).toBeVisible();
  await choose(page, 'Delete trip');
  await expect(shown(page, 'No trips yet')).toBeVisible();
  await button(page, 'Make a trip').click();
  await expect(shownFigure(page, 'Distance')).toHaveText('1.44 km');
});

test('Finish by mistake: the trip goes on after a pause, and links to its own day', async ({
  page,
}) => {
  await install(page);
  await recordTrip(page, [MUNICH, ...toLake], 30);
  await page.clock.fastForward('20:00');
  await button(page, 'More').click();
  await reviewScreen(page, 'card-menu');
  await choose(page, 'Continue this trip');
  await choose(page, 'Continue trip');
  await expect(shown(page, 'GPS good')).toBeVisible();
  await walk(page, onward, { stepS: 30 });
  await finishTrip(page);
  await expectFigures(page, '1.44 km', /^9 min/);

  await button(page, 'Back').click();
  await page.clock.fastForward('48:00:00');
  await recordTrip(page, onward.slice(-3).reverse());
  await button(page, 'Back').click();
  await openTab(page, 'Trips');
  await page.getByRole('button', { name: /Tuesday/ }).click();
  await button(page, 'More').click();
  await expect(button(page, 'Continue this trip')).toHaveCount(0);
  await choose(page, 'Edit footprints');
  await expect(button(page, /Tue.*9/)).toBeVisible();
  await expect(button(page, 'Later day')).toBeEnabled();
});
