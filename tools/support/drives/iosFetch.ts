import type { Network } from '@/shared/drive/http';

/**
 * The ways in which iOS is reported to spoil a request. An empty POST fails, and a GET whose
 * reply had an ETag is answered again from a cache that knows only its address and validator.
 */
export function likeIos(send: Network['fetch']): Network['fetch'] {
  const cached = new Map<string, () => Response>();
  return async (url, init) => {
    const body = init.body as string | Uint8Array | undefined;
    if (init.method === 'POST' && !body?.length)
      throw new Error('NSURLErrorDomain -1017');
    if (init.method !== 'GET') return send(url, init);
    const key = `${url} ${new Headers(init.headers).get('If-None-Match')}`;
    const earlier = cached.get(key);
    if (earlier) return earlier();
    const response = await send(url, init);
    if (!response.headers.has('ETag')) return response;
    const bytes = await response.arrayBuffer();
    const replay = () => new Response(bytes, { headers: response.headers });
    cached.set(key, replay);
    return replay();
  };
}
