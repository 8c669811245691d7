import { cashTransactionTable, entryTable } from '@aboio/domain/finance';
import type { RowsByTable } from '@aboio/domain/sync';
import { normalizeText } from '@aboio/domain/text';
import { compact, uniq } from 'es-toolkit';

import { updateMany } from '../bulkWrite';
import type { FarmTransaction } from '../farmTransaction';
import { listChangedRows } from './changedRows';

const UPDATE_SETTLED_AMOUNTS = `
  UPDATE entries
  SET (settledCents, lastSettledAt, settlementAccountIds) = (
    SELECT COALESCE(SUM(ABS(amountCents) - interestCents + discountCents), 0), MAX(date),
      group_concat(DISTINCT accountId)
    FROM cashTransactions
    WHERE entryId = entries.id AND deletedAt IS NULL
  )
  WHERE id IN (SELECT value FROM json_each(:entryIds))`;

/** The derived values are columns of `entries`, so deleting its rows leaves none behind. */
export async function refreshEntryState(
  { database }: FarmTransaction,
  changedRows: RowsByTable,
): Promise<void> {
  const entries = listChangedRows(changedRows, entryTable);
  const transactions = listChangedRows(changedRows, cashTransactionTable);
  const entryIds = uniq([
    ...entries.map(({ id }) => id),
    ...compact(transactions.map(({ entryId }) => entryId)),
  ]);
  if (entryIds.length === 0) {
    return;
  }

  await database.write('entries', UPDATE_SETTLED_AMOUNTS, { entryIds: JSON.stringify(entryIds) });
  await updateMany(database, {
    tableName: 'entries',
    columns: ['searchText'],
    rows: entries.map(({ id, description, counterparty, activity }) => ({
      id,
      searchText: normalizeText(compact([description, counterparty, activity]).join('|')),
    })),
  });
}
