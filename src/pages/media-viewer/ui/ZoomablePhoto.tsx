import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';

import { StoredPicture } from '@/entities/media/ui/Picture';
import type { SizePx } from '@/shared/photos/fitWithin';

const ZOOMED_SCALE = 1.01;

export interface Zoom {
  room: SizePx;
  isZoomed: boolean;
  onZoom(isZoomed: boolean): void;
}

interface Props extends Zoom {
  label: string;
  thumbPath: string;
  originalPath: string | null;
  onError(): void;
}

/** A pinch or a double tap zooms it. A drag then moves the photo, and no longer the page. */
export function ZoomablePhoto({
  label,
  thumbPath,
  originalPath,
  room,
  isZoomed,
  onZoom,
  onError,
}: Props): ReactElement {
  const zoom = useRef<ResumableZoomRefType>(null);
  const [size, setSize] = useState<SizePx>();
  const [loadedPath, setLoadedPath] = useState<string>();
  const { width, height } = size ?? room;
  useEffect(() => {
    if (!isZoomed) zoom.current?.reset(false);
  }, [isZoomed]);
  return (
    // In a browser, the library's gestures would stop a finger from turning the page.
    <View className="flex-1 overflow-hidden web:[&_*]:!touch-pan-x">
      <ResumableZoom
        ref={zoom}
        extendGestures
        panEnabled={isZoomed}
        onGestureEnd={() =>
          onZoom((zoom.current?.getState().scale ?? 1) > ZOOMED_SCALE)
        }
      >
        {/* White lies behind whatever is transparent. */}
        <View
          className={size ? 'bg-page' : 'bg-scrim'}
          style={fitContainer(width / height, room)}
        >
          <StoredPicture path={thumbPath} label={label} onLoad={setSize} />
          {originalPath && (
            <View
              className={
                loadedPath === originalPath ? 'bg-page' : 'bg-transparent'
              }
              style={StyleSheet.absoluteFill}
            >
              <StoredPicture
                path={originalPath}
                fit="fill"
                onLoad={(loaded) => {
                  setLoadedPath(originalPath);
                  setSize((known) => known ?? loaded);
                }}
                onError={onError}
              />
            </View>
          )}
        </View>
      </ResumableZoom>
    </View>
  );
}
