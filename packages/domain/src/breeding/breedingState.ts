import { sortBy } from 'es-toolkit';

import { addCalendarDays, type CalendarDate, countDaysBetween } from '../calendar/index.ts';
import { listImpliedCalvingDates } from './calvings.ts';
import { type BreedingEvent, MAX_PREGNANCY_DAYS, MIN_PREGNANCY_DAYS } from './tables.ts';

export const BREEDING_STATUSES = ['pregnant', 'served', 'open', 'calved'] as const;
export type BreedingStatus = (typeof BREEDING_STATUSES)[number];

export type BreedingFact = Pick<BreedingEvent, 'kind' | 'date'> &
  Partial<Pick<BreedingEvent, 'isPregnant' | 'pregnancyDays'>>;

export interface BreedingState {
  /** Null until an event gives a status. */
  breedingStatus: BreedingStatus | null;
  lastServiceDate: CalendarDate | null;
  /** Provisional while the status is `served`. Null for a pregnancy of unknown age. */
  expectedCalvingDate: CalendarDate | null;
  lastCalvingDate: CalendarDate | null;
  /** Null unless she was dried off after her last calving. */
  dryOffDate: CalendarDate | null;
}

interface Cycle extends Pick<BreedingState, 'breedingStatus' | 'lastCalvingDate' | 'dryOffDate'> {
  /** The services that may have led to a current pregnancy, oldest first. */
  serviceDates: CalendarDate[];
  conceptionDate: CalendarDate | null;
}

const INITIAL_CYCLE: Cycle = {
  breedingStatus: null,
  serviceDates: [],
  conceptionDate: null,
  lastCalvingDate: null,
  dryOffDate: null,
};

function estimateConceptionDate(cycle: Cycle, check: BreedingFact): CalendarDate | null {
  if (check.pregnancyDays) {
    return addCalendarDays(check.date, -check.pregnancyDays);
  }
  const knownDates =
    cycle.breedingStatus === 'pregnant' && cycle.conceptionDate !== null
      ? [cycle.conceptionDate]
      : cycle.serviceDates;
  const possibleDates = knownDates.filter(
    (date) => countDaysBetween(date, check.date) <= MAX_PREGNANCY_DAYS,
  );
  const detectableDates = possibleDates.filter((date) => isDetectable(date, check));
  return detectableDates.at(-1) ?? possibleDates.at(-1) ?? null;
}

function isDetectable(serviceDate: CalendarDate, check: BreedingFact): boolean {
  return countDaysBetween(serviceDate, check.date) >= MIN_PREGNANCY_DAYS;
}

function applyCheck(cycle: Cycle, check: BreedingFact): Cycle {
  if (check.isPregnant) {
    const conceptionDate = estimateConceptionDate(cycle, check);
    return { ...cycle, breedingStatus: 'pregnant', conceptionDate };
  }
  const serviceDates = cycle.serviceDates.filter((date) => !isDetectable(date, check));
  return { ...cycle, breedingStatus: 'open', conceptionDate: null, serviceDates };
}

function applyFact(cycle: Cycle, fact: BreedingFact): Cycle {
  switch (fact.kind) {
    case 'insemination':
    case 'naturalService':
      return {
        ...cycle,
        breedingStatus: 'served',
        serviceDates: [...cycle.serviceDates, fact.date],
        conceptionDate: fact.date,
      };
    case 'pregnancyCheck':
      return applyCheck(cycle, fact);
    case 'calving':
      return { ...INITIAL_CYCLE, breedingStatus: 'calved', lastCalvingDate: fact.date };
    case 'abortion':
      return { ...cycle, breedingStatus: 'open', serviceDates: [], conceptionDate: null };
    case 'weaning':
      return cycle.breedingStatus === 'calved' ? { ...cycle, breedingStatus: 'open' } : cycle;
    case 'dryOff':
      return { ...cycle, dryOffDate: fact.date };
  }
}

interface BreedingHistory {
  /** The events of one date are in the order of their recording. */
  events: readonly BreedingFact[];
  calfBirthDates: readonly CalendarDate[];
  gestationDays: number;
}

export function deriveBreedingState({
  events,
  calfBirthDates,
  gestationDays,
}: BreedingHistory): BreedingState {
  const calvingDates = events.filter(({ kind }) => kind === 'calving').map(({ date }) => date);
  const impliedCalvings = listImpliedCalvingDates(calvingDates, calfBirthDates).map(
    (date): BreedingFact => ({ kind: 'calving', date }),
  );
  const facts = sortBy([...impliedCalvings, ...events], ['date']);
  const { breedingStatus, serviceDates, conceptionDate, lastCalvingDate, dryOffDate } =
    facts.reduce(applyFact, INITIAL_CYCLE);
  return {
    breedingStatus,
    lastCalvingDate,
    dryOffDate,
    lastServiceDate: serviceDates.at(-1) ?? null,
    expectedCalvingDate: conceptionDate && addCalendarDays(conceptionDate, gestationDays),
  };
}

/** Returns null for a dry cow and for one with no known calving. */
export function countDaysInMilk(state: BreedingState, date: CalendarDate): number | null {
  if (state.lastCalvingDate === null || state.dryOffDate !== null) {
    return null;
  }
  return countDaysBetween(state.lastCalvingDate, date);
}
