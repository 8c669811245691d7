import { addMember } from '@dev/server/testAccounts.ts';

import { expect, test } from '../support/fixtures.ts';
import { saveQueryStates } from '../support/screenshots.ts';
import {
  createNotesConflict,
  refuseProtocolVersion,
  registerAndWeighAnimal,
} from '../support/syncScenarios.ts';
import { writeOffline } from '../support/writeOffline.ts';

test('first download', async ({ launchDevice, owner, farm }) => {
  const device = await launchDevice();
  const heldRoute = new Promise((resolve) => void device.page.route('**/sync/pull*', resolve));
  await device.signIn(owner);
  await device.tap(farm.name);
  await expect(device.getText('Baixando a fazenda')).toBeVisible();
  await device.saveScreenshots('farm-download');

  await (await heldRoute).abort();
  await expect(device.getText('Falta baixar a fazenda')).toBeVisible();
  await device.saveScreenshots('farm-download-stopped');
});

test('sync status', async ({ device, nodePhone }) => {
  await saveQueryStates(device, 'sync', () => device.tap('Sincronização'));
  await expect(device.getText('Tudo em dia')).toBeVisible();
  await device.saveScreenshots('sync-synced');

  await createNotesConflict(device, nodePhone);
  await device.tap('Sincronização');
  await expect(device.getText('Conflitos')).toBeVisible();
  await device.saveScreenshots('sync-conflict');

  await device.tap('Entendi');
  await refuseProtocolVersion(device);
  await expect(device.getText('Atualize o Aboio')).toBeVisible();
  await device.saveScreenshots('sync-update-required');
});

test('unsent changes', async ({ openDevice, createMember, farm, pool }) => {
  const member = await createMember('manager');
  const device = await openDevice(member);
  await writeOffline(device, { farmId: farm.id, userId: member.id }, registerAndWeighAnimal);
  await device.tap('Sincronização');
  await expect(device.getText('Aguardando envio')).toBeVisible();
  await device.saveScreenshots('sync-offline');

  await addMember(pool, farm.id, member.id, 'finance');
  await device.goOnline();
  await expect(device.getText('Não enviados')).toBeVisible();
  await device.saveScreenshots('sync-failed');

  await device.tap('Descartar');
  await expect(device.getText('Descartar este registro?')).toBeVisible();
  await device.saveScreenshots('sync-discard');
});
