import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { RIGHT, sitTest, WRONG } from '../../test/attempt-factories.js';
import { createQuestion, createTopic } from '../../test/content-factories.js';
import {
  createOpenTopic,
  createPractice,
  postPractice,
  type PracticeBody,
  startPractice,
} from '../../test/practice-factories.js';
import { runRegrade } from '../../test/regrade-factories.js';
import { useTestApp } from '../../test/test-app.js';
import type { PracticeOverview } from './practice.schemas.js';

const app = useTestApp();

describe('creating a practice test', () => {
  it('takes 10 questions at the pace of the exam by default', async () => {
    const test = await createPractice(await createOpenTopic(app, 11));

    expect(test).toMatchObject({ questionCount: 10, durationMin: 24 });
  });

  it('uses the requested count and duration', async () => {
    const topic = await createOpenTopic(app, 3);

    const test = await createPractice(topic, { questionCount: 2, durationMin: 7 });

    expect(test).toMatchObject({ questionCount: 2, durationMin: 7 });
  });

  it('reports the count when too few questions qualify', async () => {
    expect((await createPractice(await createOpenTopic(app, 2))).questionCount).toBe(2);
  });

  it('is refused when no question qualifies', async () => {
    const { student, topicId } = await createOpenTopic(app, 1, { isOpenForPractice: false });

    const response = await postPractice(student, { topicIds: [topicId] }).expect(409);

    expect(response.body.code).toBe('noPracticeQuestions');
  });

  it('makes one test from concurrent requests with the same id', async () => {
    const topic = await createOpenTopic(app, 2);
    const id = randomUUID();

    const tests = await Promise.all([1, 2, 3].map(() => createPractice(topic, { id })));

    expect(tests.map((test) => test.id)).toEqual([id, id, id]);
  });

  it("refuses the id of another student's test", async () => {
    const topic = await createOpenTopic(app, 1);
    const { id } = await createPractice(topic);

    const body = { id, topicIds: [topic.topicId] };
    const response = await postPractice(await app.createUser('student'), body).expect(409);

    expect(response.body.code).toBe('idTaken');
  });

  it('is limited to 30 tests an hour, apart from retries', async () => {
    const topic = await createOpenTopic(app, 1);
    const { id } = await createPractice(topic);
    await Promise.all(Array.from({ length: 29 }, () => createPractice(topic)));

    expect((await postPractice(topic.student, {})).status).toBe(429);
    expect((await postPractice(topic.student, { id })).status).toBe(200);
  });

  it.each<[string, PracticeBody]>([
    ['questionCount', { questionCount: 51 }],
    ['durationMin', { durationMin: 0 }],
    ['topicIds', { topicIds: [] }],
  ])('names an invalid %s', async (field, body) => {
    const response = await postPractice(await app.createUser('student'), body).expect(400);

    expect(response.body.errors).toMatchObject([{ field }]);
  });

  it.each(['mentor', 'editor'] as const)('is forbidden for the role %s', async (role) => {
    expect((await postPractice(await app.createUser(role), {})).status).toBe(403);
  });

  it('uses an exam that covers the topic when the target exam does not', async () => {
    const topic = await createOpenTopic(app, 0);
    const { id: topicId } = await createTopic(topic.editor, { exams: ['mhtCet'] });
    await createQuestion(topic.editor, { topicId, isOpenForPractice: true });

    const { id } = await createPractice({ ...topic, topicId });

    expect((await topic.student.get(`/tests/${id}`)).body).toMatchObject({ exam: 'mhtCet' });
  });
});

