import { MutationCache, type Query, QueryClient } from '@tanstack/react-query';
import type { Connectivity } from '../api/connectivity';
import { ApiError } from '../api/errors';
import type { SessionManager } from '../session/session';
import type { Database } from '../database/database';
import type { Feedback } from '../feedback/feedback';

declare module '@tanstack/react-query' {
  interface Register {
    /** `tableNames` lists the device tables that the query reads. */
    queryMeta: { tableNames?: readonly string[] };
    /** A failed mutation shows an error toast unless its screen displays the error itself. */
    mutationMeta: { hasInlineError?: boolean };
  }
}

interface Dependencies {
  database: Database;
  session: SessionManager;
  connectivity: Connectivity;
  feedback: Feedback;
}

function invalidateOnCommit(queryClient: QueryClient, database: Database): void {
  const queryCache = queryClient.getQueryCache();
  // A read in flight may predate the commit. It finishes and then runs again, so that frequent
  // writes neither leave a stale result nor cancel a slow read indefinitely.
  const outdatedQueries = new WeakSet<object>();
  const invalidateQuery = ({ queryKey }: Pick<Query, 'queryKey'>): void =>
    void queryClient.invalidateQueries({ queryKey, exact: true });

  database.watchChanges((changedTables) => {
    for (const query of queryCache.getAll()) {
      const tableNames = query.meta?.tableNames;
      if (!tableNames || ![...tableNames, 'activeAccount'].some((name) => changedTables.has(name))) continue;
      if (query.state.fetchStatus === 'fetching') outdatedQueries.add(query);
      else invalidateQuery(query);
    }
  });
  queryCache.subscribe(({ query }) => {
    if (query.state.fetchStatus === 'idle' && outdatedQueries.delete(query)) invalidateQuery(query);
  });
}

export function createQueryClient({ database, session, connectivity, feedback }: Dependencies): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // 'always' stops React Query from pausing device reads and writes while offline.
      queries: {
        networkMode: 'always',
        staleTime: 30_000,
        retry: (failureCount, error) => failureCount < 1 && error instanceof ApiError && error.status >= 500,
      },
      mutations: { networkMode: 'always' },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.hasInlineError) feedback.showError(error);
      },
    }),
  });
  const serverQueries = { predicate: (query: Query): boolean => query.queryKey[0] !== 'local' };

  invalidateOnCommit(queryClient, database);
  session.store.subscribe(({ token }, previous) => {
    // Responses can hold an account's pending and private content.
    if (token !== previous.token) void queryClient.resetQueries(serverQueries);
  });
  connectivity.store.subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) void queryClient.invalidateQueries(serverQueries);
  });
  return queryClient;
}
