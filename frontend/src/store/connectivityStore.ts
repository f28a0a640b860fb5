import { create } from 'zustand';

interface ConnectivityState {
  /** True from a request that received no response until one that does. */
  isOffline: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({ isOffline: false }));

export function setOffline(isOffline: boolean): void {
  useConnectivityStore.setState({ isOffline });
}

/** Calls `listener` each time the offline state ends. Returns a function that unsubscribes. */
export function subscribeToReconnect(listener: () => void): () => void {
  return useConnectivityStore.subscribe((state, previousState) => {
    if (previousState.isOffline && !state.isOffline) listener();
  });
}
