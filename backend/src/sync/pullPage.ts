import type { MemberFarm } from '@aboio/domain/farms';
import {
  decodeCursor,
  encodeCursor,
  groupRowsByTable,
  listReadableTableNames,
  type PullRequest,
  type PullResponse,
  type ServerRecord,
} from '@aboio/domain/sync';

import { countIssuedVersions, type VersionGap } from './epoch.ts';

export const MAX_PAGE_ROW_COUNT = 5000;
/** A page ends with the row that reaches this size. */
export const MAX_PAGE_BYTE_COUNT = 3 * 1024 * 1024;

/** What a push or a pull reads first, in the same transaction as the rows. */
export interface FarmSyncState {
  farm: MemberFarm;
  epoch: string;
  lastVersion: number;
}

export interface PageFilter {
  afterVersion: number;
  accessTableNames: string[];
}

export interface Page {
  /** In ascending order of version. */
  records: Pick<ServerRecord, 'tableName' | 'row'>[];
  isFull: boolean;
}

export function createPageFilter(request: PullRequest, state: FarmSyncState): PageFilter {
  const { permissions } = state.farm;
  const version = decodeCursor(
    { schemaVersion: request.schemaVersion, permissions },
    request.cursor,
  );
  return {
    // A cursor past the counter predates a restore, so it says nothing about the stored rows.
    afterVersion: version > state.lastVersion ? 0 : version,
    accessTableNames: listReadableTableNames(permissions),
  };
}

export function createPullResponse(
  request: PullRequest,
  { farm, epoch, lastVersion }: FarmSyncState,
  page: Page,
  now: Date,
  gaps: readonly VersionGap[] = [],
): PullResponse {
  const lastRecord = page.records.at(-1);
  // The last page also covers the rows after it that the member may not read.
  const version = page.isFull && lastRecord ? lastRecord.row.version : lastVersion;
  const hasMore = version < lastVersion;
  const scope = { schemaVersion: request.schemaVersion, permissions: farm.permissions };
  return {
    epoch,
    rows: groupRowsByTable(page.records),
    cursor: encodeCursor(scope, version),
    hasMore,
    progress: hasMore
      ? countIssuedVersions(version, gaps) / countIssuedVersions(lastVersion, gaps)
      : 1,
    farm,
    serverTime: now.toISOString(),
  };
}
