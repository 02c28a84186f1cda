import { offsetBy } from '@/shared/geo/sphere';
import { gpxOf } from '@tools/support/trackFiles';

import {
  expect,
  isFoggedAt,
  pixelOf,
  straightRoute,
  test,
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

/** A route through corners, each given in metres east and north of `origin`. */
function routeThrough(origin, corners, stepM = 40) {
  const route = [offsetBy(origin, corners[0][0], corners[0][1])];
  for (const [at, [eastM, northM]] of corners.slice(1).entries())
    route.push(
      ...straightRoute(route.at(-1)!, {
        eastM: eastM - corners[at][0],
        northM: northM - corners[at][1],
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

async function save(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Undo')).toBeHidden();
}

test('check 8: deleting a stray loop brings back its fog and corrects the trip', async ({
  page,
}) => {
  const at = (eastM, northM) => offsetBy(MUNICH, eastM, northM);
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
  await save(page);

  await expect.poll(() => isFoggedAt(page, at(0, 160))).toBe(true);
  expect(await isFoggedAt(page, at(-80, 13))).toBe(false);
  await reviewScreen(page, 'edit-saved');
  await button(page, 'Back').click();
  await openTab(page, 'Trips');
  await expect(shown(page, /^2[34]\d m/)).toBeVisible();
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
  await openFromSettings(page, 'Import Footprints');
  await chooseFile(page, 'day.gpx', gpxOf(inMissouri, inKansas));
  await finishImport(page);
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
  const at = (eastM, northM) => offsetBy(MUNICH, eastM, northM);
  const old = [-200, -160, -120, 120, 160, 200].map((eastM, index) => ({
    ...at(eastM, 0),
    ts: Date.UTC(1982, 2, 4, 12) + index * 20_000,
  }));
  await install(page);
  await openFromSettings(page, 'Import Footprints');
  await chooseFiles(page, {
    'old.gpx': gpxOf(old),
    'untimed.gpx': gpxOf([at(0, 900)]),
  });
  await finishImport(page);
  await button(page, 'Edit Footprints').click();
  await button(page, /Jun.* 2026$/).click();
  await expect(button(page, '1982')).toBeVisible();
  await reviewScreen(page, 'edit-days');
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

  const { x, y } = await pixelOf(page, old[3]);
  await page.getByRole('radio', { name: 'Lasso' }).click();
  await page.mouse.click(x, y);
  await button(page, 'Split').click();
  await expect(shown(page, /^2 segments\./)).toBeVisible();
  await button(page, 'Later day').click();
  await choose(page, 'Discard edits');
  await expect(button(page, 'Later day')).toBeDisabled();
  await button(page, 'Earlier day').click();
  await expect(button(page, 'Earlier day')).toBeDisabled();
  await expect(shown(page, /^1 segment\./)).toBeVisible();
});
