import type { ProductKind, Treatment } from '@aboio/domain/health';

import type { FarmScope } from '@/database/context';
import { createOffsetPage, type Page } from '@/database/paging';
import { listAnimalsByIds } from '@/features/herd/repositories/animalListRepository';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';

import { FROM_DOSES_BY_ANIMAL } from './doseSql';

const PAGE_SIZE = 30;

export interface TreatmentFacts extends Pick<
  Treatment,
  | 'id'
  | 'createdAt'
  | 'date'
  | 'dose'
  | 'doseUnit'
  | 'meatWithdrawalDays'
  | 'milkWithdrawalDays'
  | 'nextDoseDate'
  | 'sessionId'
  | 'notes'
> {
  /** Null until the product has been pulled. */
  productName: string | null;
  productKind: ProductKind | null;
}

export interface TreatmentSummary extends TreatmentFacts {
  headCount: number;
  /** The tag of one of its animals. */
  tag: string | null;
}

export const TREATMENT_COLUMNS = `treatments.id, treatments.createdAt, dose, treatments.doseUnit,
  treatments.meatWithdrawalDays, treatments.milkWithdrawalDays, nextDoseDate, sessionId,
  treatments.notes, products.name AS productName, products.kind AS productKind`;

const SELECT_SUMMARIES = `
  SELECT ${TREATMENT_COLUMNS}, treatments.date,
    (SELECT count(*) FROM treatmentAnimals WHERE treatmentId = treatments.id) AS headCount,
    (
      SELECT survivor.tag
      FROM treatmentAnimals
      CROSS JOIN animals AS member ON member.id = animalId
      CROSS JOIN animals AS survivor ON survivor.id = member.survivorId
      WHERE treatmentId = treatments.id
    ) AS tag
  FROM treatments
  LEFT JOIN healthProducts AS products ON products.id = treatments.productId
  WHERE treatments.farmId = :farmId AND treatments.deletedAt IS NULL
    AND NOT EXISTS (
      SELECT 1 FROM weighingSessions WHERE id = treatments.sessionId AND deletedAt IS NOT NULL
    )`;

export async function listTreatments(
  { database, farmId }: FarmScope,
  _args: object,
  cursor: number | null,
): Promise<Page<TreatmentSummary>> {
  const offset = cursor ?? 0;
  const items = await database.getAll<TreatmentSummary>(
    `${SELECT_SUMMARIES}
     ORDER BY treatments.date DESC, treatments.id DESC
     LIMIT :limit OFFSET :offset`,
    { farmId, limit: PAGE_SIZE, offset },
  );
  return createOffsetPage(items, PAGE_SIZE, offset);
}

export function listSessionTreatments(
  { database, farmId }: FarmScope,
  { sessionId }: { sessionId: string },
): Promise<TreatmentSummary[]> {
  return database.getAll(`${SELECT_SUMMARIES} AND sessionId = :sessionId ORDER BY treatments.id`, {
    farmId,
    sessionId,
  });
}

export async function findTreatmentDetail(
  scope: FarmScope,
  { treatmentId }: { treatmentId: string },
): Promise<{ treatment: TreatmentSummary; animals: AnimalSummary[] } | null> {
  const { database, farmId } = scope;
  const treatment = await database.getFirst<TreatmentSummary>(
    `${SELECT_SUMMARIES} AND treatments.id = :treatmentId`,
    { farmId, treatmentId },
  );
  const entries = await database.getAll<{ animalId: string }>(
    'SELECT animalId FROM treatmentAnimals WHERE treatmentId = :treatmentId',
    { treatmentId },
  );
  const animalIds = entries.map(({ animalId }) => animalId);
  return treatment && { treatment, animals: await listAnimalsByIds(scope, { animalIds }) };
}

/** Each `date` is the one on which this animal received the treatment. */
export function listAnimalTreatments(
  { database, farmId }: FarmScope,
  animalId: string,
): Promise<TreatmentFacts[]> {
  return database.getAll(
    `SELECT ${TREATMENT_COLUMNS}, max(doses.date) AS date
     ${FROM_DOSES_BY_ANIMAL}
     WHERE animals.id = :animalId AND treatments.farmId = :farmId
     GROUP BY treatments.id`,
    { farmId, animalId },
  );
}
