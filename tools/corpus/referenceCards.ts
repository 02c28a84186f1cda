// The corpus gives no cards, so they are worked out here: the whole file parsed at once, with none of the importer's code.

import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { XMLParser } from 'fast-xml-parser';
import { unzipSync } from 'fflate';

import { haversineM, type LatLon } from '@/shared/geo/sphere';

export interface ReferenceCard {
  title: string | null;
  startTs: number;
  endTs: number;
  durationMs: number;
  distanceM: number;
}

type Node = Record<string, any>;
type Line = (LatLon & { ts: number })[];

const parser = new XMLParser({
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  parseTagValue: false,
});

function findAll(node: unknown, name: string): Node[] {
  if (typeof node !== 'object' || !node) return [];
  return Object.entries(node).flatMap(([key, child]) =>
    key === name ? child : findAll(child, name)
  );
}

const gpxLines = (track: Node): Line[] =>
  findAll(track, 'trkseg').map((segment) =>
    findAll(segment, 'trkpt').map((point) => ({
      lat: Number(point['@lat']),
      lon: Number(point['@lon']),
      ts: Date.parse(point.time),
    }))
  );

function kmlLines(placemark: Node): Line[] {
  const placeOf = (text: unknown) => {
    const [lon, lat] = String(text)
      .split(/[\s,]+/)
      .map(Number);
    return { lat, lon };
  };
  const { begin, end } = placemark.TimeSpan ?? {};
  const drawn = findAll(placemark, 'LineString').map(({ coordinates = '' }) =>
    (coordinates.match(/\S+/g) ?? []).map((tuple: string, at: number) => ({
      ...placeOf(tuple),
      ts: Date.parse(at === 0 ? begin : end),
    }))
  );
  const logged = findAll(placemark, 'Track').map((track) =>
    findAll(track, 'coord').flatMap((text, at) =>
      text
        ? {
            ...placeOf(text),
            ts: Date.parse(
              String(findAll(track, 'when')[at] ?? (at === 0 ? begin : end))
            ),
          }
        : []
    )
  );
  return [...drawn, ...logged];
}

/** Null unless every point has a real time, in order. */
function cardOf(name: string | undefined, all: Line[]): ReferenceCard | null {
  const lines = all.filter((line) => line.length > 0);
  const isTimed = lines.every((line) =>
    line.every(({ ts }, at) => ts >= (line[at - 1]?.ts ?? Date.UTC(1971, 0)))
  );
  if (!isTimed || lines.length === 0) return null;
  lines.sort((a, b) => a[0].ts - b[0].ts);
  const card = {
    title: name || null,
    startTs: lines[0][0].ts,
    endTs: 0,
    durationMs: 0,
    distanceM: 0,
  };
  for (const line of lines) {
    const toTs = line.at(-1)!.ts;
    card.durationMs += Math.max(0, toTs - Math.max(line[0].ts, card.endTs));
    card.endTs = Math.max(card.endTs, toTs);
    for (let at = 1; at < line.length; at++)
      card.distanceM += haversineM(line[at - 1], line[at]);
  }
  return card.durationMs > 0 ? card : null;
}

/** Oldest first. */
export function referenceCards(file: Buffer): ReferenceCard[] {
  const texts =
    file.subarray(0, 2).toString() === 'PK'
      ? Object.entries(unzipSync(file)).flatMap(([path, bytes]) =>
          /^[^_].*\.kml$/.test(path) ? [bytes] : []
        )
      : [file];
  return texts
    .flatMap((bytes) => {
      const declared = /^<\?xml[^>]*encoding="([\w-]+)"/.exec(
        Buffer.from(bytes).toString('latin1', 0, 100)
      );
      const root = parser.parse(
        legacyHookDecode(bytes, declared?.[1] ?? 'utf-8')
      );
      return [
        ...findAll(root, 'trk').map((track) =>
          cardOf(track.name, gpxLines(track))
        ),
        ...findAll(root, 'Placemark').map((mark) =>
          cardOf(mark.name, kmlLines(mark))
        ),
      ];
    })
    .filter((card) => card !== null)
    .sort((a, b) => a.startTs - b.startTs);
}
