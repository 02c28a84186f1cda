import { MINUTE_MS } from '@/shared/time/clock';

import type { Formats } from './measures';

/** A moment, with the UTC offset of the place where it happened. */
export interface LocalMoment {
  ts: number;
  utcOffsetMin: number;
}

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  exactTime: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  day: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short', month: 'short', day: 'numeric' },
  date: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
  shortDate: { year: 'numeric', month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** A date whose UTC fields read as the wall clock did. */
export function wallClock({ ts, utcOffsetMin }: LocalMoment): Date {
  return new Date(ts + utcOffsetMin * MINUTE_MS);
}

export function formatMoment(
  moment: LocalMoment,
  style: keyof typeof STYLES,
  { locale, hour12 }: Formats
): string {
  const key = `${locale} ${hour12} ${style}`;
  // With `hour12` alone, some locales call midnight 24:00 or noon 0:00 pm.
  const hours =
    !('hour' in STYLES[style]) || hour12 === undefined
      ? {}
      : hour12
        ? ({ hourCycle: 'h12' } as const)
        : ({ hourCycle: 'h23', hour: '2-digit' } as const);
  const format =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(locale, {
      ...STYLES[style],
      ...hours,
      timeZone: 'UTC',
    });
  dateFormats.set(key, format);
  return format.format(wallClock(moment));
}

/** "2026-06-09", which sorts in a file's name. */
export function formatIsoDay(moment: LocalMoment): string {
  return wallClock(moment).toISOString().slice(0, 10);
}

export function formatUtcOffset(utcOffsetMin: number): string {
  const size = Math.abs(utcOffsetMin);
  const minutes =
    size % 60 === 0 ? '' : `:${String(size % 60).padStart(2, '0')}`;
  return size === 0
    ? 'UTC'
    : `UTC${utcOffsetMin < 0 ? '−' : '+'}${Math.floor(size / 60)}${minutes}`;
}
