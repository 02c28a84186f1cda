import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';

import { sweepMediaFiles } from '@/entities/media/lib/mediaFiles';
import { recoverCapture } from '@/features/media/model/useCamera';
import { createDeviceKit } from '@/features/media/model/useMediaKit';
import { MediaPickerPage } from '@/pages/media-picker/ui/MediaPickerPage';
import { MediaViewerPage } from '@/pages/media-viewer/ui/MediaViewerPage';
import { deviceFiles } from '@/shared/files/deviceFiles';
import { CACHE_FOLDER } from '@/shared/files/fileStore';

import type { Services } from '../services';
import { Stack } from '../ui/stack';
import type { Wiring } from './wiring';

async function clearLeftovers({ db }: Services): Promise<void> {
  await deviceFiles.remove(CACHE_FOLDER);
  await sweepMediaFiles(db, deviceFiles);
}

export const media: Wiring = {
  screens: (
    <>
      <Stack.Screen name="MediaPicker" component={MediaPickerPage} />
      <Stack.Screen name="MediaViewer" component={MediaViewerPage} />
    </>
  ),
  Provider: BottomSheetModalProvider,
  async onLaunch(services) {
    await Promise.all([
      clearLeftovers(services),
      recoverCapture(createDeviceKit(services.db)),
    ]);
  },
  onErase: clearLeftovers,
};
