import { createFarmKml, createSquare } from '@dev/testing/kmlFixtures.ts';

import { expect, test } from './support/fixtures.ts';
import { createSmallRanch, markFenceCorners, pickMapFile } from './support/ranchScenarios.ts';

test.beforeEach(({ nodePhone }) => createSmallRanch(nodePhone));

test('an edit of the capacity keeps the decimal area of a new paddock', async ({ device }) => {
  await device.openTab('Piquetes');
  await device.tap('Novo piquete');
  await device.tap('Cadastrar piquete');
  await device.fill('Nome', 'Várzea');
  await device.fill('Área', '12,5');
  await device.tap('Salvar piquete');

  await device.tap('Editar piquete');
  await device.fill('Capacidade', '40');
  await device.tap('Salvar piquete');

  await expect(device.getText('0 de 40 cab')).toBeVisible();
  await expect(device.getText('Piquete · 12,5 ha')).toBeVisible();
});

test('a fence walked offline survives a restart and becomes the polygon', async ({ device }) => {
  async function openFenceSurvey() {
    await device.openTab('Piquetes');
    await device.tap('Pasto 2');
    await device.tap('Marcar contorno');
    await device.tap('Percorrer a cerca');
  }
  await device.goOffline();
  await openFenceSurvey();
  await markFenceCorners(device, createSquare(1));

  await device.launch();
  await openFenceSurvey();
  await device.tap('Concluir');

  await expect(device.getText('Piquete · 115,54 ha')).toBeVisible();
});

test('a paddock imported from a KML file can be selected on the map', async ({ device }) => {
  await device.openTab('Piquetes');
  await device.tap('Novo piquete');
  await device.tap('Importar mapa');
  await pickMapFile(device, createFarmKml('Pasto 1', 'Várzea', 'Pasto 2'));
  await device.tap('Importar 2 piquetes');

  await device.tap('Mapa da fazenda');
  await device.page.getByTestId('vector-map').click();

  await expect(device.page.getByRole('button', { name: /^Várzea/ })).toContainText('115,54 ha');
});
