import { findAnimalByTag } from '@/features/herd/repositories/animalRepository';

import { pairDevices } from './support/devices.ts';
import { expect, test } from './support/fixtures.ts';
import { createSmallRanch } from './support/ranchScenarios.ts';

test.beforeEach(({ nodePhone }) => createSmallRanch(nodePhone));

test('a whole lot moves into a paddock after the capacity warning', async ({ device }) => {
  await device.openTab('Lotes');
  await device.tap('Cria');
  await device.tap('Movimentar lote');
  await device.select('Piquete de destino', 'Pasto 2');
  await device.tap('Confirmar transferência');
  await expect(device.page.getByRole('dialog')).toContainText(
    'ficará com 3 animais. A capacidade é de 2.',
  );

  await device.confirm('Continuar assim');

  await expect(device.page.getByRole('button', { name: 'Pasto 2 3 animais' })).toBeVisible();
});

test('a scanned animal is recorded as dead, with its cause', async ({ device }) => {
  await pairDevices(device);
  await device.openTab('Campo');
  await device.tap('Mover');
  await device.openTab('Morte');
  await device.choose('Picada de cobra');
  await device.runControl('devices.sendEid', '076000000000002');
  await device.page.getByRole('button', { name: 'Animais: Brinco 2' }).waitFor();

  await device.tap('Confirmar morte');

  await device.tap('Histórico');
  await expect(device.getText('Brinco 2 · Picada de cobra')).toBeVisible();
});

test('a calf recorded by a field worker joins its dam on another phone', async ({
  openDevice,
  createMember,
  nodePhone,
}) => {
  const device = await openDevice(await createMember('field'));
  await device.tap('Nasceu');
  await device.tap('Mãe:');
  await device.tap('Brinco 3');
  await device.choose('Fêmea');
  await device.fill('Brinco da cria', '77');
  await device.tap('Confirmar nascimento');
  await device.getText('Nascimento registrado · Brinco 77').waitFor();

  await device.sync();
  await nodePhone.sync();

  expect(await findAnimalByTag(nodePhone, '77')).toMatchObject({
    lotName: 'Cria',
    paddockName: 'Pasto 1',
  });
});
