import { offsetBy } from '@/shared/geo/sphere';

import {
  expect,
  foggedShare,
  isFoggedAt,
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

const eastward = (eastM, stepM = 20) =>
  straightRoute(MUNICH, { eastM, northM: 0, stepM });
// Beside the route, where its line does not cover the map.
const beside = (eastM) => offsetBy(MUNICH, eastM, 14);

test('check 1: a 300 m walk clears a corridor and gives its card, and both survive a reload', async ({
  page,
}) => {
  await install(page);
  await expect.poll(() => isFoggedAt(page, beside(150))).toBe(true);
  await recordTrip(page, [MUNICH, ...eastward(300)]);
  await expect(figure(page, 'Distance')).toHaveText('300 m');
  await expect(page.getByLabel('Trip title')).toHaveValue(
    'Tuesday morning in Bavaria'
  );

  await page.reload();
  await expect
    .poll(() => isFoggedAt(page, offsetBy(MUNICH, 150, 150)))
    .toBe(true);
  for (const eastM of [60, 150, 240]) {
    await expect
      .poll(() => isFoggedAt(page, offsetBy(MUNICH, eastM, 0)))
      .toBe(false);
  }
  await expect(page.getByTestId('explored-share')).toHaveText(/[1-9].*%/);
  await reviewScreen(page, 'map');
  await openTab(page, 'Trips');
  await expect(page.getByTestId('trip-list-card')).toContainText(
    /300 m · [34] min/
  );
});

test('check 2: a fix 2 km off after 3 s adds no distance and clears no fog', async ({
  page,
}) => {
  const stray = offsetBy(MUNICH, 100, 2000);
  await install(page);
  await startTrip(page);
  await walk(page, eastward(100), { stepS: 15 });
  await walk(page, [stray], { stepS: 3 });
  await walk(page, eastward(200).slice(5), { stepS: 15 });
  await finishTrip(page);
  await expect(figure(page, 'Distance')).toHaveText('200 m');

  await standAt(page, stray);
  await page.reload();
  await expect(async () =>
    expect(await isFoggedAt(page, offsetBy(stray, 100, 0))).toBe(true)
  ).toPass();
  await expect(page.getByTestId('explored-share')).toHaveText('0%');
});

test('check 4: ten minutes, a five-minute pause and five more make 15 min', async ({
  page,
}) => {
  await install(page);
  await startTrip(page);
  await page.clock.fastForward('10:00');
  await expect(shown(page, /No GPS signal for 10 min/)).toBeVisible();
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await page.clock.fastForward('05:00');
  await expect(figure(page, 'Elapsed')).toHaveText(/^10:\d\d$/);
  await button(page, 'Resume').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await page.clock.fastForward('05:00');
  await finishTrip(page);
  await expect(figure(page, 'Duration')).toHaveText('15 min');
  await expect(shown(page, /^5 min$/)).toBeVisible();
});

test('check 12: with the tiles gone, recording and fog work under a banner', async ({
  page,
  tileServer,
}) => {
  await install(page);
  await expect.poll(() => showsTiles(page)).toBe(true);
  await tileServer.takeDown();
  await startTrip(page);
  await page.context().setOffline(true);
  await expect(shown(page, 'Map needs internet').last()).toBeVisible();
  await walk(page, eastward(200), { stepS: 15 });
  await expect(figure(page, 'Distance')).toHaveText('200 m');
  await expect
    .poll(() => isFoggedAt(page, offsetBy(MUNICH, 100, 120)))
    .toBe(true);
  await expect.poll(() => isFoggedAt(page, beside(100))).toBe(false);
  expect(await showsTiles(page)).toBe(false);
  await reviewScreen(page, 'active-offline');

  await page.context().setOffline(false);
  await tileServer.bringBack();
  await page.clock.fastForward('00:40');
  await expect(shown(page, 'Map needs internet')).toHaveCount(0);
});

test('a reload comes back to the same trip, recording or paused', async ({
  page,
}) => {
  await install(page);
  await startTrip(page);
  await walk(page, eastward(100), { stepS: 24 });
  await expect(figure(page, 'Distance')).toHaveText('100 m');
  await page.reload();
  await expect(figure(page, 'Elapsed')).toHaveText(/^2:\d\d$/);
  await expect(shown(page, 'GPS good')).toBeVisible();
  await walk(page, eastward(200).slice(5), { stepS: 24 });
  await expect(figure(page, 'Distance')).toHaveText('200 m');
  await reviewScreen(page, 'active');

  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  const elapsed = await figure(page, 'Elapsed').textContent();
  await page.clock.fastForward('20:00');
  await page.reload();
  await expect(button(page, 'Resume')).toBeVisible();
  await expect(figure(page, 'Elapsed')).toHaveText(elapsed);
  await reviewScreen(page, 'active-paused');

  await button(page, 'Back').click();
  await expect(button(page, /Trip paused/)).toBeVisible();
  await openTab(page, 'Trips');
  await button(page, /Trip paused/).click();
  await expect(button(page, 'Resume')).toBeVisible();
});

test('a forgotten trip can end at the last movement', async ({ page }) => {
  await install(page);
  await startTrip(page);
  await walk(page, eastward(200), { stepS: 30 });
  await page.clock.fastForward('03:00:00');
  await button(page, 'Finish').click();
  await expect(page.getByRole('dialog')).toContainText(
    'No movement has been recorded for 3 h'
  );
  await reviewScreen(page, 'finish');
  await choose(page, /^End at last movement/);
  await expect(figure(page, 'Duration')).toHaveText(/^5 min/);
  await expect(figure(page, 'Distance')).toHaveText('200 m');
});

test('check 3: always-on pauses for an hour, records nothing then, and comes back by itself', async ({
  page,
}) => {
  const northOf = (northM) =>
    straightRoute(offsetBy(MUNICH, 0, northM), {
      eastM: 200,
      northM: 0,
      stepM: 20,
    });
  await install(page);
  await button(page, 'Always-on Off').click();
  await choose(page, 'Turn on');
  await expect(
    shown(page, 'Always-on only records with the app open.')
  ).toBeVisible();
  await button(page, 'Always-on On').click();
  await choose(page, 'Pause 1 h');
  await expect(button(page, 'Always-on Paused until 10:00')).toBeVisible();
  await walk(page, northOf(-150), { stepS: 15 });
  await reviewScreen(page, 'map-paused');

  await page.clock.fastForward('01:00:00');
  await expect(button(page, 'Always-on On')).toBeVisible();
  await walk(page, northOf(120), { stepS: 15 });
  await expect
    .poll(() => isFoggedAt(page, offsetBy(MUNICH, 100, 120)))
    .toBe(false);
  expect(await isFoggedAt(page, offsetBy(MUNICH, 100, -150))).toBe(true);
});

test('without location the map still opens, says how to allow it, and the demo gives a card', async ({
  page,
}) => {
  await page.context().grantPermissions([]);
  await page.goto('/');
  await expect(button(page, 'Continue')).toBeVisible();
  await reviewScreen(page, 'onboarding');
  await button(page, 'Continue').click();
  await reviewScreen(page, 'onboarding-location');
  await button(page, 'Allow location').click();
  await expect(
    shown(page, /Recording is off. Allow precise location/)
  ).toBeVisible();
  await expect(button(page, 'Start Trip')).toBeDisabled();
  await reviewScreen(page, 'map-refused');

  await button(page, 'Play a demo walk').click();
  await expect(page.getByLabel('Trip title')).toHaveValue('Demo walk', {
    timeout: 60_000,
  });
  await expect(figure(page, 'Distance')).toHaveText(/^1\.\d\d km$/);
  await expect.poll(() => foggedShare(page)).toBeGreaterThan(0.5);
  await reviewScreen(page, 'card-walk');
});

test('a second tab is told that the first holds the data', async ({
  page,
  context,
}) => {
  await install(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(shown(second, 'Fog Map is open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expect(button(second, 'Start Trip')).toBeVisible();
});

test('Delete all data asks first, ends the recording and brings the fog back', async ({
  page,
}) => {
  await install(page);
  await startTrip(page);
  await walk(page, eastward(200), { stepS: 15 });
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await reviewScreen(page, 'settings');
  await button(page, 'Delete all data').click();
  await choose(page, 'Delete everything');
  await choose(page, 'OK');
  await openTab(page, 'Map');
  await expect(button(page, 'Start Trip')).toBeVisible();
  await expect(page.getByTestId('explored-share')).toHaveText('0%');
  await expect
    .poll(() => isFoggedAt(page, offsetBy(MUNICH, 100, 0)))
    .toBe(true);
});
