import { lotTable } from '@aboio/domain/herd';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { buildCreate } from '@/database/changes';
import { listRows } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';
import { insertPaddock } from '@dev/testing/herdFixtures.ts';
import { createTestFarm } from '@dev/testing/testFarm.ts';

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

function executeScript(phone, sql) {
  return phone.database.transact((transaction) => transaction.executeScript(sql));
}

it('commits a save between the batches of a page', async () => {
  const phone = await createOutdatedPhone();
  const commits = [];
  phone.database.subscribe((tableNames) =>
    commits.push(tableNames.includes('lots') ? 'pull' : 'save'),
  );

  const pull = pullChanges(phone, phone.transport);
  await new Promise((resolve) => phone.database.subscribe(resolve));
  await Promise.all([insertPaddock(phone), pull]);

  expect(commits).toContain('save');
  expect(commits.at(-1)).toBe('pull');
});

it('pulls a page again when its last batch was not stored', async () => {
  const phone = await createOutdatedPhone();
  await executeScript(
    phone,
    `CREATE TRIGGER failure BEFORE INSERT ON lots WHEN new.name = 'Lote ${LOT_COUNT}'
     BEGIN SELECT RAISE(ABORT, 'write failed'); END`,
  );
  await expect(phone.sync()).rejects.toThrow('write failed');
  await executeScript(phone, 'DROP TRIGGER failure');

  await phone.sync();

  expect(await listRows(phone, lotTable)).toHaveLength(LOT_COUNT);
});

it('counts each animal of a movement toward the size of a batch', () => {
  const animalIds = range(MAX_BATCH_WRITE_COUNT).map(String);
  const movements = [1, 2].map((version) => ({ version, animalIds }));

  expect(splitRows({ movements })).toHaveLength(2);
});
