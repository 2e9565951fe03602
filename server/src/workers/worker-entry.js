import { workerData } from 'piscina';
import { register } from 'tsx/esm/api';

// A worker thread does not inherit the TypeScript loader of the main thread.
register();

const tasks = await import(workerData.moduleUrl);

/** @public Piscina calls the default export. A null `task` only waits for the thread to load. */
export default function runTask(task) {
  return task && tasks[task.name](...task.parameters);
}
