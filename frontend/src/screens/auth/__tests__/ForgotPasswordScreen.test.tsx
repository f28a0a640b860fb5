import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { pressButton } from '@test/playerDriver';
import { renderApp } from '@test/renderApp';

describe('Forgot password', () => {
  beforeEach(async () => {
    await renderApp({ user: null });
    fireEvent.changeText(screen.getByLabelText('Email'), 'asha@example.com');
    await pressButton('Forgot password?');
  });

  it('requests a link for the email that was typed on Sign-in', async () => {
    fakeApi.on('post', '/auth/reset-request', () => undefined);

    await pressButton('Send link');

    expect(await screen.findByText(/^If asha@example.com has an account/)).toBeOnTheScreen();
  });

  it('says how long to wait after too many requests', async () => {
    fakeApi.fail('post', '/auth/reset-request', { status: 429, code: 'rateLimited' });

    await pressButton('Send link');

    expect(await screen.findByRole('alert')).toHaveTextContent(/try again in an hour/);
  });
});
