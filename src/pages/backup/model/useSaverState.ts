import { useQuery } from '@tanstack/react-query';

import { MEDIA_TOPIC } from '@/entities/media/lib/mediaItem';
import { SETTINGS_TOPIC } from '@/entities/settings/lib/settings';
import { useFormats, useSettings } from '@/entities/settings/model/useSettings';
import { findMovable } from '@/features/backup/lib/offloading';
import { hasStrandedOriginals } from '@/features/backup/lib/originals';
import { useBackups } from '@/features/backup/model/BackupContext';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { useStored } from '@/shared/db/useStored';
import { deviceFiles } from '@/shared/files/deviceFiles';
import { formatCount } from '@/shared/format/counts';
import { explainError } from '@/shared/ui/useAction';

export interface SaverState {
  label: string;
  detail?: string;
  resumeLabel?: string;
}

/** Null when the saver is off and has nothing to do, or until that is known. */
export function useSaverState(): SaverState | null {
  const db = useDatabase();
  const { job, saverStop } = useBackups();
  const { storageSaverOn } = useSettings();
  const { locale } = useFormats();
  const { data: movableCount } = useQuery({
    queryKey: [MEDIA_TOPIC, 'movable-count'],
    queryFn: async () => (await findMovable({ db, files: deviceFiles })).length,
    refetchOnMount: 'always',
    // It looks at every file, which is too much to repeat as each one leaves.
    enabled: storageSaverOn && job?.kind !== 'offload',
  });
  const { data: isStranded } = useStored(
    [SETTINGS_TOPIC, 'stranded-originals'],
    hasStrandedOriginals
  );

  if (job?.kind === 'offload')
    return { label: 'Saver working', detail: 'Keep the app open.' };
  const waitingCount = storageSaverOn ? movableCount : 0;
  if (waitingCount === undefined) return null;
  if (waitingCount === 0 && !isStranded)
    return storageSaverOn ? { label: 'Nothing left to move' } : null;

  const left = isStranded
    ? 'Originals on your drive still need a backup.'
    : `${formatCount(waitingCount, 'original', locale)} still to move.`;
  if (job) return { label: 'Saver waiting', detail: left };
  if (saverStop?.by === 'failure')
    return {
      label: 'Saver stopped',
      detail: `${left} ${explainError(saverStop.error)}`,
      resumeLabel: 'Resume',
    };
  if (saverStop)
    return { label: 'Saver paused', detail: left, resumeLabel: 'Resume' };
  return {
    label: 'Saver waiting',
    detail: `${left} It runs on Wi-Fi, at most once a day.`,
    resumeLabel: 'Run now',
  };
}
