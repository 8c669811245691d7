import { insertLot } from '@dev/testing/herdFixtures.ts';
import { insertCow } from '@dev/testing/husbandryFixtures.ts';

import { expect, test } from './support/fixtures.ts';
import { getValue } from './support/herdSteps.ts';

test.beforeEach(async ({ nodePhone }) => {
  const lotId = await insertLot(nodePhone, { name: 'Cria', purpose: 'cria' });
  await insertCow(nodePhone, { tag: '1', lotId });
  await insertCow(nodePhone, { tag: '2', lotId });
  await nodePhone.sync();
});

test('a pregnancy check through a lot takes one tap per cow', async ({ device }) => {
  const { page } = device;
  await device.openTab('Lotes');
  await device.tap('Cria');
  await device.tap('Fazer o toque do lote');

  await page.getByRole('radiogroup', { name: 'Brinco 1' }).getByText('Prenha').click();
  await page.getByRole('radiogroup', { name: 'Brinco 2' }).getByText('Vazia').click();

  await expect(getValue(device, 'Prenhez')).toContainText('50%');
});
