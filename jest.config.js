const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES = ['d3-[^/]+', 'internmap', 'kysely', 'uuid'];
const REACT_NATIVE_PACKAGES = [
  '(@[^/]+/)?[^/]*react-native[^/]*',
  '@gorhom',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testEnvironment: '<rootDir>/test/setup/environment.js',
  setupFilesAfterEnv: [
    '<rootDir>/test/setup/resetTimeZone.ts',
    '<rootDir>/test/setup/failOnConsole.ts',
  ],
  transform: {
    // Metro implements import() itself, so babel.config.js leaves it untransformed.
    '\\.(js|mjs|ts|tsx)$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${[...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')})/)`,
  ],
};

module.exports = {
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: Math.min(availableParallelism(), 6),
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/native/'],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      testMatch: ['**/*.test.tsx', '<rootDir>/src/native/**/*.test.ts'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      },
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        '<rootDir>/test/setup/mockLibraries.ts',
      ],
    },
  ],
};
