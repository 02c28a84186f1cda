import type { LatLon } from '@/shared/geo/sphere';

export const GPX_TYPE = 'application/gpx+xml';

export interface TrackPoint extends LatLon {
  /** Null for an imported point that came with no time. */
  ts: number | null;
  /** It begins a `trkseg`, as a track's first point always does. */
  afterBreak: boolean;
}

export interface Track {
  name: string;
  /** Tells a reader that this is no single outing. */
  type?: 'always-on' | 'footprints';
  /** In order, so that no track is ever in memory whole. */
  pages: AsyncIterable<TrackPoint[]>;
}

/** XML 1.0 cannot hold these even as references: most controls, and half a surrogate pair. */
const NOT_XML = /[^\t\n\r\x20-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const REFERENCES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\r': '&#13;',
};

function asText(text: string): string {
  return text
    .replace(NOT_XML, '')
    .replace(/[&<>"\r]/g, (sign) => REFERENCES[sign]);
}

/** The shortest digits that read back as the same number. GPX allows no exponent. */
function asDecimal(degrees: number): string {
  if (degrees === 0 || Math.abs(degrees) >= 1e-6) return `${degrees}`;
  const [digits, exponent] = Math.abs(degrees).toExponential().split('e-');
  return `${degrees < 0 ? '-' : ''}0.${'0'.repeat(Number(exponent) - 1)}${digits.replace('.', '')}`;
}

function asElement({ lat, lon, ts }: TrackPoint): string {
  const time = ts === null ? '' : `<time>${new Date(ts).toISOString()}</time>`;
  // GPX's longitudes stop short of 180.
  return `<trkpt lat="${asDecimal(lat)}" lon="${asDecimal(lon === 180 ? -180 : lon)}">${time}</trkpt>\n`;
}

async function* writeTrack({
  name,
  type,
  pages,
}: Track): AsyncGenerator<string> {
  yield `<trk>\n<name>${asText(name)}</name>\n${type ? `<type>${type}</type>\n` : ''}`;
  let isInSegment = false;
  for await (const page of pages) {
    let text = '';
    for (const point of page) {
      if (!isInSegment) text += '<trkseg>\n';
      else if (point.afterBreak) text += '</trkseg>\n<trkseg>\n';
      isInSegment = true;
      text += asElement(point);
    }
    yield text;
  }
  yield `${isInSegment ? '</trkseg>\n' : ''}</trk>\n`;
}

/** A GPX 1.1 file, in pieces. */
export async function* writeGpx(
  tracks: Iterable<Track> | AsyncIterable<Track>
): AsyncGenerator<string> {
  yield `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Fog Map" xmlns="http://www.topografix.com/GPX/1/1">
`;
  for await (const track of tracks) yield* writeTrack(track);
  yield '</gpx>\n';
}
