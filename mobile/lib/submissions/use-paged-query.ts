import { createPageSchema } from '@saltbush/core/api/common';
import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import type { RequestOptions } from '../api/client';
import { useRuntime } from '../runtime/context';

/** The key prefix of every query whose result a submission or a moderation decision can change. */
export const COMMUNITY_QUERY_KEY = ['community'];

interface PagedQueryOptions<Item> {
  path: string;
  query?: RequestOptions['query'];
  itemSchema: z.ZodType<Item>;
  /** Shows the previous items while a changed `query` loads. */
  keepsPreviousItems?: boolean;
  /** Runs on each page before it is returned. `viewerId` is the account that requested it. */
  onItems?: (items: Item[], request: { isFirstPage: boolean; viewerId: string | undefined }) => Promise<void>;
}

/** A cursor-paginated list from the server. `data` holds the items of every page loaded. */
export function usePagedQuery<Item>({
  path,
  query,
  itemSchema,
  keepsPreviousItems,
  onItems,
}: PagedQueryOptions<Item>): UseInfiniteQueryResult<Item[]> {
  const { api, session } = useRuntime();
  return useInfiniteQuery({
    queryKey: [...COMMUNITY_QUERY_KEY, path, query],
    initialPageParam: null as string | null,
    async queryFn({ pageParam: cursor, signal }) {
      const viewerId = session.store.getState().user?.id;
      const page = await api.requestJson(path, createPageSchema(itemSchema), {
        query: { ...query, cursor },
        signal,
      });
      await onItems?.(page.items, { isFirstPage: cursor === null, viewerId });
      return page;
    },
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
  });
}
