import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../lib/runtime/context';
import { saveThemePreference } from '../../lib/settings/theme-setting';
import { SegmentedControl } from '../ui/SegmentedControl';

const THEME_OPTIONS = [
  { value: 'system', label: 'Automatic', icon: 'contrast-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
] as const;

export function ThemePicker(): ReactElement {
  const runtime = useRuntime();
  return (
    <SegmentedControl
      label="Theme"
      options={THEME_OPTIONS}
      value={useStore(runtime.themePreference)}
      onChange={(preference) =>
        void saveThemePreference(runtime, preference).catch(runtime.feedback.showError)
      }
    />
  );
}
