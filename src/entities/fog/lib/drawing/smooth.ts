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

/** Drops vertices while the area shaved off stays below `leastArea`. Turns over 45° stay. */
export function thinOut(line: Line, leastArea: number): Line {
  const last = line.length - 2;
  let keptX = line[0];
  let keptY = line[1];
  const thinned: Line = [keptX, keptY];
  let shaved = 0;
  for (let at = 2; at < last; at += 2) {
    const x = line[at];
    const y = line[at + 1];
    const inX = x - keptX;
    const inY = y - keptY;
    const outX = line[at + 2] - x;
    const outY = line[at + 3] - y;
    const turn = inX * outY - inY * outX;
    const twiceArea = turn < 0 ? -turn : turn;
    const isSharp = twiceArea > inX * outX + inY * outY;
    shaved += twiceArea;
    if (shaved < 2 * leastArea && !isSharp) continue;
    thinned.push(x, y);
    keptX = x;
    keptY = y;
    shaved = 0;
  }
  thinned.push(line[last], line[last + 1]);
  return thinned;
}

/** Points at even gaps of at most `spacing`, as seen on a screen where squares are not square. */
export function spaceAlong(
  line: Line,
  spacing: number,
  heightOverWidth: number
): Line {
  const lengths: number[] = [];
  let total = 0;
  for (let at = 2; at < line.length; at += 2) {
    const dx = line[at] - line[at - 2];
    const dy = line[at + 1] - line[at - 1];
    const length = Math.sqrt(
      (dx * dx) / heightOverWidth + dy * dy * heightOverWidth
    );
    lengths.push(length);
    total += length;
  }
  const gap = total / Math.ceil(total / spacing);
  const points: Line = [];
  // Half a gap from each end, so that the chain runs on evenly in the next tile.
  let ahead = gap / 2;
  lengths.forEach((length, index) => {
    const at = index * 2;
    for (; ahead < length; ahead += gap) {
      const share = ahead / length;
      points.push(
        line[at] + (line[at + 2] - line[at]) * share,
        line[at + 1] + (line[at + 3] - line[at + 1]) * share
      );
    }
    ahead -= length;
  });
  return points;
}
