import { pick } from 'es-toolkit';

export interface Page<Item, Cursor = number> {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
}

/** The cursor is the offset of the next page's first row. */
export function createOffsetPage<Item>(
  items: Item[],
  pageSize: number,
  offset: number,
): Page<Item> {
  return { items, nextCursor: items.length < pageSize ? null : offset + pageSize };
}

/** The cursor holds the `sortKeys` of this page's last row. */
export function createKeysetPage<Item extends object, Key extends keyof Item>(
  items: Item[],
  pageSize: number,
  sortKeys: Key[],
): Page<Item, Pick<Item, Key>> {
  const lastItem = items[pageSize - 1];
  return { items, nextCursor: lastItem ? pick(lastItem, sortKeys) : null };
}
