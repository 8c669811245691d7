import { readFile } from 'node:fs/promises';

import { read, utils } from 'xlsx';

import { insertAnimal } from '@dev/testing/herdFixtures.ts';

import { expect, test } from './support/fixtures.ts';
import { enableBiometrics, openMoreItem, setSubscriptionState } from './support/teamScenarios.ts';

test('a launch falls back from biometrics to the password, offline', async ({ device, owner }) => {
  const herdTab = device.page.getByRole('tab', { name: 'Rebanho' });
  await enableBiometrics(device, owner);
  await device.runControl('biometrics.reject');
  await device.goOffline();
  await device.launch();

  await device.fill('Senha', 'errada');
  await device.tap('Desbloquear');
  await expect(device.getText('Senha incorreta')).toBeVisible();
  await expect(herdTab).toBeHidden();

  await device.fill('Senha', owner.password);
  await device.tap('Desbloquear');
  await expect(herdTab).toBeVisible();
});

test('five minutes in the background lock the app over a half-filled form', async ({
  device,
  owner,
}) => {
  const passwordField = device.page.getByRole('textbox', { name: 'Nova senha' });
  await enableBiometrics(device, owner);
  await device.tap('Alterar senha');
  await passwordField.fill('pela metade');
  await device.runControl('biometrics.reject');

  await device.runControl('lifecycle.background');
  await device.page.clock.setSystemTime(Date.now() + 301_000);
  await device.runControl('lifecycle.foreground');
  await expect(device.getText('A biometria não foi reconhecida')).toBeVisible();
  await device.runControl('biometrics.accept');
  await device.tap('Usar biometria');

  await expect(passwordField).toHaveValue('pela metade');
  // The context's clock cannot be restored, so no other test may reuse it.
  await device.page.context().close();
});

test('an expired subscription leaves the farm read-only, with export', async ({
  nodePhone,
  openDevice,
}) => {
  await insertAnimal(nodePhone, { tag: '007', entryDate: '2026-01-10' });
  await nodePhone.sync();
  const device = await openDevice();

  await setSubscriptionState(device, 'expire');

  await expect(device.getText(/Somente leitura por mais \d dias/)).toBeVisible();
  await expect(device.page.getByRole('button', { name: 'Cadastrar' })).toBeHidden();
  await openMoreItem(device, 'Exportar dados');
  const download = device.page.waitForEvent('download');
  await device.tap('Exportar tudo');
  const workbook = read(await readFile(await (await download).path()));
  expect(utils.sheet_to_json(workbook.Sheets.Animal)).toMatchObject([{ Brinco: '007' }]);
});

test('a locked farm opens again after renewal', async ({ device }) => {
  const herdTab = device.page.getByRole('tab', { name: 'Rebanho' });
  await setSubscriptionState(device, 'lock');
  await expect(device.getText('Fazenda bloqueada')).toBeVisible();
  await expect(herdTab).toBeHidden();

  await device.runControl('subscription.activate');
  await device.tap('Verificar assinatura');

  await expect(herdTab).toBeVisible();
});

test('deleting the account signs out and deletes its farm', async ({
  device,
  owner,
  farm,
  pool,
}) => {
  await openMoreItem(device, 'Privacidade');
  await device.tap('Excluir conta');
  await device.fill('Sua senha', owner.password);
  await device.tap('Excluir minha conta');
  await device.confirm('Excluir');

  await expect(device.getText('Sua conta foi excluída')).toBeVisible();
  expect((await pool.query('SELECT FROM farms WHERE id = $1', [farm.id])).rowCount).toBe(0);
});
