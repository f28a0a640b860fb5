import type { QuestionType } from '../common/enums.js';
import { toHundredths } from './decimal.js';
import type { AnswerValue } from './grading.schemas.js';
import { OPTION_COUNT } from '../questions/questions.schemas.js';

const TYPED_DECIMAL_PATTERN = /^(-?)(\d{0,9})(?:\.(\d{0,2}))?$/;

export const VALUE_REQUIREMENTS: Record<QuestionType, string> = {
  singleMCQ: `one option index from 0 to ${OPTION_COUNT - 1}`,
  multiMCQ: `option indexes from 0 to ${OPTION_COUNT - 1}`,
  numeric: 'a decimal string with at most 9 digits before and 2 after the point',
};

/** Returns the form in which `value` is stored, or undefined when `type` does not admit it. */
export function normalizeValue(type: QuestionType, value: AnswerValue): AnswerValue | undefined {
  if (value === null) {
    return null;
  }
  if (typeof value === 'string') {
    return type === 'numeric' ? normalizeDecimal(value) : undefined;
  }
  const options = [...new Set(value)].sort((left, right) => left - right);
  const maxLength = { singleMCQ: 1, multiMCQ: OPTION_COUNT, numeric: 0 }[type];
  if (options.length > maxLength || options.some((index) => index < 0 || index >= OPTION_COUNT)) {
    return undefined;
  }
  return options.length === 0 ? null : options;
}

/** Compares stored values; "5" and "5.0" are the same answer. */
export function isSameValue(left: AnswerValue, right: AnswerValue): boolean {
  if (typeof left === 'string' && typeof right === 'string') {
    return toHundredths(left) === toHundredths(right);
  }
  return left === right || JSON.stringify(left) === JSON.stringify(right);
}

/** Completes what a keypad can leave behind: "-" and "." are no answer, "5." is 5, ".5" is 0.5. */
function normalizeDecimal(text: string): string | null | undefined {
  const match = TYPED_DECIMAL_PATTERN.exec(text);
  if (!match) {
    return undefined;
  }
  const [, sign = '', whole = '', fraction = ''] = match;
  if (whole === '' && fraction === '') {
    return null;
  }
  return `${sign}${whole || '0'}${fraction && `.${fraction}`}`;
}
