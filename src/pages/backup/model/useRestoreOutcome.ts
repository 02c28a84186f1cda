import { countOf } from '@/features/backup/lib/missingMedia';
import type { RestoreReport } from '@/features/backup/lib/restoreBackup';
import { useBackups } from '@/features/backup/model/BackupContext';
import { ask, tell } from '@/shared/ui/dialog';
import { useAction } from '@/shared/ui/useAction';

import { useMissingText } from './useMissingText';

export interface Restored {
  report: RestoreReport;
  passphrase: string;
}

const askAboutPassphrase = () =>
  ask({
    title: 'Which passphrase from now on?',
    detail:
      'The one that you entered does not open your newest backup, so it seems that you replaced it. Nothing is backed up until you choose.',
    choices: [
      { label: 'Set another passphrase', value: 'another' },
      { label: 'Use the one I entered', value: 'entered', kind: 'outline' },
    ],
    dismissLabel: 'Decide later',
  });

/** Says what came back, and settles the passphrase of later backups. */
export function useRestoreOutcome(
  openPassphraseForm: () => void
): (restored: Restored) => void {
  const { service } = useBackups();
  const describeMissing = useMissingText();

  return useAction(
    'Restored, but the last step failed',
    async ({ report, passphrase }: Restored) => {
      const aboutPassphrase =
        report.passphrase === 'adopted'
          ? ' Later backups will use this passphrase.'
          : '';
      await (countOf(report.missing) > 0
        ? tell(
            'Restored, with media missing',
            `${await describeMissing(report.missing)} Everything else is back. An earlier backup may hold what is missing.${aboutPassphrase}`
          )
        : tell(
            'Backup restored',
            `Your trips, fog and media are back.${aboutPassphrase}`
          ));
      if (report.passphrase !== 'replaced') return;
      const choice = await askAboutPassphrase();
      if (choice === 'another') openPassphraseForm();
      if (choice === 'entered') await service.setPassphrase(passphrase);
    }
  ).run;
}
