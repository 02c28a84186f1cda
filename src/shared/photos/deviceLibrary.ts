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

import { originalAt } from './originalAt';
import type { PhotoLibrary } from './photoTypes';

const PHOTOS_AND_VIDEOS: GranularPermission[] = ['photo', 'video'];

export const deviceLibrary: PhotoLibrary = {
  limitedWording: {
    text: 'Fog Map sees only the photos that you selected.',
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
      // The library's only way to say that it has no such item.
      return null;
    }
  },

  async open(id) {
    try {
      return originalAt(await new Asset(id).getUri());
    } catch (cause) {
      throw new Error(
        'The library could not hand over the original. If it is kept in the cloud, connect to the internet and try again.',
        { cause }
      );
    }
  },
};
