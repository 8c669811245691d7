import type { BreedingStatus } from '@aboio/domain/breeding';
import type { CalendarDate } from '@aboio/domain/calendar';
import { countBy, sortBy } from 'es-toolkit';

import type { FarmScope } from '@/database/context';
import { createOffsetPage, type Page } from '@/database/paging';
import { listMatchingAnimalIds } from '@/features/herd/repositories/animalListRepository';

import { type Female, type FemaleFilter, listFemales } from '../repositories/femaleRepository';

const PAGE_SIZE = 50;

export interface FemaleListArgs {
  date: CalendarDate;
  lotId: string | null;
  searchText?: string;
  status?: BreedingStatus | null;
}

export interface StatusCounts {
  femaleCount: number;
  countsByStatus: Partial<Record<BreedingStatus, number>>;
}

/** Those closest to calving, or served longest ago, come first. */
export async function listFemalesWithStatus(
  scope: FarmScope,
  { status, ...filter }: FemaleFilter & { status: BreedingStatus },
): Promise<Female[]> {
  const females = await listFemales(scope, filter);
  return sortBy(
    females.filter(({ breedingStatus }) => breedingStatus === status),
    [({ expectedCalvingDate }) => expectedCalvingDate === null, 'expectedCalvingDate'],
  );
}

/** A status is derived from the events, so only a page with `status` reads every female. */
export async function listFemalePage(
  scope: FarmScope,
  { date, lotId, searchText, status }: FemaleListArgs,
  cursor: number | null = null,
): Promise<Page<Female>> {
  const offset = cursor ?? 0;
  const animalIds = searchText
    ? await listMatchingAnimalIds(scope, { filter: { searchText, lotId, sex: 'F' } })
    : undefined;
  const filter = { date, lotId, animalIds };
  const items = status
    ? (await listFemalesWithStatus(scope, { ...filter, status })).slice(offset, offset + PAGE_SIZE)
    : await listFemales(scope, filter, { limit: PAGE_SIZE, offset });
  return createOffsetPage(items, PAGE_SIZE, offset);
}

export async function countFemalesByStatus(
  scope: FarmScope,
  filter: FemaleFilter,
): Promise<StatusCounts> {
  const females = await listFemales(scope, filter);
  const statuses = females.flatMap(({ breedingStatus }) => breedingStatus ?? []);
  return { femaleCount: females.length, countsByStatus: countBy(statuses, (status) => status) };
}
