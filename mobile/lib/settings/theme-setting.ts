import { z } from 'zod';
import type { Runtime } from '../runtime/runtime';
import type { ThemePreference } from '../theme/preference';
import { readSetting, type Setting, writeSetting } from './settings';

const THEME_SETTING: Setting<ThemePreference> = {
  key: 'theme',
  scope: 'device',
  schema: z.enum(['system', 'light', 'dark']),
  defaultValue: 'system',
};

export async function restoreThemePreference({ database, themePreference }: Runtime): Promise<void> {
  themePreference.setState(await readSetting(database, THEME_SETTING));
}

export async function saveThemePreference(
  { database, themePreference }: Runtime,
  preference: ThemePreference,
): Promise<void> {
  themePreference.setState(preference);
  await writeSetting(database, THEME_SETTING, preference);
}
