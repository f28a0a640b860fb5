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
    return { rowNumber, code, column, ...toRejectionTexts(this) };
  }
}

export function toRejectionTexts(
  error: Error & { value: string },
): Pick<RowRejection, 'value' | 'detail'> {
  const value = toStorableText(error.value.slice(0, MAX_VALUE_LENGTH));
  return { value, detail: toStorableText(error.message) };
}

function toStorableText(text: string): string {
  return text.toWellFormed().replaceAll('\0', '');
}

/** Maps rows one after another; a row whose `convert` throws RowError becomes a rejection. */
export async function convertRows<Row extends { rowNumber: number }, Converted>(
  rows: Row[],
  convert: (row: Row) => Converted | Promise<Converted>,
): Promise<{ converted: Converted[]; rejections: RowRejection[] }> {
  const converted: Converted[] = [];
  const rejections: RowRejection[] = [];
  for (const row of rows) {
    try {
      converted.push(await convert(row));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      rejections.push(error.toRejection(row.rowNumber));
    }
  }
  return { converted, rejections };
}
