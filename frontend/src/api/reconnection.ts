import { focusManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import { subscribeToReconnect, useConnectivityStore } from '@/store/connectivityStore';

import { apiClient } from './client';
import { isOfflineError } from './errors';
import { queryClient } from './queryClient';

const PROBE_INTERVAL_MS = 5_000;

function refetchFailedQueries(): void {
  void queryClient.refetchQueries(
    { type: 'active', predicate: (query) => isOfflineError(query.state.error) },
    { cancelRefetch: false },
  );
}

/**
 * While offline, probes the server on an interval, at foreground and at each network event.
 * Only a response ends the offline state. Returns a function that stops the monitor.
 */
export function startReconnectionMonitor(): () => void {
  let isProbing = false;

  async function probeServer(): Promise<void> {
    if (isProbing || !useConnectivityStore.getState().isOffline || !focusManager.isFocused())
      return;
    isProbing = true;
    // The transport records the outcome in the connectivity store.
    await Promise.allSettled([apiClient.GET('/health')]);
    isProbing = false;
  }

  const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
  const networkSubscription = addNetworkStateListener(probeServer);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    void probeServer();
  });
  const unsubscribeFromReconnect = subscribeToReconnect(refetchFailedQueries);

  return () => {
    clearInterval(timer);
    networkSubscription.remove();
    appStateSubscription.remove();
    unsubscribeFromReconnect();
  };
}
