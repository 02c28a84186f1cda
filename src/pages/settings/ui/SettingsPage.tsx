import { useNavigation } from '@react-navigation/native';
import {
  CloudUpload,
  FileDown,
  FileUp,
  Lasso,
  Trash2,
} from 'lucide-react-native';
import type { ReactElement } from 'react';

import {
  useChangeSettings,
  useFormats,
  useSettings,
} from '@/entities/settings/model/useSettings';
import { useEveryday } from '@/features/recording/model/useEveryday';
import { RecordingNotices } from '@/features/recording/ui/RecordingNotices';
import { Button } from '@/shared/ui/Button';
import { confirm, tell } from '@/shared/ui/dialog';
import { Page, PageBody } from '@/shared/ui/Page';
import { LinkRow, Row, RowGroup, SwitchRow } from '@/shared/ui/Rows';
import { Segmented } from '@/shared/ui/Segmented';
import { useAction } from '@/shared/ui/useAction';

import { Credits } from './Credits';

const UNITS = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
] as const;

export function SettingsPage({
  onErase,
}: {
  onErase(): Promise<void>;
}): ReactElement {
  const navigation = useNavigation();
  const { suggestionsOn } = useSettings();
  const { units } = useFormats();
  const changeSettings = useChangeSettings();
  const everyday = useEveryday();

  const erase = useAction('Could not delete everything', async () => {
    const sure = await confirm({
      title: 'Delete all data?',
      detail:
        'Recording stops. Every trip, footprint and attached photo is removed from this app for good. Your drive is disconnected, and keeps its backups. Your photo library is not touched.',
      label: 'Delete everything',
    });
    if (!sure) return;
    await onErase();
    void tell('All data deleted', 'Your map is back in fog.');
  });

  return (
    <Page title="Settings">
      <PageBody>
        <RecordingNotices />
        <RowGroup>
          <SwitchRow
            label="Always-on recording"
            detail={
              everyday.mode === 'paused'
                ? everyday.label
                : 'Clears fog all day. Uses more battery.'
            }
            on={everyday.mode !== 'off'}
            onChange={(on) => everyday.setMode(on ? 'on' : 'off')}
          />
          <SwitchRow
            label="Suggested Memories"
            detail="Finds library photos taken along a trip. You choose which to add."
            on={suggestionsOn}
            onChange={(on) => changeSettings({ suggestionsOn: on })}
          />
          <Row
            label="Units"
            value={
              <Segmented
                label="Units"
                options={UNITS}
                value={units}
                onChange={(chosen) => changeSettings({ units: chosen })}
              />
            }
          />
        </RowGroup>
        <RowGroup title="Your data">
          <LinkRow
            icon={FileUp}
            label="Import Footprints"
            onPress={() => navigation.navigate('Import')}
          />
          <LinkRow
            icon={FileDown}
            label="Export all"
            onPress={() => navigation.navigate('ExportAll')}
          />
          <LinkRow
            icon={Lasso}
            label="Edit Footprints"
            onPress={() => navigation.navigate('EditFootprints')}
          />
          <LinkRow
            icon={CloudUpload}
            label="Backup & Storage"
            onPress={() => navigation.navigate('Backup')}
          />
        </RowGroup>
        <Credits />
        <Button
          kind="danger"
          icon={Trash2}
          label="Delete all data"
          busy={erase.busy}
          onPress={erase.run}
        />
      </PageBody>
    </Page>
  );
}
