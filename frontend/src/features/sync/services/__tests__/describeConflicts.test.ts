import { animalTable, breedTable } from '@aboio/domain/herd';
import { beforeEach, expect, it } from 'vitest';

import { deleteRow, insertAnimal, insertRow, updateRow } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, syncPhones } from '@dev/testing/testFarm.ts';

import { HERD_DESCRIBERS } from '@/features/herd/describers';

import { describeConflicts } from '../describeConflicts';

let farm, managerPhone, animalId;

beforeEach(async () => {
  farm = await createTestFarm();
  animalId = await insertAnimal(farm.phone, { tag: '12', origin: 'Leilão' });
  await farm.phone.sync();
  managerPhone = await farm.addPhone({ role: 'manager' });
});

async function describeConflictWithManager(managerFields) {
  farm.clock.advanceMinutes(1);
  await updateRow(managerPhone, animalTable, animalId, managerFields);
  await syncPhones(farm.phone, managerPhone);
  return (await describeConflicts(farm.phone, HERD_DESCRIBERS)).descriptions[0];
}

it.each([
  ['category', 'garrote', 'touro', ['Categoria', 'Garrote', 'Touro']],
  ['birthDate', '2025-01-31', '2025-02-01', ['Nascimento', '31/01/2025', '01/02/2025']],
  ['origin', null, 'Vizinho', ['Origem', 'Em branco', 'Vizinho']],
])(
  'describes a conflict on %s',
  async (field, earlierValue, laterValue, [label, discardedValue, keptValue]) => {
    await updateRow(farm.phone, animalTable, animalId, { [field]: earlierValue });

    const conflict = await describeConflictWithManager({ [field]: laterValue });

    expect(conflict.fields).toEqual([{ label, keptValue, discardedValue }]);
  },
);

it('shows the name of a referenced row in place of its id', async () => {
  const breedId = await insertRow(farm.phone, breedTable, { name: 'Wagyu' });
  await updateRow(farm.phone, animalTable, animalId, { breedId });

  const conflict = await describeConflictWithManager({
    breedId: await insertRow(managerPhone, breedTable, { name: 'Devon' }),
  });

  expect(conflict.fields).toEqual([{ label: 'Raça', keptValue: 'Devon', discardedValue: 'Wagyu' }]);
});

it('names who deleted a row that another member edited', async () => {
  await deleteRow(farm.phone, animalTable, animalId);

  const conflict = await describeConflictWithManager({ notes: 'Manso' });

  expect(conflict).toMatchObject({
    kind: 'deleted',
    summary: 'Brinco 12',
    keptAuthor: 'owner',
    discardedAuthor: 'manager',
    fields: [{ label: 'Observações', keptValue: null, discardedValue: 'Manso' }],
  });
});
