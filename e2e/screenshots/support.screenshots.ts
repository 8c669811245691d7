import { insertLot } from '@dev/testing/herdFixtures.ts';

import { expect, test } from '../support/fixtures.ts';
import { saveQueryStates } from '../support/screenshots.ts';
import { openMoreItem } from '../support/teamScenarios.ts';

test('help', async ({ nodePhone, openDevice }) => {
  await insertLot(nodePhone);
  await nodePhone.sync();
  const device = await openDevice();
  await openMoreItem(device, 'Suporte');
  await expect(device.getText('1 de 7')).toBeVisible();
  await device.saveScreenshots('support');

  await device.page.getByRole('searchbox').fill('zebra');
  await device.saveScreenshots('support-no-results');

  await device.tap('Limpar busca');
  await device.tap('Primeiros passos');
  await device.saveScreenshots('support-first-steps');

  await device.tap('Faça uma pesagem');
  await device.saveScreenshots('support-article');

  await device.tap('Diagnóstico');
  await device.saveScreenshots('support-diagnostics');
});

test('privacy', async ({ device }) => {
  await openMoreItem(device, 'Privacidade');
  await device.saveScreenshots('privacy');

  await saveQueryStates(device, 'privacy-export', () => device.tap('Exportar dados'));
  await expect(device.getText('O que vai no arquivo')).toBeVisible();
  await device.saveScreenshots('privacy-export');

  await device.runControl('database.pause');
  await device.tap('Exportar tudo');
  await device.saveScreenshots('privacy-export-progress');
  await device.tap('Cancelar');
  await device.runControl('database.restore');

  await device.tap('Voltar');
  await device.tap('Excluir conta');
  await expect(device.getText('Não dá para desfazer')).toBeVisible();
  await device.saveScreenshots('privacy-deletion');

  await device.fill('Sua senha', 'senha-errada');
  await device.tap('Excluir minha conta');
  await expect(device.page.getByRole('dialog')).toBeVisible();
  await device.saveScreenshots('privacy-deletion-confirmation');

  await device.confirm('Cancelar');
  await device.tap('Voltar');
  await device.goOffline();
  await device.tap('Excluir conta');
  await expect(device.getText('Tentar de novo')).toBeVisible();
  await device.saveScreenshots('privacy-deletion-offline');
});

test('farm settings', async ({ device }) => {
  await openMoreItem(device, 'Dados da fazenda');
  await device.tap('Editar fazenda');
  await device.select('Estado', 'Mato Grosso (MT)');
  await device.saveScreenshots('farm-settings');

  await device.tap('Salvar');
  await expect(device.page.getByRole('group', { name: 'Fuso horário' })).toContainText(
    'Mato Grosso',
  );
  await device.saveScreenshots('farm-settings-saved');
});
