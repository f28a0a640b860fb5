import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/api/errors';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatPrice } from '@/lib/format';

import type { Checkout } from './useCheckout';

/** Returns to the series or test that opened Checkout. A link has no history, so opens the series. */
function leaveCheckout(seriesId: string): void {
  if (router.canGoBack()) router.back();
  else router.replace(`/series/${seriesId}`);
}

export function CheckoutActions({ checkout }: { checkout: Checkout }): ReactElement {
  const { series, view, offerError, isBusy } = checkout;

  if (view.kind !== 'order') {
    if (view.kind === 'unlocked') {
      return <Button label="Start practising" onPress={() => leaveCheckout(series.id)} />;
    }
    return (
      <>
        {checkout.hasChecked && (
          <Text aria-live="polite" variant="caption" color="textMuted" align="center">
            We checked, and it isn’t confirmed yet.
          </Text>
        )}
        <Button label="Check again" isLoading={isBusy} onPress={checkout.checkAgain} />
      </>
    );
  }

  const price = formatPrice(series.priceInr);
  const notice = offerError
    ? {
        tone: 'error' as const,
        title: 'The payment didn’t start',
        message: getErrorMessage(offerError),
      }
    : view.notice;
  return (
    <>
      {notice ? (
        <Banner {...notice} />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          Your phone’s app store takes the payment.
        </Text>
      )}
      <Button
        label={view.isRetry || offerError ? `Try again · ${price}` : `Pay ${price}`}
        isLoading={isBusy}
        onPress={checkout.pay}
      />
    </>
  );
}
