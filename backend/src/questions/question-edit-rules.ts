import { isDeepStrictEqual } from 'node:util';

import { ApiError } from '../common/errors/api-error.js';
import { mayReorderOptions } from './option-order.js';
import { listMissingFields } from './question-content.js';
import type { QuestionUsage } from './question-usage.repository.js';
import type { MissingField, QuestionInput } from './questions.schemas.js';
import type { QuestionRow } from './questions.tables.js';

/** Reports each missing field as a field error with the code `missing`. */
export function assertPublishable(input: QuestionInput): void {
  const missingFields = listMissingFields(input);
  if (input.status === 'draft' || missingFields.length === 0) {
    return;
  }
  const requestFields: Record<MissingField, string> = {
    options: 'options',
    answer: input.type === 'numeric' ? 'numericRanges' : 'correctOptions',
    explanation: 'explanation',
    topic: 'topicId',
  };
  const fieldErrors = missingFields.map((missingField) => {
    const field = requestFields[missingField];
    return {
      field,
      code: 'missing',
      message: `${field} must be complete when status is published`,
    };
  });
  throw new ApiError(
    400,
    'questionIncomplete',
    `question lacks ${missingFields.join(', ')}`,
    fieldErrors,
  );
}

/** Returns the refusal that applies if the question has been attempted, or undefined if none does. */
export function findAttemptConflict(row: QuestionRow, input: QuestionInput): ApiError | undefined {
  if (mayReorderOptions(row.options, input.options)) {
    return new ApiError(
      409,
      'optionsReordered',
      'options of an attempted question must keep their order; rewrite one option per request',
    );
  }
  if (
    !isDeepStrictEqual(
      [row.correctOptions, row.numericRanges],
      [input.correctOptions, input.numericRanges],
    )
  ) {
    return new ApiError(
      409,
      'regradeRequired',
      'the key of an attempted question changes only through a regrade',
    );
  }
  const removedFields = listMissingFields(input).filter(
    (field) => !row.missingFields.includes(field),
  );
  if (removedFields.length > 0) {
    return new ApiError(
      409,
      'questionAttempted',
      `an attempted question must keep its ${removedFields.join(', ')}`,
    );
  }
  return undefined;
}

export function assertFitsTests(
  row: QuestionRow,
  input: QuestionInput,
  usage: QuestionUsage,
): void {
  if (usage.isInAnyTest && input.type !== row.type) {
    throw new ApiError(
      409,
      'questionInTest',
      `type must stay ${row.type} while a test contains the question`,
    );
  }
  const publishedTest = usage.tests.find((test) => test.published);
  if (publishedTest && input.status === 'draft') {
    throw new ApiError(
      409,
      'questionInPublishedTest',
      `status must stay published while test ${publishedTest.id} is published`,
    );
  }
}
