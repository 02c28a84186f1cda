import { useContext, useEffect, useEffectEvent, useState } from 'react';

import { uniqueName } from '@/entities/media/lib/mediaFiles';
import type { MediaItem } from '@/entities/media/lib/mediaItem';
import { OriginalsContext } from '@/entities/media/model/OriginalsContext';
import { isTrouble } from '@/shared/drive/driveProvider';
import { CACHE_FOLDER, extensionOf } from '@/shared/files/fileStore';
import { explainError } from '@/shared/ui/useAction';

import { useMediaKit } from './useMediaKit';

export type OriginalState =
  | { status: 'ready'; path: string }
  | { status: 'fetching' }
  | {
      status: 'unavailable';
      /** Null when the drive is out of reach. */
      reason: string | null;
      retry(): void;
    };

/** An offloaded original is fetched into the cache, and stays there only while it is shown. */
export function useOriginal({
  id,
  localUri,
  offloaded,
}: MediaItem): OriginalState {
  const { files } = useMediaKit();
  const provided = useContext(OriginalsContext);
  const [attempt, setAttempt] = useState(0);
  const [fetched, setFetched] = useState<OriginalState & { id: number }>();

  const fetchOriginal = useEffectEvent(
    async (path: string, signal: AbortSignal) => {
      if (!provided) throw new Error('No drive is connected.');
      await provided(id, path, signal);
    }
  );

  useEffect(() => {
    if (!offloaded) return;
    const path = `${CACHE_FOLDER}/${uniqueName()}.${extensionOf(localUri)}`;
    const stop = new AbortController();
    const show = (state: OriginalState) =>
      stop.signal.aborted || setFetched({ ...state, id });
    const fetching = fetchOriginal(path, stop.signal).then(
      () => show({ status: 'ready', path }),
      (error) =>
        show({
          status: 'unavailable',
          reason: isTrouble(error, 'unreachable') ? null : explainError(error),
          retry: () => setAttempt(attempt + 1),
        })
    );
    return () => {
      stop.abort();
      setFetched(undefined);
      // What cannot be removed now goes at the next launch.
      fetching.then(() => files.remove(path)).catch(() => undefined);
    };
  }, [id, localUri, offloaded, attempt, files]);

  if (!offloaded) return { status: 'ready', path: localUri };
  return fetched?.id === id ? fetched : { status: 'fetching' };
}
