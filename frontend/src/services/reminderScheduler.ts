export interface TimeOfDay {
  /** 0 to 23, in the device's time zone. */
  hour: number;
  minute: number;
}

export interface Reminder {
  title: string;
  body: string;
  /** The route that a press on the notification opens. */
  path: string;
  /** `timeMs` is on the device's wall clock. */
  trigger: ({ kind: 'daily' } & TimeOfDay) | { kind: 'once'; timeMs: number };
}

/** Notifications that the device schedules and shows itself. */
export interface ReminderScheduler {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt if it still can. Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Opens the system's settings of this app, where a refused permission can be granted. */
  openSettings(): Promise<void>;
  /** Removes every scheduled or shown reminder, then schedules `reminders`. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Also reports the press that launched the app. Returns a function that unsubscribes. */
  subscribeToPress(listener: (path: string) => void): () => void;
}
