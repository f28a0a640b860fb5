import type { NumericRange } from '../../questions/questions.schemas.js';
import { RowError } from './row-error.js';

const NUMBER = String.raw`[+-]?(?:\d+\.?\d*|\.\d+)`;
/** A hyphen joins two bounds only where it cannot be the sign of the second: `5-6`, `5 - 6`. */
const RANGE_PATTERN = new RegExp(
  String.raw`^(${NUMBER})(?:(?:\s*to\s*|\s+-\s+|-(?=[\d.]))(${NUMBER}))?$`,
);
const MAX_KEY_LENGTH = 400;

/** Reads `6`, `-0.5`, `5.22 to 5.24` or `8 or 6`. Throws RowError for anything else. */
export function parseNumericKey(answer: string): NumericRange[] {
  if (/\d\s*,\s*\d/.test(answer)) {
    const detail =
      'a comma in a numeric answer can be a decimal mark, a thousands separator or a list; write 1.5, 1500 or 1 or 5';
    throw new RowError('ambiguousNumericAnswer', 'answer', detail, answer);
  }
  if (answer.length > MAX_KEY_LENGTH) {
    throw createInvalidKeyError(answer);
  }
  const text = answer
    .toLowerCase()
    .replace(/[−–]/g, '-')
    .replace(/\$|\\[()]/g, '');
  return text.split(/\bor\b/).map((alternative) => {
    const bareRange = alternative
      .trim()
      .replace(/^\[(.*)\]$/, '$1')
      .trim();
    const [, lower, upper = lower] = RANGE_PATTERN.exec(bareRange) ?? [];
    if (lower === undefined || upper === undefined || Number(lower) > Number(upper)) {
      throw createInvalidKeyError(answer);
    }
    return { min: toHundredths(lower).min, max: toHundredths(upper).max };
  });
}

export function formatNumericKey(ranges: NumericRange[]): string {
  return ranges.map(({ min, max }) => (min === max ? `${min}` : `${min} to ${max}`)).join(' or ');
}

/** Students type at most 2 decimals, so a longer number spans its truncated and rounded value. */
function toHundredths(decimal: string): NumericRange {
  const [whole = '', fraction = ''] = decimal.replace(/^[+-]/, '').split('.');
  const truncated = Number(whole + fraction.slice(0, 2).padEnd(2, '0'));
  const rounded = Number(fraction[2] ?? 0) >= 5 ? truncated + 1 : truncated;
  // Subtracting from 0 never gives negative zero.
  return decimal.startsWith('-')
    ? { min: 0 - rounded / 100, max: 0 - truncated / 100 }
    : { min: truncated / 100, max: rounded / 100 };
}

function createInvalidKeyError(answer: string): RowError {
  const detail =
    'answer must be a number, an ascending range such as 5.22 to 5.24, or several joined by "or"';
  return new RowError('invalidNumericAnswer', 'answer', detail, answer);
}
