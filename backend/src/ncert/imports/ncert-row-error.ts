import { RowError, toRejectionTexts } from '../../question-imports/rows/row-error.js';
import {
  type NcertColumn,
  ncertColumnSchema,
  type NcertRejection,
} from './ncert-imports.schemas.js';

/** Rejects one row; the other rows are imported. `value` is the offending text, if any. */
export class NcertRowError extends Error {
  constructor(
    readonly code: NcertRejection['code'],
    readonly column: NcertColumn | null,
    detail: string,
    readonly value: string = '',
  ) {
    super(detail);
  }
}

/** Also converts the RowError of a parser shared with question files. Rethrows any other error. */
export function toRejection(rowNumber: number, error: unknown): NcertRejection {
  if (!(error instanceof NcertRowError || error instanceof RowError)) throw error;
  const column = ncertColumnSchema.safeParse(error.column).data ?? null;
  return { rowNumber, column, code: error.code, ...toRejectionTexts(error) };
}
