import type { TableDefinition } from '@aboio/domain/tables';
import type { z } from 'zod';

import type { IconName } from '@/components/ui';

interface FieldDescriber<Value = unknown> {
  label: string;
  /** Texts, numbers, dates, booleans and references have a default format. */
  format?(value: Value): string;
}

/** An enum needs `format`, so that none of its values reaches the user. */
type DescriberOf<Value> = [Value, string] extends [string, Value]
  ? FieldDescriber<Value>
  : [Value] extends [string]
    ? Required<FieldDescriber<Value>>
    : FieldDescriber<Value>;

/** How the sync screen words the pending changes and conflicts of one table. */
export interface TableDescriber {
  table: TableDefinition;
  /** The name of one row, such as "Pesagem". */
  label: string;
  icon: IconName;
  /** The fields whose values identify a row to the user. */
  summaryFields: readonly string[];
  fields: Partial<Record<string, FieldDescriber>>;
}

interface DescriberOptions<Row> extends Pick<TableDescriber, 'label' | 'icon'> {
  summaryFields: readonly (keyof Row & string)[];
  fields: { [Field in keyof Row]-?: DescriberOf<NonNullable<Row[Field]>> };
}

export function defineTableDescriber<Table extends TableDefinition>(
  table: Table,
  options: DescriberOptions<z.output<Table['fields']>>,
): TableDescriber {
  return { table, ...options };
}
