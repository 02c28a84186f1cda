const common = {
  roots: ['<rootDir>/src', '<rootDir>/tools'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@tools/(.*)$': '<rootDir>/tools/$1',
    '^@modules/(.*)$': '<rootDir>/modules/$1',
  },
};
const seedProperties = '<rootDir>/tools/support/seedProperties.ts';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...common,
      displayName: 'logic',
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
      transform: {
        '\\.[mt]?[jt]s$': '<rootDir>/tools/support/jestTransform.js',
      },
      // This library ships only as ES modules.
      transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes/)'],
      setupFiles: [seedProperties],
    },
    {
      ...common,
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx', '**/*.phone.test.ts'],
      moduleNameMapper: {
        ...common.moduleNameMapper,
        // Lucide's React Native entry is .mjs, which the preset does not transform.
        '^lucide-react-native$': require.resolve('lucide-react-native'),
        '\\.css$': '<rootDir>/tools/support/emptyModule.js',
      },
      setupFiles: [
        seedProperties,
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/tools/support/mockNativeLibraries.js',
      ],
    },
  ],
};
