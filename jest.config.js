const { availableParallelism } = require('node:os');

const moduleNameMapper = {
  '^@(app|data|test)/(.*)$': '<rootDir>/$1/$2',
};

const UNTRANSPILED_PACKAGES = [
  '(@[^/]+/)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@expo',
  'expo[^/]*',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'standard-navigation',
  'immer',
  'react-redux',
  'react-error-boundary',
];

const BABEL_PATTERN = '\\.[jt]sx?$';
const NATIVE_ADAPTER_DIRECTORY = '<rootDir>/app/services/native/';

function createPlatformProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = transform[BABEL_PATTERN];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/{app,test}/**/*.test.tsx',
      `${NATIVE_ADAPTER_DIRECTORY}**/*.test.ts`,
    ],
    // As in Metro, React Compiler runs on the app and not on its dependencies.
    transform: {
      [`/node_modules/.+${BABEL_PATTERN}`]: ['babel-jest', { caller }],
      [BABEL_PATTERN]: [
        'babel-jest',
        { caller: { ...caller, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    ],
    moduleNameMapper,
    setupFilesAfterEnv: ['<rootDir>/test/setupPlatform.ts'],
  };
}

// A `.test.ts` file runs once, in Node. A `.test.tsx` file, or a test of a
// native adapter, runs on both platforms.
module.exports = {
  maxWorkers: Math.min(4, availableParallelism()),
  // With a cold cache, a file's first test also transpiles React Native.
  testTimeout: 180_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{app,bench,data,dev,scripts,test}/**/*.test.ts'],
      testPathIgnorePatterns: [NATIVE_ADAPTER_DIRECTORY],
      moduleNameMapper,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
