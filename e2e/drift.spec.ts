import { offsetBy } from '@/shared/geo/sphere';

import {
  expect,
  isFoggedAt,
  standAt,
  straightRoute,
  test,
  walk,
} from './support/fixtures';
import {
  figure,
  finishTrip,
  install,
  MUNICH,
  reviewScreen,
  startTrip,
} from './support/journey';

test('a walk with a cached first fix, a stray and a café gives the right card', async ({
  page,
}) => {
  const cached = offsetBy(MUNICH, 0, 700);
  const stray = offsetBy(MUNICH, 200, 300);
  const cafe = offsetBy(MUNICH, 300, 0);
  const street = straightRoute(MUNICH, { eastM: 600, stepM: 20 });
  const wander = Array.from({ length: 30 }, (_, turn) =>
    offsetBy(cafe, 14 * Math.sin(turn * 2.4), 14 * Math.cos(turn * 2.4))
  );

  await install(page, cached);
  await startTrip(page);
  await walk(page, [MUNICH, ...street.slice(0, 10)], { stepS: 15 });
  await expect(figure(page, 'Distance')).toHaveText('200 m');
  await walk(page, [stray, offsetBy(stray, 3, 0)], { stepS: 5 });
  await walk(page, street.slice(10, 15), { stepS: 15 });
  await expect(figure(page, 'Distance')).toHaveText('300 m');
  await walk(page, [...wander, cafe], { stepS: 30, accuracyM: 20 });
  await expect(figure(page, 'Distance')).toHaveText(/^3[01]\d m$/);
  await walk(page, street.slice(15), { stepS: 15 });
  await finishTrip(page);
  await expect(figure(page, 'Distance')).toHaveText(/^6[012]\d m$/);
  await reviewScreen(page, 'card-after-drift');

  for (const place of [cached, stray]) {
    await standAt(page, offsetBy(place, 0, 100));
    await page.reload();
    await expect.poll(() => isFoggedAt(page, place)).toBe(true);
  }
});
