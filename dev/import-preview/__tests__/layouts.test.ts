import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { utils, write } from 'xlsx';

import { buildDateCell, buildWorkbook } from '@dev/testing/spreadsheetFixtures.ts';

import { previewContent, previewCows } from './previewContent.ts';

const CSV = 'brinco;raça;sexo\n12;Guzerá;Fêmea\n';
const ROWS = CSV.trim()
  .split('\n')
  .map((line) => line.split(';'));

it.each([
  ['UTF-8', CSV],
  ['UTF-8 with a byte order mark', `\uFEFF${CSV}`],
  ['Windows-1252', Buffer.from(CSV, 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${CSV}`, 'utf16le')],
  ['decomposed accents', CSV.normalize('NFD')],
  ['commas', CSV.replaceAll(';', ',')],
  ['tabs', CSV.replaceAll(';', '\t')],
  ['spaces before quotes', 'brinco, raça, sexo\n12, "Guzerá", "Fêmea"'],
  ['carriage returns', CSV.replaceAll('\n', '\r')],
  ['capitals', CSV.toUpperCase()],
  ['titles', `sep=;\nFazenda Boa Vista, MS\nData:;01/03/2024\n\n${CSV}`],
  ['totals and blank rows', `${CSV};;\n-----\nTotal;1;\n`],
  ['a repeated header', `${CSV}brinco;raça;sexo`],
  ['Spanish', 'Caravana;Raza;Sexo\n12;Guzera;Hembra'],
  ['English', 'Ear tag,Breed,Sex\n12,Guzera,Female'],
  ['XLSX', buildWorkbook({ Notas: [['Leia antes']], Gado: ROWS })],
  ['XLS', buildWorkbook({ Gado: ROWS }, 'xls')],
  ['ODS', buildWorkbook({ Gado: ROWS }, 'ods')],
  ['HTML', buildWorkbook({ Gado: ROWS }, 'html')],
])('reads the same animal from a file with %s', async (_variant, content) => {
  expect(await previewCows(content)).toMatchObject({
    accepted: [{ tag: '12', breed: 'Guzerá', sex: 'F' }],
    rejected: [],
  });
});

it('uses the EID as the tag when the only other identifier is a row number', async () => {
  const { accepted } = await previewCows('Nº,EID\n1,982000123456789');

  expect(accepted[0].tag).toBe('982000123456789');
});

it('does not take a long ID column of row numbers as the tag', async () => {
  const content = ['ID;Categoria', ...range(1, 31).map((id) => `${id};Vaca`)].join('\n');

  await expect(previewContent(content)).rejects.toMatchObject({
    code: 'import_tag_column_missing',
  });
});

it.each([
  [
    'brinco;peso entrada;data entrada;peso atual;data última pesagem',
    '1;300;15/01/2024;400;01/03/2024',
  ],
  ['brinco;peso entrada;data entrada;peso atual;data última pesagem', '1;400;01/03/2024;;'],
  ['brinco;data 1;peso 1;data 2;peso 2', '1;15/01/2024;300;01/03/2024;400'],
  ['brinco;peso 01/03/2024;peso 15/01/2024', '1;400;300'],
])('takes the latest weight of the register %s', async (header, row) => {
  const { accepted } = await previewCows(`${header}\n${row}`);

  expect(accepted).toMatchObject([{ weightKg: 400, weighingDate: '2024-03-01' }]);
});

it('reads a sheet whose tags repeat on several dates as a history', async () => {
  const rows = ['1;Boi;300;15/01/2024', '1;Boi;330;15/02/2024', '1;Boi;360;15/03/2024'];

  const { accepted } = await previewContent(['brinco;categoria;peso;data', ...rows].join('\n'));

  expect(accepted.map((row) => row.weightKg)).toEqual([300, 330, 360]);
});

it('gives a vertically merged cell to each of its rows', async () => {
  const sheet = utils.aoa_to_sheet([
    ['lote', 'brinco'],
    ['Cria', 1],
    [null, 2],
    [null, 3],
  ]);
  sheet['!merges'] = [utils.decode_range('A2:A3')];

  const { accepted } = await previewCows(write(utils.book_new(sheet), { type: 'buffer' }));

  expect(accepted.map((row) => row.lot)).toEqual(['Cria', 'Cria', null]);
});

it('reads the dates of a workbook in the 1904 date system', async () => {
  const workbook = utils.book_new(
    utils.aoa_to_sheet([
      ['brinco', 'nascimento'],
      [1, buildDateCell(43890)],
    ]),
  );
  workbook.Workbook = { WBProps: { date1904: true } };

  const { accepted } = await previewCows(write(workbook, { type: 'buffer' }));

  expect(accepted[0].birthDate).toBe('2024-03-01');
});

it('counts titles and blank rows in line numbers', async () => {
  const { rejected } = await previewCows('Rebanho\n\nbrinco;nome\nA1;Mimosa\n\n a1 ;Estrela');

  expect(rejected).toEqual([
    {
      lineNumber: 6,
      errorCode: 'tag_duplicate',
      message: 'Brinco repetido: já aparece na linha 4',
    },
  ]);
});
