import type { Database } from '@/shared/db/database';
import { insertRows } from '@/shared/db/insertRows';
import { firstRow } from '@/shared/db/sql';
import { isStorageError } from '@/shared/db/storageError';
import type {
  Fix,
  LocationSource,
  UpdateMode,
} from '@/shared/location/locationSource';
import type { Clock } from '@/shared/time/clock';

import { modeAt, PAUSE_MS, type EverydayState } from './everyday';
import { restAfter, showsLeaving, type GpsRest } from './gpsRest';

const REST_COLUMNS = [
  'lat',
  'lon',
  'accuracyM',
  'sinceTs',
  'awaySinceTs',
  'resting',
] as const;

/** What fixes are wanted for: a trip, always-on in this state, or nothing. */
export type Purpose = 'trip' | EverydayState | null;

/** A trip never rests. A pause does, since Android could not start stopped updates again in the background. */
export function updateModeFor(
  purpose: Purpose,
  rest: GpsRest | null,
  nowTs: number
): UpdateMode | null {
  if (purpose === null || purpose === 'trip') return purpose;
  return modeAt(purpose, nowTs) === 'paused' || rest?.resting
    ? 'resting'
    : 'everyday';
}

/** Keeps the phone's updates in the right mode. Make one call at a time. */
export interface LocationUpdates {
  /** `renew` gives the phone its options again, even if they have not changed. */
  serve(purpose: Purpose, renew: boolean): Promise<void>;
  /** Rests or wakes the GPS by these fixes. */
  follow(fixes: readonly Fix[]): Promise<void>;
  /** Whether they say only that the user is still where the GPS rests, or fall in always-on's pause. */
  areIdle(fixes: readonly Fix[]): boolean;
}

interface Parts {
  db: Database;
  clock: Clock;
  location: LocationSource;
  /** Each time that the phone is known to be in the right mode. */
  onMode(mode: UpdateMode | null): void;
}

export function createLocationUpdates({
  db,
  clock,
  location,
  onMode,
}: Parts): LocationUpdates {
  let purpose: Purpose = null;
  /** Undefined while the phone's is not known. */
  let mode: UpdateMode | null | undefined;
  let rest: GpsRest | null = null;
  let savedRest: GpsRest | null = null;

  const everyday = () => (purpose === 'trip' ? null : purpose);

  function isInPause({ ts }: Fix): boolean {
    const untilTs = everyday()?.pausedUntil ?? -Infinity;
    return ts < untilTs && ts >= untilTs - PAUSE_MS;
  }

  async function apply(): Promise<void> {
    const wanted = updateModeFor(purpose, rest, clock.now());
    if (wanted !== mode) {
      mode = undefined;
      await (wanted ? location.start(wanted) : location.stop());
      mode = wanted;
    }
    onMode(wanted);
    if (rest === savedRest) return;
    const saving = rest;
    try {
      await db.write(
        async (tx) => {
          await tx.run('DELETE FROM gps_rest');
          await insertRows(
            tx,
            'gps_rest',
            REST_COLUMNS,
            saving ? [saving] : []
          );
        },
        { urgent: true, flushes: false }
      );
      savedRest = saving;
    } catch (error) {
      // The recorder reports a file that cannot be written, and the next batch tries again.
      if (!isStorageError(error)) throw error;
    }
  }

  return {
    async serve(next, renew) {
      purpose = next;
      if (renew || next === null) mode = undefined;
      savedRest = await db.read((reader) =>
        firstRow<GpsRest>(reader, `SELECT ${REST_COLUMNS.join()} FROM gps_rest`)
      );
      const state = everyday();
      rest = state && modeAt(state, clock.now()) === 'on' ? savedRest : null;
      await apply();
    },
    async follow(fixes) {
      if (!everyday()) return;
      rest = restAfter(
        rest,
        fixes.filter((fix) => !isInPause(fix))
      );
      await apply();
    },
    areIdle: (fixes) =>
      mode === 'resting' &&
      fixes.every(
        (fix) => isInPause(fix) || (rest?.resting && !showsLeaving(rest, fix))
      ),
  };
}
