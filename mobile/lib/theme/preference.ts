import { createStore, type StoreApi } from 'zustand/vanilla';

export type ThemePreference = 'system' | 'light' | 'dark';
export type ThemePreferenceStore = StoreApi<ThemePreference>;

export function createThemePreferenceStore(): ThemePreferenceStore {
  return createStore<ThemePreference>(() => 'system');
}
