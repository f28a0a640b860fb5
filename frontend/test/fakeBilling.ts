import type { Billing, PaymentResult, Receipt } from '@/services/billing';

const listeners = new Set<(receipt: Receipt) => void>();

/** A store with no receipts whose payments are cancelled, unless a test sets other results. */
export const fakeBilling = {
  purchase: jest.fn<Promise<PaymentResult>, [seriesId: string]>(),
  restore: jest.fn<Promise<Receipt[]>, []>(),
  subscribe(listener: (receipt: Receipt) => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  /** Delivers a receipt as the store does when a payment completes. */
  emitReceipt(receipt: Receipt): void {
    listeners.forEach((listener) => listener(receipt));
  },
};

export function resetFakeBilling(): Billing {
  fakeBilling.purchase.mockReset().mockResolvedValue({ status: 'cancelled' });
  fakeBilling.restore.mockReset().mockResolvedValue([]);
  return fakeBilling;
}
