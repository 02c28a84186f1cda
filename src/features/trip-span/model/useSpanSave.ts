import { useState } from 'react';

import type { Span } from '@/entities/footprint/lib/span';
import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import type { Transaction } from '@/shared/db/database';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { tell } from '@/shared/ui/dialog';
import { explainError, useAction, type Work } from '@/shared/ui/useAction';

export interface SpanSave extends Work<Span> {
  /** How much of a long move is done. Null before there is anything to tell. */
  share: number | null;
}

/** Stores a span, and waits until the trip's points and figures have followed. */
export function useSpanSave<Saved>(
  failureTitle: string,
  store: (tx: Transaction, span: Span) => Promise<Saved>,
  onSaved: (saved: Saved) => void
): SpanSave {
  const db = useDatabase();
  const [share, setShare] = useState<number | null>(null);
  const work = useAction(failureTitle, async (span: Span) => {
    const saved = await db.write((tx) => store(tx, span));
    await settleTrips(db, (done) =>
      setShare(Math.floor(done * 100) / 100 || null)
    ).catch((error) =>
      tell(
        'The times are saved, but the route is not up to date',
        `${explainError(error)} It is tried again when the app next opens.`
      )
    );
    onSaved(saved);
  });
  return { ...work, share };
}
