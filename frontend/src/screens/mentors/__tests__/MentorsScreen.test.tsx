import { fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { pressButton } from '@test/playerDriver';
import { renderApp } from '@test/renderApp';

import type { Schemas } from '@/api/types';

const mentor = { id: 'mentor-1', displayName: 'Mrs Rao', linkedAt: '2027-01-09T06:00:00.000Z' };

function serveMentors(...items: Schemas['LinkedUser'][]): void {
  fakeApi.on('get', '/mentors', () => ({ items, nextCursor: null }));
}

describe("entering a mentor's code", () => {
  beforeEach(async () => {
    serveMentors();
    fakeApi.on('post', '/mentors/lookup', () => ({ displayName: 'Mrs Rao' }));
    fakeApi.on('post', '/mentors', () => serveMentors(mentor));
    await renderApp({ url: '/mentors' });
    await pressButton('Enter a mentor’s code');
    fireEvent.changeText(await screen.findByLabelText('Mentor’s code'), 'ab3k9z');
    await pressButton('Next');
    await screen.findByRole('button', { name: 'Link mentor' });
  });

  it('shows the name before it links', async () => {
    expect(await screen.findByRole('heading', { name: 'Link Mrs Rao?' })).toBeOnTheScreen();
    expect(fakeApi.getRequests('post', '/mentors')).toEqual([]);
  });

  it('lists the mentor after the confirmation', async () => {
    await pressButton('Link mentor');

    expect(await screen.findByRole('button', { name: 'Unlink Mrs Rao' })).toBeOnTheScreen();
    expect(fakeApi.getRequests('post', '/mentors')).toMatchObject([{ body: { code: 'AB3K9Z' } }]);
  });
});

describe('inviting a mentor', () => {
  beforeEach(async () => {
    serveMentors();
    fakeApi.on('post', '/mentors/invite', () => ({
      code: 'W4TR8N',
      expiresAt: new Date(Date.now() + 2 * 60 * 60 * 1000).toISOString(),
    }));
    await renderApp({ url: '/mentors' });
    await screen.findByText('No mentors linked');
  });

  it('creates no invite until the student asks', () => {
    expect(fakeApi.getRequests('post', '/mentors/invite')).toEqual([]);
  });

  it('shows the code and its expiry', async () => {
    await pressButton('Invite a mentor');

    expect(await screen.findByText('W4TR8N')).toBeOnTheScreen();
    expect(screen.getByText('Works once. Expires in 2 h.')).toBeOnTheScreen();
  });

  it('cancels the invite without creating another', async () => {
    fakeApi.on('delete', '/mentors/invite', () => undefined);
    await pressButton('Invite a mentor');

    await pressButton('Cancel this invite');

    expect(await screen.findByText('Invite cancelled')).toBeOnTheScreen();
    expect(fakeApi.getRequests('post', '/mentors/invite')).toHaveLength(1);
  });
});

describe('unlinking a mentor', () => {
  it('empties the list after a confirmation', async () => {
    serveMentors(mentor);
    fakeApi.on('delete', '/mentors/{mentorId}', () => serveMentors());
    await renderApp({ url: '/mentors' });

    await pressButton('Unlink Mrs Rao');
    await pressButton('Unlink mentor');

    expect(await screen.findByText('No mentors linked')).toBeOnTheScreen();
  });
});
