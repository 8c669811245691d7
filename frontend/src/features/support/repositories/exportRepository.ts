import type { RowOf, TableDefinition } from '@aboio/domain/tables';

import type { FarmScope } from '@/database/context';
import { listRows, type RowQuery } from '@/database/rowReader';

const PAGE_ROW_COUNT = 1000;

export async function countRows(
  { database, farmId }: FarmScope,
  tableName: string,
): Promise<number> {
  const { rowCount } = await database.getOne<{ rowCount: number }>(
    `SELECT COUNT(*) AS rowCount FROM ${tableName} WHERE farmId = :farmId AND deletedAt IS NULL`,
    { farmId },
  );
  return rowCount;
}

/** Reads the whole table in id order, and never holds more than one page of it. */
export async function forEachPage<Table extends TableDefinition>(
  scope: FarmScope,
  table: Table,
  options: Pick<RowQuery, 'includeDeleted'>,
  onPage: (rows: RowOf<Table>[]) => Promise<void> | void,
): Promise<void> {
  let afterId: string | undefined = '';
  while (afterId !== undefined) {
    const rows: RowOf<Table>[] = await listRows(scope, table, {
      ...options,
      where: 'id > :afterId',
      parameters: { afterId },
      limit: PAGE_ROW_COUNT,
    });
    await onPage(rows);
    afterId = rows[PAGE_ROW_COUNT - 1]?.id;
  }
}
