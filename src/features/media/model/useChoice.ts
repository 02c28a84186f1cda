import { useCallback, useMemo, useState } from 'react';

import { useTripMedia } from '@/entities/media/model/useTripMedia';
import type { LibraryAsset } from '@/shared/photos/photoTypes';
import { tell } from '@/shared/ui/dialog';
import { explainError, useAction } from '@/shared/ui/useAction';

import { addFromLibrary } from '../lib/addMedia';
import { addedTest } from '../lib/libraryCopies';
import { countShots } from '../lib/mediaText';
import { useMediaKit } from './useMediaKit';

export interface Choice {
  stateOf(asset: LibraryAsset): 'unticked' | 'ticked' | 'added';
  toggle(assetId: string): void;
  ticked: LibraryAsset[];
  add(): void;
  adding: { doneCount: number; totalCount: number } | null;
}

/** All start unticked. What could not be added stays ticked, for another try. */
export function useChoice(
  tripId: number,
  assets: LibraryAsset[] | undefined,
  onAllAdded: () => void
): Choice {
  const kit = useMediaKit();
  const { data: items } = useTripMedia(tripId);
  const isAdded = useMemo(() => addedTest(items ?? []), [items]);
  const [tickedIds, setTickedIds] = useState<ReadonlySet<string>>(new Set());
  const [progress, setProgress] = useState<Choice['adding']>(null);
  const ticked = (assets ?? []).filter(
    (asset) => tickedIds.has(asset.id) && !isAdded(asset)
  );

  const add = useAction('Could not add them', async () => {
    const { failures, duplicates } = await addFromLibrary(
      kit,
      tripId,
      ticked,
      (doneCount) => setProgress({ doneCount, totalCount: ticked.length })
    );
    setProgress(null);
    if (duplicates.length > 0)
      void tell(
        'Already in this trip',
        `The trip has the same ${duplicates.length === 1 ? 'file' : 'files'} already, so ${countShots(duplicates)} ${duplicates.length === 1 ? 'was' : 'were'} not added again.`
      );
    if (failures.length === 0) return onAllAdded();
    const failed = failures.map(({ asset }) => asset);
    setTickedIds(new Set(failed.map(({ id }) => id)));
    const reasons = new Set(failures.map(({ error }) => explainError(error)));
    void tell(`Could not add ${countShots(failed)}`, [...reasons].join('\n'));
  });

  const toggle = useCallback((assetId: string) => {
    setTickedIds((before) => {
      const after = new Set(before);
      if (!after.delete(assetId)) after.add(assetId);
      return after;
    });
  }, []);

  return {
    stateOf: (asset) =>
      isAdded(asset)
        ? 'added'
        : tickedIds.has(asset.id)
          ? 'ticked'
          : 'unticked',
    toggle,
    ticked,
    add: add.run,
    adding: progress,
  };
}
