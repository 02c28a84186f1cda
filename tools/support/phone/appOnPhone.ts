import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { TripSession } from '@modules/trip-session';
import { openNodeConnection } from '@tools/support/nodeConnection';

import type { Services } from '@/app/services';
import type { Connection } from '@/shared/db/sql';
import { offsetBy } from '@/shared/geo/sphere';
import type { Fix } from '@/shared/location/locationSource';
import { SECOND_MS } from '@/shared/time/clock';

import { createFakePhone, type FakePhone } from './fakePhone';

export const STEP_M = 15;
export const STEP_MS = 10 * SECOND_MS;
const HOME = { lat: 48.1, lon: 11.5 };

export interface AppOnPhone {
  phone: FakePhone;
  tripSession: jest.Mocked<TripSession>;
  /** As before the first unlock after a reboot, when iOS keeps files closed. */
  isStorageLocked: boolean;
  /** Kills the last process, and loads the runtime in a new one with no screen. */
  launch(state: 'active' | 'background'): void;
  /** What the screens would get, once launching is done. */
  open(): Promise<Services['recording']>;
  wait(ms: number): void;
  /** Moves the user north and the clock on, and gives the fixes undelivered. */
  walk(stepCount: number): Fix[];
  /** Lets this long pass, a second at a time, with the user going north at this speed. */
  live(ms: number, speedMps: number): Promise<void>;
  /** Reads what is committed, through a connection of its own. */
  select<Row>(sql: string): Promise<Row[]>;
  dispose(): Promise<void>;
}

/** Lets all pending work finish: SQLite here answers without waiting. */
export const settle = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve));

/** The app's real runtime, recorder and location adapter, on a fake phone and a SQLite file. */
export function createAppOnPhone(os: FakePhone['os']): AppOnPhone {
  const folder = mkdtempSync(join(tmpdir(), 'fog-map-'));
  const path = join(folder, 'app.db');
  const observer = openNodeConnection(path);
  let connection: Connection | undefined;
  let getServices: () => Promise<Services>;
  let nowTs = Date.UTC(2026, 4, 1, 9);
  let walkedM = 0;
  // Not a spy, which would remember each of a day's calls.
  const realNow = Date.now;
  Date.now = () => nowTs;

  const app: AppOnPhone = {
    phone: createFakePhone(os),
    tripSession: {
      start: jest.fn(),
      pause: jest.fn(),
      resume: jest.fn(),
      end: jest.fn(),
    },
    isStorageLocked: false,
    launch(state) {
      void connection?.close();
      app.phone.launch(state);
      jest.doMock('@modules/trip-session', () => ({
        tripSession: app.tripSession,
      }));
      jest.doMock('@/shared/db/expoConnection', () => ({
        async openExpoConnection() {
          if (app.isStorageLocked) throw new Error('Unable to open the file.');
          connection = openNodeConnection(path);
          return connection;
        },
      }));
      ({ getServices } = jest.requireActual('@/app/runtime'));
    },
    async open() {
      const { recording } = await getServices();
      await settle();
      return recording;
    },
    wait(ms) {
      nowTs += ms;
    },
    walk: (stepCount) =>
      Array.from({ length: stepCount }, () => {
        nowTs += STEP_MS;
        walkedM += STEP_M;
        const place = offsetBy(HOME, 0, walkedM);
        return { ...place, ts: nowTs, accuracyM: 5, speedMps: null };
      }),
    async live(ms, speedMps) {
      for (const untilTs = nowTs + ms; nowTs < untilTs;) {
        nowTs += SECOND_MS;
        walkedM += speedMps;
        const place = offsetBy(HOME, 0, walkedM);
        await app.phone.sense({ ...place, ts: nowTs, accuracyM: 5, speedMps });
      }
    },
    select: (sql) => observer.all(sql),
    async dispose() {
      await settle();
      await Promise.all([connection?.close(), observer.close()]);
      Date.now = realNow;
      rmSync(folder, { recursive: true });
    },
  };
  return app;
}
