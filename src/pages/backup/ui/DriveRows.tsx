import { Cloud, CloudCheck, CloudOff } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { useSettings } from '@/entities/settings/model/useSettings';
import { useBackups } from '@/features/backup/model/BackupContext';
import type { DriveChoice } from '@/shared/drive/driveProvider';
import { confirm } from '@/shared/ui/dialog';
import { LinkRow, Row, RowGroup } from '@/shared/ui/Rows';
import { useAction } from '@/shared/ui/useAction';

const askToLeaveBehind = (count: number) =>
  confirm({
    title: 'Switch without some originals?',
    detail: `${count === 1 ? 'One original' : `${count} originals`} could not be copied from the drive that you used so far. Nothing there is deleted, but you will have only thumbnails until you switch back.`,
    label: 'Switch anyway',
  });

export function DriveRows(): ReactElement {
  const { service } = useBackups();
  const { backupProvider } = useSettings();
  const connect = useAction('Could not connect', (choice: DriveChoice) =>
    service.connect(choice, askToLeaveBehind)
  );

  return (
    <RowGroup title="Drive">
      {service.drives.map((choice) => {
        const { id, name, unavailable } = choice;
        if (unavailable)
          return (
            <Row key={id} icon={CloudOff} label={name} detail={unavailable} />
          );
        return (
          <LinkRow
            key={id}
            icon={id === backupProvider ? CloudCheck : Cloud}
            label={name}
            detail={
              id === backupProvider
                ? 'Connected. Tap to sign in again.'
                : 'Tap to connect.'
            }
            onPress={() => connect.busy || connect.run(choice)}
          />
        );
      })}
    </RowGroup>
  );
}
