import { useColorScheme } from 'react-native';

import { useSettingsStore } from '@/store/settingsStore';

import { darkTheme, lightTheme, type Theme } from './palette';

/** Returns the theme chosen in the settings, or the system's when the setting is `system`. */
export function useTheme(): Theme {
  const systemScheme = useColorScheme();
  const appearance = useSettingsStore((state) => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? darkTheme : lightTheme;
}
