import { test } from '../support/fixtures.ts';
import { createSmallRanch } from '../support/ranchScenarios.ts';

test('movement history', async ({ openDemoDevice }) => {
  const device = await openDemoDevice();
  await device.openTab('Campo');
  await device.page.getByRole('group', { name: 'Legenda' }).scrollIntoViewIfNeeded();
  await device.saveScreenshots('movement-shortcuts');
  await device.tap('Histórico');
  await device.page.getByTestId('movement-row').first().waitFor();
  await device.saveScreenshots('movement-history');
  await device.select('Motivo', 'Compra');
  await device.page
    .getByRole('button', { name: /^Compra/ })
    .first()
    .click();
  await device.getText('Animais comprados').waitFor();
  await device.saveScreenshots('movement-detail');
  await device.tap('Desfazer movimentação');
  await device.saveScreenshots('movement-undo-entry');
});

test('movement forms', async ({ nodePhone, openDevice }) => {
  await createSmallRanch(nodePhone);
  const device = await openDevice();
  await device.openTab('Campo');
  await device.tap('Histórico');
  await device.getText('Nenhuma movimentação').waitFor();
  await device.saveScreenshots('movement-history-empty');

  for (const [label, name] of [
    ['compra', 'purchase'],
    ['venda', 'sale'],
    ['nascimento', 'birth'],
    ['morte', 'death'],
  ]) {
    await device.tap('Nova movimentação');
    await device.tap(`Registrar ${label}`);
    await device.saveScreenshots(`movement-form-${name}`);
    await device.tap('Voltar');
  }

  await device.tap('Nova movimentação');
  await device.saveScreenshots('movement-reasons');
  await device.tap('Mover animais');
  await device.openTab('Lote todo');
  await device.select('Lote', 'Cria');
  await device.select('Piquete de destino', 'Pasto 2');
  await device.getText('Acima da capacidade').waitFor();
  await device.saveScreenshots('movement-form-transfer');
  await device.tap('Confirmar transferência');
  await device.getText('Continuar assim').waitFor();
  await device.saveScreenshots('movement-capacity-warning');
});
