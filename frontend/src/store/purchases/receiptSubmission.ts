import { hasErrorCode } from '@/api/errors';
import { invalidateEntitlements, verifyPurchase } from '@/api/purchases';
import type { Schemas } from '@/api/types';
import { logger } from '@/lib/logger';
import { getServices } from '@/services';
import type { Receipt } from '@/services/billing';

export type SubmissionResult =
  | { status: Schemas['PurchaseStatus']; purchaseId: string }
  /** `unconfirmed`: the server gave no verdict, so the receipt must be submitted again. */
  | { status: 'otherAccount' | 'invalid' | 'unconfirmed' };

/** Checkout and recovery receive the same receipt together, and share one request. */
const runningSubmissions = new Map<string, Promise<SubmissionResult>>();

async function requestVerdict({ store, productId, token }: Receipt): Promise<SubmissionResult> {
  try {
    const { status, id } = await verifyPurchase({ store, productId, receipt: token });
    return { status, purchaseId: id };
  } catch (error) {
    if (hasErrorCode(error, 'receiptOwnedByAnotherAccount')) return { status: 'otherAccount' };
    if (hasErrorCode(error, 'invalidReceipt')) return { status: 'invalid' };
    logger.warn('Receipt verification failed', { productId, error });
    return { status: 'unconfirmed' };
  }
}

async function verifyAndFinish(receipt: Receipt): Promise<SubmissionResult> {
  const result = await requestVerdict(receipt);
  if (result.status === 'paid' && !receipt.isFinished) {
    // Access is granted either way, and the next launch finishes the transaction again.
    await receipt.finish().catch((error: unknown) => {
      logger.warn('Finishing a transaction failed', { productId: receipt.productId, error });
    });
  }
  if ('purchaseId' in result) await invalidateEntitlements();
  return result;
}

/** Sends a receipt to the server, and finishes its transaction once it is paid. Never rejects. */
export function submitReceipt(receipt: Receipt): Promise<SubmissionResult> {
  // A payment that completes while its pending receipt is being verified needs a second request.
  const key = `${receipt.id}:${receipt.isPending}`;
  const submission =
    runningSubmissions.get(key) ??
    verifyAndFinish(receipt).finally(() => runningSubmissions.delete(key));
  runningSubmissions.set(key, submission);
  return submission;
}

/** Submits every receipt of the device's store account. Rejects when the store cannot be read. */
export async function restorePurchases(): Promise<SubmissionResult[]> {
  const receipts = await getServices().billing.restore();
  return Promise.all(receipts.map(submitReceipt));
}
