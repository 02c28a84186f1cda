import { useEffect, useRef, useState } from 'react';

import { holdingMediaFiles } from '@/entities/media/lib/mediaFiles';
import type { MediaItem } from '@/entities/media/lib/mediaItem';
import { tell } from '@/shared/ui/dialog';
import { explainError, useAction } from '@/shared/ui/useAction';

import { shareWithoutLocation } from '../lib/shareMedia';
import { useMediaKit } from './useMediaKit';

/** It stops, and shares nothing, once the user moves on from the item. */
export function useShare({ id, kind }: MediaItem): {
  run(originalPath: string): void;
  busy: boolean;
  progress: number;
} {
  const kit = useMediaKit();
  const [progress, setProgress] = useState(0);
  const shownId = useRef<number>(null);
  useEffect(() => {
    shownId.current = id;
    return () => void (shownId.current = null);
  }, [id]);

  const action = useAction('Could not share', async (path: string) => {
    setProgress(0);
    try {
      await holdingMediaFiles(() =>
        shareWithoutLocation(kit, kind, path, (share) => {
          if (shownId.current !== id) throw new Error('Sharing was stopped.');
          setProgress(share);
        })
      );
    } catch (error) {
      if (shownId.current !== id) return;
      void tell(
        `The ${kind} was not shared`,
        `Only a copy without its location may leave the app. ${explainError(error)}`
      );
    }
  });
  return { ...action, progress };
}
