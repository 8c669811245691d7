import { debounce } from 'es-toolkit';

import type { Database } from '@/database/Database';
import { listFarms } from '@/database/farms';
import { getErrorCode } from '@/i18n/errors';
import type { NetworkMonitor } from '@/platform/network';

import { getPendingFingerprint } from './outbox';
import type { ProgressListener } from './pull';

const WRITE_DEBOUNCE_MS = 1000;
const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;

export interface SyncStatus {
  isSyncing: boolean;
  /** False when the phone has no link, or the last run could not reach the server. */
  isOnline: boolean;
  /** Set between the pages of a long pull. `progress` goes from 0 to 1. */
  pull: { farmId: string; progress: number } | null;
  /** For each farm whose last run failed, the error code: `session_expired`, for example. */
  errorCodes: Record<string, string>;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  isSyncing: false,
  isOnline: true,
  pull: null,
  errorCodes: {},
};

interface SyncSchedulerOptions {
  database: Database;
  network: NetworkMonitor;
  syncFarm: (farmId: string, onProgress: ProgressListener) => Promise<void>;
  onStatusChange: (status: SyncStatus) => void;
  /** Receives the failures that are neither a refusal nor a lost connection. */
  onUnexpectedError: (error: unknown) => void;
}

/** Syncs every farm, one run at a time: after a write, when the network returns, and on a timer. */
export class SyncScheduler {
  private status = INITIAL_SYNC_STATUS;
  private isStarted = false;
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private latestRun: Promise<void> = Promise.resolve();
  private isRunQueued = false;
  private pendingFingerprint: string | null = null;
  private unsubscribers: (() => void)[] = [];
  private readonly syncAfterWrite = debounce(() => {
    this.syncIfPending().catch(this.options.onUnexpectedError);
  }, WRITE_DEBOUNCE_MS);

  constructor(private readonly options: SyncSchedulerOptions) {}

  start(): void {
    this.isStarted = true;
    this.unsubscribers = [
      this.options.database.subscribe((tableNames) => {
        if (tableNames.includes('syncOperations')) {
          this.syncAfterWrite();
        }
      }),
      this.options.network.subscribe((isConnected) => {
        if (isConnected) {
          void this.syncNow();
        } else {
          this.updateStatus({ isOnline: false });
        }
      }),
    ];
    void this.syncNow();
  }

  /** Resolves when the run under way has ended, after which the database may be closed. */
  async stop(): Promise<void> {
    this.isStarted = false;
    clearTimeout(this.timer);
    this.syncAfterWrite.cancel();
    this.unsubscribers.forEach((unsubscribe) => unsubscribe());
    await this.latestRun;
  }

  /** Resolves after a run that began after this call. Never rejects: the status holds failures. */
  syncNow(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.latestRun = this.latestRun.then(() => {
        this.isRunQueued = false;
        return this.isStarted ? this.run() : undefined;
      });
    }
    return this.latestRun;
  }

  /** A run's own acknowledgements and refusals also write the outbox, and need no further run. */
  private async syncIfPending(): Promise<void> {
    const fingerprint = await getPendingFingerprint(this.options.database);
    const hasChanged = fingerprint !== this.pendingFingerprint;
    this.pendingFingerprint = fingerprint;
    if (fingerprint !== null && hasChanged) {
      await this.syncNow();
    }
  }

  private async run(): Promise<void> {
    clearTimeout(this.timer);
    this.updateStatus({ isSyncing: true });
    const errorCodes: Record<string, string> = {};
    let hasReadFailed = false;
    try {
      this.pendingFingerprint = await getPendingFingerprint(this.options.database);
      for (const { id: farmId } of await listFarms(this.options.database)) {
        await this.options
          .syncFarm(farmId, (progress) =>
            this.updateStatus({ pull: progress < 1 ? { farmId, progress } : null }),
          )
          .catch((error: unknown) => {
            errorCodes[farmId] = this.classifyFailure(error);
          });
      }
    } catch (error) {
      hasReadFailed = true;
      this.options.onUnexpectedError(error);
    }
    const codes = Object.values(errorCodes);
    this.updateStatus({
      isSyncing: false,
      // A run that sent no request says nothing about the connection.
      isOnline: hasReadFailed ? this.status.isOnline : !codes.includes('no_connection'),
      pull: null,
      errorCodes,
    });
    this.scheduleNextRun(hasReadFailed || codes.length > 0);
  }

  private classifyFailure(error: unknown): string {
    const code = getErrorCode(error);
    if (code === 'unexpected') {
      this.options.onUnexpectedError(error);
    }
    return code;
  }

  /** A server outage fires no network event, so a failed run is retried with exponential backoff. */
  private scheduleNextRun(hasFailed: boolean): void {
    const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, POLL_INTERVAL_MS);
    this.failureCount = hasFailed ? this.failureCount + 1 : 0;
    if (this.isStarted) {
      this.timer = setTimeout(
        () => void this.syncNow(),
        hasFailed ? retryDelayMs : POLL_INTERVAL_MS,
      );
    }
  }

  private updateStatus(changes: Partial<SyncStatus>): void {
    this.status = { ...this.status, ...changes };
    this.options.onStatusChange(this.status);
  }
}
