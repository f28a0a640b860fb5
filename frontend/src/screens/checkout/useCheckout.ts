import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getLatestPurchaseQueryOptions } from '@/api/purchases';
import type { Schemas } from '@/api/types';
import { playHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';

import { checkPayment, getCheckoutStatus, type Outcome, payForSeries } from './checkoutFlow';
import { type CheckoutView, VIEW_BY_STATUS } from './checkoutWording';

export interface Checkout {
  series: Schemas['SeriesSummary'];
  view: CheckoutView;
  /** Why the payment sheet did not open at the latest press of Pay. */
  offerError: unknown;
  isBusy: boolean;
  hasChecked: boolean;
  pay: () => void;
  checkAgain: () => void;
}

/** Returns undefined until `series` has loaded. */
export function useCheckout(
  seriesId: string,
  series: Schemas['SeriesSummary'] | undefined,
): Checkout | undefined {
  const [outcome, setOutcome] = useState<Outcome>();
  const [wasLocked, setWasLocked] = useState(false);
  if (series?.isLocked && !wasLocked) setWasLocked(true);

  const purchases = useQuery({
    ...getLatestPurchaseQueryOptions(seriesId),
    enabled: series?.isLocked === true,
  });
  const payment = useMutation({ mutationFn: () => payForSeries(seriesId), onSuccess: setOutcome });
  const check = useMutation({
    mutationFn: () => checkPayment(outcome),
    onSuccess: setOutcome,
    onError: () => showToast('We couldn’t reach the store. Try again in a moment.', 'error'),
  });

  const latestPurchase = purchases.data?.items[0];
  const status = series && getCheckoutStatus({ series, wasLocked, latestPurchase, outcome });
  useEffect(() => {
    if (status === 'paid') playHaptic('success');
  }, [status]);

  if (!series || !status) return undefined;
  return {
    series,
    view: VIEW_BY_STATUS[status],
    offerError: payment.error,
    isBusy: payment.isPending || check.isPending,
    hasChecked: check.isSuccess,
    pay: () => {
      check.reset();
      payment.mutate();
    },
    checkAgain: () => check.mutate(),
  };
}
