import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { buildFriendship, buildFriendshipPage } from '@test/fixtures/people';
import { pressButton } from '@test/playerDriver';
import { renderApp } from '@test/renderApp';
import * as Clipboard from 'expo-clipboard';
import { Share } from 'react-native';

import type { Schemas } from '@/api/types';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

function serveFriendships(...friendships: Schemas['Friendship'][]): void {
  fakeApi.on('get', '/friends', () => buildFriendshipPage(friendships));
}

async function sendCode(code: string): Promise<void> {
  await pressButton('Add a friend');
  fireEvent.changeText(await screen.findByLabelText('Friend’s code'), code);
  await pressButton('Send');
}

describe('adding a friend', () => {
  beforeEach(async () => {
    serveFriendships();
    await renderApp({ url: '/friends' });
  });

  it('sends the code without spaces and lists the request', async () => {
    fakeApi.on('post', '/friends', () => buildFriendship('sent'));
    serveFriendships(buildFriendship('sent'));

    await sendCode(' ab3 k9z');

    expect(await screen.findByText('Request sent to Kabir')).toBeOnTheScreen();
    expect(await screen.findByText('Waiting for a reply')).toBeOnTheScreen();
    expect(fakeApi.getRequests('post', '/friends')).toMatchObject([{ body: { code: 'AB3K9Z' } }]);
  });

  it('asks for 6 characters before it sends anything', async () => {
    await sendCode('AB3');

    expect(await screen.findByText(/Enter the 6 letters/)).toBeOnTheScreen();
  });

  it.each([
    { status: 404, code: 'unknownCode', expectedText: /No student has this code/ },
    { status: 409, code: 'ownCode', expectedText: /your own code/ },
    { status: 429, code: 'rateLimited', expectedText: /Too many tries/ },
  ])('explains $code and keeps the text', async ({ expectedText, ...problem }) => {
    fakeApi.fail('post', '/friends', problem);

    await sendCode('AB3K9Z');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Friend’s code')).toHaveDisplayValue('AB3K9Z');
  });
});

describe('a received request', () => {
  beforeEach(async () => {
    serveFriendships(buildFriendship('received'));
    await renderApp({ url: '/friends' });
    await screen.findByText('Requests');
  });

  it('moves to the friends when accepted', async () => {
    fakeApi.on('post', '/friends/{id}/accept', () => undefined);
    serveFriendships(buildFriendship('accepted'));

    await pressButton('Accept Kabir');

    expect(await screen.findByText('Your friends')).toBeOnTheScreen();
  });

  it('leaves the list when declined', async () => {
    fakeApi.on('post', '/friends/{id}/decline', () => undefined);
    serveFriendships();

    await pressButton('Decline Kabir');

    expect(await screen.findByText('Request declined')).toBeOnTheScreen();
    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
  });
});

describe('removing a friend', () => {
  beforeEach(async () => {
    serveFriendships(buildFriendship('accepted'));
    await renderApp({ url: '/friends' });
    await pressButton('Remove Kabir');
  });

  it('happens after a confirmation', async () => {
    fakeApi.on('delete', '/friends/{id}', () => undefined);
    serveFriendships();

    await pressButton('Remove friend');

    expect(await screen.findByText('No friends yet')).toBeOnTheScreen();
  });

  it('shows a failure in the drawer', async () => {
    fakeApi.fail('delete', '/friends/{id}', { status: 500, code: 'internalError' });

    await pressButton('Remove friend');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  });
});

describe('the friend code in Profile', () => {
  beforeEach(async () => {
    serveFriendships();
    await renderApp({ url: '/profile' });
  });

  it('is copied', async () => {
    await pressButton('Copy code');

    expect(await screen.findByText('Copied')).toBeOnTheScreen();
    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('K7M2QX');
  });

  it('is shared', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await pressButton('Share code');

    await waitFor(() =>
      expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('K7M2QX') }),
    );
  });
});
