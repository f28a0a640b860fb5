import { RowError } from './row-error.js';

const LETTERS = 'ABCD';
const LABEL_PATTERN = /\b(?:OPTIONS?|CHOICES?|ANSWERS?|ANS)(?:\b|_|(?=[A-D\d]$))[:.]?/g;
const SEPARATOR_PATTERN = /(?:\bAND\b|[\s,;&()[\]])+/;
const NUMBER_PATTERN = /^[+-]?(?:\d+\.?\d*|\.\d+)$/;

export interface OptionKey {
  /** From 0, in ascending order. */
  indexes: number[];
  /** The key numbers the options, which is right only if the file counts from 1. */
  isNumbered: boolean;
}

/** Reads `B`, `(2)`, `ABD`, `A, C` or `Option B`. Throws RowError where another reading exists. */
export function parseOptionKey(answer: string, options: string[]): OptionKey {
  const tokens = answer
    .toUpperCase()
    .replace(LABEL_PATTERN, ' ')
    .split(SEPARATOR_PATTERN)
    .map((token) => token.replace(/\.0*$/, ''))
    .filter((token) => token !== '');
  const key = readTokens(tokens);
  const matchingIndexes = findOptionsWithText(answer, options);

  if (tokens.includes('0') && tokens.every((token) => /^[0-3]$/.test(token))) {
    throw createZeroBasedKeyError(answer);
  }
  if (!key) {
    throw matchingIndexes.length > 0
      ? new RowError(
          'answerIsOptionText',
          'answer',
          'answer must be the letter of an option, not its text',
          answer,
        )
      : new RowError(
          'invalidOptionAnswer',
          'answer',
          'answer must be letters A to D or numbers 1 to 4',
          answer,
        );
  }
  const otherIndex = matchingIndexes.find((index) => key.indexes.join() !== String(index));
  if (otherIndex !== undefined) {
    const letters = formatLetters(key.indexes);
    const detail = `answer can mean option ${letters} or the text of option ${LETTERS[otherIndex]}; write "Option ${letters}" or "Option ${LETTERS[otherIndex]}"`;
    throw new RowError('ambiguousOptionAnswer', 'answer', detail, answer);
  }
  return key;
}

/** Writes a key in the shortest form that `parseOptionKey` finds unambiguous. */
export function formatOptionKey(indexes: number[], options: string[]): string {
  const letters = formatLetters(indexes);
  if (letters === '') {
    return '';
  }
  const forms = [letters, `Option ${letters}`];
  return forms.find((form) => !options.includes(form)) ?? `Answer: option ${letters}`;
}

export function createZeroBasedKeyError(answer: string): RowError {
  const detail =
    'the file has an answer 0, so its option numbers may count from 0; use letters A to D';
  return new RowError('zeroBasedAnswers', 'answer', detail, answer);
}

function readTokens(tokens: string[]): OptionKey | undefined {
  const isNumbered = tokens.every((token) => /^[1-4]$/.test(token));
  const indexes = isNumbered
    ? tokens.map((token) => Number(token) - 1)
    : Array.from(tokens.join(''), (letter) => LETTERS.indexOf(letter));
  const isValid =
    indexes.length > 0 && !indexes.includes(-1) && new Set(indexes).size === indexes.length;
  return isValid
    ? { indexes: indexes.toSorted((left, right) => left - right), isNumbered }
    : undefined;
}

function findOptionsWithText(answer: string, options: string[]): number[] {
  const answerNumber = readNumber(answer);
  return options.flatMap((option, index) => {
    const isSameNumber = answerNumber !== undefined && answerNumber === readNumber(option);
    return option === answer || isSameNumber ? [index] : [];
  });
}

function readNumber(text: string): number | undefined {
  const bareText = text.replace(/\$|\\[()]|\s/g, '');
  return NUMBER_PATTERN.test(bareText) ? Number(bareText) : undefined;
}

function formatLetters(indexes: number[]): string {
  return indexes.map((index) => LETTERS[index]).join('');
}
