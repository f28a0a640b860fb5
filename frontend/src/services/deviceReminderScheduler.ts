import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { Reminder, ReminderScheduler } from './reminderScheduler';

const CHANNEL_ID = 'reminders';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toTriggerInput(trigger: Reminder['trigger']): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  return trigger.kind === 'daily'
    ? { type: DAILY, hour: trigger.hour, minute: trigger.minute, channelId: CHANNEL_ID }
    : { type: DATE, date: trigger.timeMs, channelId: CHANNEL_ID };
}

/** Sets no notification handler, so a reminder is shown only while the app is not on screen. */
export const deviceReminderScheduler: ReminderScheduler = {
  async hasPermission() {
    return (await Notifications.getPermissionsAsync()).granted;
  },

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await createAndroidChannel();
    const ios = { allowAlert: true, allowSound: true };
    return (await Notifications.requestPermissionsAsync({ ios })).granted;
  },

  openSettings: () => Linking.openSettings(),

  async replaceReminders(reminders) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    for (const { title, body, path, trigger } of reminders) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: { path } },
        trigger: toTriggerInput(trigger),
      });
    }
  },

  subscribeToPress(listener) {
    function reportPress(response: Notifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }

    reportPress(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportPress);
    return () => subscription.remove();
  },
};
