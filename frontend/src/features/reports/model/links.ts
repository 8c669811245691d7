import type { AnimalFilter } from '@/features/herd/repositories/animalListRepository';
import type { RouteLink } from '@/navigation/routes';

import type { ReportFilters } from './reportDefinition';

export function getAnimalLink({ animalId }: { animalId: string }): RouteLink {
  return { name: 'AnimalDetail', params: { animalId } };
}

/** Opens the active animals that match both the report's filters and the row's. */
export function getAnimalListLink(
  title: string,
  { lotId, paddockId, category }: ReportFilters,
  rowFilter: AnimalFilter,
): RouteLink {
  return { name: 'AnimalList', params: { title, lotId, paddockId, category, ...rowFilter } };
}

export function getLotLink({ lotId }: { lotId: string | null }): RouteLink | null {
  return lotId === null ? null : { name: 'LotDetail', params: { lotId } };
}

export function getPaddockLink({ paddockId }: { paddockId: string }): RouteLink {
  return { name: 'PaddockDetail', params: { paddockId } };
}
