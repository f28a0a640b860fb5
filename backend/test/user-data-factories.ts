import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { CredentialsRepository } from '../src/auth/credentials.repository.js';
import { tests } from '../src/catalog/catalog.tables.js';
import { createSimpleTest, RIGHT, sitTest, startAttempt, WRONG } from './attempt-factories.js';
import { createPaidPurchase, createSeries } from './content-factories.js';
import { createReply, createThread, reportPost } from './doubt-factories.js';
import { createFriendship, sendFriendRequest } from './friend-factories.js';
import { createImage, uploadImage } from './image-factories.js';
import { KEY_B, runRegrade } from './regrade-factories.js';
import type { TestApp, TestUser } from './test-app.js';

type UserDataFactory = (app: TestApp, student: TestUser) => Promise<void>;

/** A feature that stores data about a user adds its factory here. */
const USER_DATA_FACTORIES: UserDataFactory[] = [
  addAttempts,
  addOwnTest,
  addQuestionReport,
  addRevision,
  addFriends,
  addMentor,
  addPurchase,
  addImage,
  addDoubts,
  addNotificationPreferences,
  // Last, because `runBackgroundWork` in another factory would run its queued job.
  addCredentials,
];

/** Creates a student with a unique name and with data in every feature. */
export async function createStudentWithAllData(app: TestApp): Promise<TestUser> {
  const student = await app.createUser('student', `Asha ${randomUUID()}`);
  for (const addData of USER_DATA_FACTORIES) {
    await addData(app, student);
  }
  return student;
}

/** A regraded attempt, a retake and a running attempt. */
async function addAttempts(app: TestApp, student: TestUser): Promise<void> {
  const test = await createSimpleTest(app);
  await sitTest(student, test, [RIGHT, WRONG]);
  await runRegrade(app, test, KEY_B);
  await sitTest(student, test, [WRONG, RIGHT]);
  await startAttempt(student, test.testId);
}

async function addOwnTest(app: TestApp, student: TestUser): Promise<void> {
  const test = await createSimpleTest(app);
  await sitTest(student, test, [RIGHT]);
  await app.database
    .update(tests)
    .set({ seriesId: null, ownerId: student.id })
    .where(eq(tests.id, test.testId));
}

async function addQuestionReport(app: TestApp, student: TestUser): Promise<void> {
  const test = await createSimpleTest(app, 1);
  await sitTest(student, test, [WRONG]);
  const report = { reason: 'wrongKey', comment: `Reported by ${student.displayName}` };
  await student.post(`/questions/${test.questionIds[0]}/reports`, report).expect(204);
}

/** A reviewed card with a cause, a note and a bookmark. */
async function addRevision(app: TestApp, student: TestUser): Promise<void> {
  const test = await createSimpleTest(app, 1);
  await sitTest(student, test, [WRONG]);
  const path = `/revision/cards/${test.questionIds[0]}`;
  const annotation = { cause: 'guess', note: `By ${student.displayName}`, isBookmarked: true };
  await student.patch(path, annotation).expect(200);
  await student.post(`${path}/reviews`, { value: RIGHT, reviewCount: 0 }).expect(200);
}

async function addFriends(app: TestApp, student: TestUser): Promise<void> {
  await createFriendship(await app.createUser('student'), student);
  await sendFriendRequest(student, await app.createUser('student'));
}

async function addMentor(app: TestApp, student: TestUser): Promise<void> {
  const mentor = await app.createUser('mentor');
  await student.post('/mentors', { code: mentor.linkCode }).expect(204);
  await student.post('/mentors/invite').expect(200);
}

async function addPurchase(app: TestApp, student: TestUser): Promise<void> {
  const series = await createSeries(await app.createUser('editor'));
  await createPaidPurchase(app, student.id, series.id);
}

async function addImage(_app: TestApp, student: TestUser): Promise<void> {
  await uploadImage(student, await createImage(8, 8).png().toBuffer()).expect(201);
}

/** A thread, a reply, a report and a block. */
async function addDoubts(app: TestApp, student: TestUser): Promise<void> {
  await createThread(student);
  const threadId = await createThread(await app.createUser('student'));
  await createReply(student, threadId);
  await reportPost(student, threadId).expect(204);
  await student.post(`/doubts/posts/${threadId}/block-author`).expect(204);
}

async function addNotificationPreferences(_app: TestApp, student: TestUser): Promise<void> {
  const preferences = { friends: true, mentors: true, doubts: true, regrades: false };
  await student.put('/notifications/preferences', preferences).expect(204);
}

/** A password, a Google identity, a reset token and a reset mail that is still queued. */
async function addCredentials(app: TestApp, { id: userId, email }: TestUser): Promise<void> {
  const credential = { userId, passwordHash: 'unused', isEmailVerified: true };
  await app.nest.get(CredentialsRepository).savePassword(app.database, credential);
  await app.anonymous.post('/auth/google', { idToken: `fake-google:${email}` }).expect(200);
  await app.anonymous.post('/auth/reset-request', { email }).expect(204);
  await app.runBackgroundWork();
  await app.anonymous.post('/auth/reset-request', { email }).expect(204);
}
