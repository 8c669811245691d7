import { RuleError } from '@aboio/domain/errors';
import { costCentreTable } from '@aboio/domain/finance';
import type { FieldsInput } from '@aboio/domain/tables';

import { buildCreate, buildDelete, buildUpdate } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { saveChanges } from '@/database/saveChanges';

import { isCostCentreInUse, listCostCentreNodes } from '../repositories/costCentreRepository';

type CostCentreInput = FieldsInput<typeof costCentreTable>;

/** Resolves with the id of the centre. */
export async function createCostCentre(
  context: FarmContext,
  { newId, ...input }: CostCentreInput & { newId?: string },
): Promise<string> {
  const [change] = await saveChanges(context, () => [buildCreate(costCentreTable, input, newId)]);
  return change.rowId;
}

export async function updateCostCentre(
  context: FarmContext,
  { costCentreId, fields }: { costCentreId: string; fields: Partial<CostCentreInput> },
): Promise<void> {
  await saveChanges(context, async (scope) => {
    const node = (await listCostCentreNodes(scope)).find(({ id }) => id === costCentreId);
    if (fields.parentId && node?.subtreeIds.includes(fields.parentId)) {
      throw new RuleError('cost_centre_cycle', { costCentreId, parentId: fields.parentId });
    }
    return [buildUpdate(costCentreTable, costCentreId, fields)];
  });
}

/** Archives a centre that is in use, and deletes any other. */
export async function removeCostCentre(
  context: FarmContext,
  { costCentreId }: { costCentreId: string },
): Promise<void> {
  await saveChanges(context, async (scope) => [
    (await isCostCentreInUse(scope, { costCentreId }))
      ? buildUpdate(costCentreTable, costCentreId, { isArchived: true })
      : buildDelete(costCentreTable, costCentreId),
  ]);
}
