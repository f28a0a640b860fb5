import type { INestApplicationContext } from '@nestjs/common';

import { addMs, DAY_MS } from '../../src/common/durations.js';
import { FriendsService } from '../../src/friends/friends.service.js';
import { MentorLinksService } from '../../src/mentors/mentor-links.service.js';
import type { User } from '../../src/users/users.schemas.js';
import type { FakeClock } from '../fake-clock.js';
import type { SampleData } from './load-sample-data.js';

const FRIEND_NAMES = ['Ishita', 'Kabir', 'Meera', 'Rohan', 'Tanvi', 'Zoya'];
const REQUEST_SENDER_NAMES = ['Farhan'];
const REQUEST_RECIPIENT_NAMES = ['Omkar'];
const MENTORED_NAMES = ['Dhruv', 'Kavya', 'Tenzin'];
const RELATIONSHIP_AGE_MS = 30 * DAY_MS;

/** Gives the test student friends and a request each way, and the test mentor four students. */
export async function loadPeople(
  app: INestApplicationContext,
  clock: FakeClock,
  { testLogins: { student, mentor }, cohort }: Pick<SampleData, 'testLogins' | 'cohort'>,
): Promise<void> {
  const friendsService = app.get(FriendsService);
  const selectStudents = (names: string[]): User[] =>
    cohort.filter(({ displayName }) => names.includes(displayName));

  const now = clock.now();
  clock.setTime(addMs(now, -RELATIONSHIP_AGE_MS));
  for (const friend of selectStudents(FRIEND_NAMES)) {
    const request = await friendsService.sendRequest(student.id, friend.linkCode);
    await friendsService.answerRequest(friend.id, request.id, 'accepted');
  }
  for (const { id } of [student, ...selectStudents(MENTORED_NAMES)]) {
    await app.get(MentorLinksService).linkMentor(id, mentor.linkCode);
  }

  clock.setTime(now);
  for (const sender of selectStudents(REQUEST_SENDER_NAMES)) {
    await friendsService.sendRequest(sender.id, student.linkCode);
  }
  for (const recipient of selectStudents(REQUEST_RECIPIENT_NAMES)) {
    await friendsService.sendRequest(student.id, recipient.linkCode);
  }
}
