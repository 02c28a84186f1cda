import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { type LatLon, unwrapLon } from '@/shared/geo/sphere';
import type { PointPx } from '@/shared/map/mapTypes';
import { type Pose, toWorldPx } from '@/shared/map/projection';
import { colors, FOG_OPACITY } from '@/shared/ui/tokens';

const SAMPLE_STEP_PX = 8;
const STILL_TIMEOUT_MS = 15_000;

type Rgb = [red: number, green: number, blue: number];

const FOG = [...Buffer.from(colors.fog.slice(1), 'hex')];
const GROUND = [...Buffer.from(colors.ground.slice(1), 'hex')];

/** Mist and soft edges vary the fog, so anything nearer to it than to bare ground counts. */
const isFog = (color: Rgb) =>
  color.every((value, channel) => {
    const halfway = ((FOG[channel] - GROUND[channel]) * FOG_OPACITY) / 2;
    return value >= FOG[channel] && value <= GROUND[channel] + halfway;
  });

/** The card's veil leaves the map light, but darker than any of its bare colours. */
const isThinFog = (color: Rgb) =>
  Math.min(...color) >= 130 && Math.max(...color) <= 218;

/** Fog and ground lean to blue, so only a park stays green under them. */
const isPark = ([red, green, blue]: Rgb) => green > red + 10 && green > blue;

const isCoral = ([red, green]: Rgb) => red > 240 && green < 110;

/** The map that the user sees, and sample points of it that nothing covers. */
function readMap(page: Page) {
  return page.evaluate((stepPx) => {
    const openPoints: PointPx[] = [];
    let map: HTMLElement | undefined;
    for (let y = 0; y < innerHeight; y += stepPx) {
      for (let x = 0; x < innerWidth; x += stepPx) {
        const hit = document
          .elementFromPoint(x, y)
          ?.closest<HTMLElement>('[data-pose]');
        map ??= hit ?? undefined;
        if (hit && hit === map) openPoints.push({ x, y });
      }
    }
    if (!map) throw new Error('No map is on screen.');
    const { x, y, width, height } = map.getBoundingClientRect();
    return {
      pose: JSON.parse(map.dataset.pose!) as Pose,
      middle: { x: x + width / 2, y: y + height / 2 },
      openPoints,
      isCard: map.querySelector('[aria-label="Route map"]') !== null,
    };
  }, SAMPLE_STEP_PX);
}

type VisibleMap = Awaited<ReturnType<typeof readMap>>;

const isFogOn = (color: Rgb, { isCard }: VisibleMap) =>
  (isCard ? isThinFog : isFog)(color);

/** A screenshot, taken while the camera stood still. */
async function photograph(page: Page) {
  let map!: VisibleMap;
  let image!: PNG;
  await expect(async () => {
    map = await readMap(page);
    image = PNG.sync.read(await page.screenshot({ scale: 'css' }));
    const { pose, middle } = await readMap(page);
    expect({ pose, middle }, 'the map at rest').toEqual({
      pose: map.pose,
      middle: map.middle,
    });
  }).toPass({ timeout: STILL_TIMEOUT_MS, intervals: [100] });

  function colorAt({ x, y }: PointPx): Rgb {
    const start = (y * image.width + x) * 4;
    return [image.data[start], image.data[start + 1], image.data[start + 2]];
  }
  return { map, colorAt };
}

function project({ lat, lon }: LatLon, { pose, middle }: VisibleMap): PointPx {
  if (pose.pitchDeg !== 0) throw new Error('The map is tilted.');
  const center = toWorldPx(pose.center, pose.zoom);
  const nearest = { lat, lon: unwrapLon(lon, pose.center.lon) };
  const { x, y } = toWorldPx(nearest, pose.zoom);
  return {
    x: Math.floor(middle.x + x - center.x),
    y: Math.floor(middle.y + y - center.y),
  };
}

/** Where a place is on the page, for the mouse. */
export async function pixelOf(page: Page, place: LatLon): Promise<PointPx> {
  return project(place, (await photograph(page)).map);
}

/** Throws if the place is off screen or under a control, where its colour would say nothing. */
export async function isFoggedAt(page: Page, place: LatLon): Promise<boolean> {
  const { map, colorAt } = await photograph(page);
  const point = project(place, map);
  const isInView = await page.evaluate(
    ({ x, y }) => !!document.elementFromPoint(x, y)?.closest('[data-pose]'),
    point
  );
  if (!isInView) {
    throw new Error(`The map is not in view at ${point.x}, ${point.y}.`);
  }
  return isFogOn(colorAt(point), map);
}

async function shareOfMap(
  page: Page,
  matches: (color: Rgb, map: VisibleMap) => boolean
) {
  const { map, colorAt } = await photograph(page);
  return (
    map.openPoints.filter((point) => matches(colorAt(point), map)).length /
    map.openPoints.length
  );
}

/** How much of the uncovered map is fog, from 0 to 1. */
export function foggedShare(page: Page): Promise<number> {
  return shareOfMap(page, isFogOn);
}

/** Whether the tile server's town is drawn, under fog or not. */
export async function showsTiles(page: Page): Promise<boolean> {
  return (await shareOfMap(page, isPark)) > 0.01;
}

/** Whether a route's coral shows anywhere on the map, however small. */
export async function showsRoute(page: Page): Promise<boolean> {
  const { map, colorAt } = await photograph(page);
  const steps = Array.from({ length: SAMPLE_STEP_PX }, (_, px) => px);
  return map.openPoints.some(({ x, y }) =>
    steps.some((right) =>
      steps.some((down) => isCoral(colorAt({ x: x + right, y: y + down })))
    )
  );
}

/** Whether the route is drawn at a place at full strength. */
export async function showsRouteAt(
  page: Page,
  place: LatLon
): Promise<boolean> {
  const { map, colorAt } = await photograph(page);
  return isCoral(colorAt(project(place, map)));
}

/** The map's colours at these places, written as the tokens are. */
export async function colorsAt(
  page: Page,
  places: LatLon[]
): Promise<string[]> {
  const { map, colorAt } = await photograph(page);
  return places.map(
    (place) =>
      `#${Buffer.from(colorAt(project(place, map)))
        .toString('hex')
        .toUpperCase()}`
  );
}
