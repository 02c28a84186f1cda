import { isStorageError } from '@/shared/db/storageError';

import type { Inbox, WaitingFix } from './inbox';

/** A backlog goes in together, but no transaction holds the screens for long. */
const MAX_FIXES_AT_ONCE = 500;
const ROLL_BACK = new Error('Only a trial.');

/**
 * Stores the fixes and takes them from the inbox. It rejects at the first that cannot be stored,
 * which waits on with the rest. With `giveUp`, a fix that fails while later ones do not is dropped.
 */
export async function saveFixes(
  inbox: Inbox,
  fixes: readonly WaitingFix[],
  giveUp: ((error: unknown) => void) | null
): Promise<void> {
  let doneCount = 0;
  let size = MAX_FIXES_AT_ONCE;
  try {
    do {
      const part = fixes.slice(doneCount, doneCount + size);
      try {
        await inbox.write(part, async () => undefined);
        size = Math.min(2 * size, MAX_FIXES_AT_ONCE);
      } catch (error) {
        if (isStorageError(error) || part.length === 0) throw error;
        size = Math.ceil(part.length / 2);
        if (part.length > 1) continue;
        if (!giveUp || !(await wouldSave(inbox, fixes.slice(-1)))) throw error;
        giveUp(error);
      }
      doneCount += part.length;
    } while (doneCount < fixes.length);
  } finally {
    inbox.remove(fixes.slice(0, doneCount));
  }
}

function wouldSave(inbox: Inbox, fixes: WaitingFix[]): Promise<boolean> {
  return inbox
    .write(fixes, () => Promise.reject(ROLL_BACK))
    .catch((error) => error === ROLL_BACK);
}
