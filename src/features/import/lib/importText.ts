import { formatCount } from '@/shared/format/counts';
import { formatMoment } from '@/shared/format/dates';
import {
  formatDistance,
  formatNumber,
  type Formats,
} from '@/shared/format/measures';
import type { Clock } from '@/shared/time/clock';

import type { PastImport } from './pastImports';
import type { PreviewFile, PreviewTrack, Problem, Standing } from './preview';

const STANDINGS: Record<Standing, string | null> = {
  new: null,
  keepsCard: 'Its trip stays',
  repeated: 'Same activity as another here',
  isTrip: 'Already a trip',
  isStored: 'Already on your map',
  planned: 'A planned route',
};

const STATUSES: Record<PastImport['status'], string | null> = {
  settled: null,
  settling: 'Clearing fog…',
  held: 'Stopped: the phone’s storage is full',
  removing: 'Removing…',
};

const joined = (...parts: (string | false | null)[]): string =>
  parts.filter(Boolean).join(' · ');

const dayOf = (ts: number, clock: Clock, formats: Formats): string =>
  formatMoment(
    { ts, utcOffsetMin: clock.utcOffsetMin(ts) },
    'shortDate',
    formats
  );

export function describeTrack(
  { start, distanceM, standing, outing }: PreviewTrack,
  formats: Formats
): { detail: string; note: string | null } {
  const noCard = start
    ? 'Clears fog, with no trip'
    : 'Clears fog, filed under today';
  return {
    detail: joined(
      start ? formatMoment(start, 'shortDate', formats) : 'No times',
      formatDistance(distanceM, formats)
    ),
    note: STANDINGS[standing] ?? (outing ? null : noCard),
  };
}

/** The cause, with the file's name in it. */
export const describeProblem = ({ name, detail }: Problem): string =>
  detail.startsWith('It ')
    ? name + detail.slice('It'.length)
    : `${name}: ${detail}`;

export function describeReplacing(
  files: PreviewFile[],
  clock: Clock,
  formats: Formats
): string | null {
  const again = files.filter(({ replaces }) => replaces);
  if (again.length === 0) return null;
  const what = files.length === 1 ? 'these tracks' : again[0].name;
  return again.length === 1
    ? `You imported ${what} on ${dayOf(again[0].replaces!.importedAt, clock, formats)}. Importing again replaces that copy and your edits to it.`
    : `You imported ${formatNumber(again.length, formats.locale)} of these files before. Importing again replaces those copies and your edits to them.`;
}

export function describePastImport(
  { importedAt, tripCount, pointCount, status }: PastImport,
  clock: Clock,
  formats: Formats
): { detail: string; note: string | null } {
  return {
    detail: joined(
      dayOf(importedAt, clock, formats),
      tripCount > 0 && formatCount(tripCount, 'trip', formats.locale),
      formatCount(pointCount, 'point', formats.locale)
    ),
    note: STATUSES[status],
  };
}
