import { useNavigation } from '@react-navigation/native';
import { CloudUpload } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  useChangeSettings,
  useFormats,
} from '@/entities/settings/model/useSettings';
import { formatCount } from '@/shared/format/counts';
import { useClock } from '@/shared/time/useClock';
import { Notice } from '@/shared/ui/Notice';

import { useReminder } from '../model/useReminder';

export function BackupReminder(): ReactNode {
  const navigation = useNavigation();
  const clock = useClock();
  const { locale } = useFormats();
  const changeSettings = useChangeSettings();
  const reminder = useReminder();
  if (!reminder) return null;
  return (
    <View className="py-2">
      <Notice
        icon={CloudUpload}
        text={
          reminder.about === 'trips'
            ? `${formatCount(reminder.count, 'trip', locale)} not backed up`
            : 'Originals on your drive need a backup'
        }
        action={{
          label: 'Back up',
          onPress: () => navigation.navigate('Backup'),
        }}
        dismissal={{
          label: 'Remind me in two weeks',
          onPress: () => changeSettings({ backupPutOffAt: clock.now() }),
        }}
      />
    </View>
  );
}
