import { File } from 'expo-file-system';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { deviceFileToWrite } from '@/shared/files/deviceFiles';

import type { SizePx } from './fitWithin';

/** Writes a view as a PNG of exactly this size. Only its pixels are in the file. */
export async function captureView(
  view: View,
  { width, height }: SizePx,
  toPath: string
): Promise<void> {
  // iOS takes the size in points, and Android in pixels.
  const pxPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const captured = await captureRef(view, {
    format: 'png',
    width: width / pxPerUnit,
    height: height / pxPerUnit,
  });
  // iOS gives a bare path.
  const uri = captured.startsWith('/') ? `file://${captured}` : captured;
  await new File(uri).move(deviceFileToWrite(toPath));
}
