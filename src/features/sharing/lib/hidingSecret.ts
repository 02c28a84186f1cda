import { changeSettings, readSettings } from '@/entities/settings/lib/settings';
import { toHex } from '@/shared/crypto/bytes';
import type { Cryptography } from '@/shared/crypto/crypto';
import type { Database } from '@/shared/db/database';

const SECRET_BYTES = 16;

/** Made once, and kept with the data, so that a trip's holes stay put after a restore too. */
export function readHidingSecret(
  db: Database,
  crypto: Cryptography
): Promise<string> {
  return db.write(async (tx) => {
    const stored = (await readSettings(tx)).hidingSecret;
    if (stored) return stored;
    const hidingSecret = toHex(crypto.randomBytes(SECRET_BYTES));
    await changeSettings(tx, { hidingSecret });
    return hidingSecret;
  });
}
