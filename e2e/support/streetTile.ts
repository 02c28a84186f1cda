import { PNG } from 'pngjs';

type Rgb = readonly [number, number, number];

/** Every tile has parks, by which a test knows that tiles are drawn. */
const PARK: Rgb = [190, 230, 170];
const LAND: Rgb = [244, 241, 234];
const BUILDING: Rgb = [228, 222, 212];
const STREET: Rgb = [255, 255, 255];
const AVENUE: Rgb = [253, 232, 176];
const WATER: Rgb = [176, 216, 244];

const TILE_PX = 512;
const BLOCK_PX = 64;
const STREET_PX = 6;
const AVENUE_PX = 9;
const LOT_PX = 14;
const LAYOUT_COUNT = 5;

function colorAt(x: number, y: number, layout: number): Rgb {
  const inBlockX = x % BLOCK_PX;
  const inBlockY = y % BLOCK_PX;
  if (x < AVENUE_PX || y < AVENUE_PX) return AVENUE;
  if (inBlockX < STREET_PX || inBlockY < STREET_PX) return STREET;

  const column = Math.floor(x / BLOCK_PX);
  const row = Math.floor(y / BLOCK_PX);
  const kind = (column * 5 + row * 7 + column * row + layout * 3) % 13;
  if (kind < 2) return PARK;
  if (kind === 2) return WATER;

  const isBuilt = (px: number) => (px - STREET_PX) % LOT_PX > 2;
  return isBuilt(inBlockX) && isBuilt(inBlockY) ? BUILDING : LAND;
}

function draw(layout: number): Buffer {
  const image = new PNG({ width: TILE_PX, height: TILE_PX });
  for (let y = 0; y < TILE_PX; y++) {
    for (let x = 0; x < TILE_PX; x++) {
      image.data.set([...colorAt(x, y, layout), 255], (y * TILE_PX + x) * 4);
    }
  }
  return PNG.sync.write(image);
}

const drawn: Buffer[] = [];

/** An invented town, as a PNG whose streets meet those of its neighbours. */
export function streetTile(x: number, y: number): Buffer {
  const layout = (x + 2 * y) % LAYOUT_COUNT;
  return (drawn[layout] ??= draw(layout));
}
