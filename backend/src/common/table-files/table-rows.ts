import type { Cell, SheetRecord } from './cells.js';
import { MAX_ROW_COUNT, TableFileError } from './table-file-error.js';
import type { TableHeader } from './table-header.js';

/** The last row of a spreadsheet, which bounds the empty rows too. */
const MAX_ROW_NUMBER = 1_048_576;

export interface TableRow<Column extends string> {
  /** As a spreadsheet shows it. */
  rowNumber: number;
  /** A column that the file or the row lacks is absent. */
  cells: Partial<Record<Column, Cell>>;
  /** An unquoted delimiter has probably moved the row's cells into the wrong columns. */
  hasExtraCells: boolean;
}

/** Yields the rows under `header`, without empty rows and repetitions of the header. */
export async function* readTableRows<Column extends string>(
  records: AsyncIterable<SheetRecord>,
  header: TableHeader<Column>,
  isDelimited: boolean,
): AsyncGenerator<TableRow<Column>> {
  const headerWidth = header.cells.length;
  let rowCount = 0;
  let firstRowWidth: number | undefined;
  for await (const { rowNumber, cells } of records) {
    if (rowNumber > MAX_ROW_NUMBER) {
      throw createTooManyRowsError();
    }
    if (rowNumber <= header.rowNumber || !holdsData(cells, header)) {
      continue;
    }
    rowCount += 1;
    if (rowCount > MAX_ROW_COUNT) {
      throw createTooManyRowsError();
    }
    // Some programs end every row with a delimiter, so the first row may widen the table.
    firstRowWidth ??= cells.length;
    const isTooWide = cells.length > Math.max(headerWidth, firstRowWidth);
    const hasExtraCells = isDelimited && (isTooWide || cells.slice(headerWidth).some(hasText));
    yield { rowNumber, cells: mapToColumns(cells, header), hasExtraCells };
  }
  if (rowCount === 0) {
    throw new TableFileError('noRows', 'file has no rows under its header');
  }
}

function createTooManyRowsError(): TableFileError {
  return new TableFileError('tooManyRows', `file must have at most ${MAX_ROW_COUNT} rows`);
}

function hasText(cell: Cell): boolean {
  return cell.text !== '';
}

function holdsData<Column extends string>(cells: Cell[], header: TableHeader<Column>): boolean {
  return cells.some((cell, index) => hasText(cell) && cell.text !== header.cells[index]?.title);
}

function mapToColumns<Column extends string>(
  cells: Cell[],
  header: TableHeader<Column>,
): TableRow<Column>['cells'] {
  const cellsByColumn: TableRow<Column>['cells'] = {};
  header.cells.forEach(({ column }, index) => {
    if (column) cellsByColumn[column] = cells[index];
  });
  return cellsByColumn;
}
