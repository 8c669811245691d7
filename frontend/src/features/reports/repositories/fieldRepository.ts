import type { CalendarDate } from '@aboio/domain/calendar';
import { TROUGH_SCORES, type TroughScore } from '@aboio/domain/readings';

import type { FarmScope } from '@/database/context';
import {
  listReadingsWhere,
  type ReadingSummary,
} from '@/features/readings/repositories/readingRepository';

import { getFilterParameters, type HerdFilters, LOCATION_CONDITION } from './filterSql';

interface LotTroughScores {
  lotId: string | null;
  readingCount: number;
  meanScore: number;
  emptyCount: number;
  fullCount: number;
  lastScore: TroughScore;
  lastDate: CalendarDate;
}

/** Returns the lot with the emptiest trough first. */
export function listLotTroughScores(
  scope: FarmScope,
  filters: HerdFilters,
): Promise<LotTroughScores[]> {
  // With a single MAX, SQLite takes the ungrouped columns from the row that holds the maximum.
  return scope.database.getAll(
    `SELECT lotId, COUNT(*) AS readingCount, AVG(score) AS meanScore,
       SUM(score = ${TROUGH_SCORES.empty}) AS emptyCount,
       SUM(score = ${TROUGH_SCORES.full}) AS fullCount,
       MAX(takenAt), score AS lastScore, date AS lastDate
     FROM readings
     WHERE +farmId = :farmId AND deletedAt IS NULL AND type = 'trough' AND score IS NOT NULL
       AND date BETWEEN :startDate AND :endDate AND ${LOCATION_CONDITION}
     GROUP BY lotId
     ORDER BY meanScore`,
    getFilterParameters(scope, filters),
  );
}

/** Returns the newest first. */
export function listPeriodReadings(
  scope: FarmScope,
  filters: HerdFilters,
): Promise<ReadingSummary[]> {
  return listReadingsWhere(
    scope,
    `date BETWEEN :startDate AND :endDate
     AND (:lotId IS NULL OR readings.lotId = :lotId)
     AND (:paddockId IS NULL OR readings.paddockId = :paddockId)`,
    getFilterParameters(scope, filters),
  );
}
