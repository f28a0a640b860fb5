import { formatTimeOfDay, toTimeOfDay } from '@/lib/timeOfDay';
import type { Reminder, TimeOfDay } from '@/services/reminderScheduler';
import { advanceClock, readDeviceTime } from '@/store/attempts/examClock';
import type { LocalAttempt } from '@/store/attempts/localAttempt';

import type { ReminderSettings } from './reminderSettings';

export const TEST_ENDING_LEAD_MIN = 10;

function buildDailyReminder(time: TimeOfDay): Reminder {
  return {
    title: 'Time to practise',
    body: 'One short test today keeps you on track.',
    path: '/',
    trigger: { kind: 'daily', ...time },
  };
}

/** Returns null when the attempt has no more than the lead time left. */
function buildTestEndingReminder(attempt: LocalAttempt): Reminder | null {
  const now = readDeviceTime();
  const endsAtMs = now.wallMs + attempt.durationMs - advanceClock(attempt.clock, now).elapsedMs;
  const timeMs = endsAtMs - TEST_ENDING_LEAD_MIN * 60_000;
  if (timeMs <= now.wallMs) return null;

  // Android may deliver late, so the text gives the end time and not the time left.
  return {
    title: `Your test ends at ${formatTimeOfDay(toTimeOfDay(endsAtMs))}`,
    body: `Go back to ${attempt.title} before it is submitted for you.`,
    path: `/attempts/${attempt.id}/player`,
    trigger: { kind: 'once', timeMs },
  };
}

export function buildReminders(
  settings: ReminderSettings,
  runningAttempts: LocalAttempt[],
): Reminder[] {
  return [
    ...(settings.isDailyEnabled ? [buildDailyReminder(settings.dailyTime)] : []),
    ...(settings.isTestEndingEnabled ? runningAttempts.map(buildTestEndingReminder) : []),
  ].filter((reminder) => reminder !== null);
}
