import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@aboio/domain/calendar';
import { isBrucellosisVaccinationAge, MAX_BRUCELLOSIS_AGE_MONTHS } from '@aboio/domain/health';

import type { FarmScope } from '@/database/context';
import { listAnimalsByIds } from '@/features/herd/repositories/animalListRepository';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';

import { buildHasDoseSql, FROM_DOSES_BY_TREATMENT } from './doseSql';

const LOOKAHEAD_DAYS = 30;

export interface ScheduledDose {
  productId: string;
  dueDate: CalendarDate;
}

export interface DueDose {
  key: string;
  /** Null for the brucellosis vaccine, which is due by age. */
  schedule: ScheduledDose | null;
  productName: string | null;
  animalIds: string[];
}

/** A dose stays due for an active animal until it receives the same product on a later date. */
async function listScheduledDoses(
  { database, farmId }: FarmScope,
  lastDate: CalendarDate,
): Promise<DueDose[]> {
  const rows = await database.getAll<
    ScheduledDose & { productName: string | null; animalIds: string }
  >(
    `SELECT productId, nextDoseDate AS dueDate, products.name AS productName,
       group_concat(DISTINCT animals.id) AS animalIds
     ${FROM_DOSES_BY_TREATMENT}
     WHERE treatments.farmId = :farmId AND nextDoseDate <= :lastDate AND animals.status = 'active'
       AND products.deletedAt IS NULL
       AND NOT ${buildHasDoseSql(
         'otherTreatment.productId = treatments.productId AND otherDose.date > doses.date',
       )}
     GROUP BY nextDoseDate, productId
     ORDER BY nextDoseDate, productName`,
    { farmId, lastDate },
  );
  return rows.map(({ productName, animalIds, ...schedule }) => ({
    key: `${schedule.productId}:${schedule.dueDate}`,
    schedule,
    productName,
    animalIds: animalIds.split(','),
  }));
}

async function getBrucellosisDose(
  { database, farmId }: FarmScope,
  today: CalendarDate,
): Promise<DueDose> {
  const youngFemales = await database.getAll<{ id: string; birthDate: CalendarDate }>(
    `SELECT id, birthDate
     FROM animals
     WHERE farmId = :farmId AND status = 'active' AND sex = 'F' AND birthDate >= :earliestBirthDate
       AND NOT ${buildHasDoseSql(
         "otherTreatment.productId IN (SELECT id FROM healthProducts WHERE kind = 'brucellosisVaccine')",
       )}`,
    { farmId, earliestBirthDate: addCalendarMonths(today, -MAX_BRUCELLOSIS_AGE_MONTHS - 1) },
  );
  const animalIds = youngFemales
    .filter(({ birthDate }) => isBrucellosisVaccinationAge(birthDate, today))
    .map(({ id }) => id);
  return { key: 'brucellosis', schedule: null, productName: null, animalIds };
}

export async function listDueDoses(
  scope: FarmScope,
  { today }: { today: CalendarDate },
): Promise<DueDose[]> {
  const doses = [
    await getBrucellosisDose(scope, today),
    ...(await listScheduledDoses(scope, addCalendarDays(today, LOOKAHEAD_DAYS))),
  ];
  return doses.filter(({ animalIds }) => animalIds.length > 0);
}

export async function findDueDoseDetail(
  scope: FarmScope,
  { today, doseKey }: { today: CalendarDate; doseKey: string },
): Promise<{ dose: DueDose; animals: AnimalSummary[] } | null> {
  const dose = (await listDueDoses(scope, { today })).find(({ key }) => key === doseKey);
  return dose ? { dose, animals: await listAnimalsByIds(scope, dose) } : null;
}
