import type { FarmContext, FarmScope } from './context';
import type { Transaction } from './Database';

export interface FarmTransaction extends FarmScope {
  database: Transaction;
  /** Writes leave daily weights and placements stale, until `rebuildAnimalHistories` is called. */
  defersAnimalHistories?: boolean;
}

export function transactFarm<Result>(
  context: FarmContext,
  work: (scope: FarmTransaction) => Promise<Result>,
): Promise<Result> {
  return context.database.transact((database) => work({ ...context, database }));
}
