import { readFileSync } from 'node:fs';

import type { PullResponse } from '@aboio/domain/sync';

import { systemClock } from '@/database/context';
import { openDatabase } from '@/database/openDatabase';
import type { ImportSource } from '@/features/herdImport/services/importSheet';

import { openNodeSqlConnection } from '../../testing/nodeSqlConnection.ts';
import { observeStatements } from '../../testing/observeStatements.ts';

// Opens a phone's database, runs a pull or an import, and receives SIGKILL inside a transaction.

interface PhoneTask {
  filePath: string;
  farmId: string;
  userId: string;
  /** The process dies before the commit that follows the `killCount`th statement with this text. */
  killSql: string;
  killCount: number;
  page?: PullResponse;
  importSource?: ImportSource;
}

const { filePath, killSql, killCount, page, importSource, ...ids } = JSON.parse(
  readFileSync(String(process.argv[2]), 'utf8'),
) as PhoneTask;

let matchCount = 0;
const connection = observeStatements(openNodeSqlConnection(filePath), (sql) => {
  matchCount += Number(sql.includes(killSql));
  if (matchCount >= killCount && sql === 'COMMIT') {
    process.kill(process.pid, 'SIGKILL');
  }
});
// A small cache makes SQLite write uncommitted pages to the file.
await connection.execute('PRAGMA cache_size = 10');
const context = { ...ids, database: await openDatabase(connection), clock: systemClock };

if (page) {
  const { pullChanges } = await import('@/sync/pull');
  await pullChanges(context, {
    pull: () => Promise.resolve(page),
    push: () => Promise.reject(new Error('pullChanges must not call push')),
  });
}
if (importSource) {
  const { importSheet } = await import('@/features/herdImport/services/importSheet');
  await importSheet(context, importSource);
}
