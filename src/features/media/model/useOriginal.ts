import NetInfo from '@react-native-community/netinfo';
import { useContext, useEffect, useEffectEvent, useState } from 'react';

import { keepWhileShown, uniqueName } from '@/entities/media/lib/mediaFiles';
import type { MediaItem } from '@/entities/media/lib/mediaItem';
import { OriginalsContext } from '@/entities/media/model/OriginalsContext';
import { isTrouble } from '@/shared/drive/driveProvider';
import { CACHE_FOLDER, extensionOf } from '@/shared/files/fileStore';
import { SECOND_MS } from '@/shared/time/clock';
import { explainError } from '@/shared/ui/useAction';

import { useMediaKit } from './useMediaKit';

/** A weak signal can recover with no word from the system. */
const RETRY_MS = 30 * SECOND_MS;

export type OriginalState =
  | { status: 'ready'; path: string }
  | { status: 'fetching' }
  | {
      status: 'unavailable';
      /** Null when the drive is out of reach. */
      reason: string | null;
      retry(): void;
    };

/** Retries when the phone joins a network, and now and then. */
function useRetryWhenOnline(retry: (() => void) | null): void {
  useEffect(() => {
    if (!retry) return;
    const timer = setTimeout(retry, RETRY_MS);
    // The first report is of the network as it is.
    let lastKind: string | undefined;
    const stopListening = NetInfo.addEventListener(({ isConnected, type }) => {
      const kind = isConnected ? type : 'none';
      if (isConnected && lastKind && kind !== lastKind) retry();
      lastKind = kind;
    });
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [retry]);
}

/**
 * An offloaded original is fetched into the cache, and stays there only while it is shown.
 * A file on show keeps its path wherever the storage saver moves the item, so a video plays on.
 */
export function useOriginal(item: MediaItem): OriginalState {
  const { files } = useMediaKit();
  const provided = useContext(OriginalsContext);
  const [attempt, setAttempt] = useState(0);
  const [fetched, setFetched] = useState<OriginalState & { id: number }>();
  const [opened, setOpened] = useState(item);
  const cameBackFirst =
    opened.offloaded && !item.offloaded && fetched?.status !== 'ready';
  const shown = opened.id !== item.id || cameBackFirst ? item : opened;
  if (shown !== opened) setOpened(shown);
  const { id, localUri, offloaded } = shown;

  const fetchOriginal = useEffectEvent(
    async (path: string, signal: AbortSignal) => {
      if (!provided) throw new Error('No drive is connected.');
      await provided(id, path, signal);
    }
  );

  useEffect(() => {
    if (!offloaded) return keepWhileShown(localUri);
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

  useRetryWhenOnline(
    fetched?.status === 'unavailable' && fetched.reason === null
      ? fetched.retry
      : null
  );

  if (!offloaded) return { status: 'ready', path: localUri };
  return fetched?.id === id ? fetched : { status: 'fetching' };
}
