import { animalTable } from '@aboio/domain/herd';

import { insertAnimal, updateRow } from '@dev/testing/herdFixtures.ts';

import { expect, test } from './support/fixtures.ts';
import {
  fillSteer,
  getAnimalRows,
  getValue,
  openAnimal,
  weighAnimal,
} from './support/herdSteps.ts';

async function editNotesOffline(device, notes) {
  await device.goOffline();
  await openAnimal(device, '12');
  await device.tap('Editar');
  await device.fill('Observações', notes);
  await device.tap('Salvar');
  await expect(getValue(device, 'Observações')).toContainText(notes);
}

test('sends an animal and a weighing recorded offline to a second device', async ({
  device,
  openDevice,
}) => {
  await device.goOffline();
  await device.tap('Cadastrar animal');
  await fillSteer(device, '12');
  await device.tap('Salvar');
  await openAnimal(device, '12');
  await weighAnimal(device, '412,5');
  await expect(getValue(device, 'Peso')).toContainText('412,5');
  await expect(device.syncBadge).toContainText('offline · 2');

  await device.goOnline();

  await expect(device.syncBadge).toContainText('Em dia');
  await expect(getAnimalRows(await openDevice())).toHaveText([/12.*412,5 kg/]);
});

test('keeps the later of two offline edits and lists the conflict', async ({
  nodePhone,
  openDevice,
}) => {
  await insertAnimal(nodePhone, { tag: '12', entryDate: '2025-01-01' });
  await nodePhone.sync();
  const [earlierDevice, laterDevice] = await Promise.all([openDevice(), openDevice()]);
  await editNotesOffline(earlierDevice, 'Mancando');
  await editNotesOffline(laterDevice, 'Casco tratado');

  for (const device of [laterDevice, earlierDevice]) {
    await device.goOnline();
    await expect(device.syncBadge).toContainText('Em dia');
  }

  await expect(getValue(earlierDevice, 'Observações')).toContainText('Casco tratado');
  await earlierDevice.tap('Voltar');
  await earlierDevice.tap('Sincronização');
  await expect(getValue(earlierDevice, 'Não valeu')).toContainText('Mancando');
});

test('lists a note that arrived while its form was open', async ({ nodePhone, openDevice }) => {
  const animalId = await insertAnimal(nodePhone, { tag: '12', entryDate: '2025-01-01' });
  await nodePhone.sync();
  const device = await openDevice();
  await openAnimal(device, '12');
  await device.tap('Editar');
  await device.fill('Observações', 'Casco tratado');
  await updateRow(nodePhone, animalTable, animalId, { notes: 'Mancando' });
  await nodePhone.sync();
  await device.sync();

  await device.tap('Salvar');

  await expect(getValue(device, 'Observações')).toContainText('Casco tratado');
  await device.tap('Voltar');
  await device.tap('Sincronização');
  await expect(getValue(device, 'Não valeu')).toContainText('Mancando');
});
