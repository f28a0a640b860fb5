import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  buildAnswers,
  createRunningAttempt,
  createSimpleTest,
  RIGHT,
  sitTest,
  startAttempt,
  WRONG,
} from '../../test/attempt-factories.js';
import { createTest } from '../../test/content-factories.js';
import { linkMentor } from '../../test/mentor-factories.js';
import { createMistakes, listCardIds, type MistakeFixture } from '../../test/revision-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import { tests } from '../catalog/catalog.tables.js';
import { MINUTE_MS } from '../common/durations.js';

const app = useTestApp();

const NOTHING_EXPOSED = {
  cardCount: 0,
  topicCount: 0,
  queueLength: 0,
  dueCount: 0,
  solutionStatus: 404,
  reviewStatus: 404,
};

/** Requests the question from every route that can serve its text or key. */
async function getExposure(
  student: TestUser,
  questionId?: string,
): Promise<typeof NOTHING_EXPOSED> {
  const path = `/revision/cards/${questionId}`;
  return {
    cardCount: (await listCardIds(student)).length,
    topicCount: (await student.get('/revision/topics')).body.topics.length,
    queueLength: (await student.get('/revision/queue')).body.questions.length,
    dueCount: (await student.get('/revision/summary')).body.dueCount,
    solutionStatus: (await student.get(path)).status,
    reviewStatus: (await student.post(`${path}/reviews`, { value: RIGHT, reviewCount: 0 })).status,
  };
}

/** A mistake whose question is also in a second published test, `otherTestId`. */
async function createSharedMistake(): Promise<MistakeFixture & { otherTestId: string }> {
  const mistakes = await createMistakes(app);
  const { id } = await createTest(mistakes.editor, {
    sections: [{ questionIds: mistakes.questionIds }],
  });
  return { ...mistakes, otherTestId: id };
}

async function unpublishTest(testId: string): Promise<void> {
  await app.database.update(tests).set({ published: false }).where(eq(tests.id, testId));
}

/** An attempt with one wrong answer saved and no submit. */
async function createSavedMistake(): ReturnType<typeof createRunningAttempt> {
  const running = await createRunningAttempt(app, await createSimpleTest(app, 1));
  const answers = buildAnswers(running.questionIds, [WRONG]);
  await running.student.put(`${running.path}/answers`, { answers }).expect(200);
  return running;
}

describe('a test that the student has not submitted', () => {
  it('exposes nothing while it runs', async () => {
    const { student, questionIds } = await createSavedMistake();

    expect(await getExposure(student, questionIds[0])).toEqual(NOTHING_EXPOSED);
  });

  it('has no question that can be bookmarked', async () => {
    const { student, questionIds } = await createSavedMistake();

    const { status } = await student.patch(`/revision/cards/${questionIds[0]}`, {
      isBookmarked: true,
    });

    expect(status).toBe(404);
  });

  it('exposes nothing while a late submit could still be ranked', async () => {
    const { student, questionIds } = await createSavedMistake();
    app.clock.advance(75 * MINUTE_MS);
    await app.runBackgroundWork();

    expect(await getExposure(student, questionIds[0])).toEqual(NOTHING_EXPOSED);
  });

  it('enters the notebook when a late submit can no longer be ranked', async () => {
    const { student, questionIds } = await createSavedMistake();
    app.clock.advance(76 * MINUTE_MS);
    await app.runBackgroundWork();

    expect(await listCardIds(student)).toEqual(questionIds);
  });
});

describe('a mistake that is also in a test that the student has not submitted', () => {
  it('is withheld, and only counted', async () => {
    const { student, questionIds } = await createSharedMistake();

    expect(await getExposure(student, questionIds[0])).toEqual(NOTHING_EXPOSED);
    expect((await student.get('/revision/summary')).body.reservedCount).toBe(1);
  });

  it('stays withheld after the student discards an attempt at that test', async () => {
    const { student, questionIds, otherTestId } = await createSharedMistake();
    const { id } = await startAttempt(student, otherTestId);
    await student.post(`/attempts/${id}/discard`).expect(200);

    expect(await getExposure(student, questionIds[0])).toEqual(NOTHING_EXPOSED);
  });

  it('stays withheld when that test is unpublished during an attempt', async () => {
    const { student, questionIds, otherTestId } = await createSharedMistake();
    await startAttempt(student, otherTestId);
    await unpublishTest(otherTestId);

    expect(await getExposure(student, questionIds[0])).toEqual(NOTHING_EXPOSED);
  });

  it('returns when the student submits that test', async () => {
    const { student, questionIds, otherTestId } = await createSharedMistake();

    await sitTest(student, { testId: otherTestId, questionIds }, [RIGHT]);

    expect(await listCardIds(student)).toEqual(questionIds);
  });

  it('returns when that test is unpublished', async () => {
    const { student, questionIds, otherTestId } = await createSharedMistake();

    await unpublishTest(otherTestId);

    expect(await listCardIds(student)).toEqual(questionIds);
  });
});

describe("another student's notebook", () => {
  it('is not exposed to a student who submitted the same test', async () => {
    const mistakes = await createMistakes(app);
    const classmate = await app.createUser('student');
    await sitTest(classmate, mistakes, [RIGHT]);

    expect(await getExposure(classmate, mistakes.questionIds[0])).toEqual(NOTHING_EXPOSED);
  });

  it("is not exposed through that student's attempt id", async () => {
    const mistakes = await createMistakes(app);
    const classmate = await app.createUser('student');
    await sitTest(classmate, mistakes, [WRONG]);

    const { body } = await classmate.get(`/revision/attempts/${mistakes.attemptId}/annotations`);

    expect(body.items).toEqual([]);
  });

  it('is refused to a linked mentor', async () => {
    const { student, path } = await createMistakes(app);
    const mentor = await app.createUser('mentor');
    await linkMentor(app, mentor, student);

    expect((await mentor.get(`${path}?studentId=${student.id}`)).status).toBe(403);
  });
});
