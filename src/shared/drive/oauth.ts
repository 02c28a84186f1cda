import { z } from 'zod';

import type { Cryptography } from '@/shared/crypto/crypto';

import { DriveError, type DriveProvider } from './driveProvider';
import {
  expectJson,
  jsonIn,
  send,
  type Call,
  type Network,
  type Reply,
} from './http';
import { withBackoff } from './retries';

/** A hosted drive: how to sign in to it, and its calls. */
export interface DriveService {
  id: string;
  name: string;
  authorizationEndpoint: string;
  tokenEndpoint: string;
  scopes: string[];
  /** What makes it hand out a refresh token. */
  extraParams: Record<string, string>;
  open(account: Account): DriveProvider;
}

export interface Client {
  network: Network;
  clientId: string;
}

export interface Account extends Client {
  refreshToken: string;
  crypto: Cryptography;
}

const tokensSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
});
const refusalSchema = z.object({ error: z.string() });

async function requestTokens(
  tokenEndpoint: string,
  { network, clientId }: Client,
  fields: Record<string, string>,
  signal?: AbortSignal
): Promise<z.infer<typeof tokensSchema>> {
  const reply = await send(
    network,
    {
      url: tokenEndpoint,
      method: 'POST',
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ client_id: clientId, ...fields }).toString(),
    },
    signal
  );
  if (reply.status === 200) return expectJson(reply, tokensSchema);
  const reason = jsonIn(reply, refusalSchema)?.error;
  throw reason === 'invalid_grant'
    ? new DriveError('signedOut')
    : new DriveError('refused', reason ?? `status ${reply.status}`);
}

/** Trades a sign-in's code and its PKCE verifier for a refresh token. */
export async function redeemCode(
  { tokenEndpoint }: DriveService,
  client: Client,
  grant: { code: string; code_verifier: string; redirect_uri: string }
): Promise<string> {
  const tokens = await withBackoff(client.network, undefined, () =>
    requestTokens(tokenEndpoint, client, {
      grant_type: 'authorization_code',
      ...grant,
    })
  );
  if (!tokens.refresh_token) throw new DriveError('signedOut');
  return tokens.refresh_token;
}

/** Sends calls as the user. The access token lives in memory, and is renewed when refused. */
export function createSignedSender(
  tokenEndpoint: string,
  account: Account
): (call: Call, signal?: AbortSignal) => Promise<Reply> {
  let accessToken: string | null = null;
  return async (call, signal) => {
    for (let tries = 0; tries < 2; tries++) {
      accessToken ??= (
        await requestTokens(
          tokenEndpoint,
          account,
          { grant_type: 'refresh_token', refresh_token: account.refreshToken },
          signal
        )
      ).access_token;
      const headers = {
        ...call.headers,
        Authorization: `Bearer ${accessToken}`,
      };
      const reply = await send(account.network, { ...call, headers }, signal);
      if (reply.status !== 401) return reply;
      accessToken = null;
    }
    throw new DriveError('signedOut');
  };
}
