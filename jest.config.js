const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const PROJECT_SOURCE_PATTERN = '^(?!.*node_modules).*\\.tsx?$';

/** Ships only ES modules, which Jest must transform. */
const UNTRANSPILED_PACKAGE = '@lodev09/react-native-true-sheet';
/** Megabytes of CommonJS, which the preset would transform again. */
const TRANSPILED_DIRECTORIES = [
  '/node_modules/expo-router/build/',
  '/node_modules/react-native/Libraries/Renderer/implementations/',
];

const SHARED_OPTIONS = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts/printProgramme'],
  // A global is slow to look up in Jest's sandbox. These are the ones that no test replaces.
  sandboxInjectedGlobals: [
    'Array',
    'Error',
    'JSON',
    'Map',
    'Math',
    'Number',
    'Object',
    'Set',
    'String',
    'Symbol',
    'WeakMap',
  ],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
};

/** Engines, catalog, storage and stores: plain Node, without React Native's preset. */
const nodeProject = {
  ...SHARED_OPTIONS,
  displayName: 'node',
  testMatch: ['**/__tests__/**/*.test.ts', '!**/services/**'],
  transform: {
    ...transform,
    [SOURCE_PATTERN]: [
      'babel-jest',
      {
        configFile: false,
        presets: [require.resolve('@babel/preset-typescript')],
        plugins: [require.resolve('@babel/plugin-transform-modules-commonjs')],
      },
    ],
  },
  moduleNameMapper: {
    ...SHARED_OPTIONS.moduleNameMapper,
    '^react-native$': '<rootDir>/dev/testing/reactNativeMock.ts',
  },
};

/** Returns the Jest project that runs the tests of `testMatch` under the preset of `platform`. */
function createPlatformProject(platform, testMatch) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    transform: {
      [PROJECT_SOURCE_PATTERN]: [
        'babel-jest',
        {
          // The tests run the React Compiler's output, as the app does.
          caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true },
          // A navigator loads all its routes. With lazy imports, only an opened one loads its screen.
          overrides: [{ test: './app', presets: [['babel-preset-expo', { lazyImports: true }]] }],
        },
      ],
    },
    transformIgnorePatterns: [
      ...transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGE}|`),
      ),
      ...TRANSPILED_DIRECTORIES,
    ],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setupTests.ts'],
  };
}

module.exports = {
  projects: [
    nodeProject,
    createPlatformProject('ios', [
      '**/__tests__/**/*.test.tsx',
      '**/services/**/__tests__/*.test.ts',
    ]),
    // Only device adapters and the subjects of `*.platform.test` files depend on the platform.
    createPlatformProject('android', [
      '**/services/**/__tests__/device*.test.ts',
      '**/__tests__/**/*.platform.test.ts?(x)',
    ]),
  ],
  maxWorkers: '100%',
  testSequencer: '<rootDir>/dev/testing/testSequencer.js',
  // The first test of a file includes the Babel transform of its screens.
  testTimeout: 120_000,
};
