import { hasErrorCode } from '@/api/errors';
import { invalidateEntitlements } from '@/api/purchases';
import type { Schemas } from '@/api/types';
import { getServices } from '@/services';
import type { PaymentResult, Receipt } from '@/services/billing';
import {
  restorePurchases,
  type SubmissionResult,
  submitReceipt,
} from '@/store/purchases/receiptSubmission';

/** What the latest press of Pay or Check again led to. */
export interface Outcome {
  status: SubmissionResult['status'] | Exclude<PaymentResult['status'], 'received'>;
  purchaseId?: string;
  receipt?: Receipt;
}

export type CheckoutStatus = Outcome['status'] | 'ready' | 'free';

/** Rejects only before the payment sheet opens. */
export async function payForSeries(seriesId: string): Promise<Outcome> {
  try {
    return await confirmPayment(await getServices().billing.purchase(seriesId));
  } catch (error) {
    if (hasErrorCode(error, 'seriesUnlocked')) await invalidateEntitlements();
    throw error;
  }
}

async function confirmPayment(payment: PaymentResult): Promise<Outcome> {
  if (!('receipt' in payment)) return payment;
  const { receipt } = payment;
  const result = await submitReceipt(receipt);
  if (result.status === 'paid' && payment.status === 'alreadyOwned') {
    return { status: 'alreadyOwned' };
  }
  // The server has timed the payment out, but the store accepts no other while it is pending.
  if (result.status === 'failed' && receipt.isPending) return { status: 'deferred' };
  return { ...result, receipt };
}

/** Asks again about a payment that has no verdict. Rejects when the store cannot be read. */
export async function checkPayment(outcome: Outcome | undefined): Promise<Outcome | undefined> {
  if (outcome?.receipt) {
    return { ...(await submitReceipt(outcome.receipt)), receipt: outcome.receipt };
  }
  await restorePurchases();
  await invalidateEntitlements();
  return outcome;
}

interface CheckoutFacts {
  series: Schemas['SeriesSummary'];
  /** The series was locked at some time since Checkout opened. */
  wasLocked: boolean;
  latestPurchase: Schemas['Purchase'] | undefined;
  outcome: Outcome | undefined;
}

/** The server's state comes first, because recovery can settle a payment at any time. */
export function getCheckoutStatus(facts: CheckoutFacts): CheckoutStatus {
  const { series, wasLocked, latestPurchase, outcome } = facts;
  if (outcome?.status === 'paid' || outcome?.status === 'alreadyOwned') return outcome.status;
  if (series.isOwned) return wasLocked ? 'paid' : 'alreadyOwned';
  if (!series.isLocked) return 'free';
  if (latestPurchase?.status === 'pending') return 'pending';
  if (outcome && (!latestPurchase || latestPurchase.id !== outcome.purchaseId)) {
    return outcome.status;
  }
  return latestPurchase?.status ?? 'ready';
}
