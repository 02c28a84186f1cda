import { EventEmitter } from 'node:events';

import { AppState, Linking, Platform } from 'react-native';

import config from '../../../app.config';

jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-application', () => ({
  applicationId: jest.requireActual('../../../app.config').default.android
    .package,
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  CryptoEncoding: {},
  getRandomValues: (bytes) => bytes,
  digestStringAsync: async () => 'challenge',
}));

// Android has no sign-in session: the library waits for a link, or for the app to come forward.
const system = new EventEmitter();
jest.doMock('expo-web-browser/build/ExpoWebBrowser', () => ({
  async openBrowserAsync(url) {
    const asked = Object.fromEntries(new URL(url).searchParams);
    setTimeout(() => system.emit('browser', asked));
    return { type: 'opened' };
  },
}));
Platform.OS = 'android';
AppState.addEventListener = Linking.addEventListener = (type, listener) => {
  system.on(type, listener);
  return { remove: () => system.off(type, listener) };
};

const { DRIVE_CHOICES } = jest.requireActual('./driveChoices');
jest.requireActual('./http').systemNetwork.fetch = async () => ({
  status: 200,
  arrayBuffer: async () =>
    Buffer.from('{"access_token":"a","refresh_token":"r"}'),
});

describe.each(DRIVE_CHOICES)('$name', ({ signIn }) => {
  test('the browser comes back through a scheme that the app declares', async () => {
    system.once('browser', ({ redirect_uri, state }) => {
      if (config.scheme.includes(redirect_uri.split(':')[0]))
        system.emit('url', { url: `${redirect_uri}?code=c&state=${state}` });
      system.emit('change', 'active');
    });
    expect(await signIn()).toBe('r');
  });

  test('closing the browser is no error', async () => {
    system.once('browser', () => system.emit('change', 'active'));
    expect(await signIn()).toBeNull();
  });
});
