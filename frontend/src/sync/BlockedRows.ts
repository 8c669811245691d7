import { getWriteKind, listUsedRowIds, type SyncOperation } from '@aboio/domain/sync';

/** The rows that the server lacks because the group that creates them was not applied. */
export class BlockedRows {
  private readonly rowIds = new Set<string>();

  addRowsCreatedBy(group: readonly SyncOperation[]): void {
    group
      .filter((operation) => getWriteKind(operation) === 'create')
      .forEach((operation) => this.rowIds.add(operation.rowId));
  }

  areUsedBy(group: readonly SyncOperation[]): boolean {
    return (
      this.rowIds.size > 0 && group.flatMap(listUsedRowIds).some((rowId) => this.rowIds.has(rowId))
    );
  }
}
