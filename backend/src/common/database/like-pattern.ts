/** Builds a LIKE pattern that matches `text` anywhere, with its own % and _ taken literally. */
export function toContainsPattern(text: string): string {
  return `%${text.replaceAll(/[\\%_]/g, '\\$&')}%`;
}
