import { describe, expect, it } from 'vitest';

import { createFriendship, sendFriendRequest } from '../../test/friend-factories.js';
import { insertStudents } from '../../test/generated-students.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import { HOUR_MS } from '../common/durations.js';
import type { Friendship } from './friends.schemas.js';
import { friendships } from './friends.tables.js';

const app = useTestApp();

/** No generated code has a 0. */
const UNUSED_CODE = '000000';

async function createStudents() {
  return {
    asha: await app.createUser('student', 'Asha'),
    kabir: await app.createUser('student', 'Kabir'),
  };
}

async function listFriendships(user: TestUser): Promise<string[]> {
  const { body } = await user.get('/friends').expect(200);
  return body.items.map(({ displayName, state }: Friendship) => `${displayName} ${state}`);
}

async function listNotifications(user: TestUser) {
  return (await user.get('/notifications')).body.items;
}

describe('a friend request', () => {
  it('is pending on both sides, and notifies the recipient', async () => {
    const { asha, kabir } = await createStudents();

    await sendFriendRequest(asha, kabir);

    expect(await listFriendships(asha)).toEqual(['Kabir sent']);
    expect(await listFriendships(kabir)).toEqual(['Asha received']);
    expect(await listNotifications(kabir)).toMatchObject([
      { actorName: 'Asha', event: { kind: 'friendRequested' } },
    ]);
  });

  it('makes friends once accepted, and notifies the sender', async () => {
    const { asha, kabir } = await createStudents();

    await createFriendship(asha, kabir);

    expect(await listFriendships(asha)).toEqual(['Kabir accepted']);
    expect(await listFriendships(kabir)).toEqual(['Asha accepted']);
    expect(await listNotifications(asha)).toMatchObject([{ event: { kind: 'friendAccepted' } }]);
  });

  it('notifies once when it is repeated', async () => {
    const { asha, kabir } = await createStudents();

    await sendFriendRequest(asha, kabir);
    await sendFriendRequest(asha, kabir);

    expect(await listNotifications(kabir)).toHaveLength(1);
  });

  it('makes one friendship when both students ask at once', async () => {
    const { asha, kabir } = await createStudents();

    await Promise.all([sendFriendRequest(asha, kabir), sendFriendRequest(kabir, asha)]);

    expect(await listFriendships(asha)).toEqual(['Kabir accepted']);
  });

  it('cannot be accepted by its sender', async () => {
    const { asha, kabir } = await createStudents();
    const id = await sendFriendRequest(asha, kabir);

    await asha.post(`/friends/${id}/accept`).expect(404);

    expect(await listFriendships(kabir)).toEqual(['Asha received']);
  });

  it('leaves both lists when it is declined', async () => {
    const { asha, kabir } = await createStudents();

    await kabir.post(`/friends/${await sendFriendRequest(asha, kabir)}/decline`).expect(204);

    expect([await listFriendships(asha), await listFriendships(kabir)]).toEqual([[], []]);
  });

  it('cannot be sent again after a decline, even after a removal', async () => {
    const { asha, kabir } = await createStudents();
    const id = await sendFriendRequest(asha, kabir);
    await kabir.post(`/friends/${id}/decline`);
    await asha.delete(`/friends/${id}`);

    const { body } = await asha.post('/friends', { code: kabir.linkCode });

    expect(body).toMatchObject({ status: 409, code: 'friendRequestDeclined' });
  });

  it('can be sent by the student who declined', async () => {
    const { asha, kabir } = await createStudents();
    await kabir.post(`/friends/${await sendFriendRequest(asha, kabir)}/decline`);

    await sendFriendRequest(kabir, asha);

    expect(await listFriendships(asha)).toEqual(['Kabir received']);
  });

  it('is refused for a student with 200 friends', async () => {
    const { asha, kabir } = await createStudents();
    const friendship = {
      senderId: asha.id,
      status: 'accepted',
      updatedAt: app.clock.now(),
    } as const;
    const friendIds = await insertStudents(app, 200);
    await app.database
      .insert(friendships)
      .values(friendIds.map((recipientId) => ({ ...friendship, recipientId })));

    const { body } = await asha.post('/friends', { code: kabir.linkCode });

    expect(body.code).toBe('tooManyFriends');
    expect(await listFriendships(kabir)).toEqual([]);
  });
});

