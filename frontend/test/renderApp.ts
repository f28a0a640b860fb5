import { act, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { useAuthStore, type User } from '@/store/authStore';

import { buildUser } from './fixtures/users';
import { signInAs } from './session';

interface RenderAppOptions {
  url?: string;
  /** The account whose session is stored at launch, or null for none. Defaults to a student. */
  user?: User | null;
}

/** Launches the app with its real routes, layouts and API client, and turns on fake timers. */
export async function renderApp({ url = '/', user = buildUser() }: RenderAppOptions = {}): Promise<
  ReturnType<typeof renderRouter>
> {
  jest.useFakeTimers({ now: Date.now() });
  if (user) await signInAs(user);
  useAuthStore.setState(useAuthStore.getInitialState());

  const app = renderRouter('src/app', { initialUrl: url });
  await waitFor(() => expect(useAuthStore.getState().isRestored).toBe(true));
  await act(async () => undefined);
  return app;
}
