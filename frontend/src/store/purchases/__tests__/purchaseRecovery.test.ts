import { fakeApi } from '@test/fakeApi';
import { fakeBilling } from '@test/fakeBilling';
import { fakeDevice, setUpFakeDevice } from '@test/fakeDevice';
import { buildPurchase, buildReceipt } from '@test/fixtures/purchases';
import { buildUser } from '@test/fixtures/users';
import { signInAs } from '@test/session';

import type { Receipt } from '@/services/billing';
import { setOffline } from '@/store/connectivityStore';

import { startPurchaseRecovery } from '../purchaseRecovery';

setUpFakeDevice();
let stopRecovery: (() => void) | undefined;

async function launchWithReceipts(...receipts: Receipt[]): Promise<void> {
  stopRecovery?.();
  fakeBilling.restore.mockResolvedValue(receipts);
  stopRecovery = startPurchaseRecovery();
  await fakeDevice.advanceTime(0);
}

function countVerifications(): number {
  return fakeApi.getRequests('post', '/purchases/verify').length;
}

beforeEach(async () => {
  await signInAs(buildUser());
  fakeApi.on('post', '/purchases/verify', () => buildPurchase());
});
afterEach(() => stopRecovery?.());

it('finishes a purchase that completed while the app was closed', async () => {
  const receipt = buildReceipt();
  await launchWithReceipts(receipt);
  expect(receipt.finish).toHaveBeenCalledTimes(1);
});

it.each(['pending', 'failed', 'refunded'] as const)(
  'leaves the transaction unfinished when the server answers %s',
  async (status) => {
    fakeApi.on('post', '/purchases/verify', () => buildPurchase({ status }));
    const receipt = buildReceipt();
    await launchWithReceipts(receipt);
    expect(receipt.finish).not.toHaveBeenCalled();
  },
);

it('submits a receipt again at the launch after a failed verification', async () => {
  const receipt = buildReceipt();
  fakeApi.fail('post', '/purchases/verify', { status: 500, code: 'internalError' });
  await launchWithReceipts(receipt);
  expect(receipt.finish).not.toHaveBeenCalled();

  fakeApi.on('post', '/purchases/verify', () => buildPurchase());
  await launchWithReceipts(receipt);

  expect(receipt.finish).toHaveBeenCalledTimes(1);
});

it('finishes a purchase that completed in the background', async () => {
  const receipt = buildReceipt();
  await launchWithReceipts();
  await fakeDevice.suspendApp(() => fakeBilling.restore.mockResolvedValue([receipt]));
  expect(receipt.finish).toHaveBeenCalledTimes(1);
});

it('submits a receipt again after a reconnect', async () => {
  const receipt = buildReceipt();
  fakeApi.setOffline(true);
  await launchWithReceipts(receipt);

  fakeApi.setOffline(false);
  setOffline(false);
  await fakeDevice.advanceTime(0);

  expect(receipt.finish).toHaveBeenCalledTimes(1);
});

it('does not submit a paid receipt again at foreground', async () => {
  await launchWithReceipts(buildReceipt());
  await fakeDevice.setAppState('active');
  expect(countVerifications()).toBe(1);
});

it('does not submit a finished receipt', async () => {
  await launchWithReceipts(buildReceipt({ isFinished: true }));
  expect(countVerifications()).toBe(0);
});

it('sends one request for a receipt that arrives twice at once', async () => {
  await launchWithReceipts();
  fakeBilling.emitReceipt(buildReceipt());
  fakeBilling.emitReceipt(buildReceipt());
  await fakeDevice.advanceTime(0);
  expect(countVerifications()).toBe(1);
});

it('submits a completion that arrives while its pending receipt is being verified', async () => {
  await launchWithReceipts();
  fakeBilling.emitReceipt(buildReceipt({ isPending: true }));
  fakeBilling.emitReceipt(buildReceipt());
  await fakeDevice.advanceTime(0);
  expect(countVerifications()).toBe(2);
});
