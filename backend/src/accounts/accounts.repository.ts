import type { User } from '@aboio/domain/auth';
import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';

export interface Account extends User {
  passwordHash: string;
  subscriptionExpiresAt: Date | null;
}

const SELECT_ACCOUNTS = `
  SELECT id, email, name, password_hash AS "passwordHash",
         subscription_expires_at AS "subscriptionExpiresAt"
  FROM users`;

@Injectable()
export class AccountsRepository {
  async findById(executor: SqlExecutor, userId: string): Promise<Account | undefined> {
    const { rows } = await executor.query<Account>(`${SELECT_ACCOUNTS} WHERE id = $1`, [userId]);
    return rows[0];
  }

  async findByEmail(executor: SqlExecutor, email: string): Promise<Account | undefined> {
    const { rows } = await executor.query<Account>(`${SELECT_ACCOUNTS} WHERE email = $1`, [email]);
    return rows[0];
  }

  /** Returns false when `account.email` is taken. */
  async insertAccount(executor: SqlExecutor, account: Account): Promise<boolean> {
    const { rowCount } = await executor.query(
      `INSERT INTO users (id, email, name, password_hash, subscription_expires_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (email) DO NOTHING`,
      [
        account.id,
        account.email,
        account.name,
        account.passwordHash,
        account.subscriptionExpiresAt,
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
