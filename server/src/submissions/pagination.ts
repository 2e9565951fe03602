import { idSchema, type Page, timestampSchema } from '@saltbush/core/api/common';
import { z } from 'zod';

const SEPARATOR = '_';

/** The sort key of a page's last item. `rank` is 0 in a list that is ordered by time alone. */
type SortKey = [rank: number, timestamp: string, id: string];

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .transform((cursor): unknown => cursor.split(SEPARATOR))
    .pipe(z.tuple([z.coerce.number().pipe(z.int32()), timestampSchema.endsWith('Z'), idSchema]))
    .optional(),
  limit: z.coerce.number().pipe(z.int().min(1).max(100)).default(20),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** `rows` must be queried with a limit of `limit + 1`; the extra row shows that another page exists. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getSortKey: (item: Item) => SortKey,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? getSortKey(lastItem).join(SEPARATOR) : null };
}
