import { useFormats } from '@/entities/settings/model/useSettings';
import { readTrip } from '@/entities/trip/lib/tripStore';
import { titleOf } from '@/entities/trip/lib/tripTitle';
import type { MissingMedia } from '@/features/backup/lib/missingMedia';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { formatCount } from '@/shared/format/counts';

const NAMED_TRIPS = 3;

/** Says what is missing, and from which trips. */
export function useMissingText(): (missing: MissingMedia) => Promise<string> {
  const db = useDatabase();
  const { locale } = useFormats();
  return async ({ fileCount, offloadedCount, tripIds }) => {
    const titles: string[] = [];
    for (const tripId of tripIds.slice(0, NAMED_TRIPS)) {
      const trip = await db.read((reader) => readTrip(reader, tripId));
      if (trip) titles.push(`“${titleOf(trip)}”`);
    }
    const otherCount = tripIds.length - titles.length;
    if (otherCount > 0)
      titles.push(formatCount(otherCount, 'other trip', locale));
    return [
      offloadedCount > 0 &&
        `Your drive lacks ${formatCount(offloadedCount, 'original', locale)} that the storage saver moved.`,
      fileCount > 0 &&
        `This phone lacks ${formatCount(fileCount, 'media file', locale)}.`,
      `This affects ${titles.join(', ')}.`,
    ]
      .filter(Boolean)
      .join(' ');
  };
}
