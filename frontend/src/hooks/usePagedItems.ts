import { useMemo } from 'react';

interface PagedQuery {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

interface PagedItems<Item> {
  /** Undefined until the first page loads. */
  items: Item[] | undefined;
  /** Props of `CardList`. */
  pagingProps: { isLoadingMore: boolean; onEndReached?: () => void };
}

/** `data` is `query.currentData`, or `query.data` to keep the old items while new ones load. */
export function usePagedItems<Item>(
  { hasNextPage, isFetchingNextPage, fetchNextPage }: PagedQuery,
  data: { pages: { items: Item[] }[] } | undefined,
): PagedItems<Item> {
  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    pagingProps: {
      isLoadingMore: isFetchingNextPage,
      onEndReached: hasNextPage ? fetchNextPage : undefined,
    },
  };
}
