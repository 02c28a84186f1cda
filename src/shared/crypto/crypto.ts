export const TAG_BYTES = 16;

export interface GcmInput {
  key: Uint8Array;
  nonce: Uint8Array;
  /** Authenticated, but not encrypted. */
  label: Uint8Array;
}

/** AES-256-GCM with its tag after the ciphertext, and PBKDF2 with HMAC-SHA-256. */
export interface Cryptography {
  randomBytes(count: number): Uint8Array;
  deriveKey(
    secret: Uint8Array,
    salt: Uint8Array,
    iterations: number
  ): Promise<Uint8Array>;
  seal(input: GcmInput, plain: Uint8Array): Promise<Uint8Array>;
  /** Null when the tag does not match. */
  open(input: GcmInput, sealed: Uint8Array): Promise<Uint8Array | null>;
  hash(algorithm: 'sha256' | 'md5', bytes: Uint8Array): Promise<Uint8Array>;
}
