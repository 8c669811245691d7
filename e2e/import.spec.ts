import { animalTable } from '@aboio/domain/herd';

import { listRows } from '@/database/rowReader';
import { findAnimalByTag } from '@/features/herd/repositories/animalRepository';

import { expect, test } from './support/fixtures.ts';
import { FEEDLOT_WORKBOOK, openImport, pickImportFile } from './support/importFiles.ts';

test('a CSV of 10 rows with a repeated tag creates 9 animals and rejects 1 row', async ({
  device,
  nodePhone,
}) => {
  const rows = [1, 2, 3, 3, 4, 5, 6, 7, 8, 9].map((number) => `00${number};Vaca;Guzerá`);
  const content = Buffer.from(['Brinco;Categoria;Raça', ...rows].join('\r\n'), 'latin1');

  await device.tap('Importar planilha');
  await pickImportFile(device, 'rebanho.csv', content);
  await device.tap('Conferir');
  await device.tap('Importar 9 animais');

  await expect(device.getText('Salvamos 9 animais')).toBeVisible();
  await expect(device.getText('Linha 5 · já aparece na linha 4')).toBeVisible();
  const download = device.page.waitForEvent('download');
  await device.tap('Exportar linhas com erro');
  expect((await download).suggestedFilename()).toBe('linhas-com-erro.xlsx');

  await device.tap('Concluir');
  await device.sync();
  await nodePhone.sync();
  expect(await listRows(nodePhone, animalTable)).toHaveLength(9);
});

test('a feedlot register and its weighings, imported offline, reach another phone', async ({
  device,
  nodePhone,
}) => {
  await device.goOffline();
  await openImport(device);
  await pickImportFile(device, 'confinamento.xlsx', FEEDLOT_WORKBOOK);
  await device.tap('Conferir');
  await device.tap('Importar 3 animais');
  await device.tap('Importar outra aba');
  await device.tap('Conferir');
  await device.tap('Importar 2 pesagens');
  await device.tap('Concluir');
  await device.goOnline();
  await device.sync();
  await nodePhone.sync();

  expect(await findAnimalByTag(nodePhone, '411/23')).toMatchObject({
    status: 'active',
    breedName: 'Bonsmara',
    paddockName: 'Curral 1',
    lastGainKg: 45,
    lastGainDayCount: 30,
  });
});

test('the user maps an unknown column and chooses a default category', async ({ device }) => {
  await openImport(device);
  await pickImportFile(device, 'vacas.csv', 'ferro,nome\n001,Mimosa');
  await device.tap('Conferir');
  await expect(device.getText('Falta a coluna do brinco')).toBeVisible();

  await device.tap('ferro');
  await device.choose('Brinco');
  await device.tap('Conferir');
  await device.tap('Escolher categoria padrão');
  await device.choose('Vaca');

  await expect(device.getText('Importar 1 animal')).toBeVisible();
});
