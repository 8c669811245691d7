import { Injectable } from '@nestjs/common';
import { v7 as createId } from 'uuid';

import { DatabaseService, type SqlExecutor } from '../database/database.service.ts';
import { CountersRepository } from './counters.repository.ts';
import { calculateEpochStartVersion } from './epoch.ts';

@Injectable()
export class EpochService {
  constructor(
    private readonly database: DatabaseService,
    private readonly counters: CountersRepository,
  ) {}

  /** Resolves with the new epoch. */
  startEpoch(): Promise<string> {
    return this.database.runInTransaction((transaction) => this.replaceEpoch(transaction));
  }

  /** Detects a restored dump, but not a disk snapshot or a promoted standby. */
  startEpochIfRestored(): Promise<void> {
    return this.database.runInTransaction(async (transaction) => {
      if (await this.counters.hasDatabaseIdentityChanged(transaction)) {
        await this.replaceEpoch(transaction);
      } else {
        await this.counters.saveDatabaseIdentity(transaction);
      }
    });
  }

  private async replaceEpoch(transaction: SqlExecutor): Promise<string> {
    const epoch = createId();
    await this.counters.startEpoch(transaction, epoch, calculateEpochStartVersion(new Date()));
    await this.counters.saveDatabaseIdentity(transaction);
    return epoch;
  }
}
