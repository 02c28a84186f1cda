import { HardDrive, Info, MapPinOff } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useOpenTrip } from '@/entities/trip/model/useTrips';
import { confirm } from '@/shared/ui/dialog';
import { Notice } from '@/shared/ui/Notice';
import { explainError, useAction } from '@/shared/ui/useAction';

import { troublesOf, type Trouble } from '../lib/troubles';
import { useRecording, useRecordingStatus } from '../model/RecordingContext';
import { useEveryday } from '../model/useEveryday';
import { InterruptionNotice } from './InterruptionNotice';

export function RecordingNotices(): ReactNode {
  const { service, location } = useRecording();
  const wanted = {
    trip: Boolean(useOpenTrip().data),
    everyday: useEveryday().mode !== 'off',
  };
  const troubles = useRecordingStatus(
    useShallow((status) => troublesOf(status, wanted))
  );
  const failure = useRecordingStatus((status) => status.failure);
  const loss = useRecordingStatus((status) => status.loss);
  const { run } = useAction(
    'That did not work',
    (work: () => Promise<unknown>) => work()
  );

  const action = (label: string, work: (() => Promise<unknown>) | null) =>
    work ? { label, onPress: () => run(work) } : undefined;
  const settings = action('Settings', location.openSettings);
  const retry = action('Retry', service.syncDevice);
  const place = settings ? 'Settings' : 'your browser’s site settings';

  async function allowAlways(): Promise<void> {
    await service.requestAlways();
    // The system asks only once; after that the choice is in its settings.
    if ((await location.readAccess()).always) return;
    const agreed = await confirm({
      title: 'Record with the app closed?',
      detail:
        'Set this app’s location access to “Always”. It uses more battery.',
      label: 'Open Settings',
    });
    if (agreed) await location.openSettings?.();
  }

  const notices: Record<
    Trouble,
    Partial<Parameters<typeof Notice>[0]> & { text: string }
  > = {
    'save-failed': {
      icon: HardDrive,
      text: `Can’t save your route just now, so keep the app open. ${explainError(failure?.error)}`,
      action: retry,
    },
    'fixes-lost': {
      icon: HardDrive,
      text: `Some GPS readings could not be saved. ${explainError(loss?.error)}`,
      action: { label: 'OK', onPress: service.dismissLoss },
    },
    unasked: {
      text: 'Recording is off until you allow precise location.',
      action: action('Allow', service.requestPrecise),
    },
    denied: {
      text: `Recording is off. Allow precise location in ${place}.`,
      action: settings,
    },
    approximate: {
      text: `Recording is off. Turn on precise location in ${place}.`,
      action: settings,
    },
    'services-off': {
      text: 'Location is switched off on this phone. Turn it on to record.',
    },
    'updates-failed': {
      text: 'Location updates could not start.',
      action: retry,
    },
    'only-while-open': {
      icon: Info,
      urgent: false,
      text: 'Always-on only records with the app open.',
      action: settings && action('Change', allowAlways),
    },
  };
  return (
    <>
      {troubles.map((trouble) => (
        <Notice key={trouble} icon={MapPinOff} urgent {...notices[trouble]} />
      ))}
      <InterruptionNotice />
    </>
  );
}
