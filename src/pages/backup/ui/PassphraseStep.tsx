import { usePreventRemove } from '@react-navigation/native';
import { TriangleAlert } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';

import { useSettings } from '@/entities/settings/model/useSettings';
import { checkNewPassphrase } from '@/features/backup/lib/passphraseRules';
import { useBackups } from '@/features/backup/model/BackupContext';
import { PassphraseField } from '@/features/backup/ui/PassphraseField';
import { Button } from '@/shared/ui/Button';
import { confirm } from '@/shared/ui/dialog';
import { Notice } from '@/shared/ui/Notice';
import { FormEnd, Page, PageBody } from '@/shared/ui/Page';
import { Text } from '@/shared/ui/Text';
import { useAction } from '@/shared/ui/useAction';

export function PassphraseStep({ onClose }: { onClose(): void }): ReactElement {
  const { service } = useBackups();
  const { backupKeyId } = useSettings();
  const [passphrase, setPassphrase] = useState('');
  const [repeated, setRepeated] = useState('');
  const [submitted, setSubmitted] = useState(false);
  const faults = checkNewPassphrase(passphrase, repeated);

  const save = useAction('Could not save the passphrase', async () => {
    setSubmitted(true);
    if (!faults && (await service.setPassphrase(passphrase))) onClose();
  });
  usePreventRemove(true, async () => {
    if (save.busy) return;
    const question = {
      title: 'Leave without saving?',
      detail: 'This passphrase will not be set.',
      label: 'Leave',
      dismissLabel: 'Stay',
    };
    if (passphrase + repeated === '' || (await confirm(question))) onClose();
  });

  return (
    <Page back title={backupKeyId ? 'Change passphrase' : 'Set a passphrase'}>
      <PageBody>
        <Notice
          urgent
          icon={TriangleAlert}
          text="A lost passphrase cannot be recovered. Without it, nobody can open your backups, so keep it somewhere safe."
        />
        {backupKeyId && (
          <Text tone="soft">
            Backups that you have already made keep their old passphrase. Back
            up again to use the new one.
          </Text>
        )}
        <PassphraseField
          label="New passphrase"
          autoComplete="new-password"
          value={passphrase}
          onChangeText={setPassphrase}
          error={submitted ? faults?.passphrase : undefined}
        />
        <PassphraseField
          label="Repeat it"
          autoComplete="new-password"
          returnKeyType="done"
          value={repeated}
          onChangeText={setRepeated}
          onSubmitEditing={() => save.busy || save.run()}
          error={submitted ? faults?.repeated : undefined}
        />
        <FormEnd>
          <Button label="Save passphrase" busy={save.busy} onPress={save.run} />
        </FormEnd>
      </PageBody>
    </Page>
  );
}
