import { randomInt } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { createAppStoreSigner } from '../../test/app-store-signer.js';
import { createSeries } from '../../test/content-factories.js';
import { LocalGooglePlay } from '../../test/local-google-play.js';
import { createPaidSeries, listPurchaseStatuses } from '../../test/purchase-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import { MINUTE_MS } from '../common/durations.js';
import { createRealAdapters } from '../real-adapters.js';
import { AppStoreJwsVerifier } from './stores/app-store-jws-verifier.js';
import { GooglePlayApiVerifier } from './stores/google-play-api-verifier.js';

/** The settings that production requires. No test here sends mail. */
const REQUIRED_ENVIRONMENT = {
  PUBLIC_URL: 'https://api.example.com',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'no-reply@example.com',
};

function submitFakeReceipt(student: TestUser, productId: string, store: string = 'googlePlay') {
  const receipt = `fake-receipt-${productId}-${randomInt(1e9)}-0`;
  return student.post('/purchases/verify', { store, productId, receipt });
}

function getOffer(user: TestUser, seriesId: string, store: string = 'googlePlay') {
  return user.get(`/purchases/offer?seriesId=${seriesId}&store=${store}`);
}

describe('with the fake verifier', () => {
  const app = useTestApp();

  it("offers the series' product for the student's account", async () => {
    const { seriesId, productId } = await createPaidSeries(app);
    const student = await app.createUser('student');
    const { body } = await getOffer(student, seriesId).expect(200);
    expect(body).toEqual({ productId, accountId: student.id, title: 'Mechanics', priceInr: 199 });
  });

  it('sells a series without a product id under its default id', async () => {
    const series = await createSeries(await app.createUser('editor'), { priceInr: 99 });
    const student = await app.createUser('student');
    const { productId } = (await getOffer(student, series.id)).body;
    const { body } = await submitFakeReceipt(student, productId);
    expect(body).toMatchObject({ seriesId: series.id, status: 'paid' });
  });

  it.each([
    { overrides: { priceInr: 0 }, status: 409 },
    { overrides: { priceInr: 99, published: false }, status: 404 },
  ])('makes no offer for a series with $overrides', async ({ overrides, status }) => {
    const series = await createSeries(await app.createUser('editor'), overrides);
    await getOffer(await app.createUser('student'), series.id).expect(status);
  });

  it('makes no offer for an owned series', async () => {
    const { seriesId, productId } = await createPaidSeries(app);
    const student = await app.createUser('student');
    await submitFakeReceipt(student, productId);
    expect((await getOffer(student, seriesId).expect(409)).body.code).toBe('seriesUnlocked');
  });

  it('refuses a product that no series has', async () => {
    const { body } = await submitFakeReceipt(await app.createUser('student'), 'unknown');
    expect(body.code).toBe('unknownProduct');
  });

  it.each(['mentor', 'editor'] as const)('refuses a receipt from the role %s', async (role) => {
    const { productId } = await createPaidSeries(app);
    await submitFakeReceipt(await app.createUser(role), productId).expect(403);
  });

  it('limits the verifications of one user', async () => {
    const student = await app.createUser('student');
    await Promise.all(Array.from({ length: 100 }, () => submitFakeReceipt(student, 'unknown')));
    await submitFakeReceipt(student, 'unknown').expect(429);
  });

  it('lists purchases in pages, newest first', async () => {
    const student = await app.createUser('student');
    const [older, newer] = [await createPaidSeries(app), await createPaidSeries(app)];
    await submitFakeReceipt(student, older.productId);
    app.clock.advance(MINUTE_MS);
    await submitFakeReceipt(student, newer.productId);

    const { body: firstPage } = await student.get('/purchases?limit=1');
    const { body: lastPage } = await student.get(`/purchases?cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ seriesId: newer.seriesId }]);
    expect(lastPage).toMatchObject({ items: [{ seriesId: older.seriesId }], nextCursor: null });
  });

  it('filters the list by series', async () => {
    const student = await app.createUser('student');
    const [bought, other] = [await createPaidSeries(app), await createPaidSeries(app)];
    await submitFakeReceipt(student, bought.productId);
    expect((await student.get(`/purchases?seriesId=${other.seriesId}`)).body.items).toEqual([]);
  });
});

describe('with the production adapters and no store settings', () => {
  const app = useTestApp(async () => ({
    receiptVerifiers: createRealAdapters(REQUIRED_ENVIRONMENT).receiptVerifiers,
  }));

  it.each(['googlePlay', 'appStore'])('answers a fake %s receipt with 503', async (store) => {
    const { productId } = await createPaidSeries(app);
    const student = await app.createUser('student');
    await submitFakeReceipt(student, productId, store).expect(503);
    expect(await listPurchaseStatuses(student)).toEqual([]);
  });

  it('makes no offer', async () => {
    const { seriesId } = await createPaidSeries(app);
    const { body } = await getOffer(await app.createUser('student'), seriesId).expect(503);
    expect(body.code).toBe('storeNotConfigured');
  });
});

describe('with the production verifiers', () => {
  const play = new LocalGooglePlay();
  const app = useTestApp(async (clock) => ({
    receiptVerifiers: {
      googlePlay: play.createVerifier(clock),
      appStore: new AppStoreJwsVerifier({
        rootCertificates: [(await createAppStoreSigner()).rootCertificate],
        bundleId: 'app.kasoti',
        appAppleId: 1,
        hasOnlineChecks: false,
      }),
    },
  }));

  it.each(['googlePlay', 'appStore'])('refuses a fake %s receipt', async (store) => {
    const { productId } = await createPaidSeries(app);
    const student = await app.createUser('student');
    await submitFakeReceipt(student, productId, store).expect(400);
    expect(await listPurchaseStatuses(student)).toEqual([]);
  });
});

describe('store settings', () => {
  async function writeTemporaryFile(content: string | Buffer): Promise<string> {
    const directory = await mkdtemp(join(tmpdir(), 'kasoti-settings-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    await writeFile(join(directory, 'file'), content);
    return join(directory, 'file');
  }

  it('builds the production verifiers', async () => {
    const key = JSON.stringify({ client_email: 'play@example.com', private_key: 'unused' });
    const { rootCertificate } = await createAppStoreSigner();
    const { receiptVerifiers } = createRealAdapters({
      ...REQUIRED_ENVIRONMENT,
      GOOGLE_PLAY_PACKAGE_NAME: 'app.kasoti',
      GOOGLE_PLAY_KEY_FILE: await writeTemporaryFile(key),
      APP_STORE_BUNDLE_ID: 'app.kasoti',
      APP_STORE_APP_APPLE_ID: '6450000001',
      APP_STORE_ROOT_CERTIFICATE_FILES: await writeTemporaryFile(rootCertificate),
    });
    expect(receiptVerifiers.googlePlay).toBeInstanceOf(GooglePlayApiVerifier);
    expect(receiptVerifiers.appStore).toBeInstanceOf(AppStoreJwsVerifier);
  });

  it('names the missing setting of a partly configured store', () => {
    const environment = { ...REQUIRED_ENVIRONMENT, GOOGLE_PLAY_PACKAGE_NAME: 'app.kasoti' };
    expect(() => createRealAdapters(environment)).toThrow(/GOOGLE_PLAY_KEY_FILE must be the path/);
  });

  it('refuses a key file that holds no service account key', async () => {
    const environment = {
      ...REQUIRED_ENVIRONMENT,
      GOOGLE_PLAY_PACKAGE_NAME: 'app.kasoti',
      GOOGLE_PLAY_KEY_FILE: await writeTemporaryFile('{}'),
    };
    expect(() => createRealAdapters(environment)).toThrow(/GOOGLE_PLAY_KEY_FILE must name/);
  });
});
