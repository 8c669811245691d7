import { RuleError } from '@aboio/domain/errors';
import { isCategoryOfSex, SEXES } from '@aboio/domain/herd';
import { canEditHerd } from '@aboio/domain/access';
import type { RegisterAction } from '@aboio/domain/voice';
import { weighingTable, weightKgSchema } from '@aboio/domain/weight';

import { buildCreate } from '@/database/changes';
import { getFarm, getFarmToday } from '@/database/farms';
import { saveChanges } from '@/database/saveChanges';
import { findOnlyOccupancy } from '@/features/herd/repositories/occupancyRepository';
import { deleteAnimals } from '@/features/herd/services/deleteAnimals';
import {
  type AnimalRegistration,
  buildAnimalRegistration,
} from '@/features/herd/services/registerAnimal';
import { formatKg, joinDetails, t } from '@/i18n';

import { formatTraits, joinSpokenParts } from '../labels';
import { listAnimalsBySpokenTag } from '../repositories/spokenTagRepository';
import type { CommandPlan, PlanContext } from './commandPlan';
import { resolveBirth } from './resolveBirth';
import { resolveName } from './resolveReferences';

function getRequiredFields({
  tag,
  category,
  sex: spokenSex,
}: RegisterAction): Pick<AnimalRegistration, 'tag' | 'category' | 'sex'> {
  if (tag === undefined) {
    throw new RuleError('voice_new_tag_required');
  }
  if (category === undefined) {
    throw new RuleError('voice_category_required');
  }
  const possibleSexes = SEXES.filter((candidate) => isCategoryOfSex(category, candidate));
  const sex = spokenSex ?? (possibleSexes.length === 1 ? possibleSexes[0] : undefined);
  if (sex === undefined) {
    throw new RuleError('voice_sex_required');
  }
  return { tag, category, sex };
}

/** Saves the animal and its first weighing, with source `voice`, as one action. */
async function saveRegistration(
  context: PlanContext,
  { weightKg, ...registration }: AnimalRegistration,
): Promise<string> {
  const [animal] = await saveChanges(context, async (scope) => {
    const changes = await buildAnimalRegistration(scope, registration);
    if (weightKg) {
      const time = { date: await getFarmToday(scope), recordedAt: scope.clock.now().toISOString() };
      const animalId = changes[0].rowId;
      changes.push(buildCreate(weighingTable, { ...time, animalId, weightKg, source: 'voice' }));
    }
    return changes;
  });
  return animal.rowId;
}

export async function planRegistration(
  context: PlanContext,
  command: RegisterAction,
): Promise<CommandPlan> {
  const fields = getRequiredFields(command);
  const weightKg = weightKgSchema.optional().parse(command.weightKg);
  const breed = await resolveName(context, 'breeds', command.breedName);
  const lot = await resolveName(context, 'lots', command.lotName);
  const occupancy = lot && (await findOnlyOccupancy(context, { lotId: lot.id }));
  const birth = await resolveBirth(context, command);
  const registration: AnimalRegistration = {
    ...birth.fields,
    ...fields,
    ...(breed && { breedId: breed.id }),
    ...(lot && lot.id !== birth.dam?.lotId && { lotId: lot.id, paddockId: occupancy?.paddockId }),
    weightKg,
  };
  // Checks the registration's rules before the read-back. It writes nothing.
  await buildAnimalRegistration(context, registration);
  const similarAnimals = await listAnimalsBySpokenTag(context, fields.tag);
  const { permissions } = await getFarm(context);
  const weight = weightKg !== undefined && formatKg(weightKg);

  return {
    values: joinSpokenParts(
      t('voice.tag', { tag: fields.tag }),
      formatTraits({ ...fields, breedName: breed?.name }),
      birth.text,
      lot?.name,
      weight,
    ),
    detail: joinDetails(
      lot?.name ?? birth.dam?.lotName ?? t('herd.named.lots.none'),
      weight,
      birth.text,
    ),
    warnings: [
      ...birth.warnings,
      ...similarAnimals.map(({ tag }) => t('voice.similarTag', { tag })),
    ],
    async save() {
      const animalIds = [await saveRegistration(context, registration)];
      return canEditHerd(permissions) ? () => deleteAnimals(context, { animalIds }) : null;
    },
  };
}
