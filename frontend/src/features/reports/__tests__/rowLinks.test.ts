import { describe, expect, it } from 'vitest';

import { getAnimalTotals } from '@/features/herd/repositories/animalListRepository';
import { insertAnimal } from '@dev/testing/herdFixtures.ts';

import { buildSourceTable } from '../services/buildSourceTable';
import { readReport } from './reportReader';
import { createSampleFarm } from './sampleFarm';

const { phone, cria } = await createSampleFarm();
// A male calf beside the female one, on the limits of an age band and of a weight band.
await insertAnimal(phone, { category: 'bezerro', birthDate: '2026-02-15', weightKg: 300, ...cria });

async function countLinkedAnimals({ link }) {
  return link ? (await getAnimalTotals(phone, { filter: link.params })).headCount : 0;
}

describe.each(['ageBands', 'composition', 'weightDistribution'])('%s', (reportId) => {
  it.each([
    ['the farm', {}],
    ['a lot', { lotId: cria.lotId }],
  ])('links each row to the animals that it counts in %s', async (_name, filters) => {
    const report = await readReport(phone, reportId, filters);

    const linkedCounts = await Promise.all(report.table.rows.map(countLinkedAnimals));

    expect(linkedCounts).toEqual(report.listCells('Cabeças').flat());
  });
});

it('links each origin and breed to its animals, in or out of the herd', async () => {
  const report = await readReport(phone, 'breedOriginGain');

  const linkedCounts = await Promise.all(report.table.rows.map(countLinkedAnimals));

  expect(linkedCounts).toEqual([2, 5, 2, 1]);
});

it('gives no link to a month of herd flow that has only registrations', async () => {
  const period = { startDate: '2027-01-01', endDate: '2027-02-28' };

  const { table } = await readReport(phone, 'herdFlow', { period });

  expect(table.rows.map(({ link }) => link?.params.reportId)).toEqual([undefined, 'movements']);
});

it('links a projected day of cash flow to what remains of its entries', async () => {
  const period = { startDate: '2027-03-15', endDate: '2027-04-30' };
  const { table } = await readReport(phone, 'cashFlow', { period });

  const sources = await buildSourceTable(phone, table.rows[0].link.params);

  expect(sources.rows.map(({ values }) => values.slice(-2))).toEqual([
    [-50_00, '2027-01-20'],
    [5000_00, '2027-02-05'],
    [-400_00, '2027-02-10'],
    [-200_00, '2027-03-10'],
  ]);
});
