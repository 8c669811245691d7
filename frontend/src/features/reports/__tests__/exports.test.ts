import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { read, utils } from 'xlsx';

import { fakePdfPrinter } from '@dev/app/fakes/fakePdfPrinter.ts';
import { createLotLink, insertEntry } from '@dev/testing/financeFixtures.ts';
import {
  insertAnimal,
  insertLot,
  insertPaddock,
  insertWeighing,
} from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { REPORT_DEFINITIONS } from '../definitions';
import { buildReportFile } from '../exports/buildReportFile';
import { getReportDefinition } from '../services/catalog';
import { DEFAULT_FILTERS } from './reportReader';

const { phone } = await createTestFarm();
const lotId = await insertLot(phone, { name: '<i>Lote & Cia' });
const animalId = await insertAnimal(phone, {
  tag: '001',
  eid: '076000123456789',
  name: '=1+1',
  birthDate: '2024-03-01',
  lotId,
});
await insertWeighing(phone, animalId, '2027-03-01', 412.5);
await insertEntry(phone, { amountCents: 123_456, ...createLotLink(lotId) });

function exportReport(reportId, format, filters = {}, scope = phone) {
  return buildReportFile(scope, fakePdfPrinter, {
    definition: getReportDefinition(REPORT_DEFINITIONS, reportId),
    filters: { ...DEFAULT_FILTERS, ...filters },
    format,
  });
}

async function exportText(...args) {
  return new TextDecoder().decode((await exportReport(...args)).bytes);
}

/** Returns the cells of the first data row by header. */
async function exportFirstRow(reportId) {
  const workbook = read((await exportReport(reportId, 'xlsx')).bytes, {
    dense: true,
    cellNF: true,
  });
  const [headers, cells] = workbook.Sheets[workbook.SheetNames[0]]['!data'];
  return Object.fromEntries(headers.map((header, index) => [header.v, cells[index]]));
}

it('names the file after the report, the farm and the date', async () => {
  const { name } = await exportReport('inventory', 'csv');

  expect(name).toBe('Inventário do rebanho - Fazenda Teste - 2027-03-15.csv');
});

it('names the file of a period after its filters and dates', async () => {
  const { name } = await exportReport('mortality', 'csv', { category: 'vaca' });

  expect(name).toBe('Mortalidade por causa - Fazenda Teste - Vaca - 2027-01-01 a 2027-03-15.csv');
});

it('keeps the file name within 255 bytes when the filters have the longest names', async () => {
  const { phone: scope } = await createTestFarm();
  const name = 'ã'.repeat(80);
  const filters = {
    lotId: await insertLot(scope, { name }),
    paddockId: await insertPaddock(scope, { name }),
  };

  const file = await exportReport('movements', 'xlsx', filters, scope);

  expect(Buffer.byteLength(file.name)).toBeLessThanOrEqual(255);
});

describe('XLSX', () => {
  it.each([
    ['inventory', 'Brinco', { t: 's', v: '001' }],
    ['inventory', 'Chip', { t: 's', v: '076000123456789' }],
    ['inventory', 'Nome', { t: 's', v: '=1+1' }],
    ['inventory', 'Nascimento', { t: 'n', v: 45352, z: 'dd/mm/yyyy' }],
    ['inventory', 'Último peso (kg)', { t: 'n', v: 412.5 }],
    ['lotProfitability', 'Resultado', { t: 'n', v: -1234.56, z: expect.stringContaining('R$') }],
  ])('types the cell of %s under %s', async (reportId, header, expectedCell) => {
    expect((await exportFirstRow(reportId))[header]).toMatchObject(expectedCell);
  });

  it('puts the KPIs on a second sheet', async () => {
    const { Sheets } = read((await exportReport('inventory', 'xlsx')).bytes);

    expect(utils.sheet_to_json(Sheets.Resumo, { header: 1 }).slice(-2)).toEqual([
      ['Animais ativos', 'Peso médio (kg)', 'Arrobas vivas (@)'],
      [1, 412.5, 13.75],
    ]);
  });
});

describe('CSV', () => {
  it('has semicolons, decimal commas and Brazilian dates', async () => {
    expect(await exportText('inventory', 'csv')).toContain(';01/03/2024;36;412,5;01/03/2027\r\n');
  });

  it('holds no formula', async () => {
    expect(await exportText('inventory', 'csv')).toContain(`;"'=1+1";`);
  });
});

describe('PDF', () => {
  it('states the farm, the period and the filters', async () => {
    const html = await exportText('weightTrend', 'pdf', { category: 'boi' });

    expect(html).toContain('Fazenda Teste');
    expect(html).toContain('01/01/2027 a 15/03/2027 · Categoria: Boi');
  });

  it.each(REPORT_DEFINITIONS)("keeps a lot's name out of the markup of $id", async ({ id }) => {
    expect(await exportText(id, 'pdf', { lotId })).not.toContain('<i>');
  });

  it('prints every row, with the header on each page', async () => {
    const farm = await createTestFarm();
    for (const index of range(50)) {
      await insertAnimal(farm.phone, { tag: `T${index}` });
    }

    const html = await exportText('inventory', 'pdf', {}, farm.phone);

    expect(html.match(/<td>T\d+</g)).toHaveLength(50);
    expect(html.match(/<thead>/g)).toHaveLength(html.match(/<section>/g).length);
    expect(html).toContain('Página 2 de');
  });
});
