// Decides when the storage saver runs. It also backs up for originals that have left and that no backup names.
import { changeSettings, readSettings } from '@/entities/settings/lib/settings';
import { DAY_MS } from '@/shared/time/clock';

import { makeBackup } from './makeBackup';
import {
  findMovable,
  findNamed,
  isJournalBackupThere,
  releaseAllOriginals,
  releaseOriginals,
  uploadOriginals,
} from './offloading';
import { hasOffloadedOriginals } from './originals';
import { stepOf, type BackupParts, type DriveWork } from './parts';

/** Each round needs a whole backup, which is too much for every photo. */
const BETWEEN_ROUNDS_MS = DAY_MS;

/** It runs unasked, so it has nobody to throw to. */
export type SaverStop = { by: 'user' } | { by: 'failure'; error: unknown };

export interface Saver {
  turn(on: boolean): Promise<void>;
  /** Does what is due, unless the user has paused it. */
  run(): Promise<void>;
  /** Moves all that waits, due or not. */
  resume(): Promise<void>;
  /** Ends its work until the next `run`. */
  interrupt(): void;
  /** Ends its work until `resume`, or the next launch. */
  pause(): void;
  clearStop(): void;
}

export interface SaverHost {
  /** Gives false if it was cancelled. */
  runJob(work: (job: DriveWork) => Promise<void>): Promise<boolean>;
  cancelJob(): void;
  onStop(stop: SaverStop | null): void;
}

type Step = (job: DriveWork) => Promise<unknown>;

const backUpUnasked: Step = (job) => makeBackup(job, 'saver');

const isWithinRound = ({ clock }: BackupParts, ts: number | null) =>
  ts !== null && Math.abs(clock.now() - ts) < BETWEEN_ROUNDS_MS;

/** `lookSteps` look for the backup that names the originals which have left. */
async function dueSteps(
  parts: BackupParts,
  isAsked: boolean,
  lookSteps: Step[]
): Promise<Step[]> {
  const { storageSaverOn, backupKeyId, journalBackup, lastBackupAt } =
    await parts.db.read(readSettings);
  if (backupKeyId === null) return [];
  if (storageSaverOn) {
    if ((await findNamed(parts)).length > 0) return [releaseOriginals];
    const isResting =
      journalBackup?.madeBy === 'saver' && isWithinRound(parts, lastBackupAt);
    if ((isAsked || !isResting) && (await findMovable(parts)).length > 0)
      return [uploadOriginals, backUpUnasked, releaseAllOriginals];
  }
  if (!(await parts.db.read(hasOffloadedOriginals))) return [];
  if (journalBackup === null) return [backUpUnasked];
  return isWithinRound(parts, lastBackupAt) ? [] : lookSteps;
}

export function createSaver(parts: BackupParts, host: SaverHost): Saver {
  let stop: SaverStop | null = null;
  let running: Promise<void> | null = null;
  let isAsked = false;
  let mayBeDue = false;
  let lookedAt: number | null = null;

  const setStop = (next: SaverStop | null) => host.onStop((stop = next));

  function lookForBackup(job: DriveWork): Promise<unknown> {
    // Before the answer, so that a drive which refuses is not asked at every change.
    lookedAt = parts.clock.now();
    return isJournalBackupThere(job);
  }

  const stepsDue = () =>
    dueSteps(
      parts,
      isAsked,
      isWithinRound(parts, lookedAt) ? [] : [lookForBackup]
    );

  /** Goes round until nothing is due, unless it fails or is cancelled. */
  async function work(): Promise<void> {
    while (mayBeDue && stop?.by !== 'user') {
      mayBeDue = false;
      if ((await stepsDue()).length > 0) {
        const isDone = await host.runJob(async (job) => {
          // The jobs ahead of this one may have changed what is due.
          const steps = await stepsDue();
          for (const [index, step] of steps.entries())
            await step(stepOf(job, index, steps.length));
        });
        if (!isDone) return;
        mayBeDue = true;
      }
      if (stop?.by === 'failure') setStop(null);
    }
  }

  function run(): Promise<void> {
    mayBeDue = true;
    return (running ??= work()
      .catch((error) => setStop({ by: 'failure', error }))
      .finally(() => {
        running = null;
        isAsked = false;
      }));
  }

  return {
    async turn(on) {
      setStop(null);
      await parts.db.write((tx) => changeSettings(tx, { storageSaverOn: on }));
      if (!on) host.cancelJob();
    },
    run,
    resume() {
      setStop(null);
      isAsked = true;
      return run();
    },
    interrupt: host.cancelJob,
    pause() {
      setStop({ by: 'user' });
      host.cancelJob();
    },
    clearStop: () => setStop(null),
  };
}
