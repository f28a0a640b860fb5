import { eq, inArray, sql } from 'drizzle-orm';
import type { Response, Test } from 'supertest';
import { beforeAll, describe, expect, it } from 'vitest';

import {
  createQuestion,
  createSeries,
  createTest,
  createTopic,
} from '../../test/content-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import { attempts } from '../attempts/attempts.tables.js';
import { topicStats } from '../results/results.tables.js';
import { tests } from './catalog.tables.js';
import { TestAccessService } from './test-access.service.js';

const app = useTestApp();
let editor: TestUser;
let student: TestUser;

beforeAll(async () => {
  editor = await app.createUser('editor');
  student = await app.createUser('student');
});

async function createAttemptedTest() {
  const test = await createTest(editor);
  const { body: attempt } = await student.post('/attempts', { testId: test.id }).expect(200);
  return { test, question: test.questions[0]!, attemptId: attempt.id as string };
}

async function submitCorrectAnswer(attemptId: string, questionId: string): Promise<void> {
  const answers = [{ questionId, value: [0], changedAtMs: 0 }];
  await student.post(`/attempts/${attemptId}/submit`, { answers, visits: [] }).expect(200);
}

function countBlockedQueries(): Promise<number> {
  return app.database.$count(
    sql`pg_stat_activity`,
    sql`datname = current_database() and wait_event_type = 'Lock'`,
  );
}

/** Sends `edit` after a start has passed its access check and before it inserts the attempt. */
async function editDuringFirstStart(testId: string, edit: Test): Promise<Response> {
  const { pendingResponse } = await app.database.transaction(async (transaction) => {
    await app.nest.get(TestAccessService).lockStartableTest(transaction, student, testId);
    const pendingResponse = Promise.resolve(edit);
    await expect.poll(countBlockedQueries, { timeout: 20_000 }).toBe(1);
    const now = app.clock.now();
    await transaction.insert(attempts).values({
      userId: student.id,
      testId,
      attemptNumber: 1,
      status: 'inProgress',
      isKeyKnown: false,
      startedAt: now,
      endsAt: now,
    });
    return { pendingResponse };
  });
  return pendingResponse;
}

describe('starting a test', () => {
  it('requires a purchase in a paid series', async () => {
    const series = await createSeries(editor, { priceInr: 199 });
    const test = await createTest(editor, { seriesId: series.id });

    expect((await student.post('/attempts', { testId: test.id }).expect(403)).body.code).toBe(
      'purchaseRequired',
    );
  });

  it('lets an editor start a paid draft', async () => {
    const series = await createSeries(editor, { priceInr: 199, published: false });
    const test = await createTest(editor, { seriesId: series.id, published: false });

    await editor.post('/attempts', { testId: test.id }).expect(200);
  });

  it('refuses a draft whose question has no key', async () => {
    const question = await createQuestion(editor, { status: 'draft', correctOptions: [] });
    const test = await createTest(editor, {
      published: false,
      sections: [{ questionIds: [question.id] }],
    });

    expect((await editor.post('/attempts', { testId: test.id }).expect(409)).body.code).toBe(
      'testIncomplete',
    );
  });

  it('shows a private practice test to its owner alone', async () => {
    const { id } = await createTest(editor);
    await app.database
      .update(tests)
      .set({ seriesId: null, ownerId: student.id })
      .where(eq(tests.id, id));

    await student.get(`/tests/${id}`).expect(200);
    await (await app.createUser('student')).get(`/tests/${id}`).expect(404);
    await editor.get(`/editor/tests/${id}`).expect(404);
  });
});

describe('the status of a test in its series', () => {
  it('is inProgress while an attempt runs', async () => {
    const { test, attemptId } = await createAttemptedTest();

    const { body } = await student.get(`/series/${test.seriesId}`);

    expect(body).toMatchObject({
      completedCount: 0,
      tests: [{ status: 'inProgress', inProgressAttemptId: attemptId }],
    });
  });

  it('is completed, with the last score, after a submit', async () => {
    const { test, question, attemptId } = await createAttemptedTest();
    await submitCorrectAnswer(attemptId, question.id);

    const { body } = await student.get(`/series/${test.seriesId}`);

    expect(body).toMatchObject({
      completedCount: 1,
      tests: [{ status: 'completed', lastAttemptId: attemptId, lastScore: 4 }],
    });
  });

  it('ignores the attempts of other students', async () => {
    const { test, question, attemptId } = await createAttemptedTest();
    await submitCorrectAnswer(attemptId, question.id);

    const { body } = await (await app.createUser('student')).get(`/series/${test.seriesId}`);

    expect(body).toMatchObject({
      completedCount: 0,
      tests: [{ status: 'available', lastScore: null }],
    });
  });
});

