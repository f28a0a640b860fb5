import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { queryClient } from '@/api/queryClient';
import { getServices } from '@/services';
import { fakeApi } from '@test/fakeApi';
import { buildServerAnswer, serveAttempt } from '@test/fakeAttemptApi';
import { fakeDevice, setUpFakeDevice } from '@test/fakeDevice';
import { buildPaper } from '@test/fixtures/papers';
import { buildUser } from '@test/fixtures/users';
import {
  launchPlayer,
  openPlayer,
  PLAYER_URL,
  pressButton,
  pressOption,
  readTimerSec,
  submitTest,
} from '@test/playerDriver';
import { renderApp } from '@test/renderApp';

const MINUTE_MS = 60_000;
const DEBOUNCE_MS = 2000;

async function killApp(): Promise<void> {
  screen.unmount();
  queryClient.clear();
  await fakeDevice.advanceTime(0);
  fakeDevice.endProcess();
}

function findResult(): Promise<unknown> {
  return screen.findByRole('button', { name: 'Solutions' });
}

/** The `gestureEnabled` of each native screen around `element`, innermost first. */
function listSwipeBackFlags(element = screen.getByRole('timer')): (boolean | undefined)[] {
  const { parent } = element;
  if (!parent) return [];
  const flags = parent.type === ScreenStackItem ? [parent.props.gestureEnabled] : [];
  return [...flags, ...listSwipeBackFlags(parent)];
}

setUpFakeDevice();
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

describe('reopening', () => {
  it.each([
    ['online', false],
    ['offline', true],
  ])(
    'case 5: after 60 s %s gives the same deadline, answers and question',
    async (_mode, isOffline) => {
      await openPlayer();
      await pressButton('Save & Next');
      await pressOption('C');
      const endRealTimeMs = fakeDevice.getRealTimeMs() + readTimerSec() * 1000;
      await killApp();
      fakeDevice.sleep(MINUTE_MS);
      fakeApi.setOffline(isOffline);
      await launchPlayer();

      expect(screen.getByText('Text of question 2')).toBeOnTheScreen();
      expect(screen.getByLabelText(/^Option C/)).toBeChecked();
      const expectedSec = (endRealTimeMs - fakeDevice.getRealTimeMs()) / 1000;
      expect(Math.abs(readTimerSec() - expectedSec)).toBeLessThanOrEqual(1);
    },
  );

  it('continues from Home after a cold start with no connection', async () => {
    await openPlayer();
    await pressOption('A');
    await killApp();
    fakeApi.setOffline(true);
    await renderApp();
    await screen.findByText(/1 of 4 answered/);
    await pressButton('Continue: Laws of Motion');

    expect(await screen.findByText('Text of question 1')).toBeOnTheScreen();
  });

  it('shows the answers given on another device', async () => {
    const answers = [buildServerAnswer('q1', { value: [1], valueChangedAtMs: 10 })];
    serveAttempt().update({ answers });
    await launchPlayer();

    expect(screen.getByLabelText(/^Option B/)).toBeChecked();
  });

  it("does not show another user's stored attempt", async () => {
    await openPlayer();
    await killApp();
    fakeApi.fail('get', '/attempts/{id}', { status: 404, code: 'notFound' });
    await renderApp({ url: PLAYER_URL, user: buildUser({ id: 'another-user' }) });

    expect(await screen.findByText(/could not find this/)).toBeOnTheScreen();
  });
});

