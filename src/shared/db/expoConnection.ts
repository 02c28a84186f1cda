import { openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from './sql';

export async function openExpoConnection(
  fileName: string
): Promise<Connection> {
  const file = await openDatabaseAsync(fileName);
  return {
    all: (sql, params = []) => file.getAllAsync(sql, params),
    async run(sql, params = []) {
      const { lastInsertRowId, changes } = await file.runAsync(sql, params);
      return { lastRowId: lastInsertRowId, changes };
    },
    exec: (sql) => file.execAsync(sql),
    close: () => file.closeAsync(),
  };
}
