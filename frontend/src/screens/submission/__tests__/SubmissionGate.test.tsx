import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fakeApi } from '@test/fakeApi';
import { ATTEMPT_ID, type FakeAttemptApi } from '@test/fakeAttemptApi';
import { fakeDevice, setUpFakeDevice } from '@test/fakeDevice';
import { openPlayer, pressButton, pressOption, submitTest } from '@test/playerDriver';

let server: FakeAttemptApi;

setUpFakeDevice();
beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  server = await openPlayer();
});

describe('after an offline submission', () => {
  beforeEach(async () => {
    fakeApi.setOffline(true);
    await pressOption('A');
    await pressButton('Mark for Review & Next');
    await submitTest();
  });

  it('shows the highest possible score as provisional', async () => {
    expect(await screen.findByText('Provisional: up to 4 of 16')).toBeOnTheScreen();
    expect(screen.getByLabelText('Skipped: 3')).toBeOnTheScreen();
  });

  it('shows the final result after reconnecting, without a tap', async () => {
    await screen.findByText(/^Provisional: up to/);
    fakeApi.setOffline(false);

    expect(await screen.findByRole('button', { name: 'Solutions' })).toBeOnTheScreen();
    expect(screen.queryByText(/Provisional/)).toBeNull();
  });

  it('says so when sending by hand fails too', async () => {
    await pressButton('Try sending now');

    expect(await screen.findByText(/Not sent yet/)).toBeOnTheScreen();
  });

  it('lists the unsent test on Home', async () => {
    act(() => router.replace('/'));

    expect(await screen.findByText(/waiting to be sent/)).toBeOnTheScreen();
  });

  it('warns before signing out', async () => {
    act(() => router.replace('/profile'));
    await pressButton('Sign out');

    expect(await screen.findByText('Some answers are only on this phone')).toBeOnTheScreen();
  });

  it('requests no solutions while the submission is queued', async () => {
    fakeApi.fail('post', '/attempts/{id}/submit', { status: 503, code: 'unavailable' });
    fakeApi.stall('get', '/attempts/{id}/solutions');
    fakeApi.setOffline(false);
    act(() => router.push(`/attempts/${ATTEMPT_ID}/solutions`));
    await fakeDevice.advanceTime(10_000);

    expect(fakeApi.getRequests('get', '/attempts/{id}/solutions')).toEqual([]);
  });
});

it.each([
  [409, 'attemptAbandoned', 'This attempt was discarded'],
  [409, 'lateSubmissionClosed', 'These answers came too late'],
  [403, 'forbidden', 'This attempt is no longer available'],
])('explains a submission refused with %d %s', async (status, code, expectedTitle) => {
  fakeApi.fail('post', '/attempts/{id}/submit', { status, code });
  await submitTest();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it("explains that another device submitted first, then shows the server's result", async () => {
  const storedResponse = server.submit({ answers: [], visits: [] });
  fakeApi.fail('put', '/attempts/{id}/answers', { status: 409, code: 'attemptSubmitted' });
  fakeApi.on('post', '/attempts/{id}/submit', () => storedResponse);
  await pressOption('A');

  expect(await screen.findByText(/submitted from another device/)).toBeOnTheScreen();
  await pressButton('See result');
  expect(await screen.findByRole('button', { name: 'Solutions' })).toBeOnTheScreen();
});
