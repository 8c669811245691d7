import { addCalendarDays } from '@aboio/domain/calendar';

import { insertAccount, insertEntry, listStatementCents } from '@dev/testing/financeFixtures.ts';
import { insertAnimal } from '@dev/testing/herdFixtures.ts';

import { getFarmToday } from '@/database/farms';

import { expect, test } from './support/fixtures.ts';

test('settling an overdue payable offline records a transaction and lowers the balance', async ({
  nodePhone,
  openDevice,
}) => {
  const accountId = await insertAccount(nodePhone, { openingBalanceCents: 1_000_000 });
  const dueDate = addCalendarDays(await getFarmToday(nodePhone), -1);
  await insertEntry(nodePhone, { amountCents: 400_000, dueDate });
  await nodePhone.sync();
  const device = await openDevice();
  await device.goOffline();

  await device.openTab('Finanças');
  await expect(device.getText('Venceu ontem')).toBeVisible();
  await device.tap('Dar baixa');
  await device.select('Conta', 'Conta corrente');
  await device.tap('Confirmar baixa');

  await expect(device.page.getByRole('group', { name: 'Saldo em 2 contas' })).toContainText(
    'R$ 6.000,00',
  );
  await device.openTab('Caixa');
  await expect(device.page.getByRole('button', { name: /^Sal mineral/ })).toContainText(
    '−R$ 4.000,00',
  );
  await device.goOnline();
  await device.sync();
  await nodePhone.sync();
  expect(await listStatementCents(nodePhone, accountId)).toEqual([-400_000]);
});

test('a bill in installments keeps what was typed until its amount is valid', async ({
  device,
}) => {
  await device.openTab('Finanças');
  await device.tap('Lançar');
  await device.tap('Conta a pagar');
  await device.fill('Descrição', 'Arame');
  await device.fill('Valor', '0');
  await device.choose('Parcelada');
  await device.tap('Salvar');
  await expect(device.getText('O valor precisa ser maior que zero.')).toBeVisible();

  await device.fill('Valor', '1.000,00');
  await device.tap('Salvar');

  await expect(device.page.getByRole('button', { name: /^Arame · 1\/3/ })).toContainText(
    'R$ 333,34',
  );
});

test('a sale priced per arroba creates its receivable', async ({ nodePhone, openDevice }) => {
  await insertAnimal(nodePhone, {
    tag: '1234',
    weightKg: 540,
    entryDate: await getFarmToday(nodePhone),
  });
  await nodePhone.sync();
  const device = await openDevice();

  await device.page.getByRole('button', { name: /1234/ }).click();
  await device.tap('Mover');
  await device.openTab('Venda');
  await device.tap('Informar preço');
  await device.fill('Preço da arroba', '320');
  await device.fill('Rendimento', '54');
  await device.tap('Salvar venda');
  await expect(device.getText('R$ 320,00/@')).toBeVisible();

  await device.tap('Voltar');
  await expect(device.page.getByRole('group', { name: 'Resultado do animal' })).toContainText(
    'R$ 6.220,80',
  );

  await device.tap('Voltar');
  await device.openTab('Finanças');
  await expect(device.page.getByRole('radio', { name: /^A receber/ })).toContainText('R$ 6.220,80');
});

test('tapping a reminder opens Finanças', async ({ nodePhone, openDevice }) => {
  await insertEntry(nodePhone, { dueDate: addCalendarDays(await getFarmToday(nodePhone), 5) });
  await nodePhone.sync();
  const device = await openDevice();

  await device.openTab('Mais');
  await device.tap('Lembretes de vencimento');
  await device.page.getByRole('switch').click();
  await expect
    .poll(() => device.runControl('notifications.list'))
    .toMatchObject([{ body: '1 conta a pagar' }]);

  await device.runControl('notifications.tap');

  await expect(device.page.getByRole('button', { name: /^Sal mineral/ })).toBeVisible();
});
