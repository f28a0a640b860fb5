import { screen, waitFor } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { buildNotification } from '@test/fixtures/notifications';
import { buildUser } from '@test/fixtures/users';
import { pressButton } from '@test/playerDriver';
import { renderApp } from '@test/renderApp';

import type { Schemas } from '@/api/types';

function serveInbox(items: Schemas['Notification'][]): void {
  fakeApi.on('get', '/notifications', () => ({ items, nextCursor: null }));
  fakeApi.on('get', '/notifications/unread-count', () => ({ unreadCount: items.length }));
  fakeApi.on('post', '/notifications/read', () => {
    fakeApi.on('get', '/notifications/unread-count', () => ({ unreadCount: 0 }));
  });
}

describe('the bell', () => {
  beforeEach(() => serveInbox([buildNotification()]));

  it.each(['student', 'mentor', 'editor'] as const)(
    "opens the inbox from a %s's first tab",
    async (role) => {
      await renderApp({ user: buildUser({ role }) });

      await pressButton('Notifications, 1 unread');

      expect(await screen.findByText('Kabir sent you a friend request')).toBeOnTheScreen();
    },
  );

  it('shows no unread count after a visit to the inbox', async () => {
    await renderApp();
    await pressButton('Notifications, 1 unread');
    await screen.findByText('Kabir sent you a friend request');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Notifications' })).toBeOnTheScreen();
  });
});

describe('the inbox', () => {
  it('marks as read only up to the newest notification that it shows', async () => {
    const notification = buildNotification();
    serveInbox([notification]);

    await renderApp({ url: '/notifications' });

    await waitFor(() =>
      expect(fakeApi.getRequests('post', '/notifications/read')).toMatchObject([
        { body: { until: notification.createdAt } },
      ]),
    );
  });

  const regraded = { attemptId: 'attempt-1', testTitle: 'Mock 3', oldScore: 7, newScore: 12 };
  const replied = { threadId: 'thread-1', threadTitle: 'Why is work zero?' };
  it.each([
    [{ kind: 'friendRequested' }, 'student', /friend request/, '/friends'],
    [{ kind: 'friendAccepted' }, 'student', /accepted your request/, '/friends'],
    [{ kind: 'mentorLinked' }, 'student', /is now your mentor/, '/mentors'],
    [{ kind: 'mentorLinked' }, 'mentor', /added you as a mentor/, '/students/user-2'],
    [{ kind: 'doubtReplied', ...replied }, 'editor', /Why is work zero/, '/doubts/thread-1'],
    [{ kind: 'regraded', ...regraded }, 'student', /from 7 to 12/, '/attempts/attempt-1/result'],
  ] as const)(
    'opens the subject of %j for the %s role',
    async (event, role, label, expectedPath) => {
      serveInbox([buildNotification({ event })]);
      const app = await renderApp({ url: '/notifications', user: buildUser({ role }) });

      await pressButton(label);

      expect(app.getPathname()).toBe(expectedPath);
    },
  );

  it('says when it is empty', async () => {
    serveInbox([]);

    await renderApp({ url: '/notifications' });

    expect(await screen.findByText('You are all caught up')).toBeOnTheScreen();
  });
});
