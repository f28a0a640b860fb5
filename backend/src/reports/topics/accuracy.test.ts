import { beforeAll, describe, expect, it } from 'vitest';

import { RIGHT, sitTest, WRONG } from '../../../test/attempt-factories.js';
import { createQuestion, createTest, createTopic } from '../../../test/content-factories.js';
import { type TestUser, useTestApp } from '../../../test/test-app.js';
import { DAY_MS } from '../../common/durations.js';
import type { TopicReport } from './topic-reports.schemas.js';

const app = useTestApp();

let student: TestUser;

async function getReport(query: string = ''): Promise<TopicReport> {
  return (await student.get(`/reports/topics?${query}`).expect(200)).body;
}

/**
 * The JEE Main syllabus has four topics, and the student answers:
 *
 * | Topic      | Difficulty   | 8 days ago | Today   |
 * | ---------- | ------------ | ---------- | ------- |
 * | Velocity   | simple       | right      | right   |
 * | Projectile | simple       | wrong      | right   |
 * | Lenses     | difficult    | wrong      | skipped |
 * | Moles      | intermediate | skipped    | skipped |
 */
beforeAll(async () => {
  student = await app.createUser('student');
  const editor = await app.createUser('editor');
  await createTopic(editor, { name: 'Cells', subject: 'Biology', exams: ['neet'] });
  const questionIds: string[] = [];
  for (const [topic, difficulty] of [
    [{ name: 'Velocity', chapter: 'Kinematics' }, 'simple'],
    [{ name: 'Projectile', chapter: 'Kinematics' }, 'simple'],
    [{ name: 'Lenses', chapter: 'Optics' }, 'difficult'],
    [{ name: 'Moles', chapter: 'Basics', subject: 'Chemistry' }, 'intermediate'],
  ] as const) {
    const topicId = (await createTopic(editor, topic)).id;
    questionIds.push((await createQuestion(editor, { topicId, difficulty })).id);
  }
  const testId = (await createTest(editor, { sections: [{ questionIds }] })).id;
  await sitTest(student, { testId, questionIds }, [RIGHT, WRONG, WRONG]);
  app.clock.advance(8 * DAY_MS);
  await sitTest(student, { testId, questionIds }, [RIGHT, RIGHT]);
});

describe('GET /reports/topics', () => {
  it("gives each subject's accuracy over its answered questions", async () => {
    expect((await getReport()).subjects).toMatchObject([
      { subject: 'Physics', correctCount: 3, answeredCount: 5, accuracy: 0.6 },
      { subject: 'Chemistry', answeredCount: 0, accuracy: null },
    ]);
  });

  it('lists chapters and their topics by lowest accuracy first', async () => {
    expect((await getReport()).subjects[0]?.chapters).toMatchObject([
      { name: 'Optics', accuracy: 0 },
      {
        name: 'Kinematics',
        accuracy: 0.75,
        topics: [
          { name: 'Projectile', accuracy: 0.5 },
          { name: 'Velocity', accuracy: 1 },
        ],
      },
    ]);
  });

  it('gives the accuracy at each difficulty', async () => {
    expect((await getReport()).difficulties).toMatchObject([
      { difficulty: 'simple', accuracy: 0.75 },
      { difficulty: 'intermediate', accuracy: null },
      { difficulty: 'difficult', accuracy: 0 },
    ]);
  });

  it("counts coverage against the syllabus of the student's exams only", async () => {
    const expectedCoverage = { topicCount: 4, coveredCount: 3, coveredShare: 0.75 };

    expect((await getReport()).coverage).toEqual(expectedCoverage);
  });

  it('counts only the answers of the period', async () => {
    expect((await getReport('period=week')).subjects[0]).toMatchObject({
      answeredCount: 2,
      accuracy: 1,
      coverage: { topicCount: 3, coveredCount: 2 },
    });
  });

  it('lists a chapter without answers last', async () => {
    expect((await getReport('period=week')).subjects[0]?.chapters).toMatchObject([
      { name: 'Kinematics', accuracy: 1 },
      { name: 'Optics', accuracy: null },
    ]);
  });

  it('has no subject for an exam without attempts', async () => {
    expect((await getReport('exam=neet')).subjects).toEqual([]);
  });
});
