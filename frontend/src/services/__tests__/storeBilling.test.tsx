import { fakeApi } from '@test/fakeApi';
import { signInAs } from '@test/session';
import { buildUser } from '@test/fixtures/users';
import * as ExpoIap from 'expo-iap';
import { Platform } from 'react-native';

import { storeBilling } from '../storeBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual<typeof ExpoIap>('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailablePurchases: jest.fn(),
  finishTransaction: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

type PurchaseError = Parameters<Parameters<typeof ExpoIap.purchaseErrorListener>[0]>[0];

const iap = jest.mocked(ExpoIap);
const { ErrorCode } = ExpoIap;
const purchaseListeners = new Set<(purchase: ExpoIap.Purchase) => void>();
const errorListeners = new Set<(error: PurchaseError) => void>();

const EXPECTED_STORE = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';
const ACCOUNT_ID = '7b0f6c1e-5a52-4d0b-9a51-0c8f3b1d2e44';
const PRODUCT: ExpoIap.ProductAndroid = {
  id: 'mechanics',
  platform: 'android',
  type: 'in-app',
  title: 'Mechanics',
  nameAndroid: 'Mechanics',
  description: '',
  currency: 'INR',
  displayPrice: '₹149.00',
};

function buildStorePurchase(overrides: Partial<ExpoIap.PurchaseAndroid> = {}): ExpoIap.Purchase {
  return {
    id: 'order-1',
    store: 'google',
    productId: 'mechanics',
    purchaseToken: 'token-1',
    purchaseState: 'purchased',
    quantity: 1,
    isAutoRenewing: false,
    transactionDate: 0,
    ...overrides,
  };
}

function emitPurchase(purchase: ExpoIap.Purchase): void {
  purchaseListeners.forEach((listener) => listener(purchase));
}

/** The store answers the next purchase request with these events only. */
function answerWithPurchases(...purchases: ExpoIap.Purchase[]): void {
  iap.requestPurchase.mockImplementation(async () => {
    purchases.forEach(emitPurchase);
    return [];
  });
}

function answerWithError(code: ExpoIap.ErrorCode): void {
  iap.requestPurchase.mockImplementation(async () => {
    errorListeners.forEach((listener) => listener({ name: 'PurchaseError', message: code, code }));
    return [];
  });
}

beforeEach(async () => {
  await signInAs(buildUser());
  fakeApi.on('get', '/purchases/offer', () => ({
    productId: 'mechanics',
    accountId: ACCOUNT_ID,
    title: 'Mechanics',
    priceInr: 149,
  }));
  purchaseListeners.clear();
  iap.requestPurchase.mockReset();
  iap.finishTransaction.mockReset();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([PRODUCT]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  iap.purchaseUpdatedListener.mockImplementation((listener) => {
    purchaseListeners.add(listener);
    return { remove: () => purchaseListeners.delete(listener) };
  });
  iap.purchaseErrorListener.mockImplementation((listener) => {
    errorListeners.add(listener);
    return { remove: () => errorListeners.delete(listener) };
  });
});

describe('purchase', () => {
  it("returns the receipt for this platform's store, unfinished", async () => {
    answerWithPurchases(buildStorePurchase());
    expect(await storeBilling.purchase('series-1')).toMatchObject({
      status: 'received',
      receipt: { store: EXPECTED_STORE, token: 'token-1', isPending: false },
    });
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('binds the purchase to the account in both stores', async () => {
    answerWithPurchases(buildStorePurchase());
    await storeBilling.purchase('series-1');
    expect(iap.requestPurchase.mock.lastCall?.[0].request).toEqual({
      apple: { sku: 'mechanics', appAccountToken: ACCOUNT_ID },
      google: { skus: ['mechanics'], obfuscatedAccountId: ACCOUNT_ID },
    });
  });

  it("takes the request's result when no event arrives", async () => {
    iap.requestPurchase.mockResolvedValue(buildStorePurchase());
    expect(await storeBilling.purchase('series-1')).toMatchObject({ status: 'received' });
  });

  it("ignores another product's event", async () => {
    const otherPurchase = buildStorePurchase({ productId: 'optics', purchaseToken: 'token-2' });
    answerWithPurchases(otherPurchase, buildStorePurchase());
    expect(await storeBilling.purchase('series-1')).toMatchObject({
      receipt: { token: 'token-1' },
    });
  });

  it('reports a completion that immediately follows the pending event', async () => {
    const listener = jest.fn();
    storeBilling.subscribe(listener);
    answerWithPurchases(buildStorePurchase({ purchaseState: 'pending' }), buildStorePurchase());

    const result = await storeBilling.purchase('series-1');

    expect(result).toMatchObject({ receipt: { isPending: true } });
    expect(listener).toHaveBeenLastCalledWith(expect.objectContaining({ isPending: false }));
  });

  it.each([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.DeferredPayment, 'deferred'],
    [ErrorCode.BillingUnavailable, 'unavailable'],
    [ErrorCode.NetworkError, 'failed'],
  ])('maps the error event %s to %s', async (code, status) => {
    answerWithError(code);
    expect(await storeBilling.purchase('series-1')).toEqual({ status });
  });

  it('maps a rejected request in the same way', async () => {
    iap.requestPurchase.mockRejectedValue({ code: ErrorCode.UserCancelled });
    expect(await storeBilling.purchase('series-1')).toEqual({ status: 'cancelled' });
  });

  it('returns the existing receipt of an owned product', async () => {
    answerWithError(ErrorCode.AlreadyOwned);
    iap.getAvailablePurchases.mockResolvedValue([buildStorePurchase()]);
    expect(await storeBilling.purchase('series-1')).toMatchObject({
      status: 'alreadyOwned',
      receipt: { token: 'token-1' },
    });
  });

  it('reports a product that the store does not list as unavailable', async () => {
    iap.fetchProducts.mockResolvedValue([]);
    expect(await storeBilling.purchase('series-1')).toEqual({ status: 'unavailable' });
  });

  it('opens no payment sheet when the server makes no offer', async () => {
    fakeApi.fail('get', '/purchases/offer', { status: 503, code: 'storeNotConfigured' });
    await expect(storeBilling.purchase('series-1')).rejects.toMatchObject({ status: 503 });
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });

  it('removes its listeners afterwards', async () => {
    answerWithError(ErrorCode.UserCancelled);
    await storeBilling.purchase('series-1');
    expect([...purchaseListeners, ...errorListeners]).toEqual([]);
  });
});

describe('restore', () => {
  it('marks an acknowledged purchase as finished', async () => {
    iap.getAvailablePurchases.mockResolvedValue([
      buildStorePurchase({ isAcknowledgedAndroid: true }),
      buildStorePurchase({ isAcknowledgedAndroid: false }),
    ]);
    expect(await storeBilling.restore()).toMatchObject([
      { isFinished: true },
      { isFinished: false },
    ]);
  });

  it('finishes a receipt without consuming the product', async () => {
    const purchase = buildStorePurchase();
    iap.getAvailablePurchases.mockResolvedValue([purchase]);
    const [receipt] = await storeBilling.restore();
    await receipt?.finish();
    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  });
});
