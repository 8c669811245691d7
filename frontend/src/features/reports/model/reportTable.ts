import type { RouteLink } from '@/navigation/routes';

import { FORMATS, type ReportValue, type ValueFormat } from './valueFormat';

/**
 * Where a phone shows the column in a row. Exports hold every column, in order.
 * - `section`, `sectionDetail`: in the label above each run of rows with the same `section`.
 * - `tag`: on the ear tag at the left, or in the title when it is too long for that.
 * - `title`, `subtitle`: joined with the others of that role. In a subtitle a number has its header.
 * - `value`: the row's figure, at the right. Any further one joins the `caption` below it.
 * - `namedValue`: a `value` whose header is its caption.
 * - `detail`: in a grid below, under its header.
 * - `term`: a `detail` that is part of a sum, and is hidden when it is 0.
 * - `exportOnly`: nowhere.
 */
export type ColumnRole =
  | 'section'
  | 'sectionDetail'
  | 'tag'
  | 'title'
  | 'subtitle'
  | 'value'
  | 'namedValue'
  | 'caption'
  | 'detail'
  | 'term'
  | 'exportOnly';

export interface ReportColumn {
  role: ColumnRole;
  header: string;
  format: ValueFormat;
}

export interface ReportRow {
  values: ReportValue[];
  link: RouteLink | null;
}

export interface ReportTable {
  title: string;
  columns: ReportColumn[];
  rows: ReportRow[];
}

export interface ColumnDefinition<Item> extends ReportColumn {
  getValue: (item: Item) => ReportValue;
}

export function defineColumn<Item>(
  role: ColumnRole,
  header: string,
  getValue: (item: Item) => ReportValue,
  format: ValueFormat = FORMATS.text,
): ColumnDefinition<Item> {
  return { role, header, getValue, format };
}

interface TableDefinition<Item> {
  title: string;
  columns: readonly ColumnDefinition<Item>[];
  /** The screen that the row opens, for a user who may see it. */
  getLink?: (item: Item) => RouteLink | null;
}

export function buildTable<Item>(
  items: readonly Item[],
  { title, columns, getLink }: TableDefinition<NoInfer<Item>>,
): ReportTable {
  return {
    title,
    columns: columns.map(({ role, header, format }) => ({ role, header, format })),
    rows: items.map((item) => ({
      values: columns.map((column) => column.getValue(item)),
      link: getLink?.(item) ?? null,
    })),
  };
}
