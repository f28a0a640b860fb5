import { endSession, useAuthStore } from '@/store/authStore';
import { setOffline } from '@/store/connectivityStore';
import {
  answerQuestion,
  beginAttempt,
  findLocalAttempt,
  getLocalAttempt,
  killRuntime,
  launchRuntime,
  setUpAttemptRuntime,
} from '@test/attemptRuntime';
import { fakeApi } from '@test/fakeApi';
import { ATTEMPT_ID, buildServerAnswer } from '@test/fakeAttemptApi';
import { fakeDevice } from '@test/fakeDevice';
import { buildUser } from '@test/fixtures/users';
import { signInAs } from '@test/session';

import { updateAttempt } from '../attemptStore';
import { queueSubmission } from '../localAttempt';

const DEBOUNCE_MS = 2000;
const MINUTE_MS = 60_000;

const listSaves = () => fakeApi.getRequests('put', '/attempts/{id}/answers');
const listSubmissions = () => fakeApi.getRequests('post', '/attempts/{id}/submit');

async function submit(): Promise<void> {
  updateAttempt(ATTEMPT_ID, queueSubmission);
  await fakeDevice.advanceTime(0);
}

setUpAttemptRuntime();
beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

describe('saving', () => {
  it('sends quick changes in one batch, each with its own stamp', async () => {
    await beginAttempt();
    answerQuestion('q1', [0]);
    await fakeDevice.advanceTime(500);
    answerQuestion('q1', [2]);
    await fakeDevice.advanceTime(DEBOUNCE_MS);

    expect(listSaves().map(({ body }) => body.answers)).toEqual([
      [
        { questionId: 'q1', value: [0], changedAtMs: 0 },
        { questionId: 'q1', value: [2], changedAtMs: 500 },
      ],
    ]);
  });

  it('sends a change made while an earlier save is in flight', async () => {
    const server = await beginAttempt();
    fakeApi.on('put', '/attempts/{id}/answers', () => {
      if (listSaves().length === 1) answerQuestion('q1', [3]);
      return { serverTime: server.getAttempt().serverTime, rejected: [] };
    });
    answerQuestion('q1', [0]);
    await fakeDevice.advanceTime(2 * DEBOUNCE_MS);

    expect(listSaves().map(({ body }) => body.answers.map(({ value }) => value))).toEqual([
      [[0]],
      [[3]],
    ]);
  });

  it('sends an incomplete number as no answer and "5." as 5', async () => {
    const server = await beginAttempt();
    answerQuestion('q1', '-');
    answerQuestion('q2', '5.');
    await fakeDevice.advanceTime(DEBOUNCE_MS);

    expect(server.getValues()).toEqual({ q1: null, q2: '5' });
  });

  it('sends at once when the app goes to the background', async () => {
    const server = await beginAttempt();
    answerQuestion('q1', [1]);
    await fakeDevice.setAppState('background');

    expect(server.getValues()).toEqual({ q1: [1] });
  });

  it("takes another device's later answer at foreground", async () => {
    const server = await beginAttempt();
    answerQuestion('q1', [0]);
    const answers = [buildServerAnswer('q1', { value: [2], valueChangedAtMs: 9000 })];
    await fakeDevice.suspendApp(() => server.update({ answers }));

    expect(getLocalAttempt().answers.q1?.value).toEqual([2]);
  });

  it('case 2: a save that failed before a restart is sent with no further action', async () => {
    const server = await beginAttempt();
    fakeApi.setOffline(true);
    answerQuestion('q1', [1]);
    await fakeDevice.advanceTime(DEBOUNCE_MS);
    await killRuntime();

    fakeApi.setOffline(false);
    await launchRuntime();

    expect(server.getValues()).toEqual({ q1: [1] });
  });
});

describe('retrying', () => {
  it('doubles the delay between failed submissions', async () => {
    jest.spyOn(Math, 'random').mockReturnValue(1);
    await beginAttempt();
    fakeApi.fail('post', '/attempts/{id}/submit', { status: 503, code: 'unavailable' });
    await submit();
    await fakeDevice.advanceTime(2000 + 4000 + 8000);
    jest.spyOn(Math, 'random').mockRestore();

    expect(listSubmissions()).toHaveLength(4);
  });

  it.each([
    ['reconnect', async () => setOffline(false)],
    ['foreground', () => fakeDevice.setAppState('active')],
  ])('does not wait for the backoff on %s', async (_trigger, triggerRetry) => {
    await beginAttempt();
    fakeApi.setOffline(true);
    await submit();

    fakeApi.setOffline(false);
    await triggerRetry();
    await fakeDevice.advanceTime(0);

    expect(listSubmissions()).toHaveLength(1);
  });

  it("keeps the queue after a 404 that is not the API's own", async () => {
    await beginAttempt();
    fakeApi.fail('post', '/attempts/{id}/submit', { status: 404, code: 'unexpected_response' });
    await submit();

    expect(getLocalAttempt().refusal).toBeNull();
  });
});

