import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
} from 'expo-iap';
import { Platform } from 'react-native';

import { fetchOffer } from '@/api/purchases';
import type { Schemas } from '@/api/types';
import { logger } from '@/lib/logger';

import type { Billing, PaymentResult, Receipt } from './billing';

type Offer = Schemas['PurchaseOffer'];

const STORE: Schemas['Store'] = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';

const STATUS_BY_ERROR_CODE = new Map<unknown, 'deferred' | 'cancelled' | 'unavailable'>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'deferred'],
  [ErrorCode.Pending, 'deferred'],
  [ErrorCode.BillingUnavailable, 'unavailable'],
  [ErrorCode.IapNotAvailable, 'unavailable'],
  [ErrorCode.InitConnection, 'unavailable'],
  [ErrorCode.ItemUnavailable, 'unavailable'],
  [ErrorCode.SkuNotFound, 'unavailable'],
]);

/** Native events carry plain objects, not `Error` instances. */
function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

/** Leaves out a purchase without a token, which the server could not verify. */
function toReceipts(purchases: Purchase[]): Receipt[] {
  return purchases.flatMap((purchase) => {
    if (!purchase.purchaseToken) return [];
    return {
      id: purchase.id,
      store: STORE,
      productId: purchase.productId,
      token: purchase.purchaseToken,
      isPending: purchase.purchaseState === 'pending',
      isFinished: 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === true,
      finish: () => finishTransaction({ purchase, isConsumable: false }),
    };
  });
}

async function listReceipts(): Promise<Receipt[]> {
  // Returns at once while connected, and reconnects after the store's service has disconnected.
  await initConnection();
  return toReceipts(await getAvailablePurchases());
}

/**
 * Resolves with the product's first receipt. It usually arrives as an event, but iOS emits a
 * transaction only once, so the request's own result counts too.
 */
function requestReceipt({ productId, accountId }: Offer): Promise<Receipt> {
  const subscriptions: { remove: () => void }[] = [];
  return new Promise<Receipt>((resolve, reject) => {
    function resolveWithMatch(result: Purchase | Purchase[] | null): void {
      const receipts = toReceipts([result ?? []].flat());
      const receipt = receipts.find((candidate) => candidate.productId === productId);
      if (receipt) resolve(receipt);
    }

    subscriptions.push(
      purchaseUpdatedListener(resolveWithMatch),
      purchaseErrorListener((error) => {
        if (!error.productId || error.productId === productId) reject(error);
      }),
    );
    requestPurchase({
      type: 'in-app',
      request: {
        apple: { sku: productId, appAccountToken: accountId },
        google: { skus: [productId], obfuscatedAccountId: accountId },
      },
    }).then(resolveWithMatch, reject);
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

async function openPaymentSheet(offer: Offer): Promise<PaymentResult> {
  await initConnection();
  const products = await fetchProducts({ skus: [offer.productId], type: 'in-app' });
  if (!products?.length) return { status: 'unavailable' };
  try {
    return { status: 'received', receipt: await requestReceipt(offer) };
  } catch (error) {
    if (getErrorCode(error) !== ErrorCode.AlreadyOwned) throw error;
    const receipt = (await listReceipts()).find(({ productId }) => productId === offer.productId);
    return receipt ? { status: 'alreadyOwned', receipt } : { status: 'failed' };
  }
}

/** Google Play Billing on Android and StoreKit 2 on iOS. Expo Go lacks its native module. */
export const storeBilling: Billing = {
  async purchase(seriesId) {
    const offer = await fetchOffer(seriesId, STORE);
    try {
      return await openPaymentSheet(offer);
    } catch (error) {
      const code = getErrorCode(error);
      const status = STATUS_BY_ERROR_CODE.get(code) ?? 'failed';
      if (status === 'failed' || status === 'unavailable') {
        logger.warn('Store purchase failed', { productId: offer.productId, code });
      }
      return { status };
    }
  },

  restore: listReceipts,

  subscribe(listener) {
    const subscription = purchaseUpdatedListener((purchase) => {
      toReceipts([purchase]).forEach((receipt) => listener(receipt));
    });
    return () => subscription.remove();
  },
};
