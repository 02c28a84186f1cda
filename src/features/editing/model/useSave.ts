import { useRef, useState } from 'react';

import { finishSummaries } from '@/entities/footprint/lib/summaries/tripSummaries';
import { useDatabase } from '@/shared/db/DatabaseContext';
import type { Formats } from '@/shared/format/measures';
import { tell } from '@/shared/ui/dialog';
import { explainError, useAction, type Work } from '@/shared/ui/useAction';

import { finishEdits, saveEdits, type DraftPiece } from '../lib/editWriter';
import { findTripLosses } from '../lib/tripLosses';
import { confirmLosses } from './confirmLosses';

export interface Save extends Work {
  /** How far a long save has come. Null before there is anything to tell. */
  percent: number | null;
  /** Waits for the save that is under way, and says whether it stored the edits. */
  outcome(): Promise<boolean>;
}

const tellUnfinished = (error: unknown): void =>
  void tell('The edits are saved, but not all shown yet', explainError(error));

/** It lasts until a long trip's figures have followed, so that no card opens on the old ones. */
export function useSave(
  before: readonly DraftPiece[],
  after: readonly DraftPiece[],
  formats: Formats,
  onSaved: () => void
): Save {
  const db = useDatabase();
  const [percent, setPercent] = useState<number | null>(null);
  const underWay = useRef(Promise.resolve(false));

  async function save(): Promise<boolean> {
    const losses = await findTripLosses(db, before, after);
    if (!(await confirmLosses(losses, formats))) return false;
    await saveEdits(db, before, after, (share) =>
      setPercent(Math.floor(100 * share) || null)
    ).finally(() => setPercent(null));
    await finishSummaries(db).catch(tellUnfinished);
    onSaved();
    finishEdits(db).catch(tellUnfinished);
    return true;
  }
  const work = useAction(
    'Could not save the edits',
    () => (underWay.current = save())
  );
  // The action tells of a failure.
  return {
    ...work,
    percent,
    outcome: () => underWay.current.catch(() => false),
  };
}