describe('submitting', () => {
  it('case 1: 2 online and 2 offline answers all arrive, in one submission after the deadline', async () => {
    const server = await beginAttempt();
    answerQuestion('q1', [0]);
    answerQuestion('q2', [1]);
    await fakeDevice.advanceTime(DEBOUNCE_MS);
    fakeApi.setOffline(true);
    answerQuestion('q3', [2]);
    answerQuestion('q4', [3]);
    await submit();
    await killRuntime();

    fakeDevice.sleep(10 * MINUTE_MS);
    server.update({ status: 'submitted' });
    fakeApi.setOffline(false);
    await launchRuntime();
    await killRuntime();
    await launchRuntime();

    expect(server.getValues()).toEqual({ q1: [0], q2: [1], q3: [2], q4: [3] });
    expect(listSubmissions().map(({ body }) => body.submittedAtMs)).toEqual([DEBOUNCE_MS]);
  });

  it('case 3: an answer given 100 ms before zero is in the automatic submission', async () => {
    await beginAttempt();
    await fakeDevice.advanceTime(3 * MINUTE_MS - 100);
    answerQuestion('q1', [1]);
    await fakeDevice.advanceTime(100);

    expect(listSubmissions().map(({ body }) => body)).toEqual([
      {
        answers: [{ questionId: 'q1', value: [1], changedAtMs: 179_900 }],
        visits: [],
        submittedAtMs: 180_000,
      },
    ]);
  });

  it('ignores an answer given after zero', async () => {
    await beginAttempt();
    fakeApi.setOffline(true);
    await fakeDevice.advanceTime(3 * MINUTE_MS);
    answerQuestion('q1', [1]);

    expect(getLocalAttempt().changes).toEqual([]);
  });

  it('case 8: a submission whose response was lost is repeated unchanged and completes', async () => {
    const server = await beginAttempt();
    fakeApi.on('post', '/attempts/{id}/submit', ({ body }) => {
      const response = server.submit(body);
      if (listSubmissions().length === 1) throw new TypeError('Connection reset');
      return response;
    });
    answerQuestion('q1', [1]);
    await submit();
    await fakeDevice.advanceTime(MINUTE_MS);

    const [first, ...repeats] = listSubmissions().map(({ body }) => body);
    expect(repeats).toEqual([first]);
    expect(findLocalAttempt()).toBeUndefined();
  });

  it('submits the answers of a save that the server refused as expired', async () => {
    const server = await beginAttempt();
    fakeApi.fail('put', '/attempts/{id}/answers', { status: 409, code: 'attemptExpired' });
    answerQuestion('q1', [1]);
    await fakeDevice.advanceTime(DEBOUNCE_MS);

    expect(server.getValues()).toEqual({ q1: [1] });
  });

  it('leaves the one late submission unused when it has no answer to add', async () => {
    const server = await beginAttempt();
    await killRuntime();
    fakeDevice.sleep(10 * MINUTE_MS);
    server.update({ status: 'submitted' });
    await launchRuntime();

    expect(listSubmissions()).toEqual([]);
    expect(findLocalAttempt()).toBeUndefined();
  });
});

describe('case 4: after a 401 with 3 unsent answers', () => {
  beforeEach(async () => {
    await beginAttempt();
    fakeApi.fail('put', '/attempts/{id}/answers', { status: 401, code: 'unauthenticated' });
    ['q1', 'q2', 'q3'].forEach((questionId) => answerQuestion(questionId, [0]));
    await fakeDevice.advanceTime(DEBOUNCE_MS);
    expect(useAuthStore.getState().session).toBeNull();
    fakeApi.on('put', '/attempts/{id}/answers', () => ({
      serverTime: '2027-01-09T04:30:10.000Z',
      rejected: [],
    }));
  });

  it('sends nothing under another account, also after a restart', async () => {
    await signInAs(buildUser({ id: 'another-user' }));
    await fakeDevice.advanceTime(MINUTE_MS);
    await killRuntime();
    await launchRuntime();

    expect(listSaves()).toHaveLength(1);
    expect(fakeApi.getRequests('get', '/attempts/{id}')).toEqual([]);
  });

  it('uploads them when the same user signs in again', async () => {
    await signInAs(buildUser({ id: 'another-user' }));
    await endSession();
    await signInAs(buildUser());
    await fakeDevice.advanceTime(0);

    expect(listSaves()[1]?.body.answers).toHaveLength(3);
    expect(listSaves()[1]?.headers.get('Authorization')).toContain(buildUser().id);
  });
});
