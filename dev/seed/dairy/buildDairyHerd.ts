import { addCalendarDays, type CalendarDate } from '@aboio/domain/calendar';
import {
  animalTable,
  breedTable,
  type LotPurpose,
  lotTable,
  movementTable,
  paddockTable,
} from '@aboio/domain/herd';
import { partition } from 'es-toolkit';

import { buildCreate, type Change } from '@/database/changes';
import type { FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';

import type { SeedOptions } from '../seedStep.ts';
import { type DairyCow, LACTATION_DAYS } from './dairyPlan.ts';

const REGISTRATION_DAY = 400;
const FIRST_COW_TAG = 101;
const FIRST_CALF_TAG = 201;

interface Location {
  lot: Change;
  paddock: Change;
}

function buildLocation(
  name: string,
  purpose: LotPurpose,
  paddockName: string,
  areaHa: number,
): Location {
  return {
    lot: buildCreate(lotTable, { name, purpose }),
    paddock: buildCreate(paddockTable, { name: paddockName, areaHa }),
  };
}

function buildEntry(
  reason: 'registration' | 'birth',
  date: CalendarDate,
  { lot, paddock }: Location,
  animalIds: string[],
): Change {
  return buildCreate(movementTable, {
    animalIds,
    reason,
    date,
    recordedAt: `${date}T12:00:00.000Z`,
    toLotId: lot.rowId,
    toPaddockId: paddock.rowId,
  });
}

/** Heifer calves bring the herd up to `headCount`. */
export async function buildDairyHerd(
  scope: FarmScope,
  cows: DairyCow[],
  { today, random, headCount }: SeedOptions,
): Promise<Change[]> {
  const [breed] = await listRows(scope, breedTable, { where: "name = 'Girolando'" });
  const traits = { sex: 'F', breedId: breed?.id } as const;
  const milking = buildLocation('Lactação', 'leite', 'Rotacionado', 9);
  const dry = buildLocation('Vacas secas', 'leite', 'Maternidade', 4);
  const nursery = buildLocation('Bezerras', 'recria', 'Bezerreiro', 3);

  const cowRows = cows.map(({ id, name }, index) => {
    const birthDate = addCalendarDays(today, -random.nextInteger(1300, 3000));
    const tag = String(FIRST_COW_TAG + index);
    return buildCreate(animalTable, { ...traits, category: 'vaca', tag, name, birthDate }, id);
  });
  const calfRows = cows.slice(0, headCount - cows.length).flatMap((dam, index) => {
    const birthDate = addCalendarDays(today, -dam.calvingDay);
    const tag = String(FIRST_CALF_TAG + index);
    const calf = buildCreate(animalTable, {
      ...traits,
      category: 'bezerro',
      tag,
      birthDate,
      damId: dam.id,
    });
    return [calf, buildEntry('birth', birthDate, nursery, [calf.rowId])];
  });
  const [dryCows, milkingCows] = partition(cows, ({ calvingDay }) => calvingDay > LACTATION_DAYS);
  const registrationDate = addCalendarDays(today, -REGISTRATION_DAY);

  return [
    ...[milking, dry, nursery].flatMap(({ lot, paddock }) => [lot, paddock]),
    ...cowRows,
    buildEntry(
      'registration',
      registrationDate,
      milking,
      milkingCows.map(({ id }) => id),
    ),
    buildEntry(
      'registration',
      registrationDate,
      dry,
      dryCows.map(({ id }) => id),
    ),
    ...calfRows,
  ];
}
