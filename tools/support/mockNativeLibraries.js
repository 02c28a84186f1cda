/* global jest */

// Reanimated itself stays real, because its mock breaks the bottom sheet.
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock')
);
jest.mock('@modules/steady-clock', () => ({ steadyNowMs: () => Date.now() }));
