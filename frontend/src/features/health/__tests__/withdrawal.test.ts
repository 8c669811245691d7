import { animalTable } from '@aboio/domain/herd';
import { beforeEach, expect, it } from 'vitest';

import { insertAnimal, insertLot, updateRow } from '@dev/testing/herdFixtures.ts';
import { insertCow, insertProduct, readReportFigures } from '@dev/testing/husbandryFixtures.ts';
import { createMovementDraft } from '@dev/testing/movementFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { withdrawalsReport } from '../reports/withdrawals';
import { listWithdrawals } from '../repositories/withdrawalRepository';
import { findSaleWarning } from '../services/findSaleWarning';
import { updateHealthProduct } from '../services/products';
import { deleteTreatments, recordTreatment } from '../services/treatments';

let phone, productId, animalId, treatmentIds;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
  productId = await insertProduct(phone, { meatWithdrawalDays: 28, milkWithdrawalDays: 4 });
  animalId = await insertCow(phone, { tag: '12' });
  treatmentIds = await treatAnimal(animalId, '2027-01-05');
});

function treatAnimal(treatedId, date, fields = {}) {
  return recordTreatment(phone, { productId, date, target: { animalIds: [treatedId] }, ...fields });
}

async function listMeatEndDates(date) {
  return (await listWithdrawals(phone, { date })).map(({ meatEndDate }) => meatEndDate);
}

it.each([
  ['2027-01-04', []],
  ['2027-01-05', ['2027-02-02']],
  ['2027-02-02', ['2027-02-02']],
  ['2027-02-03', []],
])('gives on %s the end dates %j for 28 days from 2027-01-05', async (date, expectedDates) => {
  expect(await listMeatEndDates(date)).toEqual(expectedDates);
});

it('keeps the withdrawal when the product is edited', async () => {
  await updateHealthProduct(phone, { productId, meatWithdrawalDays: 0 });

  expect(await listMeatEndDates('2027-01-20')).toEqual(['2027-02-02']);
});

it('ends the withdrawal when the treatment is deleted', async () => {
  await deleteTreatments(phone, { treatmentIds });

  expect(await listMeatEndDates('2027-01-20')).toEqual([]);
});

it('is not shortened by a later product with fewer days', async () => {
  const antibioticId = await insertProduct(phone, { name: 'Penicilina', meatWithdrawalDays: 5 });
  await treatAnimal(animalId, '2027-01-18', { productId: antibioticId });

  expect(await listMeatEndDates('2027-01-20')).toEqual(['2027-02-02']);
});

it('passes from a merged duplicate to its survivor', async () => {
  const duplicateId = await insertCow(phone);
  await treatAnimal(duplicateId, '2027-03-01');

  await updateRow(phone, animalTable, duplicateId, { mergedIntoId: animalId });

  expect(await listWithdrawals(phone, { date: '2027-03-15' })).toMatchObject([{ tag: '12' }]);
});

it.each([
  ['leite', '2027-01-09'],
  ['cria', null],
])('gives a cow of a farm with a lot of %s the milk end date %s', async (purpose, milkEndDate) => {
  await insertLot(phone, { purpose });

  expect(await listWithdrawals(phone, { date: '2027-01-09' })).toMatchObject([{ milkEndDate }]);
});

it.each([
  ['2024-06-01', '2027-03-05'],
  ['2026-06-01', null],
])('gives a bezerra born on %s the milk end date %s', async (birthDate, milkEndDate) => {
  await insertLot(phone, { purpose: 'leite' });

  await treatAnimal(await insertCow(phone, { category: 'bezerro', birthDate }), '2027-03-01');

  expect(await listWithdrawals(phone, { date: '2027-03-01' })).toMatchObject([{ milkEndDate }]);
});

it('warns of a sale with the tags and their release dates', async () => {
  const animalIds = [animalId, await insertAnimal(phone)];
  const draft = createMovementDraft({ reason: 'sale', date: '2027-02-02', animalIds });

  expect(await findSaleWarning(phone, draft)).toEqual({
    title: '1 animal em carência',
    message: 'Animal em carência não pode ir para o abate.\n\nLiberado em 03/02/2027: brinco 12.',
  });
});

it('lists every tag in the warning of a large sale', async () => {
  const animalIds = [];
  for (const tag of ['1', '2', '3', '4', '5', '6', '7', '8']) {
    animalIds.push(await insertCow(phone, { tag }));
  }
  await recordTreatment(phone, { productId, date: '2027-01-06', target: { animalIds } });
  const draft = createMovementDraft({ reason: 'sale', date: '2027-02-02', animalIds });

  const { message } = await findSaleWarning(phone, draft);

  expect(message).toContain('Liberados em 04/02/2027: brincos 1, 2, 3, 4, 5, 6, 7, 8.');
});

it.each([
  ['sale', '2027-02-03'],
  ['transfer', '2027-02-02'],
])('does not warn of a %s on %s', async (reason, date) => {
  const draft = createMovementDraft({ reason, date, animalIds: [animalId] });

  expect(await findSaleWarning(phone, draft)).toBeNull();
});

it('reports the animals in withdrawal today', async () => {
  await treatAnimal(await insertAnimal(phone), '2027-03-01');
  await treatAnimal(await insertAnimal(phone), '2027-03-10');

  expect(await readReportFigures(phone, withdrawalsReport)).toEqual({
    'Em carência hoje': 2,
    'Próxima liberação': '2027-03-30',
    'Última liberação': '2027-04-08',
  });
});
