import type { Line } from './contour';

/** Chaikin's corner cutting, once. An open line keeps its ends. */
export function cutCorners(line: Line, isClosed: boolean): Line {
  const { length } = line;
  const cut: Line = isClosed ? [] : [line[0], line[1]];
  for (let from = 0; from < (isClosed ? length : length - 2); from += 2) {
    const to = (from + 2) % length;
    const quarterX = (line[to] - line[from]) / 4;
    const quarterY = (line[to + 1] - line[from + 1]) / 4;
    if (isClosed || from > 0)
      cut.push(line[from] + quarterX, line[from + 1] + quarterY);
    if (isClosed || to < length - 2)
      cut.push(line[to] - quarterX, line[to + 1] - quarterY);
  }
  if (!isClosed) cut.push(line[length - 2], line[length - 1]);
  return cut;
}

/** Drops vertices, in one pass, while the area that this shaves off stays below `leastArea`. */
export function thinOut(line: Line, leastArea: number): Line {
  const last = line.length - 2;
  let keptX = line[0];
  let keptY = line[1];
  const thinned: Line = [keptX, keptY];
  let shaved = 0;
  for (let at = 2; at < last; at += 2) {
    const x = line[at];
    const y = line[at + 1];
    const twiceArea =
      (x - keptX) * (line[at + 3] - keptY) -
      (y - keptY) * (line[at + 2] - keptX);
    shaved += twiceArea < 0 ? -twiceArea : twiceArea;
    if (shaved < 2 * leastArea) continue;
    thinned.push(x, y);
    keptX = x;
    keptY = y;
    shaved = 0;
  }
  thinned.push(line[last], line[last + 1]);
  return thinned;
}
