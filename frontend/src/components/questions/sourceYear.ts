const MIN_YEAR = 1950;
const MAX_YEAR = 2100;

export const SOURCE_YEAR_ERROR = `Enter a year from ${MIN_YEAR} to ${MAX_YEAR}.`;

/** Returns undefined unless `text` is a year that the server accepts. */
export function parseSourceYear(text: string): number | undefined {
  const year = Number(text);
  return /^\d{4}$/.test(text) && year >= MIN_YEAR && year <= MAX_YEAR ? year : undefined;
}
