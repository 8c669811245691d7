import { expect, it } from 'vitest';

import { openNodeSqlConnection } from '@dev/testing/nodeSqlConnection.ts';

import { runWithoutCheckpoint } from '../connectionPragmas';
import { Database } from '../Database';

const getSetting = (database) => database.getOne('PRAGMA wal_autocheckpoint');

it('disables checkpoints during the work', async () => {
  const database = new Database(openNodeSqlConnection());

  const setting = await runWithoutCheckpoint(database, () => getSetting(database));

  expect(setting).toEqual({ wal_autocheckpoint: 0 });
});

it('enables checkpoints again after failed work', async () => {
  const database = new Database(openNodeSqlConnection());

  const result = runWithoutCheckpoint(database, () => Promise.reject(new Error('Import failed')));

  await expect(result).rejects.toThrow('Import failed');
  expect(await getSetting(database)).toEqual({ wal_autocheckpoint: 1000 });
});
