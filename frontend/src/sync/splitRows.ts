import { groupRowsByTable, type RowsByTable, type TableRow } from '@aboio/domain/sync';
import type { SyncedRow } from '@aboio/domain/tables';

import { listTableRows } from './rebuildRows';

/** A save waits for the transaction under way, so this bounds its wait during a pull. */
export const MAX_BATCH_WRITE_COUNT = 1000;

/** A row that lists animals, such as a movement, also writes a derived row for each of them. */
function countWrites({ animalIds }: SyncedRow): number {
  return 1 + (Array.isArray(animalIds) ? animalIds.length : 0);
}

/** Splits a page into batches, in the order of the server's writes. Returns at least one batch. */
export function splitRows(rowsByTable: RowsByTable): RowsByTable[] {
  const tableRows = listTableRows(rowsByTable).sort(
    (left, right) => left.row.version - right.row.version,
  );
  let batch: TableRow[] = [];
  let writeCount = 0;
  const batches = [batch];
  for (const tableRow of tableRows) {
    if (writeCount >= MAX_BATCH_WRITE_COUNT) {
      batch = [];
      writeCount = 0;
      batches.push(batch);
    }
    batch.push(tableRow);
    writeCount += countWrites(tableRow.row);
  }
  return batches.map(groupRowsByTable);
}
