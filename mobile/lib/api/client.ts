import { errorResponseSchema } from '@saltbush/core/api/common';
import { parseKnownValues } from '@saltbush/core/api/unknown-values';
import type { z } from 'zod';
import type { SessionManager } from '../session/session';
import type { Services } from '../services/services';
import type { Connectivity } from './connectivity';
import { ApiError, NetworkError, UpdateRequiredError } from './errors';
import { runWithTimeout } from './timeout';

/** Allows for a satellite or weak 3G link with a response time of 30 s. */
const DEFAULT_TIMEOUT_MS = 60_000;

export interface RequestOptions {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  query?: Record<string, string | number | boolean | null | undefined>;
  /** FormData is sent as multipart; anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Every method sends the session token, signs out on 401, and rejects with ApiError or NetworkError. */
export interface ApiClient {
  /** Skips the values that are unknown to this release; see `parseKnownValues`. */
  requestJson: <Output>(path: string, schema: z.ZodType<Output>, options?: RequestOptions) => Promise<Output>;
  /** For endpoints that return 204. */
  requestNoContent: (path: string, options: RequestOptions) => Promise<void>;
  /** `readResponse` receives a 2xx response and runs within the timeout; its failure counts as a NetworkError. */
  requestRaw: <Output>(
    path: string,
    readResponse: (response: Response) => Promise<Output>,
    options?: RequestOptions,
  ) => Promise<Output>;
}

function formatQuery(query: RequestOptions['query'] = {}): string {
  const entries = Object.entries(query).flatMap(([name, value]) =>
    value === null || value === undefined ? [] : [[name, String(value)]],
  );
  return entries.length > 0 ? `?${new URLSearchParams(entries)}` : '';
}

export function createApiClient(
  services: Services,
  session: SessionManager,
  connectivity: Connectivity,
): ApiClient {
  const requestRaw: ApiClient['requestRaw'] = async (path, readResponse, options = {}) => {
    if (!connectivity.store.getState().hasNetwork) throw new NetworkError();
    const { body, method = body === undefined ? 'GET' : 'POST', timeoutMs = DEFAULT_TIMEOUT_MS } = options;
    const { token } = session.store.getState();
    const isJson = body !== undefined && !(body instanceof FormData);
    const init = {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...options.headers,
      },
    };
    try {
      return await runWithTimeout(
        timeoutMs,
        async (signal) => {
          const response = await services.fetch(`${services.apiUrl}${path}${formatQuery(options.query)}`, {
            ...init,
            signal,
          });
          if (response.ok) return readResponse(response);
          throw new ApiError(response.status, errorResponseSchema.parse(await response.json()));
        },
        options.signal,
      );
    } catch (error) {
      if (error instanceof ApiError && error.status === 401 && token)
        await session.expireSession(token, error.code);
      if (error instanceof ApiError || options.signal?.aborted) throw error;
      // While offline the probe is already on a timer.
      if (connectivity.store.getState().isOnline) connectivity.requestProbe();
      throw new NetworkError(error);
    }
  };

  return {
    requestRaw,
    async requestJson(path, schema, options) {
      const { data, error } = parseKnownValues(
        schema,
        await requestRaw(path, (response) => response.json(), options),
      );
      if (error) throw new UpdateRequiredError(error);
      return data;
    },
    requestNoContent: (path, options) =>
      requestRaw(
        path,
        async ({ status }) => {
          if (status !== 204) throw new Error(`Expected status 204 from ${path}, received ${status}`);
        },
        options,
      ),
  };
}
