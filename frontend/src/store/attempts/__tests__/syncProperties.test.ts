import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { getServices } from '@/services';
import {
  answerQuestion,
  beginAttempt,
  findLocalAttempt,
  killRuntime,
  launchRuntime,
  setUpAttemptRuntime,
} from '@test/attemptRuntime';
import { fakeApi } from '@test/fakeApi';
import { ATTEMPT_ID } from '@test/fakeAttemptApi';
import { fakeDevice } from '@test/fakeDevice';

import { updateAttempt } from '../attemptStore';
import { queueSubmission } from '../localAttempt';

const MINUTE_MS = 60_000;

type Network = 'online' | 'offline' | 'losesResponses';

function setNetwork(network: Network): void {
  fakeApi.setOffline(network === 'offline');
  getServices().fetch = async (request) => {
    const response = await fakeApi.fetch(request);
    if (network === 'losesResponses') throw new TypeError('Connection reset');
    return response;
  };
}

const faults = {
  online: () => setNetwork('online'),
  offline: () => setNetwork('offline'),
  losesResponses: () => setNetwork('losesResponses'),
  sleep: () => fakeDevice.suspendApp(() => fakeDevice.sleep(MINUTE_MS)),
  clockAhead: () => fakeDevice.suspendApp(() => fakeDevice.moveWallClock(5 * MINUTE_MS)),
  clockBehind: () => fakeDevice.suspendApp(() => fakeDevice.moveWallClock(-5 * MINUTE_MS)),
  restart: () => killRuntime().then(launchRuntime),
};

const stepArbitrary = fc.record({
  questionId: fc.constantFrom('q1', 'q2', 'q3'),
  value: fc.constantFrom<number[] | null>([0], [1], [2], null),
  pauseMs: fc.constantFrom(0, 300, 3000),
  fault: fc.constantFrom(...(Object.keys(faults) as (keyof typeof faults)[])),
});

/** The value of each question's latest stamp, over every batch that reached the server. */
function mergeReceivedValues(): Record<string, unknown> {
  const changes = [
    ...fakeApi.getRequests('put', '/attempts/{id}/answers'),
    ...fakeApi.getRequests('post', '/attempts/{id}/submit'),
  ].flatMap(({ body }) => body.answers);
  // Reversed, so that equal stamps would resolve to the wrong value.
  const sorted = changes.reverse().sort((first, second) => first.changedAtMs - second.changedAtMs);
  return Object.fromEntries(sorted.map(({ questionId, value }) => [questionId, value]));
}

setUpAttemptRuntime();

it("delivers each question's last answer through any sequence of faults", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 20, size: 'max' }),
    async (steps) => {
      await killRuntime();
      await AsyncStorage.clear();
      fakeApi.reset();
      setNetwork('online');
      await beginAttempt(180);

      for (const { questionId, value, pauseMs, fault } of steps) {
        answerQuestion(questionId, value);
        await fakeDevice.advanceTime(pauseMs);
        await faults[fault]();
      }
      updateAttempt(ATTEMPT_ID, queueSubmission);
      setNetwork('online');
      await fakeDevice.advanceTime(MINUTE_MS);

      const expectedValues = Object.fromEntries(
        steps.map(({ questionId, value }) => [questionId, value]),
      );
      expect(mergeReceivedValues()).toEqual(expectedValues);
      expect(findLocalAttempt()).toBeUndefined();
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 30 });
});
