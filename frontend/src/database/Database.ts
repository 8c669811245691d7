import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlParameters } from '@/platform/database';

export interface SqlReader {
  getAll: <Row>(sql: string, parameters?: SqlParameters) => Promise<Row[]>;
  getFirst: <Row>(sql: string, parameters?: SqlParameters) => Promise<Row | null>;
  /** For a statement that always returns a row, such as an aggregate. Rejects if it does not. */
  getOne: <Row>(sql: string, parameters?: SqlParameters) => Promise<Row>;
}

export type CommitListener = (tableNames: string[]) => void;

export class Transaction implements SqlReader {
  readonly changedTableNames = new Set<string>();

  constructor(private readonly connection: SqlConnection) {}

  getAll<Row>(sql: string, parameters: SqlParameters = {}): Promise<Row[]> {
    return this.connection.getAll<Row>(sql, parameters);
  }

  async getFirst<Row>(sql: string, parameters?: SqlParameters): Promise<Row | null> {
    const [row] = await this.getAll<Row>(sql, parameters);
    return row ?? null;
  }

  async getOne<Row>(sql: string, parameters?: SqlParameters): Promise<Row> {
    const row = await this.getFirst<Row>(sql, parameters);
    if (row === null) {
      throw new Error(`sql must return a row, received none from: ${sql}`);
    }
    return row;
  }

  /** Runs a statement that writes `tableName`. The commit reports that name to its listeners. */
  write(tableName: string, sql: string, parameters: SqlParameters = {}): Promise<void> {
    this.changedTableNames.add(tableName);
    return this.connection.run(sql, parameters);
  }

  executeScript(sql: string): Promise<void> {
    return this.connection.execute(sql);
  }
}

/**
 * One connection behind a mutex: a second connection would lack the encryption key, and
 * statements that share one would see each other's uncommitted rows.
 */
export class Database implements SqlReader {
  private readonly mutex = new Mutex();
  private readonly listeners = new Set<CommitListener>();
  private readonly reader: SqlReader;

  constructor(private readonly connection: SqlConnection) {
    this.reader = new Transaction(connection);
  }

  getAll<Row>(sql: string, parameters?: SqlParameters): Promise<Row[]> {
    return this.mutex.runExclusive(() => this.reader.getAll<Row>(sql, parameters));
  }

  getFirst<Row>(sql: string, parameters?: SqlParameters): Promise<Row | null> {
    return this.mutex.runExclusive(() => this.reader.getFirst<Row>(sql, parameters));
  }

  getOne<Row>(sql: string, parameters?: SqlParameters): Promise<Row> {
    return this.mutex.runExclusive(() => this.reader.getOne<Row>(sql, parameters));
  }

  /** `work` must use only `transaction`: a call on this database would wait for `work` forever. */
  async transact<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result> {
    const transaction = new Transaction(this.connection);
    const result = await this.mutex.runExclusive(async () => {
      await this.connection.execute('BEGIN IMMEDIATE');
      try {
        const workResult = await work(transaction);
        await this.connection.execute('COMMIT');
        return workResult;
      } catch (error) {
        // SQLite rolls back by itself after some errors, such as a full disk.
        if (await this.connection.isInTransaction()) {
          await this.connection.execute('ROLLBACK');
        }
        throw error;
      }
    });
    if (transaction.changedTableNames.size > 0) {
      this.listeners.forEach((listener) => listener([...transaction.changedTableNames]));
    }
    return result;
  }

  /** Calls `listener` after each commit. Returns a function that removes it. */
  subscribe(listener: CommitListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }
}
