import { createStore } from 'zustand';

import {
  createBackupService,
  IDLE_BACKUP,
} from '@/features/backup/lib/backupService';
import type { Backups } from '@/features/backup/model/BackupContext';
import { deviceCrypto } from '@/shared/crypto/deviceCrypto';
import { deviceCopies } from '@/shared/db/deviceCopies';
import { DRIVE_CHOICES } from '@/shared/drive/driveChoices';
import { deviceFiles } from '@/shared/files/deviceFiles';
import { deviceSecrets } from '@/shared/secrets/deviceSecrets';
import { tell } from '@/shared/ui/dialog';
import { explainError } from '@/shared/ui/useAction';

import { finishEarlierWork } from './earlierWork';
import { clock } from './platform';
import type { Services } from './services';
import { adoptBackup, DEVICE_TABLES } from './storage/adoptBackup';

function onUntidy(error: unknown): void {
  void tell('Could not tidy up afterwards', explainError(error));
}

export function createBackups({ db, recording }: Services): Backups {
  const status = createStore(() => IDLE_BACKUP);
  const service = createBackupService(
    {
      db,
      files: deviceFiles,
      copies: deviceCopies,
      crypto: deviceCrypto,
      secrets: deviceSecrets,
      drives: DRIVE_CHOICES,
      clock,
      adopt: adoptBackup,
      deviceTables: DEVICE_TABLES,
      async afterRestore() {
        await recording.service.syncDevice();
        finishEarlierWork(db, onUntidy);
      },
      onUntidy,
    },
    status.setState
  );
  return { service, status };
}
