import { setImmediate } from 'node:timers/promises';

import SqliteDatabase from 'better-sqlite3-multiple-ciphers';
import { memoize } from 'es-toolkit';

import { CONNECTION_PRAGMAS } from '@/database/connectionPragmas';
import type { SqlConnection, SqlParameters } from '@/platform/database';

const HEX_KEY = '5a'.repeat(32);

/** Opens SQLite in Node: in memory, or as a SQLCipher file with the phone's settings. */
export function openNodeSqlConnection(filePath?: string): SqlConnection {
  const database = new SqliteDatabase(filePath ?? ':memory:');
  if (filePath) {
    database.exec(`PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = "x'${HEX_KEY}'";`);
    database.exec(CONNECTION_PRAGMAS);
  }

  /** As on the phone, timers and sockets run between the statements on a file. */
  function runAsync<Result>(work: () => Result): Promise<Result> {
    return (filePath ? setImmediate() : Promise.resolve()).then(work);
  }

  // Benchmarks use a file, and prepare every statement as the phone does.
  const prepareStatement = (sql: string): SqliteDatabase.Statement<SqlParameters> =>
    database.prepare(sql);
  const getStatement = filePath ? prepareStatement : memoize(prepareStatement);

  return {
    execute: (sql) => runAsync(() => void database.exec(sql)),
    run: (sql, parameters) => runAsync(() => void getStatement(sql).run(parameters)),
    getAll: <Row>(sql: string, parameters: SqlParameters) =>
      runAsync(() => getStatement(sql).all(parameters) as Row[]),
    isInTransaction: () => runAsync(() => database.inTransaction),
    close: () => runAsync(() => void database.close()),
  };
}
