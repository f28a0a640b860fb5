import { describe, expect, it } from 'vitest';

import { RIGHT, sitTest, startAttempt } from '../../test/attempt-factories.js';
import { createSeries, createTest, type TestOverrides } from '../../test/content-factories.js';
import {
  createOpenTopic,
  createPractice,
  postPractice,
  startPractice,
  type TopicFixture,
} from '../../test/practice-factories.js';
import { useTestApp } from '../../test/test-app.js';
import type { PracticeOverview } from './practice.schemas.js';

const app = useTestApp();

async function addToTest(
  { editor, questionIds }: TopicFixture,
  overrides: TestOverrides = {},
): Promise<string> {
  return (await createTest(editor, { sections: [{ questionIds }], ...overrides })).id;
}

async function submitSeriesTest(topic: TopicFixture): Promise<void> {
  await sitTest(topic.student, { ...topic, testId: await addToTest(topic) }, [RIGHT]);
}

/** Returns what the overview and a new practice test reveal of the topic. */
async function getExposure({ student, topicId, chapter }: TopicFixture): Promise<object> {
  const { groups }: PracticeOverview = (await student.get('/practice?exam=jeeMain')).body;
  const { body } = await postPractice(student, { topicIds: [topicId] });
  return { isListed: groups.some((group) => group.chapter === chapter), code: body.code };
}

const NOT_EXPOSED = { isListed: false, code: 'noPracticeQuestions' };

const UNSUBMITTED_TESTS: Record<string, (topic: TopicFixture) => Promise<unknown>> = {
  unstarted: (topic) => addToTest(topic),
  running: async (topic) => startAttempt(topic.student, await addToTest(topic)),
  discarded: async (topic) => {
    const { id } = await startAttempt(topic.student, await addToTest(topic));
    await topic.student.post(`/attempts/${id}/discard`).expect(200);
  },
  paid: async (topic) => {
    const { id: seriesId } = await createSeries(topic.editor, { priceInr: 199 });
    await addToTest(topic, { seriesId });
  },
};

describe.each(Object.entries(UNSUBMITTED_TESTS))('a question of a %s test', (_name, addTest) => {
  it('is withheld although it is open for practice', async () => {
    const topic = await createOpenTopic(app, 1);
    await addTest(topic);

    expect(await getExposure(topic)).toEqual(NOT_EXPOSED);
  });

  it('is withheld although a submitted test contains it too', async () => {
    const topic = await createOpenTopic(app, 1);
    await submitSeriesTest(topic);
    await addTest(topic);

    expect(await getExposure(topic)).toEqual(NOT_EXPOSED);
  });
});

describe('practice', () => {
  it('withholds an open question of a draft test', async () => {
    const topic = await createOpenTopic(app, 1);
    await addToTest(topic, { published: false });

    expect(await getExposure(topic)).toEqual(NOT_EXPOSED);
  });

  it('withholds an open question that is a draft', async () => {
    const topic = await createOpenTopic(app, 1, { status: 'draft' });

    expect(await getExposure(topic)).toEqual(NOT_EXPOSED);
  });

  it('withholds a question of a test that only another student has submitted', async () => {
    const topic = await createOpenTopic(app, 1);
    await submitSeriesTest({ ...topic, student: await app.createUser('student') });

    expect(await getExposure(topic)).toEqual(NOT_EXPOSED);
  });

  it('serves a closed question once the student has submitted its test', async () => {
    const topic = await createOpenTopic(app, 1, { isOpenForPractice: false });
    await submitSeriesTest(topic);

    expect((await startPractice(topic)).questionIds).toEqual(topic.questionIds);
  });

  it('does not reveal the topic of a question that the student has not submitted', async () => {
    const { student, questionIds } = await createOpenTopic(app, 1);

    const response = await postPractice(student, { relatedQuestionIds: questionIds });

    expect(response.body.code).toBe('noPracticeQuestions');
  });

  it('does not start after its question has entered a published test', async () => {
    const topic = await createOpenTopic(app, 1);
    const { id: testId } = await createPractice(topic);
    await addToTest(topic);

    const response = await topic.student.post('/attempts', { testId }).expect(409);

    expect(response.body.code).toBe('practiceOutdated');
  });

  it.each(['student', 'editor'] as const)('is not found by another %s', async (role) => {
    const { id: testId } = await createPractice(await createOpenTopic(app, 1));
    const user = await app.createUser(role);

    expect((await user.get(`/tests/${testId}`)).status).toBe(404);
    expect((await user.post('/attempts', { testId })).status).toBe(404);
  });

  it("is not in the editor's list", async () => {
    const topic = await createOpenTopic(app, 1);
    const { id } = await createPractice(topic);

    expect((await topic.editor.get('/editor/tests').expect(200)).text).not.toContain(id);
  });
});
