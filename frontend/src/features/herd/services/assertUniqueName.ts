import { RuleError } from '@aboio/domain/errors';

import type { FarmScope } from '@/database/context';

import { findSelectableRowByName, type NamedTableName } from '../repositories/nameRepository';

const ERROR_CODES: Record<NamedTableName, string> = {
  breeds: 'breed_name_in_use',
  lots: 'lot_name_in_use',
  paddocks: 'paddock_name_in_use',
};

/** Throws when a selectable row other than `rowId` has `name`. */
export async function assertUniqueName(
  scope: FarmScope,
  tableName: NamedTableName,
  name: string,
  rowId?: string,
): Promise<void> {
  const row = await findSelectableRowByName(scope, tableName, name);
  if (row && row.id !== rowId) {
    throw new RuleError(ERROR_CODES[tableName], { name: row.name });
  }
}
