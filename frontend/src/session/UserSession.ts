import { ApiError } from '@aboio/domain/errors';
import {
  type FarmListResponse,
  farmListResponseSchema,
  type MemberFarm,
} from '@aboio/domain/farms';
import { Mutex } from 'async-mutex';
import { sum } from 'es-toolkit';

import { AuthenticatedClient } from '@/api/AuthenticatedClient';
import { SessionExpiredError } from '@/api/errors';
import type { ApiClient } from '@/api/HttpClient';
import { createSyncTransport } from '@/api/syncTransport';
import { TokenStore } from '@/api/TokenStore';
import type { UserContext } from '@/database/context';
import type { CommitListener } from '@/database/Database';
import { listFarms } from '@/database/farms';
import { transactFarm } from '@/database/farmTransaction';
import { recordLatestTime } from '@/database/subscriptionAccess';
import type { PlatformServices } from '@/platform';
import { storeFarms } from '@/sync/farmAccess';
import { syncOrRecreateFarm } from '@/sync/lostFarm';
import type { ProgressListener } from '@/sync/pull';
import { syncFarm } from '@/sync/syncFarm';
import { SyncScheduler, type SyncStatus } from '@/sync/SyncScheduler';
import { getPulledVersions } from '@/sync/syncState';
import { countUnconfirmedRows } from '@/sync/unconfirmedRows';

import { type Account, AccountStore } from './AccountStore';
import { AppLock } from './AppLock';
import { countDrafts } from './draftsRepository';
import { getUnsentCounts, listSessionFarms, type SessionSnapshot } from './sessionSnapshot';
import type { SyncTask } from './syncTask';

export interface SessionListeners {
  onCommit: CommitListener;
  onAccountChange: () => void;
  onSyncStatusChange: (status: SyncStatus) => void;
  onUnexpectedError: (error: unknown) => void;
}

export interface SessionOptions {
  services: PlatformServices;
  /** Calls the API with no credentials. */
  httpClient: ApiClient;
  syncTasks: readonly SyncTask[];
  listeners: SessionListeners;
}

/** One user's open database, API client and sync. */
export class UserSession {
  readonly client: ApiClient;
  readonly tokenStore: TokenStore;
  readonly appLock: AppLock;
  /** Once true, closing the session deletes even the unsent work, which can never upload. */
  isAccountDeleted = false;
  private readonly scheduler: SyncScheduler;
  private readonly abortController = new AbortController();
  private readonly snapshotMutex = new Mutex();
  private unsubscribers: (() => void)[] = [];

  constructor(
    readonly context: UserContext,
    private account: Account,
    private readonly options: SessionOptions,
  ) {
    const { services, httpClient, listeners } = options;
    this.tokenStore = new TokenStore(services.secureStorage, context.userId);
    this.appLock = new AppLock(services.secureStorage, context);
    this.client = new AuthenticatedClient(httpClient, this.tokenStore, (response) =>
      this.storeFarmList(response),
    );
    this.scheduler = new SyncScheduler({
      database: context.database,
      network: services.network,
      syncFarm: (farmId, onProgress) =>
        this.syncFarm(farmId, onProgress).catch((error: unknown) => this.handleSyncError(error)),
      onStatusChange: listeners.onSyncStatusChange,
      onUnexpectedError: listeners.onUnexpectedError,
    });
  }

  start(): void {
    this.unsubscribers = [
      this.context.database.subscribe(this.options.listeners.onCommit),
      this.options.services.lifecycle.subscribe((state) => {
        if (state === 'foreground') {
          void this.syncNow();
        }
      }),
    ];
    this.scheduler.start();
  }

  /** Aborts the sync and awaits the snapshots under way, after which the database may be closed. */
  async stop(): Promise<void> {
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    this.abortController.abort();
    await this.scheduler.stop();
    await this.snapshotMutex.waitForUnlock();
  }

  syncNow(): Promise<void> {
    return this.scheduler.syncNow();
  }

  getSnapshot(): Promise<SessionSnapshot> {
    return this.snapshotMutex.runExclusive(async () => {
      const farms = await listSessionFarms(this.context);
      const unsentCounts = await getUnsentCounts(this.context, this.options.syncTasks);
      const draftCount = await countDrafts(this.context.database);
      const pulledVersions = await getPulledVersions(this.context.database);
      return { account: this.account, farms, unsentCounts, draftCount, pulledVersions };
    });
  }

  async hasUnsentWork(): Promise<boolean> {
    const counts = await getUnsentCounts(this.context, this.options.syncTasks);
    const draftCount = await countDrafts(this.context.database);
    const farms = await listFarms(this.context.database);
    const unconfirmedCounts = await Promise.all(
      farms.map(({ id }) => countUnconfirmedRows({ ...this.context, farmId: id })),
    );
    return counts.pendingCount + counts.failedCount + draftCount + sum(unconfirmedCounts) > 0;
  }

  async refreshFarms(): Promise<void> {
    const request = { url: '/farms', signal: this.abortController.signal };
    const farmList = await this.client
      .request(request, farmListResponseSchema)
      .catch((error: unknown) => this.handleSyncError(error));
    await this.storeFarmList(farmList);
    // Downloads any farm that is new to this phone.
    void this.syncNow();
  }

  storeFarms(farms: readonly MemberFarm[]): Promise<void> {
    const { subscriptionStatus } = this.options.services;
    return storeFarms(
      this.context,
      farms.map((farm) => ({ ...farm, coverage: subscriptionStatus.getStatus(farm.coverage) })),
    );
  }

  private async storeFarmList({ farms, subscription }: FarmListResponse): Promise<void> {
    // A response that arrives after sign-out must not store the account again.
    if (this.abortController.signal.aborted) {
      return;
    }
    const { services, listeners } = this.options;
    this.account = {
      ...this.account,
      subscription: services.subscriptionStatus.getStatus(subscription),
    };
    await new AccountStore(services).saveAccount(this.account);
    await this.storeFarms(farms);
    listeners.onAccountChange();
  }

  private handleSyncError(error: unknown): never {
    if (error instanceof ApiError && error.body.code === 'account_deleted') {
      this.isAccountDeleted = true;
      throw new SessionExpiredError();
    }
    throw error;
  }

  private async syncFarm(farmId: string, onProgress: ProgressListener): Promise<void> {
    const { services, syncTasks } = this.options;
    const { signal } = this.abortController;
    const context = { ...this.context, farmId };
    const transport = createSyncTransport(this.client, {
      subscriptionStatus: services.subscriptionStatus,
      signal,
    });
    // A run starts every minute, also offline, so setting the clock back cannot undo an expiry.
    await transactFarm(context, recordLatestTime);
    await syncOrRecreateFarm(context, this.client, () => syncFarm(context, transport, onProgress));
    for (const task of syncTasks) {
      await task.run({ ...context, client: this.client, services }, signal);
    }
  }
}
