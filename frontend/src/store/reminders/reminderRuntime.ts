import { router } from 'expo-router';
import { AppState } from 'react-native';

import { logger } from '@/lib/logger';
import { getServices } from '@/services';
import { useAttemptStore } from '@/store/attempts/attemptStore';
import { getStage, type LocalAttempt } from '@/store/attempts/localAttempt';
import { useAuthStore } from '@/store/authStore';

import { buildReminders } from './buildReminders';
import {
  type ReminderSettings,
  selectReminderSettings,
  useReminderSettingsStore,
} from './reminderSettings';

interface ScheduleInputs {
  settings: ReminderSettings;
  runningAttempts: LocalAttempt[];
}

/** Returns null while nobody is signed in. */
function readInputs(): ScheduleInputs | null {
  const userId = useAuthStore.getState().session?.user.id;
  if (!userId) return null;
  return {
    settings: selectReminderSettings(useReminderSettingsStore.getState(), userId),
    runningAttempts: Object.values(useAttemptStore.getState().attempts).filter(
      (attempt) => attempt.userId === userId && getStage(attempt) === 'running',
    ),
  };
}

/** Ignores an attempt's clock and answers, which change every second. */
function getScheduleKey(inputs: ScheduleInputs | null): string {
  return JSON.stringify([inputs?.settings, inputs?.runningAttempts.map(({ id }) => id)]);
}

async function writeSchedule(): Promise<void> {
  const inputs = readInputs();
  const reminders = inputs ? buildReminders(inputs.settings, inputs.runningAttempts) : [];
  try {
    await getServices().reminderScheduler.replaceReminders(reminders);
  } catch (error) {
    logger.warn('Reminder scheduling failed', { error });
  }
}

/**
 * Keeps the device's scheduled reminders equal to those that the signed-in user's settings and
 * running attempts call for, and opens a pressed one. Returns a function that stops.
 */
export function startReminderRuntime(): () => void {
  let scheduleKey: string | undefined;
  let lastWrite = Promise.resolve();

  // Writes run in order: an earlier one that finished last would restore a cancelled reminder.
  function enqueueWrite(): void {
    scheduleKey = getScheduleKey(readInputs());
    lastWrite = lastWrite.then(writeSchedule);
  }

  function enqueueWriteIfChanged(): void {
    if (getScheduleKey(readInputs()) !== scheduleKey) enqueueWrite();
  }

  // The permission or the wall clock may have changed in the background.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') enqueueWrite();
  });
  const stopFunctions = [
    () => appStateSubscription.remove(),
    useAuthStore.subscribe(enqueueWriteIfChanged),
    useAttemptStore.subscribe(enqueueWriteIfChanged),
    useReminderSettingsStore.subscribe(enqueueWriteIfChanged),
    getServices().reminderScheduler.subscribeToPress((path) => router.navigate(path)),
  ];
  enqueueWrite();

  return () => stopFunctions.forEach((stop) => stop());
}
