import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { EVERYTHING_TOPIC, type Database } from '@/shared/db/database';
import { isForeground } from '@/shared/react/whenVisible';

/** Stored data is read once, and again only when a commit names its topic. */
export function createQueryClient(db: Database): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  db.subscribe((changes) => {
    const predicate = ({ queryKey }: { queryKey: readonly unknown[] }) =>
      changes.has(EVERYTHING_TOPIC) || changes.has(queryKey[0] as string);
    // A screen that opens later would show these while it reads again.
    client.removeQueries({
      predicate: (query) => predicate(query) && query.getObserversCount() === 0,
    });
    // In the background they are only marked, and read when the app comes forward.
    void client.invalidateQueries({
      predicate,
      refetchType: isForeground() ? 'active' : 'none',
    });
  });
  AppState.addEventListener('change', () =>
    focusManager.setFocused(isForeground())
  );
  return client;
}
