import { useState, type ReactElement } from 'react';

import { Overview } from './Overview';
import { PassphraseStep } from './PassphraseStep';
import { RestoreStep } from './RestoreStep';

/** Back leads from a step to the overview. */
export function BackupPage(): ReactElement {
  const [step, setStep] = useState<'passphrase' | 'restore' | null>(null);
  const close = () => setStep(null);
  if (step === 'passphrase') return <PassphraseStep onClose={close} />;
  if (step === 'restore') return <RestoreStep onClose={close} />;
  return <Overview onOpen={setStep} />;
}
