// Packages that ship ES modules, Flow or worklets.
const NEED_BABEL = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
];

const onPlatform = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/nativeModules.ts'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        caller: { name: 'metro', bundler: 'jest', platform },
        plugins: [require.resolve('./tests/support/importAsRequire')],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${NEED_BABEL.join('|')})`, '/node_modules/@react-native/babel-preset/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@react-native-async-storage/async-storage$': '@react-native-async-storage/async-storage/jest/async-storage-mock',
    // The phone's build needs a phone's XMLHttpRequest.
    '^axios$': require.resolve('axios'),
  },
});

// Keeps Node's fetch for the tests' own calls, which Expo would replace with a mock.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  projects: [onPlatform('ios'), onPlatform('android')],
  globalSetup: '<rootDir>/tests/support/startServers.js',
  globalTeardown: '<rootDir>/tests/support/stopServers.js',
  maxWorkers: 2,
  // The app leaves timers behind, as a phone app may. Without this, a run in one process would wait for them.
  forceExit: true,
  testTimeout: 120_000,
};
