import { expect, it } from 'vitest';

import { describeSignOut } from '../describeSignOut';

const SYNCED_SNAPSHOT = {
  account: { subscription: { active: false } },
  farms: [{ access: { level: 'full' } }],
  unsentCounts: { pendingCount: 0, failedCount: 0 },
  draftCount: 0,
};

it.each([
  ['Tudo já foi enviado', {}],
  ['3 registros ainda não foram enviados', { unsentCounts: { pendingCount: 2, failedCount: 1 } }],
  ['1 registro ficou pela metade', { draftCount: 1 }],
  ['depois da renovação', { farms: [{ access: { level: 'readOnly' } }] }],
  [
    'depois da renovação',
    {
      account: { subscription: { active: true } },
      farms: [{ role: 'owner', access: { level: 'locked' } }],
    },
  ],
])('says %j for %j', (expectedText, overrides) => {
  expect(describeSignOut({ ...SYNCED_SNAPSHOT, ...overrides })).toContain(expectedText);
});
