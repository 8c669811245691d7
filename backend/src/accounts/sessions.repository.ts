import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';

/** Counted from the last refresh. */
const SESSION_LIFETIME_DAYS = 90;

@Injectable()
export class SessionsRepository {
  async insertSession(executor: SqlExecutor, userId: string, tokenHash: Buffer): Promise<void> {
    await executor.query(
      `INSERT INTO sessions (user_id, token_hash, expires_at)
       VALUES ($1, $2, now() + make_interval(days => $3))`,
      [userId, tokenHash, SESSION_LIFETIME_DAYS],
    );
  }

  /**
   * Returns the session's user id, or undefined when `presentedHash` is not valid. A token stays
   * valid until its successor is used, because the response with the successor may be lost.
   */
  async rotateToken(
    executor: SqlExecutor,
    presentedHash: Buffer,
    nextHash: Buffer,
  ): Promise<string | undefined> {
    const { rows } = await executor.query<{ userId: string }>(
      `UPDATE sessions
       SET previous_token_hash = $1, token_hash = $2, expires_at = now() + make_interval(days => $3)
       WHERE (token_hash = $1 OR previous_token_hash = $1) AND expires_at > now()
       RETURNING user_id AS "userId"`,
      [presentedHash, nextHash, SESSION_LIFETIME_DAYS],
    );
    return rows[0]?.userId;
  }

  async deleteSession(executor: SqlExecutor, tokenHash: Buffer): Promise<void> {
    await executor.query(
      `DELETE FROM sessions
       WHERE token_hash = $1 OR previous_token_hash = $1`,
      [tokenHash],
    );
  }

  async deleteExpiredSessions(executor: SqlExecutor, userId: string): Promise<void> {
    await executor.query(
      `DELETE FROM sessions
       WHERE user_id = $1 AND expires_at <= now()`,
      [userId],
    );
  }

  async deleteAllSessions(executor: SqlExecutor, userId: string): Promise<void> {
    await executor.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
  }
}
