import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDatabase } from './DatabaseContext';
import type { SqlReader } from './sql';

/** A read that runs again after each commit that names the key's first word as a topic. */
export function useStored<T>(
  queryKey: readonly [topic: string, ...unknown[]],
  read: (reader: SqlReader) => Promise<T>
): UseQueryResult<T> {
  const db = useDatabase();
  return useQuery({ queryKey, queryFn: () => db.read(read) });
}
