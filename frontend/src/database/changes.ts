import { createId, isDerivedId } from '@aboio/domain/ids';
import type {
  Fields,
  FieldsInput,
  RowMetadata,
  TableDefinition,
  WriteKind,
} from '@aboio/domain/tables';

/** One row's part in a user action. Nothing is written until `saveChanges` receives it. */
export interface Change {
  kind: WriteKind;
  table: TableDefinition;
  rowId: string;
  fields: Fields;
  /** Allows a delete of a row that is already deleted. */
  isRepeated?: boolean;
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

/**
 * For an action that replaces the deleted ones among `rows`. Until such a row is pulled, another
 * phone's row may have its derived id. The server then skips this delete, and the action with it.
 */
export function buildRepeatedDeletes(
  table: TableDefinition,
  rows: readonly RowMetadata[],
): Change[] {
  return rows
    .filter(({ id, version, deletedAt }) => deletedAt !== null && version === 0 && isDerivedId(id))
    .map(({ id }) => ({ ...buildDelete(table, id), isRepeated: true }));
}
