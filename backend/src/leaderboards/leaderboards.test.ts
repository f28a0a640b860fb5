import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildAnswers,
  createSimpleTest,
  getAttempt,
  RIGHT,
  sitTest,
  startAttempt,
  submitAttempt,
  type TestFixture,
  WRONG,
} from '../../test/attempt-factories.js';
import { createFriendship, sendFriendRequest } from '../../test/friend-factories.js';
import { changeFirstKey, deleteUser, regradeAttempts } from '../../test/result-changes.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import { tests } from '../catalog/catalog.tables.js';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '../common/durations.js';
import type { Leaderboard } from './leaderboards.schemas.js';

const app = useTestApp();

const WEEK_MS = 7 * DAY_MS;
const WEEKLY = 'exam=jeeMain';

/** Each test starts at Monday 00:00 in India, in a week that no other test has used. */
let weekStart = new Date('2027-01-18T00:00:00+05:30');
beforeEach(() => {
  weekStart = addMs(weekStart, 3 * WEEK_MS);
  app.clock.setTime(weekStart);
});

async function sitAsNewStudent(displayName: string, test: TestFixture, values: number[][]) {
  const student = await app.createUser('student', displayName);
  const { id } = await sitTest(student, test, values);
  return { ...student, attemptId: id };
}

async function getLeaderboard(user: TestUser, query: string): Promise<Leaderboard> {
  return (await user.get(`/leaderboard?${query}`).expect(200)).body;
}

/** Formats each entry as "rank name score". */
async function listEntries(user: TestUser, query: string): Promise<string[]> {
  const { items } = await getLeaderboard(user, query);
  return items.map(({ rank, displayName, score }) => `${rank} ${displayName} ${score}`);
}

describe.each([
  { name: 'of a test', getQuery: (test: TestFixture) => `testId=${test.testId}` },
  { name: 'of a week', getQuery: () => WEEKLY },
])('the leaderboard $name', ({ getQuery }) => {
  async function createLeaderboard() {
    const test = await createSimpleTest(app, 2);
    const dev = await sitAsNewStudent('Dev', test, [WRONG]);
    const zoya = await sitAsNewStudent('Zoya', test, [RIGHT]);
    const rohan = await sitAsNewStudent('Rohan', test, [RIGHT]);
    const meera = await sitAsNewStudent('Meera', test, [RIGHT, RIGHT]);
    return { test, query: getQuery(test), dev, zoya, rohan, meera };
  }

  it('shares a rank between equal scores, and skips the next', async () => {
    const { query, dev } = await createLeaderboard();

    expect(await listEntries(dev, query)).toEqual([
      '1 Meera 8',
      '2 Zoya 4',
      '2 Rohan 4',
      '4 Dev -1',
    ]);
  });

  it('keeps a shared rank across a page boundary', async () => {
    const { query, dev } = await createLeaderboard();

    const { nextCursor } = await getLeaderboard(dev, `${query}&limit=2`);

    expect(await listEntries(dev, `${query}&cursor=${nextCursor}`)).toEqual([
      '2 Rohan 4',
      '4 Dev -1',
    ]);
  });

  it("has the user's own entry on a page that omits it, and no id or code", async () => {
    const { query, dev } = await createLeaderboard();

    const { items, ownEntry, entryCount } = await getLeaderboard(dev, `${query}&limit=1`);

    expect({ items, ownEntry, entryCount }).toEqual({
      items: [{ rank: 1, displayName: 'Meera', score: 8, testCount: 1, isOwn: false }],
      ownEntry: { rank: 4, displayName: 'Dev', score: -1, testCount: 1, isOwn: true },
      entryCount: 4,
    });
  });

  it('ranks only the user and accepted friends in the friends scope', async () => {
    const { query, dev, zoya, meera } = await createLeaderboard();
    await createFriendship(zoya, dev);
    await sendFriendRequest(dev, meera);

    expect(await listEntries(dev, `${query}&scope=friends`)).toEqual(['1 Zoya 4', '2 Dev -1']);
  });

  it("leaves out a retake and an editor's attempt", async () => {
    const test = await createSimpleTest(app, 1);
    const dev = await sitAsNewStudent('Dev', test, [WRONG]);

    await sitTest(dev, test, [RIGHT]);
    await sitTest(test.editor, test, [RIGHT]);

    expect(await listEntries(dev, getQuery(test))).toEqual(['1 Dev -1']);
    expect((await getLeaderboard(test.editor, getQuery(test))).ownEntry).toBeNull();
  });

  it('follows a regrade', async () => {
    const { test, query, dev, zoya, rohan, meera } = await createLeaderboard();
    await changeFirstKey(app, test, { correctOptions: WRONG });

    await regradeAttempts(
      app,
      [dev, zoya, rohan, meera].map(({ attemptId }) => attemptId),
    );

    expect(await listEntries(dev, query)).toEqual([
      '1 Dev 4',
      '2 Meera 3',
      expect.stringMatching(/^3 (Zoya|Rohan) -1$/),
      expect.stringMatching(/^3 (Zoya|Rohan) -1$/),
    ]);
  });

  it('moves the others up when an account is deleted', async () => {
    const { query, dev, meera } = await createLeaderboard();

    await deleteUser(app, meera.id);

    expect(await listEntries(dev, query)).toEqual(['1 Zoya 4', '1 Rohan 4', '3 Dev -1']);
  });

  it.each([
    { lateMs: 15 * MINUTE_MS, expectedEntries: ['1 Dev 4'] },
    { lateMs: 16 * MINUTE_MS, expectedEntries: [] },
  ])(
    'lists $expectedEntries after a submit $lateMs ms late',
    async ({ lateMs, expectedEntries }) => {
      const test = await createSimpleTest(app, 1);
      const dev = await app.createUser('student', 'Dev');
      const { id } = await startAttempt(dev, test.testId);
      app.clock.advance(HOUR_MS + lateMs);
      await getAttempt(dev, id);

      await submitAttempt(dev, id, { answers: buildAnswers(test.questionIds, [RIGHT]) });

      expect(await listEntries(dev, getQuery(test))).toEqual(expectedEntries);
      expect((await getLeaderboard(dev, getQuery(test))).entryCount).toBe(expectedEntries.length);
    },
  );
});

