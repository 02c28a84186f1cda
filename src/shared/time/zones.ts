import zoneAt from '@photostructure/tz-lookup';

import { unwrapLon, type LatLon } from '@/shared/geo/sphere';

import { MINUTE_MS } from './clock';

const DEGREES_PER_HOUR = 15;

const wallClocks = new Map<string, Intl.DateTimeFormat | null>();

/** Null for a zone that is newer than the phone's system, and on iOS for those at sea. */
function wallClockOf(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
  } catch {
    return null;
  }
}

/** Minutes that clocks at this place were ahead of UTC at that moment. It needs no network. */
export function utcOffsetMinAt(place: LatLon, ts: number): number {
  const lon = unwrapLon(place.lon, 0);
  const zone = zoneAt(place.lat, lon);
  if (!wallClocks.has(zone)) wallClocks.set(zone, wallClockOf(zone));
  const wallClock = wallClocks.get(zone);
  if (!wallClock) return Math.round(lon / DEGREES_PER_HOUR) * 60;
  const [month, day, year, hour, minute] = wallClock
    .format(ts)
    .match(/\d+/g)!
    .map(Number);
  // Some engines call the hour after midnight 24.
  const wallTs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallTs / MINUTE_MS - Math.floor(ts / MINUTE_MS);
}
