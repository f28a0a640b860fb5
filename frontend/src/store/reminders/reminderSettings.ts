import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { TimeOfDay } from '@/services/reminderScheduler';

export interface ReminderSettings {
  isDailyEnabled: boolean;
  dailyTime: TimeOfDay;
  isTestEndingEnabled: boolean;
}

interface ReminderSettingsState {
  settingsByUserId: Record<string, ReminderSettings>;
}

const DEFAULT_SETTINGS: ReminderSettings = {
  isDailyEnabled: false,
  dailyTime: { hour: 19, minute: 0 },
  isTestEndingEnabled: false,
};

/** Each user's choices on this device. They outlive a sign-out; the scheduled reminders do not. */
export const useReminderSettingsStore = create<ReminderSettingsState>()(
  persist((): ReminderSettingsState => ({ settingsByUserId: {} }), {
    name: 'kasoti.reminders',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function selectReminderSettings(
  state: ReminderSettingsState,
  userId: string,
): ReminderSettings {
  return state.settingsByUserId[userId] ?? DEFAULT_SETTINGS;
}

export function updateReminderSettings(userId: string, changes: Partial<ReminderSettings>): void {
  useReminderSettingsStore.setState((state) => ({
    settingsByUserId: {
      ...state.settingsByUserId,
      [userId]: { ...selectReminderSettings(state, userId), ...changes },
    },
  }));
}

export function deleteReminderSettings(userId: string): void {
  useReminderSettingsStore.setState(({ settingsByUserId: { [userId]: _deleted, ...others } }) => ({
    settingsByUserId: others,
  }));
}
