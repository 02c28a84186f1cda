import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { MINUTE_MS, SECOND_MS } from '@/shared/time/clock';

import { DriveError, stopIfCancelled } from './driveProvider';

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Ends early when the signal fires. */
  pause(ms: number, signal?: AbortSignal): Promise<void>;
  /** For one request, body included. */
  timeoutMs: number;
}

export const systemNetwork: Network = {
  fetch: (url, init) => fetch(url, init),
  pause: (ms, signal) =>
    new Promise((resolve) => {
      const timer = setTimeout(end, ms);
      function end(): void {
        clearTimeout(timer);
        signal?.removeEventListener('abort', end);
        resolve();
      }
      signal?.addEventListener('abort', end);
    }),
  timeoutMs: 3 * MINUTE_MS,
};

export interface Call {
  url: string;
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

export interface Reply {
  status: number;
  headers: Headers;
  body: Uint8Array;
}

/** One request. Failures that mean the same on every drive are thrown; other replies are returned. */
export async function send(
  network: Network,
  { url, body, ...init }: Call,
  signal?: AbortSignal
): Promise<Reply> {
  stopIfCancelled(signal);
  const request = new AbortController();
  const abort = () => request.abort();
  const timer = setTimeout(abort, network.timeoutMs);
  signal?.addEventListener('abort', abort);
  let response: Response;
  let bytes: ArrayBuffer;
  try {
    response = await network.fetch(url, {
      ...init,
      body: body as BodyInit | undefined,
      credentials: 'omit',
      signal: request.signal,
    });
    bytes = await response.arrayBuffer();
    stopIfCancelled(request.signal);
  } catch {
    stopIfCancelled(signal);
    throw new DriveError('unreachable');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
  const { status, headers } = response;
  if (status === 429 || status >= 500) {
    const retryAfterS = Number(headers.get('Retry-After')) || 0;
    throw new DriveError('busy', undefined, retryAfterS * SECOND_MS);
  }
  return { status, headers, body: new Uint8Array(bytes) };
}

/** Null when the body is not JSON of this shape. */
export function jsonIn<T>({ body }: Reply, schema: z.ZodType<T>): T | null {
  try {
    return schema.parse(JSON.parse(strFromU8(body)));
  } catch {
    return null;
  }
}

export function expectJson<T>(reply: Reply, schema: z.ZodType<T>): T {
  // A reply that is not even JSON was cut off.
  if (jsonIn(reply, z.unknown()) === null) throw new DriveError('unreachable');
  const value = jsonIn(reply, schema);
  if (value === null) throw new DriveError('refused', 'an unexpected reply');
  return value;
}

/** On Android, a connection that drops in mid-body resolves with what had arrived. */
export function wholeBody({ body }: Reply, sizeBytes: number): Uint8Array {
  if (body.length !== sizeBytes) throw new DriveError('unreachable');
  return body;
}
