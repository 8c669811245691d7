import { createPaddockGrid } from '@dev/seed/herd/paddockGrid.ts';
import { Random } from '@dev/seed/Random.ts';
import { createKml, createPolygonXml } from '@dev/testing/kmlFixtures.ts';

import { expect, test } from '../support/fixtures.ts';
import { markFenceCorners, pickMapFile } from '../support/ranchScenarios.ts';
import { saveQueryStates, saveSubmitStates } from '../support/screenshots.ts';
import { createSeededRanch } from './createSeededRanch.ts';

const POLYGONS = createPaddockGrid(125, 25, new Random(1));
const FARM_KML = createKml(
  POLYGONS.map((polygon, index) => [`P${index + 1}`, createPolygonXml(polygon)]),
);

test('lots of a seeded ranch', async ({ nodePhone, openDevice }) => {
  await createSeededRanch(nodePhone);
  const device = await openDevice();
  await saveQueryStates(device, 'lot-list', () => device.openTab('Lotes'));
  await device.saveScreenshots('lot-list');
  await saveQueryStates(device, 'lot-detail', () => device.tap('Engorda 1'));
  await device.saveScreenshots('lot-detail');
  await saveQueryStates(device, 'lot-animals', () => device.tap('Ver os animais'));
  await device.saveScreenshots('lot-animals');
});

test('paddocks of the demo ranch', async ({ openDemoDevice }) => {
  const device = await openDemoDevice();
  await saveQueryStates(device, 'paddock-list', () => device.openTab('Piquetes'));
  await device.saveScreenshots('paddock-list');
  await device.tap('Mapa da fazenda');
  await device.tap('Onde estou');
  await device.saveScreenshots('paddock-map');
  await device.tap('Voltar');

  await device.page.getByRole('searchbox').fill('Várzea');
  await device.saveScreenshots('paddock-list-no-results');
  await device.tap('Limpar filtros');
  const occupiedRow = device.page.getByRole('button', { name: /^Pasto \d+ Ocupado/ }).first();
  await saveQueryStates(device, 'paddock-detail', () => occupiedRow.click());
  await device.saveScreenshots('paddock-detail');
  await device.getText('Últimas ocupações').scrollIntoViewIfNeeded();
  await device.saveScreenshots('paddock-detail-history');
});

test('first lot', async ({ device }) => {
  await device.openTab('Lotes');
  await device.getText('Separe o gado em lotes').waitFor();
  await device.saveScreenshots('lot-list-empty');
  await device.tap('Novo lote');
  await device.tap('Salvar lote');
  await device.saveScreenshots('lot-form-errors');
  await device.fill('Nome', 'Novilhas de reposição');
  await device.choose('Recria');
  await device.tap('Salvar lote');
  await device.tap('Mais opções');
  await device.saveScreenshots('lot-menu');
});

test('fence survey', async ({ device }) => {
  await device.openTab('Piquetes');
  await device.getText('Cadastre seus piquetes').waitFor();
  await device.saveScreenshots('paddock-list-empty');
  await device.tap('Cadastrar piquete');
  await device.fill('Nome', 'Várzea do Córrego');
  await device.saveScreenshots('paddock-form');
  await saveSubmitStates(device, 'paddock-form', () => device.tap('Salvar piquete'));
  await device.tap('Salvar piquete');
  await device.tap('Marcar contorno');
  await device.saveScreenshots('paddock-polygon-sources');

  await device.runControl('location.deny');
  await device.tap('Percorrer a cerca');
  await device.getText('Sem acesso ao GPS').waitFor();
  await device.saveScreenshots('fence-denied');
  await device.runControl('location.grant');
  await device.tap('Tentar de novo');
  await device.saveScreenshots('fence-start');
  await markFenceCorners(device, POLYGONS[0]);
  await device.saveScreenshots('fence-corners');

  await device.tap('Voltar');
  await device.tap('Voltar');
  await device.tap('Mapa da fazenda');
  await device.getText('O mapa ainda está vazio').waitFor();
  await device.saveScreenshots('paddock-map-empty');
});

test('map of 124 imported paddocks', async ({ device }) => {
  await device.openTab('Piquetes');
  await device.tap('Importar mapa');
  await pickMapFile(device, 'brinco;peso');
  await device.page.getByRole('alert').waitFor({ timeout: 60_000 });
  await device.saveScreenshots('paddock-import-error');
  await pickMapFile(device, FARM_KML);
  await device.getText('Conferir mapa').waitFor();
  await device.saveScreenshots('paddock-import-preview');
  await device.page.getByRole('checkbox', { name: /^P2 / }).click();
  await device.saveScreenshots('paddock-import-exclusion');

  await device.tap('Importar 124 piquetes');
  await device.tap('Mapa da fazenda');
  await expect(device.getText('124 piquetes importados')).toBeHidden();
  await device.saveScreenshots('paddock-map-large');
  await device.tap('Aproximar');
  await device.tap('Aproximar');
  await device.page.getByTestId('vector-map').hover();
  await device.page.mouse.down();
  await device.page.mouse.move(100, 600, { steps: 8 });
  await device.page.mouse.up();
  await device.saveScreenshots('paddock-map-zoomed');
});
