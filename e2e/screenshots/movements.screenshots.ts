import { test } from '../support/fixtures.ts';
import { createSmallRanch } from '../support/ranchScenarios.ts';
import { saveQueryStates, saveSubmitStates } from '../support/screenshots.ts';
import { createSeededRanch } from './createSeededRanch.ts';

test('movement history', async ({ nodePhone, openDevice }) => {
  await createSeededRanch(nodePhone);
  const device = await openDevice();
  await device.openTab('Campo');
  await device.page.getByRole('group', { name: 'Legenda' }).scrollIntoViewIfNeeded();
  await device.saveScreenshots('movement-shortcuts');
  await saveQueryStates(device, 'movement-history', () => device.tap('Histórico'));
  await device.saveScreenshots('movement-history');
  await device.select('Motivo', 'Compra');
  const purchaseRow = device.page.getByRole('button', { name: /^Compra/ }).first();
  await purchaseRow.waitFor();
  await saveQueryStates(device, 'movement-detail', () => purchaseRow.click());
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
  await device.tap('Confirmar transferência');
  await device.getText('Escolha o piquete ou o lote').waitFor();
  await device.saveScreenshots('movement-form-errors');
  await device.tap('Piquete de destino');
  await device.saveScreenshots('movement-destinations');
  await device.choose('Pasto 2');
  await device.getText('Acima da capacidade').waitFor();
  await device.saveScreenshots('movement-form-transfer');
  await device.tap('Confirmar transferência');
  await device.getText('Continuar assim').waitFor();
  await device.saveScreenshots('movement-capacity-warning');
  await saveSubmitStates(device, 'movement-form', () => device.confirm('Continuar assim'));
  await device.tap('Confirmar transferência');
  await device.confirm('Continuar assim');
  await device.page.getByTestId('movement-row').click();
  await device.getText('Piquete de origem').waitFor();
  await device.saveScreenshots('movement-saved');

  await device.tap('Corrigir a data');
  await device.page.locator('input[type=date]').fill('2025-06-10');
  await device.tap('Confirmar');
  await device.getText('Mudar a data para').waitFor();
  await device.saveScreenshots('movement-date-correction');
  await device.confirm('Cancelar');
  await device.tap('Desfazer movimentação');
  await device.saveScreenshots('movement-undo');
  await device.confirm('Cancelar');

  await device.tap('Voltar');
  await device.select('Motivo', 'Venda');
  await device.getText('com estes filtros').waitFor();
  await device.saveScreenshots('movement-history-no-results');
  await device.tap('Nova movimentação');
  await device.tap('Registrar venda');
  await device.openTab('Lote todo');
  await device.select('Lote', 'Cria');
  await device.pickDate('Data', '2025-03-05');
  await device.tap('Salvar sem preço');
  await device.getText('Há registros depois').waitFor();
  await device.saveScreenshots('movement-backdating-warning');
});
