import { RuleError } from '@aboio/domain/errors';
import type { MoveAction } from '@aboio/domain/voice';
import { compact } from 'es-toolkit';

import { getFarmToday } from '@/database/farms';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';
import type { MovementDraft } from '@/features/movements/movementDraft';
import { listMovableAnimalIds } from '@/features/movements/repositories/draftRepository';
import { assertValidDraft } from '@/features/movements/services/assertValidDraft';
import { saveMovementDraft } from '@/features/movements/services/saveMovementDraft';
import { undoMovements } from '@/features/movements/services/undoMovements';
import { joinDetails, t } from '@/i18n';
import { listContributions } from '@/registry/feature';

import { formatTraits, joinSpokenParts } from '../labels';
import type { CommandPlan, PlanContext } from './commandPlan';
import { resolveAnimal, resolveName } from './resolveReferences';

interface Subject {
  label: string;
  animalIds: string[];
  animal?: AnimalSummary;
}

async function resolveSubject(
  context: PlanContext,
  { tag, lotName }: MoveAction,
): Promise<Subject> {
  if (tag !== undefined) {
    const animal = await resolveAnimal(context, tag);
    return { label: t('voice.tag', { tag: animal.tag }), animalIds: [animal.id], animal };
  }
  const lot = await resolveName(context, 'lots', lotName);
  if (!lot) {
    throw new RuleError('voice_subject_required');
  }
  const animalIds = await listMovableAnimalIds(context, { selection: { lotId: lot.id } });
  const animals = t('herd.animalCount', { count: animalIds.length });
  return { label: t('voice.lot', { animals, name: lot.name }), animalIds };
}

export async function planMovement(
  context: PlanContext,
  command: MoveAction,
): Promise<CommandPlan> {
  const { label, animalIds, animal } = await resolveSubject(context, command);
  const toLot = await resolveName(context, 'lots', command.toLotName);
  const toPaddock = await resolveName(context, 'paddocks', command.toPaddockName);
  if (!toLot && !toPaddock) {
    throw new RuleError('voice_destination_required');
  }
  const draft: MovementDraft = {
    reason: 'transfer',
    date: await getFarmToday(context),
    animalIds,
    toLotId: toLot?.id ?? null,
    toPaddockId: toPaddock?.id ?? null,
    deathCause: null,
    notes: '',
  };
  await assertValidDraft(context, draft);
  const warnings = await Promise.all(
    listContributions(context.features, 'movementWarnings').map((findWarning) =>
      findWarning(context, draft),
    ),
  );

  return {
    values: t('voice.route', {
      subject: label,
      destination: joinSpokenParts(toLot?.name, toPaddock?.name),
    }),
    detail: animal ? joinDetails(formatTraits(animal), animal.lotName, animal.paddockName) : label,
    animal,
    warnings: compact(warnings).map(({ title, message }) => `${title}. ${message}`),
    async save() {
      const movementIds = await saveMovementDraft(context, draft);
      return () => undoMovements(context, { movementIds });
    },
  };
}
