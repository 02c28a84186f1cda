import { useEffect, useRef, useState } from 'react';

import { settleTrips } from '@/entities/footprint/lib/moving/tripMoves';
import {
  exportAll,
  ZIP_TYPE,
  type Archive,
} from '@/features/export/lib/exportAll';
import { settleImports } from '@/features/import/lib/settleImports';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { deviceFiles } from '@/shared/files/deviceFiles';
import { deviceShareSheet } from '@/shared/photos/deviceShareSheet';
import { useAwakeWhile } from '@/shared/react/useAwakeWhile';
import { useClock } from '@/shared/time/useClock';
import { useAction } from '@/shared/ui/useAction';

export type ExportState =
  | { kind: 'idle'; start(): void }
  | { kind: 'working'; share: number; cancel(): void }
  | { kind: 'empty' }
  | { kind: 'ready'; archive: Archive; send(): void; isSending: boolean };

/** Leaving the screen stops the work. */
export function useExportAll(): ExportState {
  const db = useDatabase();
  const clock = useClock();
  const [percent, setPercent] = useState(0);
  const [archive, setArchive] = useState<Archive>();
  const running = useRef<AbortController>(null);
  const cancel = () => running.current?.abort();
  useEffect(() => cancel, []);

  const write = useAction('Could not export', async () => {
    const { signal } = (running.current = new AbortController());
    setPercent(0);
    try {
      // Until then, points may be waiting to be stored, or on their way to or from a trip.
      await settleImports(db);
      await settleTrips(db);
      setArchive(
        await exportAll({
          db,
          clock,
          signal,
          files: deviceFiles,
          onProgress: (share) => setPercent(Math.floor(share * 100)),
        })
      );
    } catch (error) {
      if (!signal.aborted) throw error;
    }
  });
  const send = useAction('Could not send the file', (path: string) =>
    deviceShareSheet.share(path, ZIP_TYPE)
  );
  useAwakeWhile(write.busy);

  if (write.busy) return { kind: 'working', share: percent / 100, cancel };
  if (!archive) return { kind: 'idle', start: write.run };
  if (Object.values(archive.counts).every((count) => count === 0))
    return { kind: 'empty' };
  return {
    kind: 'ready',
    archive,
    send: () => send.run(archive.path),
    isSending: send.busy,
  };
}
