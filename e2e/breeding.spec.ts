import { findAnimalByTag } from '@/features/herd/repositories/animalRepository';
import { insertLot } from '@dev/testing/herdFixtures.ts';
import { insertCow } from '@dev/testing/husbandryFixtures.ts';

import { expect, test } from './support/fixtures.ts';
import { getValue, openAnimal } from './support/herdSteps.ts';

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

test("a vet's calving registers the calf in its dam's lot", async ({
  nodePhone,
  openDevice,
  createMember,
}) => {
  const device = await openDevice(await createMember('tech'));
  await openAnimal(device, '1');
  await device.tap('Mais opções');
  await device.tap('Registrar reprodução');
  await device.choose('Parto');
  await device.choose('Fêmea');
  await device.fill('Brinco da cria', '77');

  await device.tap('Salvar');
  await device.getText('Parida').waitFor();
  await device.sync();
  await nodePhone.sync();

  expect(await findAnimalByTag(nodePhone, '77')).toMatchObject({ sex: 'F', lotName: 'Cria' });
});
