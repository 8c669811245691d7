import { addCalendarDays, calendarDateSchema } from '@aboio/domain/calendar';
import type { DailyWeight } from '@aboio/domain/weight';
import type { Pair } from '@aboio/domain/weighingSessions';
import { z } from 'zod';

import type { FarmContext, FarmScope } from '@/database/context';
import {
  type AnimalSummary,
  findAnimal,
  findAnimalByEid,
} from '@/features/herd/repositories/animalRepository';
import { findWeightAsOf } from '@/features/weighing/repositories/weighingRepository';

import { listWeighingsOfAnimal } from './sessionWeighingRepository';

const identitySchema = z.object({
  /** The EID, or the row id of an animal with no EID. Registering an EID does not change it. */
  id: z.string(),
  /** Null while the EID is unknown. */
  animalId: z.string().nullable(),
  /** The date on which the animal was at the chute. */
  date: calendarDateSchema,
});
const storedPairsSchema = z.array(z.object({ animal: identitySchema, weightKg: z.number() }));

type ChuteIdentity = z.infer<typeof identitySchema>;

export interface ChuteAnimal extends ChuteIdentity {
  record: AnimalSummary | null;
  /** The last daily weight before `date`. */
  previousWeight: DailyWeight | null;
  /** Set when the animal has already been weighed in this session. */
  sessionWeightKg: number | null;
}

export async function getChuteAnimal(
  scope: FarmScope,
  sessionId: string,
  { id, animalId, date }: ChuteIdentity,
): Promise<ChuteAnimal> {
  const record = await (animalId === null
    ? findAnimalByEid(scope, id)
    : findAnimal(scope, animalId));
  if (!record) {
    return { id, animalId: null, date, record, previousWeight: null, sessionWeightKg: null };
  }
  const [sessionWeighing] = await listWeighingsOfAnimal(scope, { sessionId, animalId: record.id });
  return {
    id,
    animalId: record.id,
    date,
    record,
    previousWeight: await findWeightAsOf(scope, record.id, addCalendarDays(date, -1)),
    sessionWeightKg: sessionWeighing?.weightKg ?? null,
  };
}

export async function loadUnsavedPairs(
  scope: FarmScope,
  sessionId: string,
): Promise<Pair<ChuteAnimal>[]> {
  const row = await scope.database.getFirst<{ pairs: string }>(
    'SELECT pairs FROM unsavedPairs WHERE sessionId = :sessionId',
    { sessionId },
  );
  const pairs = row ? storedPairsSchema.parse(JSON.parse(row.pairs)) : [];
  return Promise.all(
    pairs.map(async ({ animal, weightKg }) => ({
      animal: await getChuteAnimal(scope, sessionId, animal),
      weightKg,
    })),
  );
}

export function storeUnsavedPairs(
  { database, farmId }: FarmContext,
  sessionId: string,
  pairs: readonly Pair<ChuteAnimal>[],
): Promise<void> {
  return database.transact((transaction) =>
    transaction.write(
      'unsavedPairs',
      `INSERT OR REPLACE INTO unsavedPairs (sessionId, farmId, pairs)
       VALUES (:sessionId, :farmId, :pairs)`,
      { sessionId, farmId, pairs: JSON.stringify(storedPairsSchema.parse(pairs)) },
    ),
  );
}
