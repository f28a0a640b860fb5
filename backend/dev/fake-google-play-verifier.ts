import type { Clock } from '../src/common/clock.js';
import type {
  GooglePlayVerifier,
  RefundChange,
  StorePurchase,
} from '../src/purchases/stores/receipt-verifiers.js';

const FAKE_RECEIPT_PATTERN = /^fake-receipt-([\w.]{1,100})-(\d{1,20})-(\d{1,20})$/;

/**
 * Accepts `fake-receipt-<productId>-<orderNumber>-<completesAtMs>`, which is pending until that
 * epoch time and purchased afterwards. It has nothing to acknowledge and issues no refunds.
 */
export class FakeGooglePlayVerifier implements GooglePlayVerifier {
  constructor(private readonly clock: Clock) {}

  async verifyReceipt(receipt: string): Promise<StorePurchase | undefined> {
    const [, productId, orderNumber, completesAtMs] = FAKE_RECEIPT_PATTERN.exec(receipt) ?? [];
    if (!productId) {
      return undefined;
    }
    const now = this.clock.now();
    return {
      storeKey: receipt,
      productId,
      state: now.getTime() >= Number(completesAtMs) ? 'purchased' : 'pending',
      assertedAt: now,
      orderId: `TEST.${orderNumber}`,
      accountId: null,
      needsAcknowledgement: false,
    };
  }

  async acknowledgePurchase(): Promise<void> {}

  async listRefunds(): Promise<RefundChange[]> {
    return [];
  }
}
