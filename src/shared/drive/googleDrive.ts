import { strToU8 } from 'fflate';
import { z } from 'zod';

import { joinBytes, toHex } from '@/shared/crypto/bytes';

import {
  checkedKey,
  DriveError,
  nullIfMissing,
  type DriveProvider,
} from './driveProvider';
import { expectJson, jsonIn, wholeBody, type Call, type Reply } from './http';
import { createSignedSender, type Account, type DriveService } from './oauth';
import { withRetries } from './retries';

const TOKEN_URL = 'https://oauth2.googleapis.com/token';
const FILES_URL = 'https://www.googleapis.com/drive/v3/files';
const UPLOAD_URL = 'https://www.googleapis.com/upload/drive/v3/files';
const STORED_FIELDS = 'id,sha256Checksum,md5Checksum';
const LISTED_FIELDS = 'id,name,size';
const RATE_LIMITS = ['rateLimitExceeded', 'userRateLimitExceeded'];

const listedSchema = z.object({
  id: z.string(),
  name: z.string(),
  size: z.coerce.number().default(0),
});
const pageSchema = z.object({
  nextPageToken: z.string().optional(),
  files: z.array(listedSchema),
});
const idsSchema = z.object({ ids: z.array(z.string()).min(1) });
const storedSchema = z.object({
  id: z.string(),
  sha256Checksum: z.string().optional(),
  md5Checksum: z.string().optional(),
});
const refusalSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })) }),
});

type Listed = z.infer<typeof listedSchema>[];

function errorIn(reply: Reply): DriveError {
  const reason = jsonIn(reply, refusalSchema)?.error.errors[0]?.reason;
  if (reply.status === 404) return new DriveError('missing');
  if (reason === 'storageQuotaExceeded') return new DriveError('full');
  if (reason && RATE_LIMITS.includes(reason)) return new DriveError('busy');
  return new DriveError('refused', reason ?? `status ${reply.status}`);
}

const fileUrl = (base: string, id: string) =>
  `${base}/${encodeURIComponent(id)}`;

function creation(
  id: string,
  name: string,
  bytes: Uint8Array,
  boundary: string
): Call {
  const part = (type: string) =>
    `--${boundary}\r\nContent-Type: ${type}\r\n\r\n`;
  const metadata = JSON.stringify({ id, name, parents: ['appDataFolder'] });
  return {
    url: `${UPLOAD_URL}?uploadType=multipart&fields=${STORED_FIELDS}`,
    method: 'POST',
    headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
    body: joinBytes(
      strToU8(
        `${part('application/json; charset=UTF-8')}${metadata}\r\n${part('application/octet-stream')}`
      ),
      bytes,
      strToU8(`\r\n--${boundary}--`)
    ),
  };
}

function open(account: Account): DriveProvider {
  const { network, crypto } = account;
  const sendSigned = createSignedSender(TOKEN_URL, account);
  const sentNamesById = new Map<string, string>();
  let spareIds: string[] = [];

  async function call(request: Call, signal?: AbortSignal): Promise<Reply> {
    const reply = await sendSigned(request, signal);
    if (reply.status >= 300) throw errorIn(reply);
    return reply;
  }

  /** Newest first, because Drive lets files share a name. */
  async function search(
    key: string | null,
    signal?: AbortSignal
  ): Promise<Listed> {
    const found: Listed = [];
    let pageToken: string | undefined;
    do {
      const query = new URLSearchParams({
        spaces: 'appDataFolder',
        fields: `nextPageToken,files(${LISTED_FIELDS})`,
        orderBy: 'modifiedTime desc',
        pageSize: '1000',
        ...(key !== null && { q: `name = '${checkedKey(key)}'` }),
        ...(pageToken && { pageToken }),
      });
      const page = expectJson(
        await call({ url: `${FILES_URL}?${query}`, method: 'GET' }, signal),
        pageSchema
      );
      found.push(...page.files);
      pageToken = page.nextPageToken;
    } while (pageToken);
    return found;
  }

  /** A search can miss a new file, so those sent from here are also looked up by id. */
  async function find(
    key: string | null,
    signal?: AbortSignal
  ): Promise<Listed> {
    const found = await search(key, signal);
    const foundIds = new Set(found.map(({ id }) => id));
    for (const [id, name] of sentNamesById) {
      if (name !== (key ?? name) || foundIds.has(id)) continue;
      const url = `${fileUrl(FILES_URL, id)}?fields=${LISTED_FIELDS}`;
      const reply = await call({ url, method: 'GET' }, signal).catch(
        nullIfMissing
      );
      if (reply) found.unshift(expectJson(reply, listedSchema));
    }
    return found;
  }

  /** Taken before the upload, so that a file is known even if the reply is lost. */
  async function reserveId(key: string, signal?: AbortSignal): Promise<string> {
    if (spareIds.length === 0) {
      const url = `${FILES_URL}/generateIds?space=appDataFolder&count=100`;
      spareIds = expectJson(
        await call({ url, method: 'GET' }, signal),
        idsSchema
      ).ids;
    }
    const [id] = spareIds.splice(0, 1);
    sentNamesById.set(id, key);
    return id;
  }

  async function remove(
    files: { id: string }[],
    signal?: AbortSignal
  ): Promise<void> {
    for (const { id } of files) {
      await call(
        { url: fileUrl(FILES_URL, id), method: 'DELETE' },
        signal
      ).catch(nullIfMissing);
      sentNamesById.delete(id);
    }
  }

  return withRetries(network, {
    async upload(key, bytes, signal) {
      const earlier = await find(key, signal);
      const id = await reserveId(key, signal);
      const boundary = toHex(crypto.randomBytes(16));
      const stored = expectJson(
        await call(creation(id, key, bytes, boundary), signal),
        storedSchema
      );
      const ours = await crypto.hash(
        stored.sha256Checksum ? 'sha256' : 'md5',
        bytes
      );
      const confirmed =
        toHex(ours) === (stored.sha256Checksum ?? stored.md5Checksum);
      await remove(confirmed ? earlier : [stored], signal);
      if (!confirmed) throw new DriveError('unconfirmed');
    },
    async download(key, signal) {
      const [newest] = await find(key, signal);
      if (!newest) throw new DriveError('missing');
      const url = `${fileUrl(FILES_URL, newest.id)}?alt=media`;
      return wholeBody(await call({ url, method: 'GET' }, signal), newest.size);
    },
    async list(signal) {
      const oldestFirst = (await find(null, signal)).reverse();
      const sizes = new Map(oldestFirst.map(({ name, size }) => [name, size]));
      return Array.from(sizes, ([key, sizeBytes]) => ({ key, sizeBytes }));
    },
    delete: async (key, signal) => remove(await find(key, signal), signal),
  });
}

export const GOOGLE_DRIVE: DriveService = {
  id: 'google-drive',
  name: 'Google Drive',
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: TOKEN_URL,
  scopes: ['https://www.googleapis.com/auth/drive.appdata'],
  extraParams: { access_type: 'offline', prompt: 'consent' },
  open,
};
