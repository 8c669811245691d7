import type { User } from '@aboio/domain/auth';
import type { Farm } from '@aboio/domain/farms';
import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';

type LockedFarm = Pick<Farm, 'id' | 'ownerId'>;

@Injectable()
export class AccountDeletionRepository {
  /** Locks every farm that the user has ever joined, in id order so that two calls cannot deadlock. */
  async lockFarmsOfUser(transaction: SqlExecutor, userId: string): Promise<LockedFarm[]> {
    const { rows } = await transaction.query<LockedFarm>(
      `SELECT id, owner_id AS "ownerId"
       FROM farms
       WHERE id IN (SELECT farm_id FROM memberships WHERE user_id = $1)
       ORDER BY id
       FOR NO KEY UPDATE`,
      [userId],
    );
    return rows;
  }

  /** Revokes the user's memberships, and those of everyone on a farm that the user owns. */
  async revokeMemberships(transaction: SqlExecutor, userId: string): Promise<void> {
    await transaction.query(
      `UPDATE memberships
       SET status = 'revoked', updated_at = clock_timestamp(), last_synced_at = NULL
       WHERE user_id = $1 OR farm_id IN (SELECT id FROM farms WHERE owner_id = $1)`,
      [userId],
    );
  }

  /** Cascades to the farms' synced rows, applied ops and invites. */
  async deleteOwnedFarms(transaction: SqlExecutor, userId: string): Promise<void> {
    await transaction.query('DELETE FROM farms WHERE owner_id = $1', [userId]);
  }

  async deleteCodes(transaction: SqlExecutor, { id, email }: User): Promise<void> {
    await transaction.query('DELETE FROM invites WHERE inviter_id = $1 OR email = $2', [id, email]);
    await transaction.query('DELETE FROM reset_codes WHERE user_id = $1', [id]);
  }

  async deleteAttempts(transaction: SqlExecutor, email: string): Promise<void> {
    await transaction.query('DELETE FROM attempts WHERE email = $1', [email]);
  }
}
