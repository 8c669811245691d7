import type { RouteLink } from '@/navigation/routes';

export function getAnimalLink({ animalId }: { animalId: string }): RouteLink {
  return { name: 'AnimalDetail', params: { animalId } };
}

export function getLotLink({ lotId }: { lotId: string | null }): RouteLink | null {
  return lotId === null ? null : { name: 'LotDetail', params: { lotId } };
}

export function getPaddockLink({ paddockId }: { paddockId: string }): RouteLink {
  return { name: 'PaddockDetail', params: { paddockId } };
}
