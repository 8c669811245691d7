import { addMember } from '@dev/server/testAccounts.ts';

import { expect, test } from './support/fixtures.ts';
import { refuseProtocolVersion, registerAndWeighAnimal } from './support/syncScenarios.ts';
import { writeOffline } from './support/writeOffline.ts';

test('lists the changes that wait for a connection', async ({ device, nodePhone }) => {
  await writeOffline(device, nodePhone, registerAndWeighAnimal);

  await device.tap('Sincronização: offline · 2');

  await expect(device.getText('Brinco BBG 0834/25 · 412,5 kg')).toBeVisible();
});

test('asks for an update when the server refuses the protocol version', async ({ device }) => {
  await refuseProtocolVersion(device);

  await device.tap('Sincronização: Parada');

  await expect(device.getText('Atualize o Aboio')).toBeVisible();
});

test('discards a refused change after a confirmation that counts its dependents', async ({
  openDevice,
  createMember,
  farm,
  pool,
}) => {
  const member = await createMember('manager');
  const device = await openDevice(member);
  await writeOffline(device, { farmId: farm.id, userId: member.id }, registerAndWeighAnimal);
  await addMember(pool, farm.id, member.id, 'finance');
  await device.tap('Sincronização');
  await device.goOnline();
  await expect(device.getText('Você não tem permissão')).toBeVisible();

  await device.tap('Descartar');
  await expect(device.getText('Ele e mais 1 registro')).toBeVisible();
  await device.confirm('Descartar');

  await expect(device.getText('Tudo em dia')).toBeVisible();
});
