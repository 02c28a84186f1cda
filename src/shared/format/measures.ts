export type Units = 'metric' | 'imperial';

export interface Formats {
  units: Units;
  locale: string;
  /** The phone's own switch, where it has one. */
  hour12?: boolean;
}

/** What stands for a figure that cannot be known. */
export const NO_FIGURE = '–';

const FOOT_M = 0.3048;
const MILE_M = 1609.344;
const ACRE_M2 = 4046.8564224;
const FASTEST_RUN_MPS = 4.5;
const SLOWEST_PACE_S = 3600;

const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(
  value: number,
  locale: string,
  decimals = 0
): string {
  const key = `${locale} ${decimals}`;
  // Making a formatter is slow on Hermes, and timers and replay call this often.
  const format =
    numberFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  numberFormats.set(key, format);
  return format.format(value);
}

/** Three significant digits, and never fewer than the whole part. */
function formatFigure(value: number, locale: string): string {
  return formatNumber(value, locale, value < 9.995 ? 2 : value < 99.95 ? 1 : 0);
}

// Each unit is chosen after rounding, so that nothing reads "1000 m" or "60 min".
export function formatDistance(
  distanceM: number,
  { units, locale }: Formats
): string {
  if (units === 'metric') {
    return Math.round(distanceM) < 1000
      ? `${Math.round(distanceM)} m`
      : `${formatFigure(distanceM / 1000, locale)} km`;
  }
  const feet = Math.round(distanceM / FOOT_M);
  return feet < 528
    ? `${feet} ft`
    : `${formatFigure(distanceM / MILE_M, locale)} mi`;
}

export function formatArea(areaM2: number, { units, locale }: Formats): string {
  if (units === 'metric') {
    const roundedM2 = Math.round(areaM2 / 100) * 100;
    return roundedM2 < 100_000
      ? `${formatNumber(roundedM2, locale)} m²`
      : `${formatFigure(areaM2 / 1e6, locale)} km²`;
  }
  const acres = areaM2 / ACRE_M2;
  return Math.round(acres) < 640
    ? `${formatFigure(acres, locale)} acres`
    : `${formatFigure(acres / 640, locale)} mi²`;
}

export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return `${minutes} min`;
  const parts = (whole: string, rest: number, unit: string) =>
    rest === 0 ? whole : `${whole} ${rest} ${unit}`;
  if (minutes < 24 * 60)
    return parts(`${Math.floor(minutes / 60)} h`, minutes % 60, 'min');
  const hours = Math.round(minutes / 60);
  return parts(`${Math.floor(hours / 24)} d`, hours % 24, 'h');
}

/** Under ten minutes, it has the seconds too. */
export function formatExactDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return seconds > 60 && seconds < 600 && seconds % 60 > 0
    ? `${Math.floor(seconds / 60)} min ${seconds % 60} s`
    : formatDuration(durationMs);
}

/** A running timer: 4:05, or 1:04:05 from an hour on. */
export function formatTimer(elapsedMs: number): string {
  const seconds = Math.floor(elapsedMs / 1000);
  const pad = (value: number) => String(value).padStart(2, '0');
  const [hours, minutes] = [
    Math.floor(seconds / 3600),
    Math.floor(seconds / 60) % 60,
  ];
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(seconds % 60)}`;
}

/** Pace for what was all walked or run, going by its fastest part, and speed otherwise. */
export function formatSpeed(
  speedMps: number | null,
  { units, locale }: Formats,
  fastestMps = 0
): { label: string; text: string } {
  if (speedMps === null) return { label: 'Avg speed', text: NO_FIGURE };
  const [unitM, paceUnit, speedUnit] =
    units === 'metric' ? [1000, '/km', 'km/h'] : [MILE_M, '/mi', 'mph'];
  const paceS = Math.round(unitM / speedMps);
  if (
    Math.max(speedMps, fastestMps) <= FASTEST_RUN_MPS &&
    paceS < SLOWEST_PACE_S
  ) {
    return {
      label: 'Avg pace',
      text: `${formatTimer(paceS * 1000)} ${paceUnit}`,
    };
  }
  const perHour = (speedMps * 3600) / unitM;
  return {
    label: 'Avg speed',
    text: `${formatNumber(perHour, locale, perHour < 99.95 ? 1 : 0)} ${speedUnit}`,
  };
}

export function formatBytes(sizeBytes: number, locale: string): string {
  if (sizeBytes < 999_500) return `${Math.round(sizeBytes / 1e3)} kB`;
  return sizeBytes < 999.95e6
    ? `${formatNumber(sizeBytes / 1e6, locale, 1)} MB`
    : `${formatNumber(sizeBytes / 1e9, locale, 1)} GB`;
}
