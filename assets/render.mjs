// Usage: node assets/render.mjs [PATH_TO_CHROMIUM]
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));

// A launcher shows the middle two thirds of an adaptive layer, under a mask of its choice.
const ADAPTIVE = '-256 -256 1536 1536';
const ROUNDED = 'svg { border-radius: 22% }';
const SILHOUETTE =
  '#land, #casing, #eye { display: none } #line { filter: brightness(0) invert(1) }';

const PICTURES = {
  icon: { sizePx: 1024 },
  splash: { sizePx: 512, css: 'svg { border-radius: 50% }' },
  favicon: { sizePx: 96, viewBox: '112 92 840 840', css: ROUNDED },
  'adaptive-background': { viewBox: ADAPTIVE, css: '#route { display: none }' },
  'adaptive-foreground': { viewBox: ADAPTIVE, css: '#land { display: none }' },
  'adaptive-monochrome': { viewBox: ADAPTIVE, css: SILHOUETTE },
  notification: { sizePx: 96, viewBox: '196 168 680 680', css: SILHOUETTE },
};

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();
for (const [name, picture] of Object.entries(PICTURES)) {
  const { sizePx = 432, viewBox = '0 0 1024 1024', css = '' } = picture;
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>` +
      readFileSync(beside('icon.svg'), 'utf8')
  );
  await page
    .locator('svg')
    .evaluate((svg, box) => svg.setAttribute('viewBox', box), viewBox);
  await page.screenshot({ path: beside(`${name}.png`), omitBackground: true });
}
await browser.close();
