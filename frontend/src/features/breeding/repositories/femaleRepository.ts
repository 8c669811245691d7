import {
  type BreedingFact,
  type BreedingState,
  deriveBreedingState,
  MIN_BREEDING_AGE_MONTHS,
} from '@aboio/domain/breeding';
import { addCalendarMonths, type CalendarDate } from '@aboio/domain/calendar';
import { DEFAULT_GESTATION_DAYS } from '@aboio/domain/herd';
import { groupBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import type { AnimalSummary } from '@/features/herd/repositories/animalRepository';
import type { SqlParameters } from '@/platform/database';

export const FEMALE_TABLES = ['breedingEvents', 'animals', 'breeds'];

const ALL_ROWS: RowRange = { limit: -1, offset: 0 };

const FROM_CALVES = `
  FROM animals AS member
  CROSS JOIN animals AS calf ON calf.damId = member.id
  WHERE member.survivorId = animals.id AND calf.status <> 'deleted' AND calf.birthDate <= :date`;

const HAS_STATUS_EVENT = `EXISTS (
  SELECT 1
  FROM animals AS member
  CROSS JOIN breedingEvents AS events ON events.animalId = member.id
  WHERE member.survivorId = animals.id AND events.deletedAt IS NULL AND date <= :date
    AND kind NOT IN ('weaning', 'dryOff')
)`;

interface RowRange {
  limit: number;
  offset: number;
}

export interface FemaleFilter {
  date: CalendarDate;
  lotId: string | null;
  animalIds?: readonly string[];
}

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
  rowRange: RowRange = ALL_ROWS,
): Promise<Female[]> {
  const females = await database.getAll<FemaleRow>(
    `SELECT animals.id, tag, eid, animals.name, category, birthDate, lotId, gestationDays,
       (SELECT group_concat(calf.birthDate) ${FROM_CALVES}) AS calfBirthDates
     FROM animals
     LEFT JOIN breeds ON breeds.id = animals.breedId
     WHERE animals.sex = 'F' AND ${condition}
     ORDER BY tagSortKey, animals.rowid
     LIMIT :limit OFFSET :offset`,
    { ...parameters, ...rowRange, farmId },
  );
  const events = await database.getAll<EventRow>(
    `SELECT member.survivorId AS femaleId, kind, date, isPregnant, pregnancyDays
     FROM json_each(:femaleIds) AS female
     CROSS JOIN animals AS member ON member.survivorId = female.value
     CROSS JOIN breedingEvents AS events ON events.animalId = member.id
     WHERE events.deletedAt IS NULL AND date <= :date
     ORDER BY recordedAt, events.id`,
    { date: parameters.date, femaleIds: JSON.stringify(females.map(({ id }) => id)) },
  );
  const eventsByFemale = groupBy(events, ({ femaleId }) => femaleId);
  return females.map((female) => convertToFemale(female, eventsByFemale[female.id] ?? []));
}

/** A category never changes by itself, so an age, a calf or an event overrides `bezerro`. */
function buildFilterCondition({ date, lotId, animalIds }: FemaleFilter): {
  condition: string;
  parameters: SqlParameters & { date: CalendarDate };
} {
  return {
    condition: `animals.farmId = :farmId AND animals.status = 'active'
      ${lotId === null ? '' : 'AND animals.lotId = :lotId'}
      ${animalIds ? 'AND animals.id IN (SELECT value FROM json_each(:animalIds))' : ''}
      AND (
        animals.category <> 'bezerro' OR animals.birthDate <= :latestBirthDate
        OR EXISTS (SELECT 1 ${FROM_CALVES}) OR ${HAS_STATUS_EVENT}
      )`,
    parameters: {
      date,
      lotId,
      animalIds: JSON.stringify(animalIds ?? []),
      latestBirthDate: addCalendarMonths(date, -MIN_BREEDING_AGE_MONTHS),
    },
  };
}

/** Lists the active females, without the calves. */
export function listFemales(
  scope: FarmScope,
  filter: FemaleFilter,
  rowRange?: RowRange,
): Promise<Female[]> {
  const { condition, parameters } = buildFilterCondition(filter);
  return listFemalesWhere(scope, condition, parameters, rowRange);
}

export async function countFemales(
  { database, farmId }: FarmScope,
  filter: FemaleFilter,
): Promise<number> {
  const { condition, parameters } = buildFilterCondition(filter);
  const { femaleCount } = await database.getOne<{ femaleCount: number }>(
    `SELECT count(*) AS femaleCount FROM animals WHERE animals.sex = 'F' AND ${condition}`,
    { ...parameters, farmId },
  );
  return femaleCount;
}

export async function findFemale(
  scope: FarmScope,
  { animalId, date }: { animalId: string; date: CalendarDate },
): Promise<Female | null> {
  const [female] = await listFemalesWhere(scope, 'animals.id = :animalId', { animalId, date });
  return female ?? null;
}
