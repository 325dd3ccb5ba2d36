const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Ships only ES modules, which Jest must transform. */
const UNTRANSPILED_PACKAGE = '@lodev09/react-native-true-sheet';

const PROJECT_SOURCE_PATTERN = '^(?!.*node_modules).*\\.tsx?$';

/** Returns the Jest project that runs the tests of `testMatch` under the preset of `platform`. */
function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts/printProgramme'],
    testMatch,
    transform: {
      // The tests run the React Compiler's output, as the app does.
      [PROJECT_SOURCE_PATTERN]: [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGE}|`),
    ),
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
      '^@dev/(.*)$': '<rootDir>/dev/$1',
    },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupTests.ts'],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/__tests__/**/*.test.ts?(x)']),
    // Only device adapters and the subjects of `*.platform.test` files depend on the platform.
    createProject('android', [
      '**/services/**/__tests__/device*.test.ts',
      '**/__tests__/**/*.platform.test.ts?(x)',
    ]),
  ],
  maxWorkers: '100%',
  // The first test of a file includes the Babel transform of every screen.
  testTimeout: 120_000,
};
