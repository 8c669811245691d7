import { seedHerd } from '@dev/seed/herd/seedHerd.ts';
import { runSeedSteps } from '@dev/seed/seedStep.ts';
import {
  insertAnimal,
  insertDuplicateAnimal,
  insertSoldAnimal,
} from '@dev/testing/herdFixtures.ts';

import { expect, test } from '../support/fixtures.ts';
import { getAnimalRows, searchHerd } from '../support/herdSteps.ts';

async function openFirstAnimal(device, rowText) {
  await getAnimalRows(device).filter({ hasText: rowText }).first().click();
}

test('registration', async ({ nodePhone, device }) => {
  await expect(device.getText('Seu rebanho começa aqui')).toBeVisible();
  await device.saveScreenshots('herd-empty');

  await device.tap('Cadastrar vários');
  await device.fill('Primeiro brinco', 'A-001');
  await device.fill('Quantidade', '60');
  await device.choose('Macho');
  await device.fill('Idade (meses)', '18');
  await device.saveScreenshots('herd-batch-form');
  await device.tap('Voltar');
  await device.confirm('Descartar');

  await device.tap('Cadastrar animal');
  await device.saveScreenshots('animal-form');
  await device.fill('Chip', '12345');
  await device.tap('Salvar');
  await device.saveScreenshots('animal-form-errors');

  await insertSoldAnimal(nodePhone, { tag: '1234', entryDate: '2025-01-01' }, '2025-06-10');
  await nodePhone.sync();
  await device.sync();
  await device.fill('Brinco', '1234');
  await expect(device.getText('Reutilizar brinco')).toBeVisible();
  await device.saveScreenshots('animal-form-tag-reuse');

  await device.tap('Lote:');
  await device.tap('Novo lote');
  await device.saveScreenshots('animal-form-new-lot');
});

test.describe('on a seeded ranch', () => {
  let device;

  test.beforeEach(async ({ nodePhone, openDevice }) => {
    await runSeedSteps(nodePhone, { steps: [seedHerd], headCount: 120, seed: 7 });
    await nodePhone.sync();
    device = await openDevice();
    await expect(getAnimalRows(device).first()).toBeVisible();
  });

  test('herd list', async ({ nodePhone }) => {
    await device.select('Categoria', 'Boi');
    await device.saveScreenshots('herd-list');
    await device.tap('Ordem');
    await device.saveScreenshots('herd-sort');
    await device.choose('Brinco');

    await device.tap('Selecionar');
    await getAnimalRows(device).nth(0).click();
    await getAnimalRows(device).nth(1).click();
    await device.saveScreenshots('herd-selection');
    await device.tap('Cancelar seleção');

    await searchHerd(device, 'Mimosa');
    await expect(device.getText('Nenhum animal encontrado')).toBeVisible();
    await device.saveScreenshots('herd-no-results');
    await device.tap('Limpar filtros');
    await device.tap('Cadastrar');
    await device.saveScreenshots('herd-register-menu');
    await device.tap('Fechar');

    const cow = { tag: 'BBG 0834/25', sex: 'F', category: 'vaca', entryDate: '2025-01-01' };
    await insertAnimal(nodePhone, {
      ...cow,
      name: 'Estrela',
      birthDate: '2020-09-14',
      weightKg: 468.5,
    });
    await insertDuplicateAnimal(nodePhone, { ...cow, eid: '076000999000111' });
    await nodePhone.sync();
    await device.sync();
    await searchHerd(device, 'BBG');
    await expect(getAnimalRows(device)).toHaveCount(2);
    await device.saveScreenshots('herd-duplicates-notice');
    await device.tap('Resolver');
    await expect(device.getText('Mesmo brinco')).toBeVisible();
    await device.saveScreenshots('herd-duplicates');
    await device.tap('Voltar');

    await device.openTab('Mais');
    await device.tap('Raças');
    await expect(device.getText('No rebanho')).toBeVisible();
    await device.saveScreenshots('breeds');
    await device.tap('Braford');
    await device.saveScreenshots('breed-form');
  });

  test('animal detail', async () => {
    await device.select('Categoria', 'Boi');
    await openFirstAnimal(device, 'Boi');
    await expect(device.getText('Movimentos')).toBeVisible();
    await device.saveScreenshots('animal-detail');

    await device.tap('Pesar');
    await device.fill('Peso', '812,5');
    await device.saveScreenshots('weighing-form');
    await device.tap('Salvar pesagem');
    await expect(device.getText('Confirmar peso')).toBeVisible();
    await device.saveScreenshots('weighing-confirmation');
    await device.confirm('Confirmar peso');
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
    await device.tap('Mãe:');
    await device.saveScreenshots('animal-picker');
  });

  test('cow and sold animal', async () => {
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

  test('loading and error', async () => {
    await device.runControl('database.pause');
    await openFirstAnimal(device, 'Boi');
    await device.saveScreenshots('animal-loading');
    await device.runControl('database.restore');
    await device.tap('Voltar');

    await device.runControl('database.failReads');
    await searchHerd(device, '12');
    await expect(device.getText('Não foi possível carregar')).toBeVisible();
    await device.saveScreenshots('herd-error');
  });
});
