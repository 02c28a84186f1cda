import { useState, type ReactElement } from 'react';

import { useRestoreOutcome } from '../model/useRestoreOutcome';
import { Overview } from './Overview';
import { PassphraseStep } from './PassphraseStep';
import { RestoreStep } from './RestoreStep';

/** Back leads from a step to the overview. */
export function BackupPage(): ReactElement {
  const [step, setStep] = useState<'passphrase' | 'restore' | null>(null);
  const close = () => setStep(null);
  const tellOutcome = useRestoreOutcome(() => setStep('passphrase'));
  if (step === 'passphrase') return <PassphraseStep onClose={close} />;
  if (step === 'restore')
    return <RestoreStep onClose={close} onRestored={tellOutcome} />;
  return <Overview onOpen={setStep} />;
}
