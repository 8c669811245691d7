import { addMember } from '@dev/server/testAccounts.ts';

import { expect, test } from './support/fixtures.ts';
import {
  createNotesConflict,
  refuseProtocolVersion,
  registerAndWeighAnimal,
} from './support/syncScenarios.ts';
import { writeOffline } from './support/writeOffline.ts';

test('lists the changes that wait for a connection', async ({ device, nodePhone }) => {
  await writeOffline(device, nodePhone, registerAndWeighAnimal);

  await device.tap('Sincronização: offline · 2');

  await expect(device.getText('Brinco BBG 0834/25 · 412,5 kg')).toBeVisible();
});

test('shows both values of a conflict until it is dismissed', async ({ device, nodePhone }) => {
  await createNotesConflict(device, nodePhone);

  await device.tap('Sincronização');

  await expect(device.page.getByRole('group', { name: 'Ficou' })).toContainText('Casco tratado');
  await expect(device.page.getByRole('group', { name: 'Não valeu' })).toContainText('Mancando');
  await device.tap('Entendi');
  await expect(device.getText('Conflitos')).toBeHidden();
});

test('asks for an update when the server refuses the protocol version', async ({ device }) => {
  await refuseProtocolVersion(device);

  await device.tap('Sincronização: Parada');

  await expect(device.getText('Atualize o Aboio')).toBeVisible();
});

test.describe('a change that the server refused', () => {
  let device;
  let member;

  test.beforeEach(async ({ openDevice, createMember, farm, pool }) => {
    member = await createMember('manager');
    device = await openDevice(member);
    await writeOffline(device, { farmId: farm.id, userId: member.id }, registerAndWeighAnimal);
    await addMember(pool, farm.id, member.id, 'finance');
    await device.tap('Sincronização');
    await device.goOnline();
    await expect(device.getText('Você não tem permissão')).toBeVisible();
  });

  test('is sent by a retry once the permission is back', async ({ farm, pool }) => {
    await addMember(pool, farm.id, member.id, 'manager');

    await device.tap('Tentar de novo');

    await expect(device.getText('Tudo em dia')).toBeVisible();
  });

  test('is discarded with its dependents after a confirmation that counts them', async () => {
    await device.tap('Descartar');
    await expect(device.getText('Ele e mais 1 registro')).toBeVisible();

    await device.tap('Descartar');

    await expect(device.getText('Tudo em dia')).toBeVisible();
  });
});
