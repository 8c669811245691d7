import type { SyncOperation } from '@aboio/domain/sync';
import type { Fields, SyncedRow } from '@aboio/domain/tables';
import { isEqual, partition, pick, pickBy } from 'es-toolkit';

export interface SavedOperation extends SyncOperation {
  /** The row as the phone showed it, and the values that the user's abandoned edits had replaced. */
  seenValues: Fields[];
}

/** What one phone's user has saved, kept apart from the app's own op log. */
export class SaveLog {
  /** The ops that the phone must deliver. */
  operations: SavedOperation[] = [];
  /** The ops that the user discarded, or that were on the phone when it was wiped. */
  readonly abandonedOperations: SavedOperation[] = [];
  /** Other phones' writes that this phone showed at a restore, and therefore must return. */
  heldOperations: SavedOperation[] = [];

  recordHeldWrites(operations: SavedOperation[], shownRows: Map<string, SyncedRow>): void {
    for (const operation of operations) {
      const row = shownRows.get(operation.rowId);
      if (row && (row.deletedAt !== null) === (operation.op === 'delete')) {
        const payload = pickBy(operation.payload, (value, field) => isEqual(row[field], value));
        this.heldOperations.push({ ...operation, payload });
      }
    }
  }

  recordDiscard(discardedOperations: SyncOperation[]): void {
    this.abandonOperations(discardedOperations.map(({ id }) => id));
    this.heldOperations = this.heldOperations.filter(({ rowId }) =>
      discardedOperations.every((operation) => operation.rowId !== rowId),
    );
  }

  recordWipe(): void {
    this.operations.forEach(({ id }) => this.abandonOperations([id]));
    this.heldOperations = [];
  }

  private abandonOperations(operationIds: string[]): void {
    const [abandoned, kept] = partition(this.operations, ({ id }) => operationIds.includes(id));
    this.operations = kept;
    this.abandonedOperations.push(...abandoned);
    for (const { rowId, sequence, payload, seenValues } of abandoned) {
      const replacedValues = seenValues.map((values) => pick(values, Object.keys(payload)));
      kept
        .filter((operation) => operation.rowId === rowId && operation.sequence > sequence)
        .forEach((operation) => operation.seenValues.push(...replacedValues));
    }
  }
}
