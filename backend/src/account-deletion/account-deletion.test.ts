import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  buildAnswers,
  createRunningAttempt,
  createSimpleTest,
  RIGHT,
  sitTest,
  WRONG,
} from '../../test/attempt-factories.js';
import { createPaidPurchase, createSeries } from '../../test/content-factories.js';
import { listTablesContaining, listTablesReferencingUsers } from '../../test/database-scan.js';
import { createImage, uploadImage } from '../../test/image-factories.js';
import { linkMentor } from '../../test/mentor-factories.js';
import { createSubmission, getResult } from '../../test/regrade-factories.js';
import { listStatisticsDifferences } from '../../test/statistics.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import { createStudentWithAllData } from '../../test/user-data-factories.js';
import { attempts } from '../attempts/attempts.tables.js';
import { purchases } from '../purchases/purchases.tables.js';
import { UploadsService } from '../uploads/uploads.service.js';

const app = useTestApp();

function listTablesIdentifying({ id, email, displayName }: TestUser) {
  return listTablesContaining(app.database, [id, email, displayName]);
}

function createPng() {
  return createImage(8, 8).png().toBuffer();
}

describe('the student of createStudentWithAllData', () => {
  it('has a row in every table that refers to users, and a queued job', async () => {
    const student = await createStudentWithAllData(app);

    const tableNames = await listTablesIdentifying(student);

    const expectedNames = await listTablesReferencingUsers(app.database);
    expect(expectedNames.filter((name) => !tableNames.includes(name))).toEqual([]);
    expect(tableNames).toContainEqual(expect.stringMatching(/^graphile_worker\./));
  });
});

describe('DELETE /me', () => {
  it("leaves a student's id, email and name in no table", async () => {
    const student = await createStudentWithAllData(app);

    await student.delete('/me').expect(204);

    expect(await listTablesIdentifying(student)).toEqual([]);
  });

  it('leaves statistics that equal a rebuild from the remaining responses', async () => {
    const student = await createStudentWithAllData(app);

    await student.delete('/me').expect(204);

    expect(await listStatisticsDifferences(app.database)).toEqual([]);
  });

  it('moves the students below the user up one rank', async () => {
    const test = await createSimpleTest(app);
    const first = await createSubmission(app, test, [RIGHT, RIGHT, RIGHT]);
    const second = await createSubmission(app, test, [RIGHT, RIGHT]);
    const third = await createSubmission(app, test, [WRONG]);

    await second.student.delete('/me').expect(204);

    expect(await getResult(first)).toMatchObject({ rank: 1, rankedCount: 2, percentile: 50 });
    expect(await getResult(third)).toMatchObject({ rank: 2, rankedCount: 2, percentile: 0 });
  });

  it('ends the login session', async () => {
    const user = await app.createUser(null);

    await user.delete('/me').expect(204);

    await user.get('/me').expect(401);
  });

  it('makes the next Google sign-in start onboarding', async () => {
    const student = await app.createUser('student');
    const credentials = { idToken: `fake-google:${student.email}` };
    await app.anonymous.post('/auth/google', credentials).expect(200);
    await student.delete('/me').expect(204);

    const { body } = await app.anonymous.post('/auth/google', credentials).expect(200);

    expect(body.user.role).toBeNull();
  });

  it("stops serving a student's image", async () => {
    const student = await app.createUser('student');
    const { body: image } = await uploadImage(student, await createPng());

    await student.delete('/me').expect(204);

    await app.anonymous.get(image.url).expect(404);
  });

  it('keeps a purchase without its user', async () => {
    const student = await app.createUser('student');
    const series = await createSeries(await app.createUser('editor'));
    await createPaidPurchase(app, student.id, series.id);

    await student.delete('/me').expect(204);

    const rows = await app.database
      .select()
      .from(purchases)
      .where(eq(purchases.seriesId, series.id));
    expect(rows).toMatchObject([{ userId: null, status: 'paid' }]);
  });

  it("removes a mentor from the student's list", async () => {
    const [mentor, student] = [await app.createUser('mentor'), await app.createUser('student')];
    await linkMentor(app, mentor, student);

    await mentor.delete('/me').expect(204);

    expect((await student.get('/mentors')).body.items).toEqual([]);
  });
});

describe("an editor's deletion", () => {
  it("keeps the editor's tests", async () => {
    const test = await createSimpleTest(app);

    await test.editor.delete('/me').expect(204);

    const { result } = await sitTest(await app.createUser('student'), test, [RIGHT]);
    expect(result.score).toBe(4);
  });

  it("keeps the editor's figures", async () => {
    const editor = await app.createUser('editor');
    const { body: image } = await uploadImage(editor, await createPng());

    await editor.delete('/me').expect(204);

    await app.anonymous.get(image.url).expect(200);
  });

  it("leaves the editor's id on no imported figure", async () => {
    const editor = await app.createUser('editor', 'Departing Editor');
    await app.nest.get(UploadsService).storeImage(await createPng(), editor.id);

    await editor.delete('/me').expect(204);

    expect(await listTablesIdentifying(editor)).toEqual([]);
  });
});

describe('concurrent requests', () => {
  async function countBlockedQueries() {
    const { rows } = await app.database.execute(sql`
      select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);
    return rows.length;
  }

  /** Queues the requests, in order, behind the attempt's row lock. Returns their statuses. */
  async function queueBehindAttempt(
    attemptId: string,
    requests: PromiseLike<{ status: number }>[],
  ) {
    const statuses: PromiseLike<number>[] = [];
    await app.database.transaction(async (transaction) => {
      await transaction.select().from(attempts).where(eq(attempts.id, attemptId)).for('update');
      for (const request of requests) {
        statuses.push(request.then(({ status }) => status));
        await expect.poll(countBlockedQueries, { timeout: 20_000 }).toBe(statuses.length);
      }
    });
    return Promise.all(statuses);
  }

  async function createRequests() {
    const test = await createSimpleTest(app);
    const { student, attempt, path } = await createRunningAttempt(app, test);
    const answers = buildAnswers(test.questionIds, [RIGHT]);
    return {
      attemptId: attempt.id,
      buildSubmit: () => student.post(`${path}/submit`, { answers }),
      buildDeletion: () => student.delete('/me'),
    };
  }

  it('removes the result of a submit that was in flight', async () => {
    const { attemptId, buildSubmit, buildDeletion } = await createRequests();

    const [, deletionStatus] = await queueBehindAttempt(attemptId, [
      buildSubmit(),
      buildDeletion(),
    ]);

    expect(deletionStatus).toBe(204);
    expect(await listTablesContaining(app.database, [attemptId])).toEqual([]);
    expect(await listStatisticsDifferences(app.database)).toEqual([]);
  });

  it('refuses a submit that arrives during the deletion', async () => {
    const { attemptId, buildSubmit, buildDeletion } = await createRequests();

    const statuses = await queueBehindAttempt(attemptId, [buildDeletion(), buildSubmit()]);

    expect(statuses).toEqual([204, 404]);
  });

  it('answers 204 to both of two deletions', async () => {
    const { attemptId, buildDeletion } = await createRequests();

    const statuses = await queueBehindAttempt(attemptId, [buildDeletion(), buildDeletion()]);

    expect(statuses).toEqual([204, 204]);
  });
});
