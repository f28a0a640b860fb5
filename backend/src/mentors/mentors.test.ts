import { describe, expect, it } from 'vitest';

import { insertStudents } from '../../test/generated-students.js';
import { linkMentor } from '../../test/mentor-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import { DAY_MS } from '../common/durations.js';
import { UsersService } from '../users/users.service.js';
import { mentorLinks } from './mentors.tables.js';

const app = useTestApp();

async function createPair() {
  return {
    student: await app.createUser('student', 'Asha'),
    mentor: await app.createUser('mentor', 'Mrs Rao'),
  };
}

async function createInviteCode(student: TestUser): Promise<string> {
  return (await student.post('/mentors/invite').expect(200)).body.code;
}

async function getAccessStatus(mentor: TestUser, student: TestUser): Promise<number> {
  return (await mentor.get(`/students/${student.id}`)).status;
}

describe("linking by the mentor's code", () => {
  it("shows only the mentor's name, and links nobody, before the student confirms", async () => {
    const { student, mentor } = await createPair();

    const { body } = await student.post('/mentors/lookup', { code: mentor.linkCode });

    expect(body).toEqual({ displayName: 'Mrs Rao' });
    expect(await getAccessStatus(mentor, student)).toBe(403);
  });

  it('gives the mentor access and one notification, also when repeated', async () => {
    const { student, mentor } = await createPair();

    await student.post('/mentors', { code: mentor.linkCode.toLowerCase() }).expect(204);
    await student.post('/mentors', { code: mentor.linkCode }).expect(204);

    expect(await getAccessStatus(mentor, student)).toBe(200);
    expect((await mentor.get('/notifications')).body.items).toMatchObject([
      { actorName: 'Asha', event: { kind: 'mentorLinked' } },
    ]);
  });

  it("does not accept another student's code", async () => {
    const [student, classmate] = [await app.createUser('student'), await app.createUser('student')];

    const { body } = await student.post('/mentors', { code: classmate.linkCode });

    expect(body.code).toBe('unknownCode');
  });
});

describe('linking by an invite', () => {
  it('links at once, and tells the student', async () => {
    const { student, mentor } = await createPair();

    const { body } = await mentor.post('/students', { code: await createInviteCode(student) });

    expect(body).toEqual({ displayName: 'Asha' });
    expect((await student.get('/mentors')).body.items).toMatchObject([{ displayName: 'Mrs Rao' }]);
    expect((await student.get('/notifications')).body.items).toMatchObject([
      { actorName: 'Mrs Rao', event: { kind: 'mentorLinked' } },
    ]);
  });

  it("does not accept the student's friend code", async () => {
    const { student, mentor } = await createPair();

    const { body } = await mentor.post('/students', { code: student.linkCode });

    expect(body.code).toBe('unknownCode');
  });

  it('links one of two mentors who enter the code at once', async () => {
    const { student, mentor } = await createPair();
    const mentors = [mentor, await app.createUser('mentor')];
    const code = await createInviteCode(student);

    const responses = await Promise.all(mentors.map((user) => user.post('/students', { code })));

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
    expect((await student.get('/mentors')).body.items).toHaveLength(1);
  });

  it.each([
    { ageMs: DAY_MS - 1, expectedStatus: 200 },
    { ageMs: DAY_MS, expectedStatus: 404 },
  ])('answers $expectedStatus after $ageMs ms', async ({ ageMs, expectedStatus }) => {
    const { student, mentor } = await createPair();
    const code = await createInviteCode(student);

    app.clock.advance(ageMs);

    expect((await mentor.post('/students', { code })).status).toBe(expectedStatus);
  });

  it('keeps the same code until it expires', async () => {
    const { student } = await createPair();
    const code = await createInviteCode(student);

    const repeatedCode = await createInviteCode(student);
    app.clock.advance(DAY_MS);

    expect(repeatedCode).toBe(code);
    expect(await createInviteCode(student)).not.toBe(code);
  });

  it('fails once the student cancels the invite', async () => {
    const { student, mentor } = await createPair();
    const code = await createInviteCode(student);

    await student.delete('/mentors/invite').expect(204);

    expect((await mentor.post('/students', { code })).body.code).toBe('unknownCode');
  });

  it('is refused after 10 wrong guesses', async () => {
    const { student, mentor } = await createPair();
    for (let guessIndex = 0; guessIndex < 10; guessIndex++) {
      await mentor.post('/students', { code: '000000' }).expect(404);
    }

    const { status } = await mentor.post('/students', { code: await createInviteCode(student) });

    expect(status).toBe(429);
  });

  it('keeps the invite when the mentor has 500 students', async () => {
    const { student, mentor } = await createPair();
    const link = { mentorId: mentor.id, createdAt: app.clock.now() };
    const studentIds = await insertStudents(app, 500);
    await app.database
      .insert(mentorLinks)
      .values(studentIds.map((studentId) => ({ ...link, studentId })));
    const code = await createInviteCode(student);

    const { body } = await mentor.post('/students', { code });

    expect(body.code).toBe('tooManyStudents');
    expect(await createInviteCode(student)).toBe(code);
  });
});

describe('unlinking', () => {
  it('by the student ends access to the summary and the activity', async () => {
    const { student, mentor } = await createPair();
    await linkMentor(app, mentor, student);

    await student.delete(`/mentors/${mentor.id}`).expect(204);

    const activity = await mentor.get(`/students/${student.id}/activity?month=2027-01`);
    expect(activity.body).toMatchObject({ status: 403, code: 'notLinked' });
    expect(await getAccessStatus(mentor, student)).toBe(403);
  });

  it('takes effect when the student becomes an editor', async () => {
    const { student, mentor } = await createPair();
    await linkMentor(app, mentor, student);

    await app.nest.get(UsersService).grantEditorRole(student.id);

    expect((await mentor.get('/students')).body).toMatchObject({ items: [], linkedIds: [] });
    expect((await mentor.get(`/students/${student.id}/activity?month=2027-01`)).status).toBe(403);
  });

  it('by the student cancels an unused invite', async () => {
    const { student, mentor } = await createPair();
    await linkMentor(app, mentor, student);
    const code = await createInviteCode(student);

    await student.delete(`/mentors/${mentor.id}`);

    expect((await mentor.post('/students', { code })).body.code).toBe('unknownCode');
  });

  it('by the mentor leaves the other mentors linked', async () => {
    const { student, mentor } = await createPair();
    const parent = await app.createUser('mentor', 'Amma');
    await linkMentor(app, mentor, student);
    await linkMentor(app, parent, student);

    await mentor.delete(`/students/${student.id}`).expect(204);

    expect((await student.get('/mentors')).body.items).toMatchObject([{ displayName: 'Amma' }]);
  });
});
