import assert from 'node:assert/strict';

import { ApiError, RuleError } from '@aboio/domain/errors';
import { farmListResponseSchema } from '@aboio/domain/farms';
import { type PushRequest, SYNCED_TABLES, type SyncTransport } from '@aboio/domain/sync';
import type { SyncedRow } from '@aboio/domain/tables';

import { ConnectionError } from '@/api/errors';
import { createSyncTransport } from '@/api/syncTransport';
import type { FarmContext } from '@/database/context';
import { Database } from '@/database/Database';
import { findFarm } from '@/database/farms';
import { openDatabase } from '@/database/openDatabase';
import { selectOperations } from '@/database/operationLog';
import { listRows } from '@/database/rowReader';
import { discardFailedGroup, listFailedGroups, listGroupsToDiscard } from '@/sync/failedGroups';
import { storeFarms, wipeFarm } from '@/sync/farmAccess';
import { syncFarm } from '@/sync/syncFarm';

import type { ApiSession } from '../testing/apiSession.ts';
import { openNodeSqlConnection } from '../testing/nodeSqlConnection.ts';
import { observeStatements } from '../testing/observeStatements.ts';
import { createFaultyTransport, InjectedRefusal } from './faultyTransport.ts';
import { SaveLog } from './SaveLog.ts';
import type { SyncRun } from './scenario.ts';
import { type Action, USER_ACTIONS } from './userActions.ts';

class CrashError extends Error {}

/** The app's database and sync engine, with a record of everything that its user has saved. */
export class SimulatedPhone implements FarmContext {
  clockOffsetMs = 0;
  saveLog = new SaveLog();
  /** Set by a revocation and cleared by the next complete sync. Any other wipe loses records. */
  isWipeExpected = false;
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

  constructor(private readonly session: ApiSession) {
    this.userId = session.user.id;
    this.transport = createSyncTransport(session.client);
  }

  /** Wipes the previous farm, which costs less than a new database for each run. */
  async openFarm(farmId: string, createSerial: () => number): Promise<void> {
    this.database = await openDatabase(this.connection);
    await this.reinstallApp();
    this.farmId = farmId;
    this.createSerial = createSerial;
    this.clockOffsetMs = 0;
    this.saveLog = new SaveLog();
    this.delayedRequests = [];
  }

  /** To the server, the previous installation is a phone that never syncs again. */
  async reinstallApp(): Promise<void> {
    await wipeFarm(this);
    await this.connection.execute('DELETE FROM installation');
    this.saveLog.recordWipe();
  }

  async runAction({ name, choice }: Action): Promise<void> {
    if (!(await findFarm(this))) {
      return;
    }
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
      { sequence: latest?.sequence ?? 0 },
    );
    for (const operation of operations) {
      const seenValues = [seenRows.get(operation.rowId) ?? {}];
      this.saveLog.operations.push({ ...operation, seenValues });
    }
  }

  async sync(transport = this.transport): Promise<void> {
    if (!(await findFarm(this))) {
      const { farms } = await this.session.client.request(
        { url: '/farms' },
        farmListResponseSchema,
      );
      await storeFarms(this, farms);
      if (farms.length === 0) {
        return;
      }
    }
    try {
      await syncFarm(this, transport);
    } catch (error) {
      // A restore undid the user's rejoin, so the phone waits for a new invite.
      if (error instanceof ApiError && error.body.code === 'membership_revoked') {
        return;
      }
      throw error;
    }
    if (!(await findFarm(this))) {
      assert.ok(this.isWipeExpected, 'The phone was wiped with no revocation since its last sync');
      this.saveLog.recordWipe();
    }
    this.isWipeExpected = false;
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
      await this.sync(transport);
    } catch (error) {
      if (error instanceof CrashError) {
        this.database = await openDatabase(this.connection);
      } else if (!(error instanceof ConnectionError || error instanceof InjectedRefusal)) {
        throw error;
      }
    } finally {
      this.statementCountUntilCrash = Infinity;
    }
    await Promise.all(dueRequests.map((request) => this.deliverDuplicate(request)));
  }

  async discardFailures(): Promise<void> {
    for (const { operationGroupId } of (await listFailedGroups(this)).flat()) {
      this.saveLog.recordDiscard((await listGroupsToDiscard(this, operationGroupId)).flat());
      await discardFailedGroup(this, operationGroupId);
    }
  }

  async readRowsById(): Promise<Map<string, SyncedRow>> {
    const rows = await Promise.all(
      SYNCED_TABLES.map((table) => listRows(this, table, { includeDeleted: true })),
    );
    return new Map(rows.flat().map((row) => [row.id, row]));
  }

  /** A restore or a revocation may have happened since the original request. */
  private async deliverDuplicate(request: PushRequest): Promise<void> {
    try {
      await this.transport.push(request);
    } catch (error) {
      const code = error instanceof ApiError ? error.body.code : null;
      if (code !== 'epoch_changed' && code !== 'membership_revoked') {
        throw error;
      }
    }
  }
}
