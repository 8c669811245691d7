import {
  deriveMilkingId,
  deriveTankTotalId,
  milkingTable,
  tankTotalTable,
} from '@aboio/domain/milk';
import type { FieldsInput } from '@aboio/domain/tables';

import { buildCreate, buildUpdate } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { assertNotFutureDate } from '@/database/farms';
import { findRow, listRows } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';
import { assertFemale } from '@/features/breeding/services/breedingEvents';
import { assertInHerdOnDate } from '@/features/health/services/assertInHerdOnDate';
import { getAnimal } from '@/features/herd/repositories/animalRepository';
import { MERGED_ANIMAL_IDS_SQL } from '@/features/herd/repositories/animalSql';

/** Sets, corrects or, with a null volume, clears one milking of a cow. */
export async function recordMilking(
  context: FarmContext,
  input: FieldsInput<typeof milkingTable>,
): Promise<void> {
  const { date, shift, volumeLitres } = input;
  await saveChanges(context, async (scope) => {
    const cow = await getAnimal(scope, input.animalId);
    assertFemale(cow);
    await assertNotFutureDate(scope, date);
    await assertInHerdOnDate(scope, [cow.id], date);
    const milkings = await listRows(scope, milkingTable, {
      where: `animalId IN (${MERGED_ANIMAL_IDS_SQL})
        AND date = :date AND shift = :shift`,
      parameters: { animalId: cow.id, date, shift },
    });
    if (milkings.length > 0 || volumeLitres === null) {
      return milkings.map(({ id }) => buildUpdate(milkingTable, id, { volumeLitres }));
    }
    const fields = { animalId: cow.id, date, shift, volumeLitres };
    return [buildCreate(milkingTable, fields, deriveMilkingId(cow.id, date, shift))];
  });
}

/** Sets, corrects or, with a null volume, clears the tank total of a date. */
export async function recordTankTotal(
  context: FarmContext,
  { date, volumeLitres }: FieldsInput<typeof tankTotalTable>,
): Promise<void> {
  await saveChanges(context, async (scope) => {
    await assertNotFutureDate(scope, date);
    const rowId = deriveTankTotalId(scope.farmId, date);
    if (await findRow(scope, tankTotalTable, rowId)) {
      return [buildUpdate(tankTotalTable, rowId, { volumeLitres })];
    }
    return volumeLitres === null
      ? []
      : [buildCreate(tankTotalTable, { date, volumeLitres }, rowId)];
  });
}
