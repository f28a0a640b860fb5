import type { FieldPath, FieldValues, UseFormSetError } from 'react-hook-form';

import { ApiError, getErrorMessage } from './errors';
import { WORDING_BY_CODE } from './errorWording';

/**
 * Shows a failed submit in its form. A refused field that `wordingByField` lists gets the wording
 * of its error code, or else the listed one. Any other failure becomes `errors.root.server`.
 */
export function setServerErrors<Values extends FieldValues>(
  form: { setError: UseFormSetError<Values> },
  error: unknown,
  wordingByField: Partial<Record<FieldPath<Values>, string>> = {},
): void {
  const fieldErrors = error instanceof ApiError ? error.fieldErrors : [];
  const listedErrors = fieldErrors.filter(({ field }) => field in wordingByField);

  listedErrors.forEach(({ field, code }, index) => {
    const name = field as FieldPath<Values>;
    const message = WORDING_BY_CODE[code] ?? wordingByField[name];
    form.setError(name, { type: 'server', message }, { shouldFocus: index === 0 });
  });
  if (listedErrors.length === 0 || listedErrors.length < fieldErrors.length) {
    form.setError('root.server', { type: 'server', message: getErrorMessage(error) });
  }
}
