import { expect, it } from 'vitest';

import { findBundleViolations } from '../findBundleViolations.ts';

const APP_SOURCES = ['/frontend/src/root/App.tsx', '/node_modules/library/dev/index.js'];

it('accepts a bundle of production code', () => {
  expect(findBundleViolations(Buffer.from('Entrar'), APP_SOURCES)).toEqual([]);
});

it.each([
  ['a dev module', '', [...APP_SOURCES, '/dev/app/index.tsx'], 'includes /dev/app/index.tsx'],
  ['a test login', 'xgerente@aboio.testx', APP_SOURCES, 'contains gerente@aboio.test'],
  ['unrecognized source paths', '', ['src/root/App.tsx'], 'its paths cannot be checked'],
  ['10 MB', 'x'.repeat(10_000_000), APP_SOURCES, 'must be under 10000000 bytes'],
])('rejects a bundle with %s', (_description, content, sourcePaths, expectedViolation) => {
  expect(findBundleViolations(Buffer.from(content), sourcePaths)).toEqual([
    expect.stringContaining(expectedViolation),
  ]);
});
