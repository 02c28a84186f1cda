import { MINUTE_MS } from '@/shared/time/clock';

import { Refusal } from './refusal';

/** Stands for a missing time until the import gives its own. */
export const NO_TIME = Infinity;

export const FIRST_REAL_TS = Date.UTC(1971, 0);

/** A time of 1970 or earlier is a placeholder, from a device whose clock was not set. */
export const isRealTime = (ts: number): boolean =>
  ts >= FIRST_REAL_TS && ts !== NO_TIME;

const ISO_TIME =
  /^\s*(\d{4})[-/](\d\d?)[-/](\d\d?)(?:[T ]([01]?\d|2[0-4]):([0-5]\d)(?::([0-5]\d|60)(?:[.,](\d{1,3})\d*)?)?)?\s*(?:Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?(?:\[[\w/+-]+\])?\s*$/i;
const COMPACT_TIME = /^\s*(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)/i;

/** Not `Date.parse`, which reads a time with no zone as local and differs between engines. */
export function readTime(text: string): number {
  const parts =
    ISO_TIME.exec(text) ??
    ISO_TIME.exec(text.replace(COMPACT_TIME, '$1-$2-$3T$4:$5:$6'));
  if (!parts) return NO_TIME;
  const year = +parts[1];
  const month = +parts[2];
  const day = +parts[3];
  const dayTs = Date.UTC(year, month - 1, day);
  // Year 1 is how some writers say "unknown".
  if (year < 100 || month < 1 || month > 12 || day < 1) return NO_TIME;
  if (day > 28 && dayTs >= Date.UTC(year, month, 1)) return NO_TIME;
  const offsetMin = +(parts[9] ?? 0) * 60 + +(parts[10] ?? 0);
  const minutes =
    +(parts[4] ?? 0) * 60 +
    +(parts[5] ?? 0) +
    (parts[8] === '-' ? offsetMin : -offsetMin);
  const milliseconds = +`${parts[6] ?? 0}${(parts[7] ?? '').padEnd(3, '0')}`;
  return dayTs + minutes * MINUTE_MS + milliseconds;
}

/** A KML feature's time, which may be only a year, a month or a day. Noon is that day nearly everywhere. */
export function readLooseTime(text: string): { ts: number; isExact: boolean } {
  const day = /^\s*(\d{4})(-\d\d)?(-\d\d)?\s*$/.exec(text);
  const whole = day && `${day[1]}${day[2] ?? '-01'}${day[3] ?? '-01'}T12:00`;
  return { ts: readTime(whole ?? text), isExact: !day };
}

/** NaN if it is missing or unreadable, and never 0. */
export function readDegrees(text = ''): number {
  return +text || (text.trim() ? +text.replace(',', '.') : NaN);
}

// In turn: digits and commas alone, which decimal commas make unreadable; a tuple; anything else.
const TUPLE =
  /-?\d+(?:,-?\d+){3,}(?!\S)|([^\s,]+)\s*,\s*([^\s,]+)(?:,[^\s,]+|\s*,\s*[^\s,]+(?![^\s,]|,\S))?,?|\S+/g;
const UNSETTLED_CHARS = 200;
const MAX_TUPLE_CHARS = 10_000;

/** Reads KML's `lon,lat[,height]` tuples. Unless the text is complete, it gives back the end for the next call. */
export function readTuples(
  text: string,
  complete: boolean,
  onPlace: (lat: number, lon: number) => void
): string {
  const settledLength = complete ? Infinity : text.length - UNSETTLED_CHARS;
  TUPLE.lastIndex = 0;
  for (let tuple; (tuple = TUPLE.exec(text));) {
    if (tuple[0].length > MAX_TUPLE_CHARS) throw new Refusal('damaged');
    if (TUPLE.lastIndex > settledLength) return text.slice(tuple.index);
    if (tuple[0] !== ',') onPlace(+tuple[2], +tuple[1]);
  }
  return '';
}
