export const PAGE_SIZE = 60;

export interface Page<Item, Cursor = number> {
  items: Item[];
  nextCursor: Cursor | null;
}

/** The cursor is the offset of a page's first row. */
export function createPage<Item>(items: Item[], offset: number): Page<Item> {
  return { items, nextCursor: items.length < PAGE_SIZE ? null : offset + PAGE_SIZE };
}
