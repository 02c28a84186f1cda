import type { Trip } from '@/entities/trip/lib/trip';
import { formatMoment } from '@/shared/format/dates';
import { formatTimer, type Formats } from '@/shared/format/measures';
import type { Shot } from '@/shared/photos/photoTypes';
import { SECOND_MS } from '@/shared/time/clock';

/** Such as "3 photos and 1 video". */
export function countShots(shots: Pick<Shot, 'kind'>[]): string {
  return (['photo', 'video'] as const)
    .flatMap((wanted) => {
      const count = shots.filter(({ kind }) => kind === wanted).length;
      return count === 0 ? [] : `${count} ${wanted}${count === 1 ? '' : 's'}`;
    })
    .join(' and ');
}

/** By the trip's own clock, as the rest of its card is. */
export function whenTaken(
  { captureTs: ts }: Shot,
  { startTs, endTs, startUtcOffsetMin, endUtcOffsetMin }: Trip,
  formats: Formats
): string {
  const isNearerEnd = endTs !== null && endTs - ts < ts - startTs;
  const utcOffsetMin =
    (isNearerEnd ? endUtcOffsetMin : null) ?? startUtcOffsetMin;
  const moment = { ts, utcOffsetMin };
  return `${formatMoment(moment, 'shortDate', formats)}, ${formatMoment(moment, 'time', formats)}`;
}

/** Never 0:00, which would read as an empty video. */
export function clipLength(durationMs: number): string {
  return formatTimer(Math.max(durationMs, SECOND_MS));
}

export function shotLabel(shot: Shot, trip: Trip, formats: Formats): string {
  const length =
    shot.durationMs === null ? '' : `${clipLength(shot.durationMs)} `;
  return `${shot.kind === 'video' ? `${length}Video` : 'Photo'}, ${whenTaken(shot, trip, formats)}`;
}
