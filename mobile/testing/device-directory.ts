import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Kept on globalThis so that `jest.resetModules()`, which simulates a restart, keeps the same storage.
const device = (globalThis.testDevice ??= { rootDirectory: null });

/** A directory of the simulated phone, such as 'document' or 'cache', inside one temporary directory. */
export function getDeviceDirectory(name) {
  device.rootDirectory ??= mkdtempSync(path.join(tmpdir(), 'saltbush-device-'));
  const directory = path.join(device.rootDirectory, name);
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Deletes every file and database, as uninstalling the app does. */
export function eraseDevice() {
  if (device.rootDirectory) rmSync(device.rootDirectory, { recursive: true, force: true });
  device.rootDirectory = null;
}
