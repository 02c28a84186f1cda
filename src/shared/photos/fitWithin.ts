export interface SizePx {
  width: number;
  height: number;
}

/** It never enlarges. */
export function fitWithin(
  { width, height }: SizePx,
  longestPx: number
): SizePx {
  const scale = Math.min(1, longestPx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
