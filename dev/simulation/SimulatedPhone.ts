import { ApiError, RuleError } from '@aboio/domain/errors';
import type { MemberFarm } from '@aboio/domain/farms';
import {
  type PushRequest,
  SYNCED_TABLES,
  type SyncOperation,
  type SyncTransport,
} from '@aboio/domain/sync';
import type { Fields, SyncedRow } from '@aboio/domain/tables';
import { partition, pick } from 'es-toolkit';

import { ConnectionError } from '@/api/errors';
import { createSyncTransport } from '@/api/syncTransport';
import type { FarmContext } from '@/database/context';
import { Database } from '@/database/Database';
import { openDatabase } from '@/database/openDatabase';
import { selectOperations } from '@/database/operationLog';
import { listRows } from '@/database/rowReader';
import { discardFailedGroup, listFailedGroups, listGroupsToDiscard } from '@/sync/failedGroups';
import { storeFarms, wipeFarm } from '@/sync/farmAccess';
import { syncFarm } from '@/sync/syncFarm';

import type { ApiSession } from '../testing/apiSession.ts';
import { openNodeSqlConnection } from '../testing/nodeSqlConnection.ts';
import { observeStatements } from '../testing/observeStatements.ts';
import { createFaultyTransport } from './faultyTransport.ts';
import type { SyncRun } from './scenario.ts';
import { type Action, USER_ACTIONS } from './userActions.ts';

export interface SavedOperation extends SyncOperation {
  userId: string;
  /** The row as the phone showed it, and the values that the user's discarded edits had replaced. */
  seenValues: Fields[];
}

class CrashError extends Error {}

/** The app's database and sync engine, with a record of everything that its user has saved. */
export class SimulatedPhone implements FarmContext {
  clockOffsetMs = 0;
  /** Leaves out the ops that the user has discarded. */
  savedOperations: SavedOperation[] = [];
  readonly clock = { now: (): Date => new Date(Date.now() + this.clockOffsetMs) };
  readonly userId: string;
  farmId = '';

  private readonly transport: SyncTransport;
  private delayedRequests: PushRequest[] = [];
  private createSerial = (): number => 0;
  private statementCountUntilCrash = Infinity;
  private readonly connection = observeStatements(openNodeSqlConnection(), () => {
    this.statementCountUntilCrash -= 1;
    if (this.statementCountUntilCrash === 0) {
      throw new CrashError();
    }
  });
  database = new Database(this.connection);

  constructor(session: ApiSession) {
    this.userId = session.user.id;
    this.transport = createSyncTransport(session.client);
  }

  /** Forgets the previous farm, which costs less than a new database for each run. */
  async openFarm(farm: MemberFarm, createSerial: () => number): Promise<void> {
    this.database = await openDatabase(this.connection);
    await wipeFarm(this);
    this.farmId = farm.id;
    this.createSerial = createSerial;
    this.clockOffsetMs = 0;
    this.savedOperations = [];
    this.delayedRequests = [];
    await storeFarms(this, [farm]);
  }

  async runAction({ name, choice }: Action): Promise<void> {
    const seenRows = await this.readRowsById();
    const [latest] = await selectOperations(
      this,
      'WHERE farmId = :farmId ORDER BY sequence DESC LIMIT 1',
    );
    try {
      await USER_ACTIONS[name]({ phone: this, choice, serial: this.createSerial() });
    } catch (error) {
      if (!(error instanceof RuleError)) {
        throw error;
      }
    }
    const operations = await selectOperations(
      this,
      'WHERE farmId = :farmId AND sequence > :sequence',
      {
        sequence: latest?.sequence ?? 0,
      },
    );
    for (const operation of operations) {
      this.savedOperations.push({
        ...operation,
        userId: this.userId,
        seenValues: [seenRows.get(operation.rowId) ?? {}],
      });
    }
  }

  sync(): Promise<void> {
    return syncFarm(this, this.transport);
  }

  /** Rejects on any failure that `run.fault` does not explain, such as a 500. */
  async syncWithFault(run: SyncRun): Promise<void> {
    const dueRequests = this.delayedRequests.splice(0);
    const transport = createFaultyTransport(this.transport, run, {
      runAction: (action) => this.runAction(action),
      delayRequest: (request) => this.delayedRequests.push(request),
    });
    this.statementCountUntilCrash =
      run.fault.kind === 'restart' ? run.fault.statementCount : Infinity;
    try {
      await syncFarm(this, transport);
    } catch (error) {
      if (error instanceof CrashError) {
        this.database = await openDatabase(this.connection);
      } else if (!(error instanceof ConnectionError)) {
        throw error;
      }
    } finally {
      this.statementCountUntilCrash = Infinity;
    }
    await Promise.all(dueRequests.map((request) => this.deliverDuplicate(request)));
  }

  async discardFailures(): Promise<void> {
    for (const { operationGroupId } of (await listFailedGroups(this)).flat()) {
      const discardedIds = (await listGroupsToDiscard(this, operationGroupId))
        .flat()
        .map(({ id }) => id);
      await discardFailedGroup(this, operationGroupId);
      this.removeSavedOperations(discardedIds);
    }
  }

  private removeSavedOperations(operationIds: string[]): void {
    const [removed, kept] = partition(this.savedOperations, ({ id }) => operationIds.includes(id));
    this.savedOperations = kept;
    for (const { rowId, sequence, payload, seenValues } of removed) {
      const replacedValues = seenValues.map((values) => pick(values, Object.keys(payload)));
      kept
        .filter((operation) => operation.rowId === rowId && operation.sequence > sequence)
        .forEach((operation) => operation.seenValues.push(...replacedValues));
    }
  }

  private async deliverDuplicate(request: PushRequest): Promise<void> {
    try {
      await this.transport.push(request);
    } catch (error) {
      if (!(error instanceof ApiError && error.body.code === 'epoch_changed')) {
        throw error;
      }
    }
  }

  private async readRowsById(): Promise<Map<string, SyncedRow>> {
    const rows = await Promise.all(SYNCED_TABLES.map((table) => listRows(this, table)));
    return new Map(rows.flat().map((row) => [row.id, row]));
  }
}
