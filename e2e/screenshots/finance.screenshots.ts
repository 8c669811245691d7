import { addCalendarDays } from '@aboio/domain/calendar';

import {
  createLotLink,
  insertAccount,
  insertCashTransaction,
  insertEntry,
} from '@dev/testing/financeFixtures.ts';
import { insertAnimal, insertLot } from '@dev/testing/herdFixtures.ts';

import { getFarmToday } from '@/database/farms';
import { recordMovement } from '@/features/herd/services/recordMovement';

import { expect, test } from '../support/fixtures.ts';
import { saveQueryStates, saveSubmitStates } from '../support/screenshots.ts';
import { setSubscriptionState } from '../support/teamScenarios.ts';

/** Saves the screenshots once `text` shows. */
async function captureScreen(device, text, name) {
  await expect(device.getText(text).last()).toBeVisible();
  await device.saveScreenshots(`finance-${name}`);
}

test('demo farm', async ({ openDemoDevice }) => {
  test.slow();
  const device = await openDemoDevice('finance');
  await device.goOffline();

  await test.step('entries', async () => {
    await captureScreen(device, 'Vencidas', 'entries');
    await saveQueryStates(device, 'finance-entry', () => device.tap('Núcleo mineral · 2/3'));
    await captureScreen(device, 'Conta prevista', 'entry');
    await device.tap('Dar baixa');
    await device.fill('Valor da baixa', '1.500');
    await device.fill('Juros e multa', '32,50');
    await captureScreen(device, 'Baixa parcial', 'settlement');
    await saveSubmitStates(device, 'finance-settlement', () => device.tap('Confirmar baixa'));
    await device.tap('Confirmar baixa');
    await captureScreen(device, 'Falta pagar', 'entry-partial');
    await device.tap('Mais opções');
    await captureScreen(device, 'Lançar outra igual', 'entry-menu');
    await device.tap('Editar lançamento');
    await captureScreen(device, 'Alterar também', 'entry-edit');
    await device.tap('Voltar');
    await device.tap('Estornar');
    await captureScreen(device, 'Estornar esta baixa?', 'reversal');
    await device.confirm('Estornar');
    await device.tap('Voltar');
    await device.select('Situação', 'Quitadas');
    await captureScreen(device, /^Paga \d/, 'entries-paid');
    await device.page.getByRole('radio', { name: /^A receber/ }).click();
    await captureScreen(device, /^Recebida \d/, 'entries-received');
  });

  await test.step('cash', async () => {
    await device.openTab('Caixa');
    await captureScreen(device, 'Saldo final', 'cash');
    await device.tap('Período anterior');
    await device.select('Conta', 'Caixa da fazenda');
    await device.tap('Saque para o caixa');
    await captureScreen(device, 'Transferência não conta', 'transaction');
    await device.tap('Editar');
    await captureScreen(device, 'Entra em', 'transfer-form');
    await device.tap('Salvar');
    await expect(device.getText('Alterações salvas')).toBeVisible();
    await device.tap('Voltar');
  });

  await test.step('cost centres', async () => {
    await saveQueryStates(device, 'finance-cost-centres', () => device.openTab('Centros'));
    await captureScreen(device, 'Administração', 'cost-centres');
    await device.tap('Administração');
    await captureScreen(device, 'Contabilidade', 'cost-centre-items');
    await device.tap('Editar centro de custo');
    await captureScreen(device, 'Dentro de', 'cost-centre-form');
    await device.tap('Arquivar ou excluir');
    await captureScreen(device, 'Está em uso', 'cost-centre-archival');
    await device.confirm('Arquivar');
  });

  await test.step('accounts and trades', async () => {
    await device.openTab('Contas');
    await captureScreen(device, 'Contas da fazenda', 'accounts');
    await saveQueryStates(device, 'finance-trades', () => device.tap('Compras e vendas'));
    await captureScreen(device, 'Frigorífico', 'trades');
    await device.tap('Voltar');
    await device.tap('Lembretes');
    await device.page.getByRole('switch').click();
    await captureScreen(device, 'Próximo aviso', 'reminders');
    await device.runControl('notifications.deny');
    await device.runControl('lifecycle.foreground');
    await captureScreen(device, 'Notificações bloqueadas', 'reminders-denied');
    await device.tap('Voltar');
    await device.tap('Conta corrente');
    await captureScreen(device, 'Saldo final', 'account-statement');
    await device.tap('Editar conta');
    await captureScreen(device, 'Arquivar ou excluir', 'account-form');
  });
});

