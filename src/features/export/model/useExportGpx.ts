import { useState } from 'react';

import type { Trip } from '@/entities/trip/lib/trip';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { deviceFiles } from '@/shared/files/deviceFiles';
import { deviceShareSheet } from '@/shared/photos/deviceShareSheet';
import { useAwakeWhile } from '@/shared/react/useAwakeWhile';
import { confirm } from '@/shared/ui/dialog';
import { useAction } from '@/shared/ui/useAction';

import { exportTrip } from '../lib/exportTrip';
import { GPX_TYPE } from '../lib/gpx';

export function useExportGpx(trip: Trip): { run(): void; busy: boolean } {
  const db = useDatabase();
  const [isWriting, setWriting] = useState(false);
  useAwakeWhile(isWriting);
  return useAction('Could not export the trip', async () => {
    const sure = await confirm({
      title: 'Export as GPX?',
      detail:
        'The file holds exact places and times, the start and end included. Other map and fitness apps can open it.',
      label: 'Export',
    });
    if (!sure) return;
    setWriting(true);
    const file = await exportTrip(db, deviceFiles, trip).finally(() =>
      setWriting(false)
    );
    await deviceShareSheet.share(file, GPX_TYPE);
  });
}
