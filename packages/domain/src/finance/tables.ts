import type { TableDefinition } from '../tables/index.ts';
import { financialAccountTable } from './account.ts';
import { cashTransactionTable } from './cashTransaction.ts';
import { costCentreTable } from './costCentre.ts';
import { entryTable } from './entry.ts';
import { tradeMovementTable, tradeTable } from './trade.ts';

export const FINANCE_TABLES: readonly TableDefinition[] = [
  financialAccountTable,
  costCentreTable,
  tradeTable,
  tradeMovementTable,
  entryTable,
  cashTransactionTable,
];
