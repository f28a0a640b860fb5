import { answerQuestion, beginAttempt, setUpAttemptRuntime } from '@test/attemptRuntime';
import { ATTEMPT_ID } from '@test/fakeAttemptApi';
import { fakeDevice } from '@test/fakeDevice';
import { fakeNotificationCenter } from '@test/fakeReminderScheduler';
import { buildUser } from '@test/fixtures/users';
import { signInAs } from '@test/session';

import { getServices } from '@/services';
import { discardLocalAttempt } from '@/store/attempts/attemptLifecycle';
import { updateAttempt } from '@/store/attempts/attemptStore';
import { endSession } from '@/store/authStore';

import { startReminderRuntime } from '../reminderRuntime';
import { updateReminderSettings, useReminderSettingsStore } from '../reminderSettings';

const MINUTE_MS = 60_000;
const userId = buildUser().id;
let stopReminderRuntime: () => void;

async function listReminders(): Promise<typeof fakeNotificationCenter.reminders> {
  await fakeDevice.advanceTime(0);
  return fakeNotificationCenter.reminders;
}

setUpAttemptRuntime();

beforeEach(() => {
  useReminderSettingsStore.setState(useReminderSettingsStore.getInitialState());
  updateReminderSettings(userId, { isTestEndingEnabled: true });
  stopReminderRuntime = startReminderRuntime();
});

afterEach(() => stopReminderRuntime());

describe('the reminder of a running test', () => {
  it('is scheduled 10 minutes before the end, and opens the player', async () => {
    await beginAttempt(60);

    expect(await listReminders()).toMatchObject([
      { path: `/attempts/${ATTEMPT_ID}/player`, trigger: { timeMs: Date.now() + 50 * MINUTE_MS } },
    ]);
  });

  it('is not scheduled for a test of 10 minutes', async () => {
    await beginAttempt(10);

    expect(await listReminders()).toEqual([]);
  });

  it('is not scheduled while it is turned off', async () => {
    updateReminderSettings(userId, { isTestEndingEnabled: false });

    await beginAttempt(60);

    expect(await listReminders()).toEqual([]);
  });

  it('is not rescheduled by a tick or an answer', async () => {
    await beginAttempt(60);
    await listReminders();
    const replaceReminders = jest.spyOn(getServices().reminderScheduler, 'replaceReminders');

    answerQuestion('question-1', [0]);
    await fakeDevice.advanceTime(5000);

    expect(replaceReminders).not.toHaveBeenCalled();
  });

  it('is cancelled when the submission is queued', async () => {
    await beginAttempt(60);

    updateAttempt(ATTEMPT_ID, (attempt) => ({ ...attempt, submittedAtMs: 0 }));

    expect(await listReminders()).toEqual([]);
  });

  it('is cancelled when the attempt is discarded', async () => {
    await beginAttempt(60);

    await discardLocalAttempt(ATTEMPT_ID);

    expect(await listReminders()).toEqual([]);
  });
});

describe('a change of session', () => {
  beforeEach(async () => {
    updateReminderSettings(userId, { isDailyEnabled: true });
    await beginAttempt(60);
    await endSession();
  });

  it('cancels every reminder at sign-out', async () => {
    expect(await listReminders()).toEqual([]);
  });

  it('schedules them again when the same user signs in', async () => {
    await signInAs(buildUser());

    expect(await listReminders()).toHaveLength(2);
  });

  it('schedules none for another user', async () => {
    await signInAs(buildUser({ id: 'another-user' }));

    expect(await listReminders()).toEqual([]);
  });
});
