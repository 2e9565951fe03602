import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream';
import type { App } from './server';

/** Applies once a request has arrived whole. Behind a proxy's buffers, a slow download progresses only every few minutes. */
export const CONNECTION_IDLE_TIMEOUT_MS = 600_000;
const MAX_DISCARDED_BYTES = 100_000_000;
/** Below the 30 s after which common supervisors send SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 250;

/** Resolves when the body ends, the connection closes or MAX_DISCARDED_BYTES have been read. */
function discardBody(request: IncomingMessage): Promise<unknown> {
  let byteCount = 0;
  return new Promise((resolve) => {
    finished(request, resolve);
    request.unpipe();
    request.on('data', (chunk: Buffer) => {
      byteCount += chunk.length;
      if (byteCount > MAX_DISCARDED_BYTES) resolve(undefined);
    });
    request.resume();
  });
}

export function registerConnectionHooks(app: App, uploadIdleTimeoutMs: number): void {
  // Every received byte restarts a socket's timer, so an upload has no minimum speed.
  app.server.prependListener('request', ({ socket }) => socket.setTimeout(uploadIdleTimeoutMs));
  app.addHook('preHandler', ({ socket }, _reply, done) => {
    if (socket.timeout) socket.setTimeout(CONNECTION_IDLE_TIMEOUT_MS);
    done();
  });
  // Closing a socket that has unread data resets it, and the client then gets EPIPE instead of the error response.
  app.addHook('onError', async ({ raw, headers }, reply) => {
    if (raw.complete !== false) return;
    if (Number(headers['content-length'] ?? 0) <= MAX_DISCARDED_BYTES) await discardBody(raw);
    if (!raw.complete) reply.header('connection', 'close');
  });
}

/** Rejects new connections, and lets requests in flight finish for up to SHUTDOWN_TIMEOUT_MS. */
export async function drainConnections({ server }: App): Promise<void> {
  server.prependListener('request', (_request, response) => response.setHeader('connection', 'close'));
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}
