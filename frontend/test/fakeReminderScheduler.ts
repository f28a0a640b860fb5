import type { Reminder, ReminderScheduler } from '@/services/reminderScheduler';

interface FakeNotificationCenter {
  isPermissionGranted: boolean;
  /** The user's answer to the next permission prompt. */
  promptAnswer: 'allow' | 'deny';
  promptCount: number;
  reminders: Reminder[];
  pressListener: ((path: string) => void) | null;
}

const INITIAL_STATE: FakeNotificationCenter = {
  isPermissionGranted: false,
  promptAnswer: 'allow',
  promptCount: 0,
  reminders: [],
  pressListener: null,
};

/** The operating system's side of the scheduler, which tests read and set. */
export const fakeNotificationCenter: FakeNotificationCenter = { ...INITIAL_STATE };

export function createFakeReminderScheduler(): ReminderScheduler {
  const center = Object.assign(fakeNotificationCenter, INITIAL_STATE);
  return {
    hasPermission: async () => center.isPermissionGranted,
    async requestPermission() {
      center.promptCount += 1;
      center.isPermissionGranted = center.promptAnswer === 'allow';
      return center.isPermissionGranted;
    },
    openSettings: jest.fn(async () => undefined),
    async replaceReminders(reminders) {
      center.reminders = reminders;
    },
    subscribeToPress(listener) {
      center.pressListener = listener;
      return () => {
        center.pressListener = null;
      };
    },
  };
}
