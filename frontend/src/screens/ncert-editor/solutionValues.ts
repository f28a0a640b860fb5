import { ApiError } from '@/api/errors';
import { WORDING_BY_CODE } from '@/api/errorWording';
import type { NcertLocation } from '@/api/ncert';
import type { Schemas } from '@/api/types';
import { getFormulaErrorMessage } from '@/components/rich-text-input/formulaErrorWording';
import { formatNumber } from '@/lib/format';
import { createDraftStore } from '@/store/draftStore';

/** `version` is the one that the edit started from; a new solution has none. */
export type SolutionValues = NcertLocation & { body: string; version?: number };

export const MAX_LENGTHS = { chapter: 120, exercise: 40, questionNo: 20, body: 20_000 };
type TextField = keyof typeof MAX_LENGTHS;
export type SolutionErrors = Partial<Record<TextField, string>>;

const EMPTY_WORDING: Record<TextField, string> = {
  chapter: 'Enter the chapter.',
  exercise: 'Enter the exercise.',
  questionNo: 'Enter the number.',
  body: 'Write the solution.',
};

export const solutionDraftStore = createDraftStore<SolutionValues>('kasoti.ncertDrafts');

/** An imported solution's image becomes markup in the body, where the editor can move or remove it. */
export function toSolutionValues(source: Schemas['NcertSource']): SolutionValues {
  const { classLevel, subject, chapter, exercise, questionNo, version, imageUrl } = source;
  const body = imageUrl ? `${source.body}\n![](${imageUrl})` : source.body;
  return { classLevel, subject, chapter, exercise, questionNo, version, body };
}

export function validateValues(values: SolutionValues): SolutionErrors {
  const errors: SolutionErrors = {};
  for (const field of Object.keys(MAX_LENGTHS) as TextField[]) {
    const { length } = Array.from(values[field].trim());
    if (length === 0) errors[field] = EMPTY_WORDING[field];
    if (length > MAX_LENGTHS[field])
      errors[field] = `Keep it within ${formatNumber(MAX_LENGTHS[field])} characters.`;
  }
  return errors;
}

export function getServerErrors(error: unknown): SolutionErrors {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  return Object.fromEntries(
    fieldErrors.map(({ field, code, message }) => [
      field,
      code === 'invalidRichText'
        ? getFormulaErrorMessage(message)
        : (WORDING_BY_CODE[code] ?? 'This has a character that cannot be saved.'),
    ]),
  );
}