describe('a 3-minute test', () => {
  it('case 6: suspended for 2 minutes shows 1:00', async () => {
    await openPlayer();
    fakeApi.setOffline(true);
    await fakeDevice.suspendApp(() => fakeDevice.sleep(2 * MINUTE_MS));

    expect(screen.getByText('1:00')).toBeOnTheScreen();
  });

  it('case 6: suspended past zero opens Result', async () => {
    const server = await openPlayer();
    await fakeDevice.suspendApp(() => {
      fakeDevice.sleep(4 * MINUTE_MS);
      server.update({ status: 'submitted' });
    });

    expect(await findResult()).toBeOnTheScreen();
  });

  it('case 7: stopped offline by a moved clock says how to get the time back', async () => {
    await openPlayer();
    fakeApi.setOffline(true);
    await fakeDevice.suspendApp(() => fakeDevice.moveWallClock(60 * MINUTE_MS));

    expect(await screen.findByText(/connect now to get your time back/)).toBeOnTheScreen();
  });

  it('is submitted at zero after the student left the player', async () => {
    const server = await openPlayer();
    await pressButton('Leave test');
    await pressButton('Leave and continue later');
    await fakeDevice.advanceTime(3 * MINUTE_MS);

    expect(screen.queryByRole('timer')).toBeNull();
    expect(server.getAttempt().status).toBe('submitted');
  });

  it('case 9: can be reopened and finished after the test was unpublished', async () => {
    await openPlayer();
    await killApp();
    fakeApi.fail('get', '/tests/{id}', { status: 404, code: 'notFound' });
    await renderApp({ url: '/tests/test-1' });
    await pressButton('Continue test');
    await submitTest();

    expect(await findResult()).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('turns off the iOS swipe back in every stack around the player', async () => {
    await renderApp();
    serveAttempt();
    act(() => router.push(PLAYER_URL));
    await screen.findByRole('timer');

    expect(listSwipeBackFlags().slice(0, 2)).toEqual([false, false]);
  });

  it('turns the iOS swipe back on again for the result', async () => {
    await openPlayer();
    await submitTest();
    await findResult();

    // The stack always turns the native gesture off on Android, whose back button it handles.
    const flags = listSwipeBackFlags(screen.getByRole('button', { name: 'Solutions' }));
    expect(flags.includes(false)).toBe(Platform.OS === 'android');
  });

  it('intercepts the back button on Android only, and asks first', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openPlayer();
    act(() => void addListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
    await fakeDevice.advanceTime(0);

    expect(screen.queryByText('Leave the test?') !== null).toBe(Platform.OS === 'android');
  });

  it('discards the attempt after a second confirmation', async () => {
    await openPlayer();
    await pressButton('Leave test');
    await pressButton('Discard this attempt');
    await pressButton('Discard');

    expect(await screen.findByText('You discarded this attempt')).toBeOnTheScreen();
  });

  it('keeps the attempt when a discard has no connection', async () => {
    await openPlayer();
    fakeApi.setOffline(true);
    await pressButton('Leave test');
    await pressButton('Discard this attempt');
    await pressButton('Discard');

    expect(await screen.findByText('Discarding needs a connection')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('says "Saved on phone" offline and "Saved" after reconnecting', async () => {
    await openPlayer();
    fakeApi.setOffline(true);
    await pressOption('A');
    await fakeDevice.advanceTime(DEBOUNCE_MS);
    expect(screen.getByText('Saved on phone')).toBeOnTheScreen();

    fakeApi.setOffline(false);
    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  it('shows a failed write to device storage until a retry succeeds', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await openPlayer();
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('database or disk is full'));
    await pressOption('A');
    expect(screen.getByText('Can’t save on this phone')).toBeOnTheScreen();

    await fakeDevice.advanceTime(5000);
    expect(screen.queryByText('Can’t save on this phone')).toBeNull();
  });

  it('shows that the paper could not be stored, and stays usable', async () => {
    jest.spyOn(getServices().fileStorage, 'writeText').mockRejectedValue(new Error('ENOSPC'));
    await openPlayer();

    expect(await screen.findByText('The paper isn’t saved on this phone')).toBeOnTheScreen();
    expect(screen.getByText('Text of question 1')).toBeOnTheScreen();
  });
});

describe('images', () => {
  const paper = buildPaper([{}], { imageUrls: ['/uploads/a', '/uploads/b'] });

  it('download with visible progress while the player is open', async () => {
    jest
      .spyOn(getServices().fileStorage, 'download')
      .mockReturnValueOnce(new Promise(() => undefined));
    await openPlayer(paper);

    expect(await screen.findByText('Saving for offline use: 1 of 2 images')).toBeOnTheScreen();
  });

  it('resume with the one that failed', async () => {
    const download = jest.spyOn(getServices().fileStorage, 'download');
    download.mockRejectedValueOnce(new Error('Connection reset'));
    await openPlayer(paper);
    await screen.findByText('1 of 2 images saved');
    await fakeDevice.advanceTime(2000);
    await fakeDevice.advanceTime(0);

    expect(download.mock.calls.map(([url]) => url.at(-1))).toEqual(['a', 'b', 'a']);
    expect(screen.queryByText(/2 images/)).toBeNull();
  });
});
