import type { FarmScope } from '@/database/context';
import { buildLotOnDateSql } from '@/features/herd/repositories/animalSql';
import type { ReportFilters } from '@/features/reports/model';

import { FROM_DOSES_BY_TREATMENT } from './doseSql';
import { TREATMENT_COLUMNS, type TreatmentFacts } from './treatmentRepository';

interface AppliedDose extends TreatmentFacts {
  animalId: string;
  tag: string;
  /** The animal's lot on the date of the dose. */
  lotId: string | null;
}

export function listAppliedDoses(
  { database, farmId }: FarmScope,
  { period, lotId, category }: ReportFilters,
): Promise<AppliedDose[]> {
  const lotOnDate = buildLotOnDateSql('animals.id', 'doses.date');
  return database.getAll(
    `SELECT ${TREATMENT_COLUMNS}, max(doses.date) AS date, animals.id AS animalId, animals.tag,
       ${lotOnDate} AS lotId
     ${FROM_DOSES_BY_TREATMENT}
     WHERE treatments.farmId = :farmId AND doses.date BETWEEN :startDate AND :endDate
       AND (:category IS NULL OR animals.category = :category)
       AND (:lotId IS NULL OR ${lotOnDate} = :lotId)
     GROUP BY treatments.id, animals.id
     ORDER BY doses.date DESC, treatments.id DESC, animals.tagSortKey`,
    { farmId, ...period, lotId, category },
  );
}
