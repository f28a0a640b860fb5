import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { buildUser } from '@test/fixtures/users';
import { pressButton } from '@test/playerDriver';
import { renderApp } from '@test/renderApp';

async function openPasswordScreen(hasPassword: boolean): Promise<void> {
  fakeApi.on('get', '/auth/methods', () => ({ hasPassword, hasGoogle: !hasPassword }));
  await renderApp({ url: '/profile' });
  await pressButton('Password');
}

async function submitPasswords(newPassword: string): Promise<void> {
  await openPasswordScreen(true);
  fireEvent.changeText(await screen.findByLabelText('Current password'), 'old password');
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
  await pressButton('Change password');
}

describe('Password', () => {
  it('confirms a change', async () => {
    fakeApi.on('put', '/auth/password', () => undefined);

    await submitPasswords('new password');

    expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  });

  it('refuses a short new password', async () => {
    await submitPasswords('short');

    expect(await screen.findByRole('alert')).toHaveTextContent(/8 to 200 characters/);
  });

  it('says that the current password is wrong', async () => {
    const errors = [{ field: 'currentPassword', code: 'wrongPassword', message: '' }];
    fakeApi.fail('put', '/auth/password', { status: 400, code: 'validationFailed', errors });

    await submitPasswords('new password');

    expect(await screen.findByRole('alert')).toHaveTextContent(/not your current password/);
  });

  it.each([
    ['has forgotten the password', true, 'Forgot it?'],
    ['has no password', false, 'Email me a link'],
  ])('requests a link for a user who %s', async (_case, hasPassword, buttonName) => {
    fakeApi.on('post', '/auth/reset-request', () => undefined);
    await openPasswordScreen(hasPassword);

    await pressButton(buttonName);

    await screen.findByText('Check your email');
    expect(fakeApi.getRequests('post', '/auth/reset-request')).toMatchObject([
      { body: { email: buildUser().email } },
    ]);
  });
});
