import { isDeepStrictEqual } from 'node:util';

import { ApiError, InvalidFieldError } from '../common/errors/api-error.js';
import type { KeyColumns, QuestionRow } from '../questions/questions.tables.js';
import type { KeyChange } from './regrades.schemas.js';

export type KeyedQuestion = KeyColumns & Pick<QuestionRow, 'type' | 'version' | 'missingFields'>;

/** Returns the key of `question` after `change`; throws when the change is invalid or has no effect. */
export function applyKeyChange(question: KeyedQuestion, change: KeyChange): KeyColumns {
  if (question.missingFields.includes('answer')) {
    throw new ApiError(409, 'questionHasNoKey', 'question must have a key before a regrade');
  }
  const { correctOptions, numericRanges, gradingOverride } = question;
  const key = buildKey(question, change);
  if (isDeepStrictEqual(key, { correctOptions, numericRanges, gradingOverride })) {
    throw new ApiError(409, 'keyUnchanged', 'change must differ from the current key');
  }
  return key;
}

function buildKey(question: KeyedQuestion, change: KeyChange): KeyColumns {
  const { type, correctOptions, numericRanges } = question;
  if (change.kind === 'newKey') {
    assertKeyMatchesType(type, change);
    return {
      correctOptions: change.correctOptions,
      numericRanges: change.numericRanges,
      gradingOverride: null,
    };
  }
  if (change.kind !== 'acceptedOptions') {
    return { correctOptions, numericRanges, gradingOverride: change };
  }

  if (type === 'numeric') {
    throw createInvalidKeyError('kind', 'must not be acceptedOptions when type is numeric');
  }
  if (change.options.length < 2) {
    const requirement = `must have at least 2 items, received ${change.options.length}`;
    throw createInvalidKeyError('options', requirement);
  }
  // The editor and exports show `correctOptions`, so it must not keep an option that is wrong.
  const isKeyAccepted = correctOptions.every((option) => change.options.includes(option));
  const acceptedKey = type === 'singleMCQ' ? change.options.slice(0, 1) : change.options;
  return {
    correctOptions: isKeyAccepted ? correctOptions : acceptedKey,
    numericRanges,
    gradingOverride: change,
  };
}

function assertKeyMatchesType(
  type: QuestionRow['type'],
  key: Omit<KeyColumns, 'gradingOverride'>,
): void {
  const [keyField, foreignField] =
    type === 'numeric'
      ? (['numericRanges', 'correctOptions'] as const)
      : (['correctOptions', 'numericRanges'] as const);
  if (key[foreignField].length > 0) {
    throw createInvalidKeyError(foreignField, `must be empty when type is ${type}`);
  }
  if (key[keyField].length === 0) {
    throw createInvalidKeyError(keyField, `must not be empty when type is ${type}`);
  }
  if (type === 'singleMCQ' && key.correctOptions.length > 1) {
    const requirement = `must have one item when type is singleMCQ, received ${key.correctOptions.length}`;
    throw createInvalidKeyError(keyField, requirement);
  }
}

function createInvalidKeyError(field: string, requirement: string): InvalidFieldError {
  return new InvalidFieldError(`change.${field}`, 'invalidKey', requirement);
}
