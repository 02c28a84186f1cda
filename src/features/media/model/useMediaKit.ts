import { useMemo } from 'react';

import type { Database } from '@/shared/db/database';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { deviceFiles } from '@/shared/files/deviceFiles';
import { createSha256 } from '@/shared/files/sha256';
import { deviceLibrary } from '@/shared/photos/deviceLibrary';
import { devicePictures } from '@/shared/photos/devicePictures';
import { deviceShareSheet } from '@/shared/photos/deviceShareSheet';

import type { MediaKit } from '../lib/mediaKit';

export function createDeviceKit(db: Database): MediaKit {
  return {
    db,
    files: deviceFiles,
    library: deviceLibrary,
    pictures: devicePictures,
    shareSheet: deviceShareSheet,
    createSha256,
  };
}

export function useMediaKit(): MediaKit {
  const db = useDatabase();
  return useMemo(() => createDeviceKit(db), [db]);
}
