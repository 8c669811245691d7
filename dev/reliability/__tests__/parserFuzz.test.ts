import { RuleError } from '@aboio/domain/errors';
import { parseDecimal } from '@aboio/domain/numbers';
import { previewFile } from '@dev/import-preview/previewFile.ts';
import { createFarmKml } from '@dev/testing/kmlFixtures.ts';
import { buildWorkbook, createPickedFile } from '@dev/testing/spreadsheetFixtures.ts';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';

import { readBoundaryFile } from '@/features/paddocks/services/readBoundaryFile';

import { createMutatedBytes, EDGE_TEXTS } from './fuzzInputs.ts';
import { getFuzzOptions } from './fuzzOptions.ts';

const ROWS = [
  'brinco;eid;sexo;categoria;raça;nascimento;idade;lote;peso;data;mãe;situação;sisbov;obs',
  '007;982000123456789;F;Vaca;Nelore;01/03/2020;;Cria;412,5;01/03/2027;;ativo;;mansa',
  '8;;M;Bezerro;Angus;;6 meses;Cria;95;02/03/2027;007;vendido;;',
].map((line) => line.split(';'));

const XLSX = buildWorkbook({ Rebanho: ROWS });
const XLSX_ENTRIES = unzipSync(XLSX);
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const KML = Buffer.from(createFarmKml('Pasto 1', 'Pasto 2'));

const formatCsv = (rows) => rows.map((cells) => cells.join(';')).join('\n');
const readSpreadsheet = (file) => previewFile(file, { today: '2027-03-15' });
const readMap = (file) => readBoundaryFile(file, 'Piquete');

const unusualCell = fc.oneof(
  fc.constantFrom(...EDGE_TEXTS, ...ROWS.flat()),
  fc.string({ unit: fc.constantFrom(...'0123456789/-.,: E+@'), maxLength: 18 }),
  fc.string({ unit: 'grapheme' }),
  fc.double().map(String),
);
const unusualRows = fc.tuple(
  ...ROWS.map((cells) =>
    fc.tuple(
      ...cells.map((cell) => fc.oneof({ weight: 6, arbitrary: fc.constant(cell) }, unusualCell)),
    ),
  ),
);

it.each([
  ['a CSV with unusual cells', readSpreadsheet, unusualRows.map(formatCsv)],
  ['a damaged CSV', readSpreadsheet, createMutatedBytes(Buffer.from(formatCsv(ROWS)))],
  ['a damaged XLSX', readSpreadsheet, createMutatedBytes(XLSX)],
  [
    'an XLSX with a damaged sheet',
    readSpreadsheet,
    createMutatedBytes(XLSX_ENTRIES[SHEET_PATH]).map((sheet) =>
      zipSync({ ...XLSX_ENTRIES, [SHEET_PATH]: sheet }, { level: 0 }),
    ),
  ],
  ['a damaged XLS', readSpreadsheet, createMutatedBytes(buildWorkbook({ Rebanho: ROWS }, 'xls'))],
  [
    'a damaged HTML table',
    readSpreadsheet,
    createMutatedBytes(buildWorkbook({ Rebanho: ROWS }, 'html')),
  ],
  ['a damaged KML', readMap, createMutatedBytes(KML)],
  ['a damaged KMZ', readMap, createMutatedBytes(zipSync({ 'doc.kml': KML }))],
])('reads %s or refuses it with a message', async (_name, readFile, contents) => {
  await fc.assert(
    fc.asyncProperty(contents, async (content) => {
      await readFile(createPickedFile(content)).catch((error) =>
        expect(error, error.stack).toBeInstanceOf(RuleError),
      );
    }),
    getFuzzOptions(25),
  );
});

it('parses any text as a finite decimal or null', () => {
  fc.assert(
    fc.property(unusualCell, (text) => {
      expect(Number.isFinite(parseDecimal(text) ?? 0)).toBe(true);
    }),
    getFuzzOptions(500),
  );
});
