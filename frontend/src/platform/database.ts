export type SqlValue = string | number | null;

/** Values for the `:name` placeholders of a statement, keyed without the colon. */
export type SqlParameters = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute: (sql: string) => Promise<void>;
  run: (sql: string, parameters: SqlParameters) => Promise<void>;
  getAll: <Row>(sql: string, parameters: SqlParameters) => Promise<Row[]>;
  isInTransaction: () => Promise<boolean>;
  close: () => Promise<void>;
}

/** Each user has one database file. */
export interface DatabaseFiles {
  open: (userId: string) => Promise<SqlConnection>;
  /** The connection must be closed first. */
  delete: (userId: string) => Promise<void>;
}
