import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';

import { useTheme } from '@/theme';

/** Applies the theme to the status bar, the window and the area behind screen transitions. */
export function SystemTheme({ children }: PropsWithChildren): ReactElement {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    primary: colors.accentText,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
  };

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
