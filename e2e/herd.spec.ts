import { insertAnimal, insertLot } from '@dev/testing/herdFixtures.ts';

import { registerAnimalBatch } from '@/features/herd/services/registerAnimalBatch';

import { expect, test } from './support/fixtures.ts';
import { expectAnimalRows, fillSteer, getValue, openAnimal } from './support/herdSteps.ts';

const entryDate = '2025-01-01';

test('keeps the shared fields for the next animal', async ({ device }) => {
  await device.tap('Cadastrar animal');
  await fillSteer(device, '007');
  await device.tap('Lote:');
  await device.tap('Novo lote');
  await device.fill('Nome', 'Engorda 1');
  await device.confirm('Salvar');
  await expect(device.getText('Engorda 1')).toBeVisible();

  await device.tap('Salvar e cadastrar outro');
  await expect(device.getText('Brinco 007 cadastrado')).toBeVisible();
  await device.fill('Brinco', '008');
  await device.fill('Idade (meses)', '26');
  await device.tap('Salvar');

  await expectAnimalRows(device, [/007.*Boi.*Engorda 1/, /008.*Boi.*26 meses · Engorda 1/]);
});

test('moves all the animals that match a filter, after backing out once', async ({
  nodePhone,
  openDevice,
}) => {
  await insertLot(nodePhone, { name: 'Engorda 1' });
  await registerAnimalBatch(nodePhone, { firstTag: '1', headCount: 60, sex: 'M', category: 'boi' });
  await insertAnimal(nodePhone, { tag: '99', category: 'touro', entryDate });
  await nodePhone.sync();
  const device = await openDevice();

  await device.select('Categoria', 'Boi');
  await device.tap('Selecionar');
  await device.tap('Selecionar todos (60)');
  await device.tap('Mover 60 animais');
  await device.tap('Voltar');
  await device.tap('Mover 60 animais');
  await device.select('Lote de destino', 'Engorda 1');
  await device.tap('Confirmar');

  await expect(device.getText(/^Selecionar$/)).toBeVisible();
  await device.select('Categoria', 'Todas as categorias');
  await expect(getValue(device, 'Animais')).toContainText('61');
  await device.select('Lote', 'Engorda 1');
  await expect(getValue(device, 'Animais')).toContainText('60');
});

test('deletes an animal after a confirmation', async ({ nodePhone, openDevice }) => {
  await insertAnimal(nodePhone, { tag: '12', entryDate });
  await nodePhone.sync();
  const device = await openDevice();

  await openAnimal(device, '12');
  await device.tap('Mais opções');
  await device.tap('Excluir animal');
  await device.confirm('Excluir');

  await expect(device.page.getByRole('heading', { name: 'Seu rebanho começa aqui' })).toBeVisible();
});
