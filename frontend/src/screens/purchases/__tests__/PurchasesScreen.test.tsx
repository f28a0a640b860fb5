import { fakeApi } from '@test/fakeApi';
import { fakeBilling } from '@test/fakeBilling';
import { buildPurchase, buildReceipt } from '@test/fixtures/purchases';
import { renderApp } from '@test/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';

function servePurchases(...items: Schemas['Purchase'][]): void {
  fakeApi.on('get', '/purchases', () => ({ items, nextCursor: null }));
}

async function openEmptyList(): Promise<void> {
  servePurchases();
  await renderApp({ url: '/purchases' });
  await screen.findByText('No purchases yet');
}

function pressRestore(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Restore purchases' }));
}

it('opens from Profile and shows a purchase with its price, status and order number', async () => {
  servePurchases(buildPurchase({ status: 'refunded' }));
  await renderApp({ url: '/profile' });
  fireEvent.press(await screen.findByText('Purchases'));

  expect(await screen.findByRole('button', { name: /Mechanics/ })).toHaveTextContent(
    /₹149Refunded9 Jan.*Google PlayOrder GPA\.3301/,
  );
});

it('opens Checkout for a pending purchase', async () => {
  servePurchases(buildPurchase({ status: 'pending' }));
  const app = await renderApp({ url: '/purchases' });
  fireEvent.press(await screen.findByText('Mechanics, by chapter'));
  expect(app.getPathname()).toBe('/checkout/series-1');
});

it('adds a restored purchase to the list', async () => {
  await openEmptyList();
  fakeBilling.restore.mockResolvedValue([buildReceipt({ isFinished: true })]);
  fakeApi.on('post', '/purchases/verify', () => buildPurchase());
  servePurchases(buildPurchase());

  pressRestore();

  await screen.findByText('1 purchase restored');
  expect(screen.getByText('Mechanics, by chapter')).toBeOnTheScreen();
});

it('says when the store account has nothing to restore', async () => {
  await openEmptyList();
  pressRestore();
  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

it.each([
  [{ status: 409, code: 'receiptOwnedByAnotherAccount' }, 'Bought on another Kasoti account'],
  [{ status: 503, code: 'storeUnavailable' }, 'We couldn’t check every purchase'],
])('reports a receipt that the server answers with %o', async (problem, title) => {
  await openEmptyList();
  fakeBilling.restore.mockResolvedValue([buildReceipt()]);
  fakeApi.fail('post', '/purchases/verify', problem);
  pressRestore();
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it('reports a store that cannot be read', async () => {
  await openEmptyList();
  fakeBilling.restore.mockRejectedValue(new Error('service-disconnected'));
  pressRestore();
  expect(await screen.findByText('We couldn’t reach the store')).toBeOnTheScreen();
});
