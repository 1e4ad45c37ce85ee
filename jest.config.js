const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const sharedConfig = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/mocks/stylesheet.ts',
    '^@/(.*)$': '<rootDir>/$1',
    // The entry point that Metro uses for iOS and Android. Babel finds no worklets in the CommonJS build.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
  },
  modulePathIgnorePatterns: ['<rootDir>/server/.venv', '<rootDir>/dist'],
  setupFilesAfterEnv: ['<rootDir>/tests/setup.ts'],
  transformIgnorePatterns,
  clearMocks: true,
};

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/components/**/__tests__/**/*.test.ts?(x)', '<rootDir>/tests/screens/**/*.test.ts?(x)'],
    testPathIgnorePatterns: platform === 'android' ? [] : ['/android\\.test\\.tsx$'],
  };
}

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      ...sharedConfig,
      displayName: 'unit',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{lib,stores,hooks,plugins,dev}/**/*.test.ts?(x)'],
    },
  ],
};
