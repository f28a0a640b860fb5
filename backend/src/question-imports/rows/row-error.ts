import type { RejectionCode, RowRejection } from '../question-imports.schemas.js';
import type { QuestionColumn } from './question-columns.js';

const MAX_VALUE_LENGTH = 120;

/** Rejects one row; the other rows are imported. `value` is the offending text, if any. */
export class RowError extends Error {
  constructor(
    readonly code: RejectionCode,
    readonly column: QuestionColumn | null,
    detail: string,
    readonly value: string = '',
  ) {
    super(detail);
  }

  toRejection(rowNumber: number): RowRejection {
    const { code, column } = this;
    const value = toStorableText(this.value.slice(0, MAX_VALUE_LENGTH));
    return { rowNumber, code, column, value, detail: toStorableText(this.message) };
  }
}

function toStorableText(text: string): string {
  return text.toWellFormed().replaceAll('\0', '');
}
