import type { Permissions, Role } from '@aboio/domain/access';
import type { MemberFarm } from '@aboio/domain/farms';
import { Injectable } from '@nestjs/common';

import { describeSubscription } from '../accounts/subscription.ts';
import type { SqlExecutor } from '../database/database.service.ts';
import { type Membership, requireActiveMembership } from './membership.ts';

const SYNC_TIME_RESOLUTION_MINUTES = 5;

interface MembershipGrant {
  farmId: string;
  userId: string;
  role: Role;
  permissions: Permissions;
}

interface MembershipRow extends Omit<MemberFarm, 'createdAt' | 'grantedAt' | 'coverage'> {
  status: Membership['status'];
  updatedAt: Date;
  createdAt: Date;
  coverageExpiresAt: Date | null;
}

const SELECT_MEMBERSHIPS = `
  SELECT farms.id, farms.name, farms.city, farms.state, farms.area_ha AS "areaHa",
         farms.time_zone AS "timeZone", farms.carcass_yield_percent AS "carcassYieldPercent",
         farms.owner_id AS "ownerId", farms.created_at AS "createdAt",
         memberships.role, memberships.permissions, memberships.status,
         memberships.updated_at AS "updatedAt",
         owners.subscription_expires_at AS "coverageExpiresAt"
  FROM memberships
  LEFT JOIN farms ON farms.id = memberships.farm_id
  LEFT JOIN users AS owners ON owners.id = farms.owner_id`;

function mapMembershipRow({
  status,
  updatedAt,
  createdAt,
  coverageExpiresAt,
  ...farm
}: MembershipRow): Membership {
  if (status === 'revoked') {
    return { status, revokedAt: updatedAt.toISOString() };
  }
  const coverage = describeSubscription(coverageExpiresAt);
  const grantedAt = updatedAt.toISOString();
  return { status, farm: { ...farm, createdAt: createdAt.toISOString(), grantedAt, coverage } };
}

@Injectable()
export class MembershipsRepository {
  async findMembership(
    executor: SqlExecutor,
    farmId: string,
    userId: string,
  ): Promise<Membership | undefined> {
    const { rows } = await executor.query<MembershipRow>(
      `${SELECT_MEMBERSHIPS}
       WHERE memberships.farm_id = $1 AND memberships.user_id = $2`,
      [farmId, userId],
    );
    return rows.map(mapMembershipRow)[0];
  }

  async listActiveFarms(executor: SqlExecutor, userId: string): Promise<MemberFarm[]> {
    const { rows } = await executor.query<MembershipRow>(
      `${SELECT_MEMBERSHIPS}
       WHERE memberships.user_id = $1 AND memberships.status = 'active'
       ORDER BY farms.created_at, farms.id`,
      [userId],
    );
    return rows.map((row) => requireActiveMembership(row.id, mapMembershipRow(row)));
  }

  /** Also reactivates a revoked membership. */
  async upsertMembership(executor: SqlExecutor, grant: MembershipGrant): Promise<void> {
    await executor.query(
      `INSERT INTO memberships (farm_id, user_id, role, permissions)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (farm_id, user_id) DO UPDATE
       SET role = excluded.role, permissions = excluded.permissions, status = 'active',
           updated_at = clock_timestamp()`,
      [grant.farmId, grant.userId, grant.role, grant.permissions],
    );
  }

  /** Leaves a recent time unchanged, so most syncs write nothing. */
  async recordSyncTime(executor: SqlExecutor, farmId: string, userId: string): Promise<void> {
    await executor.query(
      `UPDATE memberships
       SET last_synced_at = now()
       WHERE farm_id = $1 AND user_id = $2
         AND (last_synced_at IS NULL OR last_synced_at < now() - make_interval(mins => $3))`,
      [farmId, userId, SYNC_TIME_RESOLUTION_MINUTES],
    );
  }
}
