const MISSING_VALUE = '–';
const MINUS_SIGN = '−';
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const numberFormat = new Intl.NumberFormat('en-IN', { maximumFractionDigits: 2 });

/** Indian digit grouping, up to 2 decimals and a typographic minus: `1,23,456`, `−1.5`. */
export function formatNumber(value: number | null): string {
  if (value === null) return MISSING_VALUE;
  const magnitude = numberFormat.format(Math.abs(value));
  return value < 0 && magnitude !== '0' ? `${MINUS_SIGN}${magnitude}` : magnitude;
}

/** `+4`, `−1`, `0`. */
export function formatSignedNumber(value: number): string {
  return value > 0 ? `+${formatNumber(value)}` : formatNumber(value);
}

/** `₹1,499`, or `Free` for 0. */
export function formatPrice(priceInr: number): string {
  return priceInr === 0 ? 'Free' : `₹${formatNumber(priceInr)}`;
}

/** Formats a `ratio` of 0 to 1 with up to 1 decimal: `66.7%`, `50%`. */
export function formatPercent(ratio: number | null): string {
  return ratio === null ? MISSING_VALUE : `${formatNumber(Math.round(ratio * 1000) / 10)}%`;
}

/** Formats a `percentile` of 0 to 100 with exactly 2 decimals: `94.20`. */
export function formatPercentile(percentile: number | null): string {
  return percentile === null ? MISSING_VALUE : percentile.toFixed(2);
}

/** `1 test`, `3 tests`. Pass `pluralNoun` when the plural is irregular. */
export function formatCount(count: number, noun: string, pluralNoun: string = `${noun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? noun : pluralNoun}`;
}

/** `9 Jan` in the device's time zone, or `9 Jan 2025` when the year differs from that of `now`. */
export function formatDate(isoTime: string, now: Date = new Date()): string {
  const date = new Date(isoTime);
  const dayAndMonth = `${date.getDate()} ${MONTH_NAMES[date.getMonth()]}`;
  const year = date.getFullYear();
  return year === now.getFullYear() ? dayAndMonth : `${dayAndMonth} ${year}`;
}

/** `45 s` below a minute, otherwise to the nearest minute: `58 min`, `3 h`, `1 h 42 min`. */
export function formatDuration(durationSec: number | null): string {
  if (durationSec === null) return MISSING_VALUE;
  if (Math.round(durationSec) < 60) return `${Math.round(durationSec)} s`;
  const totalMinutes = Math.round(durationSec / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatNumber(hours)} h` : `${formatNumber(hours)} h ${minutes} min`;
}

/** `2:17`, `1:42:10`. Drops fractions of a second; a negative `durationSec` gives `0:00`. */
export function formatClock(durationSec: number | null): string {
  if (durationSec === null) return MISSING_VALUE;
  const totalSeconds = Math.max(0, Math.floor(durationSec));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${padTwoDigits(minutes)}:${seconds}`;
}

/** Counts code points after trimming, as the server's length limits do. */
export function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
