import { range } from 'es-toolkit';

import { expect, test } from '../support/fixtures.ts';
import { FEEDLOT_WORKBOOK, openImport, pickImportFile } from '../support/importFiles.ts';
import { createSmallRanch } from '../support/ranchScenarios.ts';

const REGISTER = [
  'Brinco;Categoria;Lote;Peso;Data;Situação',
  '0071;Novilha Nelore;Recria;288;15/03/2024;Ativo',
  '0072;Garrote Guzerá;Recria;312,5;15/03/2024;Ativo',
  '0072;Garrote Guzerá;Recria;298;15/03/2024;Ativo',
  '0074;Boi Nelore;Engorda;4650;15/03/2024;Ativo',
  ...range(100, 481).map((number) => `0${number};Vaca Bonsmara;Cria;465;15/03/2024;Ativo`),
].join('\n');

test('import of a register', async ({ device }) => {
  await openImport(device);
  await device.saveScreenshots('import-file');

  await pickImportFile(device, 'nota.pdf', '%PDF-1.4');
  await expect(device.getText('não é uma planilha')).toBeVisible();
  await device.saveScreenshots('import-file-refused');

  await pickImportFile(device, 'rebanho.csv', REGISTER);
  await device.getText('Data padrão').scrollIntoViewIfNeeded();
  await device.saveScreenshots('import-defaults');

  await device.tap('Conferir');
  await expect(device.getText('Brinco repetido')).toBeVisible();
  await device.saveScreenshots('import-preview');

  await device.runControl('database.failWrites');
  await device.tap('Importar 383 animais');
  await expect(device.getText('Nada foi importado')).toBeVisible();
  await device.choose('Só erros');
  await device.saveScreenshots('import-failed');

  await device.runControl('database.restore');
  await device.runControl('database.pause');
  await device.tap('Importar 383 animais');
  await device.saveScreenshots('import-progress');

  await device.runControl('database.restore');
  await expect(device.getText('Importação concluída')).toBeVisible();
  await device.saveScreenshots('import-result-rejected');
});

test('import of a workbook', async ({ device }) => {
  await openImport(device);
  await pickImportFile(
    device,
    'balanca.csv',
    'VID,Weight,Date\n12,400,6/12/2018\n13,380,7/25/2018',
  );
  await device.tap('Conferir');
  await expect(device.getText('está em mês/dia')).toBeVisible();
  await device.saveScreenshots('import-month-first');

  await device.tap('Ler como mês/dia');
  await expect(device.getText('Nada novo para importar')).toBeVisible();
  await device.saveScreenshots('import-unknown-animals');

  await device.tap('Voltar');
  await device.tap('Voltar');
  await pickImportFile(device, 'gado.csv', 'Brinco;Categoria\nBBG 0834/25;Sobreano\n13;');
  await device.tap('Conferir');
  await expect(device.getText('não conhece a categoria')).toBeVisible();
  await device.saveScreenshots('import-unknown-category');
  await device.tap('Dizer qual é');
  await device.saveScreenshots('import-category-alias');
  await device.choose('Garrote');
  await expect(device.getText('Importar 1 animal')).toBeVisible();
  await device.tap('Voltar');
  await device.tap('Voltar');

  await pickImportFile(device, 'confinamento.xlsx', FEEDLOT_WORKBOOK);
  await expect(device.getText('Lote/Origem')).toBeVisible();
  await device.saveScreenshots('import-columns');

  await device.tap('Categoria Touro');
  await device.saveScreenshots('import-column-fields');

  await device.choose('Categoria');
  await device.tap('Conferir');
  await device.tap('Importar 3 animais');
  await expect(device.getText('Importação concluída')).toBeVisible();
  await device.saveScreenshots('import-result');

  await device.tap('Importar outra aba');
  await device.tap('Conferir');
  await expect(device.getText('Importar 2 pesagens')).toBeVisible();
  await device.saveScreenshots('import-weighings');
});

test('questions about an irregular sheet', async ({ nodePhone, openDevice }) => {
  await createSmallRanch(nodePhone);
  const device = await openDevice();
  await openImport(device);
  await pickImportFile(
    device,
    'gado.csv',
    'Brinco;Categoria;Lote;Brinco\n1;Descarte;Sede;51\n50;Vaca;Lactação;52',
  );
  await expect(device.getText('se repete na coluna D')).toBeVisible();
  await device.saveScreenshots('import-second-table');

  await device.tap('Conferir');
  await device.tap('Dizer qual é');
  await device.choose('Vaca');
  await expect(device.getText('será transferido')).toBeVisible();
  await device.saveScreenshots('import-transfer-warning');
  await device.tap('Escolher a finalidade');
  await device.saveScreenshots('import-lot-purpose');
  await device.choose('Engorda');
  await expect(device.getText('1 lote de engorda: Sede')).toBeVisible();

  await device.tap('Voltar');
  await device.getText('O que é “Descarte”?').scrollIntoViewIfNeeded();
  await device.saveScreenshots('import-category-answer');

  await device.tap('Piquete padrão');
  await device.saveScreenshots('import-default-paddock');
  await device.tap('Novo piquete');
  await device.fill('Nome', 'Várzea');
  await device.confirm('Salvar');
  await expect(device.page.getByRole('button', { name: 'Piquete padrão Várzea' })).toBeVisible();
});
