import {
  type CreateInviteRequest,
  type Invite,
  INVITE_LIFETIME_DAYS,
  type Member,
} from '@aboio/domain/members';
import { Injectable } from '@nestjs/common';

import type { SqlExecutor } from '../database/database.service.ts';

interface InviteOrigin {
  farmId: string;
  inviterId: string;
}

export type StoredInvite = Omit<Invite, 'expiresAt'> & InviteOrigin & { inviterName: string };

type InviteRow = Omit<Invite, 'expiresAt'> & { expiresAt: Date };

const INVITE_COLUMNS = 'id, email, role, permissions, expires_at AS "expiresAt"';

function mapInviteRow(row: InviteRow): Invite {
  return { ...row, expiresAt: row.expiresAt.toISOString() };
}

@Injectable()
export class InvitesRepository {
  /** Includes expired invites, which can be sent again. */
  async listInvites(executor: SqlExecutor, farmId: string): Promise<Invite[]> {
    const { rows } = await executor.query<InviteRow>(
      `SELECT ${INVITE_COLUMNS} FROM invites WHERE farm_id = $1 ORDER BY email`,
      [farmId],
    );
    return rows.map(mapInviteRow);
  }

  async findUnexpiredInvite(
    executor: SqlExecutor,
    codeHash: Buffer,
  ): Promise<StoredInvite | undefined> {
    const { rows } = await executor.query<StoredInvite>(
      `SELECT invites.id, invites.email, role, permissions, farm_id AS "farmId",
              inviter_id AS "inviterId", users.name AS "inviterName"
       FROM invites JOIN users ON users.id = invites.inviter_id
       WHERE code_hash = $1 AND expires_at > now()`,
      [codeHash],
    );
    return rows[0];
  }

  /** Replaces the farm's invite to the same e-mail, whose code then stops working. */
  async upsertInvite(
    transaction: SqlExecutor,
    invite: CreateInviteRequest & InviteOrigin & { codeHash: Buffer },
  ): Promise<Invite> {
    const { farmId, email, role, permissions, inviterId, codeHash } = invite;
    const { rows } = await transaction.query<InviteRow>(
      `INSERT INTO invites (farm_id, email, role, permissions, inviter_id, code_hash, expires_at)
       VALUES ($1, $2, $3, $4, $5, $6, now() + make_interval(days => $7))
       ON CONFLICT (farm_id, email) DO UPDATE
       SET role = excluded.role, permissions = excluded.permissions,
           inviter_id = excluded.inviter_id, code_hash = excluded.code_hash,
           expires_at = excluded.expires_at
       RETURNING ${INVITE_COLUMNS}`,
      [farmId, email, role, permissions, inviterId, codeHash, INVITE_LIFETIME_DAYS],
    );
    const [row] = rows;
    if (!row) {
      throw new Error(`The upsert of an invite to farm ${farmId} returned no row`);
    }
    return mapInviteRow(row);
  }

  async deleteInvite(transaction: SqlExecutor, farmId: string, inviteId: string): Promise<void> {
    await transaction.query('DELETE FROM invites WHERE farm_id = $1 AND id = $2', [
      farmId,
      inviteId,
    ]);
  }

  /** Deletes the invites whose code `member` may know: those sent by or to them. */
  async deleteInvitesOfMember(
    transaction: SqlExecutor,
    farmId: string,
    member: Member,
  ): Promise<void> {
    await transaction.query(
      'DELETE FROM invites WHERE farm_id = $1 AND (inviter_id = $2 OR email = $3)',
      [farmId, member.userId, member.email],
    );
  }
}
