import { useMemo, useRef, useState } from 'react';

import type { LatLon } from '@/shared/geo/sphere';
import { useAction } from '@/shared/ui/useAction';

import type { Pieces } from '../lib/editWriter';
import { planJoin, type Join } from '../lib/joins';
import { selectWithin } from '../lib/lasso';
import { NO_SELECTION, type Selection } from '../lib/selection';
import { selectTapped, type Tap } from '../lib/tap';

type Gesture = Tap | { loop: LatLon[] };

export interface Draft {
  pieces: Pieces;
  selection: Selection;
  /** What joining the selection would do. */
  join: Join | null;
  isChanged: boolean;
  isSelecting: boolean;
  select(gesture: Gesture): void;
  change(pieces: Pieces): void;
  undo(): void;
}

/** A day's unsaved edits. They are dropped when the stored pieces are read again. */
export function useDraft(stored: Pieces): Draft {
  const [edited, setEdited] = useState([stored]);
  const versions = edited[0] === stored ? edited : [stored];
  const pieces = versions[versions.length - 1];

  const [chosen, setChosen] = useState<{ of: Pieces; selection: Selection }>();
  const selection = chosen?.of === pieces ? chosen.selection : NO_SELECTION;
  const latestGesture = useRef<Gesture>(null);
  const search = useAction('Could not select', async (gesture: Gesture) => {
    latestGesture.current = gesture;
    const found = await ('loop' in gesture
      ? selectWithin(pieces, gesture.loop)
      : selectTapped(pieces, gesture, selection));
    if (latestGesture.current === gesture)
      setChosen({ of: pieces, selection: found });
  });

  function keep(kept: Pieces[]): void {
    setEdited(kept);
    setChosen(undefined);
  }
  return {
    pieces,
    selection,
    join: useMemo(() => planJoin(pieces, selection), [pieces, selection]),
    isChanged: versions.length > 1,
    isSelecting: search.busy,
    select: search.run,
    change: (changed) => keep([...versions, changed]),
    undo: () => keep(versions.slice(0, -1)),
  };
}