describe('a friendship', () => {
  it('ends for both when one removes it', async () => {
    const { asha, kabir } = await createStudents();

    await kabir.delete(`/friends/${await createFriendship(asha, kabir)}`).expect(204);

    expect(await listFriendships(asha)).toEqual([]);
  });

  it('cannot be removed by a third student', async () => {
    const { asha, kabir } = await createStudents();
    const stranger = await app.createUser('student');

    await stranger.delete(`/friends/${await createFriendship(asha, kabir)}`);

    expect(await listFriendships(asha)).toEqual(['Kabir accepted']);
  });

  it('is listed after received and before sent requests, across pages', async () => {
    const { asha, kabir } = await createStudents();
    await createFriendship(asha, kabir);
    await sendFriendRequest(asha, await app.createUser('student', 'Bhavna'));
    await sendFriendRequest(await app.createUser('student', 'Zoya'), asha);

    const { body: firstPage } = await asha.get('/friends?limit=2');
    const { body: secondPage } = await asha.get(`/friends?cursor=${firstPage.nextCursor}`);

    expect(firstPage).toMatchObject({
      items: [{ displayName: 'Zoya' }, { displayName: 'Kabir' }],
      friendCount: 1,
      receivedCount: 1,
    });
    expect(secondPage).toMatchObject({ items: [{ displayName: 'Bhavna' }], nextCursor: null });
  });
});

describe('a friend code', () => {
  it('ignores case and spaces', async () => {
    const { asha, kabir } = await createStudents();
    const code = ` ${kabir.linkCode.slice(0, 3)} ${kabir.linkCode.slice(3)}\n`.toLowerCase();

    expect((await asha.post('/friends', { code })).body.displayName).toBe('Kabir');
  });

  it.each(['', 'ABCDE', 'ABCDEFG', 'ABC-EF', 123_456])('is invalid as %j', async (code) => {
    const student = await app.createUser('student');

    const { body } = await student.post('/friends', { code });

    expect(body).toMatchObject({ status: 400, errors: [{ field: 'code' }] });
  });

  it("is refused when it is the student's own", async () => {
    const student = await app.createUser('student');

    expect((await student.post('/friends', { code: student.linkCode })).body.code).toBe('ownCode');
  });

  it("is unknown when it is a mentor's", async () => {
    const [student, mentor] = [await app.createUser('student'), await app.createUser('mentor')];

    const { body } = await student.post('/friends', { code: mentor.linkCode });

    expect(body).toMatchObject({ status: 404, code: 'unknownCode' });
  });

  it('is refused for an hour after 10 wrong guesses on any route', async () => {
    const { asha, kabir } = await createStudents();
    for (let guessIndex = 0; guessIndex < 5; guessIndex++) {
      await asha.post('/friends', { code: UNUSED_CODE }).expect(404);
      await asha.post('/mentors/lookup', { code: UNUSED_CODE }).expect(404);
    }

    const limited = await asha.post('/friends', { code: kabir.linkCode });
    app.clock.advance(HOUR_MS);
    const allowed = await asha.post('/friends', { code: kabir.linkCode });

    expect([limited.status, allowed.status]).toEqual([429, 200]);
  });

  it('does not count as a guess when it is right', async () => {
    const { asha, kabir } = await createStudents();
    for (let requestIndex = 0; requestIndex < 10; requestIndex++) {
      await sendFriendRequest(asha, kabir);
    }

    expect((await asha.post('/friends', { code: UNUSED_CODE })).status).toBe(404);
  });
});
