import '../polyfills';

import { readWorkbook } from '@/features/herdImport/services/readWorkbook';
import { readBoundaryFile } from '@/features/paddocks/services/readBoundaryFile';
import { decodeText } from '@/spreadsheets/decodeText';
import { writeXlsx } from '@/spreadsheets/writeXlsx';
import { createFarmKml } from '@dev/testing/kmlFixtures';
import { createPickedFile } from '@dev/testing/spreadsheetFixtures';

// These libraries take other code paths where `Buffer` is missing.

it('decodes Windows-1252 text', async () => {
  expect(await decodeText(Uint8Array.of(70, 234, 109, 101, 97))).toBe('Fêmea');
});

it('reads the XLSX file that it wrote', async () => {
  const bytes = await writeXlsx([
    { name: 'Rebanho', columns: [{ header: 'Sexo', type: 'text' }], rows: [['Fêmea']] },
  ]);

  const workbook = await readWorkbook(createPickedFile(bytes));

  expect(JSON.stringify(workbook.sheets)).toContain('"Fêmea"');
});

it('reads a KML file', async () => {
  const bytes = new TextEncoder().encode(createFarmKml('Várzea'));

  const { boundaries } = await readBoundaryFile(createPickedFile(bytes), 'Sem nome');

  expect(boundaries).toMatchObject([{ name: 'Várzea' }]);
});
