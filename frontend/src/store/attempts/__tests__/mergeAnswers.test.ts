import {
  answerQuestion,
  beginAttempt,
  getLocalAttempt,
  setUpAttemptRuntime,
} from '@test/attemptRuntime';
import { buildServerAnswer } from '@test/fakeAttemptApi';
import { fakeDevice } from '@test/fakeDevice';

import { listUnsentChanges } from '../localAttempt';
import { mergeAnswers } from '../mergeAnswers';

setUpAttemptRuntime();

describe('with option 0 chosen on this device at 1000 ms', () => {
  beforeEach(async () => {
    await beginAttempt();
    await fakeDevice.advanceTime(1000);
    answerQuestion('q1', [0]);
  });

  it.each([
    [999, [0]],
    [1000, [2]],
    [1001, [2]],
  ])("the server's option 2 at %d ms merges to %p", (valueChangedAtMs, expectedValue) => {
    const serverAnswer = buildServerAnswer('q1', { value: [2], valueChangedAtMs });

    expect(mergeAnswers(getLocalAttempt(), [serverAnswer]).answers.q1?.value).toEqual(
      expectedValue,
    );
  });

  it('a later mark from another device leaves the value alone', () => {
    const serverAnswer = buildServerAnswer('q1', { marked: true, markedChangedAtMs: 5000 });
    const { answers } = mergeAnswers(getLocalAttempt(), [serverAnswer]);

    expect(answers.q1).toMatchObject({ value: [0], marked: true });
  });

  it("another device's answer is not sent back", () => {
    const serverAnswer = buildServerAnswer('q2', { value: [1], valueChangedAtMs: 10 });
    const merged = mergeAnswers(getLocalAttempt(), [serverAnswer]);

    expect(listUnsentChanges(merged).map(({ questionId }) => questionId)).toEqual(['q1']);
  });
});

it('keeps the typed "5." when the server echoes it as 5', async () => {
  await beginAttempt();
  answerQuestion('q1', '5.');
  const serverAnswer = buildServerAnswer('q1', { value: '5', valueChangedAtMs: 0 });

  expect(mergeAnswers(getLocalAttempt(), [serverAnswer]).answers.q1?.value).toBe('5.');
});
