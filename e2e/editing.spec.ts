import { offsetBy } from '@/shared/geo/sphere';
import { colors } from '@/shared/ui/tokens';
import { gpxOf } from '@tools/support/trackFiles';

import {
  expect,
  isFoggedAt,
  pixelOf,
  standAt,
  straightRoute,
  test,
  walk,
} from './support/fixtures';
import {
  chooseFile,
  chooseFiles,
  finishImport,
  openFromSettings,
} from './support/importing';
import {
  button,
  choose,
  figure,
  install,
  MUNICH,
  openTab,
  recordTrip,
  reviewScreen,
  shown,
} from './support/journey';
import { colorsAt } from './support/mapPixels';

const at = (eastM, northM = 0) => offsetBy(MUNICH, eastM, northM);

/** A route through corners, each given in metres east and north of `origin`. */
function routeThrough(origin, corners, stepM = 40) {
  const route = [offsetBy(origin, corners[0][0], corners[0][1])];
  for (const [index, [eastM, northM]] of corners.slice(1).entries())
    route.push(
      ...straightRoute(route.at(-1)!, {
        eastM: eastM - corners[index][0],
        northM: northM - corners[index][1],
        stepM,
      })
    );
  return route;
}

async function lasso(page, corner, opposite) {
  const from = await pixelOf(page, corner);
  const to = await pixelOf(page, opposite);
  await page.getByRole('radio', { name: 'Lasso' }).click();
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  for (const [x, y] of [
    [to.x, from.y],
    [to.x, to.y],
    [from.x, to.y],
  ])
    await page.mouse.move(x, y, { steps: 3 });
  await page.mouse.up();
}

// The map's pixels cannot be read while the lasso covers it.
const putLassoAway = (page) =>
  page.getByRole('radio', { name: 'Move' }).click();

async function tap(page, ...places) {
  await putLassoAway(page);
  const pixels = [];
  for (const place of places) pixels.push(await pixelOf(page, place));
  await page.getByRole('radio', { name: 'Lasso' }).click();
  for (const { x, y } of pixels) {
    await page.mouse.click(x, y);
    await expect(shown(page, /selected in/)).toBeVisible();
  }
}

async function importLines(page, ...lines) {
  await openFromSettings(page, 'Import Footprints');
  await chooseFile(page, 'lines.gpx', gpxOf(...lines));
  await finishImport(page);
}

async function save(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Undo')).toBeHidden();
}

