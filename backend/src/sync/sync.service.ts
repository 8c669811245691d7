import {
  applyPush,
  listRowIdsToLoad,
  type PullRequest,
  type PullResponse,
  type PushRequest,
  type PushResponse,
} from '@aboio/domain/sync';
import { Injectable } from '@nestjs/common';

import { requireActiveMembership } from '../access/membership.ts';
import { MembershipsRepository } from '../access/memberships.repository.ts';
import { DatabaseService, type SqlExecutor } from '../database/database.service.ts';
import { AppliedOperationsRepository } from './appliedOperations.repository.ts';
import { CountersRepository } from './counters.repository.ts';
import { assertCurrentEpoch } from './epoch.ts';
import { createPageFilter, createPullResponse, type FarmSyncState } from './pullPage.ts';
import { SyncedRowsRepository } from './syncedRows.repository.ts';

@Injectable()
export class SyncService {
  constructor(
    private readonly database: DatabaseService,
    private readonly memberships: MembershipsRepository,
    private readonly counters: CountersRepository,
    private readonly syncedRows: SyncedRowsRepository,
    private readonly appliedOperations: AppliedOperationsRepository,
  ) {}

  pushOperations(userId: string, request: PushRequest): Promise<PushResponse> {
    const { farmId, operations } = request;
    // Read before the wait for the lock, which would otherwise count as clock skew.
    const serverTime = new Date().toISOString();
    const rowIds = listRowIdsToLoad(operations);
    const operationIds = operations.map((operation) => operation.id);

    return this.database.runInTransaction(async (transaction) => {
      await this.counters.lockCounter(transaction, farmId);
      const { farm, epoch, lastVersion } = await this.getSyncState(transaction, userId, request);
      const outcome = applyPush(request, {
        userId,
        permissions: farm.permissions,
        serverTime,
        lastVersion,
        records: await this.syncedRows.listRecords(transaction, farmId, rowIds),
        storedResults: await this.appliedOperations.listResults(transaction, farmId, operationIds),
      });
      await this.syncedRows.upsertRecords(transaction, farmId, outcome.changedRecords);
      await this.appliedOperations.insertResults(transaction, farmId, outcome.newResults);
      await this.counters.updateCounter(transaction, farmId, outcome.lastVersion);
      await this.memberships.recordSyncTime(transaction, farmId, userId);
      return { epoch, serverTime, results: outcome.results, rows: outcome.rows };
    });
  }

  async pullChanges(userId: string, request: PullRequest): Promise<PullResponse> {
    const response = await this.database.runInSnapshot(async (snapshot) => {
      const state = await this.getSyncState(snapshot, userId, request);
      const filter = createPageFilter(request, state);
      const page = await this.syncedRows.getPage(snapshot, request.farmId, filter);
      const gaps = page.isFull ? await this.counters.listVersionGaps(snapshot, request.farmId) : [];
      return createPullResponse(request, state, page, new Date(), gaps);
    });
    await this.memberships.recordSyncTime(this.database, request.farmId, userId);
    return response;
  }

  /** Reads the membership again, because it may have changed since the guard read it. */
  private async getSyncState(
    transaction: SqlExecutor,
    userId: string,
    request: PushRequest | PullRequest,
  ): Promise<FarmSyncState> {
    const membership = await this.memberships.findMembership(transaction, request.farmId, userId);
    const farm = requireActiveMembership(request.farmId, membership);
    const counter = await this.counters.getCounter(transaction, request.farmId);
    assertCurrentEpoch(request.epoch, counter.epoch);
    return { farm, ...counter };
  }
}
