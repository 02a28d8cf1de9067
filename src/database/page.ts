export const PAGE_SIZE = 50;

/** One page of a keyset-paged list. nextCursor is null on the last page. */
export type Page<Item, Cursor> = { items: Item[]; nextCursor: Cursor | null };

/** Builds a page from rows that were selected with LIMIT PAGE_SIZE. */
export function createPage<Item, Cursor>(
  items: Item[],
  getCursor: (lastItem: Item) => Cursor,
): Page<Item, Cursor> {
  const lastItem = items[PAGE_SIZE - 1];
  return { items, nextCursor: lastItem === undefined ? null : getCursor(lastItem) };
}
