import { z } from 'zod';

import { joinBytes, toHex } from '@/shared/crypto/bytes';
import type { Cryptography } from '@/shared/crypto/crypto';

import {
  checkedKey,
  DriveError,
  nullIfMissing,
  type DriveFile,
  type DriveProvider,
} from './driveProvider';
import { expectJson, jsonIn, wholeBody, type Call, type Reply } from './http';
import { createSignedSender, type Account, type DriveService } from './oauth';
import { withRetries } from './retries';

const TOKEN_URL = 'https://api.dropboxapi.com/oauth2/token';
const CONTENT_URL = 'https://content.dropboxapi.com/2/files';
const HASH_BLOCK_BYTES = 4 * 2 ** 20;

const pageSchema = z.object({
  entries: z.array(
    z.object({
      '.tag': z.string(),
      name: z.string(),
      size: z.number().default(0),
    })
  ),
  cursor: z.string(),
  has_more: z.boolean(),
});
const storedSchema = z.object({ content_hash: z.string().optional() });
const refusalSchema = z.object({ error_summary: z.string() });

function errorIn(reply: Reply): DriveError {
  const summary = jsonIn(reply, refusalSchema)?.error_summary;
  const tags = summary?.split('/') ?? [];
  if (tags.includes('insufficient_space')) return new DriveError('full');
  if (tags.includes('not_found')) return new DriveError('missing');
  if (tags.includes('too_many_write_operations')) return new DriveError('busy');
  if (tags.includes('content_hash_mismatch'))
    return new DriveError('unconfirmed');
  return new DriveError('refused', summary ?? `status ${reply.status}`);
}

async function contentHash(
  crypto: Cryptography,
  bytes: Uint8Array
): Promise<string> {
  const blockHashes: Uint8Array[] = [];
  for (let start = 0; start < bytes.length; start += HASH_BLOCK_BYTES)
    blockHashes.push(
      await crypto.hash(
        'sha256',
        bytes.subarray(start, start + HASH_BLOCK_BYTES)
      )
    );
  return toHex(await crypto.hash('sha256', joinBytes(...blockHashes)));
}

const pathOf = (key: string) => `/${checkedKey(key)}`;

const rpc = (route: string, argument: object): Call => ({
  url: `https://api.dropboxapi.com/2/files/${route}`,
  method: 'POST',
  headers: { 'Content-Type': 'application/json' },
  body: JSON.stringify(argument),
});

const uploading = (commit: object, body: Uint8Array): Call => ({
  url: `${CONTENT_URL}/upload`,
  method: 'POST',
  headers: {
    'Content-Type': 'application/octet-stream',
    'Dropbox-API-Arg': JSON.stringify(commit),
  },
  body,
});

// An empty POST has failed on iOS. All files share this address, so a tag that matches none keeps its cache out.
const downloading = (key: string, randomTag: string): Call => ({
  url: `${CONTENT_URL}/download`,
  method: 'GET',
  headers: {
    'Dropbox-API-Arg': JSON.stringify({ path: pathOf(key) }),
    'If-None-Match': `"${randomTag}"`,
  },
});

function open(account: Account): DriveProvider {
  const { network, crypto } = account;
  const sendSigned = createSignedSender(TOKEN_URL, account);

  async function call(request: Call, signal?: AbortSignal): Promise<Reply> {
    const reply = await sendSigned(request, signal);
    if (reply.status !== 200) throw errorIn(reply);
    return reply;
  }

  return withRetries(network, {
    async upload(key, bytes, signal) {
      const content_hash = await contentHash(crypto, bytes);
      const commit = {
        path: pathOf(key),
        mode: 'overwrite',
        mute: true,
        content_hash,
      };
      const reply = await call(uploading(commit, bytes), signal);
      if (expectJson(reply, storedSchema).content_hash !== content_hash)
        throw new DriveError('unconfirmed');
    },
    async download(key, signal) {
      const reply = await call(
        downloading(key, toHex(crypto.randomBytes(8))),
        signal
      );
      const { size } = z
        .object({ size: z.number() })
        .parse(JSON.parse(reply.headers.get('Dropbox-API-Result') ?? '{}'));
      return wholeBody(reply, size);
    },
    async list(signal) {
      const files: DriveFile[] = [];
      let request = rpc('list_folder', { path: '', limit: 2000 });
      for (;;) {
        const page = expectJson(await call(request, signal), pageSchema);
        for (const entry of page.entries)
          if (entry['.tag'] === 'file')
            files.push({ key: entry.name, sizeBytes: entry.size });
        if (!page.has_more) return files;
        request = rpc('list_folder/continue', { cursor: page.cursor });
      }
    },
    async delete(key, signal) {
      await call(rpc('delete_v2', { path: pathOf(key) }), signal).catch(
        nullIfMissing
      );
    },
  });
}

export const DROPBOX: DriveService = {
  id: 'dropbox',
  name: 'Dropbox',
  authorizationEndpoint: 'https://www.dropbox.com/oauth2/authorize',
  tokenEndpoint: TOKEN_URL,
  scopes: ['files.content.write', 'files.content.read', 'files.metadata.read'],
  extraParams: { token_access_type: 'offline' },
  open,
};
