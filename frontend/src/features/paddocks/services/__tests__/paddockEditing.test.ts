import { paddockTable } from '@aboio/domain/herd';
import { beforeEach, describe, expect, it } from 'vitest';

import { findRow, listRows } from '@/database/rowReader';
import { insertAnimal, insertPaddock } from '@dev/testing/herdFixtures.ts';
import { createSquare } from '@dev/testing/kmlFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { listFenceDraftVertices } from '../../repositories/fenceDraftRepository';
import { createPaddock, deletePaddock } from '../editPaddock';
import { addFenceVertex, finishFenceSurvey } from '../fenceSurvey';
import { importBoundaries, planBoundaryImport } from '../importBoundaries';

const SQUARE = createSquare();

let phone;
let paddockId;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
  paddockId = await insertPaddock(phone, { name: 'Várzea' });
});

it('refuses a name that differs from another only by case and accents', async () => {
  await expect(createPaddock(phone, { name: 'VARZEA' })).rejects.toMatchObject({
    code: 'paddock_name_in_use',
  });
});

it('refuses to delete a paddock with an active animal', async () => {
  await insertAnimal(phone, { paddockId });

  await expect(deletePaddock(phone, { paddockId })).rejects.toMatchObject({
    code: 'paddock_has_animals',
  });
});

it('deletes an empty paddock', async () => {
  await deletePaddock(phone, { paddockId });

  expect(await findRow(phone, paddockTable, paddockId)).toBeNull();
});

describe('boundary import', () => {
  function createImport(...names) {
    return { boundaries: names.map((name) => ({ name, polygon: SQUARE, areaHa: 115.5 })) };
  }

  it('updates a paddock with the same name and creates the others', async () => {
    await importBoundaries(phone, createImport('varzea', 'Retiro'));

    expect(await listRows(phone, paddockTable)).toMatchObject([
      { name: 'Várzea', polygon: SQUARE, areaHa: 115.5 },
      { name: 'Retiro', polygon: SQUARE, areaHa: 115.5 },
    ]);
  });

  it.each([
    ['Piquete 03', '3'],
    ['Pasto 3', 'Pasto 03'],
  ])('gives the boundary %s to the paddock %s', async (boundaryName, name) => {
    await insertPaddock(phone, { name });

    expect(await planBoundaryImport(phone, createImport(boundaryName))).toMatchObject([
      { action: 'update', paddock: { name } },
    ]);
  });

  it('gives a paddock only the boundary with its exact name, of two equivalent ones', async () => {
    await insertPaddock(phone, { name: '3' });

    expect(await planBoundaryImport(phone, createImport('03', '3'))).toMatchObject([
      { action: 'create' },
      { action: 'update' },
    ]);
  });

  it('keeps a typed area and capacity', async () => {
    const typedId = await insertPaddock(phone, { name: 'Sede', areaHa: 98, capacityHead: 150 });

    await importBoundaries(phone, createImport('Sede'));

    expect(await findRow(phone, paddockTable, typedId)).toMatchObject({
      areaHa: 98,
      capacityHead: 150,
    });
  });

  it('has nothing to do for a file that was already imported', async () => {
    await importBoundaries(phone, createImport('Retiro'));

    expect(await planBoundaryImport(phone, createImport('Retiro'))).toMatchObject([
      { action: 'skip' },
    ]);
  });
});

describe('fence survey', () => {
  async function markCorners(vertices) {
    for (const vertex of vertices) {
      await addFenceVertex(phone, { paddockId, vertex });
    }
  }

  it('saves the corners as the polygon and fills the empty area', async () => {
    await markCorners(SQUARE);

    await finishFenceSurvey(phone, { paddockId });

    expect(await findRow(phone, paddockTable, paddockId)).toMatchObject({
      polygon: SQUARE,
      areaHa: 115.54,
    });
  });

  it('empties the draft once it is saved', async () => {
    await markCorners(SQUARE);

    await finishFenceSurvey(phone, { paddockId });

    expect(await listFenceDraftVertices(phone, { paddockId })).toEqual([]);
  });

  it('refuses a corner 1 m from a marked one', async () => {
    await expect(
      markCorners([
        [-20, -54],
        [-20.00001, -54],
      ]),
    ).rejects.toMatchObject({ code: 'fence_vertex_repeated' });
  });

  it.each([
    ['corners out of order', [0, 2, 1, 3], 'polygon_self_intersecting'],
    ['two corners', [0, 1], 'polygon_invalid'],
  ])('refuses to finish with %s', async (_fault, indexes, code) => {
    await markCorners(indexes.map((index) => SQUARE[index]));

    await expect(finishFenceSurvey(phone, { paddockId })).rejects.toMatchObject({ code });
  });
});
