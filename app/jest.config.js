const preset = require('jest-expo/jest-preset');

const ESM_PACKAGES = 'immer|react-redux|@reduxjs|@shopify/flash-list|standard-navigation';
const [packagesToLeave, ...otherPatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: { '^~/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    packagesToLeave.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
    ...otherPatterns,
  ],
  testTimeout: 60_000,
};
