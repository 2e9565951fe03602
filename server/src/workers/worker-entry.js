import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

// A worker thread does not inherit the TypeScript loader of the main thread.
register();

const tasks = await import(workerData.moduleUrl);

/** @public Piscina calls the default export. */
export default function runTask({ name, parameters }) {
  return tasks[name](...parameters);
}
