import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { type Services, setServices } from '@/services';

const routeContext = require.context('./app');

function App(): ReactElement {
  return <ExpoRoot context={routeContext} />;
}

/** Starts the app with the services that an entry point built. */
export function registerApp(services: Services): void {
  setServices(services);
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(App);
}
