import { suggestSettings } from '@aboio/domain/herdImport';
import { expect, it } from 'vitest';
import { read } from 'xlsx';

import { createPickedFile } from '@dev/testing/spreadsheetFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { previewImport } from '../importSheet';
import { buildRejectedRowsFile, buildTemplateFile } from '../outputFiles';
import { readWorkbook } from '../readWorkbook';
import { readSource } from './importContent';

it.each([0, 1])('suggests a field for every column of template sheet %i', async (sheetIndex) => {
  const { sheets } = await readWorkbook(createPickedFile((await buildTemplateFile()).bytes));

  expect(suggestSettings(sheets[sheetIndex]).columnFields).not.toContain(null);
});

it('formats the empty tag cells of the template as text', async () => {
  const workbook = read((await buildTemplateFile()).bytes, { sheetStubs: true, cellNF: true });

  expect(workbook.Sheets.Cadastro.A2.z).toBe('@');
});

it('exports each rejected row with its line, its reason and its cells', async () => {
  const { phone } = await createTestFarm();
  const source = await readSource('Brinco;Categoria\n007;Vaca\n007;Boi');

  const file = await buildRejectedRowsFile(source, await previewImport(phone, source));

  const { sheet } = await readSource(file.bytes);
  expect(sheet.rows.map((row) => row.cells)).toEqual([
    ['Linha original', 'O que corrigir', 'Brinco', 'Categoria'],
    ['3', 'Brinco repetido: já aparece na linha 2', '007', 'Boi'],
  ]);
});
