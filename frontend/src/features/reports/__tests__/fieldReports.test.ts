import { describe, expect, it } from 'vitest';

import { readReport } from './reportReader';
import { createSampleFarm } from './sampleFarm';

const { phone } = await createSampleFarm();

describe('stocking', () => {
  it('shows head and animal units per hectare for each paddock', async () => {
    const report = await readReport(phone, 'stocking');

    expect(report.listCells('Piquete', 'Área', 'Densidade', 'Lotação')).toEqual([
      ['P1', 10, 0.1, 0.09],
      ['P2', 20, 0.05, 0.03],
      ['P3', 'sem área', null, null],
      ['P4', 10, 0, 0],
    ]);
  });

  it('counts a resting paddock in the total, and not one with no area', async () => {
    const { figures } = await readReport(phone, 'stocking');

    expect(figures).toMatchObject({ Área: 40, Densidade: 0.05, 'Lotação geral': 0.0375 });
  });
});

it("counts rest only after a paddock's first occupation", async () => {
  const report = await readReport(phone, 'occupation');

  expect(report.listCells('Piquete', 'Ocupação', 'Descanso', 'Situação')).toEqual([
    ['P1', 74, 0, 'Ocupado desde 01/12/2026'],
    ['P2', 74, 0, 'Ocupado desde 01/12/2026'],
    ['P3', 64, 0, 'Ocupado desde 11/01/2027'],
    ['P4', 10, 64, 'Em descanso desde 11/01/2027'],
  ]);
});

it('counts the readings of each type, with and without a problem', async () => {
  const { chart } = await readReport(phone, 'readingsByType');

  expect(chart).toMatchObject({
    labels: ['Cocho', 'Água', 'Animal', 'Estrutura'],
    series: [
      { name: 'Em ordem', values: [2, 0, 0, 0] },
      { name: 'Problemas', values: [1, 2, 0, 2] },
    ],
  });
});

it('averages the trough scores of each lot', async () => {
  const report = await readReport(phone, 'troughScores');

  expect(report.listCells('Lote', 'Escore médio', 'Cocho vazio', 'Última leitura')).toEqual([
    ['Engorda', 1.5, 1, 'Cocho pela metade'],
    ['Recria', 4, 0, 'Cocho cheio'],
  ]);
});

it('lists each unresolved problem once, aged from its first report', async () => {
  const report = await readReport(phone, 'openProblems');

  expect(report.listCells('Local', 'Avisos', 'Aberto há', 'Prioridade')).toEqual([
    ['P1', 2, 10, 'Urgente'],
    ['P2', 1, 1, ''],
  ]);
});
