import type { TrackFile } from '@/features/import/lib/reading/fileSlices';
import type { LatLon } from '@/shared/geo/sphere';

export function fileOf(
  content: string | Uint8Array,
  name = 'a.gpx'
): TrackFile {
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** One track, with a `trkseg` for each list. */
export function gpxOf(...lines: (LatLon & { ts?: number })[][]): string {
  const segments = lines.map((line) => {
    const points = line.map(({ lat, lon, ts }) => {
      const time =
        ts === undefined ? '' : `<time>${new Date(ts).toISOString()}</time>`;
      return `<trkpt lat="${lat}" lon="${lon}">${time}</trkpt>`;
    });
    return `<trkseg>${points.join('\n')}</trkseg>`;
  });
  return `<gpx><trk><name>Morning walk</name>${segments.join('')}</trk></gpx>`;
}