describe('an attempted test', () => {
  it.each([
    [{ durationMin: 30 }, {}],
    [{}, { marksWrong: -2 }],
  ])('refuses the change %j %j', async (testFields, sectionFields) => {
    const { test } = await createAttemptedTest();
    const sections = [{ ...test.sections[0], ...sectionFields }];

    const { body } = await editor
      .put(`/editor/tests/${test.id}`, { ...test, ...testFields, sections })
      .expect(409);

    expect(body.code).toBe('testAttempted');
  });

  it('can be renamed and unpublished', async () => {
    const { test } = await createAttemptedTest();

    const { body } = await editor
      .put(`/editor/tests/${test.id}`, { ...test, title: 'Retired', published: false })
      .expect(200);

    expect(body).toMatchObject({ title: 'Retired', published: false, isAttempted: true });
  });

  it('cannot be deleted', async () => {
    const { test } = await createAttemptedTest();

    expect((await editor.delete(`/editor/tests/${test.id}`).expect(409)).body.code).toBe(
      'testAttempted',
    );
  });

  it('refuses a new duration that races with its first attempt', async () => {
    const test = await createTest(editor);

    const { body } = await editDuringFirstStart(
      test.id,
      editor.put(`/editor/tests/${test.id}`, { ...test, durationMin: 5 }),
    );

    expect(body.code).toBe('testAttempted');
  });
});

describe('an attempted question', () => {
  it('serves corrected wording in a paper that was already cached', async () => {
    const { question, attemptId } = await createAttemptedTest();
    await student.get(`/attempts/${attemptId}/paper`).expect(200);

    await editor
      .put(`/editor/questions/${question.id}`, {
        ...question,
        options: question.options.with(1, 'Corrected'),
      })
      .expect(200);

    expect((await student.get(`/attempts/${attemptId}/paper`)).text).toContain('Corrected');
  });

  it('shows its new topic in the solutions after a merge', async () => {
    const { question, attemptId } = await createAttemptedTest();
    await submitCorrectAnswer(attemptId, question.id);
    const target = await createTopic(editor);

    await editor
      .post(`/editor/topics/${question.topicId}/merge`, { targetTopicId: target.id })
      .expect(200);

    expect((await student.get(`/attempts/${attemptId}/solutions`)).body.questions).toMatchObject([
      { topicName: target.name },
    ]);
  });

  it('takes its statistics along to a new topic', async () => {
    const { question, attemptId } = await createAttemptedTest();
    await submitCorrectAnswer(attemptId, question.id);
    const { id: topicId } = await createTopic(editor);

    await editor.put(`/editor/questions/${question.id}`, { ...question, topicId }).expect(200);

    const stats = await app.database
      .select()
      .from(topicStats)
      .where(inArray(topicStats.topicId, [topicId, question.topicId!]));
    expect(stats).toMatchObject([{ topicId, attempted: 1, correct: 1 }]);
  });

  it.each([
    ['regradeRequired', { correctOptions: [1] }],
    ['optionsReordered', { options: ['Second', 'First', 'Third', 'Fourth'] }],
    ['optionsReordered', { options: ['The second', 'The first', 'Third', 'Fourth'] }],
  ])('answers %s to the change %j', async (expectedCode, changes) => {
    const { question } = await createAttemptedTest();

    const { body } = await editor
      .put(`/editor/questions/${question.id}`, { ...question, ...changes })
      .expect(409);

    expect(body.code).toBe(expectedCode);
  });

  it('keeps its topic after its test is unpublished', async () => {
    const { test, question } = await createAttemptedTest();
    await editor.put(`/editor/tests/${test.id}/published`, { published: false }).expect(200);

    const { body } = await editor
      .put(`/editor/questions/${question.id}`, { ...question, status: 'draft', topicId: null })
      .expect(409);

    expect(body.code).toBe('questionAttempted');
  });

  it('refuses a new key that races with its first attempt', async () => {
    const test = await createTest(editor);
    const question = test.questions[0]!;

    const { body } = await editDuringFirstStart(
      test.id,
      editor.put(`/editor/questions/${question.id}`, { ...question, correctOptions: [1] }),
    );

    expect(body.code).toBe('regradeRequired');
  });
});
