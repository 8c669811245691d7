import { readFile } from 'node:fs/promises';

import { read, utils } from 'xlsx';

import { getFarmToday } from '@/database/farms';
import { createLotLink, insertEntry } from '@dev/testing/financeFixtures.ts';
import {
  insertAnimal,
  insertLot,
  insertSoldAnimal,
  insertWeighing,
} from '@dev/testing/herdFixtures.ts';

import { expect, test } from './support/fixtures.ts';
import { openReport } from './support/reports.ts';

const ENTRY_DATE = '2026-01-05';

test('a lot with R$ 10.000,00 receivable and R$ 4.000,00 payable shows a result of R$ 6.000,00', async ({
  nodePhone,
  openDevice,
}) => {
  const link = createLotLink(await insertLot(nodePhone, { name: 'Lote A' }));
  const dueDate = await getFarmToday(nodePhone);
  await insertEntry(nodePhone, { kind: 'receivable', amountCents: 1_000_000, dueDate, ...link });
  await insertEntry(nodePhone, { kind: 'payable', amountCents: 400_000, dueDate, ...link });
  await nodePhone.sync();
  const device = await openDevice();
  await device.goOffline();

  await openReport(device, 'Rentabilidade por lote');

  await expect(device.page.getByRole('group', { name: 'Resultado no período' })).toContainText(
    'R$ 6.000,00',
  );
  await expect(device.page.getByRole('button', { name: /^Lote A/ })).toContainText('R$ 6.000,00');
});

test('the XLSX of the inventory filtered by lot has one row per active animal of the lot', async ({
  nodePhone,
  openDevice,
}) => {
  const inLotA = { lotId: await insertLot(nodePhone, { name: 'Lote A' }), entryDate: ENTRY_DATE };
  const inLotB = { lotId: await insertLot(nodePhone, { name: 'Lote B' }), entryDate: ENTRY_DATE };
  await insertAnimal(nodePhone, { tag: '007', ...inLotA });
  await insertAnimal(nodePhone, { tag: '10', ...inLotA });
  await insertSoldAnimal(nodePhone, { tag: '11', ...inLotA }, '2026-02-01');
  await insertAnimal(nodePhone, { tag: '12', ...inLotB });
  await nodePhone.sync();
  const device = await openDevice();
  await device.goOffline();

  await openReport(device, 'Inventário do rebanho');
  await device.select('Lote', 'Lote A');
  await device.tap('Exportar PDF, XLSX ou CSV');
  const download = device.page.waitForEvent('download');
  await device.tap('XLSX');

  const workbook = read(await readFile(await (await download).path()));
  expect(utils.sheet_to_json(workbook.Sheets['Inventário do rebanho'])).toMatchObject([
    { Brinco: '007', Lote: 'Lote A' },
    { Brinco: '10', Lote: 'Lote A' },
  ]);
});

test('a ranking over chosen dates opens the animal of a row', async ({ nodePhone, openDevice }) => {
  const animalId = await insertAnimal(nodePhone, { tag: '007', entryDate: '2020-03-01' });
  await insertWeighing(nodePhone, animalId, '2020-03-01', 400);
  await insertWeighing(nodePhone, animalId, '2020-03-31', 430);
  await nodePhone.sync();
  const device = await openDevice();

  await openReport(device, 'Melhores e piores animais');
  await expect(device.getText('Nada neste período')).toBeVisible();
  await device.tap('Período');
  await device.confirm('Escolher datas');
  await device.pickDate('De', '2020-03-01');
  await device.pickDate('Até', '2020-03-31');
  await device.confirm('Aplicar');
  await expect(device.page.getByRole('group', { name: 'Melhor GMD' })).toContainText('1,000');
  await device.tap('Brinco 007');

  await expect(device.page.getByRole('button', { name: 'Pesar' })).toBeVisible();
});
