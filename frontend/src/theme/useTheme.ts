import { Appearance, type ColorSchemeName } from 'react-native';
import { create } from 'zustand';

import { useSettingsStore } from '@/store/settingsStore';

import { darkTheme, lightTheme, type Theme } from './palette';

// One listener serves every component; `useColorScheme` would register one for each `Text`.
const useSystemSchemeStore = create<{ scheme: ColorSchemeName | null | undefined }>((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set({ scheme: colorScheme }));
  return { scheme: Appearance.getColorScheme() };
});

/** Returns the theme chosen in the settings, or the system's when the setting is `system`. */
export function useTheme(): Theme {
  const systemScheme = useSystemSchemeStore((state) => state.scheme);
  const appearance = useSettingsStore((state) => state.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? darkTheme : lightTheme;
}
