import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

/** A topological order of the features, which keeps their import graph free of cycles. */
const FEATURE_ORDER = [
  'auth',
  'farms',
  'more',
  'members',
  'security',
  'support',
  'subscription',
  'sync',
  'field',
  'devices',
  'photos',
  'herd',
  'herdImport',
  'weighing',
  'animalDetail',
  'weighingSessions',
  'paddocks',
  'lots',
  'movements',
  'readings',
  'voice',
  'finance',
  'trades',
  'reminders',
  'reports',
  'health',
  'breeding',
  'milk',
];

const DEV_IMPORTS = {
  regex: '^@dev/|^@aboio/dev|(^|/)dev/',
  message: 'Production code must not import dev/.',
};
const SERVER_IMPORTS = {
  regex: '^@backend/',
  message: 'Code shared with the server belongs in @aboio/domain.',
};
const APP_IMPORTS = {
  regex: '^@/',
  message: 'Code shared with the app belongs in @aboio/domain.',
};
const UI_IMPORTS = {
  regex:
    '^@?(react|expo)|^@/(components|navigation|store|platform/native)|/(screens|components|hooks|store)/',
  message: 'This layer also runs in Node, so it must not import React, Expo or the UI layers.',
};
const FEATURE_IMPORTS = {
  regex: '^@/features/',
  message: 'Shared layers must not import a feature.',
};
const SERVICE_IMPORTS = {
  regex: '/services/',
  message: 'A repository must not import a service.',
};
const DATA_ACCESS_IMPORTS = {
  regex: '/repositories/|^@/database/',
  allowTypeImports: true,
  message: 'Screens and components read and write through the store.',
};
const NATIVE_ADAPTER_IMPORTS = {
  regex: '^@/platform/native',
  message: 'Only the production entry point imports native adapters.',
};
const FRONTEND_PATTERNS = [DEV_IMPORTS, SERVER_IMPORTS, NATIVE_ADAPTER_IMPORTS];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function createFeatureZone(feature, index) {
  return {
    target: `frontend/src/features/${feature}`,
    from: 'frontend/src/features',
    except: FEATURE_ORDER.slice(0, index + 1),
    message: 'A feature may import only the features before it in FEATURE_ORDER.',
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'frontend/android/', 'frontend/ios/']),
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/internal-regex': '^@(backend|dev)?/',
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['frontend/**', 'dev/app/**'], extends: [reactHooks.configs.flat.recommended] },

  restrictImports(['packages/**', 'backend/**'], [DEV_IMPORTS, SERVER_IMPORTS, APP_IMPORTS]),
  restrictImports(['frontend/index.tsx'], [DEV_IMPORTS]),
  restrictImports(['frontend/src/**'], FRONTEND_PATTERNS),
  restrictImports(['frontend/src/components/**'], [...FRONTEND_PATTERNS, FEATURE_IMPORTS]),
  restrictImports(
    ['frontend/src/features/*/{screens,components}/**'],
    [...FRONTEND_PATTERNS, DATA_ACCESS_IMPORTS],
  ),
  restrictImports(['frontend/src/features/*/services/**'], [...FRONTEND_PATTERNS, UI_IMPORTS]),
  restrictImports(
    ['frontend/src/features/*/repositories/**'],
    [...FRONTEND_PATTERNS, UI_IMPORTS, SERVICE_IMPORTS],
  ),
  restrictImports(
    ['frontend/src/{api,database,sync}/**'],
    [...FRONTEND_PATTERNS, UI_IMPORTS, FEATURE_IMPORTS],
  ),
  {
    files: ['frontend/src/features/**'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: FEATURE_ORDER.map(createFeatureZone) },
      ],
    },
  },

  {
    files: [...TEST_FILES, '**/*.{js,cjs}'],
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
