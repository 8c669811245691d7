import { expect, it } from 'vitest';

import { DEFAULT_PERMISSIONS } from '../../access/index.ts';
import { clampPermissions, normalizeInviteCode } from '../index.ts';

it.each([
  '7K0M-1QRS-9TVW',
  ' 7k0m 1qrs 9tvw ',
  '7KOM-lQRS-9TVW',
  'Você recebeu um convite para Fazenda Boa Vista.\n\n7K0M-1QRS-9TVW\n\nVale até 15/01/2027.',
])('reads the invite code from %j', (text) => {
  expect(normalizeInviteCode(text)).toBe('7K0M1QRS9TVW');
});

it("lowers a role's defaults to what the inviter holds", () => {
  expect(clampPermissions(DEFAULT_PERMISSIONS.tech, DEFAULT_PERMISSIONS.owner)).toEqual({
    herd: 'view',
    field: 'edit',
    finance: 'none',
    reports: 'view',
    members: 'none',
  });
});
