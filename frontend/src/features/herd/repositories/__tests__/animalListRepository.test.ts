import { beforeEach, describe, expect, it } from 'vitest';

import {
  insertAnimal,
  insertLot,
  insertPaddock,
  insertSoldAnimal,
  insertWeighing,
} from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { UNASSIGNED } from '../../animalQuery';
import { registerAnimalBatch } from '../../services/registerAnimalBatch';
import {
  findScannedAnimal,
  getAnimalTotals,
  listAnimals,
  listMatchingAnimalIds,
} from '../animalListRepository';
import { findSelectableRowByName } from '../nameRepository';

const EID = '076000123456789';

let phone;

beforeEach(async () => {
  ({ phone } = await createTestFarm());
});

async function insertTags(...tags) {
  for (const tag of tags) {
    await insertAnimal(phone, { tag });
  }
}

async function listTags(filter = {}, sort = 'tag') {
  const { items } = await listAnimals(phone, { filter, sort });
  return items.map((animal) => animal.tag);
}

describe('search', () => {
  it.each([
    ['7', ['7', '007', '70', '17']],
    ['007', ['007', '7']],
    ['07', ['007', '7']],
  ])('for %s lists exact tags before partial ones', async (searchText, expectedTags) => {
    await insertTags('17', '70', '007', '7', '8');

    expect(await listTags({ searchText })).toEqual(expectedTags);
  });

  it.each(['bbg 08', 'PEROLA', '6789', '076 000123456789'])(
    'finds an animal by %s',
    async (searchText) => {
      await insertAnimal(phone, { tag: 'BBG 0834/25', name: 'Pérola', eid: EID });
      await insertTags('1');

      expect(await listTags({ searchText })).toEqual(['BBG 0834/25']);
    },
  );

  it('leaves EIDs out of a search of three digits', async () => {
    await insertAnimal(phone, { tag: 'A', eid: EID });

    expect(await listTags({ searchText: '123' })).toEqual([]);
  });

  it.each(['%', '_', "' OR 1 --"])('treats %s as text', async (searchText) => {
    await insertTags('1');

    expect(await listTags({ searchText })).toEqual([]);
  });
});

describe('filters', () => {
  it.each(['lotId', 'paddockId', 'breedId', 'category', 'sex'])('match by %s', async (field) => {
    const cow = {
      tag: '1',
      sex: 'F',
      category: 'vaca',
      lotId: await insertLot(phone),
      paddockId: await insertPaddock(phone),
      breedId: (await findSelectableRowByName(phone, 'breeds', 'Nelore')).id,
    };
    await insertAnimal(phone, cow);
    await insertTags('2');

    expect(await listTags({ [field]: cow[field] })).toEqual(['1']);
  });

  it('match the animals that have no lot', async () => {
    await insertAnimal(phone, { tag: '1', lotId: await insertLot(phone) });
    await insertTags('2');

    expect(await listTags({ lotId: UNASSIGNED })).toEqual(['2']);
  });

  it.each([
    [null, ['2']],
    ['sold', ['1']],
    ['any', ['1', '2']],
  ])('match status %s', async (status, expectedTags) => {
    await insertSoldAnimal(phone, { tag: '1' });
    await insertTags('2');

    expect(await listTags({ status })).toEqual(expectedTags);
  });

  it('apply to a scanned animal', async () => {
    await insertAnimal(phone, { eid: EID, sex: 'M' });

    expect(await findScannedAnimal(phone, { eid: EID, filter: { sex: 'F' } })).toBeNull();
  });
});

describe('with two weighed animals and one of unknown weight and age', () => {
  beforeEach(async () => {
    await insertTags('1');
    const lightId = await insertAnimal(phone, {
      tag: '10',
      birthDate: '2026-01-01',
      weightKg: 300,
    });
    const heavyId = await insertAnimal(phone, { tag: '2', birthDate: '2025-01-01', weightKg: 400 });
    await insertWeighing(phone, lightId, '2027-01-11', 320);
    await insertWeighing(phone, heavyId, '2027-01-31', 430);
  });

  it.each([
    ['tag', ['1', '2', '10']],
    ['heaviest', ['2', '10', '1']],
    ['lightest', ['10', '2', '1']],
    ['highestGain', ['10', '2', '1']],
    ['lowestGain', ['2', '10', '1']],
    ['oldest', ['2', '10', '1']],
    ['youngest', ['10', '2', '1']],
  ])('sorts by %s', async (sort, expectedTags) => {
    expect(await listTags({}, sort)).toEqual(expectedTags);
  });

  it('totals the weighed animals, weighting the gain by days', async () => {
    expect(await getAnimalTotals(phone, { filter: {} })).toEqual({
      headCount: 3,
      meanWeightKg: 375,
      gainKgPerDay: 1.25,
    });
  });
});

describe('with more animals than one page holds', () => {
  beforeEach(() =>
    registerAnimalBatch(phone, { firstTag: '1', headCount: 52, sex: 'M', category: 'boi' }),
  );

  it('continues on the next page', async () => {
    const firstPage = await listAnimals(phone, { filter: {} });

    const lastPage = await listAnimals(phone, { filter: {} }, firstPage.nextCursor);

    expect(lastPage).toMatchObject({ items: [{ tag: '51' }, { tag: '52' }], nextCursor: null });
  });

  it('selects every match', async () => {
    expect(await listMatchingAnimalIds(phone, { filter: {} })).toHaveLength(52);
  });
});

it.each([
  ['novilha', null, ['12']],
  ['bezerro', '2026-03-15', ['12']],
  ['bezerro', '2026-03-16', []],
  ['bezerro', null, []],
])('lists a %s born on %s as of breeding age: %j', async (category, birthDate, expectedTags) => {
  await insertAnimal(phone, { tag: '12', sex: 'F', category, birthDate });

  expect(await listTags({ breedingAgeDate: '2027-03-15' })).toEqual(expectedTags);
});
