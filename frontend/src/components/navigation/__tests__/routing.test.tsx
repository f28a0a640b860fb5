import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { buildNewUser, buildUser } from '@test/fixtures/users';
import { renderApp } from '@test/renderApp';

import { invalidatePaths } from '@/api/queryClient';

describe('routing', () => {
  it('opens Sign-in without a stored session', async () => {
    const app = await renderApp({ user: null, url: '/profile' });

    expect(app.getPathname()).toBe('/sign-in');
  });

  it('opens Onboarding for a user who has no role', async () => {
    const app = await renderApp({ user: buildNewUser() });

    expect(app.getPathname()).toBe('/onboarding');
  });

  it('opens Home for a student', async () => {
    await renderApp({ url: '/sign-in' });

    expect(screen.getByRole('heading', { name: 'Asha' })).toBeOnTheScreen();
  });

  it.each(['mentor', 'editor'] as const)('gives the %s role no Home tab', async (role) => {
    await renderApp({ user: buildUser({ role }) });

    expect(screen.getByLabelText('Profile')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Home')).toBeNull();
  });

  it('follows a role that the server has changed', async () => {
    await renderApp();
    fakeApi.on('get', '/me', () => buildUser({ role: 'editor' }));

    await act(() => invalidatePaths('/me'));

    expect(screen.queryByLabelText('Home')).toBeNull();
  });

  it('returns to Sign-in and says why when the server refuses the token', async () => {
    await renderApp({ url: '/profile' });
    fakeApi.fail('get', '/me', { status: 401, code: 'unauthenticated' });

    await act(() => invalidatePaths('/me'));

    expect(await screen.findByText('You were signed out')).toBeOnTheScreen();
  });

  it.each([
    ['/', buildUser()],
    ['/students', buildUser({ role: 'mentor' })],
    ['/onboarding', buildNewUser()],
    ['/sign-in', null],
  ])("leads from an unknown link to the user's start at %s", async (expectedPathname, user) => {
    const app = await renderApp({ url: '/no/such/page', user });

    fireEvent.press(screen.getByRole('button', { name: 'Go to the start' }));

    expect(app.getPathname()).toBe(expectedPathname);
  });
});
