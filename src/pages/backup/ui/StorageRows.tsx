import { useQuery } from '@tanstack/react-query';
import { TriangleAlert } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MEDIA_TOPIC } from '@/entities/media/lib/mediaItem';
import { useSettings } from '@/entities/settings/model/useSettings';
import { measureUsedSpace } from '@/features/backup/lib/usedSpace';
import { useBackups } from '@/features/backup/model/BackupContext';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { deviceFiles } from '@/shared/files/deviceFiles';
import { NO_FIGURE } from '@/shared/format/measures';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { LinkRow, Row, RowGroup, SwitchRow } from '@/shared/ui/Rows';
import { useAction } from '@/shared/ui/useAction';

import { useBackupText } from '../model/useBackupText';
import { useSaverState } from '../model/useSaverState';

export function StorageRows({ ready }: { ready: boolean }): ReactElement {
  const db = useDatabase();
  const { service, job } = useBackups();
  const { storageSaverOn } = useSettings();
  const { size } = useBackupText();
  const saverState = useSaverState();
  const {
    data: space,
    isError,
    refetch,
  } = useQuery({
    queryKey: [MEDIA_TOPIC, 'used-space'],
    queryFn: () => measureUsedSpace(db, deviceFiles),
    refetchOnMount: 'always',
  });
  const sizeOf = (sizeBytes?: number) =>
    sizeBytes === undefined ? NO_FIGURE : size(sizeBytes);

  const setSaver = useAction(
    'Could not change the storage saver',
    service.saver.turn
  );
  const bringBack = useAction(
    'Could not bring every original back',
    service.bringOriginalsBack
  );

  return (
    <View className="gap-2">
      <RowGroup title="Storage">
        <SwitchRow
          label="Storage saver"
          detail={
            ready
              ? 'On Wi-Fi, backs up and moves originals to your drive, encrypted. Thumbnails stay here.'
              : 'Needs a drive and a passphrase.'
          }
          on={storageSaverOn}
          disabled={!ready && !storageSaverOn}
          onChange={setSaver.run}
        />
        {ready && saverState && (
          <Row
            label={saverState.label}
            detail={saverState.detail}
            value={
              saverState.resumeLabel && (
                <Button
                  kind="link"
                  label={saverState.resumeLabel}
                  onPress={() => void service.saver.resume()}
                />
              )
            }
          />
        )}
        <Row label="Trips and fog" value={sizeOf(space?.journalBytes)} />
        <Row label="Media on this phone" value={sizeOf(space?.mediaBytes)} />
        <Row
          label="Originals on your drive"
          value={sizeOf(space?.offloadedBytes)}
        />
        {!storageSaverOn && !job && Boolean(space?.offloadedCount) && (
          <LinkRow
            label="Bring originals back"
            detail="Until then, they download when opened."
            onPress={bringBack.run}
          />
        )}
      </RowGroup>
      {isError && (
        <Notice
          urgent
          icon={TriangleAlert}
          text="Could not measure the used space."
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      )}
    </View>
  );
}
