import { expect, it } from 'vitest';

import { reverseSettlement, settleEntry } from '@/features/finance/services/settleEntry';
import { recordTransfer } from '@/features/finance/services/transfers';
import {
  insertAccount,
  insertCashTransaction,
  insertEntries,
} from '@dev/testing/financeFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { readReport } from './reportReader';

const period = { startDate: '2027-02-01', endDate: '2027-02-28' };

const { phone } = await createTestFarm();
const accountId = await insertAccount(phone, { name: 'Banco', openingBalanceCents: 5000_00 });
const savingsId = await insertAccount(phone, { name: 'Poupança', openingBalanceCents: 0 });
const [firstId, secondId] = await insertEntries(phone, {
  description: 'Arame',
  counterparty: 'Cooperativa',
  amountCents: 900_00,
  seriesKind: 'installments',
  seriesLength: 3,
});
for (const [date, amountCents] of [
  ['2027-01-31', -1000_00],
  ['2027-02-28', 250_00],
  ['2027-03-01', -70_00],
]) {
  await insertCashTransaction(phone, { accountId, date, amountCents, description: 'Avulso' });
}
await settleEntry(phone, { entryId: firstId, accountId, date: '2027-02-01', interestCents: 12_50 });
await reverseSettlement(phone, {
  settlementId: await settleEntry(phone, { entryId: secondId, accountId, date: '2027-02-02' }),
});
await recordTransfer(phone, {
  fromAccountId: accountId,
  toAccountId: savingsId,
  amountCents: 2000_00,
  date: '2027-02-10',
  description: 'Reserva',
});

it("lists an account's month from the earliest line, each with the balance after it", async () => {
  const report = await readReport(phone, 'statement', { period, accountId });

  expect(report.listCells('Descrição', 'Fornecedor ou cliente', 'Juros', 'Valor', 'Saldo')).toEqual(
    [
      ['Arame · 1/3', 'Cooperativa', 12_50, -312_50, 3687_50],
      ['Reserva', 'Para Poupança', '', -2000_00, 1687_50],
      ['Avulso', '', '', 250_00, 1937_50],
    ],
  );
});

it('goes from the opening balance to the closing one, with transfers apart', async () => {
  const { figures } = await readReport(phone, 'statement', { period, accountId });

  expect(figures).toEqual({
    'Saldo inicial': 4000_00,
    Entradas: 250_00,
    Saídas: 312_50,
    Transferências: -2000_00,
    'Saldo final': 1937_50,
  });
});

it('counts a transfer as neither income nor expense over all accounts', async () => {
  const { figures } = await readReport(phone, 'statement', { period });

  expect(figures).toMatchObject({ Entradas: 250_00, Saídas: 312_50, 'Saldo final': 3937_50 });
});

it('charts the previous balance on a day with no transaction', async () => {
  const { chart } = await readReport(phone, 'statement', {
    period: { startDate: '2027-02-09', endDate: '2027-02-11' },
    accountId,
  });

  expect(chart.series[0].values).toEqual([3687_50, 1687_50, 1687_50]);
});

it('opens from a cash flow row for the dates of that row', async () => {
  const { table } = await readReport(phone, 'cashFlow', {
    period: { startDate: '2027-01-20', endDate: '2027-06-30' },
  });

  expect(table.rows[0].link.params).toEqual({
    reportId: 'statement',
    selection: { period: { startDate: '2027-01-20', endDate: '2027-01-31' } },
  });
});
