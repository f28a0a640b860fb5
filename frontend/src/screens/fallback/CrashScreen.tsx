import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { queryClient } from '@/api/queryClient';
import { AppProviders } from '@/components/navigation/AppProviders';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { logger } from '@/lib/logger';

/** Replaces the root layout, and so its providers, when rendering throws. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    logger.error('Rendering failed', { error });
    SplashScreen.hide();
  }, [error]);

  function retryWithoutCache(): Promise<void> {
    // A cached response that caused the failure would cause it again.
    queryClient.clear();
    return retry();
  }

  return (
    <AppProviders>
      <Screen>
        <EmptyState
          illustration="error"
          title="Something went wrong"
          message="Any answers you gave are saved on this phone."
          action={{ label: 'Try again', onPress: retryWithoutCache }}
        />
      </Screen>
    </AppProviders>
  );
}
