// Jest runs what needs the React Native renderer; Vitest runs what needs Node.
module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test/acceptance'],
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)', '<rootDir>/test/**/*.test.tsx'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/jestSetup.ts'],
  moduleNameMapper: {
    '^convert$': '<rootDir>/node_modules/convert/dist/index.cjs',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@notifee|gifted-charts-core|standard-navigation|uuid))',
  ],
  // A module can keep an immediate across tests. Passing a fake one to Node's
  // `clearImmediate` corrupts its queue, and every later `act` can hang.
  fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
