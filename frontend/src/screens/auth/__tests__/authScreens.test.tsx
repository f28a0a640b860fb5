import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { buildNewUser, buildUser } from '@test/fixtures/users';
import { renderApp } from '@test/renderApp';

const CREDENTIALS = { Email: 'asha@example.com', Password: 'long enough' };

function submitForm(textByLabel: Record<string, string>, buttonName: string): void {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
}

describe('Sign-in', () => {
  beforeEach(() => renderApp({ user: null }));

  it('opens Home after a successful sign-in', async () => {
    fakeApi.on('post', '/auth/login', () => ({ token: 'token', user: buildUser() }));

    submitForm(CREDENTIALS, 'Sign in');

    expect(await screen.findByRole('heading', { name: 'Asha' })).toBeOnTheScreen();
  });

  it('refuses a malformed email beside its field', async () => {
    submitForm({ ...CREDENTIALS, Email: 'asha' }, 'Sign in');

    expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  });

  it('says that the server is unreachable and keeps the input', async () => {
    fakeApi.setOffline(true);

    submitForm(CREDENTIALS, 'Sign in');

    expect(await screen.findByText(/could not reach Kasoti/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.Password);
  });

  it('offers registration with what was typed after a failed sign-in', async () => {
    fakeApi.fail('post', '/auth/login', { status: 401, code: 'invalidCredentials' });
    submitForm(CREDENTIALS, 'Sign in');

    fireEvent.press(
      await screen.findByRole('button', { name: 'Create an account with this email' }),
    );

    await screen.findByLabelText('Name');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(CREDENTIALS.Email);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIALS.Password);
  });
});

describe('registration', () => {
  const registration = { ...CREDENTIALS, Name: 'Asha' };

  beforeEach(() => renderApp({ user: null, url: '/register' }));

  it('opens Onboarding for the new account', async () => {
    fakeApi.on('post', '/auth/register', () => ({ token: 'token', user: buildNewUser() }));

    submitForm(registration, 'Create account');

    expect(await screen.findByText('How will you use Kasoti?')).toBeOnTheScreen();
  });

  it('refuses a password of 7 characters', async () => {
    submitForm({ ...registration, Password: '1234567' }, 'Create account');

    expect(await screen.findByText(/^Choose a password of 8/)).toBeOnTheScreen();
  });

  it('says that the email is taken', async () => {
    const errors = [{ field: 'email', code: 'emailTaken', message: 'email is taken' }];
    fakeApi.fail('post', '/auth/register', { status: 409, code: 'emailTaken', errors });

    submitForm(registration, 'Create account');

    expect(await screen.findByText(/already has an account/)).toBeOnTheScreen();
  });

  it("words a field that the server refused in the user's terms", async () => {
    const errors = [{ field: 'displayName', code: 'custom', message: 'must not contain NUL' }];
    fakeApi.fail('post', '/auth/register', { status: 400, code: 'validationFailed', errors });

    submitForm(registration, 'Create account');

    expect(await screen.findByText(/^Enter a name/)).toBeOnTheScreen();
  });
});
