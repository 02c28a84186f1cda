import { writeCleanVideo } from '@/shared/mp4/cleanVideo';

export async function cleanBytes(original: Buffer): Promise<Buffer> {
  const written: Uint8Array[] = [];
  await writeCleanVideo(
    {
      sizeBytes: original.length,
      read: async (offset, length) =>
        original.subarray(offset, offset + length),
    },
    {
      write: async (bytes) => void written.push(bytes),
      close: async () => undefined,
    },
    () => undefined
  );
  return Buffer.concat(written);
}
