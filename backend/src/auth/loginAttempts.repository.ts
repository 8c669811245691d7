import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';

export const MAX_LOGIN_ATTEMPT_COUNT = 10;
export const LOGIN_WINDOW_MINUTES = 15;

interface LoginSource {
  email: string;
  clientAddress: string;
}

/** Attempts are stored in PostgreSQL, so the limit holds across replicas and restarts. */
@Injectable()
export class LoginAttemptsRepository {
  /** Returns false when `source` has no attempt left in its window. */
  async consumeAttempt(executor: SqlExecutor, source: LoginSource): Promise<boolean> {
    await executor.query('DELETE FROM login_attempts WHERE expires_at <= now()');
    const { rowCount } = await executor.query(
      `INSERT INTO login_attempts (email, client_address, attempt_count, expires_at)
       VALUES ($1, $2, 1, now() + make_interval(mins => $3))
       ON CONFLICT (email, client_address) DO UPDATE
       SET attempt_count = login_attempts.attempt_count + 1
       WHERE login_attempts.attempt_count < $4`,
      [source.email, source.clientAddress, LOGIN_WINDOW_MINUTES, MAX_LOGIN_ATTEMPT_COUNT],
    );
    return rowCount === 1;
  }

  async clearAttempts(executor: SqlExecutor, source: LoginSource): Promise<void> {
    await executor.query(
      `DELETE FROM login_attempts
       WHERE email = $1 AND client_address = $2`,
      [source.email, source.clientAddress],
    );
  }
}
