import { Linking } from 'react-native';

import { readOpenTrip } from '@/entities/trip/lib/tripStore';
import type { Trip } from '@/entities/trip/lib/trip';
import { deviceCamera } from '@/shared/photos/deviceCamera';
import type { Capture } from '@/shared/photos/photoTypes';
import { ask, confirm, tell } from '@/shared/ui/dialog';
import { explainError, useAction } from '@/shared/ui/useAction';

import { keepCapture } from '../lib/addMedia';
import type { MediaKit } from '../lib/mediaKit';
import { useMediaKit } from './useMediaKit';

const HALF_SAVED = {
  trip: 'Saved to the trip, but not to your library',
  library: 'Saved to your library, but not to the trip',
};

/** The camera's file stays until it has a home, or the user gives up on it. */
async function keepOrExplain(
  kit: MediaKit,
  trip: Trip | null,
  capture: Capture
): Promise<void> {
  const outcome = await keepCapture(kit, trip, capture);
  if (outcome.keptIn === 'neither') {
    // A stray tap dismisses a question, so that must not be what loses the shot.
    const givesUp = await ask({
      title: `Could not save the ${capture.kind}`,
      detail: explainError(outcome.error),
      choices: [
        { label: `Discard the ${capture.kind}`, value: true, kind: 'danger' },
      ],
      dismissLabel: 'Try again',
    });
    if (!givesUp) return keepOrExplain(kit, trip, capture);
  } else if (outcome.keptIn !== 'both')
    void tell(HALF_SAVED[outcome.keptIn], explainError(outcome.error));
  await capture.discard();
}

/** Android can close the app while its camera is open. */
export async function recoverCapture(kit: MediaKit): Promise<void> {
  const capture = await deviceCamera.recover();
  if (capture)
    await keepOrExplain(kit, await kit.db.read(readOpenTrip), capture);
}

export function useCamera(trip: Trip): { run(): void; busy: boolean } {
  const kit = useMediaKit();
  return useAction('Could not use the camera', async () => {
    const kind = deviceCamera.needsKind
      ? await ask<'photo' | 'video'>({
          title: 'Camera',
          choices: [
            { label: 'Take a photo', value: 'photo' },
            { label: 'Record a video', value: 'video', kind: 'outline' },
          ],
        })
      : undefined;
    if (kind === null) return;
    const capture = await deviceCamera.capture(kind);
    if (capture === 'cancelled') return;
    if (capture !== 'refused') return keepOrExplain(kit, trip, capture);
    const wantsSettings = await confirm({
      title: 'Fog Map may not use the camera',
      detail: 'Allow it in Settings. Your trip keeps recording.',
      label: 'Open Settings',
    });
    if (wantsSettings) await Linking.openSettings();
  });
}
