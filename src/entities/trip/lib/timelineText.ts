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
  rowCount: number;
  /** Worded when asked for, since a long trip opens with its days folded. */
  rows(): TimelineRow[];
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
  if (trip.pointCount === 0 || shown.every(({ kind }) => kind === 'leg'))
    return null;

  const end = endOf(trip);
  const utcOffsetMin = trip.startUtcOffsetMin;
  const textAt = (ts: number, style: 'time' | 'weekday') =>
    formatMoment({ ts, utcOffsetMin }, style, formats);
  const dayOf = (ts: number) =>
    Math.floor((ts + utcOffsetMin * MINUTE_MS) / DAY_MS);
  const byDay = new Map<number, TimelinePart[]>();
  for (const part of shown) {
    const day = dayOf(part.fromTs);
    if (!byDay.has(day)) byDay.set(day, []);
    byDay.get(day)!.push(part);
  }

  const days = [...byDay].map(([day, dayParts], index): TimelineDay => {
    const isLast = index === byDay.size - 1;
    return {
      heading:
        byDay.size > 1
          ? {
              date: textAt(dayParts[0].fromTs, 'weekday'),
              totals: describeTotals(dayParts, formats),
            }
          : null,
      rowCount: dayParts.length,
      rows() {
        const fastestMps = fastestLegMps(parts);
        const rows = dayParts.map((part): TimelineRow => ({
          part,
          time: textAt(part.fromTs, 'time'),
          ...describePart(part, formats, fastestMps),
        }));
        const detail = dayOf(end.ts) === day ? null : textAt(end.ts, 'weekday');
        if (isLast)
          rows.push({
            part: null,
            time: textAt(end.ts, 'time'),
            title: 'End',
            detail,
          });
        return rows;
      },
    };
  });
  const zone = `Times in ${formatUtcOffset(utcOffsetMin)}`;
  return { days, zone: end.utcOffsetMin === utcOffsetMin ? null : zone };
}

function describeTotals(
  parts: TimelinePart[],
  formats: Formats
): string | null {
  const distanceM = parts.reduce((sumM, part) => sumM + part.distanceM, 0);
  const { durationMs } = totalOf(parts, 'leg');
  return durationMs > 0
    ? `${formatDistance(distanceM, formats)} · ${formatDuration(durationMs)} moving`
    : null;
}

function describePart(
  part: TimelinePart,
  formats: Formats,
  fastestMps: number
): Pick<TimelineRow, 'title' | 'detail'> {
  const durationMs = part.toTs - part.fromTs;
  const distance = formatDistance(part.distanceM, formats);
  if (part.kind !== 'leg') {
    const [verb, how] =
      part.kind === 'stop'
        ? ['Stopped', 'about the place']
        : ['Paused', 'joined by you'];
    return {
      title: `${verb} for ${formatDuration(durationMs)}`,
      detail: part.distanceM >= 1 ? `${distance} ${how}` : null,
    };
  }
  const speedMps = averageSpeedMps([part]);
  const speed = speedMps && formatSpeed(speedMps, formats, fastestMps).text;
  return {
    title: distance,
    detail: [formatExactDuration(durationMs), speed]
      .filter(Boolean)
      .join(' · '),
  };
}