describe('the choice of questions', () => {
  it('follows the chapter and difficulty', async () => {
    const topic = await createOpenTopic(app, 2, { difficulty: 'simple' });
    const fields = { isOpenForPractice: true, difficulty: 'difficult' } as const;
    const { id } = await createQuestion(topic.editor, { ...fields, topicId: topic.topicId });
    await createQuestion(topic.editor, fields);

    const { questionIds } = await startPractice(topic, {
      topicIds: undefined,
      chapters: [{ subject: 'Physics', chapter: topic.chapter.toUpperCase() }],
      difficulties: ['difficult'],
    });

    expect(questionIds).toEqual([id]);
  });

  it('prefers an unseen question, then a mistake', async () => {
    const topic = await createOpenTopic(app, 6);
    const first = await startPractice(topic, { questionCount: 5 });
    await sitTest(topic.student, first, [WRONG, RIGHT, RIGHT, RIGHT, RIGHT]);
    const unseenId = topic.questionIds.find((id) => !first.questionIds.includes(id));

    const { questionIds } = await startPractice(topic, { questionCount: 2 });

    expect(questionIds).toEqual([unseenId, first.questionIds[0]]);
  });

  it('is spread over the topics', async () => {
    const [large, small] = [await createOpenTopic(app, 8), await createOpenTopic(app, 1)];

    const topicIds = [large.topicId, small.topicId];
    const { questionIds } = await startPractice(large, { topicIds, questionCount: 2 });

    expect(questionIds).toContain(small.questionIds[0]);
  });

  it('takes only wrong answers for the source wrong', async () => {
    const topic = await createOpenTopic(app, 3);
    const first = await startPractice(topic);
    await sitTest(topic.student, first, [RIGHT, WRONG]);

    const { questionIds } = await startPractice(topic, { source: 'wrong' });

    expect(questionIds).toEqual([first.questionIds[1]]);
  });

  it('takes only bookmarks for the source bookmarked', async () => {
    const topic = await createOpenTopic(app, 3);
    const first = await startPractice(topic);
    await sitTest(topic.student, first, [WRONG, RIGHT]);
    const path = `/revision/cards/${first.questionIds[1]}`;
    await topic.student.patch(path, { isBookmarked: true }).expect(200);

    const { questionIds } = await startPractice(topic, { source: 'bookmarked' });

    expect(questionIds).toEqual([first.questionIds[1]]);
  });

  it('takes the topics of related questions', async () => {
    const topic = await createOpenTopic(app, 2);
    await createOpenTopic(app, 1);
    const first = await startPractice(topic, { questionCount: 1 });
    await sitTest(topic.student, first, [WRONG]);

    const body = { topicIds: undefined, relatedQuestionIds: first.questionIds };
    const { questionIds } = await startPractice(topic, body);

    expect(questionIds.toSorted()).toEqual(topic.questionIds.toSorted());
  });

  it('leaves out a question that a regrade has dropped', async () => {
    const topic = await createOpenTopic(app, 2);
    const first = await startPractice(topic);
    await sitTest(topic.student, first, [WRONG]);
    await runRegrade(app, first, { kind: 'dropped' });

    expect((await startPractice(topic)).questionIds).toEqual([first.questionIds[1]]);
  });
});

describe('the overview', () => {
  it('counts the qualifying questions of a chapter for each source', async () => {
    const topic = await createOpenTopic(app, 5);
    const test = await startPractice(topic, { questionCount: 3 });
    await sitTest(topic.student, test, [WRONG, RIGHT]);

    const { groups }: PracticeOverview = (await topic.student.get('/practice?exam=jeeMain')).body;

    expect(groups.filter(({ chapter }) => chapter === topic.chapter)).toMatchObject([
      { counts: { any: 5, unseen: 2, wrong: 1, bookmarked: 0 } },
    ]);
  });

  it('lists recent practice results', async () => {
    const topic = await createOpenTopic(app, 2);
    const test = await startPractice(topic);
    await sitTest(topic.student, test, [RIGHT, WRONG]);

    const { body } = await topic.student.get('/practice?exam=jeeMain');

    expect(body.recentResults).toMatchObject([
      { attemptId: test.attemptId, score: 3, maxScore: 8 },
    ]);
  });
});
