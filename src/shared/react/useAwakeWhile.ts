import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

let holdCount = 0;

/** A hidden tab or a closed activity refuses, and then there is no screen to keep awake. */
const ignoreRefusal = (): void => undefined;

/** Holds off auto-lock, which would suspend long work. */
export function useAwakeWhile(isWorking: boolean): void {
  useEffect(() => {
    if (!isWorking) return;
    // A tag of its own, so that a late release never ends the next hold.
    const tag = `work-${++holdCount}`;
    const granted = activateKeepAwakeAsync(tag).catch(ignoreRefusal);
    return () =>
      void granted.then(() => deactivateKeepAwake(tag)).catch(ignoreRefusal);
  }, [isWorking]);
}
