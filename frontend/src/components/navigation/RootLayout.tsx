import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { startProfileRefresh } from '@/api/me';
import { startReconnectionMonitor } from '@/api/reconnection';
import { startStudentCacheCleanup } from '@/api/studentCache';
import { ToastHost } from '@/components/ui/ToastHost';
import { getServices } from '@/services';
import { startAttemptRuntime } from '@/store/attempts/attemptRuntime';
import { restoreSession, useAuthStore } from '@/store/authStore';
import { startPurchaseRecovery } from '@/store/purchases/purchaseRecovery';
import { startReminderRuntime } from '@/store/reminders/reminderRuntime';
import { fontAssets } from '@/theme';

import { AppProviders } from './AppProviders';
import { RootStack } from './RootStack';
import { SystemTheme } from './SystemTheme';

/** Keeps the splash screen up until the fonts and the stored session are loaded. */
export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useAuthStore((state) => state.isRestored);
  const userId = useAuthStore((state) => state.session?.user.id);
  const isMentor = useAuthStore((state) => state.session?.user.role === 'mentor');
  const isStudent = useAuthStore((state) => state.session?.user.role === 'student');
  // A font that fails to load falls back to the system font.
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (!isSessionRestored) void restoreSession();
  }, [isSessionRestored]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
  useEffect(() => startReconnectionMonitor(), []);
  useEffect(() => startAttemptRuntime(), []);
  useEffect(() => (isReady ? startReminderRuntime() : undefined), [isReady]);
  useEffect(() => (userId ? startProfileRefresh() : undefined), [userId]);
  useEffect(() => (isMentor ? startStudentCacheCleanup() : undefined), [isMentor, userId]);
  useEffect(() => (isStudent ? startPurchaseRecovery() : undefined), [isStudent, userId]);

  if (!isReady) return null;
  const { Overlay } = getServices();
  return (
    <AppProviders>
      <SystemTheme>
        <RootStack />
        {Overlay && <Overlay />}
        <ToastHost />
      </SystemTheme>
    </AppProviders>
  );
}
