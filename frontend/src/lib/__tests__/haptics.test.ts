import { selectionAsync } from 'expo-haptics';

import { useSettingsStore } from '@/store/settingsStore';

import { playHaptic } from '../haptics';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(() => Promise.resolve()) }));

describe('playHaptic', () => {
  beforeEach(() => jest.mocked(selectionAsync).mockClear());

  it('vibrates when haptics are on', () => {
    useSettingsStore.getState().setHapticsEnabled(true);
    playHaptic('selection');
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('does not vibrate when haptics are off', () => {
    useSettingsStore.getState().setHapticsEnabled(false);
    playHaptic('selection');
    expect(selectionAsync).not.toHaveBeenCalled();
  });
});
