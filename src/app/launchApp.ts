import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { excludeFromSystemBackup } from '@modules/backup-exclusion';
import type { QueryClient } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';

import { createAtlas, type Atlas } from '@/entities/region/lib/atlas';
import {
  keepBoundariesForOffline,
  readBoundaryFile,
} from '@/entities/region/model/boundaryFiles';
import { keepSummariesFinished } from '@/entities/footprint/lib/summaries/tripSummaries';
import type { Backups } from '@/features/backup/model/BackupContext';
import { keepRegionsCaughtUp } from '@/features/regions/lib/regionBacklog';
import { whenVisible } from '@/shared/react/whenVisible';
import { tell } from '@/shared/ui/dialog';
import { explainError } from '@/shared/ui/useAction';

import { createBackups } from './backups';
import { finishEarlierWork } from './earlierWork';
import { onceItWorks } from './onceItWorks';
import { createQueryClient } from './queryClient';
import { getServices } from './runtime';
import type { Services } from './services';

export interface LaunchedApp extends Services {
  atlas: Atlas;
  backups: Backups;
  queryClient: QueryClient;
}

function onError(error: unknown): void {
  void tell('Could not finish earlier work', explainError(error));
}

/** All that the screens need. Android can mount the app again in a process that lives on. */
export const launchApp = onceItWorks(async (): Promise<LaunchedApp> => {
  const fonts = loadFonts({ Inter_400Regular, Inter_700Bold });
  const [services] = await Promise.all([
    getServices().finally(() => fonts),
    excludeFromSystemBackup(),
  ]);
  const { db } = services;
  const atlas = createAtlas(readBoundaryFile);
  const backups = createBackups(services);

  keepBoundariesForOffline();
  keepRegionsCaughtUp(db, atlas, whenVisible);
  keepSummariesFinished(db, onError);
  finishEarlierWork(db, onError);
  backups.service.stop().catch(onError);
  return { ...services, atlas, backups, queryClient: createQueryClient(db) };
});
