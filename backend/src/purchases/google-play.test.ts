import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createTest } from '../../test/content-factories.js';
import { LocalGooglePlay } from '../../test/local-google-play.js';
import {
  createPaidSeries,
  isSeriesOwned,
  listPurchaseStatuses,
} from '../../test/purchase-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import { DAY_MS, MINUTE_MS } from '../common/durations.js';
import { users } from '../users/users.tables.js';
import { RecheckService } from './recheck.service.js';
import { purchases } from './purchases.tables.js';

const play = new LocalGooglePlay();
const app = useTestApp(async (clock) => ({
  receiptVerifiers: { googlePlay: play.createVerifier(clock), appStore: undefined },
}));
const OUTAGE = { status: 503, reason: 'backendError' };

function verifyToken(user: TestUser, productId: string, receipt: string) {
  return user.post('/purchases/verify', { store: 'googlePlay', productId, receipt });
}

/** A new student has bought a new series in the store; the server has not seen the token. */
async function buySeries(state: 'PURCHASED' | 'PENDING' | 'CANCELLED' = 'PURCHASED') {
  const series = await createPaidSeries(app);
  const student = await app.createUser('student');
  const token = play.addPurchase(series.productId, student.id, state);
  const submitAs = (user: TestUser) => verifyToken(user, series.productId, token);
  return { ...series, student, token, submitAs };
}

async function advanceTime(durationMs: number): Promise<void> {
  app.clock.advance(durationMs);
  await app.runBackgroundWork();
}

async function deleteUser(user: TestUser): Promise<void> {
  await app.database.delete(users).where(eq(users.id, user.id));
}

describe('verification', () => {
  it('lets the buyer start a test of the series', async () => {
    const { student, editor, seriesId, submitAs } = await buySeries();
    const test = await createTest(editor, { seriesId });
    await student.post('/attempts', { testId: test.id }).expect(403);

    const { body } = await submitAs(student).expect(200);

    expect(body).toMatchObject({ seriesId, status: 'paid', amountInr: 199 });
    await student.post('/attempts', { testId: test.id }).expect(200);
  });

  it('records one purchase for concurrent repeats of a token', async () => {
    const { student, submitAs } = await buySeries();
    await Promise.all(Array.from({ length: 6 }, () => submitAs(student).expect(200)));
    expect(await listPurchaseStatuses(student)).toEqual(['paid']);
  });

  it.each(['unknown-token', '..', '../../voidedpurchases', 'a'.repeat(3000)])(
    'refuses the forged token %#',
    async (token) => {
      const { student, productId } = await buySeries();
      const { body } = await verifyToken(student, productId, token).expect(400);
      expect(body.code).toBe('invalidReceipt');
      expect(await listPurchaseStatuses(student)).toEqual([]);
    },
  );

  it("refuses another product's token", async () => {
    const { student, token } = await buySeries();
    const otherSeries = await createPaidSeries(app);
    await verifyToken(student, otherSeries.productId, token).expect(400);
    expect(await isSeriesOwned(student, otherSeries.seriesId)).toBe(false);
  });

  it('keeps a token on its series after the product id moves to another', async () => {
    const { student, editor, seriesId, productId, submitAs } = await buySeries();
    await submitAs(student);
    const otherSeries = await createPaidSeries(app);
    const fields = {
      title: 'Mocks',
      exam: 'jeeMain',
      kind: 'mock',
      priceInr: 199,
      published: true,
    };
    await editor.put(`/editor/series/${seriesId}`, fields).expect(200);
    await editor
      .put(`/editor/series/${otherSeries.seriesId}`, { ...fields, storeProductId: productId })
      .expect(200);

    expect((await submitAs(student)).body.seriesId).toBe(seriesId);
  });

  it('records a cancelled payment as failed', async () => {
    const { student, submitAs } = await buySeries('CANCELLED');
    expect((await submitAs(student)).body.status).toBe('failed');
  });
});

