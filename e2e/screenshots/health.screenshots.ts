import { insertAnimal } from '@dev/testing/herdFixtures.ts';

import { saveScreenshotsWithText } from '../support/devices.ts';
import { test } from '../support/fixtures.ts';
import { saveReportScreenshots, saveSectionScreenshots } from '../support/husbandryScreenshots.ts';
import { saveQueryStates, saveSubmitStates } from '../support/screenshots.ts';
import { setSubscriptionState } from '../support/teamScenarios.ts';

test('health of the demo farm', async ({ openDemoDevice }) => {
  const device = await openDemoDevice('tech');
  await device.openTab('Campo');
  await saveSectionScreenshots(device, 'health-field', 'Vacina de clostridioses');
  await saveQueryStates(device, 'health-due-dose', () => device.tap('Vacina de clostridioses'));
  await saveScreenshotsWithText(device, 'health-due-dose', 'Dose marcada');
  await device.tap('Voltar');

  await device.tap('Sanidade');
  await saveScreenshotsWithText(device, 'health-history', 'Doses pendentes');
  await device.tap('Vacinar ou tratar');
  await device.select('Lote', 'Recria 1');
  await device.select('Produto', 'Ivermectina 1%');
  await saveScreenshotsWithText(device, 'health-form', 'Não abater até');
  await device.tap('Voltar');
  await device.confirm('Descartar');
  await saveQueryStates(device, 'health-treatment', () => device.tap('Oxitetraciclina'));
  await saveScreenshotsWithText(device, 'health-treatment', 'Podridão de casco');
  await device.page
    .getByRole('button', { name: /^Brinco/ })
    .first()
    .click();
  await saveScreenshotsWithText(device, 'health-animal', 'Em carência');
  await device.tap('Voltar');
  await device.getText('Podridão de casco').waitFor();
  await device.tap('Voltar');
  await device.openTab('Carência');
  await saveScreenshotsWithText(device, 'health-withdrawals', 'animais em carência');
  await device.openTab('Produtos');
  await saveScreenshotsWithText(device, 'health-products', 'Abate: 35 dias');
  await device.tap('Voltar');

  await saveReportScreenshots(
    device,
    'health-report-treatments',
    'Vacinas e tratamentos',
    'Doses por produto',
  );
  await saveReportScreenshots(
    device,
    'health-report-withdrawals',
    'Animais em carência',
    'Em carência por lote',
  );
});

test('health states', async ({ nodePhone, openDevice }) => {
  test.slow();
  await insertAnimal(nodePhone, { tag: 'BBG 0834/25', entryDate: '2025-01-01' });
  await nodePhone.sync();
  const device = await openDevice();
  await device.openTab('Campo');
  await device.getText('Nada pendente').waitFor();
  await saveQueryStates(device, 'health', () => device.tap('Sanidade'));
  await saveScreenshotsWithText(device, 'health-empty', 'Nenhuma aplicação');
  await device.openTab('Carência');
  await saveScreenshotsWithText(device, 'health-withdrawals-empty', 'Nenhum animal em carência');
  await device.openTab('Produtos');
  await saveScreenshotsWithText(device, 'health-products-empty', 'Nenhum produto');
  await device.tap('Novo produto');
  await device.fill('Nome', 'Ivermectina 1%');
  await device.choose('Vermífugo');
  await device.fill('Carência de abate', '35');
  await device.fill('Carência do leite', '35');
  await device.saveScreenshots('health-product-form');
  await device.confirm('Salvar');

  await device.openTab('Aplicações');
  await device.tap('Vacinar ou tratar');
  await device.tap('Salvar aplicação');
  await saveScreenshotsWithText(device, 'health-form-invalid', 'Confira os campos');
  await device.choose('Animais escolhidos');
  await device.tap('Animais');
  await device.tap('Selecionar todos');
  await device.tap('Concluir');
  await device.select('Produto', 'Ivermectina 1%');
  await saveSubmitStates(device, 'health-form', () => device.tap('Salvar aplicação'));
  await device.tap('Salvar aplicação');
  await device.openTab('Carência');
  await saveScreenshotsWithText(device, 'health-saved', '1 animal em carência');
  await device.tap('Voltar');

  await device.tap('Iniciar');
  await device.tap('Começar');
  await device.tap('Vacinar ou tratar');
  await device.select('Produto', 'Ivermectina 1%');
  await saveScreenshotsWithText(device, 'health-session-form', 'Não abater até');
  await device.tap('Salvar aplicação');
  await saveScreenshotsWithText(device, 'health-chute', 'Aplicar outro produto');
  await device.tap('Voltar');

  await device.tap('Sanidade');
  await device.getText('Histórico').waitFor();
  await setSubscriptionState(device, 'expire');
  await device.page.getByRole('button', { name: 'Vacinar ou tratar' }).waitFor({ state: 'hidden' });
  await device.saveScreenshots('health-read-only');
});
