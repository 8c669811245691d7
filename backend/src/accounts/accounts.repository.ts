import type { User } from '@aboio/domain/auth';
import { idSchema } from '@aboio/domain/text';
import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';

export interface Account extends User {
  passwordHash: string;
  subscriptionExpiresAt: Date | null;
  isEmailVerified: boolean;
}

const SELECT_ACCOUNTS = `
  SELECT id, email, name, password_hash AS "passwordHash",
         subscription_expires_at AS "subscriptionExpiresAt",
         is_email_verified AS "isEmailVerified"
  FROM users
  WHERE deleted_at IS NULL`;

@Injectable()
export class AccountsRepository {
  async findById(executor: SqlExecutor, userId: string): Promise<Account | undefined> {
    const { rows } = await executor.query<Account>(`${SELECT_ACCOUNTS} AND id = $1`, [userId]);
    return rows[0];
  }

  async findByEmail(executor: SqlExecutor, email: string): Promise<Account | undefined> {
    const { rows } = await executor.query<Account>(`${SELECT_ACCOUNTS} AND email = $1`, [email]);
    return rows[0];
  }

  async getIdNamespace(executor: SqlExecutor): Promise<string> {
    const { rows } = await executor.query<{ namespace: string }>(
      'SELECT namespace FROM account_id_namespace',
    );
    return idSchema.parse(rows[0]?.namespace);
  }

  /** A deleted account keeps its id. */
  async isIdTaken(executor: SqlExecutor, userId: string): Promise<boolean> {
    const { rowCount } = await executor.query('SELECT FROM users WHERE id = $1', [userId]);
    return rowCount === 1;
  }

  /** Returns false when `account.email` is taken. */
  async insertAccount(executor: SqlExecutor, account: Account): Promise<boolean> {
    const { rowCount } = await executor.query(
      `INSERT INTO users (id, email, name, password_hash, subscription_expires_at, is_email_verified)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT DO NOTHING`,
      [
        account.id,
        account.email,
        account.name,
        account.passwordHash,
        account.subscriptionExpiresAt,
        account.isEmailVerified,
      ],
    );
    return rowCount === 1;
  }

  async updateSubscription(
    executor: SqlExecutor,
    userId: string,
    expiresAt: Date | null,
  ): Promise<void> {
    await executor.query(
      `UPDATE users
       SET subscription_expires_at = $2
       WHERE id = $1`,
      [userId, expiresAt],
    );
  }

  async updateEmail(
    executor: SqlExecutor,
    account: Pick<Account, 'id' | 'email' | 'isEmailVerified'>,
  ): Promise<void> {
    await executor.query('UPDATE users SET email = $2, is_email_verified = $3 WHERE id = $1', [
      account.id,
      account.email,
      account.isEmailVerified,
    ]);
  }

  /** Erases every personal value, and frees the e-mail for a new account. */
  async anonymizeAccount(executor: SqlExecutor, userId: string): Promise<void> {
    await executor.query(
      `UPDATE users
       SET email = id::text, name = '', password_hash = '', subscription_expires_at = NULL,
           deleted_at = now()
       WHERE id = $1`,
      [userId],
    );
  }

  async updatePasswordHash(
    executor: SqlExecutor,
    userId: string,
    passwordHash: string,
  ): Promise<void> {
    await executor.query(
      `UPDATE users
       SET password_hash = $2
       WHERE id = $1`,
      [userId, passwordHash],
    );
  }
}
