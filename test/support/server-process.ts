import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { setTimeout as waitMs } from 'node:timers/promises';
import getPort from 'get-port';
import { onTestFailed } from 'vitest';
import { getProjectPath } from '../../scripts/expo-export';

const STARTUP_TIMEOUT_MS = 90_000;

/** Runs the production entry point as a child process. It keeps its port across `kill` and `start`. */
export async function startServerProcess(environment) {
  const port = await getPort();
  const apiUrl = `http://127.0.0.1:${port}`;
  let child;
  let logLines = [];
  const server = {
    apiUrl,
    fetch,
    getProcessId: () => child.pid,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    /** Call before each test. */
    printLogOnFailure() {
      logLines = [];
      onTestFailed(() => console.error([`Log of the server on port ${port}:`, ...logLines].join('\n')));
    },
    async start() {
      child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
        cwd: getProjectPath(''),
        env: { PATH: process.env.PATH, ...environment, PORT: String(port) },
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      createInterface(child.stdout).on('line', (line) => logLines.push(line));
      // Benchmarks also start servers, and vi.waitFor works only inside Vitest.
      const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
      while (!(await fetch(`${apiUrl}/reachability`).catch(() => null))) {
        if (Date.now() > deadlineMs) await server.kill();
        if (!server.isRunning())
          throw new Error(`The server did not start: ${child.exitCode ?? child.signalCode}`);
        await waitMs(100);
      }
    },
    /** Resolves to the exit code, which is null after SIGKILL. */
    async kill(signal = 'SIGKILL') {
      if (server.isRunning()) {
        child.kill(signal);
        await once(child, 'exit');
      }
      return child.exitCode;
    },
  };
  await server.start();
  return server;
}

/** A TCP proxy to the test database. Stopping it drops and refuses connections, as a PostgreSQL restart does. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const port = await getPort();
  const sockets = new Set();
  const listener = createServer((client) => {
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const [socket, peer] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(socket.setNoDelay().on('error', () => peer.destroy()));
      socket.pipe(peer);
    }
  });
  const proxy = {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    start: () => once(listener.listen(port, '127.0.0.1'), 'listening'),
    stop() {
      listener.close();
      for (const socket of sockets) socket.destroy();
    },
  };
  await proxy.start();
  return proxy;
}
