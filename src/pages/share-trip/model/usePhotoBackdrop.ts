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
export function usePhotoBackdrop(photo: MediaItem | null): PhotoBackdrop {
  const [isOn, setIsOn] = useState(true);
  const [failedCount, setFailedCount] = useState(0);
  const [loadedPath, setLoadedPath] = useState<string>();
  const paths = !photo
    ? []
    : photo.offloaded
      ? [photo.thumbUri]
      : [photo.localUri, photo.thumbUri];
  const path = paths.at(failedCount);
  return {
    path,
    isOn,
    isLoaded: path === loadedPath,
    turn(on) {
      setIsOn(on);
      setLoadedPath(undefined);
    },
    onLoad: () => setLoadedPath(path),
    onError: () => setFailedCount(failedCount + 1),
  };
}
