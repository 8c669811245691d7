import { addCalendarDays, type CalendarDate } from '@aboio/domain/calendar';
import { DEATH_CAUSES, movementTable } from '@aboio/domain/herd';
import type { FieldsInput } from '@aboio/domain/tables';
import { weighingTable } from '@aboio/domain/weight';

import { buildCreate, type Change } from '@/database/changes';

import type { Random } from '../Random.ts';
import { COHORT_PLANS, type CohortPlan, HISTORY_DAY_COUNT } from './ranchPlan.ts';

const ROTATION_INTERVAL_DAYS = 70;
const CAUSES_OF_ANY_CATEGORY = DEATH_CAUSES.filter((cause) => cause !== 'calving');
const DAILY_DEATH_PROBABILITY = 0.015 / 365;
const DRY_SEASON_MONTHS = ['06', '07', '08', '09'];

export interface SimulatedLot {
  id: string;
  name: string;
  weighingIntervalDays: number;
  gainKgPerDay: number;
  /** The lot grazes the first paddock while the second rests. */
  paddockIds: string[];
}

export interface SimulatedAnimal {
  id: string;
  cohort: CohortPlan;
  entryDay: number;
  weightKg: number;
  gainFactor: number;
  /** Null before the animal enters the herd and after it leaves. */
  lotName: string | null;
}

type MovementDetails = Omit<FieldsInput<typeof movementTable>, 'animalIds' | 'date' | 'recordedAt'>;

/** Plays the ranch's history one day at a time, recording its movements and weighings. */
export class RanchSimulation {
  private readonly changes: Change[] = [];
  private day = HISTORY_DAY_COUNT;

  constructor(
    private readonly lots: SimulatedLot[],
    private readonly animals: SimulatedAnimal[],
    private readonly today: CalendarDate,
    private readonly random: Random,
  ) {}

  run(): Change[] {
    const cohorts = new Map(
      COHORT_PLANS.map((cohort) => [
        cohort,
        this.animals.filter((animal) => animal.cohort === cohort),
      ]),
    );
    for (; this.day > 0; this.day -= 1) {
      cohorts.forEach((animals, cohort) => this.handleCohort(cohort, animals));
      this.lots.forEach((lot, index) => this.handleLot(lot, index));
    }
    return this.changes;
  }

  private handleCohort(cohort: CohortPlan, animals: SimulatedAnimal[]): void {
    const arrivals = animals.filter((animal) => animal.entryDay === this.day);
    this.moveToLot(arrivals, cohort.entryLot, cohort.entryReason);
    this.weighAnimals(arrivals);

    const present = animals.filter((animal) => animal.lotName !== null);
    if (cohort.transfer?.day === this.day) {
      this.moveToLot(present, cohort.transfer.lot, 'transfer');
    }
    if (cohort.saleDay === this.day) {
      this.weighAnimals(present);
      this.removeAnimals(present, { reason: 'sale' });
    }
  }

  private handleLot(lot: SimulatedLot, lotIndex: number): void {
    const animals = this.animals.filter((animal) => animal.lotName === lot.name);
    const isDrySeason = DRY_SEASON_MONTHS.includes(this.getDate().slice(5, 7));
    const growthKg = lot.gainKgPerDay * (isDrySeason ? 0.75 : 1.12);
    const adultChangeKg = isDrySeason ? -0.2 : 0.15;
    for (const animal of animals) {
      animal.weightKg += (animal.cohort.isAdult ? adultChangeKg : growthKg) * animal.gainFactor;
    }

    const daysBeforeToday = 3 * (this.lots.length - lotIndex);
    if (this.day % lot.weighingIntervalDays === daysBeforeToday) {
      this.weighAnimals(animals);
    }
    if (this.day % ROTATION_INTERVAL_DAYS === 2 * daysBeforeToday) {
      lot.paddockIds.reverse();
      this.recordMovement(animals, { reason: 'transfer', toPaddockId: lot.paddockIds[0] });
    }
    if (this.random.nextBoolean(animals.length * DAILY_DEATH_PROBABILITY)) {
      this.removeAnimals([this.random.pickItem(animals)], {
        reason: 'death',
        deathCause: this.random.pickItem(CAUSES_OF_ANY_CATEGORY),
      });
    }
  }

  private moveToLot(
    animals: SimulatedAnimal[],
    lotName: string,
    reason: MovementDetails['reason'],
  ): void {
    const lot = this.lots.find(({ name }) => name === lotName);
    animals.forEach((animal) => (animal.lotName = lotName));
    this.recordMovement(animals, { reason, toLotId: lot?.id, toPaddockId: lot?.paddockIds[0] });
  }

  private removeAnimals(animals: SimulatedAnimal[], details: MovementDetails): void {
    animals.forEach((animal) => (animal.lotName = null));
    this.recordMovement(animals, details);
  }

  private recordMovement(animals: SimulatedAnimal[], details: MovementDetails): void {
    if (animals.length > 0) {
      const animalIds = animals.map((animal) => animal.id);
      this.changes.push(buildCreate(movementTable, { ...details, ...this.getTiming(), animalIds }));
    }
  }

  private weighAnimals(animals: SimulatedAnimal[]): void {
    const timing = this.getTiming();
    for (const { id: animalId, weightKg: trueWeightKg } of animals) {
      const weightKg = Math.round(trueWeightKg * this.random.nextAround(1, 0.012));
      this.changes.push(
        buildCreate(weighingTable, { ...timing, animalId, weightKg, source: 'scale' }),
      );
    }
  }

  private getDate(): CalendarDate {
    return addCalendarDays(this.today, -this.day);
  }

  /** Ids ascend in creation order, which orders the records that share this time. */
  private getTiming(): { date: CalendarDate; recordedAt: string } {
    const date = this.getDate();
    return { date, recordedAt: `${date}T12:00:00.000Z` };
  }
}
