import { describe, expect, it } from 'vitest';

import { insertAnimal, insertPaddock, insertWeighing } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { readReport } from './reportReader';
import { createSampleFarm } from './sampleFarm';

const { phone, recria, steerId } = await createSampleFarm();

describe('inventory', () => {
  it('lists the active animals in tag order, where they are today', async () => {
    const report = await readReport(phone, 'inventory');

    expect(report.listCells('Brinco', 'Categoria', 'Lote', 'Idade', 'Último peso')).toEqual([
      ['1', 'Boi', 'Engorda', 27, 405],
      ['10', 'Garrote', 'Recria', 18, 270],
      ['20', 'Vaca', 'Cria', null, null],
      ['30', 'Bezerra', 'Cria', 1, 30],
    ]);
  });

  it('leaves an animal with no weight out of the mean, and counts it apart', async () => {
    const report = await readReport(phone, 'inventory');

    expect(report.figures).toEqual({
      'Animais ativos': 4,
      'Peso médio': 235,
      'Arrobas vivas': 23.5,
    });
    expect(report.notice).toContain('1 animal sem peso');
  });

  it('names a numbered paddock with its noun', async () => {
    const farm = await createTestFarm();
    await insertAnimal(farm.phone, { paddockId: await insertPaddock(farm.phone, { name: '4' }) });

    const report = await readReport(farm.phone, 'inventory');

    expect(report.listCells('Piquete')).toEqual([['Piquete 4']]);
  });

  it('links a row to its animal', async () => {
    const { table } = await readReport(phone, 'inventory');

    expect(table.rows[0].link).toEqual({ name: 'AnimalDetail', params: { animalId: steerId } });
  });
});

it('counts each category by breed', async () => {
  const report = await readReport(phone, 'composition');

  expect(report.listCells('Categoria', 'Raça', 'Cabeças', 'Participação')).toEqual([
    ['Bezerra', 'Sem raça definida', 1, 0.25],
    ['Garrote', 'Nelore', 1, 0.25],
    ['Boi', 'Nelore', 1, 0.25],
    ['Vaca', 'Sem raça definida', 1, 0.25],
  ]);
});

it('counts the age bands of the GTA by sex, with unknown ages apart', async () => {
  const report = await readReport(phone, 'ageBands');

  expect(report.listCells('Faixa etária', 'Machos', 'Fêmeas')).toEqual([
    ['0 a 12 meses', 0, 1],
    ['13 a 24 meses', 1, 0],
    ['25 a 36 meses', 1, 0],
    ['Mais de 36 meses', 0, 0],
    ['Idade desconhecida', 0, 1],
  ]);
});

describe('herd flow', () => {
  it('shows registrations apart from births and purchases', async () => {
    const { figures } = await readReport(phone, 'herdFlow');

    expect(figures).toEqual({
      'Saldo inicial': 3,
      Cadastros: 1,
      Nascimentos: 1,
      Compras: 1,
      Vendas: 1,
      Mortes: 1,
      'Saldo final': 4,
    });
  });

  it("follows a lot's transfers from month to month", async () => {
    const report = await readReport(phone, 'herdFlow', { lotId: recria.lotId });

    expect(report.listCells('Período', 'Saldo inicial', 'Transferências', 'Saldo final')).toEqual([
      ['Janeiro de 2027', 1, -1, 1],
      ['Fevereiro de 2027', 1, 0, 1],
      ['Março de 2027', 1, 0, 1],
    ]);
  });

  it.each([
    ['the farm', {}],
    ['a lot', { lotId: recria.lotId }],
    ['a category', { category: 'bezerro' }],
    [
      'a period that starts on the day of a sale',
      { period: { startDate: '2027-02-05', endDate: '2027-03-15' } },
    ],
  ])('closes with the inventory for %s', async (_name, filters) => {
    const flow = await readReport(phone, 'herdFlow', filters);
    const inventory = await readReport(phone, 'inventory', filters);

    expect(flow.hero.value).toBe(inventory.hero.value);
  });
});

it('lists movements by date, a backdated one included, without registrations', async () => {
  const report = await readReport(phone, 'movements');

  expect(report.listCells('Data', 'Motivo', 'Lote', 'Piquete')).toEqual([
    ['2027-02-20', 'Morte', 'Recria', 'P2'],
    ['2027-02-10', 'Nascimento', 'Cria', 'P3'],
    ['2027-02-05', 'Venda', 'Engorda', 'P1'],
    ['2027-02-01', 'Compra', 'Recria', 'P2'],
    ['2027-01-30', 'Transferência', 'Recria para Engorda', 'P2 para P1'],
    ['2027-01-11', 'Transferência', 'Cria', 'P4 para P3'],
  ]);
});

it('lists a birth with its dam, and not a registered calf', async () => {
  const report = await readReport(phone, 'births');

  expect(report.listCells('Brinco', 'Nascimento', 'Mãe')).toEqual([['30', '2027-02-10', '20']]);
});

it('divides the deaths by every animal that was in the herd during the period', async () => {
  const report = await readReport(phone, 'mortality');

  expect(report.figures['Taxa de mortalidade']).toBe(0.1667);
  expect(report.chart.items).toEqual([{ label: 'Picada de cobra', value: 1 }]);
});

describe('identification gaps', () => {
  it('names what each active animal lacks', async () => {
    const report = await readReport(phone, 'identificationGaps');

    expect(report.listCells('Brinco', 'Pendências')).toEqual([
      ['20', 'Sem chip · Sem idade · Sem peso recente'],
      ['30', 'Sem chip'],
    ]);
  });

  it.each([
    ['2026-12-15', 0],
    ['2026-12-14', 1],
  ])('counts a weight of %s as %i gaps on 15 March', async (date, expectedCount) => {
    const farm = await createTestFarm();
    await insertWeighing(farm.phone, await insertAnimal(farm.phone), date, 400);

    const { figures } = await readReport(farm.phone, 'identificationGaps');

    expect(figures['Sem peso recente']).toBe(expectedCount);
  });
});
