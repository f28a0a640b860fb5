import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { ATTEMPT_ID, serveAttempt } from '@test/fakeAttemptApi';
import { fakeDevice, setUpFakeDevice } from '@test/fakeDevice';
import { fakeNotificationCenter } from '@test/fakeReminderScheduler';
import { buildPaper } from '@test/fixtures/papers';
import { buildUser } from '@test/fixtures/users';
import { pressButton } from '@test/playerDriver';
import { renderApp } from '@test/renderApp';

import { useOnboardingDraftStore } from '@/screens/onboarding/onboardingDraftStore';
import { useQuestionDraftStore } from '@/screens/question-editor/questionDraftStore';
import { testDraftStore } from '@/screens/test-builder/testDraft';
import { startLocalAttempt } from '@/store/attempts/attemptLifecycle';
import { loadPaper, storePaper } from '@/store/attempts/paperFiles';
import { updateReminderSettings } from '@/store/reminders/reminderSettings';

const user = buildUser();
const OTHER_USERS_DRAFT = { 'another-user/new': { stepIndex: 2 } };
/** Longer than the throttle of the query cache's writes. */
const STORAGE_SETTLE_MS = 2000;

async function storeUserData(): Promise<void> {
  serveAttempt();
  await startLocalAttempt('test-1');
  await storePaper(ATTEMPT_ID, buildPaper());
  await AsyncStorage.setItem('kasoti.unreadable/1/attempt', `{"userId":"${user.id}`);
  useOnboardingDraftStore.setState({ userId: user.id });
  useQuestionDraftStore.setState({ draftsByUserId: { [user.id]: {} } });
  const entries = { [`${user.id}/new`]: { stepIndex: 1 }, ...OTHER_USERS_DRAFT };
  await AsyncStorage.setItem(
    'kasoti.doubtDrafts',
    JSON.stringify({ state: { entries }, version: 1 }),
  );
  testDraftStore.setState({ entries });
  updateReminderSettings(user.id, { isDailyEnabled: true });
}

async function listKeysOfUser(): Promise<string[]> {
  await fakeDevice.advanceTime(STORAGE_SETTLE_MS);
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const userPattern = new RegExp(`${user.id}|${ATTEMPT_ID}`);
  return entries.filter((entry) => userPattern.test(entry.join())).map(([key]) => key);
}

async function confirmDeletion(): Promise<void> {
  await pressButton('Delete my account');
  await pressButton('Yes, delete for good');
}

setUpFakeDevice();

beforeEach(async () => {
  fakeApi.on('delete', '/me', () => undefined);
  await renderApp({ url: '/delete-account', user });
  await act(storeUserData);
});

describe('Delete account', () => {
  it('sends nothing when the confirmation is declined', async () => {
    await pressButton('Delete my account');
    await pressButton('Keep my account');

    expect(fakeApi.getRequests('delete', '/me')).toEqual([]);
  });

  it('returns to Sign-in and says that the account is deleted', async () => {
    await confirmDeletion();

    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('leaves no storage entry of the user', async () => {
    await confirmDeletion();

    expect(await listKeysOfUser()).toEqual([]);
  });

  it("deletes the paper of the user's running attempt", async () => {
    await confirmDeletion();

    expect(await loadPaper(ATTEMPT_ID)).toMatchObject({ isStored: false });
  });

  it('cancels the reminders', async () => {
    expect(fakeNotificationCenter.reminders).toHaveLength(1);

    await confirmDeletion();

    expect(fakeNotificationCenter.reminders).toEqual([]);
  });

  it("keeps another user's drafts", async () => {
    await confirmDeletion();

    expect(testDraftStore.getState().entries).toEqual(OTHER_USERS_DRAFT);
  });

  it('erases nothing when the server fails', async () => {
    const expectedKeys = await listKeysOfUser();
    fakeApi.fail('delete', '/me', { status: 500, code: 'internalError' });

    await confirmDeletion();

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Not deleted/);
    expect(await listKeysOfUser()).toEqual(expectedKeys);
  });

  it('erases the data when a request without a response proves to have succeeded', async () => {
    fakeApi.setOffline(true);
    await confirmDeletion();
    await screen.findByText('Deletion not confirmed');

    fakeApi.setOffline(false);
    fakeApi.fail('delete', '/me', { status: 401, code: 'unauthenticated' });
    await pressButton('Yes, delete for good');

    expect(await listKeysOfUser()).toEqual([]);
  });
});
