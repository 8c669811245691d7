import type { Instant } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { parseCursor, type PullResponse } from '@aboio/domain/sync';
import { v4 as createRandomId } from 'uuid';

import type { FarmScope } from '@/database/context';
import type { Database, SqlReader } from '@/database/Database';
import type { FarmTransaction } from '@/database/farmTransaction';

export interface SyncState {
  cursor: string | null;
  epoch: string | null;
  /** When a pull last reached the end, by the phone's clock. Null until the first one does. */
  lastSyncedAt: Instant | null;
  /** When the phone last learned of a server restore, by its own clock. */
  epochChangedAt: Instant | null;
}

/** Rejects when the farm has been wiped, which ends a sync run that is under way. */
export async function getSyncState({ database, farmId }: FarmScope): Promise<SyncState> {
  const state = await database.getFirst<SyncState>(
    'SELECT cursor, epoch, lastSyncedAt, epochChangedAt FROM syncStates WHERE farmId = :farmId',
    { farmId },
  );
  if (!state) {
    throw new RuleError('farm_not_found', { farmId });
  }
  return state;
}

/** Returns the version that each farm's pull has reached, by farm id. */
export async function getPulledVersions(database: SqlReader): Promise<Record<string, number>> {
  const states = await database.getAll<{ farmId: string; cursor: string }>(
    'SELECT farmId, cursor FROM syncStates WHERE cursor IS NOT NULL',
  );
  return Object.fromEntries(
    states.map(({ farmId, cursor }) => [farmId, parseCursor(cursor).version]),
  );
}

export function saveEpoch({ database, farmId }: FarmTransaction, epoch: string): Promise<void> {
  return database.write(
    'syncStates',
    'UPDATE syncStates SET epoch = :epoch WHERE farmId = :farmId',
    { farmId, epoch },
  );
}

export function recordEpochChange({ database, farmId, clock }: FarmTransaction): Promise<void> {
  return database.write(
    'syncStates',
    'UPDATE syncStates SET cursor = NULL, epoch = NULL, epochChangedAt = :now WHERE farmId = :farmId',
    { farmId, now: clock.now().toISOString() },
  );
}

export function resetCursor({ database, farmId }: FarmTransaction): Promise<void> {
  return database.write(
    'syncStates',
    'UPDATE syncStates SET cursor = NULL WHERE farmId = :farmId',
    { farmId },
  );
}

export function savePullPosition(
  { database, farmId, clock }: FarmTransaction,
  page: PullResponse,
): Promise<void> {
  return database.write(
    'syncStates',
    `UPDATE syncStates
     SET cursor = :cursor, epoch = :epoch,
       clockOffsetMs = :serverTimeMs - :nowMs, latestTimeMs = :serverTimeMs
     WHERE farmId = :farmId`,
    {
      farmId,
      cursor: page.cursor,
      epoch: page.epoch,
      serverTimeMs: Date.parse(page.serverTime),
      nowMs: clock.now().getTime(),
    },
  );
}

export function saveSyncTime({ database, farmId, clock }: FarmTransaction): Promise<void> {
  return database.write(
    'syncStates',
    'UPDATE syncStates SET lastSyncedAt = :syncedAt WHERE farmId = :farmId',
    { farmId, syncedAt: clock.now().toISOString() },
  );
}

/** The id belongs to the database file, whose op sequence numbers it qualifies. */
export function getOrCreateDeviceId(database: Database): Promise<string> {
  return database.transact(async (transaction) => {
    const row = await transaction.getFirst<{ deviceId: string }>(
      'SELECT deviceId FROM installation',
    );
    if (row) {
      return row.deviceId;
    }
    const deviceId = createRandomId();
    await transaction.write(
      'installation',
      'INSERT INTO installation (deviceId) VALUES (:deviceId)',
      { deviceId },
    );
    return deviceId;
  });
}
