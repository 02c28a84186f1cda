import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-application', () => ({ applicationId: 'com.example.fogmap' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.createHash(algorithm).update(text).digest(encoding),
  };
});

process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID = 'ios-client';
process.env.EXPO_PUBLIC_DROPBOX_APP_KEY = '';
const [google, dropbox] = jest.requireActual('./driveChoices').DRIVE_CHOICES;
const { systemNetwork } = jest.requireActual('./http');

let asked;
let redeemed;
beforeEach(() => {
  redeemed = null;
  systemNetwork.fetch = async (_, { body }) => {
    redeemed = Object.fromEntries(new URLSearchParams(body));
    return {
      status: 200,
      arrayBuffer: async () =>
        Buffer.from('{"access_token":"a","refresh_token":"r"}'),
    };
  };
});

function answerWith(query) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    asked = Object.fromEntries(new URL(url).searchParams);
    return { type: 'success', url: `${redirectUri}?${query(asked.state)}` };
  });
}

test('signing in asks only for the app’s folder, and proves the code with PKCE', async () => {
  answerWith((state) => `code=c&state=${state}`);
  expect(await google.signIn()).toBe('r');
  expect(asked).toMatchObject({
    client_id: 'ios-client',
    scope: 'https://www.googleapis.com/auth/drive.appdata',
    redirect_uri: 'com.example.fogmap:/oauthredirect',
    code_challenge_method: 'S256',
    code_challenge: createHash('sha256')
      .update(redeemed.code_verifier)
      .digest('base64url'),
  });
  expect(redeemed).toMatchObject({
    code: 'c',
    redirect_uri: asked.redirect_uri,
  });
});

test('declining is no error, and an answer to another request is refused', async () => {
  answerWith((state) => `error=access_denied&state=${state}`);
  expect(await google.signIn()).toBeNull();
  answerWith(() => 'code=c&state=another');
  await expect(google.signIn()).rejects.toThrow('state_mismatch');
  expect(redeemed).toBeNull();
});

test('a drive without a client id says so', () => {
  expect(google.unavailable).toBeUndefined();
  expect(dropbox.unavailable).toMatch('no client id');
});
