import { RESET_CODE_LIFETIME_MINUTES } from '@aboio/domain/auth';
import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';

export interface ResetCode {
  userId: string;
  codeHash: string;
}

@Injectable()
export class ResetCodesRepository {
  /** Replaces the account's earlier code. Returns false when no account has `email`. */
  async upsertCode(executor: SqlExecutor, email: string, codeHash: string): Promise<boolean> {
    const { rowCount } = await executor.query(
      `INSERT INTO reset_codes (user_id, code_hash, expires_at)
       SELECT id, $2, now() + make_interval(mins => $3) FROM users WHERE email = $1
       ON CONFLICT (user_id) DO UPDATE
       SET code_hash = excluded.code_hash, expires_at = excluded.expires_at`,
      [email, codeHash, RESET_CODE_LIFETIME_MINUTES],
    );
    return rowCount === 1;
  }

  async findUnexpiredCode(executor: SqlExecutor, email: string): Promise<ResetCode | undefined> {
    const { rows } = await executor.query<ResetCode>(
      `SELECT user_id AS "userId", code_hash AS "codeHash"
       FROM reset_codes JOIN users ON users.id = reset_codes.user_id
       WHERE users.email = $1 AND reset_codes.expires_at > now()`,
      [email],
    );
    return rows[0];
  }

  /** Returns false when `code` has already been used or replaced. */
  async consumeCode(executor: SqlExecutor, code: ResetCode): Promise<boolean> {
    const { rowCount } = await executor.query(
      'DELETE FROM reset_codes WHERE user_id = $1 AND code_hash = $2',
      [code.userId, code.codeHash],
    );
    return rowCount === 1;
  }

  async deleteCode(executor: SqlExecutor, userId: string): Promise<void> {
    await executor.query('DELETE FROM reset_codes WHERE user_id = $1', [userId]);
  }
}
