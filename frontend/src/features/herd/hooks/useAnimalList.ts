import { useMemo } from 'react';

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
  isLoadingMore: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
  /** Resolves with every match, loaded or not. */
  listMatchingIds: () => Promise<string[]>;
}

export function useAnimalList({ filter, sort }: AnimalListArgs): AnimalList {
  const farmId = useActiveFarmId();
  const pages = useListAnimalsInfiniteQuery({ farmId, filter, sort });
  const totals = useGetAnimalTotalsQuery({ farmId, filter });
  const [listMatchingIds] = useLazyListMatchingAnimalIdsQuery();

  return {
    animals: useMemo(() => pages.data?.pages.flatMap((page) => page.items), [pages.data]),
    totals: totals.data,
    error: pages.error ?? totals.error,
    isLoadingMore: pages.isFetchingNextPage,
    loadMore: () => {
      if (pages.hasNextPage) {
        void pages.fetchNextPage();
      }
    },
    refetch: () => Promise.all([pages.refetch(), totals.refetch()]),
    listMatchingIds: () => listMatchingIds({ farmId, filter }).unwrap(),
  };
}
