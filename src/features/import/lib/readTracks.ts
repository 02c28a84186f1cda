import {
  getBOMEncoding,
  isomorphicDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding.js';

import { createPace } from '@/shared/time/pace';

import { readSlices, type TrackFile } from './reading/fileSlices';
import { stepTo } from './gaps';
import type { ImportFormat } from './importStore';
import { Refusal } from './reading/refusal';
import { TrackListener, type Track } from './reading/trackListener';
import type { TrackPoint, TrackPoints } from './reading/trackPoints';
import { NO_TIME } from './reading/values';
import { unescapeXml, XmlSlices } from './reading/xmlSlices';

export interface Job {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(share: number): void;
}

interface Survey {
  gapCount: number;
  joinableGapCount: number;
  untimedCount: number;
}

/** A file as read, with all that the preview shows. Nothing is stored yet. */
export interface TrackSet extends Survey {
  fileName: string;
  format: ImportFormat;
  fingerprint: string;
  points: TrackPoints;
  trackCount: number;
  firstTracks: Track[];
}

const DECLARATION_BYTES = 512;

/** XML names its encoding in a byte-order mark or its declaration. */
function encodingOf(start: Uint8Array): string {
  const head = isomorphicDecode(start.subarray(0, DECLARATION_BYTES));
  // A declaration that can be read byte by byte is not the UTF-16 that it may claim.
  const label = /<\?xml[^>]*encoding\s*=\s*["'](?!utf|unicode)([\w-]+)/i.exec(
    head
  )?.[1];
  return getBOMEncoding(start) ?? normalizeEncoding(label ?? '') ?? 'utf-8';
}

async function survey(
  points: TrackPoints,
  pace: () => Promise<void>
): Promise<Survey> {
  const found = { gapCount: 0, joinableGapCount: 0, untimedCount: 0 };
  let previous: TrackPoint | null = null;
  for (const page of points.pages()) {
    for (const point of page) {
      const step = stepTo(point, previous);
      if (step === 'short-gap') found.joinableGapCount++;
      if (step === 'short-gap' || step === 'long-gap') found.gapCount++;
      if (point.ts === NO_TIME) found.untimedCount++;
      previous = point;
    }
    await pace();
  }
  return found;
}

/** Throws a Refusal for a file that cannot be imported. */
export async function readTracks(
  file: TrackFile,
  { signal, onProgress }: Job = {}
): Promise<TrackSet> {
  const pace = createPace(signal);
  const listener = new TrackListener();
  let xml = new XmlSlices(listener);
  let decoder: InstanceType<typeof TextDecoder> | null = null;
  await readSlices(file, async ({ bytes, endsDocument, share }) => {
    if (bytes.length > 0) decoder ??= new TextDecoder(encodingOf(bytes));
    if (decoder) xml.write(decoder.decode(bytes, { stream: !endsDocument }));
    if (endsDocument) {
      xml.end();
      xml = new XmlSlices(listener);
      decoder = null;
    }
    onProgress?.(share);
    await pace();
  });

  const { format, points, trackCount, firstTracks } = listener;
  if (points.count === 0) throw new Refusal('noTracks');
  return {
    fileName: file.name,
    format,
    points,
    trackCount,
    firstTracks: firstTracks.map((track) => ({
      ...track,
      name: unescapeXml(track.name),
    })),
    fingerprint: await points.fingerprint(pace),
    ...(await survey(points, pace)),
  };
}
