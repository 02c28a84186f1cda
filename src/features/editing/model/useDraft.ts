import { useState } from 'react';

import type { LatLon } from '@/shared/geo/sphere';

import type { Piece } from '../lib/editWriter';
import { NO_SELECTION, selectWithin, type Selection } from '../lib/lasso';

type Pieces = readonly Piece[];

export interface Draft {
  pieces: Pieces;
  selection: Selection;
  isChanged: boolean;
  select(loop: LatLon[]): void;
  change(pieces: Pieces): void;
  undo(): void;
}

/** A day's unsaved edits. They are dropped when the stored pieces are read again. */
export function useDraft(stored: Pieces): Draft {
  const fresh = { versions: [stored], selection: NO_SELECTION };
  const [state, setState] = useState(fresh);
  const { versions, selection } = state.versions[0] === stored ? state : fresh;
  const pieces = versions[versions.length - 1];
  return {
    pieces,
    selection,
    isChanged: versions.length > 1,
    select: (loop) =>
      setState({ versions, selection: selectWithin(pieces, loop) }),
    change: (changed) =>
      setState({ versions: [...versions, changed], selection: NO_SELECTION }),
    undo: () =>
      setState({ versions: versions.slice(0, -1), selection: NO_SELECTION }),
  };
}
