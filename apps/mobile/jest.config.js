/** Every test runs twice, so that each platform's files and branches are both covered. */
const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/native-mocks.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/before-tests.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@shopify/flash-list|p-limit|yocto-queue))',
    '/node_modules/@react-native/babel-preset/',
  ],
});

// The time-out only ends a test that hangs. With no cache, a file's first test also compiles the app.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 600_000 };