test('check 8: deleting a stray loop brings back its fog and corrects the trip', async ({
  page,
}) => {
  await install(page, at(-120, 0));
  await recordTrip(
    page,
    routeThrough(MUNICH, [
      [-120, 0],
      [-40, 0],
      [-40, 160],
      [40, 160],
      [40, 0],
      [120, 0],
    ])
  );
  await expect(figure(page, 'Distance')).toHaveText(/^5[56]\d m$/);
  await button(page, 'Back').click();
  await openFromSettings(page, 'Edit Footprints');
  await expect(shown(page, /^1 segment\./)).toBeVisible();
  await expect.poll(() => isFoggedAt(page, at(0, 173))).toBe(false);

  await lasso(page, at(-70, 180), at(70, 20));
  await expect(shown(page, /points selected in 1 segment$/)).toBeVisible();
  await reviewScreen(page, 'edit-selected');
  await button(page, 'Delete').click();
  await putLassoAway(page);
  await expect(shown(page, /^2 segments\./)).toBeVisible();
  expect(await isFoggedAt(page, at(0, 160))).toBe(false);
  await button(page, 'Back').click();
  await choose(page, 'Keep editing');
  await button(page, 'Save').click();
  await expect(
    shown(page, /^“Tuesday.*” loses 32\d m, which leaves 2[34]\d m/)
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toBeVisible();
  await reviewScreen(page, 'edit-shorten');
  await choose(page, 'Keep editing');
  await button(page, 'Save').click();
  await choose(page, 'Save and shorten');
  await expect(button(page, 'Undo')).toBeHidden();

  await expect.poll(() => isFoggedAt(page, at(0, 160))).toBe(true);
  expect(await isFoggedAt(page, at(-80, 13))).toBe(false);
  await reviewScreen(page, 'edit-saved');
  await button(page, 'Back').click();
  await openTab(page, 'Trips');
  await expect(shown(page, /^2[34]\d m · /)).toBeVisible();

  await page.evaluate(() => {
    const distances = (window['distances'] = new Set());
    new MutationObserver(() =>
      document
        .querySelectorAll('[aria-label^="Distance: "]')
        .forEach(({ ariaLabel }) => distances.add(ariaLabel))
    ).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
  });
  await page.getByRole('button', { name: /Tuesday/ }).click();
  await expect(figure(page, 'Distance')).toHaveText(/^2[34]\d m$/);
  expect(await page.evaluate(() => window['distances'].size)).toBe(1);
});

test('check 8: deleting a stray loop in another state lowers the count of regions', async ({
  page,
}) => {
  const stateLine = { lat: 39.05, lon: -94.607 };
  const inMissouri = routeThrough(stateLine, [
    [2000, 0],
    [3000, 0],
  ]);
  const inKansas = routeThrough(stateLine, [
    [-2000, 0],
    [-2200, 200],
    [-2400, 0],
    [-2000, 0],
  ]);
  await install(page, stateLine);
  await importLines(page, inMissouri, inKansas);
  await openTab(page, 'Footprints');
  await expect(button(page, /^United States.*2 of 50 states/)).toBeVisible();

  await openFromSettings(page, 'Edit Footprints');
  await expect(shown(page, /^2 segments\./)).toBeVisible();
  await lasso(
    page,
    offsetBy(stateLine, -2600, 800),
    offsetBy(stateLine, 0, -800)
  );
  await button(page, 'Delete').click();
  await save(page);
  await button(page, 'Back').click();
  await openTab(page, 'Footprints');
  await expect(button(page, /^United States.*1 of 50 states/)).toBeVisible();
});

test('an old day is found, joined and split, and leaving discards only when told to', async ({
  page,
}) => {
  const old = [-200, -160, -120, 120, 160, 200].map((eastM, index) => ({
    ...at(eastM, 0),
    ts: Date.UTC(1982, 2, 4, 12) + index * 20_000,
  }));
  await install(page);
  await openFromSettings(page, 'Import Footprints');
  await chooseFiles(page, {
    'old.gpx': gpxOf(old.slice(0, 3), old.slice(3)),
    'untimed.gpx': gpxOf([at(0, 900)]),
  });
  await finishImport(page);
  await button(page, 'Edit Footprints').click();
  await button(page, /Jun.* 2026$/).click();
  await expect(button(page, '1982')).toBeVisible();
  await button(page, '2026').click();
  await button(page, 'June 2026').click();
  await expect(button(page, 'Months of 2026')).toBeVisible();
  await reviewScreen(page, 'edit-days');
  await button(page, 'Months of 2026').click();
  await expect(button(page, 'June 2026')).toBeVisible();
  await button(page, 'All years').click();
  await button(page, '1982').click();
  await button(page, 'March 1982').click();
  await button(page, /^Thu.* 1982$/).click();
  await expect(shown(page, /^2 segments\./)).toBeVisible();

  await lasso(page, at(-140, 40), at(140, -40));
  await button(page, 'Join').click();
  await expect(
    shown(page, 'Join with a straight line of 240 m?')
  ).toBeVisible();
  await choose(page, 'Join segments');
  await putLassoAway(page);
  await save(page);
  await expect(shown(page, /^1 segment\./)).toBeVisible();
  await expect.poll(() => isFoggedAt(page, at(0, 13))).toBe(false);

  await tap(page, at(30));
  await expect(shown(page, '2 points selected in 1 segment')).toBeVisible();
  await reviewScreen(page, 'edit-line');
  await button(page, 'Split').click();
  await expect(shown(page, /^2 segments\./)).toBeVisible();
  await button(page, 'Later day').click();
  await choose(page, 'Discard edits');
  await expect(button(page, 'Later day')).toBeDisabled();
  await button(page, 'Earlier day').click();
  await expect(button(page, 'Earlier day')).toBeDisabled();
  await expect(shown(page, /^1 segment\./)).toBeVisible();
});

test('Join draws and adds the line between the chosen ends, by lasso or by two taps', async ({
  page,
}) => {
  const line = (fromM, eastM) => [
    at(fromM),
    ...straightRoute(at(fromM), { eastM, stepM: 30 }),
  ];
  const gap = [-30, -20, -10, 0, 10, 20, 30].map((eastM) => at(eastM));
  await install(page);
  await importLines(page, line(-400, 300), line(400, -300));
  await openFromSettings(page, 'Edit Footprints');
  await expect(
    shown(page, 'Delete and Split need a point or a line.')
  ).toBeVisible();
  expect(await colorsAt(page, gap)).not.toContain(colors['text-main']);

  await lasso(page, at(-150, 60), at(150, -60));
  await putLassoAway(page);
  await expect.poll(() => colorsAt(page, gap)).toContain(colors['text-main']);
  await button(page, 'Join').click();
  await expect(
    shown(page, 'Join with a straight line of 200 m?')
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toBeVisible();
  await reviewScreen(page, 'edit-join');
  await choose(page, 'Cancel');

  await tap(page, at(-110));
  await expect(
    shown(page, 'To join, tap an end of another segment.')
  ).toBeVisible();
  await expect(button(page, 'Join')).toBeDisabled();
  await tap(page, at(110));
  await button(page, 'Join').click();
  await expect(
    shown(page, 'Join with a straight line of 200 m?')
  ).toBeVisible();
  await choose(page, 'Join segments');

  await button(page, 'Save').evaluate((save: HTMLElement) => {
    save.click();
    save.click();
  });
  await expect(button(page, 'Undo')).toBeHidden();
  await expect(shown(page, /^1 segment\./)).toBeVisible();
  await putLassoAway(page);
  await expect.poll(() => isFoggedAt(page, at(0, 16))).toBe(false);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a trip, an import and always-on are told apart, and always-on outlives a save', async ({
  page,
}) => {
  const along = (northM) =>
    routeThrough(MUNICH, [
      [-120, northM],
      [120, northM],
    ]);
  await install(page, at(-120));
  await recordTrip(page, along(0));
  await button(page, 'Back').click();
  await importLines(page, along(60));
  await openTab(page, 'Map');
  await page.clock.fastForward(60_000);
  await standAt(page, at(-120, -61));
  await button(page, 'Always-on Off').click();
  await choose(page, 'Turn on');
  await expect(button(page, 'Always-on On')).toBeVisible();
  await page.waitForFunction(() => window.fixDelivery.size > 0);
  await walk(page, along(-60), { stepS: 20 });

  await openFromSettings(page, 'Edit Footprints');
  await expect(shown(page, /^3 segments\./)).toBeVisible();
  await expect
    .poll(() => colorsAt(page, [at(0, 60), at(0), at(0, -60)]))
    .toEqual([colors.photo, colors.accent, colors.good]);
  await lasso(page, at(-60, 80), at(20, -80));
  for (const held of ['Trip: 2', 'Import: 2', 'Always-on: 2'])
    await expect(shown(page, held)).toBeVisible();
  await reviewScreen(page, 'edit-kinds');

  await tap(page, at(-120, -60));
  await button(page, 'Delete').click();
  await save(page);
  await walk(page, [at(120, -100), at(120, -140)], { stepS: 20 });
  await button(page, 'Back').click();
  await button(page, 'Edit Footprints').click();
  await expect(shown(page, /^3 segments\./)).toBeVisible();
  await expect
    .poll(() => colorsAt(page, [at(120, -80)]))
    .toEqual([colors.good]);
});
