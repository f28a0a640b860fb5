import { normalizeSource } from './question-content.js';

interface OptionChange {
  oldText: string;
  newText: string;
}

/** A run of letters, a number, or any other visible character. */
const TOKEN_PATTERN = /\p{L}+|\d+(?:\.\d+)?|\S/gu;

/** The Jaccard index of the two texts' token sets: 0 for no shared token, 1 for the same tokens. */
function computeSimilarity(leftText: string, rightText: string): number {
  const leftTokens = new Set(leftText.toLowerCase().match(TOKEN_PATTERN));
  const rightTokens = new Set(rightText.toLowerCase().match(TOKEN_PATTERN));
  const sharedCount = [...leftTokens].filter((token) => rightTokens.has(token)).length;
  return sharedCount / Math.max(leftTokens.size + rightTokens.size - sharedCount, 1);
}

function isClosestToOwnText(change: OptionChange, changes: OptionChange[]): boolean {
  const ownSimilarity = computeSimilarity(change.newText, change.oldText);
  return changes.every(
    (other) => other === change || computeSimilarity(change.newText, other.oldText) < ownSimilarity,
  );
}

/**
 * True when a changed option takes another option's old text, or is at least as similar to another
 * changed option's old text as to its own. A rewrite of a single option therefore passes.
 */
export function mayReorderOptions(oldSources: string[], newSources: string[]): boolean {
  const oldTexts = oldSources.map(normalizeSource);
  const changes = newSources
    .map((source, index) => ({ oldText: oldTexts[index] ?? '', newText: normalizeSource(source) }))
    .filter(({ oldText, newText }) => oldText !== newText);
  return changes.some(
    (change) => oldTexts.includes(change.newText) || !isClosestToOwnText(change, changes),
  );
}
