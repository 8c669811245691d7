import {
  insertAnimal,
  insertDuplicateAnimal,
  insertPaddock,
  insertSoldAnimal,
} from '@dev/testing/herdFixtures.ts';

import { expect, test } from '../support/fixtures.ts';
import { getAnimalRows, searchHerd } from '../support/herdSteps.ts';
import { saveQueryStates, saveSubmitStates } from '../support/screenshots.ts';
import { createSeededRanch } from './createSeededRanch.ts';

const COW = { tag: 'BBG 0834/25', sex: 'F', category: 'vaca', entryDate: '2025-01-01' };

test('registration', async ({ nodePhone, device }) => {
  await expect(device.getText('Seu rebanho começa aqui')).toBeVisible();
  await device.saveScreenshots('herd-empty');

  await device.tap('Cadastrar vários');
  await device.saveScreenshots('herd-register-menu');
  await device.tap('Vários de uma vez');
  await device.fill('Primeiro brinco', 'BBG 0834/25');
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

  await insertSoldAnimal(nodePhone, COW, '2025-06-10');
  await nodePhone.sync();
  await device.sync();
  await device.fill('Chip', '');
  await device.choose('Vaca');
  await device.fill('Brinco', COW.tag);
  await expect(device.getText('Reutilizar brinco')).toBeVisible();
  await device.saveScreenshots('animal-form-tag-reuse');
  await device.tap('Reutilizar brinco');
  await saveSubmitStates(device, 'animal-form', () => device.tap('Salvar'));

  await device.tap('Lote:');
  await device.tap('Novo lote');
  await device.saveScreenshots('animal-form-new-lot');
  await device.tap('Fechar');
  await device.tap('Salvar');
  await device.select('Situação', 'Todas as situações');
  await expect(device.getText('BBG 0834/25 (2025)')).toBeVisible();
  await device.saveScreenshots('herd-reused-tag');
});

test('untagged cattle', async ({ nodePhone, openDevice }) => {
  await insertPaddock(nodePhone, { capacityHead: 40 });
  await nodePhone.sync();
  const device = await openDevice();
  await device.tap('Cadastrar vários');
  await device.tap('Vários de uma vez');
  await device.choose('Sem brinco');
  await device.fill('Quantidade', '60');
  await device.choose('Garrote');
  await device.select('Piquete', 'Pasto 1');
  await device.getText('A capacidade é de 40').scrollIntoViewIfNeeded();
  await device.saveScreenshots('herd-batch-over-capacity');
  await device.tap('Cadastrar animais');

  await device.tap('Selecionar');
  await device.tap('Selecionar todos');
  await device.tap('Mais opções');
  await device.tap('Numerar os sem brinco');
  await device.fill('Primeiro brinco', '501');
  await device.saveScreenshots('herd-tagging');
  await device.confirm('Salvar');
  await expect(device.getText('60 animais receberam brinco')).toBeVisible();
  await device.saveScreenshots('herd-tagging-saved');
});

test('herd list', async ({ nodePhone, openDevice }) => {
  await createSeededRanch(nodePhone);
  const device = await openDevice();
  await device.select('Categoria', 'Boi');
  await device.saveScreenshots('herd-list');

  await device.tap('Ordem');
  await device.saveScreenshots('herd-sort');
  await device.choose('Mais pesados');
  await device.tap('Peso');
  await device.fill('A partir de', '450');
  await device.fill('Até', '400');
  await device.confirm('Filtrar');
  await device.saveScreenshots('herd-weight-filter');
  await device.fill('Até', '');
  await device.confirm('Filtrar');

  await device.goOffline();
  await device.tap('Selecionar');
  await device.tap('Selecionar todos');
  await device.saveScreenshots('herd-selection');
  await device.tap('Mais opções');
  await device.saveScreenshots('herd-selection-menu');
  await device.tap('Mudar a categoria');
  await device.choose('Touro');
  await device.saveScreenshots('herd-reclassification');
  await device.confirm('Cancelar');
  await device.tap('Cancelar seleção');

  await searchHerd(device, 'Mimosa');
  await expect(device.getText('Nenhum animal encontrado')).toBeVisible();
  await device.saveScreenshots('herd-no-results');

  await device.runControl('database.failReads');
  await searchHerd(device, '12');
  await expect(device.getText('Não foi possível carregar')).toBeVisible();
  await device.saveScreenshots('herd-error');
});

test('duplicates and breeds', async ({ nodePhone, openDevice }) => {
  await insertAnimal(nodePhone, {
    ...COW,
    name: 'Estrela',
    birthDate: '2020-09-14',
    weightKg: 468.5,
  });
  await insertDuplicateAnimal(nodePhone, { ...COW, eid: '076000999000111' });
  await nodePhone.sync();
  const device = await openDevice();
  await expect(getAnimalRows(device)).toHaveCount(2);
  await device.saveScreenshots('herd-duplicates-notice');
  await saveQueryStates(device, 'herd-duplicates', () => device.tap('Resolver'));
  await device.saveScreenshots('herd-duplicates');
  await device.tap('Unir: é o mesmo animal');
  await device.confirm('Unir');
  await expect(device.getText('Nenhum cadastro repetido')).toBeVisible();
  await device.saveScreenshots('herd-duplicates-empty');
  await device.tap('Ver o rebanho');
  await searchHerd(device, 'estrela');
  await getAnimalRows(device).click();
  await expect(device.getText('Movimentos')).toBeVisible();
  await device.saveScreenshots('animal-merged');
  await device.tap('Voltar');

  await device.openTab('Mais');
  await saveQueryStates(device, 'breeds', () => device.tap('Raças'));
  await device.saveScreenshots('breeds');
  await device.tap('Braford');
  await device.fill('Nome', 'Angus');
  await device.confirm('Salvar');
  await expect(device.getText('já está cadastrada')).toBeVisible();
  await device.saveScreenshots('breed-form');
});
