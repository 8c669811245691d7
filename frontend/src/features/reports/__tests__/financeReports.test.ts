import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { listAccountBalances } from '@/features/finance/repositories/accountRepository';
import { recordMovement } from '@/features/herd/services/recordMovement';
import { createLotLink, insertEntry } from '@dev/testing/financeFixtures.ts';

import { listSourceItems } from '../repositories/ledgerRepository';
import { DEFAULT_FILTERS, readReport } from './reportReader';
import { createSampleFarm } from './sampleFarm';

const { phone, recria, centreIds } = await createSampleFarm();

describe('cash flow', () => {
  const period = { startDate: '2027-01-01', endDate: '2027-04-30' };

  it('projects what remains of open entries, and overdue ones on today', async () => {
    const report = await readReport(phone, 'cashFlow', { period });

    expect(report.listCells('Período', 'Entrou', 'Saiu', 'A receber', 'A pagar', 'Saldo')).toEqual([
      ['Fevereiro de 2027', 0, 2200_00, 0, 0, 7800_00],
      ['Março de 2027', 500_00, 150_00, 5000_00, 650_00, 12_500_00],
      ['Abril de 2027', 0, 0, 1000_00, 0, 13_500_00],
    ]);
  });

  it('shows the next 90 days by day', async () => {
    const report = await readReport(phone, 'cashFlow', {
      period: { startDate: '2027-03-15', endDate: '2027-06-12' },
    });

    expect(report.listCells('Período', 'Saldo')).toEqual([
      ['15/03/2027', 12_500_00],
      ['10/04/2027', 13_500_00],
    ]);
  });

  it('closes with the account balances', async () => {
    const { figures } = await readReport(phone, 'cashFlow', { period });

    expect(figures['Saldo inicial'] + figures.Entrou - figures.Saiu).toBe(
      sumBy(await listAccountBalances(phone), (account) => account.balanceCents),
    );
  });

  it('opens a future period with what is expected before it', async () => {
    const { figures } = await readReport(phone, 'cashFlow', {
      period: { ...period, startDate: '2027-04-01' },
    });

    expect(figures['Saldo inicial']).toBe(12_500_00);
  });

  it('finds a shortfall that is over by the end of its month', async () => {
    const farm = await createSampleFarm();
    await insertEntry(farm.phone, { amountCents: 13_000_00, dueDate: '2027-04-05' });

    const { hero } = await readReport(farm.phone, 'cashFlow', { period });

    expect(hero.caption).toBe('Menor saldo: −R$\u00a0500,00 em 05/04/2027');
  });
});

describe('profitability by lot', () => {
  it('shows entries, cash, animals and trades in separate columns', async () => {
    const report = await readReport(phone, 'lotProfitability');

    expect(
      report.listCells(
        'Lote',
        'Contas a pagar',
        'Saídas de caixa',
        'Despesas dos animais',
        'Venda de gado',
        'Compra de gado',
        'Resultado',
      ),
    ).toEqual([
      ['Engorda', 600_00, 0, 0, 5000_00, 0, 4400_00],
      ['Recria', 0, 150_00, 50_00, 0, 2000_00, -2200_00],
    ]);
  });

  it('links one lot to the result of every animal, also those that moved on', async () => {
    const { links } = await readReport(phone, 'lotProfitability', { lotId: recria.lotId });

    expect(links.at(-1).link.params).toEqual({ reportId: 'animalResult' });
  });

  it("lists the items behind a lot's result", async () => {
    const items = await listSourceItems(phone, { ...DEFAULT_FILTERS, lotId: recria.lotId });

    expect(items.map((item) => item.amountCents)).toEqual([-150_00, -2000_00, -50_00]);
  });
});

it('shares lot costs by head-days, and shows no loss for an unsold animal', async () => {
  const report = await readReport(phone, 'animalResult');

  // In February, Engorda held tag 1 for 28 days and tag 2 for 4.
  expect(
    report.listCells('Lote final', 'Brinco', 'Custos dos lotes', 'Custo acumulado', 'Resultado'),
  ).toEqual([
    ['Engorda', '2', 75_00, '', 4925_00],
    ['Recria', '10', 150_00, 2150_00, ''],
    ['Engorda', '1', 525_00, 575_00, ''],
  ]);
});

