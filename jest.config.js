const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Returns the Jest project that runs every app test under the preset of `platform`. */
function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    testMatch: ['**/__tests__/**/*.test.ts?(x)'],
    transformIgnorePatterns,
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/src/testing/setupTests.ts'],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: '100%',
  // The first test of a file includes the Babel transform of every screen.
  testTimeout: 120_000,
};
