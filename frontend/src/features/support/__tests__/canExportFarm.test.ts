import { DEFAULT_PERMISSIONS, ROLES } from '@aboio/domain/access';
import { expect, it } from 'vitest';

import { canExportFarm } from '../canExportFarm';

it('withholds the farm export from a field worker only', () => {
  expect(ROLES.filter((role) => !canExportFarm(DEFAULT_PERMISSIONS[role]))).toEqual(['field']);
});
