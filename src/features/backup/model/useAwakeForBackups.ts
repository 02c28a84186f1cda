import { useStore } from 'zustand';

import { useAwakeWhile } from '@/shared/react/useAwakeWhile';

import type { Backups } from './BackupContext';

/** On any screen, since a job outlives its own. The saver runs unasked, so the phone may sleep through it. */
export function useAwakeForBackups({ status }: Backups): void {
  useAwakeWhile(useStore(status, ({ job }) => !!job && job.kind !== 'offload'));
}
