import { openStorage } from '@/app/storage/openStorage';
import {
  createRecorder,
  type Recorder,
} from '@/features/recording/lib/recorder';
import type { Database } from '@/shared/db/database';
import type { Fix } from '@/shared/location/locationSource';
import type { Clock } from '@/shared/time/clock';

import { openNodeConnection } from './nodeConnection';

export interface SettableClock extends Clock {
  ts: number;
  offsetMin: number;
}

/** The app's own storage and recorder on real SQLite, with a clock that is set by hand. */
export interface Journal {
  db: Database;
  clock: SettableClock;
  recorder: Recorder;
  /** Sets the clock, for a tap at that time. */
  at(ts: number): Recorder;
  /** Delivers one batch, no sooner than its newest fix. */
  deliver(fixes: Fix[]): Promise<void>;
  /** Records these fixes as one finished trip, and gives its id. */
  recordTrip(fixes: Fix[]): Promise<number>;
  /** Forgets all but the database. */
  restart(): void;
}

export function createSettableClock(ts = 0): SettableClock {
  const clock: SettableClock = {
    ts,
    offsetMin: 0,
    now: () => clock.ts,
    utcOffsetMin: () => clock.offsetMin,
  };
  return clock;
}

export async function openJournal(path?: string): Promise<Journal> {
  const db = await openStorage(openNodeConnection(path));
  const clock = createSettableClock();
  const journal: Journal = {
    db,
    clock,
    recorder: createRecorder(db, clock),
    at(ts) {
      clock.ts = ts;
      return journal.recorder;
    },
    deliver: (fixes) =>
      journal
        .at(fixes.reduce((latest, { ts }) => Math.max(latest, ts), clock.ts))
        .deliver(fixes),
    async recordTrip(fixes) {
      const tripId = await journal.at(fixes[0].ts).start();
      await journal.deliver(fixes);
      await journal.recorder.finish();
      return tripId;
    },
    restart() {
      journal.recorder = createRecorder(db, clock);
    },
  };
  return journal;
}
