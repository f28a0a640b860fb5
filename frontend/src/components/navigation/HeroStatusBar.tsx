import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Light status bar icons, for a screen whose top is the hero gradient. */
export function HeroStatusBar(): ReactElement | null {
  const isFocused = useIsFocused();
  return isFocused ? <StatusBar style="light" /> : null;
}
