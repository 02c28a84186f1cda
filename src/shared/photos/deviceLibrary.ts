import { copyAsync } from 'expo-file-system/legacy';
import {
  addListener,
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  presentPermissionsPicker,
  Query,
  requestPermissionsAsync,
  type GranularPermission,
} from 'expo-media-library';
import { Platform } from 'react-native';

import { deviceFileToWrite } from '@/shared/files/deviceFiles';
import { extensionOf } from '@/shared/files/fileStore';

import { originalAt } from './originalAt';
import type { Original, PhotoLibrary } from './photoTypes';

const PHOTOS_AND_VIDEOS: GranularPermission[] = ['photo', 'video'];

function explainWithheld(cause: unknown): never {
  throw new Error(
    'The library could not hand over the original. Check that the phone has room for it. If it is kept in the cloud, connect to the internet and try again.',
    { cause }
  );
}

/**
 * Not by `getUri`, which gives a trimmed video untrimmed, at a path that iOS 18 and
 * later may not let the app read. Only the legacy copy takes a library id.
 */
async function openOnIos(id: string): Promise<Original> {
  return {
    extension: extensionOf(await new Asset(id).getFilename()),
    copyTo: (path) =>
      copyAsync({ from: id, to: deviceFileToWrite(path).uri }).catch(
        explainWithheld
      ),
  };
}

export const deviceLibrary: PhotoLibrary = {
  limitedWording: {
    text: 'Fog Map sees only your selected photos.',
    action: 'Select more',
  },

  async access() {
    const { granted, accessPrivileges, canAskAgain } =
      await getPermissionsAsync(false, PHOTOS_AND_VIDEOS);
    if (granted) return accessPrivileges === 'limited' ? 'limited' : 'all';
    return canAskAgain ? 'unasked' : 'refused';
  },

  async requestAccess() {
    await requestPermissionsAsync(false, PHOTOS_AND_VIDEOS);
  },

  chooseMore: () => presentPermissionsPicker().then(() => 0),

  watch(onChange) {
    const subscription = addListener(onChange);
    return () => subscription.remove();
  },

  async list(fromTs, toTs) {
    const rows = await new Query()
      .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
      .gte(AssetField.CREATION_TIME, Math.floor(fromTs))
      .lte(AssetField.CREATION_TIME, Math.floor(toTs))
      .orderBy({ key: AssetField.CREATION_TIME, ascending: true })
      .exeForMetadata();
    return rows.map(({ id, mediaType, creationTime, duration }) => ({
      id,
      // expo-image draws a library id without fetching the original.
      previewUri: id,
      kind: mediaType === MediaType.VIDEO ? 'video' : 'photo',
      captureTs: creationTime ?? fromTs,
      durationMs: duration ?? null,
    }));
  },

  async placeOf(id) {
    const at = await new Asset(id).getLocation();
    return at ? { lat: at.latitude, lon: at.longitude } : null;
  },

  async captureTsOf(id) {
    try {
      return await new Asset(id).getCreationTime();
    } catch {
      // This is how iOS says that it has no such item.
      return null;
    }
  },

  open: (id) =>
    (Platform.OS === 'ios'
      ? openOnIos(id)
      : new Asset(id).getUri().then(originalAt)
    ).catch(explainWithheld),
};
