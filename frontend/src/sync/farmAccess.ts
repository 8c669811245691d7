import type { Instant } from '@aboio/domain/calendar';
import type { MemberFarm } from '@aboio/domain/farms';
import { animalTable } from '@aboio/domain/herd';
import { listReadableTableNames } from '@aboio/domain/sync';
import { weighingTable } from '@aboio/domain/weight';
import { difference, isEqual } from 'es-toolkit';

import type { FarmContext, UserContext } from '@/database/context';
import { findFarm, getFarm } from '@/database/farms';
import { type FarmTransaction, transactFarm } from '@/database/farmTransaction';
import { rebuildAnimalState } from '@/database/projections/animalState';
import { getFarmSubscriptionAccess } from '@/database/subscriptionAccess';

import { resetCursor } from './syncState';

const ANIMAL_STATE_TABLE_NAMES = ['movementAnimals', 'placements'];

/** Stores farms from any server response. Never removes one: only a revocation does. */
export async function storeFarms(
  context: UserContext,
  farms: readonly MemberFarm[],
): Promise<void> {
  for (const farm of farms) {
    await transactFarm({ ...context, farmId: farm.id }, (scope) => storeFarm(scope, farm));
  }
}

/** Also deletes the rows that the farm's new permissions no longer let this user read. */
export async function storeFarm(scope: FarmTransaction, farm: MemberFarm): Promise<void> {
  const storedFarm = await findFarm(scope);
  if (isEqual(storedFarm, farm)) {
    return;
  }
  const { database, farmId } = scope;
  await database.write(
    'farms',
    'INSERT OR REPLACE INTO farms (farmId, details) VALUES (:farmId, :details)',
    { farmId, details: JSON.stringify(farm) },
  );
  await database.write('syncStates', 'INSERT OR IGNORE INTO syncStates (farmId) VALUES (:farmId)', {
    farmId,
  });

  const unreadableTableNames = difference(
    listReadableTableNames((storedFarm ?? farm).permissions),
    listReadableTableNames(farm.permissions),
  );
  for (const tableName of unreadableTableNames) {
    await purgeTable(scope, tableName);
  }
}

/** The server refused a pull with 402, so it no longer reports the farm's coverage. */
export function lockFarm(context: FarmContext): Promise<void> {
  return transactFarm(context, async (scope) => {
    const access = await getFarmSubscriptionAccess(scope);
    if (access.level !== 'locked') {
      await storeFarm(scope, {
        ...(await getFarm(scope)),
        coverage: { active: false, expiresAt: null },
      });
    }
  });
}

/** Only a restored backup reports a revocation that is older than the user's last grant. */
export async function hasRejoinedSince(
  context: FarmContext,
  revokedAt: Instant | undefined,
): Promise<boolean> {
  const grantedAt = (await findFarm(context))?.grantedAt;
  return grantedAt !== undefined && revokedAt !== undefined && grantedAt > revokedAt;
}

/** Deletes the farm's rows from every table that has a `farmId` column, unsent ops included. */
export function wipeFarm(context: FarmContext): Promise<void> {
  return transactFarm(context, async ({ database, farmId }) => {
    const tables = await database.getAll<{ name: string }>(
      `SELECT tables.name
       FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
       WHERE tables.type = 'table' AND columns.name = 'farmId'`,
    );
    for (const { name } of tables) {
      await database.write(name, `DELETE FROM ${name} WHERE farmId = :farmId`, { farmId });
    }
  });
}

async function purgeTable(scope: FarmTransaction, tableName: string): Promise<void> {
  const { database, farmId } = scope;
  const derivedNames = tableName === animalTable.name ? ANIMAL_STATE_TABLE_NAMES : [];
  for (const name of [tableName, ...derivedNames]) {
    await database.write(name, `DELETE FROM ${name} WHERE farmId = :farmId`, { farmId });
  }
  await database.write(
    'unconfirmedRows',
    `DELETE FROM unconfirmedRows
     WHERE farmId = :farmId AND rowId IN (SELECT id FROM conflicts WHERE tableName = :tableName)`,
    { farmId, tableName },
  );
  for (const dependentName of ['conflicts', 'serverCopies', 'pulledEdits', 'unconfirmedRows']) {
    await database.write(
      dependentName,
      `DELETE FROM ${dependentName} WHERE farmId = :farmId AND tableName = :tableName`,
      { farmId, tableName },
    );
  }
  if (tableName === weighingTable.name) {
    await rebuildAnimalState(scope);
  }
  await resetCursor(scope);
}
