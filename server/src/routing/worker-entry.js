import { register } from 'tsx/esm/api';

// A worker thread does not inherit the TypeScript loader of the main thread.
register();

/** @public Piscina calls the default export. */
export default (await import('./worker.ts')).runRouteTask;
