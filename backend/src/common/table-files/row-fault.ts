import { isStorableText } from '../validation/field-schemas.js';
import type { CellDamage } from './cells.js';
import type { TableRow } from './table-rows.js';

const DAMAGE_DETAILS: Record<CellDamage, string> = {
  dateCell:
    'a spreadsheet turned the cell into a date or time; format the column as Text and type it again',
  errorCell:
    'a spreadsheet took the cell for a formula; format the column as Text and type it again',
  unclosedQuote: 'a quotation mark is not closed, so the cell has absorbed the following rows',
};

interface RowFault<Column extends string> {
  code: CellDamage | 'unreadableText' | 'extraCells';
  column: Column | null;
  detail: string;
  value: string;
}

/** Returns the first sign that the row's text is not what its author typed. */
export function findRowFault<Column extends string>(
  { cells, hasExtraCells }: TableRow<Column>,
  columns: readonly Column[],
): RowFault<Column> | undefined {
  for (const column of columns) {
    const value = cells[column]?.text ?? '';
    const damage = cells[column]?.damage;
    if (damage) {
      return { code: damage, column, detail: DAMAGE_DETAILS[damage], value };
    }
    // U+FFFD replaces a character that an earlier conversion between encodings has lost.
    if (!isStorableText(value) || value.includes('\uFFFD')) {
      const detail = `${column} has a NUL or replacement character`;
      return { code: 'unreadableText', column, detail, value };
    }
  }
  const detail = 'row has more cells than the header; quote each cell that contains the delimiter';
  return hasExtraCells ? { code: 'extraCells', column: null, detail, value: '' } : undefined;
}
