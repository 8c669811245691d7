import { describe, expect, it } from 'vitest';

import { buildDateCell, buildWorkbook } from '@dev/testing/spreadsheetFixtures.ts';

import { previewContent, previewCows } from './previewContent.ts';

it('reads a Brazilian weighing row', async () => {
  const { accepted } = await previewContent('brinco;peso;data\n007;412,5;01/03/2024');

  expect(accepted).toEqual([
    { tag: '007', eid: null, weightKg: 412.5, weighingDate: '2024-03-01' },
  ]);
});

it.each([
  ['412.5', 412.5],
  ['412,5 kg', 412.5],
  ['412.500', 412.5],
  ['1.020', 1020],
  ['1,020', 1020],
  ['1.020,5', 1020.5],
  ['1,020.5', 1020.5],
  ['1\u00A0020,5', 1020.5],
  ['4.125E+02', 412.5],
  ['0', null],
  ['-', null],
])('reads the weight %s as %s', async (text, expected) => {
  const { accepted } = await previewCows(`brinco;peso\n12;${text}`);

  expect(accepted[0].weightKg).toBe(expected);
});

it.each([
  ['76000123456789', '076000123456789'],
  ['982 000123456789', '982000123456789'],
  ['="982000123456789"', '982000123456789'],
])('reads the EID %s as %s', async (text, expected) => {
  const { accepted } = await previewCows(`brinco;chip\n12;${text}`);

  expect(accepted[0].eid).toBe(expected);
});

it('says that Excel truncated an EID, and how to fix it', async () => {
  const { rejected } = await previewCows('brinco;chip\n12;9,82E+14');

  expect(rejected[0].message).toMatch(/O Excel cortou o número.*formate a coluna chip como texto/);
});

it.each([
  ['Novilha Nelore', { sex: 'F', category: 'novilha', breed: 'Nelore' }],
  ['TOURO BONSMARA DESCARTE', { sex: 'M', category: 'touro', breed: 'Bonsmara' }],
  ['Vaca holandesa', { sex: 'F', category: 'vaca', breed: 'Holandês' }],
  ['Boi Angus x Nelore', { sex: 'M', category: 'boi', breed: null }],
  ['Vaca com bezerro', { sex: 'F', category: 'vaca', breed: null }],
  ['Bezerro', { sex: 'M', category: 'bezerro' }],
  ['Bezerra', { sex: 'F', category: 'bezerro' }],
  ['Vaquillona', { sex: 'F', category: 'novilha' }],
  ['Steer', { sex: 'M', category: 'boi' }],
])('infers from the category %s', async (text, expected) => {
  const { accepted } = await previewContent(`brinco;categoria\n12;${text}`);

  expect(accepted).toMatchObject([expected]);
});

it('matches the default category to the sex of the row', async () => {
  const { accepted } = await previewCows('brinco;sexo\n1;F\n2;M');

  expect(accepted).toMatchObject([{ category: 'vaca' }, { category: 'boi' }]);
});

it('estimates the birth date and the category from an age', async () => {
  const { accepted } = await previewContent('brinco;sexo;idade (meses)\n1;M;1 ano e 6 meses');

  expect(accepted).toMatchObject([{ birthDate: '2025-09-15', category: 'garrote' }]);
});

it.each([
  ['brinco;peso', '12;1800', 'weight_out_of_range'],
  ['brinco;peso', '12;25 @', 'weight_invalid'],
  ['brinco;peso', '12;#DIV/0!', 'formula_error'],
  ['brinco;chip', '12;98200012345678', 'eid_invalid'],
  ['brinco;chip', '12;982000000000000', 'number_truncated'],
  ['brinco;nome', 's/n;Mimosa', 'tag_missing'],
  ['brinco;nascimento', '12;31/02/2024', 'date_invalid'],
  ['brinco;nascimento', '12;16/03/2027', 'date_in_future'],
  ['brinco;categoria', '12;Égua', 'category_unknown'],
  ['brinco;categoria;sexo', '12;Touro;F', 'category_sex_mismatch'],
  ['brinco;nome', 'Emitido em 01/03/2024', 'row_is_comment'],
  ['brinco,peso,obs', '12,412,5,\n13,400,', 'extra_cells'],
])('rejects %s = %s with %s', async (header, row, errorCode) => {
  const { rejected } = await previewCows(`${header}\n${row}`);

  expect(rejected).toMatchObject([{ lineNumber: 2, errorCode }]);
});

describe('dates', () => {
  it.each([
    '1/3/24',
    '01.03.2024',
    '2024-03-01',
    '20240301',
    '01/03/2024 23:30',
    '01/mar/24',
    '1 de março de 2024',
    'Mar 1, 2024',
    '45352',
  ])('reads %s as 1 March 2024', async (text) => {
    const { accepted } = await previewCows(`brinco;nascimento\n12;${text}`);

    expect(accepted[0].birthDate).toBe('2024-03-01');
  });

  it('refuses a month/day column, naming the line that proves it', async () => {
    await expect(previewCows('brinco;nascimento\n1;6/12/2018\n2;7/25/2018')).rejects.toMatchObject({
      code: 'import_dates_month_first',
      parameters: { column: 'nascimento', lineNumber: 3, value: '7/25/2018' },
    });
  });

  it('rejects only the month/day row of a day/month column', async () => {
    const { rejected } = await previewCows('brinco;nasc\n1;25/07/2018\n2;07/25/2018\n3;26/07/2018');

    expect(rejected).toMatchObject([{ lineNumber: 3, errorCode: 'date_invalid' }]);
  });

  it('warns when the dates of an English file fit both orders', async () => {
    const { warnings } = await previewContent('VID,Weight,Date\n12,400,3/1/2024');

    expect(warnings[0]).toContain('“3/1/2024” (linha 2, Date)');
  });
});

describe('workbook cells', () => {
  it.each([
    ['nascimento', buildDateCell(45352), { birthDate: '2024-03-01' }],
    ['nascimento', 45352, { birthDate: '2024-03-01' }],
    ['chip', 982000123456789, { eid: '982000123456789' }],
    ['mãe', { t: 'n', v: 7, z: '000' }, { damTag: '007' }],
  ])('reads the %s cell %o', async (header, cell, expected) => {
    const { accepted } = await previewCows(
      buildWorkbook({
        Gado: [
          ['brinco', header],
          [12, cell],
        ],
      }),
    );

    expect(accepted).toMatchObject([expected]);
  });

  it('rejects a tag that Excel converted to a date', async () => {
    const { rejected } = await previewCows(
      buildWorkbook({ Gado: [['brinco'], [buildDateCell(45352)]] }),
    );

    expect(rejected).toMatchObject([{ errorCode: 'tag_is_date' }]);
  });
});
