import type * as NodeCrypto from 'node:crypto';

import { joinBytes } from './bytes';
import { TAG_BYTES, type Cryptography } from './crypto';

export type NodeStyleLibrary = Pick<
  typeof NodeCrypto,
  | 'randomBytes'
  | 'pbkdf2'
  | 'createCipheriv'
  | 'createDecipheriv'
  | 'createHash'
>;

/** react-native-quick-crypto mirrors Node's module, so the phone and the tests share these calls. */
export function createNodeStyleCrypto(library: NodeStyleLibrary): Cryptography {
  return {
    randomBytes: (count) => library.randomBytes(count),
    deriveKey: (secret, salt, iterations) =>
      new Promise((resolve, reject) =>
        library.pbkdf2(secret, salt, iterations, 32, 'sha256', (error, key) =>
          error ? reject(error) : resolve(key)
        )
      ),
    async seal({ key, nonce, label }, plain) {
      const cipher = library.createCipheriv('aes-256-gcm', key, nonce);
      cipher.setAAD(label);
      return joinBytes(
        cipher.update(plain),
        cipher.final(),
        cipher.getAuthTag()
      );
    },
    async open({ key, nonce, label }, sealed) {
      if (sealed.length < TAG_BYTES) return null;
      const decipher = library.createDecipheriv('aes-256-gcm', key, nonce);
      decipher.setAAD(label);
      const plain = decipher.update(sealed.subarray(0, -TAG_BYTES));
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      try {
        decipher.final();
      } catch {
        return null;
      }
      return plain;
    },
    hash: async (algorithm, bytes) =>
      library.createHash(algorithm).update(bytes).digest(),
  };
}
