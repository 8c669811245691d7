import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';
import { type AttemptCounter, getAttemptLimit } from './attemptLimits.ts';

function getKey({ limitName, email = '', clientAddress = '' }: AttemptCounter): string[] {
  return [limitName, email, clientAddress];
}

/** Attempts are stored in PostgreSQL, so a limit holds across replicas and restarts. */
@Injectable()
export class AttemptsRepository {
  /** Returns false when `counter` has no attempt left in its window. */
  async consumeAttempt(executor: SqlExecutor, counter: AttemptCounter): Promise<boolean> {
    const { windowMinutes, maxCount } = getAttemptLimit(counter);
    const { rowCount } = await executor.query(
      `INSERT INTO attempts (limit_name, email, client_address, attempt_count, expires_at)
       VALUES ($1, $2, $3, 1, now() + make_interval(mins => $4))
       ON CONFLICT (email, client_address, limit_name) DO UPDATE
       SET attempt_count = attempts.attempt_count + 1
       WHERE attempts.attempt_count < $5`,
      [...getKey(counter), windowMinutes, maxCount],
    );
    return rowCount === 1;
  }

  async releaseAttempt(executor: SqlExecutor, counter: AttemptCounter): Promise<void> {
    await executor.query(
      `UPDATE attempts
       SET attempt_count = CASE WHEN $4 THEN 0 ELSE greatest(attempt_count - 1, 0) END
       WHERE limit_name = $1 AND email = $2 AND client_address = $3`,
      [...getKey(counter), getAttemptLimit(counter).restartsOnSuccess ?? false],
    );
  }

  async deleteExpiredAttempts(executor: SqlExecutor): Promise<void> {
    await executor.query('DELETE FROM attempts WHERE expires_at <= now()');
  }

  async deleteAttempts(
    executor: SqlExecutor,
    email: string,
    limitNames: AttemptCounter['limitName'][],
  ): Promise<void> {
    await executor.query('DELETE FROM attempts WHERE email = $1 AND limit_name = ANY($2)', [
      email,
      limitNames,
    ]);
  }
}
