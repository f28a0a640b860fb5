import type { Schemas } from '@/api/types';

/** The store's proof of one purchase. It grants nothing until the server has verified it. */
export interface Receipt {
  /** Stays the same when the store signs the purchase again, unlike `token`. */
  id: string;
  store: Schemas['Store'];
  productId: string;
  token: string;
  /** The store is still waiting for the money. */
  isPending: boolean;
  /** True only when the store reports the transaction as finished. */
  isFinished: boolean;
  /** Tells the store that the product was delivered. Call it only after the server grants access. */
  finish: () => Promise<void>;
}

export type PaymentResult =
  | { status: 'received' | 'alreadyOwned'; receipt: Receipt }
  /** `deferred`: the payment awaits approval, and its receipt will arrive through `subscribe`. */
  | { status: 'deferred' | 'cancelled' | 'unavailable' | 'failed' };

export interface Billing {
  /** Opens the payment sheet. Throws `ApiError` before that if the server makes no offer. */
  purchase: (seriesId: string) => Promise<PaymentResult>;
  /** Returns the receipts of the device's store account, without prompting the user. */
  restore: () => Promise<Receipt[]>;
  /** Reports each new or changed receipt. Returns a function that unsubscribes. */
  subscribe: (listener: (receipt: Receipt) => void) => () => void;
}
