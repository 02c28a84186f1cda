import type { Database } from '@/shared/db/database';
import { utcOffsetMinAt } from '@/shared/time/zones';

import type { PreviewTrack } from './preview';
import type { TrackDocument } from './reading/documents';
import type { Track } from './reading/trackListener';
import { FIELDS, TS, type TrackPoints } from './reading/trackPoints';
import { surveyTrack, type Batch } from './shaping/surveyTrack';
import { dateTrack, placeAt } from './shaping/trackTimes';
import { isStoredEnd } from './storing/twins';

/** What our own export calls footprints that were never one outing. */
const NO_OUTING_TYPES = ['always-on', 'footprints'];

export interface TrackSource {
  db: Database;
  importedAt: number;
  document: TrackDocument;
  points: TrackPoints;
  pace(): Promise<void>;
}

/** "Alps.gpx.gz" is "Alps". */
export const stemOf = (fileName: string): string =>
  fileName.replace(/(\.(gpx|kml|kmz|zip|xml))?(\.gz)?$/i, '');

/** Works out all that the preview says of a track, and cuts it into batches. */
export async function shapeTrack(
  { db, importedAt, document, points: all, pace }: TrackSource,
  { name, type, period, from, to }: Track,
  key: Pick<PreviewTrack, 'importId' | 'trackNo'>
): Promise<{ track: PreviewTrack; batches: Batch[] }> {
  const points = all.slice(from, to);
  const { timing, isOwn } = await dateTrack(points, period, importedAt, pace);
  const { lines, batches, ...survey } = await surveyTrack(points, isOwn, pace);
  const [first, last] = [0, to - from - 1].map((index) => ({
    ...placeAt(points, index),
    ts: points[index * FIELDS + TS],
  }));
  const fromTs = lines.reduce(
    (ts, line) => Math.min(ts, line.fromTs),
    first.ts
  );
  const toTs = lines.reduce((ts, line) => Math.max(ts, line.toTs), last.ts);
  const isOuting =
    timing === 'timed' &&
    !document.isPlanned &&
    !NO_OUTING_TYPES.includes(type) &&
    lines.some((line) => line.toTs > line.fromTs);
  const isStored =
    timing !== 'none' &&
    (await db.read(
      async (reader) =>
        (await isStoredEnd(reader, 'startTs', first)) &&
        isStoredEnd(reader, 'endTs', last)
    ));
  const track: PreviewTrack = {
    ...key,
    ...survey,
    name: name || stemOf(document.name),
    pointCount: to - from,
    start:
      timing === 'none'
        ? null
        : { ts: fromTs, utcOffsetMin: utcOffsetMinAt(first, fromTs) },
    outing: isOuting
      ? {
          trackNo: key.trackNo,
          title: name || null,
          fromTs,
          toTs,
          lines,
          start: first,
          end: last,
          bounds: survey.bounds,
        }
      : null,
    standing: document.isPlanned ? 'planned' : isStored ? 'isStored' : 'new',
  };
  return { track, batches };
}
