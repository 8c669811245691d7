import { describe, expect, it } from 'vitest';
import { read } from 'xlsx';

import { writeCsv, writeXlsx } from '..';

function buildSheet(column, value, name = 'Animais') {
  return { name, columns: [{ header: 'Coluna', ...column }], rows: [[value]] };
}

async function writeXlsxCell(column, value) {
  const workbook = read(await writeXlsx([buildSheet(column, value)]));
  return workbook.Sheets.Animais.A2;
}

function writeCsvField(column, value) {
  return new TextDecoder().decode(writeCsv(buildSheet(column, value))).split('\r\n')[1];
}

describe('writeXlsx', () => {
  it('writes a date as an integer serial shown as dd/mm/yyyy', async () => {
    const cell = await writeXlsxCell({ type: 'date' }, '2024-03-01');

    expect(cell).toMatchObject({ t: 'n', v: 45352, w: '01/03/2024' });
  });

  it.each(['001', '982000123456789', '=1+1'])('keeps %s as text', async (text) => {
    const { t: type, v: value, f: formula } = await writeXlsxCell({ type: 'text' }, text);

    expect([type, value, formula]).toEqual(['s', text, undefined]);
  });

  it('writes cents as a number of reais', async () => {
    const cell = await writeXlsxCell({ type: 'currency' }, -123456);

    expect(cell).toMatchObject({ t: 'n', v: -1234.56, w: '-R$ 1,234.56' });
  });

  it('leaves an unknown value empty', async () => {
    expect(await writeXlsxCell({ type: 'number' }, null)).toBeUndefined();
  });

  it('gives each sheet a distinct name that Excel accepts', async () => {
    const sheets = ['Safra 26/27', 'safra 26/27'].map((name) =>
      buildSheet({ type: 'text' }, 'a', name),
    );

    expect(read(await writeXlsx(sheets)).SheetNames).toEqual(['Safra 26-27', 'safra 26-27 (2)']);
  });
});

describe('writeCsv', () => {
  it.each([
    [{ type: 'number' }, 1412.5, '1412,5'],
    [{ type: 'number', decimalCount: 3 }, -0.5, '-0,500'],
    [{ type: 'currency' }, 125000, '1250,00'],
    [{ type: 'percent' }, 0.215, '21,5%'],
    [{ type: 'date' }, '2024-03-01', '01/03/2024'],
    [{ type: 'date' }, 'Total', 'Total'],
    [{ type: 'text' }, 'sal; ração', '"sal; ração"'],
  ])('writes %o value %s as %s', (column, value, expected) => {
    expect(writeCsvField(column, value)).toBe(expected);
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)'])('escapes the formula %s', (text) => {
    expect(writeCsvField({ type: 'text' }, text)).toBe(`"'${text}"`);
  });

  it('starts with a UTF-8 byte order mark', () => {
    const bytes = writeCsv(buildSheet({ type: 'text' }, 'Guzerá'));

    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });
});
