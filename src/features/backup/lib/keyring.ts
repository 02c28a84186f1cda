// Every passphrase key that this phone has held: an original stays under the one that sealed it.
import { z } from 'zod';

import { readSettings } from '@/entities/settings/lib/settings';
import { fromHex, joinBytes, toHex } from '@/shared/crypto/bytes';
import type { SecretStore } from '@/shared/secrets/secretStore';

import type { PassphraseKey } from './head';
import type { BackupParts, DriveWork } from './parts';
import {
  downloadHead,
  downloadSealed,
  headKey,
  isIntact,
  listFiles,
  uploadSealed,
} from './sealedStream';

export const KEYS_SECRET = 'backup-keys';

export async function readKeyring(
  secrets: SecretStore
): Promise<Record<string, string>> {
  return z
    .record(z.string(), z.string())
    .parse(JSON.parse((await secrets.read(KEYS_SECRET)) ?? '{}'));
}

export async function saveKey(
  secrets: SecretStore,
  { id, bytes }: PassphraseKey
): Promise<void> {
  await secrets.save(
    KEYS_SECRET,
    JSON.stringify({ ...(await readKeyring(secrets)), [id]: toHex(bytes) })
  );
}

export async function findKey(
  secrets: SecretStore,
  id: string
): Promise<PassphraseKey | null> {
  const hex = (await readKeyring(secrets))[id];
  return hex ? { id, bytes: fromHex(hex) } : null;
}

export async function currentKey({
  db,
  secrets,
}: BackupParts): Promise<PassphraseKey> {
  const { backupKeyId } = await db.read(readSettings);
  const key = backupKeyId && (await findKey(secrets, backupKeyId));
  if (!key) throw new Error('Set a passphrase first.');
  return key;
}

const linkName = (id: string, under: PassphraseKey) => `key-${id}-${under.id}`;

/** Leaves earlier keys on the drive under this one, so that one passphrase opens every original. */
export async function uploadKeyLinks(
  job: DriveWork,
  ids: string[],
  under: PassphraseKey
): Promise<void> {
  for (const id of ids) {
    const name = linkName(id, under);
    if (id === under.id || (await isIntact(job, name, under))) continue;
    const key = await findKey(job.secrets, id);
    if (key) await uploadSealed(job, name, under, [key.bytes]);
  }
}

export async function downloadKeyLinks(
  job: DriveWork,
  ids: string[],
  under: PassphraseKey
): Promise<void> {
  const onDrive = await listFiles(job);
  for (const id of ids) {
    const name = linkName(id, under);
    // A phone that had lost a key left no link. That is no reason to refuse the whole journal.
    if (!onDrive.has(headKey(name)) || (await findKey(job.secrets, id)))
      continue;
    const pieces: Uint8Array[] = [];
    for await (const piece of downloadSealed(
      job,
      name,
      await downloadHead(job, name),
      under
    ))
      pieces.push(piece);
    await saveKey(job.secrets, { id, bytes: joinBytes(...pieces) });
  }
}
