import type { Segment } from '@/entities/footprint/lib/footprint';

/** In the order of drawing, from the bottom up. */
export const KINDS = ['always-on', 'import', 'trip', 'bridge'] as const;

export type Kind = (typeof KINDS)[number];

/** A bridge is a line that the user added, which belongs to no recording. */
export function kindOf({ source, tripId, stretchId }: Segment): Kind {
  if (tripId !== null) return 'trip';
  if (source === 'import') return 'import';
  return stretchId === null ? 'bridge' : 'always-on';
}
