import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type Appearance = 'system' | 'light' | 'dark';

type SettingsState = {
  appearance: Appearance;
  isHapticsEnabled: boolean;
  setAppearance: (appearance: Appearance) => void;
  setHapticsEnabled: (isHapticsEnabled: boolean) => void;
};

/** Preferences of this device. They outlive a sign-out. */
export const useSettingsStore = create<SettingsState>()(
  persist(
    (set) => ({
      appearance: 'system',
      isHapticsEnabled: true,
      setAppearance: (appearance) => set({ appearance }),
      setHapticsEnabled: (isHapticsEnabled) => set({ isHapticsEnabled }),
    }),
    { name: 'kasoti.settings', version: 1, storage: createJSONStorage(() => AsyncStorage) },
  ),
);
