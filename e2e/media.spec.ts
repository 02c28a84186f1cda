import {
  appendFileSync,
  copyFileSync,
  existsSync,
  readFileSync,
} from 'node:fs';
import { utimes, writeFile } from 'node:fs/promises';

import { PNG } from 'pngjs';

import { offsetBy } from '@/shared/geo/sphere';
import { isVideoName, readCorpusFiles } from '@tools/support/media/corpusFiles';
import { locationTags } from '@tools/support/media/exiftool';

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
import {
  attach,
  giveFiles,
  makeShot,
  openedSize,
  sha256Of,
  storedHashes,
} from './support/mediaFiles';

const CORPUS = process.env.CORPUS ?? '../shared/corpus';
/** Five minutes and 400 m east, from 09:00. */
const ROUTE = [MUNICH, ...straightRoute(MUNICH, { eastM: 400, stepM: 40 })];

const taken = (time, northM = 0, day = '09') => ({
  at: `2026-06-${day}T${time}:00+01:00`,
  ...offsetBy(MUNICH, 200, northM),
});
const tiles = (page) =>
  page.getByTestId('media-tile').filter({ visible: true });
const boxes = (page) => page.getByRole('checkbox');

async function share(page) {
  const downloading = page.waitForEvent('download');
  await button(page, 'Share').click();
  const download = await downloading;
  const path = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(path);
  return path;
}

async function reviewCard(page, name) {
  await button(page, 'Add media').scrollIntoViewIfNeeded();
  await reviewScreen(page, name);
}

test('check 9: suggestions are shown, and none is added without a tick', async ({
  page,
}) => {
  await install(page);
  await recordTrip(page, ROUTE, 30);
  await expect(button(page, 'Add media')).toBeVisible();
  await expect(shown(page, 'Suggested Memories')).toHaveCount(0);
  await reviewCard(page, 'media-card-empty');
  await button(page, 'Back').click();
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Suggested Memories' }).click();
  await openTab(page, 'Trips');
  await page.getByTestId('trip-list-card').click();

  await button(page, /^Suggested Memories/).click();
  await expect(shown(page, 'No photos along this route')).toBeVisible();
  await reviewScreen(page, 'media-suggestions-empty');
  await giveFiles(page, [
    await makeShot(page, 'on-route.jpg', taken('09:02')),
    await makeShot(page, 'near.jpg', taken('09:03', 190)),
    await makeShot(page, 'far.jpg', taken('09:04', 210)),
    await makeShot(page, 'later.jpg', taken('15:00')),
  ]);
  await expect(boxes(page)).toHaveCount(2);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await expect(button(page, 'Add to trip')).toBeDisabled();
  await button(page, 'Close').click();
  await expect(boxes(page)).toHaveCount(0);
  expect(await storedHashes(page, 'media')).toEqual([]);

  await button(page, /^Suggested Memories/).click();
  await page.getByRole('checkbox', { name: /9:03/ }).click();
  await reviewScreen(page, 'media-suggestions');
  await button(page, 'Add 1 photo').click();
  await expect(boxes(page)).toHaveCount(0);
  await expect(tiles(page)).toHaveCount(1);
  await expect(tiles(page)).toHaveAccessibleName(/9:03/);
  await reviewCard(page, 'media-card-one');
});

test('check 10: a shared copy has no location, and the stored original keeps it', async ({
  page,
}) => {
  await install(page);
  await recordTrip(page, ROUTE, 30);
  const video = await makeShot(page, 'clip.mp4', taken('09:03'));
  const photo = await makeShot(page, 'sideways.jpg', taken('09:02'), {
    'Orientation#': 6,
    'ThumbnailImage<': await makeShot(page, 'inner.jpg', taken('09:02')),
  });
  // As in a motion photo.
  appendFileSync(photo, readFileSync(video));
  await attach(page, [photo, video]);

  await tiles(page).first().click();
  const thumbnail = page.getByRole('img', { name: /^Photo, / });
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 768);
  await expect(thumbnail).toHaveJSProperty('naturalHeight', 1024);
  await reviewScreen(page, 'media-viewer');
  const sharedPhoto = await share(page);
  await button(page, 'Next').click();
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 320);
  await reviewScreen(page, 'media-viewer-video');
  const sharedVideo = await share(page);

  for (const [original, copy] of [
    [photo, sharedPhoto],
    [video, sharedVideo],
  ]) {
    expect(locationTags(original)).not.toEqual([]);
    expect(await storedHashes(page, 'media')).toContain(sha256Of(original));
    expect(locationTags(copy)).toEqual([]);
    expect(readFileSync(copy, 'latin1')).not.toMatch(/Exif|GPSL|48\.137/);
  }
  expect(await openedSize(page, sharedPhoto, false)).toEqual([1200, 1600]);
  expect(await openedSize(page, sharedVideo, true)).toEqual([320, 240]);

  await page.clock.fastForward('02:00');
  await expect.poll(() => storedHashes(page, 'cache')).toEqual([]);
});

