import { ApiError } from '../../common/errors/api-error.js';
import type { Store } from '../purchases.schemas.js';

/** What a store says about one receipt. */
export interface StorePurchase {
  storeKey: string;
  productId: string;
  state: 'purchased' | 'pending' | 'cancelled' | 'refunded';
  /** When the store asserted `state`. A signed receipt can be old. */
  assertedAt: Date;
  orderId: string | null;
  /** The `accountId` of the offer; null for a purchase made outside the app. */
  accountId: string | null;
  needsAcknowledgement: boolean;
}

export interface RefundChange {
  storeKey: string;
  isRefunded: boolean;
  changedAt: Date;
}

/** The store gave no verdict. `storeKey` is unverified, and set when a receipt was being checked. */
export class StoreUnavailableError extends ApiError {
  constructor(
    detail: string,
    readonly storeKey?: string,
  ) {
    super(503, 'storeUnavailable', detail);
  }
}

/** Every method of a verifier throws `StoreUnavailableError` when the store gives no verdict. */
interface ReceiptVerifier {
  /** Returns undefined for an invalid receipt. */
  verifyReceipt(receipt: string): Promise<StorePurchase | undefined>;
}

/** A Google Play receipt is also its `storeKey`, so a stored purchase can be verified again. */
export interface GooglePlayVerifier extends ReceiptVerifier {
  acknowledgePurchase(purchase: StorePurchase): Promise<void>;
  listRefunds(): Promise<RefundChange[]>;
}

export interface AppStoreVerifier extends ReceiptVerifier {
  /** Returns undefined for an invalid notification, and no changes for one of another type. */
  verifyNotification(signedPayload: string): Promise<RefundChange[] | undefined>;
}

/** A store without settings has no verifier. The class is also the injection token. */
export abstract class ReceiptVerifiers {
  abstract readonly googlePlay: GooglePlayVerifier | undefined;
  abstract readonly appStore: AppStoreVerifier | undefined;
}

export function requireVerifier<Name extends Store>(
  verifiers: ReceiptVerifiers,
  store: Name,
): NonNullable<ReceiptVerifiers[Name]> {
  const verifier = verifiers[store];
  if (!verifier) {
    throw new ApiError(503, 'storeNotConfigured', `store ${store} is not configured`);
  }
  return verifier;
}
