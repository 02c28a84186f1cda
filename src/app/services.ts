import { createStore } from 'zustand';

import {
  createRecordingService,
  IDLE_STATUS,
  type RecordingStatus,
} from '@/features/recording/lib/recordingService';
import type { Recording } from '@/features/recording/model/RecordingContext';
import type { Database } from '@/shared/db/database';
import { openExpoConnection } from '@/shared/db/expoConnection';
import { createLockScreenTimer } from '@/shared/lock-screen/lockScreenTimer';
import { whenVisible } from '@/shared/react/whenVisible';

import { clock, discardDemo, location } from './platform';
import { openStorage } from './storage/openStorage';

const DATABASE_FILE = 'fog-map.db';

export interface Services {
  db: Database;
  recording: Recording;
}

/** All that recording needs, with or without a screen. */
export async function openServices(): Promise<Services> {
  const db = await openStorage(await openExpoConnection(DATABASE_FILE));
  await discardDemo?.(db);
  const status = createStore(() => IDLE_STATUS);
  const service = createRecordingService({
    db,
    clock,
    location,
    lockScreen: createLockScreenTimer(clock),
    onStatus: whenVisible<RecordingStatus>(status.setState),
  });
  await location.watchAccess?.(() => void service.syncDevice());
  return { db, recording: { service, location, status } };
}