describe('ownership', () => {
  it("refuses another account's token before its buyer has submitted it", async () => {
    const { submitAs } = await buySeries();
    const { body } = await submitAs(await app.createUser('student')).expect(409);
    expect(body.code).toBe('receiptOwnedByAnotherAccount');
  });

  it('grants a token without a buyer to exactly one of several racing accounts', async () => {
    const { productId, seriesId } = await createPaidSeries(app);
    const token = play.addPurchase(productId, undefined, 'PURCHASED');
    const students = await Promise.all(Array.from({ length: 6 }, () => app.createUser('student')));

    const responses = await Promise.all(
      students.map((user) => verifyToken(user, productId, token)),
    );

    const ownerships = await Promise.all(students.map((user) => isSeriesOwned(user, seriesId)));
    expect(ownerships.filter(Boolean)).toHaveLength(1);
    expect(responses.filter(({ status }) => status === 409)).toHaveLength(5);
  });

  it("keeps a deleted account's purchase without its user id", async () => {
    const { student, token, submitAs } = await buySeries();
    await submitAs(student);
    await deleteUser(student);

    const rows = await app.database.select().from(purchases).where(eq(purchases.storeKey, token));
    expect(rows).toMatchObject([{ userId: null, status: 'paid' }]);
    expect(JSON.stringify(rows)).not.toContain(student.id);
  });

  it("restores a deleted account's purchase to one new account", async () => {
    const { student, seriesId, submitAs } = await buySeries();
    await submitAs(student);
    await deleteUser(student);
    const newStudent = await app.createUser('student');

    await submitAs(newStudent).expect(200);

    expect(await isSeriesOwned(newStudent, seriesId)).toBe(true);
    await submitAs(await app.createUser('student')).expect(409);
  });
});

describe('a store outage', () => {
  it.each([
    { status: 401, reason: 'permissionDenied' },
    { status: 403, reason: 'quotaExceeded' },
    { status: 404, reason: 'applicationNotFound' },
    { status: 429, reason: 'rateLimitExceeded' },
    { status: 500, reason: 'backendError' },
  ])('leaves the purchase pending after $status $reason', async (failure) => {
    const { student, submitAs } = await buySeries();
    play.failure = failure;
    expect((await submitAs(student).expect(200)).body.status).toBe('pending');
  });

  it('keeps the purchase pending past 30 minutes', async () => {
    const { student, submitAs } = await buySeries();
    play.failure = OUTAGE;
    await submitAs(student);
    app.clock.advance(31 * MINUTE_MS);

    await app.nest.get(RecheckService).recheckDuePurchases(new AbortController().signal);

    expect(await listPurchaseStatuses(student)).toEqual(['pending']);
  });

  it('does not lock a paid series', async () => {
    const { student, submitAs } = await buySeries();
    await submitAs(student);
    play.failure = OUTAGE;
    expect((await submitAs(student)).body.status).toBe('paid');
  });

  it('ends with the purchase paid, without the app', async () => {
    const { student, seriesId, submitAs } = await buySeries();
    play.failure = OUTAGE;
    await submitAs(student);
    play.failure = undefined;

    await advanceTime(5 * MINUTE_MS);

    expect(await isSeriesOwned(student, seriesId)).toBe(true);
  });

  it("grants nothing later for another account's token", async () => {
    const { submitAs } = await buySeries();
    const otherStudent = await app.createUser('student');
    play.failure = OUTAGE;
    await submitAs(otherStudent);
    play.failure = undefined;

    await advanceTime(5 * MINUTE_MS);

    expect(await listPurchaseStatuses(otherStudent)).toEqual(['failed']);
  });

  it("grants nothing later for another product's token", async () => {
    const { student, token } = await buySeries();
    const otherSeries = await createPaidSeries(app);
    play.failure = OUTAGE;
    await verifyToken(student, otherSeries.productId, token);
    play.failure = undefined;

    await advanceTime(5 * MINUTE_MS);

    expect(await listPurchaseStatuses(student)).toEqual(['failed']);
  });

  it("does not let another account reserve the buyer's token", async () => {
    const { student, seriesId, token, submitAs } = await buySeries();
    const otherSeries = await createPaidSeries(app);
    play.failure = OUTAGE;
    await verifyToken(await app.createUser('student'), otherSeries.productId, token);
    play.failure = undefined;

    expect((await submitAs(student)).body).toMatchObject({ seriesId, status: 'paid' });
  });
});

