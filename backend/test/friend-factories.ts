import type { TestUser } from './test-app.js';

/** Returns the id of the friendship. */
export async function sendFriendRequest(sender: TestUser, recipient: TestUser): Promise<string> {
  const { body } = await sender.post('/friends', { code: recipient.linkCode }).expect(200);
  return body.id;
}

/** Returns the id of the friendship. */
export async function createFriendship(sender: TestUser, recipient: TestUser): Promise<string> {
  const id = await sendFriendRequest(sender, recipient);
  await recipient.post(`/friends/${id}/accept`).expect(204);
  return id;
}
