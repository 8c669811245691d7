import { describe, expect, it } from 'vitest';

import { insertAnimal } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { importSheet } from '../importSheet';
import { readSource } from './importContent';

describe.each(['animals', 'weighings'])('a sheet of %s', (kind) => {
  async function importEarlierWeighing({ isBirthDateEstimated }) {
    const { phone } = await createTestFarm();
    await insertAnimal(phone, { tag: '12', birthDate: '2026-06-01', isBirthDateEstimated });
    const { sheet, settings } = await readSource('brinco;peso;data\n12;400;31/05/2026');
    return (await importSheet(phone, { sheet, settings: { ...settings, kind } })).rows[0];
  }

  it('rejects a weighing before the stored birth date', async () => {
    const row = await importEarlierWeighing({ isBirthDateEstimated: false });

    expect(row.errorCode).toBe('weighing_before_birth');
  });

  it('accepts a weighing before an estimated birth date', async () => {
    const row = await importEarlierWeighing({ isBirthDateEstimated: true });

    expect(row.weighings).toEqual([{ date: '2026-05-31', weightKg: 400 }]);
  });
});
