import { createContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useRequired } from '@/shared/react/useRequired';

import type { BackupService, BackupStatus } from '../lib/backupService';

export interface Backups {
  service: BackupService;
  status: StoreApi<BackupStatus>;
}

export const BackupContext = createContext<Backups | null>(null);

export function useBackups(): BackupStatus & { service: BackupService } {
  const { service, status } = useRequired(BackupContext);
  return { ...useStore(status), service };
}
