import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';

import { buildWorkbook, createPickedFile } from '@dev/testing/spreadsheetFixtures.ts';

import { readWorkbook } from '../readWorkbook';

function readWithAddedXml(bookType, entryName, closingTag, xml) {
  const entries = unzipSync(buildWorkbook({ Rebanho: [['Brinco']] }, bookType));
  const content = strFromU8(entries[entryName]).replace(closingTag, xml + closingTag);
  return readWorkbook(createPickedFile(zipSync({ ...entries, [entryName]: strToU8(content) })));
}

function readWithRepeatedOdsCell(attributes, content) {
  const row = `<table:table-row table:number-rows-repeated="2000">
    <table:table-cell table:number-columns-repeated="1024" ${attributes}>${content}</table:table-cell>
  </table:table-row>`;
  return readWithAddedXml('ods', 'content.xml', '</table:table>', row);
}

it('refuses an XLSX of over a million cells', async () => {
  const row = `<row>${'<c></c>'.repeat(1_000_000)}</row>`;

  await expect(
    readWithAddedXml('xlsx', 'xl/worksheets/sheet1.xml', '</sheetData>', row),
  ).rejects.toThrow('import_too_many_cells');
});

it('refuses an ODS that repeats a value over a million cells', async () => {
  await expect(
    readWithRepeatedOdsCell('office:value-type="string"', '<text:p>M</text:p>'),
  ).rejects.toThrow('import_too_many_cells');
});

it('reads an ODS that repeats an empty cell over a million cells', async () => {
  const { sheets } = await readWithRepeatedOdsCell('', '');

  expect(sheets[0].rows).toEqual([{ lineNumber: 1, cells: ['Brinco'] }]);
});
