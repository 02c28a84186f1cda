import { expect, foggedShare, showsTiles, test } from '../support/fixtures';
import { install } from '../support/journey';

/** Counts the frames in which bare map shows anywhere on screen. Nothing has been cleared. */
function watchFrames() {
  const getContext = HTMLCanvasElement.prototype.getContext;
  HTMLCanvasElement.prototype.getContext = function (kind, options) {
    return getContext.call(this, kind, {
      ...options,
      preserveDrawingBuffer: true,
    });
  };
  window.countFrames = () => {
    const counts = (window.frameCounts = { all: 0, bare: 0 });
    const canvas = document.querySelector('canvas');
    const sample = new OffscreenCanvas(78, 120).getContext('2d', {
      willReadFrequently: true,
    });
    requestAnimationFrame(function look() {
      const { x, y } = canvas.getBoundingClientRect();
      sample.drawImage(canvas, -x, -y, innerWidth, 600, 0, 0, 78, 120);
      const { data } = sample.getImageData(0, 0, 78, 120);
      const lightCount = data.filter(
        (value, at) => at % 4 === 1 && value > 200
      ).length;
      counts.all += 1;
      // The position dot is light too.
      if (lightCount > 30) counts.bare += 1;
      requestAnimationFrame(look);
    });
  };
}

test('frames with bare map while panning and zooming', async ({ page }) => {
  await page.addInitScript(watchFrames);
  await install(page);
  await expect.poll(() => showsTiles(page)).toBe(true);
  expect(await foggedShare(page)).toBeGreaterThan(0.99);
  await page.evaluate(() => window.countFrames());

  for (let round = 0; round < 4; round += 1) {
    for (let drag = 0; drag < 4; drag += 1) {
      await page.mouse.move(360, 480);
      await page.mouse.down();
      await page.mouse.move(30, 180, { steps: 12 });
      await page.mouse.up();
    }

    for (let step = 0; step < 2; step += 1) {
      await page.keyboard.press('-');
      await page.waitForTimeout(700);
    }
  }
  console.log(JSON.stringify(await page.evaluate(() => window.frameCounts)));
});
