import { CloudDownload, CloudOff, TriangleAlert } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Video from 'react-native-video';

import type { MediaItem } from '@/entities/media/lib/mediaItem';
import { StoredPicture } from '@/entities/media/ui/Picture';
import type { OriginalState } from '@/features/media/model/useOriginal';
import { useFileUri } from '@/shared/files/useFileUri';
import { Notice } from '@/shared/ui/Notice';

import { ZoomablePhoto, type Zoom } from './ZoomablePhoto';

interface Props {
  zoom: Zoom;
  item: MediaItem;
  label: string;
  /** Null for the pages on either side, which show their thumbnails. */
  original: OriginalState | null;
}

export function Stage({ item, label, original, zoom }: Props): ReactElement {
  const [failedPath, setFailedPath] = useState<string>();
  const path = original?.status === 'ready' ? original.path : null;
  const onError = () => path && setFailedPath(path);
  const openPath = path === failedPath ? null : path;
  return (
    <View className="flex-1">
      {item.kind === 'photo' ? (
        <ZoomablePhoto
          {...zoom}
          label={label}
          thumbPath={item.thumbUri}
          originalPath={openPath}
          onError={onError}
        />
      ) : (
        <>
          <StoredPicture path={item.thumbUri} fit="contain" label={label} />
          {openPath && <Player path={openPath} onError={onError} />}
        </>
      )}
      <View className="absolute inset-x-4 top-4">
        {path === failedPath && (
          <Notice
            urgent
            icon={TriangleAlert}
            text="The original cannot be opened"
          />
        )}
        {original?.status === 'fetching' && (
          <Notice icon={CloudDownload} text="Fetching the original…" />
        )}
        {original?.status === 'unavailable' && (
          <Notice
            urgent
            icon={original.reason ? TriangleAlert : CloudOff}
            text={
              original.reason
                ? `Original unavailable. ${original.reason}`
                : 'Original unavailable offline'
            }
            action={{ label: 'Try again', onPress: original.retry }}
          />
        )}
      </View>
    </View>
  );
}

function Player({
  path,
  onError,
}: {
  path: string;
  onError(): void;
}): ReactNode {
  const uri = useFileUri(path);
  return (
    uri && (
      <Video
        source={{ uri }}
        controls
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        // AirPlay would send the original, with its location.
        allowsExternalPlayback={false}
        style={StyleSheet.absoluteFill}
        onError={onError}
      />
    )
  );
}
