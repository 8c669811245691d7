import { getDateInTimeZone, type Instant } from '@aboio/domain/calendar';
import { RuleError } from '@aboio/domain/errors';
import { createId } from '@aboio/domain/ids';
import {
  hasRequiredTarget,
  isValidOutcome,
  type ReadingOutcome,
  readingTable,
  type ReadingTarget,
  type ReadingType,
} from '@aboio/domain/readings';

import { buildCreate, type Change } from '@/database/changes';
import type { FarmContext, FarmScope } from '@/database/context';
import { getFarm } from '@/database/farms';
import { saveChanges } from '@/database/saveChanges';
import { MAX_ACCURACY_M } from '@/features/paddocks/services/location';

import type { ReadingFix, TargetChoice } from '../readingDraft';
import { linkReadingTarget } from './linkReadingTarget';
import { buildFeedResolution } from './problems';

export interface ReadingInput extends Partial<ReadingOutcome> {
  type: ReadingType;
  target?: TargetChoice;
  notes?: string;
  fix?: ReadingFix | null;
  takenAt?: Instant;
}

export function assertValidOutcome(outcome: ReadingOutcome): void {
  if (!isValidOutcome(outcome)) {
    throw new RuleError('reading_outcome_required', { type: outcome.type });
  }
}

/** Only an animal reading stores its animal. For another type, the animal gives the lot. */
export async function getRequiredTarget(
  scope: FarmScope,
  { type, target: choice = {}, fix = null }: ReadingInput,
): Promise<ReadingTarget> {
  const { animal, lot, paddock } = await linkReadingTarget(scope, { choice, fix });
  const target = {
    animalId: type === 'animal' ? (animal?.id ?? null) : null,
    lotId: lot?.id ?? null,
    paddockId: paddock?.id ?? null,
  };
  if (!hasRequiredTarget({ type, ...target })) {
    const code = type === 'animal' ? 'reading_animal_required' : 'reading_target_required';
    throw new RuleError(code, { type });
  }
  return target;
}

export async function buildReading(
  scope: FarmScope,
  readingId: string,
  input: ReadingInput,
): Promise<Change[]> {
  const {
    type,
    score = null,
    status = null,
    notes,
    takenAt = scope.clock.now().toISOString(),
  } = input;
  assertValidOutcome({ type, score, status });
  const fix = input.fix && input.fix.accuracyM <= MAX_ACCURACY_M ? input.fix : null;
  const target = await getRequiredTarget(scope, { ...input, fix });
  const { timeZone } = await getFarm(scope);
  const date = getDateInTimeZone(new Date(takenAt), timeZone);
  const position = fix && { lat: fix.latitude, lng: fix.longitude, accuracyM: fix.accuracyM };
  const fields = { type, score, status, notes, takenAt, date, ...target, ...position };

  return [
    buildCreate(readingTable, fields, readingId),
    ...(await buildFeedResolution(scope, { ...fields, id: readingId })),
  ];
}

/** Links the lot and paddock that `input.target` leaves out. Resolves with the reading's id. */
export async function recordReading(context: FarmContext, input: ReadingInput): Promise<string> {
  const readingId = createId();
  await saveChanges(context, (scope) => buildReading(scope, readingId, input));
  return readingId;
}
