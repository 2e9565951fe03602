import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RuntimeContext } from '../lib/runtime/context';
import type { Runtime } from '../lib/runtime/runtime';
import { ThemeProvider } from '../lib/theme/ThemeProvider';

export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={runtime.queryClient}>
            <ThemeProvider preferenceStore={runtime.themePreference}>{children}</ThemeProvider>
          </QueryClientProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
