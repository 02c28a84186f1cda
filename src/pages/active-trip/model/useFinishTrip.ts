import type { Trip } from '@/entities/trip/lib/trip';
import { readForgottenSinceTs } from '@/features/recording/lib/lastMovement';
import { useRecording } from '@/features/recording/model/RecordingContext';
import { useDatabase } from '@/shared/db/DatabaseContext';
import { formatMoment } from '@/shared/format/dates';
import { formatDuration, type Formats } from '@/shared/format/measures';
import { useClock } from '@/shared/time/useClock';
import { ask, type Question } from '@/shared/ui/dialog';
import { useAction } from '@/shared/ui/useAction';

export function useFinishTrip(
  trip: Trip,
  formats: Formats
): { run(): void; busy: boolean } {
  const db = useDatabase();
  const clock = useClock();
  const { service } = useRecording();

  function questionFor(
    restTs: number | null
  ): Omit<Question<{ atTs?: number }>, 'title'> {
    if (restTs === null) {
      return {
        detail: 'Recording stops and the trip becomes a card.',
        choices: [{ label: 'Finish trip', value: {} }],
      };
    }
    const restTime = formatMoment(
      { ts: restTs, utcOffsetMin: clock.utcOffsetMin(restTs) },
      'time',
      formats
    );
    return {
      detail: `No movement has been recorded for ${formatDuration(clock.now() + trip.clockShiftMs - restTs)}. The trip can end when you last moved.`,
      choices: [
        { label: `End at last movement, ${restTime}`, value: { atTs: restTs } },
        { label: 'End now', value: {}, kind: 'outline' },
      ],
    };
  }

  return useAction('Could not finish the trip', async () => {
    const restTs = await db.read((reader) =>
      readForgottenSinceTs(reader, trip, clock.now())
    );
    const ending = await ask({
      title: 'Finish this trip?',
      dismissLabel: 'Keep going',
      ...questionFor(restTs),
    });
    if (ending) await service.finishTrip(ending.atTs);
  });
}
