/** Prefixes of the packages that ship Flow, or that need Expo's preset to inline the platform. */
const BABEL_PACKAGES = ['(jest-)?expo', 'react-native/', '@react-native/'];

/** Prefixes of the other packages that ship ES modules, JSX or TypeScript. */
const SWC_PACKAGES = [
  '@exodus/bytes',
  '@expo/vector-icons',
  '@expo-google-fonts',
  '@noble',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'ensure-string',
  'gifted-charts-core',
  'immer',
  'polylabel',
  'react-error-boundary',
  'react-native-',
  'react-redux',
  'standard-navigation',
  'tinyqueue',
  'uuid',
];

const SOURCE_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  // Tests also take Babel, which hoists their `jest.mock` calls.
  const babelPaths = `/__tests__/|/node_modules/(${BABEL_PACKAGES.join('|')})`;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // Vitest runs the other `.test.ts` files, which import nothing from React Native.
    testMatch: ['**/__tests__/**/*.test.tsx', '**/src/platform/native/__tests__/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: [
      '<rootDir>/jest/removeNonHermesGlobals.cjs',
      '<rootDir>/jest/mockNativeLibraries.cjs',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@backend/(.*)$': '<rootDir>/../backend/src/$1',
      '^@dev/(.*)$': '<rootDir>/../dev/$1',
      '^axios$': 'axios/dist/browser/axios.cjs',
    },
    // Jest tries this pattern first, then the preset's.
    transform: {
      [`^(?!.*(${babelPaths})).*${SOURCE_PATTERN}`]: '<rootDir>/jest/swcTransformer.cjs',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGES, ...SWC_PACKAGES].join('|')})`,
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With a cold cache, a file's first test also compiles the modules that load lazily.
  testTimeout: 180_000,
};
