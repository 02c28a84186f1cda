import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useFileUri } from '@/shared/files/useFileUri';
import type { SizePx } from '@/shared/photos/fitWithin';

interface Props {
  /** `fill` keeps the pixels that a zoom needs. Give it a parent of the picture's own shape. */
  fit?: 'cover' | 'contain' | 'fill';
  /** Without one it is decoration. */
  label?: string;
  onLoad?(size: SizePx): void;
  onError?(): void;
}

/** It fills its parent. */
export function Picture({
  uri,
  fit = 'cover',
  label = '',
  onLoad,
  onError,
}: Props & { uri: string | undefined }): ReactElement {
  return (
    <Image
      source={uri ? { uri } : null}
      contentFit={fit}
      // A phone's screen reader skips an image that has a label alone.
      accessible={label !== ''}
      accessibilityLabel={label}
      // A copy cached on disk would outlive the item's deletion.
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      // To fill, Android scales down only what is too large to draw, and would crash on it otherwise.
      allowDownscaling={fit !== 'fill' || Platform.OS === 'android'}
      // A browser would drag the file instead of moving a zoomed photo.
      draggable={false}
      onLoad={onLoad && (({ source }) => onLoad(source))}
      onError={onError}
    />
  );
}

export function StoredPicture({
  path,
  ...rest
}: Props & { path: string }): ReactElement {
  return <Picture uri={useFileUri(path)} {...rest} />;
}
