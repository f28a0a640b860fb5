import { screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { buildUser } from '@test/fixtures/users';
import { pressButton } from '@test/playerDriver';
import { renderApp } from '@test/renderApp';

import { getServices, setServices } from '@/services';
import type { GoogleSignIn } from '@/services/googleSignIn';

async function continueWithGoogle(requestIdToken: GoogleSignIn['requestIdToken']): Promise<void> {
  setServices({ ...getServices(), googleSignIn: { requestIdToken } });
  await renderApp({ user: null });
  await pressButton('Continue with Google');
}

describe('Continue with Google', () => {
  it('is absent when the build has no client id', async () => {
    await renderApp({ user: null });

    expect(screen.queryByText('Continue with Google')).toBeNull();
  });

  it('signs in with the ID token of the chosen account', async () => {
    fakeApi.on('post', '/auth/google', ({ body }) => ({
      token: 'token',
      user: buildUser({ displayName: `Owner of ${body.idToken}` }),
    }));

    await continueWithGoogle(async () => 'id-token');

    expect(await screen.findByRole('heading', { name: 'Owner of id-token' })).toBeOnTheScreen();
  });

  it('shows no error when the chooser is closed', async () => {
    await continueWithGoogle(async () => null);

    await screen.findByRole('button', { name: 'Continue with Google', busy: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('suggests email when the chooser fails', async () => {
    await continueWithGoogle(() => Promise.reject(new Error('PLAY_SERVICES_NOT_AVAILABLE')));

    expect(await screen.findByRole('alert')).toHaveTextContent(/use your email/);
  });

  it('asks for the password when the email belongs to another account', async () => {
    fakeApi.fail('post', '/auth/google', { status: 409, code: 'emailTaken' });

    await continueWithGoogle(async () => 'id-token');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Sign in with its password/);
  });
});
