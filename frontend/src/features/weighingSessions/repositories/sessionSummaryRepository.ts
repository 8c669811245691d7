import {
  findDraftRange,
  type SessionTotals,
  summarizeWeights,
  type WeighingSession,
  weighingSessionTable,
} from '@aboio/domain/weighingSessions';

import type { FarmScope } from '@/database/context';
import { getRow } from '@/database/rowReader';
import {
  type AnimalSummary,
  SELECT_ANIMAL_SUMMARIES,
} from '@/features/herd/repositories/animalRepository';

import { getSessionDetail, type NamedDraftRange, type SessionDetail } from './sessionRepository';
import {
  findOwnLastWeighing,
  FROM_SESSION_WEIGHINGS,
  listSessionWeighings,
  type SessionArgs,
  type SessionWeighing,
  type WeightTotals,
} from './sessionWeighingRepository';

export interface SessionProgress {
  weighedCount: number;
  /** The animals weighed plus those of the lot still to come, or null when there is no lot. */
  expectedCount: number | null;
  lastWeighing: SessionWeighing | null;
}

export interface SessionSummary extends SessionTotals {
  session: SessionDetail;
  weighings: SessionWeighing[];
  draftGroups: (NamedDraftRange & WeightTotals)[];
  missingAnimals: AnimalSummary[];
}

const SELECT_WEIGHED_IDS = `SELECT DISTINCT survivor.id ${FROM_SESSION_WEIGHINGS}`;

const IS_IN_LOT_NOW = `animals.farmId = :farmId AND animals.status = 'active' AND animals.lotId = :lotId`;

const WAS_IN_LOT_ON_DATE = `
  animals.id IN (
    SELECT animalId
    FROM placements
    WHERE lotId = :lotId AND status = 'active'
      AND startDate <= :date AND (endDate IS NULL OR endDate > :date)
  )`;

/** What the chute screen reads again after each save. */
export async function getSessionProgress(
  scope: FarmScope,
  { sessionId }: SessionArgs,
): Promise<SessionProgress> {
  const { lotId } = await getRow(scope, weighingSessionTable, sessionId);
  const { weighedCount, missingCount } = await scope.database.getOne<{
    weighedCount: number;
    missingCount: number;
  }>(
    `WITH weighed AS (${SELECT_WEIGHED_IDS})
     SELECT (SELECT COUNT(*) FROM weighed) AS weighedCount, COUNT(*) AS missingCount
     FROM animals
     WHERE ${IS_IN_LOT_NOW} AND animals.id NOT IN weighed`,
    { farmId: scope.farmId, sessionId, lotId },
  );
  return {
    weighedCount,
    expectedCount: lotId === null ? null : weighedCount + missingCount,
    lastWeighing: await findOwnLastWeighing(scope, { sessionId }),
  };
}

/** An ended session is compared with its lot as it was on the session's date. */
function listMissingAnimals(
  { database, farmId }: FarmScope,
  { id: sessionId, lotId, date, endedAt }: WeighingSession,
): Promise<AnimalSummary[]> {
  return database.getAll(
    `${SELECT_ANIMAL_SUMMARIES}
     WHERE ${endedAt === null ? IS_IN_LOT_NOW : WAS_IN_LOT_ON_DATE}
       AND animals.id NOT IN (${SELECT_WEIGHED_IDS})
     ORDER BY +animals.tagSortKey`,
    { farmId, sessionId, lotId, date },
  );
}

export async function getSessionSummary(
  scope: FarmScope,
  args: SessionArgs,
): Promise<SessionSummary> {
  const session = await getSessionDetail(scope, args);
  const weighings = await listSessionWeighings(scope, args);
  const draftGroups = session.draftRanges.map((range) => {
    const { headCount, averageWeightKg } = summarizeWeights(
      weighings.filter(({ weightKg }) => findDraftRange(session.draftRanges, weightKg) === range),
    );
    return { ...range, headCount, averageWeightKg };
  });
  const missingAnimals = session.lotId === null ? [] : await listMissingAnimals(scope, session);
  return { ...summarizeWeights(weighings), session, weighings, draftGroups, missingAnimals };
}
