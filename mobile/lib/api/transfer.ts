import { strFromU8 } from 'fflate';
import type { z } from 'zod';
import type { ApiClient } from './client';
import { NetworkError } from './errors';
import { runWithTimeout } from './timeout';

/** How long a transfer may go without receiving anything. Its total time is unlimited. */
export const STALL_TIMEOUT_MS = 60_000;
/** The longest delay that setTimeout accepts. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

interface TransferOptions {
  body?: unknown;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

/** Aborts `action`, and rejects with NetworkError, when it does not call `reportActivity` for STALL_TIMEOUT_MS. */
export function runWithStallTimeout<Result>(
  action: (signal: AbortSignal, reportActivity: () => void) => Promise<Result>,
  outerSignal?: AbortSignal,
): Promise<Result> {
  return runWithTimeout(
    STALL_TIMEOUT_MS,
    (signal, restartTimeout) =>
      action(signal, restartTimeout).catch((error: unknown) => {
        throw signal.aborted ? new NetworkError(error) : error;
      }),
    outerSignal,
  );
}

async function readBody(
  response: Response,
  onProgress: (receivedBytes: number) => void,
): Promise<Uint8Array> {
  if (!response.body) throw new Error(`Response with status ${response.status} has no body`);
  const reader = response.body.getReader();
  const parts: { bytes: Uint8Array; offset: number }[] = [];
  let receivedBytes = 0;
  onProgress(receivedBytes);
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    parts.push({ bytes: part.value, offset: receivedBytes });
    onProgress((receivedBytes += part.value.length));
  }
  const body = new Uint8Array(receivedBytes);
  for (const { bytes, offset } of parts) body.set(bytes, offset);
  return body;
}

/** Rejects as soon as `signal` aborts, without waiting for `promise` to settle. */
export function raceAbort<Result>(promise: Promise<Result>, signal: AbortSignal): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAborted = (): void => reject(new Error('signal aborted before the promise settled'));
    if (signal.aborted) rejectAborted();
    signal.addEventListener('abort', rejectAborted);
    promise.then(resolve, reject);
  });
}

function fetchBody<Output>(
  api: ApiClient,
  path: string,
  parseBody: (bytes: Uint8Array) => Output,
  { body, signal: outerSignal, onProgress }: TransferOptions,
): Promise<Output> {
  return runWithStallTimeout((signal, reportActivity) => {
    const handleProgress = (receivedBytes: number): void => {
      reportActivity();
      onProgress?.(receivedBytes);
    };
    // On iOS, a body that fails before its first read never settles, and expo/fetch then ignores the signal too.
    return api.requestRaw(
      path,
      async (response) => parseBody(await raceAbort(readBody(response, handleProgress), signal)),
      {
        body,
        signal,
        timeoutMs: MAX_TIMEOUT_MS,
      },
    );
  }, outerSignal);
}

export function transferBytes(api: ApiClient, path: string, options: TransferOptions): Promise<Uint8Array> {
  return fetchBody(api, path, (bytes) => bytes, options);
}

export function transferJson<Output>(
  api: ApiClient,
  path: string,
  schema: z.ZodType<Output>,
  options: TransferOptions,
): Promise<Output> {
  return fetchBody(api, path, (bytes) => schema.parse(JSON.parse(strFromU8(bytes))), options);
}
