import type { QuestionType } from '../../common/enums.js';
import type { QuestionInput } from '../../questions/questions.schemas.js';
import { questionTypes } from './cell-values.js';
import { parseNumericKey } from './numeric-key.js';
import { parseOptionKey } from './option-key.js';
import { OPTION_COLUMNS, type QuestionColumn } from './question-columns.js';
import { RowError } from './row-error.js';

export type RowTexts = Record<QuestionColumn, string>;

const NO_OPTION_PATTERN = /^(?:-*|n\/?a)$/i;

interface RowContext {
  /** A draft may lack its options and key. */
  isDraft: boolean;
  isJeeAdvanced: boolean;
}

interface RowAnswer extends Pick<
  QuestionInput,
  'type' | 'options' | 'correctOptions' | 'numericRanges'
> {
  hasNumberedKey: boolean;
}

/** Reads the type, the options and the key, which depend on one another. */
export function parseRowAnswer(texts: RowTexts, context: RowContext): RowAnswer {
  const statedType = texts.type === '' ? undefined : questionTypes.parseValue(texts.type);
  const options = OPTION_COLUMNS.map((column) => texts[column]);
  const hasOptions = !options.every((option) => NO_OPTION_PATTERN.test(option));
  if (!NO_OPTION_PATTERN.test(texts.option_e)) {
    throw new RowError(
      'tooManyOptions',
      'option_e',
      'a question must have 4 options',
      texts.option_e,
    );
  }
  if (!context.isDraft) {
    requireCell(texts, 'answer');
  }
  if (statedType === 'numeric' && hasOptions) {
    throw new RowError(
      'typeMismatch',
      'type',
      'a numeric question must have no options',
      texts.type,
    );
  }
  const hasLetterKey = /^\(?[a-d]{1,4}\)?$/i.test(texts.answer);
  if (statedType === 'numeric' || (!statedType && !hasOptions && !hasLetterKey)) {
    const numericRanges = texts.answer === '' ? [] : parseNumericKey(texts.answer);
    return {
      type: 'numeric',
      options: [],
      correctOptions: [],
      numericRanges,
      hasNumberedKey: false,
    };
  }

  if (!context.isDraft) {
    OPTION_COLUMNS.forEach((column) => requireCell(texts, column));
  }
  const key = texts.answer === '' ? undefined : parseOptionKey(texts.answer, options);
  const correctOptions = key?.indexes ?? [];
  return {
    type: resolveChoiceType(statedType, correctOptions.length, texts, context),
    options: options.some((option) => option !== '') ? options : [],
    correctOptions,
    numericRanges: [],
    hasNumberedKey: key?.isNumbered ?? false,
  };
}

export function requireCell(texts: RowTexts, column: QuestionColumn): string {
  if (texts[column] === '') {
    throw new RowError('missingValue', column, `${column} must not be empty`);
  }
  return texts[column];
}

function resolveChoiceType(
  statedType: 'singleMCQ' | 'multiMCQ' | 'anyMCQ' | undefined,
  correctCount: number,
  texts: RowTexts,
  { isJeeAdvanced }: RowContext,
): QuestionType {
  if (statedType === 'singleMCQ' && correctCount > 1) {
    const detail = `a single-correct question must have one correct option, received ${correctCount}`;
    throw new RowError('typeMismatch', 'answer', detail, texts.answer);
  }
  if (statedType === 'multiMCQ' || correctCount > 1) {
    return 'multiMCQ';
  }
  if (statedType !== 'singleMCQ' && isJeeAdvanced) {
    const detail =
      'type must be singleMCQ or multiMCQ for a JEE Advanced question with one correct option';
    throw new RowError('typeRequired', 'type', detail, texts.type);
  }
  return 'singleMCQ';
}
