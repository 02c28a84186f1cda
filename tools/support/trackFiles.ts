import { strToU8, zipSync, type ZipOptions } from 'fflate';

import {
  fileInMemory,
  type TrackFile,
} from '@/features/import/lib/reading/trackFile';
import type { LatLon } from '@/shared/geo/sphere';

type Content = string | Uint8Array;
type Line = (LatLon & { ts?: number })[];

const bytesOf = (content: Content): Uint8Array =>
  typeof content === 'string' ? strToU8(content) : content;

export const fileOf = (content: Content, name = 'a.gpx'): TrackFile =>
  fileInMemory(name, bytesOf(content));

export function zipOf(
  files: Record<string, Content>,
  options?: ZipOptions
): Uint8Array {
  const entries = Object.entries(files).map(([path, content]) => [
    path,
    bytesOf(content),
  ]);
  return zipSync(Object.fromEntries(entries), options);
}

/** One track, with a `trkseg` for each list. */
export function namedGpxOf(name: string, ...lines: Line[]): string {
  const segments = lines.map((line) => {
    const points = line.map(({ lat, lon, ts }) => {
      const time =
        ts === undefined ? '' : `<time>${new Date(ts).toISOString()}</time>`;
      return `<trkpt lat="${lat}" lon="${lon}">${time}</trkpt>`;
    });
    return `<trkseg>${points.join('\n')}</trkseg>`;
  });
  return `<gpx><trk><name>${name}</name>${segments.join('')}</trk></gpx>`;
}

export const gpxOf = (...lines: Line[]): string =>
  namedGpxOf('Morning walk', ...lines);
