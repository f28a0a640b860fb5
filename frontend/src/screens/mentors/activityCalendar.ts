export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const INDIA_UTC_OFFSET_MS = 5.5 * 60 * MINUTE_MS;
const DAYS_PER_WEEK = 7;

// A date has the form 2027-01-09 and a month 2027-01. Both are in India Standard Time, as the
// server's are, and are calculated as if in UTC.
const monthFormat = new Intl.DateTimeFormat('en-IN', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});
const dayFormat = new Intl.DateTimeFormat('en-IN', {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

export function getIndiaDate(epochMs: number): string {
  return new Date(epochMs + INDIA_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/** Returns the month's weeks, Monday to Sunday, with null for the days of other months. */
export function listWeeks(month: string): (string | null)[][] {
  const firstDay = new Date(`${month}-01`);
  const dayCount = (Date.parse(`${addMonths(month, 1)}-01`) - firstDay.getTime()) / DAY_MS;
  const leadingCount = (firstDay.getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, weekdayIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCount + 1;
      return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null;
    }),
  );
}

/** `January 2027`. */
export function formatMonth(month: string): string {
  return monthFormat.format(new Date(`${month}-01`));
}

/** `9 January`. */
export function formatDay(date: string): string {
  return dayFormat.format(new Date(date));
}

/** `Active today`, `Active yesterday`, `Active 3 days ago`, by the calendar in India. */
export function describeLastActivity(lastActiveAt: string | null, nowMs: number): string {
  if (lastActiveAt === null) return 'No tests yet';
  const lastDate = getIndiaDate(Date.parse(lastActiveAt));
  const dayCount = (Date.parse(getIndiaDate(nowMs)) - Date.parse(lastDate)) / DAY_MS;
  if (dayCount <= 0) return 'Active today';
  return dayCount === 1 ? 'Active yesterday' : `Active ${dayCount} days ago`;
}
