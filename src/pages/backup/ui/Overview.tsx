import { CloudUpload, History, KeyRound, RotateCcw } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useSettings } from '@/entities/settings/model/useSettings';
import { countOf } from '@/features/backup/lib/missingMedia';
import { refuseOpenTrip } from '@/features/backup/lib/restoreBackup';
import { useBackups } from '@/features/backup/model/BackupContext';
import { JobProgress } from '@/features/backup/ui/JobProgress';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { Button } from '@/shared/ui/Button';
import { tell } from '@/shared/ui/dialog';
import { Page, PageBody } from '@/shared/ui/Page';
import { LinkRow, Row, RowGroup } from '@/shared/ui/Rows';
import { Text } from '@/shared/ui/Text';
import { useAction } from '@/shared/ui/useAction';

import { useBackupText } from '../model/useBackupText';
import { useMissingText } from '../model/useMissingText';
import { DriveRows } from './DriveRows';
import { StorageRows } from './StorageRows';

export function Overview({
  onOpen,
}: {
  onOpen(step: 'passphrase' | 'restore'): void;
}): ReactElement {
  const db = useDatabase();
  const { service, job } = useBackups();
  const { backupProvider, backupKeyId } = useSettings();
  const describeMissing = useMissingText();
  const ready = backupProvider !== null && backupKeyId !== null;

  const backUp = useAction('Could not back up', async () => {
    const missing = await service.backUp();
    if (missing && countOf(missing) > 0)
      void tell(
        'Backed up, with media missing',
        `${await describeMissing(missing)} Everything else is backed up. Earlier backups may hold what is missing, so they all stay on your drive.`
      );
    else if (missing)
      void tell(
        'Backup complete',
        'Your drive has confirmed every part of it.'
      );
  });
  const openRestore = useAction('Cannot restore yet', async () => {
    if (!backupProvider)
      throw new Error('Choose the drive that holds your backups first.');
    await db.read(refuseOpenTrip);
    onOpen('restore');
  });

  return (
    <Page
      back
      title="Backup & Storage"
      footer={
        job ? (
          <JobProgress job={job} onCancel={service.cancel} />
        ) : (
          <Button
            icon={CloudUpload}
            label="Back up now"
            disabled={!ready}
            busy={backUp.busy}
            onPress={backUp.run}
          />
        )
      }
    >
      <PageBody>
        <Text tone="soft">
          {ready
            ? 'Backups are encrypted on this phone, then saved to your own drive. The three newest are kept.'
            : 'Choose a drive and set a passphrase to back up. To restore, just choose the drive.'}
        </Text>
        <DriveRows />
        <RowGroup title="Backup">
          <LinkRow
            icon={KeyRound}
            label={backupKeyId ? 'Change passphrase' : 'Set a passphrase'}
            onPress={() => onOpen('passphrase')}
          />
          <LastBackupRow />
          <LinkRow icon={RotateCcw} label="Restore" onPress={openRestore.run} />
        </RowGroup>
        <StorageRows ready={ready} />
      </PageBody>
    </Page>
  );
}

function LastBackupRow(): ReactElement {
  const { lastBackupAt, lastBackupIsOwn, journalBackup } = useSettings();
  const { when } = useBackupText();
  const facts = [
    lastBackupAt === null ? 'Never' : when(lastBackupAt),
    !lastBackupIsOwn && 'Another install',
    journalBackup?.missingCount && 'Media missing',
  ];
  return (
    <Row
      icon={History}
      label="Last backup"
      detail={facts.filter(Boolean).join(' · ')}
    />
  );
}
