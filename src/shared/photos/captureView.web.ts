import { domToBlob } from 'modern-screenshot';
import type { View } from 'react-native';

import { storeBlob } from '@/shared/files/deviceFiles.web';

import type { SizePx } from './fitWithin';

/** The browser itself draws the view. react-native-view-shot would redo its layout, and misplace text. */
export async function captureView(
  view: View,
  { width }: SizePx,
  toPath: string
): Promise<void> {
  const element = view as unknown as HTMLElement;
  const size = { width: element.offsetWidth, height: element.offsetHeight };
  await storeBlob(
    toPath,
    await domToBlob(element, { ...size, scale: width / size.width })
  );
}