describe('a pending payment', () => {
  it('stays pending and locked for 29 minutes', async () => {
    const { student, seriesId, submitAs } = await buySeries('PENDING');
    await submitAs(student);
    await advanceTime(29 * MINUTE_MS);
    expect(await listPurchaseStatuses(student)).toEqual(['pending']);
    expect(await isSeriesOwned(student, seriesId)).toBe(false);
  });

  it('fails at the recheck after 30 minutes', async () => {
    const { student, submitAs } = await buySeries('PENDING');
    await submitAs(student);
    await advanceTime(30 * MINUTE_MS);
    expect(await listPurchaseStatuses(student)).toEqual(['failed']);
  });

  it('is paid when that recheck finds it complete', async () => {
    const { student, token, submitAs } = await buySeries('PENDING');
    await submitAs(student);
    play.setState(token, 'PURCHASED');
    await advanceTime(30 * MINUTE_MS);
    expect(await listPurchaseStatuses(student)).toEqual(['paid']);
  });

  it('is paid when the store completes it after it failed', async () => {
    const { student, token, submitAs } = await buySeries('PENDING');
    await submitAs(student);
    await advanceTime(30 * MINUTE_MS);
    play.setState(token, 'PURCHASED');

    await advanceTime(DAY_MS);

    expect(await listPurchaseStatuses(student)).toEqual(['paid']);
  });
});

describe('acknowledgement', () => {
  it('follows the grant', async () => {
    const { student, token, submitAs } = await buySeries();
    await submitAs(student);
    expect(play.isAcknowledged(token)).toBe(true);
  });

  it('is not sent for a pending payment', async () => {
    const { student, token, submitAs } = await buySeries('PENDING');
    await submitAs(student);
    expect(play.isAcknowledged(token)).toBe(false);
  });

  it('is retried until it succeeds, while the series is unlocked', async () => {
    const { student, token, submitAs } = await buySeries();
    play.isAcknowledgementFailing = true;
    expect((await submitAs(student)).body.status).toBe('paid');
    await advanceTime(5 * MINUTE_MS);
    play.isAcknowledgementFailing = false;

    await advanceTime(5 * MINUTE_MS);

    expect(play.isAcknowledged(token)).toBe(true);
  });
});

describe('refunds', () => {
  it('locks the series of every page of voided purchases', async () => {
    const sales = [await buySeries(), await buySeries()];
    for (const { student, token, submitAs } of sales) {
      await submitAs(student);
      play.voidPurchase(token);
    }

    await app.runBackgroundWork();

    for (const { student, seriesId } of sales) {
      expect(await isSeriesOwned(student, seriesId)).toBe(false);
    }
  });

  it('keeps the result of a test taken before the refund', async () => {
    const { student, editor, seriesId, token, submitAs } = await buySeries();
    const test = await createTest(editor, { seriesId });
    await submitAs(student);
    const { body: attempt } = await student.post('/attempts', { testId: test.id });
    await student.post(`/attempts/${attempt.id}/submit`, { answers: [], visits: [] }).expect(200);
    play.voidPurchase(token);

    await app.runBackgroundWork();

    expect((await student.get(`/attempts/${attempt.id}`)).body.result.score).toBe(0);
  });

  it('grants nothing for a token that was voided before its first submission', async () => {
    const { student, token, submitAs } = await buySeries();
    play.voidPurchase(token);
    await app.runBackgroundWork();
    expect((await submitAs(student)).body.status).toBe('refunded');
  });

  it('treats a paid purchase that the store has cancelled as refunded', async () => {
    const { student, token, submitAs } = await buySeries();
    await submitAs(student);
    play.setState(token, 'CANCELLED');
    expect((await submitAs(student)).body.status).toBe('refunded');
  });
});
