import type { LatLon } from '@/shared/geo/sphere';
import { SECOND_MS } from '@/shared/time/clock';

import {
  childrenOf,
  descend,
  ofType,
  readBody,
  readBoxes,
  uint64At,
  type Box,
  type ByteSource,
} from './boxes';

export interface VideoFacts {
  captureTs: number | null;
  place: LatLon | null;
  durationMs: number | null;
}

const QUICKTIME_EPOCH_TS = Date.UTC(1904, 0, 1);
const APPLE_DATE = 'com.apple.quicktime.creationdate';
const APPLE_PLACE = 'com.apple.quicktime.location.ISO6709';

async function readText(
  source: ByteSource,
  box: Box | undefined,
  skippedBytes = 0
): Promise<string | undefined> {
  if (!box) return undefined;
  const { buffer, byteOffset, byteLength } = await readBody(source, box);
  const bytes = new Uint8Array(buffer, byteOffset, byteLength);
  return new TextDecoder().decode(bytes.subarray(skippedBytes));
}

/** Apple's named values. Each item's type is the number of its name. */
async function readKeyed(
  source: ByteSource,
  movie: Box
): Promise<Map<string | undefined, string | undefined>> {
  const values = new Map<string | undefined, string | undefined>();
  const keys = await descend(source, movie, 'meta', 'keys');
  const items = await descend(source, movie, 'meta', 'ilst');
  if (!keys || !items) return values;
  const names = await childrenOf(source, keys, 8);
  for (const item of await childrenOf(source, items)) {
    const name = await readText(source, names[item.type.charCodeAt(3) - 1]);
    const data = await descend(source, item, 'data');
    values.set(name, await readText(source, data, 8));
  }
  return values;
}

/** Null when the file is neither MP4 nor QuickTime. */
export async function readVideoFacts(
  source: ByteSource
): Promise<VideoFacts | null> {
  const movie = ofType(await readBoxes(source), 'moov');
  if (!movie) return null;
  const header = await readBody(source, await descend(source, movie, 'mvhd'));
  const [createdS, ticksPerS, ticks] =
    header.getUint8(0) === 1
      ? [uint64At(header, 4), header.getUint32(20), uint64At(header, 24)]
      : [header.getUint32(4), header.getUint32(12), header.getUint32(16)];
  const keyed = await readKeyed(source, movie);
  const placeText =
    keyed.get(APPLE_PLACE) ??
    (await readText(source, await descend(source, movie, 'udta', '©xyz'), 4));
  const [, lat, lon] = /^([+-][\d.]+)([+-][\d.]+)/.exec(placeText ?? '') ?? [];
  return {
    // Apple's date comes first, because saving the clip again resets the header's.
    captureTs:
      Date.parse(keyed.get(APPLE_DATE) ?? '') ||
      (createdS > 0 ? QUICKTIME_EPOCH_TS + createdS * SECOND_MS : null),
    place: lat ? { lat: Number(lat), lon: Number(lon) } : null,
    durationMs: Math.round((ticks / ticksPerS) * SECOND_MS) || null,
  };
}
