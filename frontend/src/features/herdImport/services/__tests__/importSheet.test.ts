import { animalTable, lotTable } from '@aboio/domain/herd';
import { countOutcomes } from '@aboio/domain/herdImport';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { listRows } from '@/database/rowReader';
import { findAnimalByTag } from '@/features/herd/repositories/animalRepository';
import { recordMovement } from '@/features/herd/services/recordMovement';
import { insertAnimal, insertLot, insertWeighing } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

import { importSheet, previewImport } from '../importSheet';
import { importContent, readSource } from './importContent';

const EID = '982000123456789';
const REGISTER = `brinco;categoria;lote;curral;peso;data;mãe
8;Bezerra Bonsmara;Cria;(a definir);95;;007
007;Vaca Nelore;Cria;3;412,5;01/03/2027;`;

async function countOperations({ database }) {
  return (await database.getAll('SELECT 1 FROM syncOperations')).length;
}

describe('a register', () => {
  it('reaches a second phone with its placements and weights', async () => {
    const { phone, addPhone } = await createTestFarm();

    await importContent(phone, REGISTER);
    await phone.sync();

    expect(await findAnimalByTag(await addPhone(), '007')).toMatchObject({
      breedName: 'Nelore',
      lotName: 'Cria',
      paddockName: 'Curral 3',
      lastWeightKg: 412.5,
      lastWeighedAt: '2027-03-01',
    });
  });

  it('is not written by its preview', async () => {
    const { phone } = await createTestFarm();

    await previewImport(phone, await readSource(REGISTER));

    expect(await countOperations(phone)).toBe(0);
  });

  it('adds nothing when imported again on another day', async () => {
    const { phone, clock } = await createTestFarm();
    await importContent(phone, REGISTER);
    const operationCount = await countOperations(phone);
    clock.advanceDays(1);

    await importContent(phone, REGISTER);

    expect(await countOperations(phone)).toBe(operationCount);
  });

  it('leaves nothing when it fails after its first batch', async () => {
    const { phone } = await createTestFarm();
    const source = await readSource(['brinco', ...range(2000)].join('\n'), {
      defaultCategory: 'boi',
    });
    function onProgress() {
      throw new Error('database or disk is full');
    }

    await expect(importSheet(phone, { ...source, onProgress })).rejects.toThrow('disk is full');

    expect([await listRows(phone, animalTable), await countOperations(phone)]).toEqual([[], 0]);
  });

  it('links a dam that is listed below her calf', async () => {
    const { phone } = await createTestFarm();

    await importContent(phone, REGISTER);

    const [calf, cow] = await listRows(phone, animalTable);
    expect(calf.damId).toBe(cow.id);
  });

  it('updates a stored animal without blanking its fields or applying defaults', async () => {
    const { phone } = await createTestFarm();
    await insertAnimal(phone, { tag: 'A12', name: 'Trovão', lotId: await insertLot(phone) });

    await importContent(phone, `brinco;nome;lote;chip\na12;;;${EID}`, { defaultCategory: 'vaca' });

    expect(await findAnimalByTag(phone, 'A12')).toMatchObject({
      tag: 'A12',
      name: 'Trovão',
      category: 'boi',
      lotName: 'Engorda 1',
      eid: EID,
    });
  });

  it('transfers a stored animal to the lot with an equivalent name', async () => {
    const { phone } = await createTestFarm();
    await insertAnimal(phone, { tag: '12', entryDate: '2027-03-15' });
    const lotId = await insertLot(phone, { name: 'Fêmeas 1' });

    await importContent(phone, 'brinco;lote\n12;FEMEAS 01');

    expect((await findAnimalByTag(phone, '12')).lotId).toBe(lotId);
  });

  it('creates no lot for a rejected row', async () => {
    const { phone } = await createTestFarm();

    await importContent(phone, 'brinco;categoria;lote\n12;Boi;Engorda\n12;Boi;Recria');

    expect(await listRows(phone, lotTable)).toMatchObject([{ name: 'Engorda' }]);
  });

  it('rejects the second row of a repeated EID', async () => {
    const { phone } = await createTestFarm();

    const { rows } = await importContent(
      phone,
      `brinco;categoria;chip\n1;Boi;${EID}\n2;Boi;${EID}`,
    );

    expect(rows).toMatchObject([{ outcome: 'created' }, { errorCode: 'eid_duplicate' }]);
  });

  it('rejects an EID that another animal holds', async () => {
    const { phone } = await createTestFarm();
    await insertAnimal(phone, { tag: '12', eid: EID });

    const { rows } = await importContent(phone, `brinco;categoria;chip\n13;Boi;${EID}`);

    expect(rows).toMatchObject([{ errorCode: 'eid_in_use' }]);
  });

  it.each([
    ['active', {}],
    ['sold', { columnFields: ['tag', 'category', 'status'] }],
  ])('leaves a row marked as sold %s with settings %o', async (expected, settings) => {
    const { phone } = await createTestFarm();

    await importContent(phone, 'brinco;categoria;situação\n12;Boi;Vendido', settings);

    expect((await findAnimalByTag(phone, '12')).status).toBe(expected);
  });
});

describe('a history', () => {
  async function createWeighedAnimal() {
    const { phone } = await createTestFarm();
    const animalId = await insertAnimal(phone, { tag: '12', eid: EID });
    await insertWeighing(phone, animalId, '2027-01-20', 400);
    return { phone, animalId };
  }

  it('skips a weighing whose animal, date and weight exist', async () => {
    const { phone } = await createWeighedAnimal();

    const plan = await importContent(
      phone,
      `eid;peso;data\n${EID};400;20/01/2027\n${EID};430;19/02/2027`,
    );

    expect(countOutcomes(plan)).toMatchObject({ unchanged: 1, weighings: 1 });
  });

  it.each([
    ['12;431;19/02/2027\n12;430;19/02/2027', 430],
    ['12;398;20/01/2027\n12;400;20/01/2027', 400],
  ])('takes the last row of a date as its weight: %j', async (rows, expected) => {
    const { phone } = await createWeighedAnimal();

    await importContent(phone, `brinco;peso;data\n${rows}`);

    expect((await findAnimalByTag(phone, '12')).lastWeightKg).toBe(expected);
  });

  it('warns of a change over 30%', async () => {
    const { phone } = await createWeighedAnimal();

    const plan = await previewImport(
      phone,
      await readSource('brinco;peso;data\n12;530;19/02/2027'),
    );

    expect(plan.warnings.largeWeightChange).toEqual([2]);
  });

  it('rejects an unknown tag', async () => {
    const { phone } = await createWeighedAnimal();

    const { rows } = await importContent(phone, 'brinco;peso;data\n13;430;19/02/2027');

    expect(rows).toMatchObject([{ errorCode: 'animal_unknown' }]);
  });

  it('rejects a weighing dated after the sale', async () => {
    const { phone, animalId } = await createWeighedAnimal();
    await recordMovement(phone, { animalIds: [animalId], reason: 'sale', date: '2027-02-01' });

    const { rows } = await importContent(phone, 'brinco;peso;data\n12;430;19/02/2027');

    expect(rows).toMatchObject([{ errorCode: 'animal_left_herd' }]);
  });
});
