import { randomUUID } from 'node:crypto';

import { createAccount } from '@dev/server/testAccounts.ts';
import { signInToApi } from '@dev/testing/apiSession.ts';

import { API_URL } from './support/environment.ts';
import { expect, test } from './support/fixtures.ts';

test('a new account creates its first farm and sees the empty herd', async ({
  launchDevice,
  owner,
}) => {
  const device = await launchDevice();
  await device.signIn(owner);
  await expect(device.getText('Nenhuma fazenda — crie a primeira')).toBeVisible();

  await device.tap('Nova fazenda');
  await device.fill('Nome da fazenda', 'Fazenda Teste');
  await device.fill('Cidade', 'Coxim');
  await device.select('Estado', 'Mato Grosso do Sul (MS)');
  await device.fill('Área total', '1.250,5');
  await device.tap('Criar fazenda');

  await expect(device.getText('Seu rebanho começa aqui')).toBeVisible();
  await expect(device.getText('Fazenda Teste')).toBeVisible();
});

test('sign-in refuses a wrong password', async ({ launchDevice, owner }) => {
  const device = await launchDevice();

  await device.signIn({ ...owner, password: 'senha-errada' });

  await expect(device.getText('E-mail ou senha incorretos.')).toBeVisible();
});

test('sign-in reports an unreachable server', async ({ launchDevice, owner }) => {
  const device = await launchDevice();
  await device.blockServer();

  await device.signIn(owner);

  await expect(device.getText('sem conexão')).toBeVisible();
});

test('sign-in stops an account with no subscription', async ({ launchDevice, pool }) => {
  const device = await launchDevice();

  await device.signIn(await createAccount(pool, { expiresAt: null }));

  await expect(device.getText('Assinatura inativa — contrate no site')).toBeVisible();
});

test('a relaunch with the server unreachable opens the herd', async ({ device }) => {
  await device.blockServer();

  await device.launch();

  await expect(device.getText('Seu rebanho começa aqui')).toBeVisible();
  await expect(device.syncBadge).toContainText('offline');
});

test('a user who signed out can sign in and open the farm again', async ({ device, owner }) => {
  await device.signOut();

  await device.signIn(owner);
  await device.tap('Fazenda Teste');

  await expect(device.getText('Seu rebanho começa aqui')).toBeVisible();
});

test('the header switches to another farm', async ({ openDevice, owner }) => {
  const session = await signInToApi(API_URL, owner);
  await session.createFarm({
    id: randomUUID(),
    name: 'Sítio do Leite',
    city: 'Castro',
    state: 'PR',
    areaHa: 40,
  });
  const device = await openDevice();

  await device.tap('Fazenda aberta');
  await device.choose('Sítio do Leite');

  await expect(
    device.page.getByRole('button', { name: 'Fazenda aberta: Sítio do Leite' }),
  ).toBeVisible();
});

test('leaving the farm form asks before it discards what was typed', async ({
  launchDevice,
  owner,
}) => {
  const device = await launchDevice(owner);
  await device.tap('Nova fazenda');
  await device.fill('Nome da fazenda', 'Santa Fé');

  await device.tap('Voltar');
  await device.tap('Continuar editando');

  await expect(device.page.getByRole('textbox', { name: 'Nome da fazenda' })).toHaveValue(
    'Santa Fé',
  );
});
