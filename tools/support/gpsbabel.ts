import { execFileSync } from 'node:child_process';

import { XMLParser } from 'fast-xml-parser';

interface Point {
  lat: number;
  lon: number;
  ts: number;
}

/** GPSBabel writes nine decimals. */
const rounded = (degrees: number) => Number(degrees.toFixed(9)) + 0;

export const asGpsBabelWrites = ({ lat, lon, ts }: Point): Point => ({
  lat: rounded(lat),
  lon: rounded(lon),
  ts,
});

/** The first track as GPSBabel understands it, from the GPX that it writes in turn. */
export function readWithGpsBabel(gpx: string): {
  name: string;
  segments: Point[][];
} {
  const rewritten = execFileSync(
    'gpsbabel',
    ['-t', '-i', 'gpx', '-f', '-', '-o', 'gpx', '-F', '-'],
    {
      input: gpx,
      encoding: 'utf8',
      maxBuffer: Infinity,
    }
  );
  const [{ name, trkseg = [] }] = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    parseTagValue: false,
    isArray: (tag) => tag.startsWith('trk'),
  }).parse(rewritten).gpx.trk;
  const segments: { trkpt: Record<string, string>[] }[] = trkseg;
  return {
    name,
    segments: segments.map(({ trkpt }) =>
      trkpt.map(({ lat, lon, time }) =>
        asGpsBabelWrites({
          lat: Number(lat),
          lon: Number(lon),
          ts: Date.parse(time),
        })
      )
    ),
  };
}
