import { ApiError } from '@/api/errors';
import { WORDING_BY_CODE } from '@/api/errorWording';
import { getFormulaErrorMessage } from '@/components/rich-text-input/formulaErrorWording';
import { getOptionLetter } from '@/lib/labels';

import type { FieldErrors } from './questionInput';

const MISSING_FIELD_WORDING: FieldErrors = {
  options: 'Fill in all four options.',
  correctOptions: 'Mark the correct option.',
  numericRanges: 'Enter the answer.',
  explanation: 'Write the explanation.',
  topicId: 'Choose a topic.',
};

const FIELD_LABELS: FieldErrors = {
  text: 'Question',
  imageUrl: 'Figure',
  options: 'Options',
  correctOptions: 'Answer',
  numericRanges: 'Answer',
  explanation: 'Explanation',
  topicId: 'Topic',
  sourceYear: 'Exam year',
};

function getFieldMessage({ field, code, message }: ApiError['fieldErrors'][number]): string {
  if (code === 'invalidRichText') return getFormulaErrorMessage(message);
  const wording = code === 'missing' ? MISSING_FIELD_WORDING[field] : WORDING_BY_CODE[code];
  return wording ?? 'This has a value or a character that cannot be saved.';
}

export function getServerFieldErrors(error: unknown): FieldErrors {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  return Object.fromEntries(fieldErrors.map((item) => [item.field, getFieldMessage(item)]));
}

/** Returns the labels of the fields that have an error, without repeats. */
export function listFieldLabels(fieldErrors: FieldErrors): string[] {
  const labels = Object.keys(fieldErrors).map((path) => {
    const [field = '', index] = path.split('.');
    const isOption = field === 'options' && index !== undefined;
    return isOption ? `Option ${getOptionLetter(Number(index))}` : FIELD_LABELS[field];
  });
  return [...new Set(labels.filter((label) => label !== undefined))];
}

/** Removes the errors of the form fields `changedFields`. A new type removes all. */
export function removeFieldErrors(fieldErrors: FieldErrors, changedFields: string[]): FieldErrors {
  if (changedFields.includes('type')) return {};
  const requestFields = changedFields.map((field) => (field === 'topic' ? 'topicId' : field));
  return Object.fromEntries(
    Object.entries(fieldErrors).filter(
      ([path]) => !requestFields.includes(path.split('.')[0] ?? ''),
    ),
  );
}
