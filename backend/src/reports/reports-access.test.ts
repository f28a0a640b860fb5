import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createSimpleTest, sitTest, WRONG } from '../../test/attempt-factories.js';
import { linkMentor } from '../../test/mentor-factories.js';
import { useTestApp } from '../../test/test-app.js';
import { mentorLinks } from '../mentors/mentors.tables.js';

const app = useTestApp();

async function createLinkedStudent() {
  const student = await app.createUser('student');
  const mentor = await app.createUser('mentor');
  const test = await createSimpleTest(app, 1);
  await sitTest(student, test, [WRONG]);
  await linkMentor(app, mentor, student);
  return { student, mentor, test };
}

describe.each(['/reports', '/reports/attempts', '/reports/topics', '/reports/knowledge'])(
  'access to GET %s',
  (path) => {
    it('gives a linked mentor the same figures as the student', async () => {
      const { student, mentor } = await createLinkedStudent();

      const { body } = await mentor.get(`${path}?studentId=${student.id}`).expect(200);

      expect(body).toEqual((await student.get(path)).body);
    });

    it('identifies no question to a mentor', async () => {
      const { student, mentor, test } = await createLinkedStudent();

      const { text } = await mentor.get(`${path}?studentId=${student.id}`).expect(200);

      expect(text).not.toContain(test.questionIds[0]);
    });

    it('refuses a mentor once the link is removed', async () => {
      const { student, mentor } = await createLinkedStudent();
      await app.database.delete(mentorLinks).where(eq(mentorLinks.studentId, student.id));

      const { body } = await mentor.get(`${path}?studentId=${student.id}`).expect(403);

      expect(body.code).toBe('notLinked');
    });

    it("refuses another student's id", async () => {
      const student = await app.createUser('student');
      const classmate = await app.createUser('student');

      const { body } = await classmate.get(`${path}?studentId=${student.id}`).expect(403);

      expect(body.code).toBe('notLinked');
    });

    it('names an unknown period in its error', async () => {
      const student = await app.createUser('student');

      const { body } = await student.get(`${path}?period=decade`).expect(400);

      expect(body.errors).toMatchObject([{ field: 'period' }]);
    });
  },
);

describe('access to GET /reports/topics/:id/mistakes', () => {
  it('refuses a linked mentor', async () => {
    const { student, mentor } = await createLinkedStudent();
    const [topic] = (await student.get('/reports/knowledge')).body.topics;

    const response = await mentor.get(`/reports/topics/${topic.id}/mistakes`);

    expect(response.status).toBe(403);
  });
});
