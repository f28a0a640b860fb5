import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { fetchOffer } from '@/api/purchases';
import type { Schemas } from '@/api/types';
import type { Billing, PaymentResult, Receipt } from '@/services/billing';

const STORAGE_KEY = 'kasoti.fakeBilling';
export const SLOW_PAYMENT_SEC = 20;

type SheetChoice = 'succeed' | 'succeedLater' | 'stayPending' | 'fail' | 'cancel';

interface FakeOrder {
  productId: string;
  orderNumber: number;
  completesAtMs: number;
  isFinished: boolean;
}

interface SheetState {
  isOpen: boolean;
  offer?: Schemas['PurchaseOffer'];
  choose?: (choice: SheetChoice) => void;
}

export const usePaymentSheetStore = create<SheetState>(() => ({ isOpen: false }));
const listeners = new Set<(receipt: Receipt) => void>();

/** Orders outlive the app's process, as they do in a store. */
async function readOrders(): Promise<FakeOrder[]> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]');
}

/** Keeps the latest order of each product. */
async function saveOrder(order: FakeOrder): Promise<void> {
  const otherOrders = (await readOrders()).filter(({ productId }) => productId !== order.productId);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify([...otherOrders, order]));
}

/** The token has the format that the dev server's FakeGooglePlayVerifier accepts. */
function toReceipt(order: FakeOrder): Receipt {
  const { productId, orderNumber, completesAtMs, isFinished } = order;
  return {
    id: String(orderNumber),
    store: 'googlePlay',
    productId,
    token: `fake-receipt-${productId}-${orderNumber}-${completesAtMs}`,
    isPending: Date.now() < completesAtMs,
    isFinished,
    finish: () => saveOrder({ ...order, isFinished: true }),
  };
}

function showPaymentSheet(offer: Schemas['PurchaseOffer']): Promise<SheetChoice> {
  return new Promise((resolve) => {
    function choose(choice: SheetChoice): void {
      usePaymentSheetStore.setState({ isOpen: false });
      resolve(choice);
    }
    usePaymentSheetStore.setState({ isOpen: true, offer, choose });
  });
}

async function purchaseSeries(seriesId: string): Promise<PaymentResult> {
  const offer = await fetchOffer(seriesId, 'googlePlay');
  const choice = await showPaymentSheet(offer);
  if (choice === 'cancel') return { status: 'cancelled' };
  if (choice === 'fail') return { status: 'failed' };

  const delayMs = SLOW_PAYMENT_SEC * 1000;
  const completesAtMs = {
    succeed: 0,
    succeedLater: Date.now() + delayMs,
    stayPending: Number.MAX_SAFE_INTEGER,
  }[choice];
  const { productId } = offer;
  const order = { productId, orderNumber: Date.now(), completesAtMs, isFinished: false };
  await saveOrder(order);
  if (choice === 'succeedLater') {
    setTimeout(() => listeners.forEach((listener) => listener(toReceipt(order))), delayMs);
  }
  return { status: 'received', receipt: toReceipt(order) };
}

/** Stands in for Google Play. FakePaymentSheet asks how each payment should end. */
export const fakeBilling: Billing = {
  purchase: purchaseSeries,
  restore: async () => (await readOrders()).map(toReceipt),
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
