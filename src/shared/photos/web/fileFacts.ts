import { load as loadTags } from 'exifreader';

import { isOnEarth, type LatLon } from '@/shared/geo/sphere';
import { readVideoFacts } from '@/shared/mp4/videoFacts';

import type { Shot } from '../photoTypes';

export type FileFacts = Shot & { place: LatLon | null };

async function readPhotoFacts(
  file: File
): Promise<{ captureTs: number | null; place: LatLon | null }> {
  const { exif, gps } = loadTags(await file.arrayBuffer(), { expanded: true });
  const time = exif?.DateTimeOriginal?.description ?? '';
  // With no offset, this reads as the browser's local time, as a phone's library does.
  const offset = exif?.OffsetTimeOriginal?.description ?? '';
  const isoTime = time.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T');
  const place = { lat: gps?.Latitude ?? NaN, lon: gps?.Longitude ?? NaN };
  return {
    captureTs: Date.parse(isoTime + offset) || Date.parse(isoTime) || null,
    place: isOnEarth(place) ? place : null,
  };
}

/** From the file's own metadata. Without any, its date is that of its last change. */
export async function readFileFacts(file: File): Promise<FileFacts> {
  const kind = file.type.startsWith('video/') ? 'video' : 'photo';
  const facts = await (kind === 'video'
    ? readVideoFacts({
        sizeBytes: file.size,
        read: async (offset, lengthBytes) =>
          new Uint8Array(
            await file.slice(offset, offset + lengthBytes).arrayBuffer()
          ),
      })
    : readPhotoFacts(file));
  return {
    kind,
    durationMs: null,
    place: null,
    ...facts,
    captureTs: facts?.captureTs ?? file.lastModified,
  };
}
