import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { configure, renderAsync } from '@testing-library/react-native';
import { Suspense, type ReactElement } from 'react';

import { createQueryClient } from '@/app/queryClient';
import type { Database } from '@/shared/db/database';
import { DatabaseContext } from '@/shared/db/DatabaseContext';

configure({ asyncUtilTimeout: 30_000 });

/** As one mount of the app would show it, on this database. */
export async function renderPage(
  db: Database,
  page: ReactElement
): Promise<void> {
  const client = createQueryClient(db);
  const { queries, mutations } = client.getDefaultOptions();
  // The timers that collect old results would keep Jest running.
  client.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  await renderAsync(
    <QueryClientProvider client={client}>
      <DatabaseContext value={db}>
        <NavigationContainer>
          <Suspense>{page}</Suspense>
        </NavigationContainer>
      </DatabaseContext>
    </QueryClientProvider>
  );
}
