import { createHash } from 'node:crypto';

import type { MockApi, MockReply, MockRequest } from './mockServer';

export const MISSED_SEARCH_COUNT = 6;
const PAGE_FILES = 3;
const MULTIPART_LIMIT_BYTES = 5_000_000;

interface StoredFile {
  name: string;
  bytes: Buffer;
  hiddenUntilSearch: number;
}

const metadataOf = (id: string, { name, bytes }: StoredFile) => ({
  id,
  name,
  size: String(bytes.length),
});

const failure = (code: number, reason: string): MockReply => ({
  status: code,
  body: {
    error: { code, message: reason, errors: [{ domain: 'global', reason }] },
  },
});

/**
 * Drive API v3, as far as the app's folder goes. As there, files may share a name, and
 * a new one is missed by some searches, though a lookup by id finds it at once.
 */
export function mockGoogleDrive(
  checksum: 'sha256' | 'md5',
  missedSearchCount = MISSED_SEARCH_COUNT
): MockApi {
  const files = new Map<string, StoredFile>();
  const generatedIds = new Set<string>();
  let nextId = 0;
  let searchCount = 0;

  function generateIds(query: URLSearchParams): MockReply {
    if (query.get('space') !== 'appDataFolder')
      return failure(403, 'insufficientScopes');
    const length = Number(query.get('count') ?? 10);
    const ids = Array.from({ length }, () => `id${nextId++}`);
    ids.forEach((id) => generatedIds.add(id));
    return { status: 200, body: { ids } };
  }

  function list(query: URLSearchParams): MockReply {
    if (query.get('spaces') !== 'appDataFolder')
      return failure(403, 'insufficientScopes');
    const name = /^name = '([^']*)'$/.exec(query.get('q') ?? '')?.[1];
    if (query.has('q') && name === undefined) return failure(400, 'invalid');
    if (!query.has('pageToken')) searchCount++;
    const found = [...files].filter(
      ([, file]) =>
        file.name === (name ?? file.name) &&
        searchCount > file.hiddenUntilSearch
    );
    if (query.get('orderBy') === 'modifiedTime desc') found.reverse();
    const start = Number(query.get('pageToken'));
    const end = start + PAGE_FILES;
    const more =
      end < found.length && query.get('fields')?.includes('nextPageToken');
    return {
      status: 200,
      body: {
        ...(more && { nextPageToken: String(end) }),
        files: found
          .slice(start, end)
          .map(([id, file]) => metadataOf(id, file)),
      },
    };
  }

  function create({ url, headers, body }: MockRequest): MockReply {
    const boundary = /^multipart\/related; boundary=(.+)$/.exec(
      headers['content-type'] ?? ''
    )?.[1];
    if (
      !boundary ||
      url.searchParams.get('uploadType') !== 'multipart' ||
      body.length > MULTIPART_LIMIT_BYTES
    )
      return failure(400, 'badContent');
    const [, metadata, media, end] = `\r\n${body.toString('latin1')}`.split(
      `\r\n--${boundary}`
    );
    const contentOf = (part: string) =>
      part.slice(part.indexOf('\r\n\r\n') + 4);
    const { id: givenId, name, parents } = JSON.parse(contentOf(metadata));
    if (end !== '--') return failure(400, 'badContent');
    if (parents?.[0] !== 'appDataFolder')
      return failure(403, 'insufficientScopes');
    if (givenId && !generatedIds.delete(givenId))
      return failure(400, 'fileIdNotUsable');
    const id = givenId ?? `id${nextId++}`;
    const bytes = Buffer.from(contentOf(media), 'latin1');
    const hiddenUntilSearch = searchCount + missedSearchCount;
    files.set(id, { name, bytes, hiddenUntilSearch });
    const field = `${checksum}Checksum`;
    const asked = url.searchParams.get('fields')?.split(',').includes(field);
    return {
      status: 200,
      body: {
        id,
        ...(asked && {
          [field]: createHash(checksum).update(bytes).digest('hex'),
        }),
      },
    };
  }

  return {
    tokenUrl: 'https://oauth2.googleapis.com/token',
    failures: {
      expired: failure(401, 'authError'),
      limited: failure(403, 'userRateLimitExceeded'),
      full: failure(403, 'storageQuotaExceeded'),
      refused: failure(403, 'domainPolicy'),
    },
    answer(request) {
      const { method, url } = request;
      const route = `${method} ${url.origin}${url.pathname}`;
      if (route === 'GET https://www.googleapis.com/drive/v3/files')
        return list(url.searchParams);
      if (route === 'POST https://www.googleapis.com/upload/drive/v3/files')
        return create(request);
      if (route === 'GET https://www.googleapis.com/drive/v3/files/generateIds')
        return generateIds(url.searchParams);
      const id = route.split(' https://www.googleapis.com/drive/v3/files/')[1];
      const file = files.get(id);
      if (!file) return failure(404, 'notFound');
      if (method === 'GET' && url.searchParams.get('alt') === 'media')
        return { status: 200, body: file.bytes };
      if (method === 'GET') return { status: 200, body: metadataOf(id, file) };
      if (method !== 'DELETE') return failure(400, 'badRequest');
      files.delete(id);
      return { status: 204 };
    },
  };
}
