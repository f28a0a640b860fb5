import { describe, expect, it } from 'vitest';

import {
  createRunningAttempt,
  createSimpleTest,
  type TestFixture,
  WRONG,
} from '../../test/attempt-factories.js';
import {
  createSubmission,
  getQuestionPath,
  KEY_B,
  runRegrade,
} from '../../test/regrade-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import type { QuestionReport } from './question-reports.schemas.js';
import { REPORT_LIMIT } from './question-reports.service.js';

const app = useTestApp();

function reportQuestion(student: TestUser, test: TestFixture, body: object = {}) {
  return student.post(`/questions/${test.questionIds[0]}/reports`, { reason: 'wrongKey', ...body });
}

async function createReporter(test: TestFixture, body: object = {}): Promise<TestUser> {
  const { student } = await createSubmission(app, test, [WRONG]);
  await reportQuestion(student, test, body).expect(204);
  app.clock.advance(1000);
  return student;
}

async function listReports(test: TestFixture, state: string): Promise<QuestionReport[]> {
  const path = `${getQuestionPath(test)}/reports?state=${state}`;
  return (await test.editor.get(path).expect(200)).body.items;
}

function resolveReports(test: TestFixture, body: object) {
  return test.editor.post(`${getQuestionPath(test)}/reports/resolve`, body).expect(204);
}

describe('POST /questions/:id/reports', () => {
  it('shows the reason and comment to editors', async () => {
    const test = await createSimpleTest(app, 1);
    await createReporter(test, { comment: ' B follows from v = u + at ' });
    expect(await listReports(test, 'open')).toMatchObject([
      { reason: 'wrongKey', comment: 'B follows from v = u + at', reporterName: 'Test User' },
    ]);
  });

  it('refuses a student who has not submitted a test with the question', async () => {
    const fixture = await createRunningAttempt(app, await createSimpleTest(app, 1));
    expect((await reportQuestion(fixture.student, fixture)).status).toBe(404);
  });

  it('refuses a second report while the first is open', async () => {
    const test = await createSimpleTest(app, 1);
    const student = await createReporter(test);
    expect((await reportQuestion(student, test)).body.code).toBe('questionAlreadyReported');
  });

  it('accepts another report once the first is resolved', async () => {
    const test = await createSimpleTest(app, 1);
    const student = await createReporter(test);
    await resolveReports(test, { status: 'dismissed' });
    expect((await reportQuestion(student, test)).status).toBe(204);
  });

  it('refuses a comment of more than 1,000 characters', async () => {
    const test = await createSimpleTest(app, 1);
    const { student } = await createSubmission(app, test, []);
    const { body } = await reportQuestion(student, test, { comment: 'x'.repeat(1001) });
    expect(body.errors).toMatchObject([{ field: 'comment' }]);
  });

  it('limits the reports of one student in an hour', async () => {
    const test = await createSimpleTest(app, 1);
    const student = await createReporter(test);
    for (let count = 1; count < REPORT_LIMIT.maxCount; count += 1) {
      await reportQuestion(student, test).expect(409);
    }
    expect((await reportQuestion(student, test)).status).toBe(429);
  });
});

describe('resolving reports', () => {
  it('resolves the one report that is named', async () => {
    const test = await createSimpleTest(app, 1);
    await createReporter(test, { comment: 'older' });
    await createReporter(test, { comment: 'newer' });
    const [newer] = await listReports(test, 'open');

    await resolveReports(test, { status: 'fixed', reportId: newer?.id });

    expect(await listReports(test, 'open')).toMatchObject([{ comment: 'older' }]);
    expect(await listReports(test, 'resolved')).toMatchObject([
      { comment: 'newer', status: 'fixed' },
    ]);
  });

  it('lets a regrade close the reports of a wrong key, and no others', async () => {
    const test = await createSimpleTest(app, 1);
    await createReporter(test, { reason: 'wrongKey' });
    await createReporter(test, { reason: 'wrongExplanation' });

    await runRegrade(app, test, KEY_B);

    expect(await listReports(test, 'open')).toMatchObject([{ reason: 'wrongExplanation' }]);
  });

  it('keeps the reports from students', async () => {
    const test = await createSimpleTest(app, 1);
    const student = await createReporter(test);
    expect((await student.get(`${getQuestionPath(test)}/reports`)).status).toBe(403);
  });
});

describe('GET /editor/needs-attention', () => {
  const isolatedApp = useTestApp();

  it('pages through the reported questions, most reported first', async () => {
    const test = await createSimpleTest(isolatedApp, 3);
    const [onceReportedId, twiceReportedId] = test.questionIds;
    for (const questionId of [onceReportedId, twiceReportedId, twiceReportedId]) {
      const { student } = await createSubmission(isolatedApp, test, []);
      await student.post(`/questions/${questionId}/reports`, { reason: 'other' }).expect(204);
    }

    const { body: first } = await test.editor.get('/editor/needs-attention?limit=1');
    const { body: rest } = await test.editor.get(
      `/editor/needs-attention?cursor=${first.nextCursor}`,
    );

    expect([...first.items, ...rest.items]).toMatchObject([
      { questionId: twiceReportedId, openReportCount: 2, isKeyFlagged: false },
      { questionId: onceReportedId, openReportCount: 1, isKeyFlagged: false },
    ]);
  });
});
