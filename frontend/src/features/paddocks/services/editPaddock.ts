import { RuleError } from '@aboio/domain/errors';
import { type Paddock, paddockTable, type Polygon } from '@aboio/domain/herd';
import type { FieldsInput } from '@aboio/domain/tables';

import { buildCreate, buildDelete, buildUpdate, type Change } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { getRow } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';
import { assertUniqueName } from '@/features/herd/services/assertUniqueName';

import { getPaddockDetail } from '../repositories/paddockRepository';

type PaddockFields = FieldsInput<typeof paddockTable>;

interface MeasuredPolygon {
  polygon: Polygon;
  areaHa: number;
}

/** Resolves with the id of the paddock. */
export async function createPaddock(context: FarmContext, fields: PaddockFields): Promise<string> {
  const [change] = await saveChanges(context, async (scope) => {
    await assertUniqueName(scope, 'paddocks', fields.name);
    return [buildCreate(paddockTable, fields)];
  });
  return change.rowId;
}

export async function updatePaddock(
  context: FarmContext,
  { paddockId, ...fields }: { paddockId: string } & Partial<PaddockFields>,
): Promise<void> {
  await saveChanges(context, async (scope) => {
    if (fields.name !== undefined) {
      await assertUniqueName(scope, 'paddocks', fields.name, paddockId);
    }
    return [buildUpdate(paddockTable, paddockId, fields)];
  });
}

export async function deletePaddock(
  context: FarmContext,
  { paddockId }: { paddockId: string },
): Promise<void> {
  await saveChanges(context, async (scope) => {
    const { headCount } = await getPaddockDetail(scope, { paddockId });
    if (headCount > 0) {
      throw new RuleError('paddock_has_animals', { headCount });
    }
    return [buildDelete(paddockTable, paddockId)];
  });
}

/** The measured area fills an empty `areaHa` and never replaces an existing one. */
export function buildPolygonUpdate(paddock: Paddock, { polygon, areaHa }: MeasuredPolygon): Change {
  return buildUpdate(paddockTable, paddock.id, { polygon, areaHa: paddock.areaHa ?? areaHa });
}

export async function setPaddockPolygon(
  context: FarmContext,
  { paddockId, ...measuredPolygon }: { paddockId: string } & MeasuredPolygon,
): Promise<void> {
  await saveChanges(context, async (scope) => [
    buildPolygonUpdate(await getRow(scope, paddockTable, paddockId), measuredPolygon),
  ]);
}
