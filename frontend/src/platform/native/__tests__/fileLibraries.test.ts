import '../polyfills';

import { readWorkbook } from '@/features/herdImport/services/readWorkbook';
import { readBoundaryFile } from '@/features/paddocks/services/readBoundaryFile';
import { decodeText } from '@/spreadsheets/decodeText';
import { writeXlsx } from '@/spreadsheets/writeXlsx';
import { createFarmKml } from '@dev/testing/kmlFixtures';
import { createPickedFile } from '@dev/testing/spreadsheetFixtures';

// These libraries take other code paths where `Buffer` is missing.

it.each([
  ['UTF-8', [70, 195, 170, 226, 128, 147]],
  ['UTF-8 with a BOM', [239, 187, 191, 70, 195, 170, 226, 128, 147]],
  ['UTF-16LE', [255, 254, 70, 0, 234, 0, 19, 32]],
  ['UTF-16BE', [254, 255, 0, 70, 0, 234, 32, 19]],
  ['Windows-1252', [70, 234, 150]],
])('decodes %s text', (_encoding, bytes) => {
  expect(decodeText(new Uint8Array(bytes))).toBe('Fê–');
});

it('decodes Windows-1252 text whose only accent follows 300 kB', () => {
  const bytes = new Uint8Array(300_001).fill(70).fill(234, -1);

  expect(decodeText(bytes).slice(-2)).toBe('Fê');
});

it('takes a JPEG file as binary', () => {
  expect(decodeText(Uint8Array.of(255, 216, 255, 224, 0, 16, 74, 70, 73, 70))).toBeNull();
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
