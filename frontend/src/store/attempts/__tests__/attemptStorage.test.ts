import AsyncStorage from '@react-native-async-storage/async-storage';

import { useToastStore } from '@/lib/toast';
import {
  answerQuestion,
  beginAttempt,
  getLocalAttempt,
  killRuntime,
  launchRuntime,
  setUpAttemptRuntime,
} from '@test/attemptRuntime';
import { fakeApi } from '@test/fakeApi';
import { ATTEMPT_ID, serveAttempt } from '@test/fakeAttemptApi';
import { fakeDevice } from '@test/fakeDevice';
import { buildUser } from '@test/fixtures/users';
import { signInAs } from '@test/session';

import { startLocalAttempt } from '../attemptLifecycle';
import { updateAttempt, useAttemptStore } from '../attemptStore';
import { beginVisit, endVisit } from '../localAttempt';
import storedAttemptV1 from './storedAttempt.v1.json';

const multiSet = jest.mocked(AsyncStorage.multiSet);

async function restartRuntime(): Promise<void> {
  await killRuntime();
  await launchRuntime();
}

async function listBackupValues(): Promise<(string | null)[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
    key.startsWith('kasoti.unreadable/'),
  );
  return (await AsyncStorage.multiGet(keys)).map(([, value]) => value);
}

setUpAttemptRuntime();
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());

// Never edit the fixture: phones hold queues in this form. A new format gets a new fixture.
it('sends a queue that was stored in format version 1', async () => {
  await AsyncStorage.multiSet(
    Object.entries(storedAttemptV1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  await signInAs(buildUser({ id: 'user-1' }));
  serveAttempt();
  await launchRuntime();

  expect(fakeApi.getRequests('post', '/attempts/{id}/submit').map(({ body }) => body)).toEqual([
    {
      answers: [
        { questionId: 'q2', value: '-2', changedAtMs: 31_000 },
        { questionId: 'q2', marked: true, changedAtMs: 32_000 },
      ],
      visits: [{ questionId: 'q2', startMs: 20_000, endMs: 40_000, exitAction: 'submit' }],
      submittedAtMs: 40_000,
    },
  ]);
});

describe('with a running attempt, offline', () => {
  beforeEach(async () => {
    await beginAttempt();
    fakeApi.setOffline(true);
  });

  it('restores logs that span several chunks in their order', async () => {
    for (let number = 0; number < 250; number += 1) answerQuestion('q1', String(number));
    const { changes } = getLocalAttempt();
    await restartRuntime();

    expect(getLocalAttempt().changes).toEqual(changes);
  });

  it('ends a visit that a crash left open at the last checkpoint', async () => {
    updateAttempt(ATTEMPT_ID, (attempt) => beginVisit(attempt, 'q2'));
    await fakeDevice.advanceTime(12_000);
    await restartRuntime();

    expect(getLocalAttempt().visits).toEqual([
      { questionId: 'q2', startMs: 0, endMs: 10_000, exitAction: 'suspend' },
    ]);
  });

  it('writes under 3 kB for an answer after 4,000 visits', async () => {
    updateAttempt(ATTEMPT_ID, (attempt) =>
      Array.from({ length: 4000 }).reduce<typeof attempt>(
        (current) => endVisit(beginVisit(current, 'q1'), 'navigate'),
        attempt,
      ),
    );
    await fakeDevice.advanceTime(0);
    multiSet.mockClear();
    answerQuestion('q1', [1]);
    await fakeDevice.advanceTime(0);

    expect(multiSet).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(multiSet.mock.calls).length).toBeLessThan(3000);
  });

  it('stores the change of a failed write with the next write', async () => {
    await fakeDevice.advanceTime(0);
    multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
    answerQuestion('q1', [1]);
    await fakeDevice.advanceTime(5000);
    await restartRuntime();

    expect(getLocalAttempt().answers.q1?.value).toEqual([1]);
  });

  it.each([
    ['truncated', '{"version":1,"da'],
    ['from a later release', '{"version":2,"data":{}}'],
  ])('backs up a header that is %s, and says so', async (_kind, json) => {
    await killRuntime();
    await AsyncStorage.setItem(`kasoti.attempts/${ATTEMPT_ID}/header`, json);
    await launchRuntime();

    expect(await listBackupValues()).toContain(json);
    expect(useToastStore.getState().toast?.message).toMatch(/could not be read/);
  });

  it('keeps the readable answers when one chunk is unreadable', async () => {
    for (let number = 1; number <= 21; number += 1) answerQuestion(`q${number}`, [0]);
    await killRuntime();
    await AsyncStorage.setItem(`kasoti.attempts/${ATTEMPT_ID}/changes.00000`, '[');
    await launchRuntime();
    await restartRuntime();

    expect(getLocalAttempt().changes.map(({ questionId }) => questionId)).toEqual(['q21']);
  });

  it('writes nothing after storage failed to read', async () => {
    await killRuntime();
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('disk I/O error'));
    await launchRuntime();
    fakeApi.setOffline(false);

    await expect(startLocalAttempt('test-1')).rejects.toThrow('loadStatus');
    expect(useAttemptStore.getState().loadStatus).toBe('failed');
  });
});
