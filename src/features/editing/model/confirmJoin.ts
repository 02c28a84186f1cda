import { formatDistance, type Formats } from '@/shared/format/measures';
import { confirm, tell } from '@/shared/ui/dialog';

import type { DraftPiece } from '../lib/editWriter';
import { MAX_JOIN_M, type Join } from '../lib/joins';

/** Gives the joined pieces once the user agrees, or tells why there can be no such join. */
export async function confirmJoin(
  join: Join,
  formats: Formats
): Promise<readonly DraftPiece[] | null> {
  if (join.kind === 'out-of-order') {
    await tell(
      'These are not neighbours',
      'The trip has other footprints between these two. Join them in order, or delete those first.'
    );
    return null;
  }
  // The title wraps near the figure, which must stay with its unit.
  const length = formatDistance(join.lengthM, formats).replace(' ', '\u00a0');
  if (join.kind === 'too-long') {
    await tell(
      'Too far apart to join',
      `The line would be ${length} long. The limit is ${formatDistance(MAX_JOIN_M, formats)}.`
    );
    return null;
  }
  const sure = await confirm({
    title: `Join with a straight line of ${length}?`,
    detail:
      join.kind === 'merge'
        ? 'Fog clears along the line, as if you had travelled it.'
        : 'Fog clears along the line. These ends do not follow each other in one recording, so it is a line of its own, and counts toward no trip.',
    label: 'Join segments',
  });
  return sure ? join.pieces : null;
}
