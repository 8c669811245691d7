import { range } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { CFB } from 'xlsx';

import { readWorkbook } from '@/features/herdImport/services/readWorkbook';
import { buildWorkbook } from '@dev/testing/spreadsheetFixtures.ts';

import { previewCows } from './previewContent.ts';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';

function listRows(rowCount) {
  return [['brinco'], ...range(rowCount).map((index) => [`A${index}`])];
}

function buildEditedWorkbook(editSheetXml) {
  const entries = unzipSync(buildWorkbook({ Gado: listRows(1) }));
  const sheetXml = editSheetXml(strFromU8(entries[SHEET_PATH]));
  return Buffer.from(zipSync({ ...entries, [SHEET_PATH]: strToU8(sheetXml) }));
}

/** Overwrites the sheet's uncompressed size in the archive's central directory. */
function declareSheetSize(archive, sizeBytes) {
  archive.writeUInt32LE(sizeBytes, archive.lastIndexOf(SHEET_PATH) - 22);
  return archive;
}

/** Inserts the FilePass record that starts an encrypted XLS. */
function buildProtectedWorkbook() {
  const container = CFB.read(buildWorkbook({ Gado: listRows(1) }, 'xls'), { type: 'buffer' });
  const stream = Buffer.from(CFB.find(container, 'Workbook').content);
  const filePassRecord = Buffer.from('2f000600000001000100', 'hex');
  const content = Buffer.concat([stream.subarray(0, 20), filePassRecord, stream.subarray(20)]);
  CFB.utils.cfb_add(container, '/Workbook', content);
  return CFB.write(container, { type: 'buffer' });
}

it.each([
  ['an empty file', '', 'import_file_empty'],
  ['a header with no rows', 'brinco;peso', 'import_no_rows'],
  ['a PDF', '%PDF-1.4\n1 0 obj', 'import_file_unsupported'],
  [
    'an archive of other files',
    zipSync({ 'doc.kml': strToU8('<kml/>') }),
    'import_file_unsupported',
  ],
  [
    'a KML file',
    '<?xml version="1.0"?><kml><Document></Document></kml>',
    'import_file_unsupported',
  ],
  [
    'a truncated XLSX',
    buildWorkbook({ Gado: listRows(9) }).subarray(0, 3000),
    'import_file_corrupt',
  ],
  ['a workbook with a password', buildProtectedWorkbook(), 'import_file_protected'],
  ['5,001 CSV rows', listRows(5001).join('\n'), 'import_too_many_rows'],
  ['7,000 XLSX rows', buildWorkbook({ Gado: listRows(7000) }), 'import_too_many_rows'],
  ['an unclosed quote', 'brinco;nome\n1;"Mimosa\n2;Estrela', 'import_quotes_unbalanced'],
  ['no tag column', 'produto;valor\nsal;10', 'import_tag_column_missing'],
  ['weights in arrobas', 'brinco;peso (@)\n1;21', 'import_weight_unit_unsupported'],
  ['a unit row of pounds', 'tag,weight\n,lb\n1,900', 'import_weight_unit_unsupported'],
  [
    'two weights for one date',
    'brinco;peso 1;peso 2;data\n1;300;400;01/03/2024',
    'import_weight_columns_ambiguous',
  ],
])('refuses %s', async (_description, content, code) => {
  await expect(previewCows(content)).rejects.toMatchObject({ code });
});

it('accepts exactly 5,000 rows and their total', async () => {
  const { accepted } = await previewCows([...listRows(5000), 'Total'].join('\n'));

  expect(accepted).toHaveLength(5000);
});

it('refuses a file over 20 MB without reading it', async () => {
  const file = { name: 'gado.xlsx', sizeBytes: 21 * 1024 * 1024, readBytes: expect.unreachable };

  await expect(readWorkbook(file)).rejects.toMatchObject({ code: 'import_file_too_large' });
});

it('refuses a workbook that expands past 64 MB', async () => {
  const archive = zipSync({ [SHEET_PATH]: new Uint8Array(65 * 1024 * 1024) }, { level: 1 });

  await expect(previewCows(archive)).rejects.toMatchObject({ code: 'import_workbook_too_large' });
});

it('refuses a workbook that expands past its declared size', async () => {
  const archive = declareSheetSize(
    buildEditedWorkbook((xml) => xml.padEnd(1_000_000)),
    2000,
  );

  await expect(previewCows(archive)).rejects.toMatchObject({ code: 'import_file_corrupt' });
});

it('reads a sheet that declares the largest possible range', async () => {
  const archive = buildEditedWorkbook((xml) => xml.replace('A1:A2', 'A1:XFD1048576'));

  expect((await previewCows(archive)).accepted).toHaveLength(1);
});

it('reads a row far below the others in a large workbook', async () => {
  const archive = buildEditedWorkbook((xml) =>
    xml
      .replace('</sheetData>', '<row r="90000"><c r="A90000"><v>12</v></c></row></sheetData>')
      .padEnd(9_000_000),
  );

  expect((await previewCows(archive)).accepted).toMatchObject([{ tag: 'A0' }, { tag: '12' }]);
});
