import { type BreedingFact, type BreedingState, deriveBreedingState } from '@aboio/domain/breeding';
import { addCalendarMonths, type CalendarDate } from '@aboio/domain/calendar';
import { DEFAULT_GESTATION_DAYS } from '@aboio/domain/herd';
import { groupBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';
import type { SqlParameters } from '@/platform/database';

export const FEMALE_TABLES = ['breedingEvents', 'animals', 'breeds'];
const MIN_BREEDING_AGE_MONTHS = 12;

type FemaleIdentity = Pick<
  AnimalSummary,
  'id' | 'tag' | 'eid' | 'name' | 'category' | 'birthDate' | 'lotId'
>;
export type Female = FemaleIdentity & BreedingState;

interface FemaleRow extends FemaleIdentity {
  gestationDays: number | null;
  calfBirthDates: string | null;
}

interface EventRow extends Omit<BreedingFact, 'isPregnant'> {
  femaleId: string;
  isPregnant: number | null;
}

function convertToFemale(row: FemaleRow, eventRows: EventRow[]): Female {
  const { id, tag, eid, name, category, birthDate, lotId } = row;
  const state = deriveBreedingState({
    events: eventRows.map(({ kind, date, isPregnant, pregnancyDays }) => ({
      kind,
      date,
      isPregnant: isPregnant === 1,
      pregnancyDays,
    })),
    calfBirthDates: row.calfBirthDates?.split(',') ?? [],
    gestationDays: row.gestationDays ?? DEFAULT_GESTATION_DAYS,
  });
  return { id, tag, eid, name, category, birthDate, lotId, ...state };
}

/** Returns, in tag order, the state on `date` of the females that meet the SQL `condition`. */
export async function listFemalesWhere(
  { database, farmId }: FarmScope,
  condition: string,
  parameters: SqlParameters & { date: CalendarDate },
): Promise<Female[]> {
  const females = await database.getAll<FemaleRow>(
    `SELECT animals.id, tag, eid, animals.name, category, birthDate, lotId, gestationDays,
       (
         SELECT group_concat(calf.birthDate)
         FROM animals AS member
         CROSS JOIN animals AS calf ON calf.damId = member.id
         WHERE member.survivorId = animals.id AND calf.status <> 'deleted' AND calf.birthDate <= :date
       ) AS calfBirthDates
     FROM animals
     LEFT JOIN breeds ON breeds.id = animals.breedId
     WHERE animals.sex = 'F' AND ${condition}
     ORDER BY tagSortKey`,
    { ...parameters, farmId },
  );
  const events = await database.getAll<EventRow>(
    `SELECT animals.id AS femaleId, kind, date, isPregnant, pregnancyDays
     FROM animals
     CROSS JOIN animals AS member ON member.survivorId = animals.id
     CROSS JOIN breedingEvents AS events ON events.animalId = member.id
     WHERE animals.sex = 'F' AND ${condition} AND events.deletedAt IS NULL AND date <= :date
     ORDER BY recordedAt, events.id`,
    { ...parameters, farmId },
  );
  const eventsByFemale = groupBy(events, ({ femaleId }) => femaleId);
  return females.map((female) => convertToFemale(female, eventsByFemale[female.id] ?? []));
}

/** A category never changes by itself, so an age or a breeding status overrides `bezerro`. */
function canBreed(
  { category, birthDate, breedingStatus }: Female,
  latestBirthDate: CalendarDate,
): boolean {
  if (category !== 'bezerro' || breedingStatus !== null) {
    return true;
  }
  return birthDate !== null && birthDate <= latestBirthDate;
}

/** Lists the active females, without the calves. */
export async function listFemales(
  scope: FarmScope,
  { date, lotId }: { date: CalendarDate; lotId: string | null },
): Promise<Female[]> {
  const females = await listFemalesWhere(
    scope,
    `animals.farmId = :farmId AND animals.status = 'active'
     AND (:lotId IS NULL OR animals.lotId = :lotId)`,
    { date, lotId },
  );
  const latestBirthDate = addCalendarMonths(date, -MIN_BREEDING_AGE_MONTHS);
  return females.filter((female) => canBreed(female, latestBirthDate));
}

export async function findFemale(
  scope: FarmScope,
  { animalId, date }: { animalId: string; date: CalendarDate },
): Promise<Female | null> {
  const [female] = await listFemalesWhere(scope, 'animals.id = :animalId', { animalId, date });
  return female ?? null;
}
