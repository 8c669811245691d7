import { addCalendarDays } from '@aboio/domain/calendar';
import { animalTable, type Breed, breedTable, lotTable, paddockTable } from '@aboio/domain/herd';
import { createId } from '@aboio/domain/ids';
import { roundToDecimals } from '@aboio/domain/numbers';
import { range } from 'es-toolkit';

import { buildCreate, type Change } from '@/database/changes';
import type { FarmScope } from '@/database/context';
import { listRows } from '@/database/rowReader';

import type { Random } from '../Random.ts';
import type { SeedOptions } from '../seedStep.ts';
import { createPaddockGrid } from './paddockGrid.ts';
import { COHORT_PLANS, LOT_PLANS, PLANNED_HEAD_COUNT } from './ranchPlan.ts';
import { RanchSimulation, type SimulatedAnimal } from './RanchSimulation.ts';

/** A larger herd is split into sections, each with its own lots and paddocks. */
const MAX_HEAD_PER_SECTION = 2500;
const PADDOCKS_PER_SECTION = 15;
const PLANNED_PADDOCK_AREA_HA = 52;
const PLANNED_PADDOCK_CAPACITY_HEAD = 280;
const FIRST_TAG_NUMBER = 1101;
const FIRST_NATIONAL_ID = 123_450_000;

interface Section extends SeedOptions {
  index: number;
  scale: number;
  paddockIds: string[];
  breeds: Breed[];
}

export async function seedHerd(scope: FarmScope, options: SeedOptions): Promise<Change[]> {
  const { random, headCount } = options;
  const breeds = await listRows(scope, breedTable);
  const sectionCount = Math.ceil(headCount / MAX_HEAD_PER_SECTION);
  const scale = headCount / sectionCount / PLANNED_HEAD_COUNT;

  const areaHa = PLANNED_PADDOCK_AREA_HA * scale;
  const paddocks = createPaddockGrid(sectionCount * PADDOCKS_PER_SECTION, areaHa, random).map(
    (polygon, index) =>
      buildCreate(paddockTable, {
        name: `Pasto ${index + 1}`,
        areaHa: roundToDecimals(areaHa * random.nextAround(1, 0.12), 1),
        capacityHead: Math.ceil((PLANNED_PADDOCK_CAPACITY_HEAD * scale) / 10) * 10,
        polygon,
      }),
  );

  const sections = range(sectionCount).flatMap((index) => {
    const paddockIds = paddocks.slice(index * PADDOCKS_PER_SECTION).map(({ rowId }) => rowId);
    return seedSection({ ...options, index, scale, paddockIds, breeds });
  });
  return [...paddocks, ...sections];
}

function seedSection(section: Section): Change[] {
  const { index, scale, paddockIds, today, random } = section;
  const lots = Object.entries(LOT_PLANS).map(([name, plan], lotIndex) => ({
    ...plan,
    id: createId(),
    name,
    paddockIds: paddockIds.slice(2 * lotIndex, 2 * lotIndex + 2),
  }));
  const nameSuffix = index === 0 ? '' : ` · Retiro ${index + 1}`;
  const animals = createAnimals(scale, random);

  return [
    ...lots.map(({ id, name, purpose }) =>
      buildCreate(lotTable, { name: name + nameSuffix, purpose }, id),
    ),
    ...buildAnimalRows(animals, section),
    ...new RanchSimulation(lots, animals, today, random).run(),
  ];
}

function createAnimals(scale: number, random: Random): SimulatedAnimal[] {
  return COHORT_PLANS.flatMap((cohort) =>
    range(Math.ceil(cohort.headCount * scale)).map(() => ({
      id: createId(),
      cohort,
      entryDay:
        cohort.entryDay -
        (cohort.entryReason === 'birth' ? Math.round(random.nextAround(45, 45)) : 0),
      weightKg: cohort.entryWeightKg * random.nextAround(1, 0.16),
      gainFactor: random.nextAround(1, 0.35),
      lotName: null,
    })),
  );
}

function buildAnimalRows(
  animals: SimulatedAnimal[],
  { index: sectionIndex, breeds, today, random }: Section,
): Change[] {
  const cows = animals.filter(({ cohort }) => cohort.category === 'vaca');

  return animals.map(({ id, cohort, entryDay }, animalIndex) => {
    const tagNumber = FIRST_TAG_NUMBER + sectionIndex * animals.length + animalIndex;
    const entryAgeDays = Math.round(random.nextFloat(...cohort.entryAgeMonths) * 30.4);
    const isBornOnFarm = cohort.entryReason === 'birth';
    const dams = isBornOnFarm ? cows.filter((cow) => cow.cohort.entryLot === cohort.entryLot) : [];
    const hasEid = random.nextBoolean(cohort.category === 'bezerro' ? 0.7 : 0.98);
    const fields = {
      tag: String(tagNumber),
      eid: hasEid ? `076${String(FIRST_NATIONAL_ID + tagNumber).padStart(12, '0')}` : null,
      sex: cohort.sex,
      category: cohort.category,
      birthDate: addCalendarDays(today, -entryDay - entryAgeDays),
      isBirthDateEstimated: !isBornOnFarm,
      breedId: findBreedId(breeds, random.pickItem(cohort.breedNames)),
      origin: cohort.origin,
      damId: dams[animalIndex % dams.length]?.id,
    };
    return buildCreate(animalTable, fields, id);
  });
}

function findBreedId(breeds: Breed[], breedName: string): string | undefined {
  return breeds.find(({ name }) => name === breedName)?.id;
}
