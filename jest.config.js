const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'd3-',
  'cmu-pronouncing-dictionary',
];

const common = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // jest-expo's own mock gives every digest as "", under which any PIN is right.
    '^expo-crypto$': '<rootDir>/tests/support/fakes/expo-crypto.ts',
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
};

/** Screens and native modules run once under each phone's preset. */
const phone = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/phone/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { ...preset.transform, '\\.mjs$': 'babel-jest' },
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phone-setup.ts'],
  };
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/phone/'],
    },
    phone('ios'),
    phone('android'),
  ],
};
