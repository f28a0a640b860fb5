import type { SheetRecord } from './cells.js';
import { TableFileError } from './table-file-error.js';

/** The header may follow a title and notes, up to this row. */
const MAX_HEADER_ROW_NUMBER = 50;

export interface TableFormat<Column extends string> {
  /** The other headers that each column may have. */
  synonyms: Record<Column, string[]>;
  requiredColumns: Column[];
}

export interface TableHeader<Column extends string> {
  rowNumber: number;
  /** Every cell of the header row; `column` is undefined for one that the format does not know. */
  cells: { title: string; column: Column | undefined }[];
  missingColumns: Column[];
}

/** Drops case, white space, punctuation and a note in parentheses: `Option (A)` is `optiona`. */
function normalizeName(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\([^)]{2,}\)/g, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the first row that has every required column, or else the row that lacks the fewest. */
export async function findHeader<Column extends string>(
  records: AsyncIterable<SheetRecord>,
  format: TableFormat<Column>,
): Promise<TableHeader<Column>> {
  const columnsByName = indexColumns(format);
  let best: TableHeader<Column> = {
    rowNumber: 0,
    cells: [],
    missingColumns: format.requiredColumns,
  };
  for await (const record of records) {
    const cells = record.cells.map(({ text }) => ({
      title: text.toWellFormed().replaceAll('\0', '').slice(0, 100),
      column: columnsByName.get(normalizeName(text.slice(0, 100))),
    }));
    const missingColumns = format.requiredColumns.filter(
      (required) => !cells.some(({ column }) => column === required),
    );
    if (missingColumns.length < best.missingColumns.length) {
      best = { rowNumber: record.rowNumber, cells, missingColumns };
    }
    if (missingColumns.length === 0 || record.rowNumber >= MAX_HEADER_ROW_NUMBER) {
      break;
    }
  }
  return best;
}

export function assertUsableHeader<Column extends string>(header: TableHeader<Column>): void {
  const { cells, missingColumns } = header;
  if (missingColumns.length > 0) {
    const detail = `no header row in the first ${MAX_HEADER_ROW_NUMBER} rows has the columns ${missingColumns.join(', ')}`;
    throw new TableFileError('missingColumns', detail, missingColumns);
  }
  for (const { column } of cells) {
    const titles = cells
      .filter((cell) => column && cell.column === column)
      .map(({ title }) => title);
    if (titles.length > 1) {
      const detail = `headers ${titles.join(' and ')} both name the column ${column}; rename or remove one`;
      throw new TableFileError('repeatedColumn', detail, titles);
    }
  }
}

function indexColumns<Column extends string>(format: TableFormat<Column>): Map<string, Column> {
  const entries = Object.entries(format.synonyms) as [Column, string[]][];
  return new Map(
    entries.flatMap(([column, synonyms]) =>
      [column, ...synonyms].map((name) => [normalizeName(name), column] as const),
    ),
  );
}
