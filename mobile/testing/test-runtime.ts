import { randomUUID } from 'node:crypto';
import { createRuntime } from '../lib/runtime/runtime';
import { openTestConnection } from './sqlite-connection';

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

/**
 * A device without UI: a runtime on in-memory SQLite. `serviceOverrides` adds the services that a test
 * needs, such as `apiUrl` of a listening test server. `restart` returns a new runtime on the same storage.
 */
export function createTestDevice(serviceOverrides = {}) {
  const connection = openTestConnection();
  const network = createEmitter();
  const foreground = createEmitter();
  let token = null;
  let hasNetwork = true;
  let clockOffsetMs = 0;
  const services = {
    apiUrl: 'http://127.0.0.1',
    fetch: serviceOverrides.apiUrl
      ? (url, init) => fetch(url, init)
      : () => Promise.reject(new TypeError('The test device has no apiUrl')),
    getTimeMs: () => Date.now() + clockOffsetMs,
    createId: randomUUID,
    openDatabase: async () => connection,
    deviceStatus: {
      watchNetwork(listener) {
        listener(hasNetwork);
        return network.subscribe(listener);
      },
      watchForeground: foreground.subscribe,
    },
    tokenStorage: {
      readToken: async () => token,
      writeToken: async (value) => void (token = value),
      deleteToken: async () => void (token = null),
    },
    imageryPacks: null,
    ...serviceOverrides,
  };
  return {
    runtime: createRuntime(services),
    connection,
    restart: () => createRuntime(services),
    advanceTime: (durationMs) => void (clockOffsetMs += durationMs),
    setNetwork: (value) => network.emit((hasNetwork = value)),
    setForeground: foreground.emit,
  };
}
