import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '../common/durations.js';
import type { PurchaseStatus } from './purchases.schemas.js';
import type { StorePurchase } from './stores/receipt-verifiers.js';

export const RECHECK_INTERVAL_MS = 5 * MINUTE_MS;
const PENDING_TIMEOUT_MS = 30 * MINUTE_MS;
const TIMED_OUT_RECHECK_INTERVAL_MS = HOUR_MS;
const TIMED_OUT_RECHECK_PERIOD_MS = 30 * DAY_MS;

interface Progress {
  status: PurchaseStatus;
  nextCheckAt: Date | null;
}

export function hasTimedOut(createdAt: Date, now: Date): boolean {
  return now >= addMs(createdAt, PENDING_TIMEOUT_MS);
}

/** The progress of a purchase that is not refunded, given the store's latest verdict. */
export function getProgress(
  storePurchase: StorePurchase,
  stored: { status: PurchaseStatus; createdAt: Date } | undefined,
  now: Date,
): Progress {
  // A concurrent request can deliver an older "pending" after "purchased".
  if (storePurchase.state === 'purchased' || stored?.status === 'paid') {
    const nextCheckAt = storePurchase.needsAcknowledgement ? addMs(now, RECHECK_INTERVAL_MS) : null;
    return { status: 'paid', nextCheckAt };
  }
  if (storePurchase.state !== 'pending') {
    return { status: 'failed', nextCheckAt: null };
  }
  const createdAt = stored?.createdAt ?? now;
  if (!hasTimedOut(createdAt, now)) {
    return { status: 'pending', nextCheckAt: addMs(now, RECHECK_INTERVAL_MS) };
  }
  // The store can still complete the payment, and it must then be acknowledged within 3 days.
  const isWatched = now < addMs(createdAt, TIMED_OUT_RECHECK_PERIOD_MS);
  return {
    status: 'failed',
    nextCheckAt: isWatched ? addMs(now, TIMED_OUT_RECHECK_INTERVAL_MS) : null,
  };
}

/** Google Play reports a refunded purchase as cancelled. */
export function isRefundVerdict(
  { state }: StorePurchase,
  storedStatus: PurchaseStatus | undefined,
): boolean {
  return state === 'refunded' || (state === 'cancelled' && storedStatus === 'paid');
}
