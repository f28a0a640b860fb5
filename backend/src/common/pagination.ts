import { z } from 'zod';

import { ValidationError } from './errors/api-error.js';

const MAX_PAGE_SIZE = 100;
const LIMIT_MESSAGE = `must be an integer between 1 and ${MAX_PAGE_SIZE}`;

/** Extend this with a list's own filters. */
export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce
    .number(LIMIT_MESSAGE)
    .int(LIMIT_MESSAGE)
    .min(1, LIMIT_MESSAGE)
    .max(MAX_PAGE_SIZE, LIMIT_MESSAGE)
    .default(20),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** Builds a page from a query that fetched `limit + 1` rows; the last row's sort key is the cursor. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) {
    return { items, nextCursor: null };
  }
  const nextCursor = Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url');
  return { items, nextCursor };
}

/** Returns the sort key that `toPage` put in `cursor`, or undefined for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | undefined {
  if (cursor === undefined) {
    return undefined;
  }
  try {
    return sortKeySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    const message = 'cursor must be a nextCursor value of this list';
    throw new ValidationError([{ field: 'cursor', code: 'invalidCursor', message }]);
  }
}
