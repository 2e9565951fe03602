import type { QueryClient } from '@tanstack/react-query';
import { type ApiClient, createApiClient } from '../api/client';
import { type Connectivity, createConnectivity } from '../api/connectivity';
import { createSessionManager, type SessionManager } from '../session/session';
import { createDatabase, type Database } from '../database/database';
import { createFeedback, type Feedback } from '../feedback/feedback';
import type { Services } from '../services/services';
import { createThemePreferenceStore, type ThemePreferenceStore } from '../theme/preference';
import { createQueryClient } from './query-client';

/** One running app. Creating it performs no I/O, so a share link can render without opening SQLite. */
export interface Runtime {
  services: Services;
  database: Database;
  session: SessionManager;
  connectivity: Connectivity;
  api: ApiClient;
  queryClient: QueryClient;
  feedback: Feedback;
  themePreference: ThemePreferenceStore;
}

export function createRuntime(services: Services): Runtime {
  const database = createDatabase(services.openDatabase);
  const session = createSessionManager(database, services);
  const connectivity = createConnectivity(services);
  const feedback = createFeedback();
  return {
    services,
    database,
    session,
    connectivity,
    feedback,
    api: createApiClient(services, session, connectivity),
    queryClient: createQueryClient({ database, session, connectivity, feedback }),
    themePreference: createThemePreferenceStore(),
  };
}

/** Returns a getter for a feature's store or controller, created once per runtime on first use. */
export function defineSingleton<Instance>(
  createInstance: (runtime: Runtime) => Instance,
): (runtime: Runtime) => Instance {
  const instances = new WeakMap<Runtime, Instance>();
  return (runtime) => {
    const instance = instances.get(runtime) ?? createInstance(runtime);
    instances.set(runtime, instance);
    return instance;
  };
}

/** The device time in ISO 8601. */
export function getTimestamp({ services }: Runtime): string {
  return new Date(services.getTimeMs()).toISOString();
}
