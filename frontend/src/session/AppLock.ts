import { RuleError } from '@aboio/domain/errors';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import type { UserContext } from '@/database/context';
import type { SecureStorage } from '@/platform/secureStorage';

/**
 * Hermes has no JIT, and a server's iteration count would take minutes there. The hash is readable
 * only from the keystore, which also holds the database key.
 */
const ITERATION_COUNT = 4000;
const HASH_YIELD_INTERVAL_MS = 100;
const SALT_BYTE_COUNT = 16;

const FREE_ATTEMPT_COUNT = 5;
const MAX_DELAY_MINUTES = 60;
/** Setting the clock forward skips a delay, so the failures also have a total limit. */
const MAX_FAILURE_COUNT = 20;

const lockRecordSchema = z.object({
  salt: z.string(),
  iterationCount: z.number(),
  passwordHash: z.string(),
  failureCount: z.number(),
  lastFailureTimeMs: z.number(),
});
type LockRecord = z.infer<typeof lockRecordSchema>;

async function hashPassword(
  password: string,
  { salt, iterationCount }: Pick<LockRecord, 'salt' | 'iterationCount'>,
): Promise<string> {
  const options = { c: iterationCount, asyncTick: HASH_YIELD_INTERVAL_MS };
  return bytesToHex(await pbkdf2Async(sha256, password.normalize('NFKC'), salt, options));
}

function assertAttemptAllowed(
  { failureCount, lastFailureTimeMs }: LockRecord,
  nowMs: number,
): void {
  if (failureCount < FREE_ATTEMPT_COUNT) {
    return;
  }
  if (failureCount >= MAX_FAILURE_COUNT) {
    throw new RuleError('unlock_exhausted');
  }
  const delayMinutes = Math.min(2 ** (failureCount - FREE_ATTEMPT_COUNT), MAX_DELAY_MINUTES);
  const minuteCount = Math.ceil(delayMinutes - (nowMs - lastFailureTimeMs) / millisecondsInMinute);
  if (minuteCount > 0) {
    throw new RuleError('unlock_delayed', { minuteCount });
  }
}

/** One user's lock setting, and the password check that needs no connection. */
export class AppLock {
  private readonly storageKey: string;

  constructor(
    private readonly secureStorage: SecureStorage,
    private readonly context: Pick<UserContext, 'userId' | 'clock'>,
  ) {
    this.storageKey = `appLock.${context.userId}`;
  }

  async isEnabled(): Promise<boolean> {
    return (await this.secureStorage.getItem(this.storageKey)) !== null;
  }

  /** The server must have confirmed `password`. */
  async enable(password: string): Promise<void> {
    const parameters = {
      salt: bytesToHex(randomBytes(SALT_BYTE_COUNT)),
      iterationCount: ITERATION_COUNT,
    };
    const passwordHash = await hashPassword(password, parameters);
    await this.saveRecord({ ...parameters, passwordHash, failureCount: 0, lastFailureTimeMs: 0 });
  }

  disable(): Promise<void> {
    return this.secureStorage.deleteItem(this.storageKey);
  }

  /** Stores nothing while the lock is disabled. */
  async updatePassword(password: string): Promise<void> {
    if (await this.isEnabled()) {
      await this.enable(password);
    }
  }

  async verifyPassword(password: string): Promise<void> {
    const record = await this.getRecord();
    const nowMs = this.context.clock.now().getTime();
    assertAttemptAllowed(record, nowMs);
    // Counted before the check, so that killing the app does not undo a failure.
    await this.saveRecord({
      ...record,
      failureCount: record.failureCount + 1,
      lastFailureTimeMs: nowMs,
    });
    if ((await hashPassword(password, record)) !== record.passwordHash) {
      throw new RuleError('password_incorrect');
    }
    await this.clearFailures();
  }

  async clearFailures(): Promise<void> {
    await this.saveRecord({ ...(await this.getRecord()), failureCount: 0 });
  }

  private async getRecord(): Promise<LockRecord> {
    const json = await this.secureStorage.getItem(this.storageKey);
    if (json === null) {
      throw new Error(`The lock of userId ${this.context.userId} is not enabled`);
    }
    return lockRecordSchema.parse(JSON.parse(json));
  }

  private saveRecord(record: LockRecord): Promise<void> {
    return this.secureStorage.setItem(this.storageKey, JSON.stringify(record));
  }
}
