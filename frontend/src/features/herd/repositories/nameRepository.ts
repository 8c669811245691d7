import { compareNaturally, normalizeText } from '@aboio/domain/text';

import type { FarmScope } from '@/database/context';

export type NamedTableName = 'lots' | 'paddocks' | 'breeds';

export interface NamedRow {
  id: string;
  name: string;
  /** False for a deleted row and an inactive lot, which keep their names in history. */
  isSelectable: boolean;
}

/** Returns every row in natural order, deleted ones included. */
export async function listNamedRows(
  { database, farmId }: FarmScope,
  tableName: NamedTableName,
): Promise<NamedRow[]> {
  const rows = await database.getAll<{ id: string; name: string; isSelectable: number }>(
    `SELECT id, name, deletedAt IS NULL ${tableName === 'lots' ? 'AND active' : ''} AS isSelectable
     FROM ${tableName}
     WHERE farmId = :farmId`,
    { farmId },
  );
  return rows
    .map((row) => ({ ...row, isSelectable: row.isSelectable === 1 }))
    .sort((left, right) => compareNaturally(left.name, right.name));
}

export async function listSelectableRows(
  scope: FarmScope,
  tableName: NamedTableName,
): Promise<NamedRow[]> {
  return (await listNamedRows(scope, tableName)).filter((row) => row.isSelectable);
}

/** Ignores case, accents and extra spaces. */
export async function findSelectableRowByName(
  scope: FarmScope,
  tableName: NamedTableName,
  name: string,
): Promise<NamedRow | null> {
  const rows = await listSelectableRows(scope, tableName);
  const nameKey = normalizeText(name);
  return rows.find((row) => normalizeText(row.name) === nameKey) ?? null;
}
