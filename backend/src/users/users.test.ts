import { describe, expect, it } from 'vitest';

import { useTestApp } from '../../test/test-app.js';

const app = useTestApp();
const studentOnboarding = { role: 'student', targetExam: 'neet', classLevel: 'XI' };

describe('PUT /me/onboarding', () => {
  it('stores the role, exam and class', async () => {
    const user = await app.createUser(null);

    await user.put('/me/onboarding', studentOnboarding).expect(200);

    expect((await user.get('/me')).body).toMatchObject(studentOnboarding);
  });

  it('requires an exam and a class of a student', async () => {
    const user = await app.createUser(null);

    const { body } = await user.put('/me/onboarding', { role: 'student' }).expect(400);

    expect(body.errors).toMatchObject([{ field: 'targetExam' }, { field: 'classLevel' }]);
  });

  it('lets a mentor leave out the exam and the class', async () => {
    const user = await app.createUser(null);

    const { body } = await user.put('/me/onboarding', { role: 'mentor' }).expect(200);

    expect(body).toMatchObject({ role: 'mentor', targetExam: null, classLevel: null });
  });

  it('refuses the editor role', async () => {
    const user = await app.createUser(null);

    const response = await user.put('/me/onboarding', { ...studentOnboarding, role: 'editor' });

    expect(response.body.detail).toBe('role must be student or mentor');
  });

  it('accepts a retry of the same choice', async () => {
    const student = await app.createUser('student');

    await student.put('/me/onboarding', studentOnboarding).expect(200);
  });

  it('refuses a change of role', async () => {
    const mentor = await app.createUser('mentor');

    const { body } = await mentor.put('/me/onboarding', studentOnboarding).expect(409);

    expect(body.code).toBe('roleAlreadyChosen');
  });
});

describe('PATCH /me', () => {
  it('trims the display name', async () => {
    const student = await app.createUser('student');

    const { body } = await student.patch('/me', { displayName: '  आशा ' });

    expect(body.displayName).toBe('आशा');
  });

  it('counts the length of a name in code points', async () => {
    const student = await app.createUser('student');

    const { body } = await student.patch('/me', { displayName: '😀'.repeat(51) });

    expect(body.detail).toBe('displayName must have 1 to 50 characters, received 51');
  });

  it('refuses a name that PostgreSQL cannot store', async () => {
    const student = await app.createUser('student');

    await student.patch('/me', { displayName: 'A\0B' }).expect(400);
  });

  it('ignores a role in the request', async () => {
    const student = await app.createUser('student');

    const { body } = await student.patch('/me', { targetExam: 'neet', role: 'editor' });

    expect(body.role).toBe('student');
  });
});

describe('GET /me', () => {
  it('has a link code without look-alike characters', async () => {
    const student = await app.createUser('student');

    expect((await student.get('/me')).body.linkCode).toMatch(/^[2-9A-HJ-NP-Z]{6}$/);
  });
});
