import { randomUUID } from 'node:crypto';

import type pg from 'pg';

// Playwright loads this file too, and it resolves @aboio/domain to the unbuilt dist directory.
import { hashPassword } from '../../backend/src/accounts/passwords.ts';
import {
  DEFAULT_PERMISSIONS,
  type Permissions,
  type Role,
} from '../../packages/domain/src/access/index.ts';
import { authorTable, createServerWrittenRecord } from '../../packages/domain/src/sync/index.ts';

export interface TestAccount {
  id: string;
  email: string;
  name: string;
  password: string;
}

export interface TestAccountOptions extends Partial<Omit<TestAccount, 'id'>> {
  /** Null gives an account with no subscription. The default is an active one. */
  expiresAt?: Date | string | null;
}

export async function createAccount(
  pool: pg.Pool,
  options: TestAccountOptions = {},
): Promise<TestAccount> {
  const id = randomUUID();
  const {
    email = `${id}@aboio.test`,
    name = 'Proprietário',
    password = 'senha-de-teste',
    expiresAt = '2099-12-31T00:00:00.000Z',
  } = options;
  await pool.query(
    `INSERT INTO users (id, email, name, password_hash, subscription_expires_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [id, email, name, await hashPassword(password), expiresAt],
  );
  return { id, email, name, password };
}

export async function setSubscription(
  pool: pg.Pool,
  userId: string,
  expiresAt: Date | string | null,
): Promise<void> {
  await pool.query('UPDATE users SET subscription_expires_at = $2 WHERE id = $1', [
    userId,
    expiresAt,
  ]);
}

/** Adds the user to the farm, or replaces the role and permissions of an existing member. */
export async function addMember(
  pool: pg.Pool,
  farmId: string,
  userId: string,
  role: Role,
  permissions: Permissions = DEFAULT_PERMISSIONS[role],
): Promise<void> {
  await pool.query(
    `INSERT INTO memberships (farm_id, user_id, role, permissions)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (farm_id, user_id) DO UPDATE
     SET role = excluded.role, permissions = excluded.permissions, status = 'active',
         updated_at = clock_timestamp()`,
    [farmId, userId, role, permissions],
  );
  await insertAuthorRow(pool, farmId, userId);
}

export async function revokeMember(pool: pg.Pool, farmId: string, userId: string): Promise<void> {
  await pool.query(
    `UPDATE memberships
     SET status = 'revoked', updated_at = clock_timestamp()
     WHERE farm_id = $1 AND user_id = $2`,
    [farmId, userId],
  );
}

/** One statement locks the farm's counter, and fills in the row's name and version. */
async function insertAuthorRow(pool: pg.Pool, farmId: string, userId: string): Promise<void> {
  const { row } = createServerWrittenRecord({
    tableName: authorTable.name,
    id: userId,
    fields: {},
    version: 0,
    userId,
    serverTime: new Date().toISOString(),
  });
  await pool.query(
    `WITH counter AS (
       UPDATE farms SET last_version = last_version + 1 WHERE id = $1 RETURNING last_version
     )
     INSERT INTO synced_rows (farm_id, id, table_name, access_table_name, version, data, stamps)
     SELECT $1, users.id, $3, $3, last_version,
            $4::jsonb || jsonb_build_object('name', users.name, 'version', last_version), '{}'
     FROM counter CROSS JOIN users
     WHERE users.id = $2
     ON CONFLICT (farm_id, id) DO NOTHING`,
    [farmId, userId, authorTable.name, row],
  );
}
