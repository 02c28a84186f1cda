import { CancelledError } from '@/shared/drive/driveProvider';

import type { OnProgress } from './fileChunks';

export type JobKind =
  | 'backup'
  | 'restore'
  | 'connect'
  | 'passphrase'
  | 'offload'
  | 'bringBack'
  | 'tidy';

export interface RunningJob {
  kind: JobKind;
  share: number;
}

export interface JobRunner {
  /** Waits for earlier jobs, but interrupts the saver. Gives false if it was cancelled. */
  run(
    kind: JobKind,
    work: (signal: AbortSignal, onProgress: OnProgress) => Promise<unknown>
  ): Promise<boolean>;
  /** With no kind, cancels every job. */
  cancel(kind?: JobKind): void;
}

/** One job at a time, since each reads what the others change. */
export function createJobRunner(
  onChange: (job: RunningJob | null) => void
): JobRunner {
  const pending = new Map<AbortController, JobKind>();
  let last: Promise<unknown> = Promise.resolve();

  function cancel(kind?: JobKind): void {
    for (const [controller, itsKind] of pending)
      if (itsKind === (kind ?? itsKind)) controller.abort();
  }

  return {
    run(kind, work) {
      if (kind !== 'offload') cancel('offload');
      const controller = new AbortController();
      pending.set(controller, kind);
      let shownPercent = -1;
      const onProgress: OnProgress = (share) => {
        // The last bytes still have to be confirmed or swapped in.
        const percent = Math.min(99, Math.floor(share * 100));
        if (percent !== shownPercent) onChange({ kind, share: percent / 100 });
        shownPercent = percent;
      };
      const result = last.then(async () => {
        try {
          if (controller.signal.aborted) return false;
          onProgress(0);
          await work(controller.signal, onProgress);
          return true;
        } catch (error) {
          if (error instanceof CancelledError) return false;
          throw error;
        } finally {
          pending.delete(controller);
          onChange(null);
        }
      });
      last = result.catch(() => undefined);
      return result;
    },
    cancel,
  };
}
