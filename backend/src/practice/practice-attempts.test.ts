import { describe, expect, it } from 'vitest';

import {
  createSimpleTest,
  getAttempt,
  RIGHT,
  sitTest,
  WRONG,
} from '../../test/attempt-factories.js';
import { linkMentor } from '../../test/mentor-factories.js';
import {
  createOpenTopic,
  createPractice,
  startPractice,
  type TopicFixture,
} from '../../test/practice-factories.js';
import { KEY_B, runRegrade } from '../../test/regrade-factories.js';
import { listStatisticsDifferences } from '../../test/statistics.js';
import { useTestApp } from '../../test/test-app.js';
import { HOUR_MS } from '../common/durations.js';

const app = useTestApp();

async function submitPractice(topic: TopicFixture): ReturnType<typeof sitTest> {
  return sitTest(topic.student, await startPractice(topic), [RIGHT]);
}

function deleteQuestion({ editor, questionIds }: TopicFixture): Promise<{ status: number }> {
  return editor.delete(`/editor/questions/${questionIds[0]}`);
}

async function runSweep(): Promise<void> {
  app.clock.advance(2 * HOUR_MS);
  await app.runBackgroundWork();
}

describe('a practice attempt', () => {
  it('carries the marks of each response from its start', async () => {
    const topic = await createOpenTopic(app, 1);
    const { attemptId } = await startPractice(topic);

    const { responseMarks } = await getAttempt(topic.student, attemptId);

    expect(responseMarks).toMatchObject([
      { choices: [{ options: RIGHT, marks: 4 }], otherMarks: -1 },
    ]);
  });

  it('is unranked', async () => {
    const { result } = await submitPractice(await createOpenTopic(app, 1));

    expect(result).toMatchObject({ score: 4, isRanked: false, unrankedReason: 'practice' });
  });

  it('feeds mastery', async () => {
    const topic = await createOpenTopic(app, 1);
    await submitPractice(topic);

    const { body } = await topic.student.get('/reports/knowledge').expect(200);

    expect(body.topics).toMatchObject([{ id: topic.topicId, mastery: 1 }]);
  });

  it('is regraded', async () => {
    const topic = await createOpenTopic(app, 1);
    const test = await startPractice(topic);
    await sitTest(topic.student, test, [WRONG]);

    await runRegrade(app, test, KEY_B);

    expect((await getAttempt(topic.student, test.attemptId)).result?.score).toBe(4);
  });

  it('is deleted with the account', async () => {
    const topic = await createOpenTopic(app, 1);
    await submitPractice(topic);

    await topic.student.delete('/me').expect(204);

    expect((await deleteQuestion(topic)).status).toBe(204);
    expect(await listStatisticsDifferences(app.database)).toEqual([]);
  });

  it("leaves Home's last score and test counts unchanged", async () => {
    const topic = await createOpenTopic(app, 1);
    await sitTest(topic.student, await createSimpleTest(app), [WRONG]);
    const { lastScore, exams } = (await topic.student.get('/home')).body;
    app.clock.advance(HOUR_MS);

    await submitPractice(topic);

    expect((await topic.student.get('/home')).body).toMatchObject({ lastScore, exams });
  });

  it.each(['/reports', '/reports/attempts', '/reports/strategy'])(
    'leaves %s unchanged',
    async (path) => {
      const topic = await createOpenTopic(app, 1);
      const { body: expectedBody } = await topic.student.get(path).expect(200);

      await submitPractice(topic);

      expect((await topic.student.get(path)).body).toEqual(expectedBody);
    },
  );

  it("is left out of a mentor's count and average", async () => {
    const topic = await createOpenTopic(app, 1);
    const mentor = await app.createUser('mentor');
    await linkMentor(app, mentor, topic.student);
    await submitPractice(topic);

    const { body } = await mentor.get('/students').expect(200);

    expect(body.items).toMatchObject([{ attemptCount: 0, averageShare: null }]);
  });
});

describe('a question in a practice test', () => {
  it('still counts as unused', async () => {
    const topic = await createOpenTopic(app, 1);
    await submitPractice(topic);

    const path = `/editor/questions?isUnused=true&topicId=${topic.topicId}`;

    expect((await topic.editor.get(path)).body.items).toHaveLength(1);
  });

  it('can be deleted after the sweep when the test was never started', async () => {
    const topic = await createOpenTopic(app, 1);
    await createPractice(topic);

    await runSweep();

    expect((await deleteQuestion(topic)).status).toBe(204);
  });

  it('can be deleted after the sweep when the attempt was discarded', async () => {
    const topic = await createOpenTopic(app, 1);
    const { attemptId } = await startPractice(topic);
    await topic.student.post(`/attempts/${attemptId}/discard`).expect(200);

    await runSweep();

    expect((await deleteQuestion(topic)).status).toBe(204);
  });

  it('cannot be deleted once the attempt is submitted', async () => {
    const topic = await createOpenTopic(app, 1);
    await submitPractice(topic);

    await runSweep();

    expect((await deleteQuestion(topic)).status).toBe(409);
  });
});
