import { addCalendarDays } from '@aboio/domain/calendar';
import { findLabelAnchor } from '@aboio/domain/geography';
import { paddockTable, type Polygon } from '@aboio/domain/herd';
import { readingTable } from '@aboio/domain/readings';
import type { FieldsInput } from '@aboio/domain/tables';
import { millisecondsInMinute } from 'date-fns/constants';
import { memoize, omit, range, uniqBy } from 'es-toolkit';

import { buildCreate, type Change } from '@/database/changes';
import type { FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';

import type { Random } from '../Random.ts';
import type { SeedOptions } from '../seedStep.ts';

type ReadingFields = FieldsInput<typeof readingTable>;
type Observation = Pick<ReadingFields, 'type' | 'score' | 'status' | 'notes' | 'resolvedAt'>;

/** Animals of one lot that were in one paddock over the same dates. */
interface Stay {
  lotId: string;
  paddockId: string;
  startDate: string;
  endDate: string | null;
  animalId: string;
}

const DAY_COUNT = 60;
const WATER_INTERVAL_DAYS = 3;
const ROUND_START_UTC = '10:30:00.000Z';
const ROUND_MINUTE_COUNT = 150;
const TYPICAL_SCORES = [1, 1, 1, 2, 2, 2, 3, 4] as const;

const PAST_PROBLEMS: readonly Observation[] = [
  { type: 'water', status: 'dirty', notes: 'Muito lodo no fundo. Precisa escovar.' },
  { type: 'water', status: 'low', notes: 'A bomba parou de madrugada.' },
  { type: 'infrastructure', status: 'fence_broken', notes: 'Caiu um galho em cima do arame.' },
  { type: 'infrastructure', status: 'gate_broken', notes: 'Dobradiça de baixo soltou.' },
  { type: 'infrastructure', status: 'trough_broken', notes: 'O vento levou a cobertura.' },
  { type: 'animal', status: 'parasites', notes: 'Berne na paleta.' },
];

const OPEN_PROBLEMS: readonly (Observation & { ageDays: number; lotIndex: number })[] = [
  { ageDays: 1, lotIndex: 0, type: 'water', status: 'leaking' },
  {
    ageDays: 0,
    lotIndex: 0,
    type: 'water',
    status: 'leaking',
    notes: 'A boia travou aberta e já formou lama em volta.',
  },
  { ageDays: 1, lotIndex: 2, type: 'animal', status: 'lame', notes: 'Casco traseiro esquerdo.' },
  {
    ageDays: 4,
    lotIndex: 3,
    type: 'infrastructure',
    status: 'trough_broken',
    notes: 'Rachou no meio e está perdendo sal.',
  },
];
const EMPTY_TROUGH = { lotIndex: 1, dayCount: 3 };

const findPolygonMiddle = memoize(findLabelAnchor);

/** Seeds a morning round of every lot on each day, and leaves a few recent problems open. */
export async function seedReadings(
  scope: FarmScope,
  { random, today }: SeedOptions,
): Promise<Change[]> {
  const paddocks = await listRows(scope, paddockTable);
  const polygons = new Map(paddocks.map((paddock) => [paddock.id, paddock.polygon]));
  const stays = await listStays(scope);
  const isRoundOver = getRoundTime(today, ROUND_MINUTE_COUNT) < scope.clock.now().toISOString();
  const lastDate = isRoundOver ? today : addCalendarDays(today, -1);

  return range(DAY_COUNT).flatMap((ageDays) => {
    const date = addCalendarDays(lastDate, -ageDays);
    const lots = uniqBy(
      stays.filter(
        ({ startDate, endDate }) => startDate <= date && (endDate === null || endDate > date),
      ),
      (stay) => stay.lotId,
    );
    return lots.flatMap(({ lotId, paddockId, animalId }, lotIndex) =>
      listObservations(random, { date, ageDays, lotIndex }).map((observation) => {
        return buildCreate(readingTable, {
          ...observation,
          ...pickPosition(random, polygons.get(paddockId)),
          animalId: observation.type === 'animal' ? animalId : null,
          lotId,
          paddockId,
          date,
          takenAt: getRoundTime(date, random.nextInteger(0, ROUND_MINUTE_COUNT)),
        });
      }),
    );
  });
}

function getRoundTime(date: string, elapsedMinuteCount: number): string {
  const startMs = Date.parse(`${date}T${ROUND_START_UTC}`);
  return new Date(startMs + elapsedMinuteCount * millisecondsInMinute).toISOString();
}

function listStays({ database, farmId }: FarmScope): Promise<Stay[]> {
  return database.getAll<Stay>(
    `SELECT lotId, paddockId, startDate, endDate, min(animalId) AS animalId
     FROM placements
     WHERE farmId = :farmId AND status = 'active' AND lotId IS NOT NULL AND paddockId IS NOT NULL
     GROUP BY lotId, paddockId, startDate, endDate
     ORDER BY lotId, count(*) DESC`,
    { farmId },
  );
}

function listObservations(
  random: Random,
  { date, ageDays, lotIndex }: { date: string; ageDays: number; lotIndex: number },
): Observation[] {
  const isTroughEmpty = lotIndex === EMPTY_TROUGH.lotIndex && ageDays < EMPTY_TROUGH.dayCount;
  const trough: Observation = {
    type: 'trough',
    score: isTroughEmpty ? 0 : random.pickItem(TYPICAL_SCORES),
  };
  const openProblem = OPEN_PROBLEMS.find(
    (problem) => problem.ageDays === ageDays && problem.lotIndex === lotIndex,
  );
  if (openProblem) {
    return [trough, omit(openProblem, ['ageDays', 'lotIndex'])];
  }
  if (ageDays > 2 && random.nextBoolean(0.05)) {
    const resolvedAt = `${addCalendarDays(date, random.nextInteger(1, 2))}T${ROUND_START_UTC}`;
    return [trough, { ...random.pickItem(PAST_PROBLEMS), resolvedAt }];
  }
  return (ageDays + lotIndex) % WATER_INTERVAL_DAYS === 0
    ? [trough, { type: 'water', status: 'ok' }]
    : [trough];
}

/** Returns a point between the paddock's middle and a corner. A few readings have no GPS. */
function pickPosition(random: Random, polygon?: Polygon | null): Partial<ReadingFields> {
  if (!polygon || random.nextBoolean(0.05)) {
    return {};
  }
  const { latitude, longitude } = findPolygonMiddle(polygon);
  const [cornerLatitude, cornerLongitude] = random.pickItem(polygon);
  return {
    lat: (latitude + cornerLatitude) / 2,
    lng: (longitude + cornerLongitude) / 2,
    accuracyM: random.nextInteger(4, 18),
  };
}
