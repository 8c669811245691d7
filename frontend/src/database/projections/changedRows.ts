import type { RowsByTable } from '@aboio/domain/sync';
import type { RowOf, TableDefinition } from '@aboio/domain/tables';

export function listChangedRows<Table extends TableDefinition>(
  changedRows: RowsByTable,
  table: Table,
): RowOf<Table>[] {
  // The write path or the server validated these rows against `table.fields`.
  return (changedRows[table.name] ?? []) as RowOf<Table>[];
}
