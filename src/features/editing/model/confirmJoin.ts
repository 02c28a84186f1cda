import { formatDistance, type Formats } from '@/shared/format/measures';
import { confirm, tell } from '@/shared/ui/dialog';

import { MAX_JOIN_M, type Join } from '../lib/edits';
import type { Piece } from '../lib/editWriter';

/** Gives the joined pieces once the user agrees, or tells why there can be no such join. */
export async function confirmJoin(
  join: Join,
  formats: Formats
): Promise<readonly Piece[] | null> {
  if (join.kind === 'out-of-order') {
    await tell(
      'These are not neighbours',
      'The trip has other footprints between these two. Join them in order, or delete those first.'
    );
    return null;
  }
  const length = formatDistance(join.lengthM, formats);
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
        : 'Fog clears along the line. These come from different recordings, so it counts toward no trip.',
    label: 'Join segments',
  });
  return sure ? join.pieces : null;
}
