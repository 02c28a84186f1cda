import { CloudUpload, History, KeyRound, RotateCcw } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useFormats, useSettings } from '@/entities/settings/model/useSettings';
import { refuseOpenTrip } from '@/features/backup/lib/restoreBackup';
import { useBackups } from '@/features/backup/model/BackupContext';
import { JobProgress } from '@/features/backup/ui/JobProgress';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { formatCount } from '@/shared/format/counts';
import { Button } from '@/shared/ui/Button';
import { tell } from '@/shared/ui/dialog';
import { Page, PageBody } from '@/shared/ui/Page';
import { LinkRow, Row, RowGroup } from '@/shared/ui/Rows';
import { Text } from '@/shared/ui/Text';
import { useAction } from '@/shared/ui/useAction';

import { useBackupText } from '../model/useBackupText';
import { DriveRows } from './DriveRows';
import { StorageRows } from './StorageRows';

export function Overview({
  onOpen,
}: {
  onOpen(step: 'passphrase' | 'restore'): void;
}): ReactElement {
  const db = useDatabase();
  const { service, job } = useBackups();
  const { backupProvider, backupKeyId, lastBackupAt } = useSettings();
  const { when } = useBackupText();
  const { locale } = useFormats();
  const ready = backupProvider !== null && backupKeyId !== null;

  const backUp = useAction('Could not back up', async () => {
    const report = await service.backUp();
    if (report?.missingFileCount)
      void tell(
        'Backed up, with files missing',
        `This phone has lost ${formatCount(report.missingFileCount, 'media file', locale)}. Everything else is backed up. Earlier backups may hold what is lost, so they all stay on your drive.`
      );
    else if (report)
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
            ? 'Backups are encrypted on this phone, then saved to your own drive.'
            : 'Choose a drive and set a passphrase to back up. To restore, just choose the drive.'}
        </Text>
        <DriveRows />
        <RowGroup title="Backup">
          <LinkRow
            icon={KeyRound}
            label={backupKeyId ? 'Change passphrase' : 'Set a passphrase'}
            onPress={() => onOpen('passphrase')}
          />
          <Row
            icon={History}
            label="Last backup"
            detail={lastBackupAt === null ? 'Never' : when(lastBackupAt)}
          />
          <LinkRow icon={RotateCcw} label="Restore" onPress={openRestore.run} />
        </RowGroup>
        <StorageRows ready={ready} />
      </PageBody>
    </Page>
  );
}
