import { createId } from '@aboio/domain/ids';
import type { Fields, FieldsInput, TableDefinition, WriteKind } from '@aboio/domain/tables';

/** One row's part in a user action. Nothing is written until `saveChanges` receives it. */
export interface Change {
  kind: WriteKind;
  table: TableDefinition;
  rowId: string;
  fields: Fields;
}

export function buildCreate<Table extends TableDefinition>(
  table: Table,
  fields: FieldsInput<Table>,
  rowId: string = createId(),
): Change {
  return { kind: 'create', table, rowId, fields };
}

/** Fields that are undefined or equal to their stored value are left out of the op. */
export function buildUpdate<Table extends TableDefinition>(
  table: Table,
  rowId: string,
  fields: Partial<FieldsInput<Table>>,
): Change {
  return { kind: 'update', table, rowId, fields };
}

export function buildDelete(table: TableDefinition, rowId: string): Change {
  return { kind: 'delete', table, rowId, fields: {} };
}
