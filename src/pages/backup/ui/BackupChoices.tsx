import { useQuery } from '@tanstack/react-query';
import { Archive, CloudOff } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useSettings } from '@/entities/settings/model/useSettings';
import type { Backup } from '@/features/backup/lib/backupList';
import { useBackups } from '@/features/backup/model/BackupContext';
import { LinkRow, RowGroup } from '@/shared/ui/Rows';
import { Skeleton } from '@/shared/ui/Skeleton';
import { StateMessage } from '@/shared/ui/StateMessage';
import { explainError } from '@/shared/ui/useAction';

import { useBackupText } from '../model/useBackupText';

export function BackupChoices({
  onChoose,
}: {
  onChoose(backup: Backup): void;
}): ReactElement {
  const { service } = useBackups();
  const { backupInstallId } = useSettings();
  const { when, size } = useBackupText();
  const {
    data: backups,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['backups-on-drive'],
    queryFn: ({ signal }) => service.listBackups(signal),
    refetchOnMount: 'always',
  });

  if (isFetching)
    return <Skeleton blocks={['h-button', 'h-button', 'h-button']} />;
  if (error)
    return (
      <StateMessage
        icon={CloudOff}
        title="Could not list your backups"
        detail={explainError(error)}
        action={{ label: 'Try again', onPress: () => void refetch() }}
      />
    );
  if (!backups?.length)
    return (
      <StateMessage
        icon={Archive}
        title="No backups on this drive"
        detail="If you made one, go back and connect the drive and account that you used then."
      />
    );
  return (
    <RowGroup title="Choose a backup">
      {backups.map((backup) => (
        <LinkRow
          key={backup.name}
          icon={Archive}
          label={when(backup.createdAt)}
          detail={`${size(backup.sizeBytes)} · ${backup.installId === backupInstallId ? 'This install' : 'Another install'}`}
          onPress={() => onChoose(backup)}
        />
      ))}
    </RowGroup>
  );
}
