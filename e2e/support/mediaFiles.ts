import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import { expect, test, type Page } from '@playwright/test';

import type { LatLon } from '@/shared/geo/sphere';
import { writeTags } from '@tools/support/media/exiftool';
import { box } from '@tools/support/media/makeVideo';

import { button } from './journey';

const XMP_UUID = Buffer.from('be7acfcb97a942e89c71999491e3afac', 'hex');

export const sha256Of = (path: string): string =>
  createHash('sha256').update(readFileSync(path)).digest('hex');

/** Runs in the page: hills under a sky of this hue, as a JPEG or a short MP4. */
async function paint([hue, isVideo]: [number, boolean]): Promise<number[]> {
  const canvas = document.createElement('canvas');
  const [width, height] = isVideo ? [320, 240] : [1600, 1200];
  Object.assign(canvas, { width, height });
  const pen = canvas.getContext('2d')!;
  function draw(): void {
    for (let layer = 0; layer < 4; layer++) {
      pen.fillStyle = `hsl(${hue + layer * 12} 45% ${80 - layer * 16}%)`;
      pen.beginPath();
      for (let x = 0; x <= width; x += 8) {
        const swell = Math.sin((x / width) * (4 + layer) + hue + layer) / 12;
        pen.lineTo(x, layer && height * (0.25 + layer / 6 + swell));
      }
      pen.lineTo(width, height);
      pen.lineTo(0, height);
      pen.fill();
    }
  }
  draw();
  const file = await new Promise<Blob | null>((resolve) => {
    if (!isVideo) return canvas.toBlob(resolve, 'image/jpeg');
    const recorder = new MediaRecorder(canvas.captureStream(), {
      mimeType: 'video/mp4',
      videoKeyFrameIntervalCount: 5,
    });
    const ticker = setInterval(draw, 50);
    const parts: Blob[] = [];
    // By what was encoded and not by time, since a busy machine may encode nothing for a while.
    recorder.ondataavailable = ({ data }) => {
      if (data.size > 0 && parts.push(data) === 3) recorder.stop();
    };
    recorder.onstop = () => {
      clearInterval(ticker);
      resolve(new Blob(parts));
    };
    recorder.start(200);
  });
  return [...new Uint8Array(await file!.arrayBuffer())];
}

/** exiftool cannot write to the browser's fragmented videos. */
function tagVideo(video: Buffer, at: string, { lat, lon }: LatLon): Buffer {
  const header = video.indexOf('mvhd') + 4;
  const seconds = (Date.parse(at) - Date.UTC(1904, 0, 1)) / 1000;
  video.writeUInt32BE(seconds, header + (video[header] === 1 ? 8 : 4));
  const xmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
      <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/"
        exif:GPSLatitude="${lat}" exif:GPSLongitude="${lon}"/>
    </rdf:RDF></x:xmpmeta>`;
  return Buffer.concat([video, box('uuid', XMP_UUID, xmp)]);
}

/** Makes a geotagged photo, or by its name a video, and gives its path. */
export async function makeShot(
  page: Page,
  name: string,
  { at, lat, lon }: LatLon & { at: string },
  moreTags = {}
): Promise<string> {
  const isVideo = name.endsWith('.mp4');
  const hue = createHash('md5').update(name).digest().readUInt16BE() % 360;
  const path = test.info().outputPath(name);
  const bytes = await page.evaluate(paint, [hue, isVideo] as [number, boolean]);
  const file = Buffer.from(bytes);
  writeFileSync(path, isVideo ? tagVideo(file, at, { lat, lon }) : file);
  if (isVideo) return path;
  writeTags(path, {
    'EXIF:DateTimeOriginal': at,
    'EXIF:GPSLatitude*': lat,
    'EXIF:GPSLongitude*': lon,
    'XMP:GPSLatitude': lat,
    'XMP:GPSLongitude': lon,
    ...moreTags,
  });
  return path;
}

/** The SHA-256 of each file below a folder of the app's store. */
export function storedHashes(page: Page, name: string): Promise<string[]> {
  return page.evaluate(async (folderName) => {
    async function hashesIn(folder): Promise<string[]> {
      const hashes: string[] = [];
      for await (const entry of folder?.values() ?? []) {
        if (entry.kind !== 'file') hashes.push(...(await hashesIn(entry)));
        else {
          const bytes = await (await entry.getFile()).arrayBuffer();
          const hash = await crypto.subtle.digest('SHA-256', bytes);
          hashes.push(
            [...new Uint8Array(hash)]
              .map((byte) => byte.toString(16).padStart(2, '0'))
              .join('')
          );
        }
      }
      return hashes;
    }
    const folder = await navigator.storage
      .getDirectory()
      .then((root) => root.getDirectoryHandle('files'))
      .then((files) => files.getDirectoryHandle(folderName))
      .catch(() => null);
    // A file can go in mid-walk.
    return hashesIn(folder).catch(() => ['changing']);
  }, name);
}

/** Its upright size in the browser, after playing a video to its end. Null if it does not open. */
export function openedSize(
  page: Page,
  path: string,
  isVideo: boolean
): Promise<number[] | null> {
  return page.evaluate(
    ([base64, tag]) =>
      new Promise<number[] | null>((resolve) => {
        const bytes = Uint8Array.from(atob(base64), (c) => c.charCodeAt(0));
        const shown = document.createElement(tag) as HTMLVideoElement;
        Object.assign(shown, {
          muted: true,
          onload: () => resolve([shown.width, shown.height]),
          oncanplay: () => shown.play(),
          onended: () => resolve([shown.videoWidth, shown.videoHeight]),
          onerror: () => resolve(null),
          src: URL.createObjectURL(new Blob([bytes])),
        });
      }),
    [readFileSync(path, 'base64'), isVideo ? 'video' : 'img']
  );
}

export async function giveFiles(
  page: Page,
  paths: string[],
  buttonName = 'Choose files'
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(paths);
}

export async function attach(page: Page, paths: string[]): Promise<void> {
  const boxes = page.getByRole('checkbox');
  await button(page, 'Add media').click();
  await giveFiles(page, paths);
  await expect(boxes).toHaveCount(paths.length);
  for (const box of await boxes.all()) await box.click();
  await button(page, /^Add \d/).click();
  await expect(boxes).toHaveCount(0);
}
