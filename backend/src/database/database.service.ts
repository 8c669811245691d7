import type { OnApplicationShutdown } from '@nestjs/common';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases a farm's lock when the replica that holds it stops responding. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

/** The pool or an open transaction. Every repository method takes one as its first parameter. */
export interface SqlExecutor {
  query<Row extends pg.QueryResultRow>(
    sql: string,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>>;
}

type TransactionBody<Result> = (transaction: SqlExecutor) => Promise<Result>;

export class DatabaseService implements SqlExecutor, OnApplicationShutdown {
  private readonly pool: pg.Pool;

  constructor(databaseUrl: string, logger: Logger) {
    this.pool = new pg.Pool({
      connectionString: databaseUrl,
      application_name: 'aboio',
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    });
    // An unhandled `error` event ends the process. The pool emits it only for idle connections.
    const logError = (error: Error): void =>
      logger.warn({ err: error }, 'database connection lost');
    this.pool.on('error', logError);
    this.pool.on('acquire', (client) => client.on('error', logError));
    this.pool.on('release', (_error, client) => client.off('error', logError));
  }

  query<Row extends pg.QueryResultRow>(
    sql: string,
    values?: unknown[],
  ): Promise<pg.QueryResult<Row>> {
    return this.pool.query<Row>(sql, values);
  }

  /** Each statement sees what was committed before it, including while a lock was awaited. */
  runInTransaction<Result>(body: TransactionBody<Result>): Promise<Result> {
    return this.runWithMode('ISOLATION LEVEL READ COMMITTED', body);
  }

  /** Every statement sees the database as the first one did. */
  runInSnapshot<Result>(body: TransactionBody<Result>): Promise<Result> {
    return this.runWithMode('ISOLATION LEVEL REPEATABLE READ, READ ONLY', body);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }

  private async runWithMode<Result>(mode: string, body: TransactionBody<Result>): Promise<Result> {
    const client = await this.pool.connect();
    try {
      await client.query(`BEGIN ${mode}`);
      const result = await body(client);
      await client.query('COMMIT');
      client.release();
      return result;
    } catch (error) {
      // Releasing with an error closes the connection, which also ends its transaction.
      await client.query('ROLLBACK').then(
        () => client.release(),
        (rollbackError: Error) => client.release(rollbackError),
      );
      throw error;
    }
  }
}
