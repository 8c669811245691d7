import type { User } from '@aboio/domain/auth';
import {
  type CreateFarmRequest,
  DEFAULT_CARCASS_YIELD_PERCENT,
  type Farm,
  STATES,
} from '@aboio/domain/farms';
import { SYNCED_TABLES } from '@aboio/domain/sync';
import { v5 as createNameBasedId, v7 as createId } from 'uuid';

import { createAuthorWrite, type RowWrite } from '../sync/rowWrite.ts';

export function buildFarm(request: CreateFarmRequest, ownerId: string, now: Date): Farm {
  return {
    ...request,
    id: request.id ?? createId(),
    timeZone: request.timeZone ?? STATES[request.state].timeZone,
    carcassYieldPercent: request.carcassYieldPercent ?? DEFAULT_CARCASS_YIELD_PERCENT,
    ownerId,
    createdAt: now.toISOString(),
  };
}

/** The ids derive from `farmId`, so a farm that is created again after a restore has the same rows. */
export function listInitialWrites(farmId: string, owner: Pick<User, 'id' | 'name'>): RowWrite[] {
  const tableWrites = SYNCED_TABLES.flatMap((table) => {
    let rowCount = 0;
    const deriveRowId = (): string => createNameBasedId(`${table.name}:${(rowCount += 1)}`, farmId);
    const rows = table.createInitialRows?.(deriveRowId) ?? [];
    return rows.map((row) => ({ tableName: table.name, ...row }));
  });
  return [createAuthorWrite(owner), ...tableWrites];
}
