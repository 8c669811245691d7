import { randomUUID } from 'node:crypto';

import { entryTable } from '@aboio/domain/finance';

import { buildCreate } from '@dev/server/__tests__/operations.ts';
import { TestDevice } from '@dev/server/__tests__/TestDevice.ts';
import { createAccount } from '@dev/server/testAccounts.ts';
import { signInToApi } from '@dev/testing/apiSession.ts';
import { insertRow } from '@dev/testing/herdFixtures.ts';

import { createSyncTransport } from '@/api/syncTransport';
import { getFarmToday } from '@/database/farms';

import { API_URL } from './support/environment.ts';
import { expect, test } from './support/fixtures.ts';
import { createInviteCode, openMoreItem } from './support/teamScenarios.ts';

async function insertSyncedEntry(nodePhone) {
  const entry = {
    kind: 'payable',
    description: 'Sal mineral',
    amountCents: 400_000,
    dueDate: await getFarmToday(nodePhone),
  } as const;
  await insertRow(nodePhone, entryTable, entry);
  await nodePhone.sync();
  return entry;
}

test('a member without finance has no Finanças tab and is refused by the server', async ({
  nodePhone,
  createMember,
  openDevice,
  farm,
}) => {
  const entry = await insertSyncedEntry(nodePhone);
  const member = await createMember('manager');
  const { client } = await signInToApi(API_URL, member);
  const directCaller = new TestDevice(createSyncTransport(client), farm.id, member.id);

  const device = await openDevice(member);

  await expect(device.page.getByRole('tab', { name: 'Rebanho' })).toBeVisible();
  await expect(device.page.getByRole('tab', { name: 'Finanças' })).toBeHidden();
  expect(await directCaller.pullRows('entries')).toEqual([]);
  expect(await directCaller.pushForOutcomes([buildCreate('entries', entry)])).toEqual([
    'forbidden',
  ]);
});

test('an invited worker creates an account from the shared message', async ({
  device,
  launchDevice,
}) => {
  await openMoreItem(device, 'Membros');
  await device.tap('Convidar');
  await device.fill('E-mail', `${randomUUID()}@aboio.test`);
  await device.tap('Criar convite');
  await device.tap('Compartilhar código');
  const message = String(await device.runControl('systemLinks.getLast'));

  const workerDevice = await launchDevice();
  await workerDevice.tap('Tenho um convite');
  await workerDevice.fill('Código do convite', message);
  await workerDevice.tap('Continuar');
  await workerDevice.fill('Seu nome', 'Peão');
  await workerDevice.fill('Crie uma senha', 'senha-do-peão');
  await workerDevice.tap('Criar conta e entrar');

  await expect(
    workerDevice.page.getByRole('button', { name: 'Fazenda aberta: Fazenda Teste' }),
  ).toBeVisible();
  await expect(workerDevice.page.getByRole('tab')).toHaveText([/Campo/, /Mais/]);
});

test('a signed-in user joins a farm with a code', async ({ owner, farm, pool, launchDevice }) => {
  const code = await createInviteCode(owner, farm.id, 'tecnico@aboio.test');
  const device = await launchDevice(await createAccount(pool));

  await device.tap('Tenho um convite');
  await device.fill('Código do convite', code);
  await device.tap('Entrar na fazenda');

  await expect(
    device.page.getByRole('button', { name: 'Fazenda aberta: Fazenda Teste' }),
  ).toBeVisible();
});

test("a granted permission brings its tab and its rows to the member's phone", async ({
  device,
  nodePhone,
  createMember,
  openDevice,
}) => {
  await insertSyncedEntry(nodePhone);
  const memberDevice = await openDevice(await createMember('manager'));

  await openMoreItem(device, 'Membros');
  await device.tap('Gerente');
  await device.page
    .getByRole('group', { name: 'Finanças' })
    .getByRole('tab', { name: 'Ver' })
    .click();
  await device.tap('Salvar permissões');
  await expect(device.getText('Permissões salvas')).toBeVisible();
  await memberDevice.sync();

  await memberDevice.openTab('Finanças');
  await expect(memberDevice.getText('Sal mineral')).toBeVisible();
});

test("removal shows the last sync and takes the farm off the member's phone", async ({
  device,
  createMember,
  openDevice,
}) => {
  const memberDevice = await openDevice(await createMember('manager'));

  await openMoreItem(device, 'Membros');
  await device.tap('Gerente');
  await device.tap('Remover da fazenda');
  await expect(device.page.getByRole('dialog')).toContainText('Última sincronização');
  await device.confirm('Remover');
  await expect(device.getText('1 pessoa')).toBeVisible();
  await memberDevice.runControl('lifecycle.foreground');

  await expect(memberDevice.getText('Seu acesso a uma fazenda foi encerrado')).toBeVisible();
  await expect(memberDevice.getText('Fazenda Teste')).toBeHidden();
});
