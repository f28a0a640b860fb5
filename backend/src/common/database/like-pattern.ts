import { and, type Column, like, or, type SQL } from 'drizzle-orm';

/** Builds a LIKE pattern that matches `text` anywhere, with its own % and _ taken literally. */
export function toContainsPattern(text: string): string {
  return `%${text.replaceAll(/[\\%_]/g, '\\$&')}%`;
}

/**
 * True when the lower-case text in `column` has every word of `search`. A trigram index cannot find
 * one or two letters inside a word, so a search that has only such words matches at word starts.
 */
export function matchesSearch(column: Column, search: string = ''): SQL | undefined {
  const words = search.toLowerCase().match(/\S+/g) ?? [];
  const hasOnlyShortWords = words.every((word) => /^[a-z]{1,2}$/.test(word));
  const listPatterns = (word: string): string[] =>
    hasOnlyShortWords ? [`${word}%`, `% ${word}%`, `%(${word}%`] : [toContainsPattern(word)];
  return and(
    ...words.map((word) => or(...listPatterns(word).map((pattern) => like(column, pattern)))),
  );
}