test('the picker keeps to the trip’s dates, and the card to capture order', async ({
  page,
}) => {
  await install(page);
  await recordTrip(page, ROUTE, 30);
  const paths = [];
  for (const time of ['23:59', '00:00', '09:02', '12:30'])
    paths.push(await makeShot(page, `${time.slice(0, 2)}.jpg`, taken(time)));
  paths.push(await makeShot(page, 'clip.mp4', taken('10:00')));
  await attach(page, paths);
  const labels = () =>
    tiles(page).evaluateAll((all) => all.map(({ ariaLabel }) => ariaLabel));
  const inOrder = ['0:00', '9:02', '10:00', '12:30', '23:59'].map((time) =>
    expect.stringContaining(time)
  );
  await expect.poll(labels).toEqual(inOrder);
  await reviewCard(page, 'media-card');

  const [twin, junk] = ['twin.jpg', 'junk.jpg'].map((name) =>
    test.info().outputPath(name)
  );
  copyFileSync(paths[0], twin);
  await writeFile(junk, 'not a picture');
  await button(page, 'Add media').click();
  await giveFiles(page, [
    twin,
    junk,
    await makeShot(page, 'next-day.jpg', taken('00:00', 0, '10')),
  ]);
  await expect(shown(page, 'Could not open 1 file')).toBeVisible();
  await choose(page, 'OK');
  await expect(boxes(page)).toHaveCount(6);
  await page.getByRole('checkbox', { disabled: false }).click();
  await reviewScreen(page, 'media-picker');
  await button(page, 'Add 1 photo').click();
  await expect(shown(page, /1 photo was not added again/)).toBeVisible();
  await reviewScreen(page, 'media-duplicate');
  await choose(page, 'OK');
  await expect.poll(labels).toEqual(inOrder);

  await tiles(page).nth(1).click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'It stays in your library.')).toBeVisible();
  await choose(page, 'Remove photo');
  await expect(shown(page, '2 of 4')).toBeVisible();
  await expect(page.locator('video')).toBeInViewport();
  await expect.poll(() => storedHashes(page, 'media')).toHaveLength(8);

  await page.reload();
  await openTab(page, 'Trips');
  await expect(page.getByTestId('first-photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1024
  );
  await reviewScreen(page, 'media-list');
});

test('a transparent picture lies on white, and a photo zooms, moves, and is whole again after a turn', async ({
  page,
}) => {
  await install(page);
  await recordTrip(page, ROUTE, 30);
  const clear = test.info().outputPath('clear.png');
  await writeFile(clear, PNG.sync.write(new PNG({ width: 400, height: 300 })));
  await utimes(clear, new Date(), new Date(taken('09:01').at));
  await attach(page, [
    clear,
    await makeShot(page, 'hills.jpg', taken('09:02')),
  ]);
  const darkestAtCentre = async (locator) => {
    const { width, height, data } = PNG.sync.read(await locator.screenshot());
    const at = 4 * (width * Math.floor(height / 2) + Math.floor(width / 2));
    return Math.min(...data.subarray(at, at + 3));
  };
  await expect(tiles(page).first().locator('img')).toHaveJSProperty(
    'naturalWidth',
    400
  );
  expect(await darkestAtCentre(tiles(page).first())).toBeGreaterThan(230);
  await tiles(page).first().click();
  const pager = page.getByTestId('pager');
  await expect.poll(() => darkestAtCentre(pager)).toBe(255);

  const touch = await page.context().newCDPSession(page);
  await touch.send('Emulation.setTouchEmulationEnabled', { enabled: true });
  /** Each finger goes from one x to another. */
  async function slide(...fingers) {
    for (let step = 0; step <= 10; step++)
      await touch.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: fingers.map(([from, to], id) => ({
          id,
          x: from + ((to - from) * step) / 10,
          y: 350,
        })),
      });
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await page.waitForTimeout(1000);
  }
  await slide([360, 30]);
  await expect(shown(page, '2 of 2')).toBeVisible();

  const photo = page.getByRole('img', { name: /9:02$/ });
  const edges = async () => {
    const { x, width } = await photo.boundingBox();
    return { left: Math.round(x), width: Math.round(width) };
  };
  await slide([170, 70], [220, 320]);
  const zoomed = await edges();
  expect(zoomed.width).toBeGreaterThan(2 * 390);
  await slide([30, 360]);
  expect((await edges()).left).toBeGreaterThan(zoomed.left + 100);
  await expect(shown(page, '2 of 2')).toBeVisible();

  await button(page, 'Previous').click();
  await button(page, 'Next').click();
  await expect.poll(edges).toEqual({ left: 0, width: 390 });
  await page.mouse.dblclick(195, 350);
  await expect.poll(async () => (await edges()).width).toBeGreaterThan(2 * 390);
});

