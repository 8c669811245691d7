import { lotTable } from '@aboio/domain/herd';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { buildCreate } from '@/database/changes';
import { getFarm } from '@/database/farms';
import { listRows } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';
import { getAnimal } from '@/features/herd/repositories/animalRepository';
import { insertAnimal, insertLot, insertPaddock } from '@dev/testing/herdFixtures.ts';
import { createTestFarm, openPhone } from '@dev/testing/testFarm.ts';

import { pullChanges } from '../pull';
import { MAX_BATCH_WRITE_COUNT, splitRows } from '../splitRows';

const LOT_COUNT = 2 * MAX_BATCH_WRITE_COUNT + 1;

/** Returns a phone whose next pull is one page of three batches. */
async function createOutdatedPhone() {
  const { phone, addPhone } = await createTestFarm();
  const outdatedPhone = await addPhone();
  await saveChanges(phone, () =>
    range(1, LOT_COUNT + 1).map((number) =>
      buildCreate(lotTable, { name: `Lote ${number}`, purpose: 'engorda' }),
    ),
  );
  await phone.sync();
  return outdatedPhone;
}

/** Runs a sync that fails at its first insert into `triggerTarget`. */
async function interruptSync(phone, triggerTarget) {
  const executeScript = (sql) =>
    phone.database.transact((transaction) => transaction.executeScript(sql));
  await executeScript(
    `CREATE TRIGGER failure BEFORE INSERT ON ${triggerTarget}
     BEGIN SELECT RAISE(ABORT, 'write failed'); END`,
  );
  await expect(phone.sync()).rejects.toThrow('write failed');
  await executeScript('DROP TRIGGER failure');
}

it('commits a save between the batches of a page', async () => {
  const phone = await createOutdatedPhone();
  const tableNames = [];
  phone.database.subscribe((committedNames) => tableNames.push(...committedNames));

  const pull = pullChanges(phone, phone.transport);
  await new Promise((resolve) => phone.database.subscribe(resolve));
  await Promise.all([insertPaddock(phone), pull]);

  expect(tableNames.indexOf('paddocks')).toBeLessThan(tableNames.lastIndexOf('lots'));
});

it('pulls a page again when its last batch was not stored', async () => {
  const phone = await createOutdatedPhone();
  await interruptSync(phone, `lots WHEN new.name = 'Lote ${LOT_COUNT}'`);

  await phone.sync();

  expect(await listRows(phone, lotTable)).toHaveLength(LOT_COUNT);
});

it('derives the state of animals that arrived before a first pull was interrupted', async () => {
  const { phone, server } = await createTestFarm();
  const lotId = await insertLot(phone);
  const animalId = await insertAnimal(phone, { lotId, weightKg: 380 });
  await insertPaddock(phone);
  await phone.sync();
  server.pageRowCount = 1;
  const newPhone = await openPhone({ ...phone, farm: await getFarm(phone) });
  await interruptSync(newPhone, 'paddocks');

  await newPhone.sync();

  expect(await getAnimal(newPhone, animalId)).toMatchObject({ lotId, lastWeightKg: 380 });
});

it('counts each animal of a movement toward the size of a batch', () => {
  const animalIds = range(MAX_BATCH_WRITE_COUNT).map(String);
  const movements = [1, 2].map((version) => ({ version, animalIds }));

  expect(splitRows({ movements })).toHaveLength(2);
});