test('new farm', async ({ device }) => {
  await saveQueryStates(device, 'finance-entries', () => device.openTab('Finanças'));
  await captureScreen(device, 'Nenhum lançamento ainda', 'empty');
  await device.openTab('Centros');
  await captureScreen(device, 'Administração', 'cost-centres-empty');
  await device.openTab('Contas');
  await device.tap('Compras e vendas');
  await captureScreen(device, 'Nenhuma compra ou venda', 'trades-empty');
  await device.tap('Voltar');
  await saveQueryStates(device, 'finance-cash', () => device.openTab('Caixa'));
  await captureScreen(device, 'Nenhum movimento no mês', 'cash-empty');

  await device.tap('Lançar');
  await captureScreen(device, 'Despesa à vista', 'add-menu');
  await device.tap('Despesa à vista');
  await device.tap('Salvar');
  await captureScreen(device, 'Preencha este campo.', 'cash-form-errors');
  await device.tap('Voltar');
  await device.openTab('Lançamentos');
  await device.tap('Lançar');
  await device.tap('Conta a pagar');
  await device.fill('Descrição', 'Sal mineral');
  await device.fill('Valor', '1.000');
  await device.choose('Parcelada');
  await captureScreen(device, 'A primeira de', 'entry-form');
  await saveSubmitStates(device, 'finance-entry-form', () => device.tap('Salvar'));
  await device.tap('Salvar');
  await captureScreen(device, '3 lançamentos salvos', 'entry-saved');

  await device.tap('Sal mineral · 1/3');
  await device.tap('Mais opções');
  await device.tap('Cancelar este e os próximos');
  await captureScreen(device, 'Reabrir lançamento', 'entry-cancelled');
  await device.tap('Voltar');
  await captureScreen(device, 'Nada a pagar', 'entries-none-open');
});

test('trade and warnings', async ({ nodePhone, openDevice }) => {
  const date = await getFarmToday(nodePhone);
  const lotId = await insertLot(nodePhone);
  const registration = { lotId, entryDate: addCalendarDays(date, -60) };
  const animalIds = [
    await insertAnimal(nodePhone, { ...registration, weightKg: 540 }),
    await insertAnimal(nodePhone, registration),
  ];
  await insertAnimal(nodePhone, { ...registration, tag: '1234' });
  await recordMovement(nodePhone, { animalIds, reason: 'sale', date });
  await insertEntry(nodePhone, {
    description: 'Financiamento do confinamento novo',
    amountCents: 1_234_567_890,
    dueDate: date,
  });
  const entryId = await insertEntry(nodePhone, {
    dueDate: registration.entryDate,
    ...createLotLink(lotId),
  });
  await insertCashTransaction(nodePhone, {
    accountId: await insertAccount(nodePhone),
    entryId,
    amountCents: -500_000,
    date,
  });
  await nodePhone.sync();
  const device = await openDevice();

  await device.openTab('Finanças');
  await captureScreen(device, 'sem preço', 'warnings');
  await device.tap('1 conta baixada a mais');
  await device.tap('Sal mineral');
  await captureScreen(device, 'As baixas passam', 'entry-overpaid');
  await device.tap('Voltar');
  await device.page.getByRole('checkbox', { name: 'Buscar' }).click();
  await device.page.getByRole('searchbox', { name: /^Descrição/ }).fill('trator');
  await captureScreen(device, 'Nada encontrado', 'no-results');

  await device.tap('Limpar filtros');
  await device.tap('1 compra ou venda sem preço');
  await captureScreen(device, 'Informar preço', 'trades-unpriced');
  await device.tap('Venda de 2 animais');
  await device.fill('Preço da arroba', '320');
  await captureScreen(device, 'R$ 11.520,00', 'trade-form');
  await device.tap('Salvar venda');
  await device.tap('Alterar preço');
  await device.fill('Descontos', '172,80');
  await device.fill('Comprador', 'Frigorífico regional');
  await device.tap('Salvar venda');
  await captureScreen(device, 'Valor bruto', 'trade');
  await device.tap('Excluir preço');
  await captureScreen(device, 'Excluir este preço?', 'trade-deletion');

  await device.launch();
  await device.page.getByRole('button', { name: /1234/ }).click();
  await device.getText('Ver lançamentos').scrollIntoViewIfNeeded();
  await captureScreen(device, 'Custo acumulado', 'animal-section');
  await saveQueryStates(device, 'finance-animal-items', () => device.tap('Ver lançamentos'));
  await captureScreen(device, 'Nenhum lançamento', 'animal-items-empty');
  await device.tap('Voltar');
  await device.tap('Voltar');
  await device.openTab('Lotes');
  await device.tap('Engorda 1');
  await device.getText('Resultado do lote').scrollIntoViewIfNeeded();
  await captureScreen(device, 'Resultado do lote', 'lot-section');
  await device.tap('Ver lançamentos');
  await captureScreen(device, 'Sal mineral', 'lot-items');

  await device.launch();
  await device.openTab('Finanças');
  await setSubscriptionState(device, 'expire');
  await captureScreen(device, 'Somente leitura', 'entries-read-only');
  await device.tap('Financiamento');
  await captureScreen(device, 'Vencimento', 'entry-read-only');
});
