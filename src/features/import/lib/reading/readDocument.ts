import {
  getBOMEncoding,
  isomorphicDecode,
  normalizeEncoding,
  TextDecoder,
} from '@exodus/bytes/encoding.js';

import type { Pace } from '@/shared/time/pace';

import { Refusal } from './refusal';
import type { Slices } from './trackFile';
import { TrackListener } from './trackListener';
import { XmlSlices } from './xmlSlices';

export type ReadDocument = Pick<TrackListener, 'format' | 'points' | 'tracks'>;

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

/** The tracks of one GPX or KML text, with its own times. Throws a Refusal if it has none. */
export async function readDocument(
  slices: Slices,
  pace: Pace
): Promise<ReadDocument> {
  const listener = new TrackListener();
  const xml = new XmlSlices(listener);
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  for await (const bytes of slices) {
    decoder ??= new TextDecoder(encodingOf(bytes));
    xml.write(decoder.decode(bytes, { stream: true }));
    await pace();
  }
  if (!decoder) throw new Refusal('empty');
  xml.end();
  if (listener.tracks.length === 0) throw new Refusal(listener.whyNoTracks);
  return listener;
}
