import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { FeedbackHost } from '../../components/ui/Dialog';
import { useRuntime } from '../../lib/runtime/context';
import { useTheme } from '../../lib/theme/theme';
import { useBundledFonts } from '../../lib/theme/use-fonts';
import { startBackgroundTasks } from './start-app';
import { StartupGate, useStartup } from './StartupGate';

/** These routes never open the device database, so they work beside another tab of the app. */
const STANDALONE_ROUTES = ['shared/[token]', '+not-found'];

export function RootLayout(): ReactElement | null {
  const runtime = useRuntime();
  const { colors, colorScheme } = useTheme();
  const areFontsReady = useBundledFonts();
  const { data: isStarted } = useStartup(false);
  useEffect(() => runtime.connectivity.startMonitoring(), [runtime]);
  useEffect(() => (isStarted ? startBackgroundTasks(runtime) : undefined), [isStarted, runtime]);

  if (!areFontsReady) return null;
  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          title: 'Saltbush',
          contentStyle: { backgroundColor: colors.background },
        }}
        screenLayout={({ route, children }) =>
          STANDALONE_ROUTES.includes(route.name) ? children : <StartupGate>{children}</StartupGate>
        }
      />
      <FeedbackHost />
    </>
  );
}
