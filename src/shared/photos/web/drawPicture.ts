import { fitWithin, type SizePx } from '../fitWithin';
import { THUMBNAIL_PX, THUMBNAIL_QUALITY, type MediaKind } from '../photoTypes';

type Frame = SizePx & { source: CanvasImageSource };

async function loadPhoto(uri: string): Promise<Frame> {
  const source = new Image();
  source.src = uri;
  await source.decode();
  return { source, width: source.naturalWidth, height: source.naturalHeight };
}

async function loadFirstFrame(uri: string): Promise<Frame> {
  const source = document.createElement('video');
  await new Promise((resolve, reject) => {
    // Only after a seek is there sure to be a frame to draw.
    source.onloadeddata = () => (source.currentTime = 0.001);
    source.onseeked = resolve;
    source.onerror = reject;
    Object.assign(source, { muted: true, preload: 'auto', src: uri });
  });
  if (source.videoWidth === 0) throw new Error('The video has no picture.');
  return { source, width: source.videoWidth, height: source.videoHeight };
}

/** A canvas takes the upright pixels and nothing else. The defaults make a thumbnail. */
export async function drawPicture(
  file: Blob,
  kind: MediaKind,
  extension: string,
  { longestPx = THUMBNAIL_PX, quality = THUMBNAIL_QUALITY } = {}
): Promise<Blob> {
  const uri = URL.createObjectURL(file);
  try {
    const load = kind === 'video' ? loadFirstFrame : loadPhoto;
    const frame = await load(uri).catch((cause) => {
      throw new Error(`This browser cannot open the ${kind}.`, { cause });
    });
    const { width, height } = fitWithin(frame, longestPx);
    const canvas = new OffscreenCanvas(width, height);
    const pen = canvas.getContext('2d')!;
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(frame.source, 0, 0, width, height);
    const type = extension === 'png' ? 'image/png' : 'image/jpeg';
    return await canvas.convertToBlob({ type, quality });
  } finally {
    URL.revokeObjectURL(uri);
  }
}