test('the camera saves to a trip that goes on recording, and deleting it warns of the only copy', async ({
  page,
}) => {
  await install(page);
  await standAt(page, ROUTE[0]);
  await startTrip(page);
  await walk(page, ROUTE.slice(1, 5), { stepS: 30 });
  const shot = await makeShot(page, 'shot.jpg', taken('09:02'));
  await giveFiles(page, [shot], 'Camera');
  await expect(page.getByLabel('1 photo saved')).toBeVisible();
  await reviewScreen(page, 'media-active-trip');
  await walk(page, ROUTE.slice(5), { stepS: 30 });
  await finishTrip(page);
  await expect(figure(page, 'Distance')).toHaveText(/^(39|40)\d m$/);
  await expect(tiles(page)).toHaveCount(1);
  expect(await storedHashes(page, 'media')).toContain(sha256Of(shot));

  await button(page, 'More').click();
  await choose(page, 'Delete trip');
  await expect(shown(page, /this deletes the only copy/)).toBeVisible();
  await choose(page, 'Delete trip');
  await expect.poll(() => storedHashes(page, 'media')).toEqual([]);
});

test('a full disk leaves no half-added item, and the add can be tried again', async ({
  page,
}) => {
  await install(page);
  await recordTrip(page, ROUTE, 30);
  await button(page, 'Add media').click();
  await giveFiles(page, [await makeShot(page, 'one.jpg', taken('09:02'))]);
  await boxes(page).click();
  await page.evaluate(() => {
    const { prototype } = FileSystemFileHandle;
    const { createWritable } = prototype;
    let callCount = 0;
    prototype.createWritable = function () {
      if (++callCount !== 2) return createWritable.call(this);
      throw new DOMException('Over its storage quota.', 'QuotaExceededError');
    };
  });
  await button(page, 'Add 1 photo').click();
  await expect(shown(page, /storage is full/)).toBeVisible();
  expect(await storedHashes(page, 'media')).toEqual([]);
  await choose(page, 'OK');
  await button(page, 'Add 1 photo').click();
  await expect(tiles(page)).toHaveCount(1);
});

const corpusFiles = existsSync(CORPUS) ? readCorpusFiles(CORPUS) : [];
for (const { file, sha256, captureDate } of corpusFiles) {
  test.describe(() => {
    test.use({ timezoneId: 'UTC' });
    test(`corpus: ${file} is kept whole, dated, and shared clean`, async ({
      page,
    }) => {
      const path = test.info().outputPath(`original-${file}`);
      copyFileSync(`${CORPUS}/media/${file}`, path);
      const date = captureDate ?? '2021-03-04T05:06:07';
      const time = new Date(/T.*[Z+-]/.test(date) ? date : `${date}Z`);
      if (!captureDate) await utimes(path, time, time);
      await install(page, MUNICH, time);
      const size = await openedSize(page, path, isVideoName(file));
      test.skip(!size, 'The browser cannot open this file.');

      await recordTrip(page, ROUTE.slice(0, 3));
      await attach(page, [path]);
      expect(await storedHashes(page, 'media')).toContain(sha256);
      await expect(tiles(page)).toHaveAccessibleName(
        new RegExp(
          `${time.getUTCFullYear()}, 0?${time.toISOString().slice(11, 16).replace(/^0/, '')}$`
        )
      );
      await tiles(page).click();
      const copy = await share(page);
      expect(locationTags(copy)).toEqual([]);
      expect(await openedSize(page, copy, isVideoName(file))).toEqual(size);
    });
  });
}
