import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import { elapsedMs } from '@/entities/trip/lib/trip';
import { readOpenTrip } from '@/entities/trip/lib/tripStore';
import type { Database } from '@/shared/db/database';
import type {
  Fix,
  LocationAccess,
  LocationSource,
  UpdateMode,
} from '@/shared/location/locationSource';
import type { LockScreenTimer } from '@/shared/lock-screen/lockScreenTimer';
import type { Clock } from '@/shared/time/clock';

import { isGoodFix } from './acceptance/limits';
import { readEveryday, type EverydayMode } from './everyday';
import { createLocationUpdates } from './locationUpdates';
import {
  ALL_SAVED,
  createRecorder,
  RETRY_MS,
  type SaveState,
} from './recorder';

/** What is true of this process and is not in the database. */
export interface RecordingStatus extends SaveState {
  access: LocationAccess | null;
  mode: UpdateMode | null;
  /** When updates started in this mode. */
  modeSinceTs: number;
  lastFix: Fix | null;
  lastGoodFix: Fix | null;
  updatesFailed: boolean;
}

export const IDLE_STATUS: RecordingStatus = {
  access: null,
  mode: null,
  modeSinceTs: 0,
  lastFix: null,
  lastGoodFix: null,
  ...ALL_SAVED,
  updatesFailed: false,
};

export interface RecordingService {
  /** Asks for precise location if need be, and gives null without it. */
  startTrip(): Promise<number | null>;
  pauseTrip(): Promise<void>;
  resumeTrip(): Promise<void>;
  finishTrip(atTs?: number): Promise<number | null>;
  /** Asks for precise location if need be, and says whether the trip is recording again. */
  continueTrip(tripId: number): Promise<boolean>;
  setEveryday(mode: EverydayMode): Promise<void>;
  /** Resolves to whether precise location is granted. */
  requestPrecise(): Promise<boolean>;
  requestAlways(): Promise<void>;
  receive(fixes: Fix[]): Promise<void>;
  dismissLoss(): void;
  setForeground(foreground: boolean): Promise<void>;
  /** Brings location updates and the lock screen in line with the database. It never rejects. */
  syncDevice(): Promise<void>;
}

interface Parts {
  db: Database;
  clock: Clock;
  location: LocationSource;
  lockScreen: LockScreenTimer;
  onStatus(status: RecordingStatus): void;
}

export function createRecordingService({
  db,
  clock,
  location,
  lockScreen,
  onStatus,
}: Parts): RecordingService {
  const recorder = createRecorder(db, clock);
  const updates = createLocationUpdates({
    db,
    clock,
    location,
    onMode(mode) {
      if (mode !== status.mode) report({ mode, modeSinceTs: clock.now() });
      if (status.updatesFailed) report({ updatesFailed: false });
    },
  });
  let status = IDLE_STATUS;
  let foreground = false;
  let syncing = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;

  function report(change: Partial<RecordingStatus>): void {
    status = { ...status, ...change };
    onStatus(status);
  }

  /** For writes that no tap is waiting on: a failure is shown and tried again. */
  async function saveInBackground(write: Promise<void>): Promise<void> {
    const ownFailure = await write.then(
      () => null,
      (error: unknown) => ({ error })
    );
    const { failure: waiting, loss } = recorder.saveState();
    const failure =
      waiting ?? (ownFailure?.error === loss?.error ? null : ownFailure);
    clearTimeout(retry);
    if (failure) retry = setTimeout(() => void syncDevice(), RETRY_MS);
    if (failure?.error !== status.failure?.error || loss !== status.loss)
      report({ failure, loss });
  }

  async function syncNow(renew: boolean): Promise<void> {
    const access = await location.readAccess();
    report({ access });
    const precise = access.grant === 'precise';
    // The system would let "while using" go on in the background, so the limit is ours to keep.
    const everydayPermitted = precise && (access.always || foreground);
    await saveInBackground(recorder.permitEveryday(everydayPermitted));

    const trip = await db.read(readOpenTrip);
    const everyday = await db.read(readEveryday);
    // Not awaited: the lock screen is a nicety, and may be waiting on a prompt.
    lockScreen
      .show(
        trip && {
          id: trip.id,
          elapsedMs: elapsedMs(trip, clock.now()),
          paused: trip.state === 'paused',
        },
        { renew }
      )
      .catch(() => undefined);

    const forEveryday =
      everydayPermitted && everyday.mode !== 'off' ? everyday : null;
    await updates.serve(
      precise && trip?.state === 'recording' ? 'trip' : forEveryday,
      renew
    );
  }

  function inTurn(job: () => Promise<void>): Promise<void> {
    syncing = syncing.then(job).catch(() => report({ updatesFailed: true }));
    return syncing;
  }

  const syncDevice = (renew = false) => inTurn(() => syncNow(renew));

  async function receive(batch: Fix[]): Promise<void> {
    let following: Promise<void> | undefined;
    const saving = recorder.deliver(batch, (fixes) => {
      report({
        lastFix: newest(status.lastFix, fixes, clock),
        lastGoodFix: newest(status.lastGoodFix, fixes.filter(isGoodFix), clock),
      });
      following = inTurn(() => updates.follow(fixes));
      return !foreground && updates.areIdle(fixes) ? [] : fixes;
    });
    // Both, because the phone may sleep as soon as this resolves.
    await Promise.all([saveInBackground(saving), following]);
  }

  async function thenSync<T>(change: Promise<T>): Promise<T> {
    const result = await change;
    await syncDevice();
    return result;
  }

  async function requestPrecise(): Promise<boolean> {
    if ((await location.readAccess()).grant !== 'precise')
      await location.requestPrecise();
    await syncDevice();
    return status.access?.grant === 'precise';
  }

  // At once, so that the timer is right even when no fixes come.
  clock.steps?.subscribe(() => void syncDevice(true));

  return {
    startTrip: async () =>
      (await requestPrecise()) ? thenSync(recorder.start()) : null,
    pauseTrip: () => thenSync(recorder.pause()),
    resumeTrip: () => thenSync(recorder.resume()),
    async finishTrip(atTs) {
      const tripId = await thenSync(recorder.finish(atTs));
      if (atTs !== undefined) await settleTrips(db);
      return tripId;
    },
    async continueTrip(tripId) {
      if (!(await requestPrecise())) return false;
      await thenSync(recorder.continueTrip(tripId));
      return true;
    },
    async setEveryday(mode) {
      if (mode === 'on' && !(await requestPrecise())) return;
      await thenSync(recorder.setEveryday(mode));
    },
    requestPrecise,
    requestAlways: () => thenSync(location.requestAlways()),
    receive,
    dismissLoss() {
      recorder.forgetLoss();
      report({ loss: null });
    },
    setForeground(isForeground) {
      foreground = isForeground;
      return syncDevice(isForeground);
    },
    syncDevice: () => syncDevice(),
  };
}

function newest(known: Fix | null, fixes: Fix[], clock: Clock): Fix | null {
  const fix = fixes.at(-1);
  const isNewer = known && fix && known.ts > fix.ts && known.ts <= clock.now();
  return isNewer ? known : (fix ?? known);
}
