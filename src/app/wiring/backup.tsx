import type { ReactElement, ReactNode } from 'react';
import { createStore } from 'zustand';

import { OriginalsContext } from '@/entities/media/model/OriginalsContext';
import {
  createBackupService,
  IDLE_BACKUP,
} from '@/features/backup/lib/backupService';
import {
  BackupContext,
  type Backups,
} from '@/features/backup/model/BackupContext';
import { useStorageSaver } from '@/features/backup/model/useStorageSaver';
import { useRecording } from '@/features/recording/model/RecordingContext';
import { BackupPage } from '@/pages/backup/ui/BackupPage';
import { deviceCrypto } from '@/shared/crypto/deviceCrypto';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { deviceCopies } from '@/shared/db/deviceCopies';
import { DRIVE_CHOICES } from '@/shared/drive/driveChoices';
import { deviceFiles } from '@/shared/files/deviceFiles';
import { deviceSecrets } from '@/shared/secrets/deviceSecrets';
import { tell } from '@/shared/ui/dialog';
import { explainError } from '@/shared/ui/useAction';

import { clock } from '../platform';
import type { Services } from '../services';
import { adoptBackup, DEVICE_TABLES } from '../storage/adoptBackup';
import { Stack } from '../ui/stack';
import { imports } from './imports';
import { media } from './media';
import type { Wiring } from './wiring';

let backups: Backups | undefined;

function onUntidy(error: unknown): void {
  void tell('Could not tidy up afterwards', explainError(error));
}

/** One for the process, as the database is. */
function backupsOf(services: Services): Backups {
  if (backups) return backups;
  const status = createStore(() => IDLE_BACKUP);
  const service = createBackupService(
    {
      db: services.db,
      files: deviceFiles,
      copies: deviceCopies,
      crypto: deviceCrypto,
      secrets: deviceSecrets,
      drives: DRIVE_CHOICES,
      clock,
      adopt: adoptBackup,
      deviceTables: DEVICE_TABLES,
      async afterRestore() {
        await services.recording.service.align();
        for (const { onLaunch } of [imports, media])
          onLaunch?.(services).catch(onUntidy);
      },
      onUntidy,
    },
    status.setState
  );
  return (backups = { service, status });
}

function BackupProvider({ children }: { children: ReactNode }): ReactElement {
  const db = useDatabase();
  const value = backupsOf({ db, recording: useRecording() });
  useStorageSaver(db, value.service);
  return (
    <BackupContext value={value}>
      <OriginalsContext value={value.service.fetchOriginal}>
        {children}
      </OriginalsContext>
    </BackupContext>
  );
}

export const backup: Wiring = {
  screens: <Stack.Screen name="Backup" component={BackupPage} />,
  Provider: BackupProvider,
  onLaunch: (services) => backupsOf(services).service.stop(),
  beforeErase: (services) => backupsOf(services).service.stop(),
  onErase: (services) => backupsOf(services).service.forget(),
};
