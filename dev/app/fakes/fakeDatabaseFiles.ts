import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseFiles, SqlConnection, SqlParameters } from '@/platform/database';
import { createExpoSqlConnection } from '@/platform/native/expoSqlConnection';

import type { DevControlGroup } from '../controls/devControl';
import { createStoredState } from './storedState';

type Fault = 'open' | 'read' | 'write';

const activeFault = createStoredState<Fault | null>('databaseFault', null);
let latestUserId = '';
let controlConnection: SqlConnection | null = null;
let pause = Promise.resolve();
let resume: (() => void) | undefined;

async function injectFault(fault: Fault): Promise<void> {
  await pause;
  if (activeFault.get() === fault) {
    throw new Error(`Injected database fault: ${fault}`);
  }
}

/** The browser's SQLite limits a path to 64 bytes. */
function getFileName(userId: string): string {
  return `${userId}.db`;
}

/** Unencrypted SQLite in the browser's origin-private file system. */
export const fakeDatabaseFiles: DatabaseFiles = {
  async open(userId) {
    latestUserId = userId;
    await injectFault('open');
    const connection = createExpoSqlConnection(await openDatabaseAsync(getFileName(userId)));
    // The browser's SQLite holds six files, so journals and temporary tables stay in memory.
    await connection.execute(
      'PRAGMA journal_mode = MEMORY; PRAGMA temp_store = MEMORY; PRAGMA cache_size = -65536',
    );
    return {
      ...connection,
      async getAll(sql, parameters) {
        await injectFault('read');
        return connection.getAll(sql, parameters);
      },
      async run(sql, parameters) {
        await injectFault('write');
        return connection.run(sql, parameters);
      },
    };
  },
  delete: (userId) => deleteDatabaseAsync(getFileName(userId)),
};

/** `input` is a JSON array of a statement and its parameters. */
async function runStatement(input: string): Promise<unknown[]> {
  const [sql, parameters = {}] = JSON.parse(input) as [string, SqlParameters?];
  controlConnection ??= createExpoSqlConnection(await openDatabaseAsync(getFileName(latestUserId)));
  const rows = await controlConnection.getAll(sql, parameters);
  if (!(await controlConnection.isInTransaction())) {
    await controlConnection.close();
    controlConnection = null;
  }
  return rows;
}

function pauseDatabase(): void {
  resume?.();
  pause = new Promise((resolve) => {
    resume = resolve;
  });
}

/** Also ends a pause, so the statements that were waiting meet `fault`. */
function setFault(fault: Fault | null): void {
  activeFault.set(fault);
  resume?.();
}

export const databaseControls: DevControlGroup = {
  title: 'Database',
  controls: [
    { id: 'database.pause', label: 'Pause', run: pauseDatabase },
    { id: 'database.failReads', label: 'Fail reads', run: () => setFault('read') },
    { id: 'database.failWrites', label: 'Fail writes', run: () => setFault('write') },
    { id: 'database.failOpen', label: 'Fail to open', run: () => setFault('open') },
    { id: 'database.restore', label: 'Restore', run: () => setFault(null) },
    {
      id: 'database.run',
      label: 'Run SQL',
      defaultInput: '["SELECT COUNT(*) FROM animals"]',
      run: runStatement,
    },
  ],
};
