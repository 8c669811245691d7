import { qualifyNumericName } from '@aboio/domain/herd';

import type { FarmScope } from '@/database/context';
import { listNamedRows, type NamedTableName } from '@/features/herd/repositories/nameRepository';
import { t } from '@/i18n';

/** Returns a name, also that of a deleted row. For null it returns a text such as "Sem lote". */
export type NameLookup = (rowId: string | null) => string;

export async function loadNameLookup(
  scope: FarmScope,
  tableName: NamedTableName,
): Promise<NameLookup> {
  const rows = await listNamedRows(scope, tableName);
  const noun = t(`herd.named.${tableName}.label`);
  const names = new Map<string | null, string>(
    rows.map(({ id, name }) => [id, qualifyNumericName(noun, name)]),
  );
  const unassignedName = t(`herd.named.${tableName}.none`);
  return (rowId) => names.get(rowId) ?? unassignedName;
}
