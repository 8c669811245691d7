import { API_URL } from '../support/environment.ts';
import { expect, test } from '../support/fixtures.ts';

test('sign-in', async ({ launchDevice, owner }) => {
  const device = await launchDevice();
  await device.saveScreenshots('sign-in');

  await device.tap('Entrar');
  await device.saveScreenshots('sign-in-invalid');

  await device.signIn({ ...owner, password: 'senha-errada' });
  await expect(device.getText('E-mail ou senha incorretos')).toBeVisible();
  await device.saveScreenshots('sign-in-refused');

  await device.runControl('subscription.deactivate');
  await device.signIn(owner);
  await expect(device.getText('Assinatura inativa')).toBeVisible();
  await device.saveScreenshots('sign-in-inactive');

  await device.goOffline();
  await device.tap('Entrar');
  await expect(device.getText('sem conexão')).toBeVisible();
  await device.saveScreenshots('sign-in-offline');
});

test('first farm', async ({ launchDevice, owner }) => {
  const device = await launchDevice(owner);
  await expect(device.getText('crie a primeira')).toBeVisible();
  await device.saveScreenshots('farm-picker-empty');

  await device.tap('Nova fazenda');
  await device.saveScreenshots('new-farm');

  await device.fill('Nome da fazenda', 'Fazenda Boa Vista');
  await device.tap('Criar fazenda');
  await device.saveScreenshots('new-farm-invalid');

  await device.tap('Estado');
  await device.saveScreenshots('new-farm-state');

  await device.choose('Acre (AC)');
  await device.fill('Cidade', 'Xapuri');
  await device.fill('Área total', '850');
  await device.goOffline();
  await device.tap('Criar fazenda');
  await expect(device.getText('sem conexão')).toBeVisible();
  await device.saveScreenshots('new-farm-offline');
  await device.tap('Voltar');
  await device.saveScreenshots('new-farm-discard');

  await device.launch();
  await expect(device.getText('Não foi possível carregar')).toBeVisible();
  await device.saveScreenshots('farm-picker-offline');
  await device.goOnline();
  await device.page.route(`${API_URL}/**`, () => {});
  await device.tap('Tentar de novo');
  await device.saveScreenshots('farm-picker-loading');
});

test('open farm', async ({ device }) => {
  await device.tap('Fazenda aberta');
  await device.saveScreenshots('farm-switcher');

  await device.tap('Fechar');
  await device.openTab('Mais');
  await device.saveScreenshots('more');

  await device.tap('Sair');
  await device.saveScreenshots('sign-out');

  await device.tap('Cancelar');
  await device.tap('Trocar de fazenda');
  await device.saveScreenshots('farm-picker');

  await device.runControl('database.failOpen');
  await device.launch();
  await device.saveScreenshots('database-failure');
});
