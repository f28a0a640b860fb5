import { showToast } from '@/lib/toast';
import type { ReminderScheduler } from '@/services/reminderScheduler';

/** A browser cannot schedule a notification, so the preview asks for permission and only logs. */
export const browserReminderScheduler: ReminderScheduler = {
  hasPermission: async () => Notification.permission === 'granted',
  requestPermission: async () => (await Notification.requestPermission()) === 'granted',
  openSettings: async () => showToast('Allow notifications in the browser’s site settings'),
  replaceReminders: async (reminders) => console.info('Scheduled reminders', reminders),
  subscribeToPress: () => () => undefined,
};
