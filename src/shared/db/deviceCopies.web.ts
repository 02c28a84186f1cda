import { deserializeDatabaseAsync } from 'expo-sqlite';

import { deviceFiles, storedBlob } from '@/shared/files/deviceFiles.web';

import type { DatabaseCopies } from './databaseCopies';
import { connectToCopy, handleOf } from './expoConnection';

/** The browser's SQLite cannot reach the file store, so copies pass through memory. */
export const deviceCopies: DatabaseCopies = {
  async snapshot(db, toPath) {
    const copy = await deserializeDatabaseAsync(
      await db.read((live) => handleOf(live).serializeAsync())
    );
    try {
      await copy.execAsync('VACUUM');
      const file = await deviceFiles.create(toPath);
      await file.write(await copy.serializeAsync());
      await file.close();
    } finally {
      await copy.closeAsync();
    }
  },
  async open(path) {
    const bytes = await (await storedBlob(path)).arrayBuffer();
    return connectToCopy(await deserializeDatabaseAsync(new Uint8Array(bytes)));
  },
};
