import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import type { Network } from '@/shared/drive/http';

import { likeIos } from './iosFetch';

export const CLIENT_ID = 'test-client';
export const REFRESH_TOKEN = 'test-refresh-token';

export interface MockRequest {
  method: string;
  /** As the app addressed it. */
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface MockReply {
  status: number;
  body?: Buffer | object;
  headers?: Record<string, string>;
}

/** One service's API, written from its documentation. */
export interface MockApi {
  tokenUrl: string;
  answer(request: MockRequest): MockReply;
  failures: Record<'expired' | 'limited' | 'full' | 'refused', MockReply>;
}

export type Fault =
  | keyof MockApi['failures']
  | 'down'
  | 'dropped'
  | 'replyLost'
  | 'stalled'
  | 'garbled'
  /** A good status with half of its body, as Android hands over a dropped download. */
  | 'cutOff';

export interface MockServer {
  /** Whatever the address, its requests go to this server on loopback. */
  network: Network;
  requests: MockRequest[];
  pausesMs: number[];
  /** Asked about each request, with its number from 0. */
  faultAt: (index: number, request: MockRequest) => Fault | undefined;
  /** The PKCE challenge of the sign-in whose code is `test-code`. */
  challenge: string;
  revoked: boolean;
  close(): Promise<void>;
}

export async function startMockServer(api: MockApi): Promise<MockServer> {
  let tokenCount = 0;

  function grant({ body }: MockRequest): MockReply {
    const form = new URLSearchParams(body.toString());
    const isCode = form.get('grant_type') === 'authorization_code';
    const challenge = createHash('sha256')
      .update(form.get('code_verifier') ?? '')
      .digest('base64url');
    const valid = isCode
      ? form.get('code') === 'test-code' &&
        challenge === mock.challenge &&
        form.has('redirect_uri')
      : form.get('grant_type') === 'refresh_token' &&
        form.get('refresh_token') === REFRESH_TOKEN;
    if (form.get('client_id') !== CLIENT_ID)
      return { status: 400, body: { error: 'invalid_client' } };
    if (!valid || mock.revoked)
      return { status: 400, body: { error: 'invalid_grant' } };
    return {
      status: 200,
      body: {
        access_token: `access-${++tokenCount}`,
        ...(isCode && { refresh_token: REFRESH_TOKEN }),
      },
    };
  }

  function answer(request: MockRequest, fault?: Fault): MockReply {
    if (fault === 'down') return { status: 503, body: Buffer.from('<html>') };
    if (request.url.href === api.tokenUrl) return grant(request);
    if (fault === 'expired') tokenCount++;
    if (
      mock.revoked ||
      request.headers.authorization !== `Bearer access-${tokenCount}`
    )
      return api.failures.expired;
    if (fault === 'limited' || fault === 'full' || fault === 'refused')
      return api.failures[fault];
    if (fault === 'garbled' && request.body.length > 1000)
      request.body[request.body.length >> 1] ^= 1;
    return api.answer(request);
  }

  const server = createServer(async (incoming, outgoing) => {
    const request: MockRequest = {
      method: incoming.method ?? '',
      url: new URL(decodeURIComponent(incoming.url?.slice(1) ?? '')),
      headers: incoming.headers,
      body: await buffer(incoming),
    };
    const fault = mock.faultAt(mock.requests.push(request) - 1, request);
    if (fault === 'stalled') return;
    if (fault === 'dropped') return void outgoing.destroy();
    const { status, headers, body } = answer(request, fault);
    if (fault === 'replyLost') return void outgoing.destroy();
    const bytes = Buffer.isBuffer(body)
      ? body
      : Buffer.from(JSON.stringify(body) ?? '');
    outgoing
      .writeHead(status, headers)
      .end(fault === 'cutOff' ? bytes.subarray(0, bytes.length >> 1) : bytes);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  const mock: MockServer = {
    network: {
      fetch: likeIos((url, init) =>
        fetch(`http://127.0.0.1:${port}/${encodeURIComponent(url)}`, {
          ...init,
          redirect: 'error',
        })
      ),
      pause: async (ms) => void mock.pausesMs.push(ms),
      timeoutMs: 30_000,
    },
    requests: [],
    pausesMs: [],
    faultAt: () => undefined,
    challenge: '',
    revoked: false,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
  return mock;
}
