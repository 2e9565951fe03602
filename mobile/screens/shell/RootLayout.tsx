import { Stack, useSegments } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { Fragment, type ReactElement, useEffect, useState } from 'react';
import { FeedbackHost } from '../../components/ui/Dialog';
import { Column } from '../../components/ui/Layout';
import { useRuntime } from '../../lib/runtime/context';
import { useTheme } from '../../lib/theme/theme';
import { useBundledFonts } from '../../lib/theme/use-fonts';
import { useOpenedFiles } from '../../lib/trip-files/use-opened-files';
import { startBackgroundTasks } from './start-app';
import { StartupGate, useStartup } from './StartupGate';

/** These routes never open the device database, so they work beside another tab of the app. */
const STANDALONE_ROUTES = ['shared/[token]', '+not-found'];

function RootStack(): ReactElement {
  useOpenedFiles();
  return (
    <Stack
      screenOptions={{
        headerShown: false,
        title: 'Saltbush',
        contentStyle: { backgroundColor: useTheme().colors.background },
        // From iOS 26 this defaults to true, and a rightward drag on a map or on rating stars would go back.
        fullScreenGestureEnabled: false,
      }}
      screenLayout={({ route, children }) =>
        STANDALONE_ROUTES.includes(route.name) ? children : <StartupGate>{children}</StartupGate>
      }
    />
  );
}

export function RootLayout(): ReactElement | null {
  const runtime = useRuntime();
  const { colors, colorScheme } = useTheme();
  const areFontsReady = useBundledFonts();
  const [isLaunchedStandalone] = useState(STANDALONE_ROUTES.includes(useSegments().join('/')));
  const { data: isStarted } = useStartup(false);
  useEffect(() => (isStarted ? startBackgroundTasks(runtime) : undefined), [isStarted, runtime]);

  if (!areFontsReady) return null;
  // The stack and the tabs must mount together, or the router drops the tab from the address.
  const LaunchGate = isLaunchedStandalone ? Fragment : StartupGate;
  return (
    <Column fill style={{ backgroundColor: colors.background }}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <LaunchGate>
        <RootStack />
      </LaunchGate>
      <FeedbackHost />
    </Column>
  );
}
