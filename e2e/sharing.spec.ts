import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { PNG } from 'pngjs';

import { offsetBy } from '@/shared/geo/sphere';
import { asGpsBabelWrites, readWithGpsBabel } from '@tools/support/gpsbabel';

import { expect, test } from './support/fixtures';
import { openFromSettings } from './support/importing';
import {
  button,
  choose,
  install,
  MUNICH,
  onboard,
  openTab,
  recordTrip,
  reviewScreen,
  shown,
} from './support/journey';

const TITLE = '</name> & "x" ../東京 🗼';
/** 90 m a step: east, then north. */
const ROUTE = Array.from({ length: 15 }, (_, step) =>
  offsetBy(MUNICH, 90 * Math.min(step, 7), 90 * Math.max(0, step - 7))
);

async function downloadOn(page: Page, act: () => Promise<void>) {
  const downloading = page.waitForEvent('download');
  await act();
  const download = await downloading;
  return { name: download.suggestedFilename(), path: await download.path() };
}

async function sharePicture(page: Page) {
  const { path } = await downloadOn(page, () =>
    button(page, 'Share picture').click()
  );
  const { width, height, data } = PNG.sync.read(readFileSync(path));
  const countOf = (colour: number) => {
    let count = 0;
    for (let at = 0; at < data.length; at += 4)
      if (data.readUIntBE(at, 3) === colour) count += 1;
    return count;
  };
  return {
    path,
    size: [width, height],
    data,
    routePx: countOf(0xff385c),
    startMarkPx: countOf(0x0b6e63),
  };
}

test('a card is sent as a picture without its ends, as GPX, and within a zip of everything', async ({
  page,
}) => {
  await install(page);
  await recordTrip(page, ROUTE, 30);
  await page.getByLabel('Trip title').fill(TITLE);
  await button(page, 'Share trip').click();
  await expect(page.getByRole('img', { name: TITLE })).toBeVisible();
  await reviewScreen(page, 'share');

  const hidden = await sharePicture(page);
  expect(hidden.size).toEqual([1080, 1350]);
  expect(hidden.routePx).toBeGreaterThan(5000);
  expect(hidden.startMarkPx).toBe(0);
  expect(
    execFileSync(
      'exiftool',
      ['-EXIF:all', '-XMP:all', '-Time:all', '--System:all', hidden.path],
      { encoding: 'utf8' }
    )
  ).toBe('');
  await page.getByRole('switch', { name: 'Hide start and end' }).click();
  expect((await sharePicture(page)).startMarkPx).toBeGreaterThan(100);

  await button(page, 'Back').click();
  await button(page, 'More').click();
  await choose(page, 'Export GPX');
  await expect(shown(page, /holds exact places/)).toBeVisible();
  const gpx = await downloadOn(page, () => choose(page, 'Export'));
  expect(gpx.name).toBe('2026-06-09-name-x-東京.gpx');
  const text = readFileSync(gpx.path, 'utf8');
  const { name, segments } = readWithGpsBabel(text);
  expect(name).toBe(TITLE);
  expect(segments).toEqual([
    ROUTE.map((place) =>
      asGpsBabelWrites({ ...place, ts: expect.any(Number) })
    ),
  ]);

  await page.reload();
  await openTab(page, 'Trips');
  const search = page.getByRole('searchbox');
  await search.fill('tokyo');
  await expect(shown(page, 'No trip found')).toBeVisible();
  await search.fill('東京 bavaria june');
  await expect(page.getByTestId('month-header')).toHaveText(
    /June 2026.*1\.26 km/
  );
  await reviewScreen(page, 'list-search');
  await page
    .getByTestId('trip-list-card')
    .filter({ hasText: 'Bavaria' })
    .click();
  await button(page, 'Share trip').click();
  // The holes stay where they were.
  expect((await sharePicture(page)).data.equals(hidden.data)).toBe(true);

  await page.reload();
  await openFromSettings(page, 'Export all');
  await expect(shown(page, /holds exact places/)).toBeVisible();
  await button(page, 'Make the zip').click();
  await expect(shown(page, /^Your zip is ready/)).toBeVisible();
  await reviewScreen(page, 'export-all');
  const zip = await downloadOn(page, () =>
    button(page, 'Save or send').click()
  );
  const entries = Object.entries(unzipSync(readFileSync(zip.path)));
  expect(entries.map(([name, bytes]) => [name, strFromU8(bytes)])).toEqual([
    [`trips/${gpx.name}`, text],
  ]);
});

test('a reload discards a demo under way, and a finished one says what it is', async ({
  page,
}) => {
  await onboard(page, 'Not now');
  await button(page, 'Play a demo walk').click();
  await expect(
    page.getByRole('group', { name: /^Distance: \d{3} m/ })
  ).toBeVisible();
  await page.reload();
  await openFromSettings(page, 'Export all');
  await button(page, 'Make the zip').click();
  await expect(shown(page, 'Nothing to export yet')).toBeVisible();

  await page.reload();
  await button(page, 'Play a demo walk').click();
  await expect(shown(page, /^This is a demo/)).toBeVisible({ timeout: 60_000 });
  await reviewScreen(page, 'card-demo');
});
