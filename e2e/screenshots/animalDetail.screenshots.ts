import { expect, test } from '../support/fixtures.ts';
import { getAnimalRows, getValue } from '../support/herdSteps.ts';
import { saveQueryStates, saveSubmitStates } from '../support/screenshots.ts';
import { createSeededRanch } from './createSeededRanch.ts';

async function openFirstAnimal(device, rowText) {
  await getAnimalRows(device).filter({ hasText: rowText }).first().click();
}

test.beforeEach(({ nodePhone }) => createSeededRanch(nodePhone));

test('a steer and its weighing', async ({ device }) => {
  await device.select('Categoria', 'Boi');
  await getAnimalRows(device).filter({ hasText: 'Boi' }).first().waitFor();
  await saveQueryStates(device, 'animal', () => openFirstAnimal(device, 'Boi'));
  await device.saveScreenshots('animal-detail');

  await device.tap('Pesar');
  await device.fill('Peso', '512,5');
  await expect(device.getText(/^Pesou/)).toBeVisible();
  await device.saveScreenshots('weighing-form');
  await saveSubmitStates(device, 'weighing', () => device.tap('Salvar pesagem'));
  await device.fill('Peso', '812,5');
  await device.tap('Salvar pesagem');
  await expect(device.getText('Confirmar peso')).toBeVisible();
  await device.saveScreenshots('weighing-confirmation');
  await device.confirm('Confirmar peso');
  await expect(getValue(device, 'Peso ')).toContainText('812,5');
  await device.saveScreenshots('weighing-saved');
  await device.tap('Pesagem · 812,5');
  await expect(device.getText(/^Pesou/)).toBeVisible();
  await device.saveScreenshots('weighing-correction');
  await device.tap('Voltar');

  await device.tap('Mais opções');
  await device.saveScreenshots('animal-menu');
  await device.tap('Excluir animal');
  await device.saveScreenshots('animal-deletion');
  await device.confirm('Cancelar');

  await device.tap('Editar');
  await device.getText('Idade (meses)').waitFor();
  await device.saveScreenshots('animal-form-edit');
  await device.tap('Mãe:');
  await getAnimalRows(device).first().waitFor();
  await device.saveScreenshots('animal-picker');
  await device.select('Categoria', 'Bezerra');
  await expect(device.getText('Nada encontrado')).toBeVisible();
  await device.saveScreenshots('animal-picker-no-results');
});

test('a cow and a sold animal', async ({ device }) => {
  await device.select('Categoria', 'Vaca');
  await openFirstAnimal(device, 'Vaca');
  await expect(device.getText('Movimentos')).toBeVisible();
  await device.getText(/^\d crias?$/).scrollIntoViewIfNeeded();
  await device.saveScreenshots('animal-facts');
  await device.tap('Voltar');

  await device.select('Categoria', 'Todas as categorias');
  await device.select('Situação', 'Vendidos');
  await openFirstAnimal(device, 'Vendid');
  await expect(device.getText('Não conta mais no rebanho')).toBeVisible();
  await device.saveScreenshots('animal-sold');
});
