import { randomInt } from 'node:crypto';

import {
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { createAppStoreSigner } from '../../test/app-store-signer.js';
import {
  createPaidSeries,
  isSeriesOwned,
  listPurchaseStatuses,
} from '../../test/purchase-factories.js';
import { type TestUser, useTestApp } from '../../test/test-app.js';
import { MINUTE_MS } from '../common/durations.js';
import { users } from '../users/users.tables.js';
import { purchases } from './purchases.tables.js';
import { AppStoreJwsVerifier } from './stores/app-store-jws-verifier.js';

const APP_IDS = { bundleId: 'app.kasoti', appAppleId: 6_450_000_001 };
const apple = await createAppStoreSigner();
const untrustedSigner = await createAppStoreSigner();
const app = useTestApp(async () => ({
  receiptVerifiers: {
    googlePlay: undefined,
    appStore: new AppStoreJwsVerifier({
      ...APP_IDS,
      rootCertificates: [apple.rootCertificate],
      hasOnlineChecks: false,
    }),
  },
}));

afterEach(() => {
  vi.restoreAllMocks();
});

/** A new student has bought a new series in the store; the server has not seen the receipt. */
async function buySeries(overrides: JWSTransactionDecodedPayload = {}, signer = apple) {
  const { seriesId, productId } = await createPaidSeries(app);
  const student = await app.createUser('student');
  const transactionId = String(randomInt(1e14));
  const transaction: JWSTransactionDecodedPayload = {
    transactionId,
    originalTransactionId: transactionId,
    bundleId: APP_IDS.bundleId,
    productId,
    type: 'Non-Consumable',
    environment: 'Production',
    appAccountToken: student.id,
    signedDate: app.clock.now().getTime(),
    ...overrides,
  };
  const originalReceipt = await signer.signPayload(transaction);
  const submitAs = (user: TestUser, receipt: string = originalReceipt) =>
    user.post('/purchases/verify', { store: 'appStore', productId, receipt });
  return { seriesId, student, transaction, receipt: originalReceipt, submitAs };
}

async function signNotification(
  notificationType: string,
  transaction: JWSTransactionDecodedPayload,
  signer = apple,
): Promise<string> {
  app.clock.advance(MINUTE_MS);
  const { environment, bundleId } = transaction;
  return signer.signPayload({
    notificationType,
    version: '2.0',
    signedDate: app.clock.now().getTime(),
    data: {
      environment,
      bundleId,
      appAppleId: environment === 'Production' ? APP_IDS.appAppleId : undefined,
      signedTransactionInfo: await apple.signPayload(transaction),
    },
  });
}

function sendNotification(signedPayload: string) {
  return app.anonymous.post('/purchases/app-store-notifications', { signedPayload });
}

function failNextCertificateCheck(): void {
  vi.spyOn(SignedDataVerifier.prototype, 'verifyAndDecodeTransaction').mockRejectedValueOnce(
    new VerificationException(VerificationStatus.RETRYABLE_VERIFICATION_FAILURE),
  );
}

describe('verification', () => {
  it.each(['Production', 'Sandbox'])('unlocks the series in %s', async (environment) => {
    const { student, seriesId, submitAs } = await buySeries({ environment });
    await submitAs(student).expect(200);
    expect(await isSeriesOwned(student, seriesId)).toBe(true);
  });

  it.each([
    { environment: 'Xcode' },
    { environment: 'LocalTesting' },
    { bundleId: 'com.example.other' },
    { productId: 'other_product' },
  ])('refuses a transaction with %o', async (overrides) => {
    const { student, submitAs } = await buySeries(overrides);
    expect((await submitAs(student).expect(400)).body.code).toBe('invalidReceipt');
  });

  it('refuses a chain from another root', async () => {
    const { student, submitAs } = await buySeries({}, untrustedSigner);
    await submitAs(student).expect(400);
  });

  it('refuses a payload that was changed after signing', async () => {
    const { student, transaction, receipt, submitAs } = await buySeries();
    const [header, , signature] = receipt.split('.');
    const payload = Buffer.from(JSON.stringify({ ...transaction, originalTransactionId: '1' }));
    await submitAs(student, `${header}.${payload.toString('base64url')}.${signature}`).expect(400);
  });

  it("refuses another account's transaction", async () => {
    const { submitAs } = await buySeries();
    await submitAs(await app.createUser('student')).expect(409);
  });

  it('treats a restored transaction with a new id as the same purchase', async () => {
    const { student, transaction, submitAs } = await buySeries({ appAccountToken: undefined });
    await submitAs(student);
    const restoredReceipt = await apple.signPayload({ ...transaction, transactionId: '42' });
    await submitAs(await app.createUser('student'), restoredReceipt).expect(409);
  });

  it('grants nothing for a revoked transaction', async () => {
    const { student, submitAs } = await buySeries({ revocationDate: 1_799_800_000_000 });
    expect((await submitAs(student)).body.status).toBe('refunded');
  });

  it('stores nothing of the receipt that names the user', async () => {
    const { student, seriesId, receipt, submitAs } = await buySeries();
    await submitAs(student);
    await app.database.delete(users).where(eq(users.id, student.id));

    const rows = await app.database
      .select()
      .from(purchases)
      .where(eq(purchases.seriesId, seriesId));
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(student.id);
    expect(JSON.stringify(rows)).not.toContain(receipt.split('.')[1]);
  });
});

describe('an outage of the certificate check', () => {
  it('leaves the purchase pending', async () => {
    const { student, submitAs } = await buySeries();
    failNextCertificateCheck();
    expect((await submitAs(student)).body.status).toBe('pending');
  });

  it('lets the app complete the purchase after it has timed out', async () => {
    const { student, submitAs } = await buySeries();
    failNextCertificateCheck();
    await submitAs(student);
    app.clock.advance(30 * MINUTE_MS);
    await app.runBackgroundWork();
    expect(await listPurchaseStatuses(student)).toEqual(['failed']);

    await submitAs(student);

    expect(await listPurchaseStatuses(student)).toEqual(['paid']);
  });

  it('answers a notification with 503, so that the App Store sends it again', async () => {
    const { transaction } = await buySeries();
    failNextCertificateCheck();
    await sendNotification(await signNotification('REFUND', transaction)).expect(503);
  });
});

describe('notifications', () => {
  it.each([
    ['REFUND', 'Production'],
    ['REVOKE', 'Production'],
    ['REFUND', 'Sandbox'],
  ])('locks the series after %s in %s', async (type, environment) => {
    const { student, seriesId, transaction, submitAs } = await buySeries({ environment });
    await submitAs(student);
    await sendNotification(await signNotification(type, transaction)).expect(204);
    expect(await isSeriesOwned(student, seriesId)).toBe(false);
  });

  it('grants nothing for a receipt that was signed before its refund', async () => {
    const { student, transaction, submitAs } = await buySeries();
    await sendNotification(await signNotification('REFUND', transaction));
    expect((await submitAs(student)).body.status).toBe('refunded');
  });

  it('ends refunded when the refund races the verification', async () => {
    const { student, transaction, submitAs } = await buySeries();
    const refund = await signNotification('REFUND', transaction);
    await Promise.all([submitAs(student), sendNotification(refund), submitAs(student)]);
    expect(await listPurchaseStatuses(student)).toEqual(['refunded']);
  });

  it('keeps a reversed refund paid when the refund arrives again', async () => {
    const { student, transaction, submitAs } = await buySeries();
    await submitAs(student);
    const refund = await signNotification('REFUND', transaction);
    await sendNotification(refund);
    await sendNotification(await signNotification('REFUND_REVERSED', transaction));

    await sendNotification(refund).expect(204);

    expect(await listPurchaseStatuses(student)).toEqual(['paid']);
  });

  it('refuses a forged notification', async () => {
    const { transaction } = await buySeries();
    const forgedRefund = await signNotification('REFUND', transaction, untrustedSigner);
    expect((await sendNotification(forgedRefund).expect(400)).body.code).toBe(
      'invalidNotification',
    );
  });

  it('accepts and ignores a notification of another type', async () => {
    const { student, transaction, submitAs } = await buySeries();
    await submitAs(student);
    await sendNotification(await signNotification('REFUND_DECLINED', transaction)).expect(204);
    expect(await listPurchaseStatuses(student)).toEqual(['paid']);
  });
});
