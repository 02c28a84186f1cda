import { createHash } from 'node:crypto';

import type { MockApi, MockReply } from './mockServer';

const PAGE_FILES = 3;
const BLOCK_BYTES = 4 * 1024 * 1024;

const failure = (status: number, summary: string): MockReply => ({
  status,
  body: {
    error_summary: `${summary}/..`,
    error: { '.tag': summary.split('/')[0] },
  },
});
const BAD_INPUT: MockReply = {
  status: 400,
  body: Buffer.from('Error in call to API function'),
};

function contentHash(bytes: Buffer): string {
  const whole = createHash('sha256');
  for (let start = 0; start < bytes.length; start += BLOCK_BYTES)
    whole.update(
      createHash('sha256')
        .update(bytes.subarray(start, start + BLOCK_BYTES))
        .digest()
    );
  return whole.digest('hex');
}

/** Dropbox API v2 within an app folder. */
export function mockDropbox(): MockApi {
  const files = new Map<string, Buffer>();

  function page(start: number): MockReply {
    const entries = [
      { '.tag': 'folder', name: 'made by the user' },
      ...Array.from(files, ([path, { length }]) => ({
        '.tag': 'file',
        name: path.slice(1),
        size: length,
      })),
    ];
    const end = start + PAGE_FILES;
    return {
      status: 200,
      body: {
        entries: entries.slice(start, end),
        cursor: String(end),
        has_more: end < entries.length,
      },
    };
  }

  return {
    tokenUrl: 'https://api.dropboxapi.com/oauth2/token',
    failures: {
      expired: failure(401, 'expired_access_token'),
      limited: {
        ...failure(429, 'too_many_requests'),
        headers: { 'Retry-After': '7' },
      },
      full: failure(409, 'path/insufficient_space'),
      refused: failure(403, 'invalid_account_type'),
    },
    answer({ method, url, headers, body }) {
      const isRpc = url.host === 'api.dropboxapi.com';
      const type = isRpc ? 'application/json' : 'application/octet-stream';
      const isWellFormed =
        method === 'GET'
          ? url.pathname.endsWith('/download') && !headers['content-type']
          : method === 'POST' && headers['content-type'] === type;
      if (!isWellFormed) return BAD_INPUT;
      const argument = JSON.parse(
        String(isRpc ? body : headers['dropbox-api-arg'])
      );
      const { path } = argument;
      const file = files.get(path);
      switch (url.href) {
        case 'https://content.dropboxapi.com/2/files/upload':
          if (file && argument.mode !== 'overwrite')
            return failure(409, 'path/conflict/file');
          if (
            argument.content_hash &&
            argument.content_hash !== contentHash(body)
          )
            return failure(409, 'content_hash_mismatch');
          files.set(path, body);
          return {
            status: 200,
            body: { name: path.slice(1), content_hash: contentHash(body) },
          };
        case 'https://content.dropboxapi.com/2/files/download':
          return file
            ? {
                status: 200,
                body: file,
                headers: {
                  ETag: `"${contentHash(file)}"`,
                  'Dropbox-API-Result': JSON.stringify({ size: file.length }),
                },
              }
            : failure(409, 'path/not_found');
        case 'https://api.dropboxapi.com/2/files/delete_v2':
          return files.delete(path)
            ? { status: 200, body: {} }
            : failure(409, 'path_lookup/not_found');
        case 'https://api.dropboxapi.com/2/files/list_folder':
          return path === '' ? page(0) : BAD_INPUT;
        case 'https://api.dropboxapi.com/2/files/list_folder/continue':
          return page(Number(argument.cursor));
        default:
          return BAD_INPUT;
      }
    },
  };
}
