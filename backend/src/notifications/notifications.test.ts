import { describe, expect, it } from 'vitest';

import { useTestApp } from '../../test/test-app.js';
import { MINUTE_MS } from '../common/durations.js';
import type { NotificationEvent } from './notifications.schemas.js';
import { NotificationsService } from './notifications.service.js';

const app = useTestApp();

async function notifyUser(userId: string, event: NotificationEvent, actorId?: string) {
  app.clock.advance(MINUTE_MS);
  await app.nest.get(NotificationsService).notifyUsers(app.database, [{ userId, event, actorId }]);
}

describe('the inbox', () => {
  it("shows the actor's current name", async () => {
    const [student, friend] = [await app.createUser('student'), await app.createUser('student')];
    await notifyUser(student.id, { kind: 'friendRequested' }, friend.id);
    await friend.patch('/me', { displayName: 'Renamed' });

    const { body } = await student.get('/notifications');

    expect(body.items).toMatchObject([{ actorId: friend.id, actorName: 'Renamed', isRead: false }]);
  });

  it('pages from the newest to the oldest', async () => {
    const student = await app.createUser('student');
    await notifyUser(student.id, { kind: 'friendRequested' });
    await notifyUser(student.id, { kind: 'mentorLinked' });

    const firstPage = await student.get('/notifications?limit=1');
    const secondPage = await student.get(`/notifications?cursor=${firstPage.body.nextCursor}`);

    expect([...firstPage.body.items, ...secondPage.body.items]).toMatchObject([
      { event: { kind: 'mentorLinked' } },
      { event: { kind: 'friendRequested' } },
    ]);
  });

  it('leaves unread what arrived after the read marker', async () => {
    const student = await app.createUser('student');
    await notifyUser(student.id, { kind: 'friendRequested' });
    const until = app.clock.now().toISOString();
    await notifyUser(student.id, { kind: 'mentorLinked' });

    await student.post('/notifications/read', { until }).expect(204);

    expect((await student.get('/notifications/unread-count')).body).toEqual({ unreadCount: 1 });
  });

  it('receives nothing of a category that is turned off', async () => {
    const student = await app.createUser('student');
    const preferences = (await student.get('/notifications/preferences')).body;
    await student.put('/notifications/preferences', { ...preferences, friends: false });

    await notifyUser(student.id, { kind: 'friendRequested' });
    await notifyUser(student.id, { kind: 'mentorLinked' });

    const { body } = await student.get('/notifications');
    expect(body.items).toMatchObject([{ event: { kind: 'mentorLinked' } }]);
  });
});
