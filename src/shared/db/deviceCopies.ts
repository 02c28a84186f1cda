import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { deviceFile, deviceFileToWrite } from '@/shared/files/deviceFiles';

import type { DatabaseCopies } from './databaseCopies';
import { connectToCopy, handleOf } from './expoConnection';

function openApart(path: string): Promise<SQLiteDatabase> {
  const slash = path.lastIndexOf('/');
  return openDatabaseAsync(
    path.slice(slash + 1),
    { useNewConnection: true },
    path.slice(0, slash)
  );
}

const pathOf = ({ uri }: { uri: string }) =>
  decodeURIComponent(uri.replace(/^file:\/\//, ''));

export const deviceCopies: DatabaseCopies = {
  async snapshot(db, toPath) {
    // A second connection reads its own view of the log, so recording goes on meanwhile.
    const second = await openApart(
      await db.read(async (live) => handleOf(live).databasePath)
    );
    try {
      await second.execAsync('PRAGMA busy_timeout = 5000');
      await second.runAsync('VACUUM INTO ?', [
        pathOf(deviceFileToWrite(toPath)),
      ]);
    } finally {
      await second.closeAsync();
    }
  },
  open: async (path) =>
    connectToCopy(await openApart(pathOf(deviceFile(path)))),
};
