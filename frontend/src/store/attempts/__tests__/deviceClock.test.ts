import { setOffline } from '@/store/connectivityStore';
import {
  answerQuestion,
  beginAttempt,
  getLocalAttempt,
  killRuntime,
  launchRuntime,
  setUpAttemptRuntime,
} from '@test/attemptRuntime';
import { fakeApi } from '@test/fakeApi';
import { fakeDevice } from '@test/fakeDevice';

import { getRemainingMs, getStage } from '../localAttempt';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

function getRemainingMin(): number {
  return getRemainingMs(getLocalAttempt()) / MINUTE_MS;
}

async function reconnect(): Promise<void> {
  fakeApi.setOffline(false);
  setOffline(false);
  await fakeDevice.advanceTime(0);
}

setUpAttemptRuntime();

describe.each([
  ['ahead', HOUR_MS],
  ['behind', -HOUR_MS],
])('case 7: with the wall clock an hour %s, the time left is right', (_direction, offsetMs) => {
  it('when it was wrong from the start, across sleep and an offline restart', async () => {
    fakeDevice.moveWallClock(offsetMs);
    await beginAttempt(30);
    fakeApi.setOffline(true);
    await fakeDevice.suspendApp(() => fakeDevice.sleep(2 * MINUTE_MS));
    await killRuntime();
    fakeDevice.sleep(3 * MINUTE_MS);
    await launchRuntime();

    expect(getRemainingMin()).toBe(25);
  });

  it('when it moves in the foreground, offline', async () => {
    await beginAttempt(30);
    fakeApi.setOffline(true);
    fakeDevice.moveWallClock(offsetMs);
    await fakeDevice.advanceTime(MINUTE_MS);

    expect(getRemainingMin()).toBe(29);
  });

  it('when it moves in the foreground and the app restarts offline later', async () => {
    await beginAttempt(30);
    fakeApi.setOffline(true);
    fakeDevice.moveWallClock(offsetMs);
    await fakeDevice.advanceTime(MINUTE_MS);
    await killRuntime();
    fakeDevice.sleep(MINUTE_MS);
    await launchRuntime();

    expect(getRemainingMin()).toBe(28);
  });

  it('when it moves during sleep, online', async () => {
    await beginAttempt(30);
    await fakeDevice.suspendApp(() => {
      fakeDevice.sleep(2 * MINUTE_MS);
      fakeDevice.moveWallClock(offsetMs);
    });

    expect(getRemainingMin()).toBe(28);
  });

  it('after reconnecting, when it moved across an offline restart', async () => {
    await beginAttempt(30);
    fakeApi.setOffline(true);
    await killRuntime();
    fakeDevice.sleep(5 * MINUTE_MS);
    fakeDevice.moveWallClock(offsetMs);
    await launchRuntime();
    await reconnect();

    expect(getRemainingMin()).toBe(25);
  });
});

it('case 7: the time left does not increase across an offline restart with the clock set back', async () => {
  await beginAttempt(30);
  fakeApi.setOffline(true);
  await fakeDevice.advanceTime(MINUTE_MS + 4000);
  const remainingMinBefore = getRemainingMin();
  await killRuntime();
  fakeDevice.moveWallClock(-HOUR_MS);
  await launchRuntime();

  expect(getRemainingMin()).toBeLessThanOrEqual(remainingMinBefore);
});

it('case 7: a clock moved past the deadline stops the attempt but does not submit it', async () => {
  await beginAttempt(30);
  fakeApi.setOffline(true);
  await fakeDevice.suspendApp(() => fakeDevice.moveWallClock(HOUR_MS));
  expect(getStage(getLocalAttempt())).toBe('submitting');

  await reconnect();

  expect(getStage(getLocalAttempt())).toBe('running');
  expect(fakeApi.getRequests('post', '/attempts/{id}/submit')).toEqual([]);
});

it('case 7: an answer changed after a correction outranks the one stamped by the wrong clock', async () => {
  await beginAttempt(180);
  fakeApi.setOffline(true);
  await fakeDevice.suspendApp(() => fakeDevice.moveWallClock(HOUR_MS));
  answerQuestion('q1', [0]);
  await reconnect();
  answerQuestion('q1', [1]);

  const stampsMs = getLocalAttempt().changes.map(({ changedAtMs }) => changedAtMs);
  expect(stampsMs).toEqual([HOUR_MS, HOUR_MS + 1]);
});

it('case 7: a response that was in flight while the clock moved does not submit the attempt', async () => {
  const server = await beginAttempt(30);
  const receipt = { serverTime: server.getAttempt().serverTime, rejected: [] };
  let deliverReceipt = (): void => undefined;
  fakeApi.on(
    'put',
    '/attempts/{id}/answers',
    () => new Promise((resolve) => (deliverReceipt = () => resolve(receipt))),
  );
  answerQuestion('q1', [0]);
  await fakeDevice.suspendApp(() => fakeDevice.moveWallClock(HOUR_MS));
  deliverReceipt();
  await fakeDevice.advanceTime(0);

  expect(fakeApi.getRequests('post', '/attempts/{id}/submit')).toEqual([]);
  expect(getRemainingMin()).toBe(30);
});

it('case 6: sleep is counted when the phone was locked while the app was launching', async () => {
  await beginAttempt(30);
  await killRuntime();
  fakeDevice.sleep(MINUTE_MS);
  await fakeDevice.setAppState('background');
  await launchRuntime();
  fakeDevice.sleep(10 * MINUTE_MS);
  await fakeDevice.setAppState('active');

  expect(getRemainingMin()).toBe(19);
});
