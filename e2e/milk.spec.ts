import { insertLot } from '@dev/testing/herdFixtures.ts';
import { insertCow } from '@dev/testing/husbandryFixtures.ts';

import { expect, test } from './support/fixtures.ts';
import { getValue } from './support/herdSteps.ts';

test.beforeEach(async ({ nodePhone }) => {
  const lotId = await insertLot(nodePhone, { name: 'Lactação', purpose: 'leite' });
  await insertCow(nodePhone, { tag: '1', lotId });
  await insertCow(nodePhone, { tag: '2', lotId });
  await nodePhone.sync();
});

test('a field worker enters a milking cow after cow', async ({ openDevice, createMember }) => {
  const device = await openDevice(await createMember('field'));
  await device.tap('Leite');
  await device.tap('Brinco 1');

  await device.fill('Litros', '12,5');
  await device.confirm('Salvar e próxima');
  await device.page.getByRole('dialog', { name: 'Brinco 2' }).waitFor();
  await device.fill('Litros', '9');
  await device.confirm('Salvar');

  await expect(getValue(device, 'Soma das vacas')).toContainText('21,5');
});
