import { RuleError } from '@aboio/domain/errors';
import { findMatchingNames } from '@aboio/domain/voice';

import { formatAnimalLabel } from '@/features/herd/labels';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';
import {
  listSelectableRows,
  type NamedRow,
  type NamedTableName,
} from '@/features/herd/repositories/nameRepository';
import { formatKg, joinDetails } from '@/i18n';

import { formatTraits } from '../labels';
import { listAnimalsBySpokenTag } from '../repositories/spokenTagRepository';
import type { PlanContext } from './commandPlan';

export interface Choice {
  id: string;
  label: string;
  detail?: string;
}

export class AmbiguityError extends RuleError {
  constructor(readonly choices: Choice[]) {
    super('voice_ambiguous', { choiceCount: choices.length });
  }
}

function selectMatch<Row extends { id: string }>(
  { chosenIds }: PlanContext,
  matches: Row[],
  createChoice: (row: Row) => Choice,
): Row | undefined {
  const chosenRow = matches.find(({ id }) => chosenIds.includes(id));
  if (!chosenRow && matches.length > 1) {
    throw new AmbiguityError(matches.map(createChoice));
  }
  return chosenRow ?? matches[0];
}

function createAnimalChoice(animal: AnimalSummary): Choice {
  const { id, lotName, lastWeightKg } = animal;
  const detail = joinDetails(
    formatTraits(animal),
    lotName,
    lastWeightKg !== null && formatKg(lastWeightKg),
  );
  return { id, label: formatAnimalLabel(animal), detail };
}

export async function resolveAnimal(
  context: PlanContext,
  tag: string | undefined,
): Promise<AnimalSummary> {
  if (tag === undefined) {
    throw new RuleError('voice_tag_required');
  }
  const matches = await listAnimalsBySpokenTag(context, tag);
  const activeMatches = matches.filter(({ status }) => status === 'active');
  const animal = selectMatch(context, activeMatches, createAnimalChoice);
  if (!animal) {
    throw new RuleError(matches.length > 0 ? 'movement_eid_inactive' : 'voice_tag_unknown', {
      tag,
    });
  }
  return animal;
}

/** Resolves with undefined only when `spokenName` is undefined. */
export async function resolveName(
  context: PlanContext,
  tableName: NamedTableName,
  spokenName: string | undefined,
): Promise<NamedRow | undefined> {
  if (spokenName === undefined) {
    return undefined;
  }
  const rows = await listSelectableRows(context, tableName);
  const names = findMatchingNames(
    spokenName,
    rows.map(({ name }) => name),
  );
  const matches = rows.filter(({ name }) => names.includes(name));
  const row = selectMatch(context, matches, ({ id, name }) => ({ id, label: name }));
  if (!row) {
    throw new RuleError(`voice_${tableName}_unknown`, { name: spokenName });
  }
  return row;
}
