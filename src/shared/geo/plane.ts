/** From the origin of a flat map to the nearest part of a step, which starts at x, y and goes dx, dy. */
export function distanceToStep(
  x: number,
  y: number,
  dx: number,
  dy: number
): number {
  const share = -(x * dx + y * dy) / (dx * dx + dy * dy || 1);
  const along = Math.max(0, Math.min(1, share));
  return Math.hypot(x + along * dx, y + along * dy);
}
