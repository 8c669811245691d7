import { useMemo } from 'react';

interface PagedQuery<Item> {
  data?: { pages: { items: Item[] }[] };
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

export function usePagedItems<Item>({
  data,
  hasNextPage,
  isFetchingNextPage,
  fetchNextPage,
}: PagedQuery<Item>): PagedItems<Item> {
  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    pagingProps: {
      isLoadingMore: isFetchingNextPage,
      onEndReached: hasNextPage ? fetchNextPage : undefined,
    },
  };
}
