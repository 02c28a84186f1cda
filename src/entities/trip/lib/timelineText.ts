import { formatMoment, formatUtcOffset } from '@/shared/format/dates';
import {
  formatDistance,
  formatDuration,
  formatExactDuration,
  formatSpeed,
  type Formats,
} from '@/shared/format/measures';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/shared/time/clock';

import {
  averageSpeedMps,
  fastestLegMps,
  totalOf,
  type Timeline,
  type TimelinePart,
} from './timeline';
import { endOf, type Trip } from './trip';

export interface TimelineRow {
  /** Null for the trip's end. */
  part: TimelinePart | null;
  time: string;
  title: string;
  detail: string | null;
}

export interface TimelineDay {
  /** Null when the whole trip lies in one day. */
  heading: { date: string; totals: string | null } | null;
  rows: TimelineRow[];
}

export interface TimelineText {
  days: TimelineDay[];
  /** Which time zone the times are in, when the trip ended in another. */
  zone: string | null;
}

/** A part belongs to the day on which it began. Null for a trip with no stop and no pause. */
export function describeTimeline(
  trip: Trip,
  { parts }: Timeline,
  formats: Formats
): TimelineText | null {
  const shown = parts.filter(
    ({ fromTs, toTs, distanceM }) => toTs - fromTs >= SECOND_MS || distanceM > 0
  );
  if (shown.length < 2 || trip.pointCount === 0) return null;

  const utcOffsetMin = trip.startUtcOffsetMin;
  const startTsOf = (part: TimelinePart | null) =>
    part?.fromTs ?? endOf(trip).ts;
  const startText = (part: TimelinePart | null, style: 'time' | 'weekday') =>
    formatMoment({ ts: startTsOf(part), utcOffsetMin }, style, formats);
  const fastestMps = fastestLegMps(parts);
  const byDay = new Map<number, (TimelinePart | null)[]>();
  for (const part of [...shown, null]) {
    const day = Math.floor(
      (startTsOf(part) + utcOffsetMin * MINUTE_MS) / DAY_MS
    );
    byDay.set(day, [...(byDay.get(day) ?? []), part]);
  }
  return {
    days: [...byDay.values()].map((dayParts) => ({
      heading:
        byDay.size > 1
          ? {
              date: startText(dayParts[0], 'weekday'),
              totals: describeTotals(
                dayParts.filter((part) => part !== null),
                formats
              ),
            }
          : null,
      rows: dayParts.map((part) => ({
        part,
        time: startText(part, 'time'),
        ...describePart(part, formats, fastestMps),
      })),
    })),
    zone:
      endOf(trip).utcOffsetMin === utcOffsetMin
        ? null
        : `Times in ${formatUtcOffset(utcOffsetMin)}`,
  };
}

function describeTotals(
  parts: TimelinePart[],
  formats: Formats
): string | null {
  const { distanceM, durationMs } = totalOf(parts, 'leg');
  const joinedM = totalOf(parts, 'pause').distanceM;
  return durationMs > 0
    ? `${formatDistance(distanceM + joinedM, formats)} · ${formatDuration(durationMs)} moving`
    : null;
}

function describePart(
  part: TimelinePart | null,
  formats: Formats,
  fastestMps: number
): Pick<TimelineRow, 'title' | 'detail'> {
  if (!part) return { title: 'End', detail: null };
  const length = formatDuration(part.toTs - part.fromTs);
  const distance = formatDistance(part.distanceM, formats);
  if (part.kind === 'stop')
    return { title: `Stopped for ${length}`, detail: null };
  if (part.kind === 'pause')
    return {
      title: `Paused for ${length}`,
      detail: part.distanceM > 0 ? `${distance} joined by you` : null,
    };
  const speedMps = averageSpeedMps([part]);
  const duration = formatExactDuration(part.toTs - part.fromTs);
  return {
    title: distance,
    detail: speedMps
      ? `${duration} · ${formatSpeed(speedMps, formats, fastestMps).text}`
      : duration,
  };
}
