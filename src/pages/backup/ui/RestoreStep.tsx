import { usePreventRemove } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import type { Backup } from '@/features/backup/lib/backupList';
import { WrongPassphraseError } from '@/features/backup/lib/errors';
import { useBackups } from '@/features/backup/model/BackupContext';
import { JobProgress } from '@/features/backup/ui/JobProgress';
import { PassphraseField } from '@/features/backup/ui/PassphraseField';
import { Button } from '@/shared/ui/Button';
import { ask, confirm } from '@/shared/ui/dialog';
import { FormEnd, Page, PageBody } from '@/shared/ui/Page';
import { Text } from '@/shared/ui/Text';
import { useAction } from '@/shared/ui/useAction';

import { useBackupText } from '../model/useBackupText';
import type { Restored } from '../model/useRestoreOutcome';
import { BackupChoices } from './BackupChoices';

export function RestoreStep({
  onClose,
  onRestored,
}: {
  onClose(): void;
  onRestored(restored: Restored): void;
}): ReactElement {
  const { service, job } = useBackups();
  const queryClient = useQueryClient();
  const { when } = useBackupText();
  const [chosen, setChosen] = useState<Backup | null>(null);
  const [passphrase, setPassphrase] = useState('');
  const [fault, setFault] = useState<string>();

  const restore = useAction('Could not restore', async (backup: Backup) => {
    // Work begun on another screen, such as adding videos, would write into the restored journal.
    if (queryClient.isMutating() > 1)
      throw new Error('Other work is still under way. Try again when it ends.');
    setFault(passphrase ? undefined : 'Enter the passphrase.');
    const question = {
      title: 'Replace everything on this phone?',
      detail: `All trips, footprints and media here will be replaced by the backup of ${when(backup.createdAt)}. This cannot be undone.`,
      label: 'Replace and restore',
    };
    if (!passphrase || !(await confirm(question))) return;
    try {
      const report = await service.restore(backup, passphrase);
      if (!report) return;
      onClose();
      onRestored({ report, passphrase });
    } catch (error) {
      if (!(error instanceof WrongPassphraseError)) throw error;
      setFault(error.message);
    }
  });

  // Staying here keeps other screens from writing to a journal that is about to be replaced.
  usePreventRemove(true, async () => {
    if (!restore.busy) return chosen ? setChosen(null) : onClose();
    const stops = await ask({
      title: 'Stop restoring?',
      detail: 'Nothing has been replaced yet.',
      choices: [{ label: 'Stop', value: true }],
      dismissLabel: 'Keep restoring',
    });
    if (stops) service.cancel('restore');
  });

  return (
    <Page
      back
      title="Restore"
      footer={job && <JobProgress job={job} onCancel={service.cancel} />}
    >
      <PageBody>
        {chosen ? (
          <>
            <Text tone="soft">{`Enter the passphrase that you had on ${when(chosen.createdAt)}, when this backup was made.`}</Text>
            <PassphraseField
              label="Passphrase"
              autoComplete="current-password"
              returnKeyType="done"
              readOnly={restore.busy}
              value={passphrase}
              onChangeText={setPassphrase}
              onSubmitEditing={() => restore.run(chosen)}
              error={fault}
            />
            {job?.kind !== 'restore' && (
              <FormEnd>
                <Button
                  label="Restore this backup"
                  busy={restore.busy}
                  onPress={() => restore.run(chosen)}
                />
              </FormEnd>
            )}
          </>
        ) : (
          <BackupChoices
            onChoose={(backup) => {
              setFault(undefined);
              setChosen(backup);
            }}
          />
        )}
      </PageBody>
    </Page>
  );
}
