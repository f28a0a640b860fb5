import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  buildAnswers,
  createRunningAttempt,
  createSimpleTest,
  submitAttempt,
  WRONG,
} from '../../test/attempt-factories.js';
import { createTest } from '../../test/content-factories.js';
import {
  createSubmission,
  createSubmissions,
  getRegrade,
  getResult,
  KEY_B,
  listInboxEvents,
  listScores,
  runRegrade,
  startRegrade,
} from '../../test/regrade-factories.js';
import { listStatisticsDifferences } from '../../test/statistics.js';
import { useTestApp } from '../../test/test-app.js';
import { AttemptGradingService } from '../attempts/attempt-grading.service.js';
import { HOUR_MS, MINUTE_MS } from '../common/durations.js';
import { BATCH_SIZE, RegradeRunner } from './regrade-runner.js';

const ATTEMPT_COUNT = BATCH_SIZE + 5;
const COMPLETED = {
  status: 'completed',
  processedCount: ATTEMPT_COUNT,
  changedCount: ATTEMPT_COUNT,
};

const app = useTestApp();

/** More than one batch of attempts, at two tests, each of which goes from −1 to +4. */
async function startLongRegrade() {
  const test = await createSimpleTest(app, 1);
  const sections = [{ questionIds: test.questionIds }];
  const otherTest = { ...test, testId: (await createTest(test.editor, { sections })).id };
  const submissions = [
    ...(await createSubmissions(app, test, [WRONG], ATTEMPT_COUNT - 10)),
    ...(await createSubmissions(app, otherTest, [WRONG], 10)),
  ];
  const { id } = await startRegrade(test, KEY_B);
  return { test, submissions, id, runner: app.nest.get(RegradeRunner) };
}

/** A running attempt that has saved the answer which KEY_B makes right. */
async function createAnsweredAttempt() {
  const fixture = await createRunningAttempt(app, await createSimpleTest(app, 1));
  const answers = buildAnswers(fixture.questionIds, [WRONG]);
  await fixture.student.put(`${fixture.path}/answers`, { answers, visits: [] }).expect(200);
  return { ...fixture, attemptId: fixture.attempt.id };
}

async function countLockWaits(): Promise<number | null> {
  const { rowCount } = await app.database.execute(sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`);
  return rowCount;
}

describe('an interrupted regrade', () => {
  it('resumes from its checkpoint', async () => {
    const { test, submissions, id, runner } = await startLongRegrade();
    await runner.runBatch(id);
    expect(await getRegrade(test, id)).toMatchObject({
      status: 'running',
      processedCount: BATCH_SIZE,
    });

    await app.runBackgroundWork();

    expect(await getRegrade(test, id)).toMatchObject(COMPLETED);
    expect(new Set(await listScores(submissions))).toEqual(new Set([4]));
  });

  it('starts no batch after a shutdown signal', async () => {
    const test = await createSimpleTest(app, 1);
    const { id } = await startRegrade(test, KEY_B);
    await app.nest.get(RegradeRunner).runRegrades(AbortSignal.abort());
    expect((await getRegrade(test, id)).status).toBe('running');
  });

  it('repeats a batch that failed halfway, and tells the student once', async () => {
    const test = await createSimpleTest(app, 1);
    const submission = await createSubmission(app, test, [WRONG]);
    await startRegrade(test, KEY_B);
    await app.database.execute(
      sql`alter table notifications add constraint refuse check (false) not valid`,
    );
    await app.runBackgroundWork();
    await app.database.execute(sql`alter table notifications drop constraint refuse`);
    expect(await listScores([submission])).toEqual([-1]);

    await app.runBackgroundWork();

    expect(await listInboxEvents(submission.student)).toMatchObject([
      { oldScore: -1, newScore: 4 },
    ]);
  });

  it('is reported as delayed after a minute without progress', async () => {
    const test = await createSimpleTest(app, 1);
    const { id } = await startRegrade(test, KEY_B);
    app.clock.advance(MINUTE_MS + 1);
    expect((await getRegrade(test, id)).status).toBe('delayed');
  });
});

describe('concurrent regrades', () => {
  it('changes each score once when two instances run the regrade', async () => {
    const { test, id, runner } = await startLongRegrade();
    const { signal } = new AbortController();

    await Promise.all([runner.runRegrades(signal), runner.runRegrades(signal)]);

    expect(await getRegrade(test, id)).toMatchObject(COMPLETED);
    expect(await listStatisticsDifferences(app.database)).toEqual([]);
  });

  it('ends with the later key when a second regrade starts during the first', async () => {
    const { test, submissions, id, runner } = await startLongRegrade();
    await runner.runBatch(id);

    await runRegrade(app, test, { kind: 'newKey', correctOptions: [2] });

    expect(new Set(await listScores(submissions))).toEqual(new Set([-1]));
  });

  it('counts a change for each of two regrades in one test', async () => {
    const test = await createSimpleTest(app, 2);
    const submission = await createSubmission(app, test, [WRONG, WRONG]);
    const first = await startRegrade(test, KEY_B, 0);

    const second = await runRegrade(app, test, KEY_B, 1);

    expect([(await getRegrade(test, first.id)).changedCount, second.changedCount]).toEqual([1, 1]);
    expect((await getResult(submission)).scoreChanges).toMatchObject([
      { oldScore: -2, newScore: 8, questions: [{ number: 1 }, { number: 2 }] },
    ]);
  });
});

describe('an attempt that is running during a regrade', () => {
  it('is graded by the new key when submitted before the first batch', async () => {
    const fixture = await createAnsweredAttempt();
    await startRegrade(fixture, KEY_B);
    expect((await submitAttempt(fixture.student, fixture.attemptId)).result.score).toBe(4);
  });

  it('is graded by the new key when it expires afterwards', async () => {
    const fixture = await createAnsweredAttempt();
    await runRegrade(app, fixture, KEY_B);
    app.clock.advance(HOUR_MS);
    expect(await getResult(fixture)).toMatchObject({ score: 4, scoreChanges: [] });
  });

  it('is graded by the new key when its submit began earlier and waited for a batch', async () => {
    const fixture = await createAnsweredAttempt();
    const { student, attemptId } = fixture;

    const { pendingSubmit } = await app.database.transaction(async (transaction) => {
      await transaction.execute(sql`select from attempts where id = ${attemptId} for update`);
      const submit = submitAttempt(student, attemptId);
      await expect.poll(countLockWaits, { timeout: 10_000 }).toBe(1);
      await startRegrade(fixture, KEY_B);
      await app.nest.get(AttemptGradingService).regradeAttempts(transaction, [attemptId]);
      return { pendingSubmit: submit };
    });

    expect((await pendingSubmit).result.score).toBe(4);
  });
});
