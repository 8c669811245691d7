import { breedTable, type LotPurpose, lotTable, paddockTable } from '@aboio/domain/herd';

import { buildCreate, type Change } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { transactFarm } from '@/database/farmTransaction';
import { writeChangeGroups } from '@/database/saveChanges';

import { findSelectableRowByName, type NamedTableName } from '../repositories/nameRepository';

interface NamedRowInput {
  tableName: NamedTableName;
  name: string;
  /** For a lot. */
  purpose?: LotPurpose;
}

function buildNamedRow({ tableName, name, purpose = 'outro' }: NamedRowInput): Change {
  switch (tableName) {
    case 'lots':
      return buildCreate(lotTable, { name, purpose });
    case 'paddocks':
      return buildCreate(paddockTable, { name });
    case 'breeds':
      return buildCreate(breedTable, { name });
  }
}

/** Resolves with the id of the lot, paddock or breed named `input.name`. */
export function findOrCreateNamedRow(context: FarmContext, input: NamedRowInput): Promise<string> {
  return transactFarm(context, async (scope) => {
    const existingRow = await findSelectableRowByName(scope, input.tableName, input.name);
    if (existingRow) {
      return existingRow.id;
    }
    const change = buildNamedRow(input);
    await writeChangeGroups(scope, [[change]]);
    return change.rowId;
  });
}
