import { entryTable } from '@aboio/domain/finance';
import { lotTable } from '@aboio/domain/herd';
import { range, sortBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { beforeEach, expect, it } from 'vitest';
import { read, utils } from 'xlsx';

import { runSeedSteps } from '@dev/seed/seedStep.ts';
import { seedHerd } from '@dev/seed/herd/seedHerd.ts';
import {
  deleteRow,
  insertAnimal,
  insertLot,
  insertPaddock,
  insertRow,
  insertWeighing,
} from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { FINANCE_DESCRIBERS } from '@/features/finance/describers';
import { HERD_DESCRIBERS } from '@/features/herd/describers';
import { recordMovement } from '@/features/herd/services/recordMovement';
import { priceMovements, updateTrade } from '@/features/trades/services/trades';
import { WEIGHING_DESCRIBERS } from '@/features/weighing/describers';

import { countRows } from '../repositories/exportRepository';
import { exportFarm } from '../services/exportFarm';

const DESCRIBERS = [...HERD_DESCRIBERS, ...WEIGHING_DESCRIBERS, ...FINANCE_DESCRIBERS];
const ENTRY = { kind: 'payable', description: 'Sal', amountCents: 125_050, dueDate: '2027-03-20' };

let farm;
let phone;

beforeEach(async () => {
  farm = await createTestFarm();
  phone = farm.phone;
});

async function exportSheet(sheetName, exportingPhone = phone) {
  const { bytes } = await exportFarm(exportingPhone, DESCRIBERS);
  return utils.sheet_to_json(read(bytes).Sheets[sheetName]);
}

it('keeps a tag and a note as text, and a date as a serial', async () => {
  await insertAnimal(phone, { tag: '001', birthDate: '2024-03-01', notes: '=1+1' });

  expect(await exportSheet('Animal')).toMatchObject([
    { Brinco: '001', Nascimento: 45352, Observações: '=1+1' },
  ]);
});

it("adds an animal's current lot, status and weight", async () => {
  const animalId = await insertAnimal(phone, { lotId: await insertLot(phone, { name: 'Recria' }) });
  await insertWeighing(phone, animalId, '2027-03-01', 412.5);

  expect(await exportSheet('Animal')).toMatchObject([
    { 'Lote atual': 'Recria', Situação: 'Ativo', 'Último peso (kg)': 412.5 },
  ]);
});

it('marks the installment of a replaced price as cancelled', async () => {
  const animalIds = [await insertAnimal(phone)];
  const movementIds = await recordMovement(phone, {
    animalIds,
    reason: 'sale',
    date: '2027-03-10',
  });
  const price = { priceUnit: 'head', unitPriceCents: 400_000, firstDueDate: '2027-03-10' };
  const tradeId = await priceMovements(phone, { movementIds, price });
  await updateTrade(phone, { tradeId, fields: { unitPriceCents: 450_000 } });

  expect(sortBy(await exportSheet('Lançamento'), ['Valor'])).toMatchObject([
    { Valor: 4000, Situação: 'Cancelada' },
    { Valor: 4500, Situação: 'Em aberto' },
  ]);
});

it('names the animal and the author of a weighing', async () => {
  await insertWeighing(phone, await insertAnimal(phone, { tag: '007' }), '2027-03-01', 412.5);

  expect(await exportSheet('Pesagem')).toMatchObject([
    { Animal: '007', 'Peso (kg)': 412.5, 'Registrado por': 'owner' },
  ]);
});

it('writes one row for each animal of a movement', async () => {
  const animalIds = [
    await insertAnimal(phone, { tag: '1' }),
    await insertAnimal(phone, { tag: '2' }),
  ];
  await recordMovement(phone, { animalIds, reason: 'sale', date: '2027-03-10' });

  const rows = await exportSheet('Movimentação');

  expect(rows.filter((row) => row.Motivo === 'Venda').map((row) => row.Animais)).toEqual([
    '1',
    '2',
  ]);
});

it('names a deleted lot in the movements', async () => {
  const lotId = await insertLot(phone, { name: 'Antigo' });
  await insertAnimal(phone, { lotId });
  await deleteRow(phone, lotTable, lotId);

  expect(await exportSheet('Movimentação')).toMatchObject([{ 'Lote de destino': 'Antigo' }]);
});

it("writes a paddock's coordinates", async () => {
  await insertPaddock(phone, {
    polygon: [
      [-15, -45],
      [-15.5, -45],
      [-15, -45.25],
    ],
  });

  const [paddock] = await exportSheet('Piquete');

  expect(Object.values(paddock)).toContain(
    '-15.000000,-45.000000 -15.500000,-45.000000 -15.000000,-45.250000',
  );
});

it('writes every point of the largest polygon', async () => {
  await insertPaddock(phone, { polygon: range(2000).map((index) => [-15 - index / 1e5, -45]) });

  const rows = await exportSheet('Piquete');

  expect(
    rows
      .map((row) => row.Contorno)
      .join('')
      .split(' '),
  ).toHaveLength(2000);
});

it('writes cents as reais', async () => {
  await insertRow(phone, entryTable, ENTRY);

  expect(await exportSheet('Lançamento')).toMatchObject([{ Valor: 1250.5 }]);
});

it('gives a member without finance no finance sheet', async () => {
  await insertRow(phone, entryTable, ENTRY);
  await phone.sync();

  const { bytes } = await exportFarm(await farm.addPhone({ role: 'manager' }), DESCRIBERS);

  expect(read(bytes).SheetNames).toEqual(['Raça']);
});

it('splits a large farm into a ZIP that holds every weighing', async () => {
  await runSeedSteps(phone, { steps: [seedHerd], headCount: 400, seed: 1 });

  const { bytes } = await exportFarm(phone, DESCRIBERS, { maxRowCount: 700 });

  const weighings = Object.entries(unzipSync(bytes))
    .filter(([fileName]) => fileName.includes('Pesagem'))
    .flatMap(([, workbook]) => utils.sheet_to_json(Object.values(read(workbook).Sheets)[0]));
  expect(weighings.length).toBeGreaterThan(1000);
  expect(weighings).toHaveLength(await countRows(phone, 'weighings'));
});

it('reports its progress up to 1', async () => {
  const progressValues = [];

  await exportFarm(phone, DESCRIBERS, { onProgress: (progress) => progressValues.push(progress) });

  expect(progressValues.at(-1)).toBe(1);
});

it('stops when it is cancelled after its first page', async () => {
  const controller = new AbortController();

  const file = exportFarm(phone, DESCRIBERS, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(file).rejects.toMatchObject({ code: 'export_cancelled' });
});

it('gives no file when it is cancelled after its last page', async () => {
  const controller = new AbortController();

  const file = exportFarm(phone, DESCRIBERS, {
    signal: controller.signal,
    onProgress: (progress) => progress === 1 && controller.abort(),
  });

  await expect(file).rejects.toMatchObject({ code: 'export_cancelled' });
});
