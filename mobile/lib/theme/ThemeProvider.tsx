import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import type { ThemePreferenceStore } from './preference';
import { ColorSchemeContext } from './theme';

export function ThemeProvider({
  preferenceStore,
  children,
}: {
  preferenceStore: ThemePreferenceStore;
  children: ReactNode;
}): ReactElement {
  const preference = useStore(preferenceStore);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeContext value={preference === 'system' ? systemScheme : preference}>
      {children}
    </ColorSchemeContext>
  );
}