describe('the weekly leaderboard', () => {
  it('adds the ranked scores of one exam: 8 and −1 give 7', async () => {
    const dev = await sitAsNewStudent('Dev', await createSimpleTest(app, 2), [RIGHT, RIGHT]);
    await sitTest(dev, await createSimpleTest(app, 1), [WRONG]);
    await sitTest(dev, await createSimpleTest(app, 1, { exam: 'jeeAdvanced' }), [RIGHT]);

    expect(await getLeaderboard(dev, WEEKLY)).toMatchObject({
      items: [{ rank: 1, score: 7, testCount: 2 }],
      entryCount: 1,
    });
  });

  it('ends at midnight between Sunday and Monday in India', async () => {
    const test = await createSimpleTest(app, 1);
    app.clock.advance(WEEK_MS - 1);
    await sitAsNewStudent('Sunday', test, [RIGHT]);
    app.clock.advance(1);
    const student = await sitAsNewStudent('Monday', test, [RIGHT]);

    expect(await listEntries(student, WEEKLY)).toEqual(['1 Monday 4']);
    expect(await listEntries(student, `${WEEKLY}&week=previous`)).toEqual(['1 Sunday 4']);
  });

  it('counts an attempt that expired on Sunday in that week', async () => {
    const test = await createSimpleTest(app, 1);
    const dev = await app.createUser('student', 'Dev');
    app.clock.advance(WEEK_MS - HOUR_MS - MINUTE_MS);
    const { id } = await startAttempt(dev, test.testId);
    app.clock.advance(HOUR_MS + 5 * MINUTE_MS);

    await submitAttempt(dev, id, { answers: buildAnswers(test.questionIds, [RIGHT]) });

    expect(await listEntries(dev, `${WEEKLY}&week=previous`)).toEqual(['1 Dev 4']);
  });
});

describe('a leaderboard request', () => {
  it('finds an unpublished test only for a student who attempted it', async () => {
    const test = await createSimpleTest(app, 1);
    const students = [await sitAsNewStudent('Dev', test, [RIGHT]), await app.createUser('student')];
    await app.database.update(tests).set({ published: false }).where(eq(tests.id, test.testId));

    const responses = await Promise.all(
      students.map((student) => student.get(`/leaderboard?testId=${test.testId}`)),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 404]);
  });

  it.each(['scope=all', `${WEEKLY}&cursor=abc`, `${WEEKLY}&limit=101`])(
    'is invalid as %s',
    async (query) => {
      const student = await app.createUser('student');

      expect((await student.get(`/leaderboard?${query}`)).body.code).toBe('validationFailed');
    },
  );

  it('is forbidden to a mentor', async () => {
    const mentor = await app.createUser('mentor');

    expect((await mentor.get(`/leaderboard?${WEEKLY}`)).status).toBe(403);
  });
});
