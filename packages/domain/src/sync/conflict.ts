import { v5 as createNameBasedId, version as getUuidVersion } from 'uuid';

import type { Instant } from '../calendar/index.ts';
import type { Fields } from '../tables/index.ts';
import type { SyncOperation } from './operation.ts';
import type { ConflictFields } from './serverTables.ts';

/** No other row may have this UUID version, so a conflict with a predicted id replaces none. */
const CONFLICT_UUID_VERSION = 8;
const UUID_VERSION_INDEX = 14;

export interface NewConflict {
  id: string;
  fields: ConflictFields;
}

interface AuthoredValues {
  values: Fields;
  userId: string;
}

export function isConflictId(rowId: string): boolean {
  return getUuidVersion(rowId) === CONFLICT_UUID_VERSION;
}

function deriveConflictId(name: string, rowId: string): string {
  const id = createNameBasedId(name, rowId);
  return `${id.slice(0, UUID_VERSION_INDEX)}${CONFLICT_UUID_VERSION}${id.slice(UUID_VERSION_INDEX + 1)}`;
}

/** The id derives from the discarded write, so merging it again after a restore lists it once. */
export function describeConflict(
  kind: ConflictFields['kind'],
  { table, rowId }: SyncOperation,
  kept: AuthoredValues,
  discarded: AuthoredValues & { updatedAt: Instant },
): NewConflict {
  return {
    id: deriveConflictId(JSON.stringify([kind, discarded.values, discarded.updatedAt]), rowId),
    fields: {
      kind,
      tableName: table,
      rowId,
      keptValues: kept.values,
      keptBy: kept.userId,
      discardedValues: discarded.values,
      discardedBy: discarded.userId,
    },
  };
}
