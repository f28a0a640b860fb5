import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { buildUser } from '@test/fixtures/users';
import { renderApp } from '@test/renderApp';

import { useSettingsStore } from '@/store/settingsStore';

async function pickOption(rowTitle: string, optionName: string): Promise<void> {
  fireEvent.press(screen.getByText(rowTitle));
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
}

describe('Profile', () => {
  beforeEach(async () => {
    fakeApi.on('patch', '/me', ({ body }) => buildUser(body));
    await renderApp({ url: '/profile' });
  });

  it('shows a changed target exam', async () => {
    await pickOption('Target exam', 'NEET');

    expect(await screen.findByRole('button', { name: /NEET/ })).toHaveTextContent(/Target exam/);
  });

  it('says when a change was not saved', async () => {
    fakeApi.setOffline(true);

    await pickOption('Class', 'Dropper');

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
  });

  it('shows a changed name', async () => {
    fireEvent.press(screen.getByText('Name'));
    fireEvent.changeText(await screen.findByLabelText('Name'), ' Asha R ');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByRole('heading', { name: 'Asha R' })).toBeOnTheScreen();
  });

  it('changes the appearance', async () => {
    await pickOption('Appearance', 'Dark');

    expect(useSettingsStore.getState().appearance).toBe('dark');
  });

  it('signs out after a confirmation', async () => {
    fireEvent.press(screen.getByText('Sign out'));
    fireEvent.press(await screen.findByRole('button', { name: 'Yes, sign out' }));

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });
});
