import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFileUri } from '@/shared/files/useFileUri';

interface Props {
  fit?: 'cover' | 'contain';
  /** Without one it is decoration. */
  label?: string;
  onLoad?(): void;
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
      onLoad={onLoad}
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
