import { useQuery } from '@tanstack/react-query';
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
  await kit.files.remove(capture.path);
}

/** The system can close the app while the camera is open, or before a shot is saved. False if none was left. */
export async function recoverCapture(kit: MediaKit): Promise<boolean> {
  const captures = await deviceCamera.recover();
  for (const capture of captures) {
    const trip = await kit.db.read(readOpenTrip);
    const isItsTrip = trip !== null && trip.startTs <= capture.captureTs;
    await keepOrExplain(kit, isItsTrip ? trip : null, capture);
  }
  return captures.length > 0;
}

export function useCamera(trip: Trip): { run(): void; busy: boolean } {
  const kit = useMediaKit();
  // Once for each mount of the app: Android can drop the screens alone, and then no launch work runs.
  useQuery({
    queryKey: ['recovered-shots'],
    gcTime: Infinity,
    async queryFn() {
      await recoverCapture(kit).catch((error) =>
        tell('Could not save an earlier shot', explainError(error))
      );
      return null;
    },
  });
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
    const capture = await deviceCamera.capture(kind).catch(async (error) => {
      // The picker can fail after the shot was taken, and leaves it behind.
      if (await recoverCapture(kit)) return 'cancelled' as const;
      throw error;
    });
    if (capture === 'cancelled') return;
    if (capture !== 'refused') return keepOrExplain(kit, trip, capture);
    const wantsSettings = await confirm({
      title: 'Camera access is off',
      detail: 'Allow it in Settings. Your trip keeps recording.',
      label: 'Open Settings',
    });
    if (wantsSettings) await Linking.openSettings();
  });
}
