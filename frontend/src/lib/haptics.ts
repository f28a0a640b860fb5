import * as Haptics from 'expo-haptics';

import { useSettingsStore } from '@/store/settingsStore';

const effects = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Plays `effect` unless haptics are turned off in the settings. */
export function playHaptic(effect: keyof typeof effects): void {
  if (!useSettingsStore.getState().isHapticsEnabled) return;
  // A device without a vibrator rejects the call, which must not fail the user's action.
  effects[effect]().catch(() => undefined);
}
