import { act, fireEvent, screen } from '@testing-library/react-native';
import { fakeApi } from '@test/fakeApi';
import { fakeDevice, setUpFakeDevice } from '@test/fakeDevice';
import { fakeNotificationCenter } from '@test/fakeReminderScheduler';
import { buildUser } from '@test/fixtures/users';
import { pressButton } from '@test/playerDriver';
import { renderApp } from '@test/renderApp';

import { useReminderSettingsStore } from '@/store/reminders/reminderSettings';

const SETTINGS_URL = '/notification-settings';
const PREFERENCES = { friends: true, mentors: true, doubts: true, regrades: true };

async function setSwitch(label: string, value: boolean): Promise<void> {
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
  await fakeDevice.advanceTime(0);
}

/** Android's native switch names the prop `on`, and iOS's names it `value`. */
function isSwitchOn(label: string): boolean {
  const { on, value } = screen.getByLabelText(label).props;
  return on ?? value;
}

setUpFakeDevice();

beforeEach(() => {
  useReminderSettingsStore.setState(useReminderSettingsStore.getInitialState());
  fakeApi.on('get', '/notifications/preferences', () => PREFERENCES);
  fakeApi.on('put', '/notifications/preferences', () => undefined);
});

describe('reminders', () => {
  beforeEach(() => renderApp({ url: SETTINGS_URL }));

  it('asks for no permission while none is turned on', async () => {
    await screen.findByLabelText('Friend requests');

    expect(fakeNotificationCenter.promptCount).toBe(0);
  });

  it('schedules daily practice at the chosen time', async () => {
    await setSwitch('Daily practice', true);

    await pressButton(/Remind me at/);
    fireEvent.press(await screen.findByRole('radio', { name: '6:30 am' }));
    await fakeDevice.advanceTime(0);

    expect(fakeNotificationCenter.reminders).toMatchObject([
      { trigger: { kind: 'daily', hour: 6, minute: 30 } },
    ]);
  });

  it('cancels daily practice when it is turned off', async () => {
    await setSwitch('Daily practice', true);

    await setSwitch('Daily practice', false);

    expect(fakeNotificationCenter.reminders).toEqual([]);
  });

  it('explains a refused permission and leaves the reminder off', async () => {
    fakeNotificationCenter.promptAnswer = 'deny';

    await setSwitch('Test about to end', true);

    expect(await screen.findByText('Your phone is blocking reminders')).toBeOnTheScreen();
    expect(isSwitchOn('Test about to end')).toBe(false);
  });

  it('opens the route of a pressed reminder', async () => {
    act(() => fakeNotificationCenter.pressListener?.('/'));

    expect(await screen.findByRole('heading', { name: 'Asha' })).toBeOnTheScreen();
  });

  it("warns when the permission is withdrawn in the phone's settings", async () => {
    await setSwitch('Daily practice', true);

    await fakeDevice.suspendApp(() => {
      fakeNotificationCenter.isPermissionGranted = false;
    });

    expect(await screen.findByText('Your phone is blocking reminders')).toBeOnTheScreen();
  });
});

describe('inbox preferences', () => {
  it('saves a category that is turned off', async () => {
    await renderApp({ url: SETTINGS_URL });

    await setSwitch('Friend requests', false);

    expect(fakeApi.getRequests('put', '/notifications/preferences')).toMatchObject([
      { body: { ...PREFERENCES, friends: false } },
    ]);
  });

  it('turns a switch back when its change is not saved', async () => {
    await renderApp({ url: SETTINGS_URL });
    fakeApi.fail('put', '/notifications/preferences', { status: 500, code: 'internalError' });

    await setSwitch('Score changes', false);

    expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
    expect(isSwitchOn('Score changes')).toBe(true);
  });

  it('offers a mentor only what a mentor can receive', async () => {
    await renderApp({ url: SETTINGS_URL, user: buildUser({ role: 'mentor' }) });

    expect(await screen.findByLabelText('New students')).toBeOnTheScreen();
    expect(
      screen.queryByText(/Daily practice|Test about|Friend requests|Score changes/),
    ).toBeNull();
  });
});
