import { mapKeys } from 'es-toolkit';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlParameters } from '../database';

function prefixParameterNames(parameters: SqlParameters): SqlParameters {
  return mapKeys(parameters, (_value, name) => `:${name}`);
}

export function createExpoSqlConnection(database: SQLiteDatabase): SqlConnection {
  return {
    execute: (sql) => database.execAsync(sql),
    run: async (sql, parameters) => {
      await database.runAsync(sql, prefixParameterNames(parameters));
    },
    getAll: (sql, parameters) => database.getAllAsync(sql, prefixParameterNames(parameters)),
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
}
