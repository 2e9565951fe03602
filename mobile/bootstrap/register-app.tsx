import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { connectLocationTask } from '../lib/recording/startup';
import { createRuntime } from '../lib/runtime/runtime';
import type { Services } from '../lib/services/services';
import { getSyncLauncher } from '../lib/sync/startup';
import { AppProviders } from './AppProviders';

const routeContext = require.context('../app', true, /\.tsx$/);

/** Starts the app on `services`. `overlay` is drawn above every screen, inside the app's providers. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  const runtime = createRuntime(services);
  // The system can start the process only to deliver locations, in which case React never mounts.
  connectLocationTask(runtime, getSyncLauncher(runtime).pushRecordedPoints);
  runtime.connectivity.startMonitoring();

  function AppRoot(): ReactElement {
    return (
      <AppProviders runtime={runtime}>
        <ExpoRoot context={routeContext} />
        {overlay}
      </AppProviders>
    );
  }
  registerRootComponent(AppRoot);
}
