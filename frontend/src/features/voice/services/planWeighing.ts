import { countDaysBetween } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import type { WeighAction } from '@aboio/domain/voice';
import {
  calculateWeightChangePercent,
  requiresWeightConfirmation,
  weightKgSchema,
} from '@aboio/domain/weight';

import { getFarmToday } from '@/database/farms';
import { findWeightAsOf } from '@/features/weighing/repositories/weighingRepository';
import { deleteWeighing } from '@/features/weighing/services/deleteWeighing';
import { recordWeighing } from '@/features/weighing/services/recordWeighing';
import { formatKg, formatPercent, formatSigned, joinDetails, t } from '@/i18n';

import { formatTraits, joinSpokenParts } from '../labels';
import type { CommandPlan, PlanContext } from './commandPlan';
import { resolveAnimal } from './resolveReferences';

function listWeightWarnings(lastWeightKg: number, weightKg: number): string[] {
  if (!requiresWeightConfirmation(lastWeightKg, weightKg)) {
    return [];
  }
  const changePercent = calculateWeightChangePercent(lastWeightKg, weightKg);
  return [
    t(`weighing.confirmation.${changePercent > 0 ? 'increase' : 'decrease'}`, {
      percent: formatPercent(Math.abs(changePercent)),
      lastWeight: formatKg(lastWeightKg),
    }),
  ];
}

export async function planWeighing(
  context: PlanContext,
  command: WeighAction,
): Promise<CommandPlan> {
  const animal = await resolveAnimal(context, command.tag);
  if (command.weightKg === undefined) {
    throw new RuleError('voice_weight_required');
  }
  const weightKg = weightKgSchema.parse(command.weightKg);
  const today = await getFarmToday(context);
  const lastWeight = await findWeightAsOf(context, animal.id, today);
  const warnings = lastWeight ? listWeightWarnings(lastWeight.weightKg, weightKg) : [];
  const gain =
    lastWeight &&
    t('voice.gain', {
      gain: formatSigned(weightKg - lastWeight.weightKg, formatKg),
      count: countDaysBetween(lastWeight.date, today),
    });

  return {
    values: joinSpokenParts(t('voice.tag', { tag: animal.tag }), formatKg(weightKg)),
    detail: joinDetails(formatTraits(animal), gain),
    animal,
    warnings,
    async save() {
      const weighingId = await recordWeighing(context, {
        animalId: animal.id,
        weightKg,
        source: 'voice',
        isChangeConfirmed: warnings.length > 0,
      });
      return () => deleteWeighing(context, { weighingId });
    },
  };
}
