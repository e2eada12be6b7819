import { z } from 'zod';

export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The reply schema of a list. A list that is not paged has a null `nextCursor`. */
export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item, Item>,
): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

/** Decodes an opaque `cursor` query value to the sort key that `createPage` encoded. */
export function createCursorSchema<Key>(
  keySchema: z.ZodType<Key>,
): z.ZodOptional<z.ZodType<Key, string>> {
  return z
    .string()
    .max(1000)
    .transform((cursor, context) => {
      try {
        const json = Buffer.from(cursor, 'base64url').toString();
        return keySchema.parse(JSON.parse(json));
      } catch {
        context.addIssue('must be the nextCursor of a previous reply');
        return z.NEVER;
      }
    })
    .optional();
}

/** Builds a page from rows that were queried with a limit of `PAGE_SIZE + 1`. */
export function createPage<Row, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
  getSortKey: (row: Row) => unknown,
): Page<Item> {
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    items: rows.slice(0, PAGE_SIZE).map(toItem),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}
