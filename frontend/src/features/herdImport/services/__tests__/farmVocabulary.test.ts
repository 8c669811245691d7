import { lotTable, paddockTable } from '@aboio/domain/herd';
import { setCategoryAlias } from '@aboio/domain/herdImport';
import { beforeEach, expect, it } from 'vitest';

import { listRows } from '@/database/rowReader';
import { insertAnimal, insertLot, insertPaddock } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { importSheet } from '../importSheet';
import { importContent, readSource } from './importContent';

let phone;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
});

it('reads a category alias by the sex of each row', async () => {
  const { sheet, settings } = await readSource('brinco;sexo;categoria\n1;M;Sobreano\n2;F;SOBREANO');

  const { rows } = await importSheet(phone, {
    sheet,
    settings: setCategoryAlias(settings, 'Sobreano', 'garrote'),
  });

  expect(rows).toMatchObject([
    { animal: { category: 'garrote' } },
    { animal: { category: 'novilha' } },
  ]);
});

it('replaces an earlier alias of the same category', async () => {
  const { sheet, settings } = await readSource('brinco;categoria\n1;Descarte');
  const firstSettings = setCategoryAlias(settings, 'Descarte', 'boi');

  const { rows } = await importSheet(phone, {
    sheet,
    settings: setCategoryAlias(firstSettings, 'Descarte', 'vaca'),
  });

  expect(rows).toMatchObject([{ animal: { category: 'vaca' } }]);
});

it('keeps apart categories that differ only by a symbol', async () => {
  const { sheet, settings } = await readSource('brinco;categoria\n1;M < 12\n2;M > 12');

  const { rows } = await importSheet(phone, {
    sheet,
    settings: setCategoryAlias(settings, 'M < 12', 'bezerro'),
  });

  expect(rows).toMatchObject([{ outcome: 'created' }, { errorCode: 'category_unknown' }]);
});

it.each([
  ['Lote 4', '4'],
  ['4', 'Lote 04'],
])('finds the lot %s by the cell %s', async (name, cell) => {
  await insertLot(phone, { name });

  const { newLots } = await importContent(phone, `brinco;categoria;lote\n1;Boi;${cell}`);

  expect(newLots).toEqual([]);
});

it.each([
  ['Engorda 1', 'engorda'],
  ['Vacas de CRIA', 'cria'],
  ['Recria2', 'recria'],
  ['Lactação 2', 'leite'],
  ['Confinamento', 'engorda'],
  ['Recria e engorda', 'outro'],
  ['Dente de leite', 'outro'],
  ['Retiro 1', 'outro'],
])('creates the lot %s with the purpose %s', async (name, purpose) => {
  await importContent(phone, `brinco;categoria;lote\n1;Boi;${name}`);

  expect(await listRows(phone, lotTable)).toMatchObject([{ purpose }]);
});

it('gives the default purpose only to lots whose name tells none', async () => {
  await importContent(phone, 'brinco;categoria;lote\n1;Vaca;Sede\n2;Novilha;Recria', {
    defaultLotPurpose: 'leite',
  });

  expect(await listRows(phone, lotTable)).toMatchObject([
    { name: 'Sede', purpose: 'leite' },
    { name: 'Recria', purpose: 'recria' },
  ]);
});

it('creates separate paddocks for one number under the headers Pasto and Curral', async () => {
  await importContent(phone, 'brinco;categoria;pasto\n1;Boi;3');

  await importContent(phone, 'brinco;categoria;curral\n2;Boi;3');

  expect(await listRows(phone, paddockTable)).toMatchObject([
    { name: 'Pasto 3' },
    { name: 'Curral 3' },
  ]);
});

it.each([
  ['3', 'Pasto', 'Pasto 3'],
  ['03', 'Pasto atual', 'Pasto 3'],
  ['3', 'Piquete', 'Piquete 3'],
  ['3', 'Curral', 'Curral 3'],
  ['4', 'Curral', '4'],
  ['Curral 4', 'Curral', '4'],
])('reads %s under the header %s as the paddock %s', async (cell, header, paddockName) => {
  for (const name of ['Piquete 3', 'Pasto 3', '4']) {
    await insertPaddock(phone, { name });
  }

  const { rows } = await importContent(phone, `brinco;categoria;${header}\n1;Boi;${cell}`);

  expect(rows).toMatchObject([{ paddockName }]);
});

it('warns of a row that changes the sex of a stored animal', async () => {
  await insertAnimal(phone, { tag: '12', sex: 'F', category: 'vaca' });

  const { warnings } = await importContent(phone, 'brinco;categoria\n12;Touro\n13;Boi');

  expect(warnings.sexChange).toEqual([2]);
});

it('warns of a row that transfers a stored animal', async () => {
  const lotId = await insertLot(phone, { name: 'Engorda' });
  await insertAnimal(phone, { tag: '12', lotId });
  await insertAnimal(phone, { tag: '13', lotId });

  const { warnings } = await importContent(phone, 'brinco;lote\n12;Engorda\n13;Recria');

  expect(warnings.transfer).toEqual([3]);
});

it.each([
  ['Brinco;Idade\n1;18 meses\n2;3 anos', ['tag', 'ageMonths']],
  ['Brinco;Idade\n1;18 meses\n2;3', ['tag', null]],
  ['Nº Bezerro;Nº Mãe\n601;12', ['tag', 'damTag']],
  ['Matriz;Nº Bezerro\n12;601', [null, null]],
  ['Matriz;Raça/Cruzamento;Localização\n12;Gir;Baixada', ['tag', 'breed', 'paddock']],
])('suggests for %j the fields %j', async (content, expectedFields) => {
  expect((await readSource(content)).settings.columnFields).toEqual(expectedFields);
});
