import { test } from '../support/fixtures.ts';
import { openAnimal } from '../support/herdSteps.ts';
import { createSmallRanch } from '../support/ranchScenarios.ts';

async function saveHerdScreens(device, suffix) {
  await device.getText('Peso médio').waitFor();
  await device.saveScreenshots(`herd-${suffix}`);
  await openAnimal(device, '1');
  await device.getText('Movimentos').waitFor();
  await device.saveScreenshots(`animal-${suffix}`);

  for (const [tab, row, name] of [
    ['Piquetes', 'Pasto 1', 'paddock'],
    ['Lotes', 'Cria', 'lot'],
  ]) {
    await device.tap('Voltar');
    await device.openTab(tab);
    await device.tap(row);
    await device.getText('Ver os animais').waitFor();
    await device.saveScreenshots(`${name}-${suffix}`);
  }
}

test.beforeEach(({ nodePhone }) => createSmallRanch(nodePhone));

test('a member who may only view the herd', async ({ openDevice, createMember }) => {
  await saveHerdScreens(await openDevice(await createMember('tech')), 'view-only');
});

test('an expired subscription', async ({ device }) => {
  await device.runControl('subscription.expire');
  await device.launch();
  await device.getText('Assinatura vencida').waitFor();
  await saveHerdScreens(device, 'read-only');

  await device.tap('Voltar');
  await device.openTab('Mais');
  await device.tap('Importar planilha');
  await device.saveScreenshots('import-read-only');
});
