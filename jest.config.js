// Dates are formatted in local time, so the expected strings need a fixed zone.
process.env.TZ = 'Europe/London';

function createProject(displayName, platform, testMatch) {
  return {
    displayName,
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePathIgnorePatterns: ['<rootDir>/output', '<rootDir>/dev/dist'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The compiled file's worklets raise a false error under Jest.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setupJest.ts'],
  };
}

const PLATFORM_TESTS = ['<rootDir>/test/{app,device}/**/*.test.{ts,tsx}'];

module.exports = {
  // The first screen test of each worker also transforms every route.
  testTimeout: 240_000,
  projects: [
    createProject('ios', 'ios', PLATFORM_TESTS),
    createProject('android', 'android', PLATFORM_TESTS),
    {
      ...createProject('logic', 'ios', [
        '<rootDir>/test/{geometry,utils,database,stores,pdf,config}/**/*.test.ts',
      ]),
    },
  ],
};
