import type { SqlConnection } from '@/platform/database';

/** Calls `onStatement` before each statement that returns no rows. If it throws, the statement fails. */
export function observeStatements(
  connection: SqlConnection,
  onStatement: (sql: string) => void,
): SqlConnection {
  return {
    ...connection,
    async execute(sql) {
      onStatement(sql);
      await connection.execute(sql);
    },
    async run(sql, parameters) {
      onStatement(sql);
      await connection.run(sql, parameters);
    },
  };
}
