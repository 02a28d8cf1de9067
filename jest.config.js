// A zone with daylight saving time exposes code that confuses local time with UTC.
process.env.TZ ??= 'America/New_York';

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const testPathIgnorePatterns = ['/node_modules/', '/e2e/'];

/** Tests of screens and device adapters (*.test.tsx) run once per platform. */
function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns,
    moduleNameMapper,
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify/flash-list|react-error-boundary))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns,
      moduleNameMapper,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
