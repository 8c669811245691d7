import { RuleError } from '@aboio/domain/errors';
import { lotTable } from '@aboio/domain/herd';
import type { FieldsInput } from '@aboio/domain/tables';

import { buildCreate, buildDelete, buildUpdate } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { getRow } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';
import { assertUniqueName } from '@/features/herd/services/assertUniqueName';

import { getLotSummary } from '../repositories/lotRepository';

type LotFields = FieldsInput<typeof lotTable>;

/** Resolves with the id of the lot. */
export async function createLot(context: FarmContext, fields: LotFields): Promise<string> {
  const [change] = await saveChanges(context, async (scope) => {
    await assertUniqueName(scope, 'lots', fields.name);
    return [buildCreate(lotTable, fields)];
  });
  return change.rowId;
}

export async function updateLot(
  context: FarmContext,
  { lotId, ...fields }: { lotId: string } & Partial<LotFields>,
): Promise<void> {
  await saveChanges(context, async (scope) => {
    if (fields.active === false) {
      await assertLotIsEmpty(scope, lotId);
    } else if (fields.active || fields.name !== undefined) {
      // Another lot may have taken the name while this one was inactive.
      const { name } = await getRow(scope, lotTable, lotId);
      await assertUniqueName(scope, 'lots', fields.name ?? name, lotId);
    }
    return [buildUpdate(lotTable, lotId, fields)];
  });
}

export async function deleteLot(context: FarmContext, { lotId }: { lotId: string }): Promise<void> {
  await saveChanges(context, async (scope) => {
    await assertLotIsEmpty(scope, lotId);
    return [buildDelete(lotTable, lotId)];
  });
}

async function assertLotIsEmpty(scope: FarmScope, lotId: string): Promise<void> {
  const { headCount } = await getLotSummary(scope, { lotId });
  if (headCount > 0) {
    throw new RuleError('lot_has_animals', { headCount });
  }
}
