import type { SearchRequest, SearchResponse } from '@saltbush/core/api/search';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { useConnectivity } from '../runtime/use-connectivity';
import { useLocalQuery } from '../runtime/use-local-query';
import { useRuntime } from '../runtime/context';
import { COMMUNITY_QUERY_KEY } from '../submissions/use-paged-query';
import { searchDevice, searchServer } from './search-sources';

const TYPING_DELAY_MS = 150;
/** Downloaded results are shown after this delay; the server's response replaces them when it arrives. */
const SLOW_RESPONSE_MS = 1_000;

export interface SearchOutcome {
  request: SearchRequest;
  response: SearchResponse;
  isFromDevice: boolean;
}

interface SearchState {
  /** The previous request's outcome until the current one has its own. */
  data: SearchOutcome | undefined;
  /** `data` is the response to the current request. */
  isCurrent: boolean;
  isWaitingForServer: boolean;
  /** The device is online, but the request failed. */
  hasServerFailed: boolean;
  error: unknown;
  refetch: () => unknown;
}

/** Searches the server and the device together. `latestRequest` must be memoised; null searches nothing. */
export function useSearch(latestRequest: SearchRequest | null): SearchState {
  const { api } = useRuntime();
  const { isOnline, isResponsive } = useConnectivity();
  const [request] = useDebounce(latestRequest, TYPING_DELAY_MS);
  const [timedOutRequest] = useDebounce(request, SLOW_RESPONSE_MS);
  const [outcome, setOutcome] = useState<SearchOutcome>();

  const server = useQuery({
    queryKey: [...COMMUNITY_QUERY_KEY, 'search', request],
    queryFn: ({ signal }) => request && searchServer(api, request, signal),
    enabled: isOnline && request !== null,
    retry: false,
  });
  const serverResponse = isOnline ? server.data : null;
  // Once the server has been slow, later keystrokes do not wait for it again.
  const needsDevice =
    !serverResponse &&
    (!isResponsive || server.isError || timedOutRequest === request || outcome?.isFromDevice === true);
  const device = useLocalQuery({
    queryKey: ['search', request],
    tableNames: ['searchRows', 'wordAddresses'],
    read: async (database) => request && searchDevice(database, request),
    enabled: needsDevice && request !== null,
  });

  const response = serverResponse ?? (needsDevice ? device.data : null);
  if (!latestRequest) {
    if (outcome) setOutcome(undefined);
  } else if (
    request &&
    response &&
    response !== outcome?.response &&
    (outcome || request === latestRequest)
  ) {
    setOutcome({ request, response, isFromDevice: needsDevice });
  }
  const error = needsDevice && !server.isFetching ? device.error : null;
  return {
    data: error ? undefined : outcome,
    isCurrent: request === latestRequest && Boolean(response),
    isWaitingForServer: server.isFetching,
    hasServerFailed: isOnline && server.isError && !server.isFetching,
    error,
    refetch: () => Promise.all([device.refetch(), isOnline && server.refetch()]),
  };
}