it('counts no loss for an animal whose sale has no price yet', async () => {
  const farm = await createSampleFarm();
  await recordMovement(farm.phone, {
    animalIds: [farm.steerId],
    reason: 'sale',
    date: '2027-03-10',
  });

  const { hero } = await readReport(farm.phone, 'animalResult');

  expect(hero.value).toBe(4925_00);
});

it('sums an activity whatever its letter case', async () => {
  const report = await readReport(phone, 'activityResult');

  expect(report.listCells('Atividade', 'Receitas', 'Despesas', 'Resultado', 'Margem')).toEqual([
    ['Queijo', 500_00, 200_00, 300_00, 0.6],
  ]);
});

describe('expenses by cost centre', () => {
  it('lists each expense once, under its top-level centre', async () => {
    const report = await readReport(phone, 'costCentreExpenses');

    expect(report.listCells('Grupo', 'Centro de custo', 'Despesas')).toEqual([
      ['Compra de gado', 'Compra de gado', 2000_00],
      ['Custeio do rebanho', 'Nutrição', 750_00],
      ['Custeio do rebanho', 'Sanidade', 50_00],
      ['Mão de obra', 'Mão de obra', 200_00],
    ]);
  });

  it('includes the descendants of a chosen centre', async () => {
    const { hero } = await readReport(phone, 'costCentreExpenses', {
      costCentreId: centreIds['Custeio do rebanho'],
    });

    expect(hero.value).toBe(800_00);
  });
});

it('ages what remains of the overdue payables', async () => {
  const report = await readReport(phone, 'overduePayables');

  expect(report.listCells('Faixa', 'Descrição', 'Atraso', 'Em aberto')).toEqual([
    ['31 a 60 dias de atraso', 'Consulta', 54, 50_00],
    ['31 a 60 dias de atraso', 'Sal', 33, 400_00],
    ['Até 30 dias de atraso', 'Diária', 5, 200_00],
  ]);
});

it('ages the receivables, with those not yet due apart', async () => {
  const report = await readReport(phone, 'receivables');

  expect(report.listCells('Faixa', 'Em aberto')).toEqual([
    ['31 a 60 dias de atraso', 5000_00],
    ['A vencer', 1000_00],
  ]);
});

describe('cost per arroba', () => {
  it('divides the expenses, without trades, by the arrobas produced', async () => {
    const { hero } = await readReport(phone, 'arrobaCost');

    expect(hero.value).toBe(1000_00 / 5);
  });

  it('leaves out a cattle purchase that was typed as a bill', async () => {
    const farm = await createSampleFarm();
    await insertEntry(farm.phone, {
      costCentreId: farm.centreIds['Compra de gado'],
      ...createLotLink(farm.recria.lotId),
    });

    const { hero } = await readReport(farm.phone, 'arrobaCost');

    expect(hero.value).toBe(1000_00 / 5);
  });

  it('breaks even at purchases plus costs over the carcass arrobas held and sold', async () => {
    const { figures } = await readReport(phone, 'arrobaCost');

    expect(figures['Preço de equilíbrio']).toBeCloseTo((2000_00 + 1000_00) / 39.5);
  });

  it("keeps the expenses with no lot out of each lot's cost", async () => {
    const report = await readReport(phone, 'arrobaCost');

    expect(report.listCells('Lote', 'Custos no período', 'Custo da arroba')).toEqual([
      ['Engorda', 600_00, 240_00],
      ['Recria', 200_00, 133_33.3333],
      ['Sem lote', 200_00, null],
    ]);
  });
});

it.each([
  [
    'lotProfitability',
    'Ficam de fora R$\u00a0200,00 de despesas e R$\u00a0500,00 de receitas sem lote.',
  ],
  ['animalResult', '1 animal vendido não tem custo de compra, o que aumenta o resultado.'],
  [
    'arrobaCost',
    'O total inclui R$\u00a0200,00 de despesas sem lote, que o custo de cada lote não leva. 1 animal sem peso fica fora das contas de peso.',
  ],
])('says what the result of %s leaves out', async (reportId, expectedNotice) => {
  const { notice } = await readReport(phone, reportId);

  expect(notice).toBe(expectedNotice);
});
