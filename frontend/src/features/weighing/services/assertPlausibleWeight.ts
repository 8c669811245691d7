import type { CalendarDate } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { requiresWeightConfirmation, weightKgSchema } from '@aboio/domain/weight';

import type { FarmScope } from '@/database/context';

import { findWeightAsOf } from '../repositories/weighingRepository';

export interface WeightInput {
  animalId: string;
  weightKg: number;
  /** True once the user has confirmed a change of more than 30% from the last weight. */
  isChangeConfirmed?: boolean;
  /** The weighing being corrected, which does not count as the last weight. */
  replacedWeighingId?: string;
}

export async function assertPlausibleWeight(
  scope: FarmScope,
  input: WeightInput & { date: CalendarDate },
): Promise<void> {
  const { animalId, weightKg, date, isChangeConfirmed, replacedWeighingId } = input;
  if (!weightKgSchema.safeParse(weightKg).success) {
    throw new RuleError('weight_out_of_range', { field: 'weightKg', weightKg });
  }
  const lastWeight = await findWeightAsOf(scope, animalId, date, replacedWeighingId);
  if (
    lastWeight &&
    !isChangeConfirmed &&
    requiresWeightConfirmation(lastWeight.weightKg, weightKg)
  ) {
    throw new RuleError('weight_change_unconfirmed', {
      lastWeightKg: lastWeight.weightKg,
      weightKg,
    });
  }
}
