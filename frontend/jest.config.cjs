/** The packages, or prefixes of package names, that ship ES modules or Flow. */
const TRANSFORMED_PACKAGES = [
  '(@|jest-)?expo',
  '@?react-native',
  '@exodus/bytes',
  '@noble',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'nativewind',
  'polylabel',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'tinyqueue',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Vitest runs the other `.test.ts` files, which import nothing from React Native.
    testMatch: ['**/__tests__/**/*.test.tsx', '**/src/platform/native/__tests__/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/jest.setup.cjs'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@dev/(.*)$': '<rootDir>/../dev/$1',
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};
