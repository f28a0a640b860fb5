import { fakeApi } from '@test/fakeApi';
import { fakeBilling } from '@test/fakeBilling';
import { buildPurchase, buildReceipt } from '@test/fixtures/purchases';
import { buildSeries } from '@test/fixtures/series';
import { renderApp } from '@test/renderApp';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/api/errors';
import type { Schemas } from '@/api/types';

type Status = Schemas['PurchaseStatus'];

/** Serves the series and the purchase list as they are with a purchase in `status`, or none. */
function servePurchase(status?: Status): void {
  const isOwned = status === 'paid';
  fakeApi.on('get', '/series/{id}', () =>
    buildSeries({ priceInr: 149, isOwned, isLocked: !isOwned }),
  );
  fakeApi.on('get', '/purchases', () => ({
    items: status ? [buildPurchase({ status })] : [],
    nextCursor: null,
  }));
}

function answerVerification(status: Status): void {
  fakeApi.on('post', '/purchases/verify', () => {
    servePurchase(status);
    return buildPurchase({ status });
  });
}

async function openCheckout(status?: Status): ReturnType<typeof renderApp> {
  servePurchase(status);
  const app = await renderApp({ url: '/checkout/series-1' });
  await screen.findByText('Mechanics, by chapter');
  return app;
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function payWithVerdict(status: Status, receipt = buildReceipt()): Promise<void> {
  fakeBilling.purchase.mockResolvedValue({ status: 'received', receipt });
  answerVerification(status);
  await pressButton('Pay ₹149');
}

it('unlocks the series after a verified payment', async () => {
  await openCheckout();
  await payWithVerdict('paid');
  expect(await screen.findByText('Series unlocked')).toBeOnTheScreen();
  expect(fakeApi.getRequests('post', '/purchases/verify')).toMatchObject([
    { body: { store: 'googlePlay', productId: 'mechanics', receipt: 'token-1' } },
  ]);
});

it('shows success even when the store fails to finish the transaction', async () => {
  await openCheckout();
  await payWithVerdict('paid', buildReceipt({ finish: () => Promise.reject(new Error('busy')) }));
  expect(await screen.findByText('Series unlocked')).toBeOnTheScreen();
});

it.each([
  ['cancelled', 'Payment cancelled'],
  ['failed', 'The payment didn’t go through'],
  ['unavailable', 'The store can’t sell this right now'],
] as const)('offers a retry after a payment that is %s', async (status, title) => {
  await openCheckout();
  fakeBilling.purchase.mockResolvedValue({ status });
  await pressButton('Pay ₹149');
  await screen.findByText(title);

  await pressButton('Try again · ₹149');

  await screen.findByText(title);
  expect(fakeBilling.purchase).toHaveBeenCalledTimes(2);
});

it('says why the payment sheet did not open', async () => {
  await openCheckout();
  fakeBilling.purchase.mockRejectedValue(new ApiError(503, { code: 'storeNotConfigured' }));
  await pressButton('Pay ₹149');
  expect(await screen.findByText(/Payments are not available/)).toBeOnTheScreen();
});

it('turns from pending to unlocked when the store completes the payment', async () => {
  await openCheckout();
  await payWithVerdict('pending', buildReceipt({ isPending: true }));
  await screen.findByText('Payment pending');

  answerVerification('paid');
  act(() => fakeBilling.emitReceipt(buildReceipt()));

  expect(await screen.findByText('Series unlocked')).toBeOnTheScreen();
});

it('offers a retry when Check again finds the pending payment failed', async () => {
  await openCheckout();
  await payWithVerdict('pending', buildReceipt({ isPending: true }));
  await screen.findByText('Payment pending');

  answerVerification('failed');
  await pressButton('Check again');

  expect(await screen.findByRole('button', { name: 'Try again · ₹149' })).toBeOnTheScreen();
});

it('says when Check again finds no change', async () => {
  await openCheckout('pending');
  await pressButton('Check again');
  expect(await screen.findByText('We checked, and it isn’t confirmed yet.')).toBeOnTheScreen();
});

it('shows a purchase that is recovered while the series is first loading', async () => {
  fakeApi.stall('get', '/series/{id}');
  await renderApp({ url: '/checkout/series-1' });

  answerVerification('paid');
  act(() => fakeBilling.emitReceipt(buildReceipt()));

  expect(await screen.findByText('You already own this series')).toBeOnTheScreen();
});

it('offers no second payment while an earlier one is pending', async () => {
  await openCheckout('pending');
  await screen.findByText('Payment pending');
  expect(screen.queryByRole('button', { name: 'Pay ₹149' })).toBeNull();
});

it('waits for the approval of a deferred payment', async () => {
  await openCheckout();
  fakeBilling.purchase.mockResolvedValue({ status: 'deferred' });
  await pressButton('Pay ₹149');
  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
});

it('confirms an unverified payment without a second payment', async () => {
  await openCheckout();
  fakeBilling.purchase.mockResolvedValue({ status: 'received', receipt: buildReceipt() });
  fakeApi.fail('post', '/purchases/verify', { status: 500, code: 'internalError' });
  await pressButton('Pay ₹149');
  await screen.findByText('We couldn’t confirm it yet');

  answerVerification('paid');
  await pressButton('Check again');

  await screen.findByText('Series unlocked');
  expect(fakeBilling.purchase).toHaveBeenCalledTimes(1);
});

it('restores a series that the store account already owns', async () => {
  await openCheckout();
  fakeBilling.purchase.mockResolvedValue({ status: 'alreadyOwned', receipt: buildReceipt() });
  answerVerification('paid');
  await pressButton('Pay ₹149');
  expect(await screen.findByText('You already own this series')).toBeOnTheScreen();
});

it('explains a receipt that belongs to another account', async () => {
  await openCheckout();
  fakeBilling.purchase.mockResolvedValue({ status: 'alreadyOwned', receipt: buildReceipt() });
  fakeApi.fail('post', '/purchases/verify', { status: 409, code: 'receiptOwnedByAnotherAccount' });
  await pressButton('Pay ₹149');
  expect(await screen.findByText('Bought on another Kasoti account')).toBeOnTheScreen();
});

it('leads from an owned series to its tests', async () => {
  const app = await openCheckout('paid');
  await screen.findByText('You already own this series');
  await pressButton('Start practising');
  expect(app.getPathname()).toBe('/series/series-1');
});

it('sells a refunded series again', async () => {
  await openCheckout('refunded');
  await screen.findByText('Your last purchase was refunded');
  expect(screen.getByRole('button', { name: 'Pay ₹149' })).toBeOnTheScreen();
});
