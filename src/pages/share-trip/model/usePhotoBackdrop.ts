import { useState } from 'react';

import type { MediaItem } from '@/entities/media/lib/mediaItem';

interface PhotoBackdrop {
  /** Undefined when no file of the photo opens. */
  path: string | undefined;
  isOn: boolean;
  isLoaded: boolean;
  turn(isOn: boolean): void;
  onLoad(): void;
  onError(): void;
}

/** The original, since a thumbnail is smaller than the picture. Failing that, the thumbnail. */
export function usePhotoBackdrop(
  photo: MediaItem | undefined,
  startsOn: boolean
): PhotoBackdrop {
  const [choice, setChoice] = useState<boolean>();
  const [failedPaths, setFailedPaths] = useState<string[]>([]);
  const [loadedPath, setLoadedPath] = useState<string>();
  const paths = !photo
    ? []
    : photo.offloaded
      ? [photo.thumbUri]
      : [photo.localUri, photo.thumbUri];
  const path = paths.find((each) => !failedPaths.includes(each));
  const isOn = choice ?? startsOn;
  if (loadedPath && !(isOn && path === loadedPath)) setLoadedPath(undefined);
  return {
    path,
    isOn,
    isLoaded: path === loadedPath,
    turn: setChoice,
    onLoad: () => setLoadedPath(path),
    onError: () => path && setFailedPaths([...failedPaths, path]),
  };
}
