import type { CalendarDate } from '@aboio/domain/calendar';
import { weighingTable } from '@aboio/domain/weight';

import { buildDelete, buildUpdate } from '@/database/changes';
import type { FarmContext } from '@/database/context';
import { getRow } from '@/database/rowReader';
import { saveChanges } from '@/database/saveChanges';
import { getAnimal } from '@/features/herd/repositories/animalRepository';

import { assertPlausibleWeight } from './assertPlausibleWeight';
import { buildWeighing } from './recordWeighing';

/** An absent `weightKg` or `date` keeps its stored value. */
interface WeighingCorrection {
  weighingId: string;
  weightKg?: number;
  date?: CalendarDate;
  isChangeConfirmed?: boolean;
}

/** A weighing's date is immutable, so another date replaces the row, in one action. */
export async function correctWeighing(
  context: FarmContext,
  correction: WeighingCorrection,
): Promise<void> {
  await saveChanges(context, async (scope) => {
    const weighing = await getRow(scope, weighingTable, correction.weighingId);
    const { weightKg = weighing.weightKg, date = weighing.date, isChangeConfirmed } = correction;
    if (weightKg === weighing.weightKg && date === weighing.date) {
      return [];
    }

    const { id: animalId } = await getAnimal(scope, weighing.animalId);
    const source = weightKg === weighing.weightKg ? weighing.source : 'manual';
    const input = { animalId, weightKg, date, isChangeConfirmed, replacedWeighingId: weighing.id };
    if (date === weighing.date) {
      await assertPlausibleWeight(scope, input);
      return [buildUpdate(weighingTable, weighing.id, { weightKg, source })];
    }
    return [
      buildDelete(weighingTable, weighing.id),
      await buildWeighing(scope, { ...input, source, sessionId: weighing.sessionId ?? undefined }),
    ];
  });
}
