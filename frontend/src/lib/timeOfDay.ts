import type { TimeOfDay } from '@/services/reminderScheduler';

/** `7:00 pm`, `12:30 am`. */
export function formatTimeOfDay({ hour, minute }: TimeOfDay): string {
  return `${hour % 12 || 12}:${String(minute).padStart(2, '0')} ${hour < 12 ? 'am' : 'pm'}`;
}

/** Converts an ISO 8601 time, or milliseconds since the epoch, in the device's time zone. */
export function toTimeOfDay(instant: string | number): TimeOfDay {
  const date = new Date(instant);
  return { hour: date.getHours(), minute: date.getMinutes() };
}
