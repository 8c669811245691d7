import { Injectable } from '@nestjs/common';
import { keyBy } from 'es-toolkit';

import type { SqlExecutor } from '../database/database.service.ts';
import { CountersRepository } from './counters.repository.ts';
import { applyServerWrite, type RowWrite } from './rowWrite.ts';
import { SyncedRowsRepository } from './syncedRows.repository.ts';

/** The way for other modules to write rows that phones pull. */
@Injectable()
export class ServerRowsService {
  constructor(
    private readonly counters: CountersRepository,
    private readonly syncedRows: SyncedRowsRepository,
  ) {}

  /** Locks the farm until `transaction` ends. Each of `writes` must have a different id. */
  async writeRows(
    transaction: SqlExecutor,
    { farmId, userId }: { farmId: string; userId: string },
    writes: RowWrite[],
  ): Promise<void> {
    await this.counters.lockCounter(transaction, farmId);
    const { lastVersion } = await this.counters.getCounter(transaction, farmId);
    const rowIds = writes.map((write) => write.id);
    const storedRecords = await this.syncedRows.listRecords(transaction, farmId, rowIds);
    const storedById = keyBy(storedRecords, (record) => record.row.id);

    const serverTime = new Date().toISOString();
    const records = writes.map((write, index) => {
      const version = lastVersion + index + 1;
      return applyServerWrite(storedById[write.id], { ...write, version, userId, serverTime });
    });
    await this.syncedRows.upsertRecords(transaction, farmId, records);
    await this.counters.updateCounter(transaction, farmId, lastVersion + writes.length);
  }
}
