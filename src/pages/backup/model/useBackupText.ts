import { useFormats } from '@/entities/settings/model/useSettings';
import { formatMoment } from '@/shared/format/dates';
import { formatBytes } from '@/shared/format/measures';
import { useClock } from '@/shared/time/useClock';

export function useBackupText(): {
  when(ts: number): string;
  size(sizeBytes: number): string;
} {
  const formats = useFormats();
  const clock = useClock();
  return {
    when(ts) {
      const moment = { ts, utcOffsetMin: clock.utcOffsetMin(ts) };
      return `${formatMoment(moment, 'shortDate', formats)}, ${formatMoment(moment, 'time', formats)}`;
    },
    size: (sizeBytes) => formatBytes(sizeBytes, formats.locale),
  };
}
