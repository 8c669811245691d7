import { insertCow } from '@dev/testing/husbandryFixtures.ts';

import { saveScreenshotsWithText } from '../support/devices.ts';
import { test } from '../support/fixtures.ts';
import { openAnimal, searchHerd } from '../support/herdSteps.ts';
import { saveReportScreenshots, saveSectionScreenshots } from '../support/husbandryScreenshots.ts';
import { saveQueryStates, saveSubmitStates } from '../support/screenshots.ts';
import { setSubscriptionState } from '../support/teamScenarios.ts';

test('breeding of the demo dairy', async ({ openDemoDevice }) => {
  const device = await openDemoDevice('tech', 'Sítio Três Ipês');
  await device.goOffline();
  await openAnimal(device, '101');
  await saveSectionScreenshots(device, 'breeding-animal', 'Último parto');
  await saveQueryStates(device, 'breeding-event', () => device.tap('Inseminação'));
  await saveScreenshotsWithText(device, 'breeding-event', 'Touro ou sêmen');

  await device.launch();
  await saveReportScreenshots(
    device,
    'breeding-report-calvings',
    'Partos previstos',
    'Partos por mês',
  );
  await saveReportScreenshots(
    device,
    'breeding-report-rate',
    'Taxa de prenhez',
    'Prenhez por lote',
  );

  await device.openTab('Campo');
  await device.tap('Reprodução');
  await saveScreenshotsWithText(device, 'breeding-list', '24 matrizes');
  await device.tap('Toque');
  await device.page.getByRole('button', { name: 'Prenha de quantos dias?' }).first().click();
  await saveScreenshotsWithText(device, 'breeding-check-days', 'Contar da última cobertura');
  await device.confirm('90');
  await device.page.getByRole('radio', { name: 'Vazia' }).nth(1).click();
  await saveScreenshotsWithText(device, 'breeding-check', '50%');
  await device.tap('Voltar');
  await device.tap('Registrar');
  await device.choose('Toque');
  await device.tap('Salvar');
  await saveScreenshotsWithText(device, 'breeding-form-errors', 'Marque se está prenha');
  await device.choose('Inseminação');
  await device.tap('Matrizes');
  await device.tap('Selecionar todos');
  await device.tap('Concluir');
  await device.tap('Salvar');
  await saveScreenshotsWithText(device, 'breeding-form-review', 'estão prenhas');
  await device.confirm('Cancelar');
  await device.choose('Parto');
  await saveScreenshotsWithText(device, 'breeding-form-calving', 'Brinco da cria');
  await device.tap('Mãe');
  await device.tap('Brinco 101');
  await device.choose('Fêmea');
  await saveSubmitStates(device, 'breeding-form', () => device.tap('Salvar'));
  await device.fill('Brinco da cria', '102');
  await device.tap('Salvar');
  await saveSectionScreenshots(device, 'breeding-form-duplicate-tag', 'já está em outro animal');
});

test('breeding states', async ({ nodePhone, device }) => {
  await device.openTab('Campo');
  await device.getText('Nada pendente').waitFor();
  await saveQueryStates(device, 'breeding', () => device.tap('Reprodução'));
  await saveScreenshotsWithText(device, 'breeding-empty', 'Cadastre vacas');

  await insertCow(nodePhone, { tag: 'BBG 0834/25', name: 'Estrela da Manhã' });
  await nodePhone.sync();
  await device.sync();
  await device.getText('1 matriz').waitFor();
  await saveQueryStates(device, 'breeding-check', () => device.tap('Toque'));
  await device.choose('Prenha');
  await saveScreenshotsWithText(device, 'breeding-check-long-tag', '100%');
  await device.tap('Voltar');
  await searchHerd(device, '999');
  await saveScreenshotsWithText(device, 'breeding-no-results', 'Nada encontrado');
  await device.tap('Limpar filtros');

  await setSubscriptionState(device, 'expire');
  await device.page.getByRole('button', { name: 'Registrar' }).waitFor({ state: 'hidden' });
  await saveScreenshotsWithText(device, 'breeding-read-only', 'Parto sem previsão');
});
