import { AppState } from 'react-native';

import { logger } from '@/lib/logger';
import { getServices } from '@/services';
import type { Receipt } from '@/services/billing';
import { subscribeToReconnect } from '@/store/connectivityStore';

import { type SubmissionResult, submitReceipt } from './receiptSubmission';

/** A failed purchase is not final: the store can still complete it. */
const FINAL_STATUSES: SubmissionResult['status'][] = [
  'paid',
  'refunded',
  'otherAccount',
  'invalid',
];

/**
 * Submits the store's unfinished receipts now, at foreground, after a reconnect and as they
 * arrive. The store keeps them until they are finished, so the app stores none itself.
 * Returns a function that stops.
 */
export function startPurchaseRecovery(): () => void {
  const { billing } = getServices();
  const finalReceiptIds = new Set<string>();
  let isStopped = false;

  async function recoverReceipt(receipt: Receipt): Promise<void> {
    if (isStopped || receipt.isFinished || finalReceiptIds.has(receipt.id)) return;
    const { status } = await submitReceipt(receipt);
    if (FINAL_STATUSES.includes(status)) finalReceiptIds.add(receipt.id);
  }

  async function recoverReceipts(): Promise<void> {
    try {
      await Promise.all((await billing.restore()).map(recoverReceipt));
    } catch (error) {
      logger.warn("Reading the store's receipts failed", { error });
    }
  }

  const unsubscribeFromBilling = billing.subscribe(recoverReceipt);
  const unsubscribeFromReconnect = subscribeToReconnect(recoverReceipts);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void recoverReceipts();
  });
  void recoverReceipts();

  return () => {
    isStopped = true;
    unsubscribeFromBilling();
    unsubscribeFromReconnect();
    appStateSubscription.remove();
  };
}
