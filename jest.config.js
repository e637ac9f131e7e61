// A zone with daylight saving, so that date tests do not depend on the machine.
process.env.TZ = 'America/New_York';

const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@notifee',
  '@shopify/flash-list',
  'kdbush',
  'lucide-react-native',
  'supercluster',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__', '<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  globalSetup: './__tests__/support/startServers.js',
  globalTeardown: './__tests__/support/stopServers.js',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./__tests__/support/setup.ts'],
  // Each worker has its own server and database.
  maxWorkers: 2,
  testTimeout: 90_000,
};
