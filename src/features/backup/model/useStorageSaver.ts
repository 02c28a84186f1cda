import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MEDIA_TOPIC } from '@/entities/media/lib/mediaItem';
import { SETTINGS_TOPIC } from '@/entities/settings/lib/settings';
import { TRIPS_TOPIC } from '@/entities/trip/lib/trip';
import { EVERYTHING_TOPIC, type Database } from '@/shared/db/database';
import { isForeground } from '@/shared/react/whenVisible';

import type { BackupService } from '../lib/backupService';

const TOPICS = [MEDIA_TOPIC, TRIPS_TOPIC, SETTINGS_TOPIC, EVERYTHING_TOPIC];

/** Runs the saver whenever there may be work for it, but never unasked on mobile data. */
export function useStorageSaver(db: Database, service: BackupService): void {
  useEffect(() => {
    let online = false;
    let unmetered = false;
    const run = () =>
      void (online && unmetered && isForeground() && service.saver.run());
    const appState = AppState.addEventListener('change', run);
    const stops = [
      () => appState.remove(),
      NetInfo.addEventListener(({ isConnected, details }) => {
        online = isConnected !== false;
        // A job under way waits out an outage by itself.
        if (!online) return;
        const wasUnmetered = unmetered;
        unmetered = !details?.isConnectionExpensive;
        if (unmetered) run();
        else if (wasUnmetered) service.saver.interrupt();
      }),
      db.subscribe(
        (changes) => TOPICS.some((topic) => changes.has(topic)) && run()
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, [db, service]);
}
