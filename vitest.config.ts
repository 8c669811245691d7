import { fileURLToPath } from 'node:url';

import swc from 'unplugin-swc';
import { defineConfig } from 'vitest/config';

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

export default defineConfig({
  // SWC emits the decorator metadata that NestJS dependency injection reads.
  plugins: [
    swc.vite({
      tsconfigFile: false,
      jsc: {
        target: 'es2023',
        parser: { syntax: 'typescript', decorators: true },
        transform: { legacyDecorator: true, decoratorMetadata: true },
      },
    }),
  ],
  resolve: {
    alias: [
      {
        find: /^@aboio\/domain\/(.+)$/,
        replacement: resolvePath('packages/domain/src/$1/index.ts'),
      },
      { find: /^@\//, replacement: resolvePath('frontend/src/') },
      { find: /^@backend\//, replacement: resolvePath('backend/src/') },
      { find: /^@dev\//, replacement: resolvePath('dev/') },
    ],
  },
  test: {
    include: ['**/__tests__/**/*.test.ts'],
    // Jest runs the native adapters' tests, because they import React Native.
    exclude: ['**/node_modules/**', 'frontend/src/platform/native/**'],
    // No test mocks a module, so files share one import of NestJS and the app.
    isolate: false,
    // The default is one worker on two cores, which then idles while it waits for PostgreSQL.
    maxWorkers: '100%',
    unstubEnvs: true,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
