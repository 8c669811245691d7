import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';
import type { Account } from './accounts.repository.ts';

/** Counted from the last refresh. */
const SESSION_LIFETIME_DAYS = 90;

export interface Session {
  id: string;
  userId: string;
  isAccountDeleted: boolean;
}

const SESSION_COLUMNS = `
  sessions.id, sessions.user_id AS "userId", users.deleted_at IS NOT NULL AS "isAccountDeleted"`;

@Injectable()
export class SessionsRepository {
  /** Returns the session's id, or undefined when the password has changed since it was verified. */
  async insertSession(
    executor: SqlExecutor,
    account: Pick<Account, 'id' | 'passwordHash'>,
    tokenHash: Buffer,
  ): Promise<string | undefined> {
    const { rows } = await executor.query<{ id: string }>(
      `INSERT INTO sessions (user_id, token_hash, expires_at)
       SELECT id, $3, now() + make_interval(days => $4)
       FROM users
       WHERE id = $1 AND password_hash = $2
       FOR SHARE
       RETURNING id`,
      [account.id, account.passwordHash, tokenHash, SESSION_LIFETIME_DAYS],
    );
    return rows[0]?.id;
  }

  async findSession(executor: SqlExecutor, sessionId: string): Promise<Session | undefined> {
    const { rows } = await executor.query<Session>(
      `SELECT ${SESSION_COLUMNS}
       FROM sessions JOIN users ON users.id = sessions.user_id
       WHERE sessions.id = $1`,
      [sessionId],
    );
    return rows[0];
  }

  /**
   * Returns undefined when `presentedHash` is not valid. A token stays valid until its successor is
   * used, because the response with the successor may be lost. The sessions of a deleted account
   * never expire, so that a phone learns of the deletion however late it connects.
   */
  async rotateToken(
    executor: SqlExecutor,
    presentedHash: Buffer,
    nextHash: Buffer,
  ): Promise<Session | undefined> {
    const { rows } = await executor.query<Session>(
      `UPDATE sessions
       SET previous_token_hash = $1, token_hash = $2, expires_at = now() + make_interval(days => $3)
       FROM users
       WHERE users.id = sessions.user_id AND (token_hash = $1 OR previous_token_hash = $1)
         AND (expires_at > now() OR users.deleted_at IS NOT NULL)
       RETURNING ${SESSION_COLUMNS}`,
      [presentedHash, nextHash, SESSION_LIFETIME_DAYS],
    );
    return rows[0];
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

  async deleteSessions(
    executor: SqlExecutor,
    userId: string,
    keptSessionId?: string,
  ): Promise<void> {
    await executor.query('DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [
      userId,
      keptSessionId,
    ]);
  }
}
