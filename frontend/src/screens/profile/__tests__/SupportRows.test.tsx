import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@test/renderApp';
import { Linking } from 'react-native';

import { getServices, setServices } from '@/services';

const CONTACT_URL = 'mailto:help@example.com';

describe('Help in Profile', () => {
  beforeEach(async () => {
    setServices({ ...getServices(), supportLinks: { contactUrl: CONTACT_URL } });
    await renderApp({ url: '/profile' });
  });

  it('opens a configured link', () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);

    fireEvent.press(screen.getByText('Contact us'));

    expect(openUrl).toHaveBeenCalledWith(CONTACT_URL);
  });

  it('omits a link that is not configured', () => {
    expect(screen.queryByText('Privacy policy')).toBeNull();
  });

  it('shows the address when no app can open it', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));

    fireEvent.press(screen.getByText('Contact us'));

    expect(await screen.findByText(/can open help@example.com$/)).toBeOnTheScreen();
  });
});
