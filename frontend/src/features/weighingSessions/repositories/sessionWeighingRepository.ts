import { getDraftMovementId, type SessionWeight } from '@aboio/domain/weighingSessions';

import type { FarmScope } from '@/database/context';
import { MERGED_ANIMAL_IDS_SQL } from '@/features/herd/repositories/animalSql';

export interface SessionArgs {
  sessionId: string;
}

export interface SessionWeighing extends SessionWeight {
  weighingId: string;
  animalId: string;
  tag: string;
}

export interface WeightTotals {
  headCount: number;
  averageWeightKg: number | null;
}

/** The session's weighings, each joined to the animal that survives any merge. */
export const FROM_SESSION_WEIGHINGS = `
  FROM weighings
  CROSS JOIN animals AS member ON member.id = weighings.animalId
  CROSS JOIN animals AS survivor ON survivor.id = member.survivorId
  WHERE weighings.sessionId = :sessionId AND weighings.deletedAt IS NULL
    AND survivor.deletedAt IS NULL AND +survivor.farmId = :farmId`;

const WEIGHING_COLUMNS = `
  weighings.id AS weighingId, survivor.id AS animalId, survivor.tag,
  weighings.weightKg, weighings.date, weighings.recordedAt`;

// With a single MAX, SQLite takes the ungrouped columns from the row that holds the maximum.
const SELECT_LATEST_PER_ANIMAL = `
  SELECT ${WEIGHING_COLUMNS}, MAX(weighings.date || weighings.recordedAt || weighings.id)
  ${FROM_SESSION_WEIGHINGS}
  GROUP BY survivor.id`;

function selectWithGain(selectWeighings: string): string {
  return `
    SELECT weighed.weighingId, weighed.animalId, weighed.tag, weighed.weightKg,
      weighed.weightKg - earlier.weightKg AS gainKg,
      julianday(weighed.date) - julianday(earlier.date) AS dayCount
    FROM (${selectWeighings}) AS weighed
    LEFT JOIN dailyWeights AS earlier
      ON earlier.animalId = weighed.animalId
      AND earlier.date = (
        SELECT MAX(date) FROM dailyWeights WHERE animalId = weighed.animalId AND date < weighed.date
      )
    ORDER BY weighed.recordedAt DESC, weighed.weighingId DESC`;
}

/** Returns each animal's last weighing in the session, newest first. */
export function listSessionWeighings(
  { database, farmId }: FarmScope,
  { sessionId }: SessionArgs,
): Promise<SessionWeighing[]> {
  return database.getAll(selectWithGain(SELECT_LATEST_PER_ANIMAL), { farmId, sessionId });
}

/** Includes the weighings that a repeat has superseded. */
export async function listWeighingIds(
  { database, farmId }: FarmScope,
  { sessionId }: SessionArgs,
): Promise<string[]> {
  const rows = await database.getAll<{ id: string }>(
    `SELECT weighings.id ${FROM_SESSION_WEIGHINGS}`,
    { farmId, sessionId },
  );
  return rows.map(({ id }) => id);
}

export function getWeightTotals(
  { database, farmId }: FarmScope,
  { sessionId }: SessionArgs,
): Promise<WeightTotals> {
  return database.getOne(
    `SELECT COUNT(*) AS headCount, AVG(weightKg) AS averageWeightKg
     FROM (${SELECT_LATEST_PER_ANIMAL})`,
    { farmId, sessionId },
  );
}

/** Ignores other members' weighings, so that undo never removes a colleague's. */
export function findOwnLastWeighing(
  { database, farmId, userId }: FarmScope,
  { sessionId }: SessionArgs,
): Promise<SessionWeighing | null> {
  return database.getFirst(
    selectWithGain(
      `SELECT ${WEIGHING_COLUMNS} ${FROM_SESSION_WEIGHINGS} AND weighings.createdBy = :userId
       ORDER BY weighings.recordedAt DESC, weighings.id DESC
       LIMIT 1`,
    ),
    { farmId, sessionId, userId },
  );
}

/** Newest first. */
export function listWeighingsOfAnimal(
  { database }: FarmScope,
  { sessionId, animalId }: SessionArgs & { animalId: string },
): Promise<{ id: string; weightKg: number }[]> {
  // The unary plus makes the planner search the animal's weighings, not the whole session's.
  return database.getAll(
    `SELECT id, weightKg
     FROM weighings
     WHERE animalId IN (${MERGED_ANIMAL_IDS_SQL})
       AND +sessionId = :sessionId AND deletedAt IS NULL
     ORDER BY recordedAt DESC`,
    { sessionId, animalId },
  );
}

/** Returns the lot that the session drafted the animal out of, or null if it has not. */
export async function findLotIdBeforeDraft(
  scope: FarmScope,
  args: SessionArgs & { animalId: string },
): Promise<string | null> {
  const weighings = await listWeighingsOfAnimal(scope, args);
  const movementIds = weighings.map(({ id }) => getDraftMovementId(id));
  const placement = await scope.database.getFirst<{ fromLotId: string | null }>(
    `SELECT fromLotId
     FROM placements
     WHERE animalId = :animalId AND movementId IN (SELECT value FROM json_each(:movementIds))
     ORDER BY position
     LIMIT 1`,
    { animalId: args.animalId, movementIds: JSON.stringify(movementIds) },
  );
  return placement?.fromLotId ?? null;
}
