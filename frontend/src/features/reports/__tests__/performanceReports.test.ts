import { describe, expect, it } from 'vitest';

import { recordMovement } from '@/features/herd/services/recordMovement';
import { insertAnimal, insertLot, insertWeighing } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { getFarmOverview } from '../services/getFarmOverview';
import { readReport } from './reportReader';
import { createSampleFarm } from './sampleFarm';

const { phone } = await createSampleFarm();

/** 400 kg on 10 January and 430 kg on 9 February, and only then put in a lot. */
async function createFarmWithLateLot() {
  const farm = await createTestFarm();
  const animalId = await insertAnimal(farm.phone, { entryDate: '2026-06-01' });
  await insertWeighing(farm.phone, animalId, '2027-01-10', 400);
  await insertWeighing(farm.phone, animalId, '2027-02-09', 430);
  const toLotId = await insertLot(farm.phone, { name: 'Engorda' });
  await recordMovement(farm.phone, {
    animalIds: [animalId],
    reason: 'transfer',
    date: '2027-03-01',
    toLotId,
  });
  return farm;
}

describe('gain by lot', () => {
  it('gives each interval to the lot of the day before it ends, for sold animals too', async () => {
    const report = await readReport(phone, 'lotGain');

    expect(report.listCells('Lote', 'Animais', 'Ganho', 'Diárias', 'GMD')).toEqual([
      ['Engorda', 2, 45 + 30, 30 + 30, 1.25],
      ['Recria', 2, 60 + 30, 60 + 35, 0.947],
    ]);
  });

  it('counts an animal that changed lots once in the total', async () => {
    const { figures } = await readReport(phone, 'lotGain');

    expect(figures).toEqual({
      'GMD no período': 1.065,
      'Animais avaliados': 3,
      'Ganho em @ vivas': 5.5,
    });
  });

  it('gives an interval whole to the period in which it ends', async () => {
    const period = { startDate: '2027-03-01', endDate: '2027-03-01' };

    const report = await readReport(phone, 'lotGain', { period });

    expect(report.listCells('Lote', 'Ganho', 'Diárias')).toEqual([['Engorda', 45, 30]]);
  });

  it('sums both stays of an animal that returned to a lot', async () => {
    const farm = await createTestFarm();
    const lotId = await insertLot(farm.phone, { name: 'Engorda' });
    const otherLotId = await insertLot(farm.phone, { name: 'Enfermaria' });
    const animalId = await insertAnimal(farm.phone, { lotId, weightKg: 400 });
    for (const [date, weightKg, toLotId] of [
      ['2027-01-11', 410, otherLotId],
      ['2027-01-21', 405, lotId],
    ]) {
      await insertWeighing(farm.phone, animalId, date, weightKg);
      await recordMovement(farm.phone, {
        animalIds: [animalId],
        reason: 'transfer',
        date,
        toLotId,
      });
    }
    await insertWeighing(farm.phone, animalId, '2027-01-31', 425);

    const report = await readReport(farm.phone, 'lotGain');

    expect(report.listCells('Lote', 'Ganho', 'Diárias')).toEqual([
      ['Engorda', 30, 20],
      ['Enfermaria', -5, 10],
    ]);
  });

  it('gives the gain from before any lot to the first lot', async () => {
    const report = await readReport((await createFarmWithLateLot()).phone, 'lotGain');

    expect(report.listCells('Lote', 'GMD')).toEqual([['Engorda', 1]]);
  });
});

it('ranks animals without their intervals of under 14 days', async () => {
  const report = await readReport(phone, 'animalRanking');

  expect(report.listCells('Brinco', 'GMD')).toEqual([
    ['1', 1.167],
    ['2', 1],
    ['10', 0.5],
  ]);
});

it('divides total gain by total animal-days for each origin and breed', async () => {
  const report = await readReport(phone, 'breedOriginGain');

  expect(report.listCells('Agrupamento', 'Nome', 'GMD')).toEqual([
    ['Por origem', 'Leilão', 1.125],
    ['Por origem', 'Origem não informada', 0.857],
    ['Por raça', 'Nelore', 1.08],
    ['Por raça', 'Angus', 1],
  ]);
});

it("averages each animal's last weight of the month by lot, without birth weights", async () => {
  const report = await readReport(phone, 'weightTrend');

  expect(report.listCells('Lote', 'Período', 'Peso médio', 'Animais pesados')).toEqual([
    ['Engorda', 'Março de 2027', 405, 1],
    ['Engorda', 'Janeiro de 2027', 480, 1],
    ['Recria', 'Março de 2027', 270, 1],
    ['Recria', 'Fevereiro de 2027', 240, 1],
    ['Recria', 'Janeiro de 2027', (360 + 45) / 2, 2],
  ]);
});

it('puts each weighed, active animal in one weight band', async () => {
  const report = await readReport(phone, 'weightDistribution');

  expect(report.listCells('Faixa de peso', 'Cabeças').filter(([, count]) => count > 0)).toEqual([
    ['0 a 50 kg', 1],
    ['250 a 300 kg', 1],
    ['400 a 450 kg', 1],
  ]);
});

it('projects 450 kg from the latest interval of at least 14 days', async () => {
  const report = await readReport(phone, 'targetProjection', { targetWeightKg: 450 });

  expect(report.listCells('Brinco', 'GMD', 'Data prevista')).toEqual([
    ['1', 1.5, '2027-03-31'],
    ['10', 0.5, '2028-03-02'],
    ['30', null, null],
  ]);
});

it.each([
  [450, '2028-03-02'],
  [260, '2027-03-15'],
])('expects half of the animals at %i kg on %s', async (targetWeightKg, expectedDate) => {
  const { figures } = await readReport(phone, 'targetProjection', { targetWeightKg });

  expect(figures['Metade no peso em']).toBe(expectedDate);
});

it('gives no date for a share that needs an animal with no projection', async () => {
  const { figures } = await readReport(phone, 'targetProjection');

  expect(figures['90% no peso em']).toBeNull();
});

describe('production', () => {
  it('is closing stock less opening stock and inflows, plus sales', async () => {
    const { figures } = await readReport(phone, 'production');

    expect(figures).toMatchObject({
      'Produção no período': (705 - 750 - 285 + 480) / 30,
      Desfrute: 0.2,
    });
  });

  it("is each lot's gain, plus its births, less its deaths", async () => {
    const report = await readReport(phone, 'production');

    expect(report.listCells('Lote', 'Produção')).toEqual([
      ['Engorda', 75 / 30],
      ['Recria', (90 - 45) / 30],
      ['Cria', 30 / 30],
    ]);
  });

  it('leaves a paddock with no area, and its animals, out of the figure per hectare', async () => {
    const { figures } = await readReport(phone, 'production');

    expect(figures['Por hectare']).toBe(4 / 40);
  });

  it('treats the first weight of an animal registered long before as an inflow', async () => {
    const report = await readReport((await createFarmWithLateLot()).phone, 'production');

    expect(report.listCells('Lote', 'Produção')).toEqual([['Engorda', 1]]);
  });
});

it('gives the catalog the same figures as the reports', async () => {
  expect(await getFarmOverview(phone, { today: '2027-03-15' })).toEqual({
    headCount: 4,
    gainKgPerDay: 1.065,
    animalUnitsPerHa: 0.0375,
  });
});
