import type { Database } from '@/shared/db/database';
import type { FileStore } from '@/shared/files/fileStore';
import type { Hash } from '@/shared/files/hashFile';
import type {
  PhotoLibrary,
  Pictures,
  ShareSheet,
} from '@/shared/photos/photoTypes';

export interface MediaKit {
  db: Database;
  files: FileStore;
  library: PhotoLibrary;
  pictures: Pictures;
  shareSheet: ShareSheet;
  createSha256(): Hash;
}
