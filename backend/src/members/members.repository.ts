import type { Member } from '@aboio/domain/members';
import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';

type MemberRow = Omit<Member, 'lastSyncedAt'> & { lastSyncedAt: Date | null };

@Injectable()
export class MembersRepository {
  /** Lists the active members, the owner first. */
  async listMembers(executor: SqlExecutor, farmId: string): Promise<Member[]> {
    const { rows } = await executor.query<MemberRow>(
      `SELECT users.id AS "userId", users.name, users.email, role, permissions,
              last_synced_at AS "lastSyncedAt"
       FROM memberships JOIN users ON users.id = memberships.user_id
       WHERE farm_id = $1 AND status = 'active'
       ORDER BY role <> 'owner', users.name, users.id`,
      [farmId],
    );
    return rows.map((row) => ({ ...row, lastSyncedAt: row.lastSyncedAt?.toISOString() ?? null }));
  }

  async revokeMember(transaction: SqlExecutor, farmId: string, userId: string): Promise<void> {
    await transaction.query(
      `UPDATE memberships
       SET status = 'revoked', updated_at = clock_timestamp()
       WHERE farm_id = $1 AND user_id = $2`,
      [farmId, userId],
    );
  }
}
