import {
  Environment,
  type JWSTransactionDecodedPayload,
  NotificationTypeV2,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { decodeJwt } from 'jose';
import { z } from 'zod';

import {
  type AppStoreVerifier,
  type RefundChange,
  type StorePurchase,
  StoreUnavailableError,
} from './receipt-verifiers.js';

/** App Review buys in the sandbox. The library's other environments skip the signature check. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

const IS_REFUNDED_BY_NOTIFICATION_TYPE = new Map<string | undefined, boolean>([
  [NotificationTypeV2.REFUND, true],
  [NotificationTypeV2.REVOKE, true],
  [NotificationTypeV2.REFUND_REVERSED, false],
]);

const transactionSchema = z.object({
  environment: z.enum(ENVIRONMENTS),
  originalTransactionId: z.string().regex(/^\d{1,30}$/),
  productId: z.string(),
  signedDate: z.number(),
  appAccountToken: z.string().optional(),
  revocationDate: z.number().optional(),
});

interface AppStoreSettings {
  rootCertificates: Buffer[];
  bundleId: string;
  appAppleId: number;
  /** Asks Apple's OCSP responder whether a signing certificate has been revoked. */
  hasOnlineChecks: boolean;
}

/** Verifies the transactions and notifications that the App Store has signed. */
export class AppStoreJwsVerifier implements AppStoreVerifier {
  private readonly dataVerifiers: SignedDataVerifier[];

  constructor({ rootCertificates, bundleId, appAppleId, hasOnlineChecks }: AppStoreSettings) {
    this.dataVerifiers = ENVIRONMENTS.map(
      (environment) =>
        new SignedDataVerifier(
          rootCertificates,
          hasOnlineChecks,
          environment,
          bundleId,
          appAppleId,
        ),
    );
  }

  async verifyReceipt(receipt: string): Promise<StorePurchase | undefined> {
    try {
      const transaction = await this.decodeInAnyEnvironment((dataVerifier) =>
        dataVerifier.verifyAndDecodeTransaction(receipt),
      );
      return transaction && toStorePurchase(transaction);
    } catch (error) {
      if (error instanceof StoreUnavailableError) {
        const unverifiedPurchase = toStorePurchase(decodeJwt(receipt));
        throw new StoreUnavailableError(error.message, unverifiedPurchase?.storeKey);
      }
      throw error;
    }
  }

  async verifyNotification(signedPayload: string): Promise<RefundChange[] | undefined> {
    const notification = await this.decodeInAnyEnvironment((dataVerifier) =>
      dataVerifier.verifyAndDecodeNotification(signedPayload),
    );
    if (!notification) {
      return undefined;
    }
    const isRefunded = IS_REFUNDED_BY_NOTIFICATION_TYPE.get(notification.notificationType);
    if (isRefunded === undefined) {
      return [];
    }
    const purchase = await this.verifyReceipt(notification.data?.signedTransactionInfo ?? '');
    if (!purchase) {
      return undefined;
    }
    const changedAt = new Date(notification.signedDate ?? purchase.assertedAt);
    return [{ storeKey: purchase.storeKey, isRefunded, changedAt }];
  }

  /**
   * Tries each environment after any refusal: a sandbox notification has no `appAppleId`, so
   * production refuses it as another app's rather than as another environment's.
   */
  private async decodeInAnyEnvironment<Payload>(
    decode: (dataVerifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload | undefined> {
    for (const dataVerifier of this.dataVerifiers) {
      try {
        return await decode(dataVerifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) {
          throw error;
        }
        if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
          throw new StoreUnavailableError("The App Store's OCSP responder could not be reached");
        }
      }
    }
    return undefined;
  }
}

function toStorePurchase(payload: JWSTransactionDecodedPayload): StorePurchase | undefined {
  const transaction = transactionSchema.safeParse(payload).data;
  return (
    transaction && {
      // A restored transaction can have a new transactionId, but keeps the original one.
      storeKey: `${transaction.environment}:${transaction.originalTransactionId}`,
      productId: transaction.productId,
      state: transaction.revocationDate === undefined ? 'purchased' : 'refunded',
      assertedAt: new Date(transaction.signedDate),
      orderId: transaction.originalTransactionId,
      accountId: transaction.appAccountToken ?? null,
      needsAcknowledgement: false,
    }
  );
}
