import { setImmediate as waitForTurnEnd } from 'node:timers/promises';
import type { App } from './server';

/** Bounds the delay of a request while connections keep arriving. Turns shorten only once earlier requests end. */
const MAX_HOLD_MS = 500;

/**
 * Since libuv 1.45, Node accepts one connection in each turn of the event loop. Requests on open connections make
 * the turns long, so under load a new connection would wait for seconds. This holds requests until a turn accepts
 * nothing, which keeps the turns short while the kernel's accept queue drains.
 */
export function prioritiseNewConnections(app: App): void {
  let hasAccepted = false;
  let heldRequests: (() => void)[] | null = null;

  async function holdRequests(): Promise<void> {
    const requests: (() => void)[] = (heldRequests = []);
    const deadlineMs = performance.now() + MAX_HOLD_MS;
    await waitForTurnEnd();
    while (hasAccepted && performance.now() < deadlineMs) {
      hasAccepted = false;
      await waitForTurnEnd();
    }
    heldRequests = null;
    for (const resumeRequest of requests) resumeRequest();
  }

  app.server.on('connection', () => {
    hasAccepted = true;
    if (!heldRequests) void holdRequests();
  });
  app.addHook('onRequest', (_request, _reply, done) => {
    if (heldRequests) heldRequests.push(done);
    else done();
  });
}
