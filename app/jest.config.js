const preset = require('jest-expo/jest-preset');

const ESM_PACKAGES = 'immer|react-redux|@reduxjs|@shopify/flash-list|@gorhom|standard-navigation';
const [packagesToLeave, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    packagesToLeave.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
    ...otherPatterns,
  ],
  testTimeout: 60_000,
};
