import { usePagedItems } from '@/hooks/usePagedItems';
import { useActiveFarmId } from '@/store';

import type { AnimalListArgs, AnimalTotals } from '../repositories/animalListRepository';
import type { AnimalSummary } from '../repositories/animalRepository';
import {
  useGetAnimalTotalsQuery,
  useLazyListMatchingAnimalIdsQuery,
  useListAnimalsInfiniteQuery,
} from '../store/animalsApi';

export interface AnimalList {
  /** Undefined until the first page loads. A new filter keeps the old rows until its own arrive. */
  animals: AnimalSummary[] | undefined;
  totals: AnimalTotals | undefined;
  error: unknown;
  /** Props of `CardList`. */
  pagingProps: { isLoadingMore: boolean; onEndReached?: () => void };
  refetch: () => Promise<unknown>;
  /** Resolves with every match, loaded or not. */
  listMatchingIds: () => Promise<string[]>;
}

export function useAnimalList({ filter, sort }: AnimalListArgs): AnimalList {
  const farmId = useActiveFarmId();
  const pages = useListAnimalsInfiniteQuery({ farmId, filter, sort });
  const { items: animals, pagingProps } = usePagedItems(pages, pages.data);
  const totals = useGetAnimalTotalsQuery({ farmId, filter });
  const [listMatchingIds] = useLazyListMatchingAnimalIdsQuery();

  return {
    animals,
    totals: totals.data,
    error: pages.error ?? totals.error,
    pagingProps,
    refetch: () => Promise.all([pages.refetch(), totals.refetch()]),
    listMatchingIds: () => listMatchingIds({ farmId, filter }).unwrap(),
  };
}
