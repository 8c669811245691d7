import { insertLot } from '@dev/testing/herdFixtures.ts';
import { insertCow } from '@dev/testing/husbandryFixtures.ts';

import { saveScreenshotsWithText } from '../support/devices.ts';
import { test } from '../support/fixtures.ts';
import { openAnimal, searchHerd } from '../support/herdSteps.ts';
import { saveReportScreenshots, saveSectionScreenshots } from '../support/husbandryScreenshots.ts';
import { saveQueryStates, saveSubmitStates } from '../support/screenshots.ts';
import { setSubscriptionState } from '../support/teamScenarios.ts';

test('milk of the demo dairy', async ({ openDemoDevice }) => {
  const device = await openDemoDevice('tech', 'Sítio Três Ipês');
  await device.goOffline();
  await openAnimal(device, '101');
  await saveSectionScreenshots(device, 'milk-animal', 'Anotar ordenha');
  await device.tap('Anotar ordenha');
  await device.fill('Litros', '12,5');
  await device.confirm('Salvar e próxima');
  await device.page.getByRole('dialog', { name: 'Brinco 102' }).waitFor();
  await device.fill('Litros', '8');
  await device.confirm('Salvar e próxima');
  await saveScreenshotsWithText(device, 'milk-entry', 'Descartar leite até');
  await device.confirm('Fechar');
  await device.saveScreenshots('milk-list');
  await device.tap('Total do tanque');
  await device.fill('Litros', '412');
  await device.saveScreenshots('milk-tank');

  await device.launch();
  await saveReportScreenshots(device, 'milk-report-days', 'Leite por dia', 'Litros por dia');
  await saveReportScreenshots(device, 'milk-report-cows', 'Leite por vaca', 'Vacas medidas');
});

test('milk states', async ({ nodePhone, openDevice }) => {
  const lotId = await insertLot(nodePhone, { purpose: 'leite' });
  await nodePhone.sync();
  const device = await openDevice();
  await device.openTab('Campo');
  await device.getText(/^Leite$/).waitFor();
  await saveQueryStates(device, 'milk', () => device.tap('Leite'));
  await saveScreenshotsWithText(device, 'milk-empty', 'Nenhuma vaca em lactação');

  await insertCow(nodePhone, { tag: 'BBG 0834/25', name: 'Estrela da Manhã', lotId });
  await nodePhone.sync();
  await device.sync();
  await searchHerd(device, '999');
  await saveScreenshotsWithText(device, 'milk-no-results', 'Nada encontrado');
  await searchHerd(device, '');
  await device.tap('BBG 0834/25');
  await device.fill('Litros', '125');
  await device.confirm('Salvar');
  await saveScreenshotsWithText(device, 'milk-entry-invalid', 'de 0 a 60 litros');
  await device.fill('Litros', '12,5');
  await saveSubmitStates(device, 'milk-entry', () => device.confirm('Salvar'));
  await device.confirm('Salvar');
  await device.getText('1 de 1').waitFor();

  await setSubscriptionState(device, 'expire');
  await device.page.getByRole('button', { name: 'Total do tanque' }).waitFor({ state: 'hidden' });
  await device.saveScreenshots('milk-read-only');
});
