import type { Cryptography, GcmInput } from './crypto';

/** None of our bytes are in shared memory. */
const source = (bytes: Uint8Array) => bytes as Uint8Array<ArrayBuffer>;

async function runGcm(
  use: 'encrypt' | 'decrypt',
  { key, nonce, label }: GcmInput,
  bytes: Uint8Array
): Promise<Uint8Array> {
  return new Uint8Array(
    await crypto.subtle[use](
      { name: 'AES-GCM', iv: source(nonce), additionalData: source(label) },
      await crypto.subtle.importKey('raw', source(key), 'AES-GCM', false, [
        use,
      ]),
      source(bytes)
    )
  );
}

export const deviceCrypto: Cryptography = {
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  deriveKey: async (secret, salt, iterations) =>
    new Uint8Array(
      await crypto.subtle.deriveBits(
        { name: 'PBKDF2', hash: 'SHA-256', salt: source(salt), iterations },
        await crypto.subtle.importKey('raw', source(secret), 'PBKDF2', false, [
          'deriveBits',
        ]),
        256
      )
    ),
  seal: (input, plain) => runGcm('encrypt', input, plain),
  open: (input, sealed) =>
    runGcm('decrypt', input, sealed).catch((error: Error) => {
      if (error.name === 'OperationError') return null;
      throw error;
    }),
  // Browsers refuse MD5. Only Google Drive asks for it, and only phones reach that.
  hash: async (algorithm, bytes) =>
    new Uint8Array(
      await crypto.subtle.digest(
        algorithm === 'sha256' ? 'SHA-256' : 'MD5',
        source(bytes)
      )
    ),
};
