import { describe, expect, it } from 'vitest';

import {
  createSimpleTest,
  RIGHT,
  sitTest,
  startAttempt,
  WRONG,
} from '../../../test/attempt-factories.js';
import { linkMentor } from '../../../test/mentor-factories.js';
import { useTestApp } from '../../../test/test-app.js';
import { MINUTE_MS } from '../../common/durations.js';

const app = useTestApp();

async function createLinkedPair() {
  const student = await app.createUser('student', 'Asha');
  const mentor = await app.createUser('mentor');
  await linkMentor(app, mentor, student);
  const getSummary = async () => (await mentor.get('/students').expect(200)).body.items[0];
  return { student, mentor, getSummary };
}

describe("a mentor's list of students", () => {
  it('has no figures for a student without attempts, and no email or code', async () => {
    const { student, getSummary } = await createLinkedPair();

    expect(await getSummary()).toEqual({
      id: student.id,
      displayName: 'Asha',
      targetExam: student.targetExam,
      classLevel: student.classLevel,
      linkedAt: app.clock.now().toISOString(),
      lastActiveAt: null,
      attemptCount: 0,
      averageShare: null,
      weakTopics: [],
    });
  });

  it('averages the shares of the maximum score: 4 of 4 and −2 of 8 give 0.375', async () => {
    const { student, getSummary } = await createLinkedPair();
    await sitTest(student, await createSimpleTest(app, 1), [RIGHT]);
    await sitTest(student, await createSimpleTest(app, 2), [WRONG, WRONG]);

    expect(await getSummary()).toMatchObject({ attemptCount: 2, averageShare: 0.375 });
  });

  it('counts the start of a running attempt as the last activity', async () => {
    const { student, getSummary } = await createLinkedPair();
    const test = await createSimpleTest(app, 1);
    await sitTest(student, test, [RIGHT]);
    app.clock.advance(5 * MINUTE_MS);

    const { startedAt } = await startAttempt(student, test.testId);

    expect((await getSummary()).lastActiveAt).toBe(startedAt);
  });

  it('names a topic with 10 wrong answers as weak', async () => {
    const { student, getSummary } = await createLinkedPair();
    const wrongAnswers = Array.from({ length: 10 }, () => WRONG);

    await sitTest(student, await createSimpleTest(app, 10), wrongAnswers);

    expect(await getSummary()).toMatchObject({ weakTopics: [{ mastery: 0 }] });
  });

  it('is paged by name, with every linked id on each page', async () => {
    const { student, mentor } = await createLinkedPair();
    const aarav = await app.createUser('student', 'Aarav');
    await linkMentor(app, mentor, aarav);

    const { body: firstPage } = await mentor.get('/students?limit=1');
    const { body: secondPage } = await mentor.get(`/students?cursor=${firstPage.nextCursor}`);

    expect([...firstPage.items, ...secondPage.items]).toMatchObject([
      { displayName: 'Aarav' },
      { displayName: 'Asha' },
    ]);
    expect(new Set(firstPage.linkedIds)).toEqual(new Set([aarav.id, student.id]));
  });
});

describe("a student's activity", () => {
  it('is grouped by the date in India, within the month', async () => {
    const { student, mentor } = await createLinkedPair();
    const test = await createSimpleTest(app, 1);
    const submitTimes = ['01-31T23:59:59', '02-01T00:00:00', '02-01T23:59:59', '03-01T00:00:00'];
    for (const submitTime of submitTimes) {
      app.clock.setTime(new Date(Date.parse(`2027-${submitTime}+05:30`) - 1000));
      const { id } = await startAttempt(student, test.testId);
      app.clock.advance(1000);
      await student.post(`/attempts/${id}/submit`, {}).expect(200);
    }

    const { body } = await mentor.get(`/students/${student.id}/activity?month=2027-02`);

    expect(body.days).toEqual([{ date: '2027-02-01', attemptCount: 2, timeUsedSec: 2 }]);
  });

  it('is refused for a month that does not exist', async () => {
    const { student, mentor } = await createLinkedPair();

    const { body } = await mentor.get(`/students/${student.id}/activity?month=2027-13`);

    expect(body).toMatchObject({ status: 400, errors: [{ field: 'month' }] });
  });
});
