import { canSplit } from './edits';
import { chosenEndsOf, isOneEnd } from './joins';
import type { Selection } from './selection';

/** A line for the tools that this selection does not allow. */
export function toolNeeds(selection: Selection): string[] {
  const needs: string[] = [];
  if (selection.size === 0)
    needs.push('Delete and Split need a point or a line.');
  else if (!canSplit(selection))
    needs.push(
      selection.size > 1
        ? 'Split needs points of one segment only.'
        : 'Split needs a segment that has a line.'
    );

  const endCount = chosenEndsOf(selection).length;
  if (endCount > 2) needs.push('Join needs the ends of only two segments.');
  else if (isOneEnd(selection))
    needs.push('To join, tap an end of another segment.');
  else if (endCount < 2)
    needs.push('Join needs an end of each of two segments.');
  return needs;
}
